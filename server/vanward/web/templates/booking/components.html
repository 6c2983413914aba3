{# Import with context. #}

{# A summary row whose texts a script fills in. The caller supplies the control. #}
{% macro summary_row(icon_name, name) %}
<div class="row" data-summary="{{ name }}">
  <span class="row-icon">{{ icon(icon_name) }}</span>
  <div class="row-text">
    <p class="row-title"></p>
    <p class="secondary"></p>
  </div>
  {{ caller() }}
</div>
{% endmacro %}

{% macro change_link(step, label) %}
<a class="text-button" href="#{{ step }}" aria-label="{{ label }}">{{ t('booking.change') }}</a>
{% endmacro %}

{% macro field(name, label, attributes) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-error"{{ attributes | xmlattr }}>
  <p class="field-error" id="{{ name }}-error"></p>
</div>
{% endmacro %}

{% macro address_field(id) %}
<div class="field">
  <label for="{{ id }}">{{ t('booking.addressLabel') }}</label>
  <input id="{{ id }}" role="combobox" aria-autocomplete="list" aria-expanded="false" aria-controls="{{ id }}-options" aria-describedby="{{ id }}-error" autocomplete="address-line1" autocapitalize="words" spellcheck="false" enterkeyhint="search" maxlength="200" placeholder="{{ t('booking.addressPlaceholder') }}">
  <ul class="options" id="{{ id }}-options" role="listbox" aria-label="{{ t('booking.addressOptions') }}" hidden></ul>
  <div role="status"><p class="field-error" id="{{ id }}-error"></p></div>
</div>
{% endmacro %}

{% macro slot_picker() %}
<div role="alert"><p class="notice tone-warning" id="slot-notice"></p></div>
<div class="stack" id="slot-picker">
  <div class="stack" id="week">
    <div class="week-header">
      <h2 id="month"></h2>
      <button class="icon-button" id="previous-week" type="button" aria-label="{{ t('booking.previousWeek') }}">{{ icon('chevron-left') }}</button>
      <button class="icon-button" id="next-week" type="button" aria-label="{{ t('booking.nextWeek') }}">{{ icon('chevron-right') }}</button>
    </div>
    <div class="days" id="days" role="radiogroup" aria-label="{{ t('booking.dayGroup') }}"></div>
  </div>
  <div class="stack" id="times"></div>
  <p class="visually-hidden" id="slot-status" role="status"></p>
</div>
<template id="calendar-icon">{{ icon('calendar-remove-outline') }}</template>
<template id="address-icon">{{ icon('map-marker-outline') }}</template>
<template id="alert-icon">{{ icon('alert-circle-outline') }}</template>
<template id="recommended-icon">{{ icon('star-four-points') }}</template>
<div class="action-bar">
  <button class="button" id="confirm-time" type="button" disabled>{{ t('booking.pickTime') }}</button>
</div>
{% endmacro %}
