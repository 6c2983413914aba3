{% extends 'base.html' %}
{% from 'payments/lines.html' import line_rows %}
{% set total = formatter.format_money(payment.total_cents) %}
{% block title %}{{ t('payments.receiptTitle', number=receipt_number) }}{% endblock %}
{% block description %}{{ total }} · {{ formatter.format_date(payment.paid_at) }}{% endblock %}
{% block head %}
<script type="module" src="{{ static_url }}/scripts/receipt.js"></script>
{% endblock %}
{% block content %}
<section class="card stack">
  <h1 class="payment-heading">
    {% if payment.status == 'refunded' %}
    <span class="badge tone-warning">{{ t('payments.refunded') }}</span>
    {% elif refund_lines %}
    <span class="badge tone-warning">{{ t('payments.partlyRefunded') }}</span>
    {% else %}
    <span class="badge tone-success">{{ icon('check') }}{{ t('payments.paid') }}</span>
    {% endif %}
    <span class="amount">{{ total }}</span>
    <span class="secondary">{{ formatter.format_date(payment.paid_at) }}, <time datetime="{{ payment.paid_at.isoformat() }}">{{ formatter.format_time(payment.paid_at) }}</time></span>
  </h1>
  <hr>
  <dl class="line-items">
    {{ line_rows(amount_lines) }}
    {{ line_rows([(t('payments.totalLabel', currency=payment.currency), total)], 'total') }}
    {{ line_rows(included_tax_lines, 'secondary') }}
    {% if refund_lines %}
    {{ line_rows(refund_lines) }}
    {{ line_rows([(t('payments.netLabel'), formatter.format_money(payment.total_cents - payment.refunded_cents))], 'total') }}
    {% endif %}
  </dl>
  <hr>
  <dl class="line-items secondary">
    {{ line_rows([
      (t('payments.receiptLabel'), t('payments.receiptNumber', number=receipt_number)),
      (t('payments.methodLabel'), method_name),
    ]) }}
  </dl>
  {% if receipt_footer %}
  <p class="secondary centered multiline">{{ receipt_footer }}</p>
  {% endif %}
</section>
{% if business.is_accepting_bookings and business.slug %}
<a class="button" href="/b/{{ business.slug }}">{{ icon('calendar-plus') }}{{ t('payments.bookAgain') }}</a>
{% endif %}
<button class="button button-tonal" id="print" type="button">{{ icon('printer-outline') }}{{ t('payments.print') }}</button>
{% endblock %}
