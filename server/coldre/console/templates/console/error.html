{% extends "console/standalone.html" %}
{% import "console/macros/ui.html" as ui %}

{% block title %}{{ heading }}{% endblock %}
{% block subtitle %}{{ advice }}{% endblock %}
{% block content %}
{{ ui.link_button(_("Go to the console"), url_for("console.session.choose_entity"), style="primary") }}
{% endblock %}
