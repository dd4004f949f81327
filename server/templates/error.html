{% extends "base.html" %}
{% import "macros.html" as ui %}
{% block title %}{{ title }}{% endblock %}

{% block body %}
<main class="sign-in">
  <div class="state">
    {{ ui::icon("alert") }}
    <h1>{{ title }}</h1>
    <p>{{ message }}</p>
    <div class="actions">
      <a class="button primary" href="/publisher/scans">Go to scans</a>
      <a class="button" href="/publisher/books">Go to books</a>
    </div>
  </div>
</main>
{% endblock %}
