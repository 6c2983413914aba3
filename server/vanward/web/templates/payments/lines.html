{# Rows of a description list with class "line-items". `lines` is a list of (label, value). #}
{% macro line_rows(lines, class_name='') %}
{% for label, value in lines %}
<div class="{{ class_name }}"><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{% endfor %}
{% endmacro %}
