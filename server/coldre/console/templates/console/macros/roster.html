{% import "console/macros/ui.html" as ui %}

{% macro identity(member, caption=none) %}
<div class="identity">
  {{ ui.avatar(member.name) }}
  <div>
    <a class="row-link" href="{{ member_url(member) }}">{{ member.name }}</a>
    <span class="caption truncated">{{ caption or member.email }}</span>
  </div>
</div>
{% endmacro %}

{% macro status_badge(member) %}
{{ ui.badge(_("Active"), "valid", "check-circle") if member.active else ui.badge(_("Inactive"), "neutral", "pause-circle") }}
{% endmacro %}

{% macro expiry_badge(expiry_date) %}
{% set day_count = (expiry_date - get_today()).days if expiry_date else none %}
{% if day_count is none or day_count > licence_warning_day_count %}{{ ui.badge(_("Valid"), "valid", "check-circle") }}
{% elif day_count < 0 %}{{ ui.badge(_("Expired"), "expired", "exclamation-circle") }}
{% elif day_count == 0 %}{{ ui.badge(_("Expires today"), "expiring", "clock") }}
{% else %}{{ ui.badge(ngettext("%(num)d day left", "%(num)d days left", day_count), "expiring", "clock") }}
{% endif %}
{% endmacro %}

{% macro progress(session_count) %}
{% set required_count = g.entity.required_session_count %}
{% if required_count %}
<span class="progress {{ 'complete' if session_count >= required_count }}">
  <svg aria-hidden="true"><rect width="{{ 100 * session_count // required_count }}%" height="100%" rx="3"/></svg>
  <span>{{ _("%(count)d of %(required)d", count=session_count, required=required_count) }}</span>
</span>
{% else %}{{ session_count }}{% endif %}
{% endmacro %}

{# changed_values maps a field to its old and new value, as the audit log stores them. #}
{% macro changed_values(values) %}
<ul class="changes">
  {% for field, label in field_labels.items() if field in values %}
  {% set old, new = values[field] %}
  <li>
    <span class="muted">{{ label }}:</span>
    {% if old is not none %}<del>{{ old|field_value(field) }}</del>{% endif %}
    {{ "→" if old is not none and new is not none }}
    {% if new is not none %}<ins>{{ new|field_value(field) }}</ins>{% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro change_badge(record_type, action) %}
{% set tone, icon_name = {"created": ("valid", "plus-circle"), "updated": ("primary", "pencil"), "deleted": ("expired", "minus-circle")}[action] %}
{{ ui.badge(change_labels[record_type, action], tone, icon_name) }}
{% endmacro %}

{% macro empty_roster() %}
{% call ui.empty_state("users", _("No members yet"), _("Import your spreadsheet or add members one by one. Each is linked as soon as they sign in to the app.")) %}
{{ ui.link_button(_("Import a spreadsheet"), url_for("console.entity.imports.upload_file"), "arrow-up-tray", "primary") }}
{{ ui.link_button(_("Add member"), url_for("console.entity.members.edit_member"), style="quiet") }}
{% endcall %}
{% endmacro %}

{% macro firearm_name(firearm) %}{{ (firearm.make ~ " " ~ firearm.model)|trim or firearm_type_labels[firearm.type] }}{% endmacro %}

{% macro member_url(member) %}{{ url_for("console.entity.members.show_member", member_id=member.id) }}{% endmacro %}

{# change is an audit entry or a planned change of an import. #}
{% macro change_cells(member_name, change) %}
<td class="name"><strong>{{ member_name }}</strong></td>
<td class="compact wide">
  {{ change_badge(change.record_type, change.action) }}
  {% if change.serial and change.action == "updated" %}<p class="caption monospace">{{ change.serial }}</p>{% endif %}
</td>
<td class="wide">{{ changed_values(change.changed_values) }}</td>
{% endmacro %}
