{% extends 'email/base.html' %}
{% from 'email/components.html' import button, details %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{% if summary %}
<p style="margin:0">{{ summary }}</p>
{% endif %}
{{ details([
  (t('notification.nameLabel'), job.client_name),
  (t('notification.serviceLabel'), service),
  (t('notification.dateLabel'), formatter.format_day(job.start)),
  (t('notification.timeLabel'), formatter.format_time_range(job.start, job.end)),
  (t('notification.addressLabel'), job.address.full_text),
  (t('booking.total'), formatter.format_money(job.total_cents)),
]) }}
{% if manage_url %}
{{ button(t('notification.viewBooking'), manage_url) }}
<p style="margin:16px 0 0;text-align:center"><a href="{{ manage_url }}/calendar.ics" style="color:#1667D9;font-weight:600">{{ t('notification.addToCalendar') }}</a></p>
{% endif %}
{% endblock %}
{% block footer %}{{ t('notification.zoneNote', zone=formatter.format_zone_name()) }}{% endblock %}
