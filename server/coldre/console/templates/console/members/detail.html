{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(_("Members"), url_for(".list_members")) }}{% endblock %}
{% block title %}{{ member.name }}{% endblock %}
{% block subtitle %}{{ member.email }}{% endblock %}
{% block actions %}
<form method="post" action="{{ url_for('.set_status', member_id=member.id) }}">
  {{ forms.csrf_input() }}
  {% if member.active %}
  <button class="button" name="active" value="false">{{ ui.icon("pause-circle") }}{{ _("Deactivate") }}</button>
  {% else %}
  <button class="button primary" name="active" value="true">{{ ui.icon("play-circle") }}{{ _("Activate") }}</button>
  {% endif %}
</form>
{{ ui.link_button(_("Edit"), url_for(".edit_member", member_id=member.id), "pencil-square") }}
{% endblock %}

{% block content %}
{% if not member.active %}
{{ ui.alert(_("While inactive, this member sees only public posts and cannot keep Partner Premium."), "neutral") }}
{% endif %}
<div class="stack with-aside">
  <div class="stack">
    {% include "console/members/_licence.html" %}
    {% include "console/members/_firearms.html" %}
  </div>
  <div class="stack">
    <section class="card">
      <div class="card-header">
        <h2>{{ _("Membership") }}</h2>
        {{ ui.link_button(_("History"), url_for("console.entity.audit.list_entries", member=member.id), style="quiet") }}
      </div>
      <div class="card-body">
        <dl class="details">
          <div><dt>{{ _("Status") }}</dt><dd>{{ roster.status_badge(member) }}</dd></div>
          <div><dt>{{ _("Member since") }}</dt><dd>{{ member.since|day }}</dd></div>
        </dl>
      </div>
    </section>
    {% include "console/members/_practice.html" %}
  </div>
</div>
{% endblock %}
