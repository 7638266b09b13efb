{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% set max_listed_count = 100 %}
{% set upload_url = url_for(".upload_file") %}
{% block back %}{{ ui.back_link(_("Import a spreadsheet"), upload_url) }}{% endblock %}
{% block title %}{{ _("Import preview") }}{% endblock %}
{% block subtitle %}{{ ngettext("%(count)s row read.", "%(count)s rows read.", plan.row_count, count=plan.row_count|numberformat) }} {{ _("Nothing has been saved.") }}{% endblock %}
{% block actions %}
{% if plan.errors %}
{{ ui.link_button(_("Upload the corrected file"), upload_url, "arrow-up-tray", "primary") }}
{% elif plan.changes %}
<form class="actions" method="post" action="{{ url_for('.commit_import', upload_id=upload_id) }}">
  {{ forms.csrf_input() }}
  <input type="hidden" name="fingerprint" value="{{ plan.fingerprint }}">
  {{ ui.link_button(_("Cancel"), upload_url) }}
  <button class="button primary">{{ ui.icon("check") }}{{ _("Confirm import") }}</button>
</form>
{% endif %}
{% endblock %}

{% macro truncation_note(total_count) %}
{% if total_count > max_listed_count %}
<p class="card-footer caption">{{ _("Showing the first %(count)d of %(total)s.", count=max_listed_count, total=total_count|numberformat) }}</p>
{% endif %}
{% endmacro %}

{% block content %}
{% if plan.errors %}
{{ ui.alert(ngettext("Correct %(num)d problem in the spreadsheet, then upload it again.", "Correct %(num)d problems in the spreadsheet, then upload it again.", plan.errors|length), "expired") }}
{% endif %}
{% if plan.ignored_sheets %}
{{ ui.alert(_("Sheets that will not be imported, because they are hidden or lack a Name and an Email column: %(titles)s.", titles=plan.ignored_sheets|join(", ")|truncate(400)), "expiring") }}
{% endif %}
{% if plan.ignored_headers %}
{{ ui.alert(_("Columns that will not be imported: %(headers)s.", headers=plan.ignored_headers|join(", ")|truncate(400)), "expiring") }}
{% endif %}
{% if plan.errors %}
<section class="card">
  <table class="top-aligned">
    {{ ui.table_head((_("Row"), _("Column"), _("Value"), _("What to do"))) }}
    <tbody>
      {% for error in plan.errors[:max_listed_count] %}
      <tr>
        <td class="compact" data-label="{{ _('Row') }}"><strong>{{ error.row_number }}</strong></td>
        <td class="compact" data-label="{{ _('Column') }}">{{ field_labels[error.field] if error.field else "—" }}</td>
        <td class="wide value" data-label="{{ _('Value') }}"><span class="monospace">{{ (error.value if error.value is string else error.value|field_value(error.field))|truncate(60, true) or "—" }}</span></td>
        <td class="wide">{{ error.message }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ truncation_note(plan.errors|length) }}
</section>
{% elif plan.changes %}
<div class="statistics">
  {% for record_type, label in (("member", _("New members")), ("firearm", _("New firearms")), ("licence", _("New CRs"))) %}
  <div class="card">
    <div class="card-body">
      <span class="muted">{{ label }}</span>
      <strong>{{ plan.count_changes(record_type, "created")|numberformat }}</strong>
      <span class="caption">{{ _("Updates: %(count)s", count=plan.count_changes(record_type, "updated")|numberformat) }}</span>
    </div>
  </div>
  {% endfor %}
</div>
<section class="card">
  <table class="top-aligned">
    {{ ui.table_head((_("Member"), _("Change"), _("Details"))) }}
    <tbody>
      {# Updates come first, because they overwrite what is saved. #}
      {% for change in (plan.changes|sort(attribute="action", reverse=true))[:max_listed_count] %}
      <tr>{{ roster.change_cells(change.member.name, change) }}</tr>
      {% endfor %}
    </tbody>
  </table>
  {{ truncation_note(plan.changes|length) }}
</section>
{% else %}
<section class="card">
  {% call ui.empty_state("check-badge", _("Already up to date"), _("Everything in this file is already saved, so there is nothing to import."), "valid") %}
  {{ ui.link_button(_("Show all members"), url_for("console.entity.members.list_members"), style="tonal") }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
