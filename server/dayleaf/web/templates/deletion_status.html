{% extends "web/templates/layout.html" %}
{% from "web/templates/hero.html" import render_hero %}
{% block title %}{{ translate("deletion." ~ status ~ "_title") }}{% endblock %}
{% block content %}
{{ render_hero(self.title(), translate("deletion." ~ status ~ "_body")) }}
{% include "web/templates/subscription_notice.html" %}
{% endblock %}
