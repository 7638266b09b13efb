{% import "console/macros/ui.html" as ui %}

{% macro csrf_input() %}<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">{% endmacro %}

{% macro error(field) %}
{% if field.errors %}
<p class="field-error" id="{{ field.id }}-error" role="alert">{{ heroicon_micro("exclamation-circle") }}{{ field.errors[0] }}</p>
{% endif %}
{% endmacro %}

{% macro input(field, style="") %}
<div class="field">
  <label for="{{ field.id }}">{{ field.label.text }}</label>
  {{ field(
    class="input " ~ style,
    aria_invalid="true" if field.errors else false,
    aria_describedby=field.id ~ ("-error" if field.errors else "-hint") if field.errors or field.description else false,
    **kwargs
  ) }}
  {{ error(field) }}
  {% if field.description and not field.errors %}<p class="caption" id="{{ field.id }}-hint">{{ field.description }}</p>{% endif %}
</div>
{% endmacro %}

{% macro radio_group(field) %}
<fieldset class="field">
  <legend>{{ field.label.text }}</legend>
  <div class="choices">
    {% for option in field %}<label class="choice">{{ option() }}{{ option.label.text }}</label>{% endfor %}
  </div>
  {{ error(field) }}
</fieldset>
{% endmacro %}

{% macro checkbox(field) %}
<label class="choice">{{ field() }}<span>{{ field.label.text }}<span class="caption">{{ field.description }}</span></span></label>
{% endmacro %}

{% macro search(label, query) %}
<div class="search">
  <input class="input" type="search" name="q" value="{{ query }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="120">
  <button class="button icon-only" aria-label="{{ _('Search') }}">{{ ui.icon("magnifying-glass") }}</button>
</div>
{% endmacro %}

{% macro card(submit_label, cancel_url=none) %}
<form class="card narrow" method="post" novalidate data-warn-unsaved>
  {{ csrf_input() }}
  <div class="card-body">{{ caller() }}</div>
  <div class="card-footer">
    <div class="actions">
      <button class="button primary">{{ submit_label }}</button>
      {% if cancel_url %}{{ ui.link_button(_("Cancel"), cancel_url, style="quiet") }}{% endif %}
    </div>
  </div>
</form>
{% endmacro %}

{% macro confirm_removal(id, label, question, consequence, url, icon_only=false) %}
{% if icon_only %}
<button class="button icon-only" popovertarget="remove-{{ id }}" aria-label="{{ label }}" title="{{ label }}">{{ ui.icon("trash") }}</button>
{% else %}
<button class="button danger" popovertarget="remove-{{ id }}">{{ ui.icon("trash") }}{{ label }}</button>
{% endif %}
<div class="dialog" id="remove-{{ id }}" popover role="alertdialog" aria-labelledby="question-{{ id }}">
  <h2 id="question-{{ id }}">{{ question }}</h2>
  <p class="muted">{{ consequence }}</p>
  <form class="actions" method="post" action="{{ url }}">
    {{ csrf_input() }}
    <button class="button" type="button" popovertarget="remove-{{ id }}" popovertargetaction="hide" autofocus>{{ _("Cancel") }}</button>
    <button class="button danger">{{ _("Remove") }}</button>
  </form>
</div>
{% endmacro %}

{% macro language_switch() %}
{% set language, tag, name = ("en", "en", "English") if get_language_tag() == "pt-BR" else ("pt_BR", "pt-BR", "Português") %}
<form method="post" action="{{ url_for('console.session.set_language') }}">
  {{ csrf_input() }}
  <input type="hidden" name="next" value="{{ request.full_path }}">
  <button class="nav-link" name="language" value="{{ language }}" lang="{{ tag }}">{{ ui.icon("language") }}{{ name }}</button>
</form>
{% endmacro %}

{% macro sign_out() %}
<form method="post" action="{{ url_for('console.session.sign_out') }}">
  {{ csrf_input() }}
  <button class="nav-link">{{ ui.icon("arrow-right-start-on-rectangle") }}{{ _("Sign out") }}</button>
</form>
{% endmacro %}

{% macro removal_card(label, question, consequence, url) %}
<div class="card narrow">
  <div class="card-header">
    <p class="caption">{{ consequence }}</p>
    {{ confirm_removal("record", label, question, consequence, url) }}
  </div>
</div>
{% endmacro %}
