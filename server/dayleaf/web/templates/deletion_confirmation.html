{% extends "web/templates/layout.html" %}
{% block title %}{{ translate("deletion.confirm_title") }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="notice"><bdi>{{ email }}</bdi></p>
<p>{{ translate("deletion.consequence") }}</p>
{% include "web/templates/subscription_notice.html" %}
<form method="post" action="/delete-account/confirm?lang={{ language }}">
  <input name="token" type="hidden" value="{{ token }}">
  <button class="button destructive">{{ translate("deletion.confirm") }}</button>
</form>
{% endblock %}
