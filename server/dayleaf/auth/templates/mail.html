{# Mail clients drop style sheets and the attributes of <html>, so styles are inline. #}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ translate(purpose ~ ".title") }}</title>
  </head>
  <body style="margin: 0; padding: 16px; background: #f5f5f4">
    <div lang="{{ language }}" dir="{{ direction }}"
         style="max-width: 440px; margin: 0 auto; padding: 28px 24px; border-radius: 20px;
                background: #ffffff; color: #57534e; font: 18px/1.5 Rubik, Arial, sans-serif">
      <p style="margin: 0; color: #087a43; font-size: 22px; font-weight: 700">Dayleaf</p>
      <h1 style="margin: 16px 0 8px; color: #1c1917; font-size: 26px; line-height: 1.25">
        {{ translate(purpose ~ ".title") }}
      </h1>
      <p style="margin: 0 0 20px">{{ translate(purpose ~ ".body") }}</p>
      {% if code %}
      <p dir="ltr"
         style="margin: 0 0 20px; padding: 16px 0; border-radius: 16px; background: #e7f6ee;
                color: #087a43; font-size: 36px; font-weight: 700; letter-spacing: 6px;
                text-align: center">{{ code }}</p>
      <p style="margin: 0 0 12px">{{ translate("link_alternative") }}</p>
      {% endif %}
      <a href="{{ link_url }}"
         style="display: block; padding: 15px 24px; border-radius: 28px; background: #087a43;
                color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">
        {{ translate(purpose ~ ".action") }}
      </a>
      <p style="margin: 24px 0 0; font-size: 16px">{{ translate("expiry") }}</p>
      <p style="margin: 8px 0 0; font-size: 16px">{{ translate("not_requested") }}</p>
    </div>
  </body>
</html>
