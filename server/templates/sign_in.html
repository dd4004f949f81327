{% extends "base.html" %}
{% import "macros.html" as ui %}
{% block title %}Sign in{% endblock %}

{% block body %}
<main class="sign-in">
  <header>
    <img src="/publisher/assets/icon.svg" alt="" width="72" height="72">
    <h1>Nekudot Publisher</h1>
    <p class="muted">Review readers’ scans and offer your own books.</p>
  </header>
  {{ ui::notice_banner(notice) }}
  {% if let Some(message) = error %}{{ ui::alert_banner(message) }}{% endif %}
  <form class="card form" method="post" action="/publisher/sign-in">
    <input type="hidden" name="next" value="{{ next }}">
    <div class="field">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required>
    </div>
    <div class="field">
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
    </div>
    <button class="button primary">Sign in</button>
  </form>
  <p class="muted">Forgot your password? Whoever runs your server can set a new one.</p>
</main>
{% endblock %}
