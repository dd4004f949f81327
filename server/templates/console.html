{% extends "base.html" %}

{% block body %}
<a class="skip-link button primary" href="#main">Skip to the content</a>
<header class="masthead">
  <div>
    <p class="brand"><img src="/publisher/assets/icon.svg" alt="" width="40" height="40"><span><b>Nekudot</b> Publisher</span></p>
    <nav aria-label="Console">{% block navigation %}{% endblock %}</nav>
    <form method="post" action="/publisher/sign-out"><button class="button quiet">Sign out</button></form>
  </div>
</header>
<main id="main" class="{% block width %}{% endblock %}">
{% block content %}{% endblock %}
</main>
{% endblock %}
