{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}{{ scan.title }}, page {{ page_number }}{% endblock %}
{% block navigation %}{{ ui::navigation("scans") }}{% endblock %}
{% block width %}wide{% endblock %}

{% block content %}
{% let path = format!("/publisher/scans/{}", self.scan.id) %}
{{ ui::back_link("/publisher/scans", "Scans") }}
<header class="page-header">
  <div>
    <h1>{{ ui::name(scan.title) }}</h1>
    <p class="muted"><span class="badge {{ scan.state }}">{{ ui::state_label(scan.state) }}</span> {{ ui::scan_facts(scan) }}</p>
  </div>
  <form class="actions" method="post" action="{{ path }}/decision">
    <input type="hidden" name="version" value="{{ scan.revision }}">
    {% if scan.state != ApprovalState::Approved %}<button class="button primary" name="decision" value="approve">{{ ui::icon("check") }}Approve</button>{% endif %}
    {% if scan.state != ApprovalState::Declined %}<button class="button" name="decision" value="decline">Decline</button>{% endif %}
  </form>
</header>
{{ ui::notice_banner(notice) }}
{% if has_new_revision %}{{ ui::alert_banner("The reader has just sent a newer version. Look through it again before you decide.") }}{% endif %}

<section class="card" id="page" aria-labelledby="page-heading">
  <header class="pager">
    {% if page_number > 1 %}<a class="button round" href="{{ path }}?revision={{ scan.revision }}&amp;page={{ page_number - 1 }}#page" aria-label="Previous page">{{ ui::icon("previous") }}</a>{% endif %}
    <h2 id="page-heading">Page {{ page_number }} of {{ scan.page_count }}</h2>
    {% if page_number < scan.page_count %}<a class="button round" href="{{ path }}?revision={{ scan.revision }}&amp;page={{ page_number + 1 }}#page" aria-label="Next page">{{ ui::icon("next") }}</a>{% endif %}
  </header>
  <div class="comparison">
    <a class="picture" href="{{ path }}/pages/{{ page_number - 1 }}"><img src="{{ path }}/pages/{{ page_number - 1 }}" alt="Picture of page {{ page_number }}. Opens at full size."></a>
    {% if passages.is_empty() %}
    <p class="state muted">No paragraph starts on this page.</p>
    {% else %}
    {% let language: &str = scan.language.into() %}
    <div class="reading" lang="{{ language }}" dir="rtl">
      {% for passage in passages %}
      {% for label in passage.labels %}<h3>{{ ui::name(label) }}</h3>{% endfor %}
      {% for text in passage.texts %}<p>{{ text }}</p>{% endfor %}
      {% endfor %}
    </div>
    {% endif %}
  </div>
  {% if scan.page_count > 2 %}
  <form class="page-jump" action="{{ path }}#page">
    <input type="hidden" name="revision" value="{{ scan.revision }}">
    <label for="page-number">Go to page</label>
    <input id="page-number" name="page" type="number" min="1" max="{{ scan.page_count }}" value="{{ page_number }}" required>
    <button class="button">Go</button>
  </form>
  {% endif %}
</section>

<h2>More</h2>
<ul class="card rows">
  {% if let Some(book_id) = scan.published_book_id %}
  <li>{{ ui::link_row(format!("/publisher/books/{book_id}"), "book", "Open its book", "You made a book from this scan.") }}</li>
  <li>{{ ui::link_row(format!("{path}/publish?revision={}", self.scan.revision), "replace", "Publish again", "Put the text of this scan in place of that book’s text.") }}</li>
  {% else %}
  <li>{{ ui::link_row(format!("{path}/publish?revision={}", self.scan.revision), "book", "Publish as a book", "Offer the text to every reader.") }}</li>
  {% endif %}
  <li>{{ ui::link_row(format!("{path}/delete?revision={}", self.scan.revision), "delete", "Delete", "Remove the pictures and the text from the server.") }}</li>
</ul>
{% endblock %}
