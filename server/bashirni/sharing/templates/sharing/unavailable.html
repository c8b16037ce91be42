{% extends "sharing/base.html" %}

{% block head %}
<title>هذا الإعلان لم يعد متاحاً | بشّرني</title>
<meta property="og:title" content="هذا الإعلان لم يعد متاحاً" />
{% endblock %}

{% block content %}
<section class="card empty">
  <h1>هذا الإعلان لم يعد متاحاً</h1>
  <p class="muted">احفظ طلبك في التطبيق، ونبشّرك أول ما ينزل إعلان يناسبك.</p>
</section>
{% endblock %}

{% block action %}تصفّح الإعلانات في التطبيق{% endblock %}
