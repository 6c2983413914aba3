{% extends 'base.html' %}
{% from 'components.html' import result, row %}
{% from 'booking/components.html' import slot_picker with context %}
{% block title %}{{ t('manage.title') }}{% endblock %}
{% block description %}{{ t('manage.description') }}{% endblock %}
{% block head %}
{% if is_changeable %}
<script type="module" src="{{ static_url }}/scripts/manage-page.js"></script>
{% endif %}
{% endblock %}

{% block content %}
{% set first_name = job.client_name.split() | first %}
{% set time_range = formatter.format_time_range(job.start, job.end) %}
<section class="step" data-step="summary" data-token="{{ job.manage_token }}" data-start="{{ job.start.isoformat() }}" data-page='{{ script_data | tojson }}'>
  {% if stage == 'booked' %}
  {{ result(
    'calendar-check',
    t('manage.movedTitle' if last_event == 'moved' else 'manage.bookedTitle', name=first_name),
    t('manage.sent.' ~ channel if last_event and channel else 'manage.keepLink'),
    'success',
  ) }}
  {% else %}
  {% set icon_name, tone = {
    'onTheWay': ('van-utility', 'primary'),
    'started': ('toolbox-outline', 'primary'),
    'over': ('check', 'primary'),
    'canceled': ('calendar-remove-outline', 'error'),
  }[stage] %}
  {{ result(icon_name, t('manage.' ~ stage ~ 'Title', name=first_name), t('manage.' ~ stage ~ 'Message', name=first_name), tone) }}
  {% endif %}

  <div class="card rows">
    {{ row('calendar-blank-outline', formatter.format_day(job.start), time_range ~ ' ' ~ formatter.format_zone_name()) }}
    {{ row('toolbox-outline', service, price_key and t(price_key, total=formatter.format_price(job.total_cents))) }}
    {{ row('map-marker-outline', [job.address.text, job.address.unit] | select | join(', '), job.address.locality) }}
  </div>

  {% if stage in ('canceled', 'over') and can_book_again %}
  <a class="button" href="/b/{{ business.slug }}">{{ icon('calendar-plus') }}{{ t('manage.bookAgain') }}</a>
  {% elif stage == 'booked' %}
  <a class="button" href="/m/{{ job.manage_token }}/calendar.ics">{{ icon('calendar-plus') }}{{ t('notification.addToCalendar') }}</a>
  {% if is_changeable %}
  <div class="button-row">
    <a class="button button-tonal" href="#time">{{ t('manage.reschedule') }}</a>
    <button class="button button-tonal" id="open-cancel" type="button">{{ t('manage.cancel') }}</button>
  </div>
  <p class="secondary centered">{{ t('manage.deadline', day=formatter.format_short_day(change_deadline), time=formatter.format_time(change_deadline)) }}</p>
  {% else %}
  <p class="secondary centered">{{ t('manage.contactToChange', business=business.name) }}</p>
  {% if business.public_phone_e164 %}
  <a class="button button-tonal" href="tel:{{ business.public_phone_e164 }}">{{ icon('phone-outline') }}{{ t('page.call', phone=formatter.format_phone(business.public_phone_e164)) }}</a>
  {% endif %}
  {% endif %}
  {% endif %}
</section>

{% if is_changeable %}
<section class="step" data-step="time" hidden>
  <h1 tabindex="-1">{{ t('manage.rescheduleTitle') }}</h1>
  <div class="card rows">
    <div class="row">
      <span class="row-icon">{{ icon('calendar-blank-outline') }}</span>
      <div class="row-text">
        <p class="row-title">{{ formatter.format_day(job.start) }}</p>
        <p class="secondary">{{ t('manage.currentTime', time=time_range) }}</p>
      </div>
      <a class="text-button" href="#summary">{{ t('manage.keepTime') }}</a>
    </div>
  </div>
  {{ slot_picker() }}
</section>

<dialog id="cancel-dialog" aria-labelledby="cancel-title">
  <form class="stack" method="dialog">
    <h2 id="cancel-title">{{ t('manage.cancelTitle') }}</h2>
    <p>{{ t('manage.cancelMessage', business=business.name) }}</p>
    <div role="alert"><p class="notice tone-error" id="cancel-error"></p></div>
    <button class="button button-destructive" id="confirm-cancel" type="button">{{ t('manage.confirmCancel') }}</button>
    <button class="button button-tonal" autofocus>{{ t('manage.keepBooking') }}</button>
  </form>
</dialog>
{% endif %}
{% endblock %}
