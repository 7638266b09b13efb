{% extends "console/workspace.html" %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Settings") }}{% endblock %}
{% block subtitle %}{{ _("How your organization appears in the app.") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save")) %}
{{ forms.input(form.name, autocomplete="organization") }}
{{ forms.input(form.required_session_count, inputmode="numeric") }}
{% endcall %}
{% endblock %}
