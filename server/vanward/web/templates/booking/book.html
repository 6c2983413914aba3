{% extends 'base.html' %}
{% from 'booking/components.html' import address_field, change_link, field, slot_picker, summary_row with context %}
{% set has_tax = business.tax_rate_percent > 0 %}
{% block title %}{{ t('booking.title') }}{% endblock %}
{% block robots %}index{% endblock %}
{% block description %}{{ t('booking.description', services=services[:3] | map(attribute='name') | join(', ')) }}{% endblock %}
{% block head %}
<meta property="og:url" content="{{ public_url }}/b/{{ business.slug }}">
<link rel="modulepreload" href="{{ static_url }}/scripts/page.js">
<link rel="modulepreload" href="{{ static_url }}/scripts/slot-picker.js">
<script type="module" src="{{ static_url }}/scripts/booking-page.js"></script>
{% endblock %}

{% block content %}
<div class="progress" id="progress" data-completed="1" data-page='{{ script_data | tojson }}' aria-hidden="true"><i></i><i></i><i></i></div>
<noscript><p class="notice tone-warning">{{ t('booking.needsScript') }}</p></noscript>
<a class="notice tone-error" id="load-error" href="/b/{{ business.slug }}" hidden>{{ t('booking.reloadPage') }}</a>

<section class="step" data-step="service">
  <h1 tabindex="-1">{{ t('booking.serviceTitle') }}</h1>
  {% for service in services %}
  <button class="card service" type="button" data-service-id="{{ service.id }}" data-name="{{ service.name }}">
    <span class="service-text">
      <span class="service-name">{{ service.name }}</span>
      {% if service.description %}
      <span class="secondary">{{ service.description }}</span>
      {% endif %}
      <span class="badge">{{ icon('clock-outline') }}{{ formatter.format_duration(service.duration_min) }}</span>
    </span>
    <span class="service-price">{{ formatter.format_price(service.price_cents) }}</span>
    {{ icon('chevron-right') }}
  </button>
  {% endfor %}
  {% if has_tax %}
  <p class="secondary centered">{{ t('booking.taxNote.' ~ business.tax_mode, rate=formatter.format_percent(business.tax_rate_percent)) }}</p>
  {% endif %}
</section>

<section class="step" data-step="extras" hidden>
  <h1 tabindex="-1">{{ t('booking.extrasTitle') }}</h1>
  {% for service in services if service.add_ons %}
  <div class="card rows" role="group" aria-label="{{ service.name }}" data-extras-of="{{ service.id }}" hidden>
    <div class="row">
      <span class="row-icon">{{ icon('toolbox-outline') }}</span>
      <div class="row-text">
        <p class="row-title">{{ service.name }}</p>
        <p class="secondary">{{ formatter.format_duration(service.duration_min) }} · {{ formatter.format_price(service.price_cents) }}</p>
      </div>
      {{ change_link('service', t('booking.changeService')) }}
    </div>
    {% for add_on in service.add_ons %}
    <label class="checkbox">
      <input type="checkbox" value="{{ add_on.id }}" data-name="{{ add_on.name }}">
      <span class="row-text">
        <span class="row-title">{{ add_on.name }}</span>
        {% if add_on.duration_min %}
        <span class="secondary">+{{ formatter.format_duration(add_on.duration_min) }}</span>
        {% endif %}
      </span>
      <span class="service-price">+{{ formatter.format_price(add_on.price_cents) }}</span>
    </label>
    {% endfor %}
  </div>
  {% endfor %}
  <div class="action-bar"><a class="button" href="#time">{{ t('booking.continue') }}</a></div>
</section>

<section class="step" data-step="time" hidden>
  <h1 tabindex="-1">{{ t('booking.timeTitle') }}</h1>
  <div class="card rows">
    {% call summary_row('toolbox-outline', 'service') %}{{ change_link('service', t('booking.changeService')) }}{% endcall %}
    {% call summary_row('map-marker-outline', 'address') %}
    <button class="text-button" id="edit-address" type="button" aria-expanded="false" aria-controls="address-panel"></button>
    {% endcall %}
    <div class="address-panel" id="address-panel" hidden>{{ address_field('slot-address') }}</div>
  </div>
  {{ slot_picker() }}
</section>

<form class="step" id="details" data-step="details" novalidate hidden>
  <h1 tabindex="-1">{{ t('booking.detailsTitle') }}</h1>
  <div class="card rows">
    {% call summary_row('calendar-blank-outline', 'time') %}{{ change_link('time', t('booking.changeTime')) }}{% endcall %}
    {% call summary_row('toolbox-outline', 'service') %}{{ change_link('service', t('booking.changeService')) }}{% endcall %}
  </div>
  {{ field('name', t('booking.nameLabel'), {'autocomplete': 'name', 'autocapitalize': 'words', 'maxlength': 120, 'required': ''}) }}
  {{ field('phone', t('booking.phoneLabel'), {'type': 'tel', 'autocomplete': 'tel', 'maxlength': 40}) }}
  {{ field('email', t('booking.emailLabel'), {'type': 'email', 'autocomplete': 'email', 'maxlength': 254}) }}
  <p class="secondary">{{ t('booking.contactHint' if can_send_texts else 'booking.emailHint') }}</p>
  {{ address_field('address') }}
  {{ field('unit', t('booking.unitLabel'), {'autocomplete': 'address-line2', 'maxlength': 60}) }}
  <div class="field">
    <label for="notes">{{ t('booking.notesLabel') }}</label>
    <textarea id="notes" name="notes" rows="2" maxlength="{{ max_notes_length }}" placeholder="{{ t('booking.notesPlaceholder') }}"></textarea>
  </div>
  {% if can_send_texts %}
  <label class="checkbox">
    <input type="checkbox" name="allowsReminderTexts">
    <span class="row-text">{{ t('booking.consentLabel') }} <span class="secondary">{{ t('booking.consentHint') }}</span></span>
  </label>
  {% endif %}
  <div class="card stack">
    <dl class="line-items">
      {% if has_tax %}
      <div><dt>{{ t('booking.price') }}</dt><dd data-amount="priceCents"></dd></div>
      <div><dt>{{ t('booking.taxLine.' ~ business.tax_mode, rate=formatter.format_percent(business.tax_rate_percent)) }}</dt><dd data-amount="taxCents"></dd></div>
      {% endif %}
      <div class="total"><dt>{{ t('booking.total') }}</dt><dd data-amount="totalCents"></dd></div>
    </dl>
    <p class="secondary">{{ t('booking.payLater') }}</p>
  </div>
  <div class="action-bar">
    <div role="alert"><p class="notice tone-error" id="form-error"></p></div>
    <button class="button" id="submit-booking" type="submit">{{ t('booking.submit') }}</button>
  </div>
</form>
{% endblock %}
