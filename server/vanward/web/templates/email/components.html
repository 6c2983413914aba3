{# `rows` is a list of (label, value). #}
{% macro details(rows) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:12px 0">
  {% for label, value in rows %}
  <tr>
    <td valign="top" style="padding:10px 16px 10px 0;border-top:1px solid #E1E5E9;color:#586474">{{ label }}</td>
    <td align="right" style="padding:10px 0;border-top:1px solid #E1E5E9;font-weight:600">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{% macro button(label, url) %}
<a href="{{ url }}" style="display:block;margin-top:12px;padding:14px;background:#1667D9;border-radius:12px;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ label }}</a>
{% endmacro %}
