<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Nekudot</title>
  <link rel="icon" href="/publisher/assets/icon.svg">
  <link rel="stylesheet" href="/publisher/assets/theme.css">
  <link rel="stylesheet" href="/publisher/assets/controls.css">
  <link rel="stylesheet" href="/publisher/assets/layout.css">
  <script type="module" src="/publisher/assets/forms.js"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
