{% macro render_hero(title, body) %}
<div class="hero">
  {% include "web/templates/companion.svg" %}
  <h1>{{ title }}</h1>
  <p>{{ body }}</p>
</div>
{% endmacro %}
