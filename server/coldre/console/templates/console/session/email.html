{% extends "console/standalone.html" %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Sign in to the console") }}{% endblock %}
{% block subtitle %}{{ _("For the staff of partner clubs, leagues and federations. We email you a 6-digit code.") }}{% endblock %}
{% block content %}
<form class="stack" method="post" novalidate>
  {{ forms.csrf_input() }}
  {{ forms.input(form.email, autocomplete="email", autofocus=true) }}
  <button class="button primary">{{ _("Send code") }}</button>
</form>
{% endblock %}
