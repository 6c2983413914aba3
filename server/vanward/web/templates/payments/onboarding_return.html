{% extends 'base.html' %}
{% from 'components.html' import result %}
{% block title %}{{ t('payments.onboardingReturnTitle') }}{% endblock %}
{% block content %}
{{ result('van-utility', self.title(), t('payments.onboardingReturnMessage')) }}
{% endblock %}
