{# The outcome at the top of a page. `tone` is primary, success, warning, error or neutral. #}
{% macro result(icon_name, title, message, tone='primary') %}
<section class="result tone-{{ tone }}">
  <span class="result-mark">{{ icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  {% if message %}
  <p class="secondary">{{ message }}</p>
  {% endif %}
</section>
{% endmacro %}

{# A row of a card with class "rows". #}
{% macro row(icon_name, title, subtitle) %}
<div class="row">
  <span class="row-icon">{{ icon(icon_name) }}</span>
  <div class="row-text">
    <p class="row-title">{{ title }}</p>
    {% if subtitle %}
    <p class="secondary">{{ subtitle }}</p>
    {% endif %}
  </div>
</div>
{% endmacro %}
