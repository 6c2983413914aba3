{% set is_branded = business and business.is_pro and business.logo_id %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %}{% if business %} · {{ business.name }}{% endif %}</title>
  <meta name="robots" content="{% block robots %}noindex{% endblock %}">
  <meta name="description" content="{% block description %}{% endblock %}">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}{% if business %} · {{ business.name }}{% endif %}">
  <meta property="og:description" content="{{ self.description() }}">
  {% if is_branded %}
  <meta property="og:image" content="{{ public_url }}/logos/{{ business.logo_id }}">
  {% endif %}
  <meta name="twitter:card" content="summary">
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'favicon.svg' %}{% endfilter %}">
  <link rel="preload" href="{{ static_url }}/fonts/figtree-latin.woff2" as="font" type="font/woff2" crossorigin>
  <link rel="stylesheet" href="{{ static_url }}/pages.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% if business %}
  <header class="business">
    {% if is_branded %}
    <img class="business-logo" src="/logos/{{ business.logo_id }}/thumbnail" alt="" width="48" height="48">
    {% else %}
    <span class="business-logo" aria-hidden="true">{{ business.name | initials }}</span>
    {% endif %}
    <div>
      <p class="business-name">{{ business.name }}</p>
      <p class="secondary">{{ t('page.tagline') }}</p>
    </div>
    {% if business.public_phone_e164 %}
    {% set call_label = t('page.call', phone=formatter.format_phone(business.public_phone_e164)) %}
    <a class="business-call screen-only" href="tel:{{ business.public_phone_e164 }}" title="{{ call_label }}" aria-label="{{ call_label }}">{{ icon('phone-outline') }}</a>
    {% endif %}
  </header>
  {% endif %}
  <main>
    {% block content required %}{% endblock %}
  </main>
</body>
</html>
