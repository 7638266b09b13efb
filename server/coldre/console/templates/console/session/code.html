{% extends "console/standalone.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Check your email") }}{% endblock %}
{% block subtitle %}{{ _("If %(email)s is on a staff list, we sent it a code that works for %(minutes)d minutes.", email=email, minutes=minutes) }}{% endblock %}
{% block content %}
<form class="stack" method="post" novalidate>
  {{ forms.csrf_input() }}
  {{ forms.input(form.code, "code", value="", inputmode="numeric", autocomplete="one-time-code", autofocus=true) }}
  <button class="button primary">{{ _("Sign in") }}</button>
</form>
<form class="actions" method="post" action="{{ url_for('.request_code') }}">
  {{ forms.csrf_input() }}
  <input type="hidden" name="email" value="{{ email }}">
  <button class="button" name="resend">{{ _("Send a new code") }}</button>
  {{ ui.link_button(_("Use another email"), url_for(".request_code"), style="quiet") }}
</form>
{% endblock %}
