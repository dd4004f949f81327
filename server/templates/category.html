{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}Edit category{% endblock %}
{% block navigation %}{{ ui::navigation("categories") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
{{ ui::back_link("/publisher/categories", "Categories") }}
<header class="page-header"><h1>Edit category</h1></header>
{{ ui::error_summary(errors) }}
<form class="card form" method="post">
  {{ ui::title_fields(values, errors) }}
  <div class="actions">
    <button class="button primary">Save</button>
    <a class="button" href="/publisher/categories">Cancel</a>
  </div>
</form>
{% if has_books %}
<p class="muted">To delete this category, first move its books to another one, or delete them.</p>
{% else %}
<ul class="card rows">
  <li>{{ ui::link_row(format!("/publisher/categories/{}/delete", self.id), "delete", "Delete", "It has no books.") }}</li>
</ul>
{% endif %}
{% endblock %}
