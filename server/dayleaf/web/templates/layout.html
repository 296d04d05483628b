<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Dayleaf</title>
    <link rel="icon" href="data:,">
    {% block head %}{% endblock %}
    <style>{% include "web/templates/styles.css" %}</style>
  </head>
  <body>
    <header>Dayleaf</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav class="links">
        <a href="/help?lang={{ language }}">{{ translate_layout("help.title") }}</a>
        <a href="/privacy?lang={{ language }}">{{ translate_layout("layout.privacy") }}</a>
        <a href="/terms?lang={{ language }}">{{ translate_layout("layout.terms") }}</a>
        <a href="/delete-account?lang={{ language }}">{{ translate_layout("layout.delete_account") }}</a>
      </nav>
      <nav class="links" aria-label="{{ translate_layout('layout.language') }}">
        {% for code, name in language_names.items() %}
        <a href="?{{ dict(query_parameters, lang=code) | urlencode }}" lang="{{ code }}"
           {% if code == language %}aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    </footer>
  </body>
</html>
