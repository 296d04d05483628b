{% extends "web/templates/layout.html" %}
{% from "web/templates/hero.html" import render_hero %}

{% block title %}{{ translate("invitation.title" if friend_code else "invalid.title") }}{% endblock %}

{% block head %}
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ translate('invitation.body') }}">
{% endblock %}

{% block content %}
{% if friend_code %}
{{ render_hero(self.title(), translate("invitation.body")) }}
<a class="button" href="dayleaf://invite/{{ friend_code }}">{{ translate("invitation.open") }}</a>
<h2>{{ translate("invitation.install_title") }}</h2>
<p>{{ translate("invitation.install_body") }}</p>
<p class="notice code" dir="ltr">{{ friend_code[:4] }} {{ friend_code[4:] }}</p>
{% if app_store_url %}
<a class="button secondary" href="{{ app_store_url }}">{{ translate("invitation.app_store") }}</a>
{% endif %}
{% if play_store_url %}
<a class="button secondary" href="{{ play_store_url }}">{{ translate("invitation.play_store") }}</a>
{% endif %}
{% else %}
{{ render_hero(self.title(), translate("invalid.body")) }}
{% endif %}
{% endblock %}
