{% extends "sharing/base.html" %}

{% block head %}
<title>{{ summary }} | بشّرني</title>
<meta property="og:title" content="{{ summary }}" />
<meta property="og:description" content="{{ (ad.description or location) | truncate(160) }}" />
<meta property="og:url" content="{{ ad.shareUrl }}" />
<meta property="og:image" content="{{ ad.shareUrl }}/preview.jpg" />
<meta property="og:image:type" content="image/jpeg" />
<meta property="og:image:width" content="{{ preview_size[0] }}" />
<meta property="og:image:height" content="{{ preview_size[1] }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block content %}
<article class="card">
  <div class="gallery" role="group" aria-label="صور الإعلان" tabindex="0">
    {% for item in ad.media %}
    <figure>
      {% if item.kind == "video" %}
      <video src="{{ item.url }}" poster="{{ item.thumbnailUrl }}" preload="none" controls playsinline></video>
      {% else %}
      <img src="{{ item.url }}" alt="{{ title }}" loading="{{ 'eager' if loop.first else 'lazy' }}" />
      {% endif %}
      {% if loop.length > 1 %}
      <figcaption>{{ loop.index }} من {{ loop.length }}</figcaption>
      {% endif %}
    </figure>
    {% endfor %}
  </div>
  <section>
    <p class="price">{{ price }}</p>
    <h1>{{ title }}</h1>
    <p class="muted">{{ location }}</p>
    <dl>
      {% for label, value in facts.items() %}
      <div>
        <dt class="muted">{{ label }}</dt>
        <dd dir="auto">{{ value }}</dd>
      </div>
      {% endfor %}
    </dl>
  </section>
  {% if ad.description %}
  <section>
    <h2>الوصف</h2>
    <p class="description" dir="auto">{{ ad.description }}</p>
  </section>
  {% endif %}
  <section class="advertiser">
    <strong dir="auto">{{ ad.advertiser.displayName or "المعلن" }}</strong>
    <span class="badge">{{ advertiser_kind }}</span>
    <span class="muted reference">إعلان رقم {{ ad.referenceNumber }}</span>
  </section>
</article>
<p class="muted note">لا تدفع عربوناً قبل المعاينة.</p>
{% endblock %}

{% block action %}افتح التطبيق للتواصل مع المعلن{% endblock %}
