{% extends "pages/base.html" %}
{% from "pages/field.html" import render_field with context %}
{% block title %}تأكيد حذف الحساب{% endblock %}
{% block introduction %}أرسلنا رمزاً إلى <bdi dir="ltr">{{ request.form.phone }}</bdi>.{% endblock %}
{% block content %}
<section>
  <h2>لا يمكن التراجع بعد هذه الخطوة</h2>
  <form method="post" action="{{ url_for('pages.confirm_deletion') }}">
    <input type="hidden" name="phone" value="{{ request.form.phone }}" />
    {{ render_field("code", "الرمز", error,
      {"inputmode": "numeric", "autocomplete": "one-time-code", "dir": "ltr"}) }}
    {{ render_field("confirmation", "اكتب «" ~ confirmation_word ~ "» للتأكيد", confirmation_error,
      {"autocomplete": "off"}) }}
    <button class="destructive">احذف حسابي نهائياً</button>
    <button class="secondary" formaction="{{ url_for('pages.request_deletion_code') }}" formnovalidate>
      أرسل رمزاً جديداً
    </button>
  </form>
</section>
{% endblock %}
