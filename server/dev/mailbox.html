<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dev mailbox</title>
    <style>{% include "web/templates/styles.css" %}</style>
  </head>
  <body>
    <header>Dev mailbox</header>
    <main>
      {% for mail in mails %}
      <details class="card" {% if loop.first %}open{% endif %}>
        <summary><strong>{{ mail.recipient }}</strong> <bdi>{{ mail.subject }}</bdi></summary>
        <iframe title="{{ mail.subject }}" width="100%" height="680" frameborder="0"
                srcdoc="<base target='_blank'>{{ mail.html_body }}"></iframe>
      </details>
      {% else %}
      <p>No mail yet. Sign up or ask for a code in the app, then reload this page.</p>
      {% endfor %}
    </main>
  </body>
</html>
