{% extends "web/templates/layout.html" %}
{% block title %}{{ translate("deletion.title") }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p>{{ translate("deletion.consequence") }}</p>
<p>{{ translate("deletion.instruction") }}</p>
<form method="post" action="/delete-account?lang={{ language }}">
  {% if error_key %}
  <p class="notice error" role="alert">{{ translate(error_key) }}</p>
  {% endif %}
  <label>
    {{ translate("deletion.email_label") }}
    <input name="email" type="email" value="{{ email }}" autocomplete="email" dir="ltr" required>
  </label>
  <button class="button">{{ translate("deletion.send_link") }}</button>
</form>
{% include "web/templates/subscription_notice.html" %}
{% endblock %}
