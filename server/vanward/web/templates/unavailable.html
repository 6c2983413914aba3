{% extends 'base.html' %}
{% from 'components.html' import result %}
{% block title %}{{ t('page.unavailableTitle') }}{% endblock %}
{% block content %}
{{ result('timer-sand', t('page.unavailableTitle'), t('page.unavailableMessage'), 'warning') }}
<a class="button" href="">{{ icon('refresh') }}{{ t('page.retry') }}</a>
{% endblock %}
