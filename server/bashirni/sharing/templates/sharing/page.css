:root {
  --brand: #0b7a66;
  --accent: #0b7a66;
  --accent-surface: #e3f4ef;
  --page: #f1f2f6;
  --card: #ffffff;
  --line: #e3e5ea;
  --text: #171717;
  --muted: #646973;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #45d6b5;
    --accent-surface: #10332c;
    --page: #0a0a0a;
    --card: #171717;
    --line: #2b2b2b;
    --text: #fafafa;
    --muted: #9c9c9c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  min-height: 100dvh;
  margin: auto;
  padding: 0 1rem;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.7 "IBM Plex Sans Arabic", system-ui, "Noto Sans Arabic", sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  padding: 0.8rem 0;
}

header strong {
  flex: 1;
  color: var(--accent);
  font-size: 1.35rem;
}

.logo {
  width: 2.4rem;
  padding: 0.3rem;
  border-radius: 0.7rem;
  background: var(--brand);
}

main {
  flex: 1;
}

h1 {
  font-size: 1.2rem;
}

h2 {
  font-size: 1rem;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.card {
  overflow: hidden;
  border-radius: 1.25rem;
  background: var(--card);
}

.card section {
  padding: 1rem 1.1rem;
}

.card section + section {
  border-top: 1px solid var(--line);
}

.gallery {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

figure {
  position: relative;
  flex: 0 0 100%;
  scroll-snap-align: start;
}

img,
video {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  background: var(--line);
  object-fit: cover;
}

video {
  object-fit: contain;
}

figcaption {
  position: absolute;
  inset-block-start: 0.75rem;
  inset-inline-end: 0.75rem;
  padding: 0 0.7rem;
  border-radius: 1rem;
  background: rgb(0 0 0 / 65%);
  color: #ffffff;
  font-size: 0.8rem;
}

.price {
  color: var(--accent);
  font-size: 1.6rem;
  font-weight: 700;
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 0.9rem;
}

dl div {
  flex: 1 1 auto;
  padding: 0.5rem 0.75rem;
  border-radius: 0.8rem;
  background: var(--page);
  text-align: center;
}

dd {
  font-weight: 600;
}

.description {
  white-space: pre-line;
}

.advertiser {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.badge {
  padding: 0 0.65rem;
  border-radius: 1rem;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 0.8rem;
}

.reference {
  margin-inline-start: auto;
}

.note {
  padding-top: 0.75rem;
  text-align: center;
}

.empty {
  margin-top: 20dvh;
  padding: 2.5rem 1.5rem;
  text-align: center;
}

footer {
  position: sticky;
  bottom: 0;
  padding: 0.75rem 0 max(0.75rem, env(safe-area-inset-bottom));
  background: var(--page);
}

.button {
  display: block;
  padding: 0.8rem;
  border-radius: 1rem;
  background: var(--brand);
  color: #ffffff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

.stores {
  text-align: center;
}

.stores a {
  display: inline-block;
  padding: 0.65rem 0.5rem;
  color: var(--accent);
  font-weight: 600;
}
