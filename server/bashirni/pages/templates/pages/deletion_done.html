{% extends "pages/base.html" %}
{% block title %}{{ "حُذف حسابك" if had_account else "لا يوجد حساب بهذا الرقم" }}{% endblock %}
{% block content %}
<section>
  {% if had_account %}
  <p>اختفت إعلاناتك، وسُجّل خروجك من كل أجهزتك. يكتمل محو بياناتك وملفاتك خلال 24 ساعة.</p>
  <p>إن عدت يوماً فستبدأ بحساب جديد. حيّاك الله في أي وقت.</p>
  {% else %}
  <p>لا نحتفظ بحساب لهذا الرقم، فلا شيء نحذفه.</p>
  {% endif %}
</section>
{% endblock %}
