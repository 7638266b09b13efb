{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block back %}{{ ui.back_link(_("News and notices"), url_for(".list_items")) }}{% endblock %}
{% block title %}{{ _("Edit post") if item else _("New post") }}{% endblock %}
{% block content %}
{% call forms.card(_("Save") if item else _("Publish"), url_for(".list_items")) %}
{{ forms.radio_group(form.kind) }}
{{ forms.input(form.title, autocomplete="off") }}
{{ forms.input(form.body, rows=8) }}
{{ forms.checkbox(form.members_only) }}
{% endcall %}
{% if item %}
{{ forms.removal_card(_("Remove post"), _("Remove this post?"), _("It disappears from your members' app."), url_for(".delete_item", item_id=item.id)) }}
{% endif %}
{% endblock %}
