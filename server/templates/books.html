{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}Books{% endblock %}
{% block navigation %}{{ ui::navigation("books") }}{% endblock %}

{% block content %}
<header class="page-header">
  <div>
    <h1>Books</h1>
    <p class="muted">Published books appear at the foot of the app’s library.</p>
  </div>
  <div class="actions"><a class="button primary" href="/publisher/books/new">{{ ui::icon("plus") }}Upload a book</a></div>
</header>
{{ ui::notice_banner(notice) }}
{% for (category, books) in groups %}
<h2>{{ ui::name(category.titles.english_or_hebrew()) }}</h2>
<ul class="card rows">
  {% for book in books %}
  <li>
    <a class="row" href="/publisher/books/{{ book.id }}">
      {{ ui::icon("book") }}
      <span class="row-text">
        <b>{{ ui::name(book.titles.english_or_hebrew()) }}</b>
        <span>{{ ui::book_badge(book) }}{% if let Some(title) = book.titles.second_title() %} {{ ui::name(title) }}{% endif %}</span>
      </span>
      {{ ui::icon("next") }}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
<div class="card state">
  {{ ui::icon("book") }}
  <h2>No books yet</h2>
  <p>Upload a text file. You will see the book before any reader does.</p>
</div>
{% endfor %}
{% endblock %}
