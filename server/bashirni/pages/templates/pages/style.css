:root {
  color-scheme: light dark;
  --header: #0b7a66;
  --accent: #0a6e5c;
  --on-accent: #ffffff;
  --page: #f2f4f3;
  --card: #ffffff;
  --text: #14201d;
  --muted: #52605c;
  --divider: #e2e7e5;
  --outline: #7c8a86;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0a4c40;
    --accent: #52d1b5;
    --on-accent: #06201b;
    --page: #0d1312;
    --card: #18211f;
    --text: #eaf0ee;
    --muted: #a3b1ad;
    --divider: #2a3633;
    --danger: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.85 "IBM Plex Sans Arabic",
    system-ui,
    "Noto Sans Arabic",
    Tahoma,
    sans-serif;
}

a {
  color: var(--accent);
}

.column {
  max-width: 44rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

header {
  padding-block: 1.5rem 3.5rem;
  background: var(--header);
  color: #ffffff;
}

header p,
h1 {
  margin: 0 0.5rem;
}

header .brand {
  margin-bottom: 1.25rem;
  font-size: 1.25rem;
  font-weight: 700;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.6;
}

main.column {
  margin-top: -2rem;
}

section {
  margin-bottom: 0.75rem;
  padding: 1.25rem 1.5rem;
  border-radius: 1.25rem;
  background: var(--card);
}

section > :last-child {
  margin-bottom: 0;
}

h2 {
  margin: 0 0 0.5rem;
  font-size: 1.1875rem;
}

section p,
ul,
dl {
  margin: 0 0 0.75rem;
}

ul {
  padding-inline-start: 1.25rem;
}

li::marker {
  color: var(--accent);
}

dt {
  padding-top: 0.625rem;
  border-top: 1px solid var(--divider);
  font-weight: 600;
}

dd {
  margin: 0 0 0.625rem;
  color: var(--muted);
}

label {
  display: block;
  margin-top: 0.75rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 3.25rem;
  padding-inline: 1rem;
  border-radius: 0.875rem;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--card);
  color: inherit;
}

input[aria-invalid="true"] {
  border-color: var(--danger);
}

button {
  margin-top: 1rem;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.destructive {
  background: var(--danger);
}

button.secondary {
  margin-top: 0.25rem;
  background: none;
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

section .error {
  margin: 0.375rem 0 0;
  color: var(--danger);
}

footer {
  padding-block: 0.5rem 2rem;
  color: var(--muted);
  font-size: 0.9375rem;
  text-align: center;
}

footer p {
  margin: 0;
}

nav a {
  display: inline-block;
  padding: 0.625rem 0.5rem;
}
