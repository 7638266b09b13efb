{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block back %}{{ ui.back_link(_("Competitions"), url_for(".list_competitions")) }}{% endblock %}
{% block title %}{{ _("Edit competition") if competition else _("Add competition") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save"), url_for(".list_competitions")) %}
{{ forms.input(form.name, autocomplete="off") }}
<div class="fields">{{ forms.input(form.date) }}{{ forms.input(form.place) }}</div>
{% endcall %}
{% if competition %}
{{ forms.removal_card(_("Remove competition"), _("Remove this competition?"), _("It disappears from your members' app."), url_for(".delete_competition", competition_id=competition.id)) }}
{% endif %}
{% endblock %}
