{# Mail clients drop stylesheets, so e-mails use tables and style attributes. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F6F8FB;color:#17202C;font:16px/1.45 Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
    <tr>
      <td style="padding:0 4px 16px;font-size:18px;font-weight:700">
        {% if business.is_pro and business.logo_id %}
        <img src="{{ public_url }}/logos/{{ business.logo_id }}" alt="" height="44" style="margin-right:10px;border-radius:12px;vertical-align:middle">
        {% endif %}
        {{ business.name }}
      </td>
    </tr>
    <tr>
      <td style="padding:24px;background:#FFFFFF;border:1px solid #E1E5E9;border-radius:16px">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:1.2">{{ self.title() }}</h1>
        {% block content required %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 4px;color:#586474;font-size:14px;text-align:center">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
