{% extends 'email/base.html' %}
{% from 'email/components.html' import button, details %}
{% set total = formatter.format_money(payment.total_cents) %}
{% block title %}{{ t('payments.receiptTitle', number=receipt_number) }}{% endblock %}
{% block content %}
<p style="margin:0">{{ t('payments.receiptSummary', total=total, date=formatter.format_date(payment.paid_at)) }}</p>
{{ details(
  amount_lines
  + [(t('payments.totalLabel', currency=payment.currency), total)]
  + included_tax_lines
  + refund_lines
  + [(t('payments.methodLabel'), method_name)]
) }}
{{ button(t('payments.viewReceipt'), public_url ~ payment.path) }}
{% endblock %}
{% block footer %}{{ receipt_footer }}{% endblock %}
