{% extends "web/templates/layout.html" %}
{% block title %}{{ translate(document ~ ".title") }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="notice">{{ translate(document ~ ".summary") }}</p>
{% if data_categories %}
<h2>{{ translate("privacy.collected") }}</h2>
<dl class="card">
  {% for category in data_categories %}
  <dt>{{ translate("privacy." ~ category ~ ".title") }}</dt>
  <dd>{{ translate("privacy." ~ category ~ ".body") }}</dd>
  {% endfor %}
</dl>
{% endif %}
{% for section in sections %}
<h2>{{ translate(document ~ "." ~ section ~ ".title") }}</h2>
<p>{{ translate(document ~ "." ~ section ~ ".body") }}</p>
{% endfor %}
<h2>{{ translate("operator.title") }}</h2>
<p>
  {{ translate("operator.body", operator_name=operator_name) }}
  <a href="mailto:{{ support_email }}" dir="ltr">{{ support_email }}</a>
</p>
{% endblock %}
