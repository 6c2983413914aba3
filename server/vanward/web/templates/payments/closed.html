{% extends 'base.html' %}
{% from 'components.html' import result %}
{% set icon_name, tone = {
  'expired': ('clock-outline', 'warning'),
  'canceled': ('link-variant-off', 'neutral'),
  'failed': ('close', 'error'),
  'unavailable': ('credit-card-outline', 'warning'),
  'undone': ('undo', 'neutral'),
}[reason] %}
{% block title %}{{ t('payments.' ~ reason ~ 'Title') }}{% endblock %}
{% block content %}
{{ result(icon_name, self.title(), t('payments.' ~ reason ~ 'Message', business=business.name), tone) }}
{% endblock %}
