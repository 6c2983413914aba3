{% extends 'base.html' %}
{% from 'components.html' import result %}
{% block title %}{{ t('page.notFoundTitle') }}{% endblock %}
{% block content %}
{{ result('link-variant-off', t('page.notFoundTitle'), t('page.notFoundMessage'), 'neutral') }}
{% endblock %}
