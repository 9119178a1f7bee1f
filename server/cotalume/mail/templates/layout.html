<!doctype html>
{# Mail clients support tables and inline styles only. #}
<html lang="pt-BR">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F6F4;color:#10201B;font:16px/24px Inter,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px">
    <tr>
      <td style="padding:24px 28px;background:#073B32;border-radius:20px 20px 0 0;color:#FFFFFF;font-size:22px;font-weight:700">
        Cotalume <span style="color:#F2C14E">&#9679;</span>
      </td>
    </tr>
    <tr>
      <td style="padding:28px 28px 16px;background:#FFFFFF;border-radius:0 0 20px 20px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin:0 0 16px">{{ paragraph }}</p>
        {% endfor %}
        {% for card in content.cards %}
        <div style="margin:0 0 16px;padding:20px;background:#DDF1EA;border-radius:16px">
          <div style="color:#566661;font-size:14px">{{ card.caption }}</div>
          <div style="color:#073B32;font-size:30px;line-height:40px;font-weight:700">{{ card.figure }}</div>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:14px;line-height:20px">
            {% for label, value in card.rows %}
            <tr>
              <td valign="top" style="padding:8px 12px 0 0;color:#566661">{{ label }}</td>
              <td align="right" style="padding-top:8px;font-weight:600;word-break:break-word">{{ value }}</td>
            </tr>
            {% endfor %}
          </table>
          {% if card.copyable_line %}
          <div style="margin-top:16px;padding:12px;background:#FFFFFF;border-radius:12px;font-size:14px;font-weight:600;text-align:center;word-break:break-word">{{ card.copyable_line }}</div>
          {% endif %}
        </div>
        {% endfor %}
        {% for note in content.notes %}
        <p style="margin:0 0 12px;color:#566661;font-size:14px;line-height:20px">{{ note }}</p>
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding:20px 28px;color:#566661;font-size:12px;line-height:18px">
        {{ administrator.name }} · <span style="white-space:nowrap">CNPJ {{ administrator.cnpj | format_cnpj }}</span><br>
        {{ administrator.phone }} · {{ administrator.email }}
      </td>
    </tr>
  </table>
</body>
</html>
