{% extends "web/templates/layout.html" %}
{% from "web/templates/hero.html" import render_hero %}
{% block title %}{{ translate("sign_in_link.title" if is_valid else "expired_link.title") }}{% endblock %}
{% block content %}
{{ render_hero(self.title(), translate("sign_in_link.body" if is_valid else "expired_link.sign_in_body")) }}
<a class="button" href="{{ app_url }}">{{ translate("sign_in_link.open_app") }}</a>
{% if is_valid %}
<p class="notice">{{ translate("sign_in_link.other_device") }}</p>
{% endif %}
{% endblock %}
