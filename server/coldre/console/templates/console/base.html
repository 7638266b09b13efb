<!doctype html>
<html lang="{{ get_language_tag() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Coldre</title>
  <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
  {% for name in ("base", "layout", "components", "forms", "lists", "charts") %}
  <link rel="stylesheet" href="{{ url_for('console.static', filename=name ~ '.css') }}">
  {% endfor %}
  <script type="module" src="{{ url_for('console.static', filename='console.js') }}"></script>
</head>
<body>{% block body %}{% endblock %}</body>
</html>
