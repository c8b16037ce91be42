{% extends "pages/base.html" %}
{% from "pages/field.html" import render_field with context %}
{% block title %}حذف الحساب{% endblock %}
{% block introduction %}احذف حسابك في بشّرني من هنا، دون الحاجة إلى التطبيق.{% endblock %}
{% block content %}
<section>
  <h2>أكّد أن الرقم رقمك</h2>
  <p>سنرسل إليك رمزاً في رسالة نصية. لن يُحذف شيء قبل أن تكتبه.</p>
  <form method="post" action="{{ url_for('pages.request_deletion_code') }}">
    {{ render_field("phone", "رقم النقال", error, {"type": "tel", "autocomplete": "tel"}) }}
    <button>أرسل الرمز</button>
  </form>
</section>
<section>
  <h2>ما الذي يُحذف</h2>
  <ul>
    <li>رقمك واسمك وإعداداتك.</li>
    <li>إعلاناتك بصورها ومقاطعها.</li>
    <li>طلباتك وتنبيهاتك ومفضلتك.</li>
  </ul>
  <p>
    تختفي إعلاناتك فوراً، ويكتمل المحو خلال 24 ساعة، ولا يمكن التراجع. لا يبقى إلا بصمة مشفّرة لرقمك
    ليوم واحد، أو طوال مدة الإيقاف إن كان الحساب موقوفاً.
  </p>
</section>
<section>
  <h2>لم يعد الرقم معك؟</h2>
  <p>احذف الحساب من «حسابي» في التطبيق إن كنت ما زلت مسجّلاً، أو راسلنا على العنوان أدناه.</p>
</section>
{% endblock %}
