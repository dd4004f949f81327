{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}{{ kind.heading() }}{% endblock %}
{% block navigation %}{{ ui::navigation(kind.tab()) }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
{% let has_file = kind == BookFormKind::Upload || kind == BookFormKind::Replace %}
{{ ui::back_link(cancel_path, "Back") }}
<header class="page-header">
  <div>
    <h1>{{ kind.heading() }}</h1>
    {% if kind == BookFormKind::Replace %}<p><b>{{ ui::name(values.title_en) }} {{ ui::name(values.title_he) }}</b></p>{% endif %}
    <p class="muted">
      {% match kind %}
      {% when BookFormKind::Upload %}One title is enough. You will see the book before any reader does.
      {% when BookFormKind::Edit %}One title is enough. The app shows it in both languages.
      {% when BookFormKind::Replace %}You will see the new text before any reader does. Bookmarks stay with their section’s heading.
      {% when BookFormKind::PublishScan %}Every reader will be able to read the text, and the scan counts as approved. The pictures stay private.
      {% endmatch %}
    </p>
  </div>
</header>
{{ ui::error_summary(errors) }}
{% if categories.is_empty() %}
<div class="card state">
  {{ ui::icon("category") }}
  <h2>First add a category</h2>
  <p>Every book belongs to one.</p>
  <a class="button primary" href="/publisher/categories">Go to categories</a>
</div>
{% else %}
<form class="card form" method="post"{% if has_file %} enctype="multipart/form-data"{% endif %}>
  <input type="hidden" name="version" value="{{ values.version }}">
  {% if kind != BookFormKind::Replace %}
  {{ ui::title_fields(values, errors) }}
  <div class="field">
    <label for="category_id">Category</label>
    <select id="category_id" name="category_id"{{ ui::error_attributes("category_id", errors.category_id) }}>
      {% for category in categories %}
      <option value="{{ category.id }}"{% if category.id == values.category_id %} selected{% endif %}>{{ category.titles.english_or_hebrew() }}</option>
      {% endfor %}
    </select>
    {{ ui::field_error("category_id", errors.category_id) }}
  </div>
  {% endif %}
  {% if has_file %}
  <div class="field">
    <label for="file">File</label>
    <p class="muted" id="file-hint">Plain text (.txt) or Markdown (.md), up to 50&nbsp;MB.</p>
    <input id="file" name="file" type="file" accept=".txt,.md,.markdown,text/plain,text/markdown" required aria-describedby="file-hint{% if errors.file.is_some() %} file-error" aria-invalid="true{% endif %}">
    {{ ui::field_error("file", errors.file) }}
  </div>
  {% endif %}
  <div class="actions">
    <button class="button primary">
      {%- if has_file %}Upload and preview{% else if kind == BookFormKind::Edit %}Save{% else %}Publish{% endif -%}
    </button>
    <a class="button" href="{{ cancel_path }}">Cancel</a>
  </div>
</form>
{% if has_file %}
<h2>How to write the file</h2>
<div class="card form">
  <p>Each line is one paragraph. Start a heading with <b>#</b>. For two levels, start parts with <b>#</b> and their chapters with <b>##</b>.</p>
  <pre class="example" lang="he" dir="rtl"># שער ראשון
## פרק א
הפסקה הראשונה.
הפסקה השנייה.</pre>
</div>
{% endif %}
{% endif %}
{% endblock %}
