{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(member.name, roster.member_url(member)) }}{% endblock %}
{% block title %}{{ _("Edit CR") if member.licence else _("Add CR") }}{% endblock %}
{% block subtitle %}{{ _("The dates are optional. With an expiry date, the app reminds the member to renew.") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save"), roster.member_url(member)) %}
{{ forms.input(form.number, "monospace", autocomplete="off", spellcheck="false") }}
<div class="fields">{{ forms.input(form.issue_date) }}{{ forms.input(form.expiry_date) }}</div>
{% endcall %}
{% if member.licence %}
{{ forms.removal_card(_("Remove CR"), _("Remove this CR?"), _("The member keeps their copy in the app, marked as removed by you."), url_for(".delete_licence", member_id=member.id)) }}
{% endif %}
{% endblock %}
