{% extends 'base.html' %}
{% from 'components.html' import result %}
{% block title %}{{ t('booking.closedTitle') }}{% endblock %}
{% block content %}
{{ result('calendar-remove-outline', t('booking.closedTitle'), t('booking.closedMessage', business=business.name), 'neutral') }}
{% endblock %}
