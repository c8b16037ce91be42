<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0B7A66" />
    <title>{% block title %}{% endblock %} | بشّرني</title>
    <style>
      {% include "pages/style.css" %}
    </style>
  </head>
  <body>
    <header>
      <div class="column">
        <p class="brand">بشّرني</p>
        <h1>{{ self.title() }}</h1>
        <p>{% block introduction %}{% endblock %}</p>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <nav aria-label="صفحات بشّرني">
        <a href="{{ url_for('pages.show_terms') }}">شروط الاستخدام</a>
        <a href="{{ url_for('pages.show_privacy_policy') }}">سياسة الخصوصية</a>
        <a href="{{ url_for('pages.show_deletion_form') }}">حذف الحساب</a>
      </nav>
      <p>للتواصل: <a href="mailto:{{ support_email }}" dir="ltr">{{ support_email }}</a></p>
    </footer>
  </body>
</html>
