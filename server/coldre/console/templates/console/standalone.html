{% extends "console/base.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block body %}
<div class="standalone">
  <main>
    <div class="brand">{{ ui.logo(44) }}Coldre</div>
    <header>
      <h1>{{ self.title() }}</h1>
      <p class="muted">{% block subtitle %}{% endblock %}</p>
    </header>
    {{ ui.flashed_alerts() }}
    {% block content %}{% endblock %}
    <div>{{ forms.language_switch() }}{% block footer %}{% endblock %}</div>
  </main>
  <aside class="introduction">
    <h2>{{ _("Publish once. Every member has it in their pocket.") }}</h2>
    <ul>
      <li>{{ ui.icon("users") }}{{ _("Members receive their firearms and CR in the app.") }}</li>
      <li>{{ ui.icon("viewfinder-circle") }}{{ _("Everyone can follow their own habituality.") }}</li>
      <li>{{ ui.icon("megaphone") }}{{ _("News, notices and competitions go straight to their phones.") }}</li>
    </ul>
  </aside>
</div>
{% endblock %}
