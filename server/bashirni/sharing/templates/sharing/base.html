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
      {% include "sharing/logo.svg" %}
      <strong>بشّرني</strong>
      <span class="muted">إيجارات وسيارات الكويت</span>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a class="button" href="{{ app_url }}">{% block action %}{% endblock %}</a>
      {% if store_urls %}
      <p class="muted stores">
        ما عندك التطبيق؟
        {% for store_name, url in store_urls.items() %}
        <a href="{{ url }}">{{ store_name }}</a>
        {% endfor %}
      </p>
      {% endif %}
    </footer>
  </body>
</html>
