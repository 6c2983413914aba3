{% extends 'base.html' %}
{% from 'payments/lines.html' import line_rows %}
{% set due = formatter.format_money(payment.amount_cents + payment.owner_tip_cents) %}
{% set has_tip_error = error_code in ('invalid_request', 'amount_out_of_range') %}
{% block title %}{{ t('payments.payTotal', total=due) }}{% endblock %}
{% block description %}{{ t('payments.payDescription', business=business.name) }}{% endblock %}
{% block head %}
<script type="module" src="{{ static_url }}/scripts/payment.js"></script>
{% endblock %}
{% block content %}
{% if error_code == 'provider_unavailable' %}
<p class="notice tone-warning" role="alert">{{ icon('timer-sand') }}{{ t('payments.providerUnavailable') }}</p>
{% elif payment.was_declined %}
<p class="notice tone-error" role="alert">{{ icon('alert-circle-outline') }}{{ t('payments.declined') }}</p>
{% endif %}
<section class="card stack">
  <h1 class="payment-heading">
    <span class="secondary">{{ t('payments.amountDue') }}</span>
    <span class="amount">{{ due }}</span>
  </h1>
  <hr>
  <dl class="line-items">
    {{ line_rows(amount_lines) }}
    {{ line_rows(included_tax_lines, 'secondary') }}
  </dl>
</section>
<form class="stack payment-form" method="post" action="{{ payment.path }}">
  {% if payment.allows_client_tip and max_tip_cents %}
  <fieldset class="tips">
    <legend>{{ t('payments.addTip') }}</legend>
    <div class="tip-choices">
      {% for percent, tip_cents in tip_choices %}
      <label class="tip-choice">
        <input class="visually-hidden" type="radio" name="tip" value="{{ percent }}"
          data-submit-label="{{ t('payments.payTotal', total=formatter.format_money(payment.amount_cents + tip_cents)) }}"
          {{ 'checked' if form.tip == percent | string }}>
        {% if percent %}
        {{ percent }}%<span class="secondary">{{ formatter.format_price(tip_cents) }}</span>
        {% else %}
        {{ t('payments.noTip') }}
        {% endif %}
      </label>
      {% endfor %}
      <label class="tip-choice">
        <input class="visually-hidden" type="radio" name="tip" value="other"
          data-submit-label="{{ t('payments.continue') }}" {{ 'checked' if form.tip == 'other' }}>
        {{ t('payments.otherTip') }}
      </label>
    </div>
    <div class="field custom-tip">
      <label for="custom-tip">{{ t('payments.customTipLabel', currency=payment.currency) }}</label>
      <input id="custom-tip" name="custom_tip" inputmode="decimal" autocomplete="off" maxlength="20"
        value="{{ form.custom_tip }}" aria-describedby="custom-tip-error"
        {% if has_tip_error %}aria-invalid="true" autofocus{% endif %}>
      <p class="field-error" id="custom-tip-error">
        {%- if error_code == 'amount_out_of_range' -%}
        {{ t('payments.tipTooLarge', max=formatter.format_money(max_tip_cents)) }}
        {%- elif has_tip_error -%}
        {{ t('payments.tipInvalid') }}
        {%- endif -%}
      </p>
    </div>
  </fieldset>
  {% endif %}
  <p class="secondary security-note">{{ icon('lock-outline') }}{{ t('payments.securityNote') }}</p>
  <div class="action-bar">
    <button class="button">{{ icon('credit-card-outline') }}<span id="submit-label">{{ t('payments.continue') if payment.allows_client_tip else self.title() }}</span></button>
  </div>
</form>
{% endblock %}
