{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}Delete this {{ noun }}?{% endblock %}
{% block navigation %}{{ ui::navigation(tab) }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<form class="card state" method="post">
  {% if let Some(version) = version %}<input type="hidden" name="version" value="{{ version }}">{% endif %}
  {{ ui::icon("alert") }}
  <h1>Delete this {{ noun }}?</h1>
  <p class="subject">{{ ui::name(name) }}</p>
  <p>{{ consequence }}</p>
  <div class="actions">
    <a class="button" href="{{ cancel_path }}">Keep it</a>
    <button class="button primary">Delete {{ noun }}</button>
  </div>
</form>
{% endblock %}
