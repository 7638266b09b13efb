{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(_("Habituality"), url_for(".list_sessions")) }}{% endblock %}
{% block title %}{{ _("Record practice") }}{% endblock %}
{% block subtitle %}{{ _("Tick everyone who came. A search keeps those you have ticked.") }}{% endblock %}
{% block content %}
<form class="card narrow" method="post" action="{{ url_for('.record_sessions') }}" novalidate data-warn-unsaved>
  {{ forms.csrf_input() }}
  <div class="card-body">
    <div class="fields">{{ forms.input(form.date, max=get_today()) }}</div>
    {{ forms.search(_("Name, email or serial"), query) }}
    {{ ui.alert(_("Tick at least one member."), "expired") if is_selection_missing }}
  </div>
  <ul class="list separated">
    {% for member in members %}
    <li>
      <label class="identity">
        <input type="checkbox" name="member" value="{{ member.id }}" {{ "checked" if member in attendees }}>
        <span><strong>{{ member.name }}</strong><span class="caption truncated">{{ member.email }}</span></span>
      </label>
      {{ roster.progress(session_counts[member.id]) }}
      {% if member.firearms %}
      {% set field_name = "firearm-" ~ member.id %}
      <select class="input" name="{{ field_name }}" aria-label="{{ _('Firearm used by %(name)s', name=member.name) }}">
        <option value="">{{ _("Firearm not stated") }}</option>
        {% for firearm in member.firearms %}
        <option value="{{ firearm.id }}" {{ "selected" if request.form.get(field_name) == firearm.id|string }}>{{ roster.firearm_name(firearm) }} · {{ firearm.serial }}</option>
        {% endfor %}
      </select>
      {% endif %}
    </li>
    {% endfor %}
    {% if has_more_members %}<li class="caption">{{ _("Search to find the other members.") }}</li>{% endif %}
    {% if members and query and members|length == attendees|length %}<li class="caption">{{ _("No other member matches the search.") }}</li>{% endif %}
  </ul>
  {% if members %}
  <div class="card-footer sticky-footer">
    <div class="actions">
      <button class="button primary" name="record">{{ _("Record") }}</button>
      {{ ui.link_button(_("Cancel"), url_for(".list_sessions"), style="quiet") }}
    </div>
  </div>
  {% else %}
  {{ ui.empty_state("magnifying-glass", _("No member found"), _("Practice can be recorded for active members only.")) }}
  {% endif %}
</form>
{% endblock %}
