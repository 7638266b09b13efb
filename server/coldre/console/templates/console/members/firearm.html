{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(member.name, roster.member_url(member)) }}{% endblock %}
{% block title %}{{ _("Edit firearm") if firearm else _("Add firearm") }}{% endblock %}
{% block subtitle %}{{ _("Copy the details from the CRAF. Only the type and the serial number are required.") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save"), roster.member_url(member)) %}
{{ forms.radio_group(form.type) }}
<div class="fields">
  {{ forms.input(form.make) }}
  {{ forms.input(form.model) }}
  {{ forms.input(form.calibre) }}
  {{ forms.input(form.serial, "monospace", autocomplete="off", autocapitalize="characters", spellcheck="false") }}
  {{ forms.input(form.registration_no, "monospace", autocomplete="off", spellcheck="false") }}
</div>
{% endcall %}
{% if firearm %}
{{ forms.removal_card(_("Remove firearm"), _("Remove %(name)s?", name=firearm.serial), _("The member keeps their copy in the app, marked as removed by you."), url_for(".delete_firearm", member_id=member.id, firearm_id=firearm.id)) }}
{% endif %}
{% endblock %}
