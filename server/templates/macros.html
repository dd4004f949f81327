{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="
  {%- if name == "scan" %}M4 8V6a2 2 0 0 1 2-2h2m8 0h2a2 2 0 0 1 2 2v2m0 8v2a2 2 0 0 1-2 2h-2m-8 0H6a2 2 0 0 1-2-2v-2M8 9h8M8 12h8m-5 3h5
  {%- else if name == "book" %}M12 7c-1.5-2-4.5-2.5-9-2.5v13c4.5 0 7.5.5 9 2.5 1.5-2 4.5-2.5 9-2.5v-13c-4.5 0-7.5.5-9 2.5v13
  {%- else if name == "category" %}M3 7a2 2 0 0 1 2-2h4l2 2.5h8a2 2 0 0 1 2 2V17a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zm0 3.5h18
  {%- else if name == "check" %}M5 12.5l4.5 4.5L19 7.5
  {%- else if name == "alert" %}M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18m0 4.5v5.5m0 3.4v.1
  {%- else if name == "edit" %}M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5
  {%- else if name == "replace" %}M12 15V4M8 8l4-4 4 4M4 14v4a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-4
  {%- else if name == "delete" %}M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13m-8 4v5m4-5v5
  {%- else if name == "plus" %}M12 5v14M5 12h14
  {%- else if name == "back" %}M11 5l-7 7 7 7M4 12h16
  {%- else if name == "previous" %}M15 5l-7 7 7 7
  {%- else if name == "next" %}M9 5l7 7-7 7
  {%- else if name == "up" %}M5 15l7-7 7 7
  {%- else if name == "down" %}M5 9l7 7 7-7
  {%- endif %}"/></svg>
{%- endmacro %}

{% macro name(text) -%}
<bdi lang="{{ crate::routes::console::page::detect_language(text) }}">{{ text }}</bdi>
{%- endmacro %}

{% macro back_link(path, label) -%}
<a class="back-link" href="{{ path }}">{{ icon("back") }}{{ label }}</a>
{%- endmacro %}

{# Focus makes a screen reader announce a message that is already there when the page loads. #}
{% macro notice_banner(notice) -%}
{% if let Some(notice) = notice -%}
<p class="banner positive" role="status" tabindex="-1" autofocus>{{ icon("check") }}{{ notice.text() }}</p>
{%- endif %}
{%- endmacro %}

{% macro alert_banner(message) -%}
<p class="banner" role="alert" tabindex="-1" autofocus>{{ icon("alert") }}{{ message }}</p>
{%- endmacro %}

{% macro state_label(state) -%}
{% match state -%}
{% when ApprovalState::Pending %}Waiting
{%- when ApprovalState::Approved %}Approved
{%- when ApprovalState::Declined %}Declined
{%- endmatch %}
{%- endmacro %}

{% macro scan_facts(scan) -%}
{{ scan.page_count }} page{{ scan.page_count|pluralize }} ·
{% match scan.language %}{% when crate::api::ScanLanguage::He %}Hebrew{% when crate::api::ScanLanguage::Yi %}Yiddish{% endmatch %}<span class="line-separator"> · </span><time datetime="{{ scan.received_at.to_rfc3339() }}">{{ scan.received_at.format("%-d %b %Y, %H:%M UTC") }}</time>
{%- if scan.is_update %} · Updated{% endif %}
{%- endmacro %}

{% macro book_badge(book) -%}
{% if !book.is_published() -%}
<span class="badge">Not published</span>
{%- else if book.replacement_id.is_some() -%}
<span class="badge pending">New text waiting</span>
{%- else -%}
<span class="badge approved">Published</span>
{%- endif %}
{%- endmacro %}

{% macro field_error(id, error) -%}
{% if let Some(message) = error %}<p class="field-error" id="{{ id }}-error">{{ icon("alert") }}{{ message }}</p>{% endif %}
{%- endmacro %}

{% macro error_attributes(id, error) -%}
{% if error.is_some() %} aria-invalid="true" aria-describedby="{{ id }}-error"{% endif %}
{%- endmacro %}

{% macro title_fields(values, errors) -%}
<div class="field">
  <label for="title_en">Title in English</label>
  <input id="title_en" name="title_en" value="{{ values.title_en }}" maxlength="200" autocomplete="off"{{ error_attributes("title_en", errors.title_en) }}>
  {{ field_error("title_en", errors.title_en) }}
</div>
<div class="field">
  <label for="title_he">Title in Hebrew</label>
  <input id="title_he" name="title_he" value="{{ values.title_he }}" maxlength="200" autocomplete="off" lang="he" dir="rtl"{{ error_attributes("title_he", errors.title_he) }}>
  {{ field_error("title_he", errors.title_he) }}
</div>
{%- endmacro %}

{% macro error_summary(errors) -%}
{% if !errors.is_empty() %}{{ alert_banner("Nothing was saved. Correct what is marked below.") }}{% endif %}
{%- endmacro %}

{% macro navigation(tab) %}
<a href="/publisher/scans"{% if tab == "scans" %} aria-current="true"{% endif %}>{{ icon("scan") }}Scans</a>
<a href="/publisher/books"{% if tab == "books" %} aria-current="true"{% endif %}>{{ icon("book") }}Books</a>
<a href="/publisher/categories"{% if tab == "categories" %} aria-current="true"{% endif %}>{{ icon("category") }}Categories</a>
{% endmacro %}

{% macro link_row(path, icon_name, title, description) -%}
<a class="row" href="{{ path }}">{{ icon(icon_name) }}<span class="row-text"><b>{{ title }}</b> <span>{{ description }}</span></span>{{ icon("next") }}</a>
{%- endmacro %}
