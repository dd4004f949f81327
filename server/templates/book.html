{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}{{ book.titles.english_or_hebrew() }}{% endblock %}
{% block navigation %}{{ ui::navigation("books") }}{% endblock %}
{% block width %}wide{% endblock %}

{% block content %}
{% let path = format!("/publisher/books/{}", self.book.id) %}
{% let book_title = book.titles.english_or_hebrew() %}
{{ ui::back_link("/publisher/books", "Books") }}
<header class="page-header">
  <div>
    <h1>{{ ui::name(book_title) }}{% if let Some(title) = book.titles.second_title() %} <small>{{ ui::name(title) }}</small>{% endif %}</h1>
    <p class="muted">
      {{ ui::book_badge(book) }} {{ ui::name(category.titles.english_or_hebrew()) }} ·
      {{ outline.len() }}&nbsp;section{{ outline.len()|pluralize }} ·
      {{ count_paragraphs() }}&nbsp;paragraph{{ count_paragraphs()|pluralize }}
    </p>
  </div>
  <form class="actions" method="post" action="{{ path }}/status">
    <input type="hidden" name="version" value="{{ book.version }}">
    {% if book.replacement_id.is_some() %}
    <button class="button primary" name="change" value="publish">Publish new text</button>
    <button class="button" name="change" value="discard">Discard new text</button>
    {% else if !book.is_published() %}
    <button class="button primary" name="change" value="publish">Publish</button>
    {% endif %}
    {% if book.is_published() %}<button class="button" name="change" value="withdraw">Withdraw</button>{% endif %}
  </form>
</header>
{{ ui::notice_banner(notice) }}
{% if book.is_published() && book.replacement_id.is_some() %}
<p class="muted">This is the new text. Readers have the old one until you publish it.</p>
{% endif %}

<div class="preview">
  <section class="card" id="section" aria-labelledby="section-heading">
    <header class="pager">
      {% if section_index > 0 %}<a class="button round" href="{{ path }}?section={{ section_index }}#section" aria-label="Previous section">{{ ui::icon("previous") }}</a>{% endif %}
      {% let label = outline[section_index].heading.format_label(book_title) %}
      <h2 id="section-heading">{{ ui::name(label) }}</h2>
      {% if section_index + 1 < outline.len() %}<a class="button round" href="{{ path }}?section={{ section_index + 2 }}#section" aria-label="Next section">{{ ui::icon("next") }}</a>{% endif %}
    </header>
    <div class="reading">
      {% for paragraph in paragraphs %}
      <p {% if self::is_english(paragraph) %}lang="en"{% else %}lang="he" dir="rtl"{% endif %}>
        {%- for run in self::list_runs(paragraph) -%}
        {% if run.is_bold %}<b>{% endif %}{% if run.is_italic %}<i>{% endif %}{{ run.text }}{% if run.is_italic %}</i>{% endif %}{% if run.is_bold %}</b>{% endif %}
        {%- endfor -%}
      </p>
      {% endfor %}
    </div>
  </section>

  <div class="stack">
    <ul class="card rows">
      <li>{{ ui::link_row(format!("{path}/replace"), "replace", "Replace the text", "Upload a corrected file.") }}</li>
      <li>{{ ui::link_row(format!("{path}/edit"), "edit", "Edit details", "Titles and category.") }}</li>
      {% if !book.is_published() %}<li>{{ ui::link_row(format!("{path}/delete"), "delete", "Delete", "Remove it from the server.") }}</li>{% endif %}
    </ul>
    <nav class="card contents" aria-labelledby="contents-heading">
      <h2 id="contents-heading">Contents</h2>
      <div>
        {% for entry in outline %}
        {% if let Some(group_label) = find_new_group(loop.index - 1) %}<h3 dir="auto" lang="{{ super::page::detect_language(group_label) }}">{{ group_label }}</h3>{% endif %}
        {% let label = entry.heading.format_label(book_title) %}
        <a dir="auto" lang="{{ super::page::detect_language(label) }}" href="{{ path }}?section={{ loop.index }}#section"{% if loop.index0 == section_index %} aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </div>
    </nav>
  </div>
</div>
{% endblock %}
