{% extends 'base.html' %}
{% from 'components.html' import result %}
{% block title %}{{ t('payments.processingTitle') }}{% endblock %}
{% block head %}
<meta http-equiv="refresh" content="3">
{% endblock %}
{% block content %}
{{ result('timer-sand', t('payments.processingTitle'), t('payments.processingMessage', total=formatter.format_money(payment.total_cents))) }}
{% endblock %}
