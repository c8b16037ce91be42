<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B7A66" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="بشّرني" />
    <meta property="og:locale" content="ar_AR" />
    <meta property="og:type" content="website" />
    {% block head %}{% endblock %}
    <style>
      {% include "sharing/page.css" %}
    </style>
  </head>
  <body>
    <header>
      <span class="logo" aria-hidden="true">
        <svg viewBox="0 0 24 24">
          <path d="M6 16v-5a6 6 0 0 1 12 0v5l1.5 2h-15zM10 21h4" />
        </svg>
      </span>
      <strong>بشّرني</strong>
      <span class="muted">إيجارات وسيارات الكويت</span>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>{% block action %}{% endblock %}</footer>
  </body>
</html>
