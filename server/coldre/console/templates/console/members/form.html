{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% set back_url = roster.member_url(member) if member else url_for(".list_members") %}
{% block back %}{{ ui.back_link(member.name if member else _("Members"), back_url) }}{% endblock %}
{% block title %}{{ _("Edit member") if member else _("Add member") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save"), back_url) %}
{{ forms.input(form.name, autocomplete="off", autocapitalize="words") }}
{{ forms.input(form.email, autocomplete="off") }}
<div class="fields">{{ forms.input(form.since) }}</div>
{% endcall %}
{% if member %}
{{ forms.removal_card(_("Remove member"), _("Remove %(name)s?", name=member.name), _("Their firearms, CR and sessions are removed too. To keep them, deactivate the member instead."), url_for(".delete_member", member_id=member.id)) }}
{% endif %}
{% endblock %}
