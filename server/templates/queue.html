{% extends "console.html" %}
{% import "macros.html" as ui %}
{% block title %}Scans{% endblock %}
{% block navigation %}{{ ui::navigation("scans") }}{% endblock %}

{% block content %}
<script type="module" src="/publisher/assets/queue.js"></script>
<header class="page-header">
  <div>
    <div class="title-row"><h1>Scans</h1><p id="connection" class="badge" role="status"></p></div>
    <p class="muted">Readers send their scans here. Only those that you approve are read aloud.</p>
  </div>
</header>
{{ ui::notice_banner(notice) }}
<p id="announcement" class="visually-hidden" role="status"></p>
<div id="queue" class="stack" data-version="{{ version }}">
  {% if let Some(megabyte_count) = find_low_free_space() %}
  <p class="banner" id="low-space">{{ ui::icon("alert") }}Only {{ megabyte_count }}&nbsp;MB is left for scans. One that does not fit waits on the reader’s phone. Delete declined scans, or ask whoever runs your server for more space.</p>
  {% endif %}
  <nav class="filters" aria-label="Scans by decision">
    {% for (state, count) in counts %}
    <a id="filter-{{ state }}" href="/publisher/scans?state={{ state }}"{% if *state == filter %} aria-current="page"{% endif %}>{{ ui::state_label(state) }} <span>{{ count }}</span></a>
    {% endfor %}
  </nav>
  {% if scans.is_empty() %}
  <div class="card state">
    {{ ui::icon("scan") }}
    {% if filter == ApprovalState::Pending %}
    <h2>Nothing is waiting</h2>
    <p>When a reader sends a scan, it appears here at once.</p>
    {% else %}
    <h2>No {{ filter }} scans</h2>
    <p>Open a waiting scan to decide on it.</p>
    {% endif %}
  </div>
  {% else %}
  <ul class="card rows">
    {% for scan in scans %}
    <li>
      <a class="row" id="{{ scan.id }}" href="/publisher/scans/{{ scan.id }}">
        {{ ui::icon("scan") }}
        <span class="row-text"><b>{{ ui::name(scan.title) }}</b> <span>{{ ui::scan_facts(scan) }}</span></span>
        {{ ui::icon("next") }}
      </a>
    </li>
    {% endfor %}
  </ul>
  {% endif %}
  {% if page_count > 1 %}
  <nav class="actions" aria-label="More scans">
    {% if page_number > 1 %}<a id="newer" class="button" href="?state={{ filter }}&amp;page={{ page_number - 1 }}">Newer scans</a>{% endif %}
    {% if page_number < page_count %}<a id="older" class="button" href="?state={{ filter }}&amp;page={{ page_number + 1 }}">Older scans</a>{% endif %}
  </nav>
  {% endif %}
</div>
{% endblock %}
