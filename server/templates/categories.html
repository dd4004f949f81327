{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}Categories{% endblock %}
{% block navigation %}{{ ui::navigation("categories") }}{% endblock %}

{% block content %}
<header class="page-header">
  <div>
    <h1>Categories</h1>
    <p class="muted">The app lists them in this order, once they have a published book. Open one to rename or delete it.</p>
  </div>
</header>
{{ ui::notice_banner(notice) }}
{{ ui::error_summary(errors) }}
{% if rows.is_empty() %}
<div class="card state">
  {{ ui::icon("category") }}
  <h2>No categories yet</h2>
  <p>Add the first one below.</p>
</div>
{% else %}
<ol class="card rows">
  {% for (category, book_count) in rows %}
  {% let title = category.titles.english_or_hebrew() %}
  <li>
    <a class="row" href="/publisher/categories/{{ category.id }}">
      {{ ui::icon("category") }}
      <span class="row-text">
        <b>{{ ui::name(title) }}</b>
        <span>{{ book_count }} book{{ book_count|pluralize }}{% if let Some(title) = category.titles.second_title() %} · {{ ui::name(title) }}{% endif %}</span>
      </span>
    </a>
    {% if rows.len() > 1 %}
    <form class="row-actions" method="post" action="/publisher/categories/{{ category.id }}/move">
      <button class="button round" name="direction" value="up" aria-label="Move up: {{ title }}"{% if loop.first %} disabled{% endif %}>{{ ui::icon("up") }}</button>
      <button class="button round" name="direction" value="down" aria-label="Move down: {{ title }}"{% if loop.last %} disabled{% endif %}>{{ ui::icon("down") }}</button>
    </form>
    {% endif %}
  </li>
  {% endfor %}
</ol>
{% endif %}
<h2>New category</h2>
<form class="card form" method="post" action="/publisher/categories">
  <div class="field-pair">{{ ui::title_fields(values, errors) }}</div>
  <div class="actions"><button class="button primary">{{ ui::icon("plus") }}Add category</button></div>
</form>
{% endblock %}
