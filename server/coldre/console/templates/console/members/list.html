{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block title %}{{ _("Members") }}{% endblock %}
{% block subtitle %}{{ _("Active members receive their firearms and CR in the app.") }}{% endblock %}
{% block actions %}
{% if member_count %}
{{ ui.link_button(_("Import"), url_for("console.entity.imports.upload_file"), "arrow-up-tray") }}
{{ ui.link_button(_("Add member"), url_for(".edit_member"), "plus", "primary") }}
{% endif %}
{% endblock %}

{% block content %}
<section class="card">
  {% if not member_count %}
  {{ roster.empty_roster() }}
  {% else %}
  <form class="card-header" role="search">
    {{ forms.search(_("Name, email or serial"), query) }}
    <input type="hidden" name="view" value="{{ view }}">
    <div class="actions">
      {% for name, label in (("all", _("All")), ("active", pgettext("filter", "Active")), ("inactive", pgettext("filter", "Inactive")), ("expiring", _("CR to renew")), ("below_target", _("Short of practice"))) %}
      {{ ui.chip(label, url_for(".list_members", view=name, q=query or none), view == name) }}
      {% endfor %}
    </div>
  </form>
  {% if page.items %}
  <table>
    {{ ui.table_head((_("Member"), _("Status"), _("CR"), _("Firearms"), _("Habituality"))) }}
    <tbody>
      {% for member in page.items %}
      <tr>
        <td>{{ roster.identity(member) }}</td>
        <td class="compact" data-label="{{ _('Status') }}">{{ roster.status_badge(member) }}</td>
        <td class="compact" data-label="{{ _('CR') }}">{{ roster.expiry_badge(member.licence.expiry_date) if member.licence else "—" }}</td>
        <td data-label="{{ _('Firearms') }}">{{ member.firearms|length }}</td>
        <td class="compact" data-label="{{ _('Habituality') }}">{{ roster.progress(session_counts[member.id]) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ ui.pagination(page) }}
  {% else %}
  {% call ui.empty_state("magnifying-glass", _("No member found"), _("Check the spelling or choose another filter.")) %}
  {{ ui.link_button(_("Show all members"), url_for(".list_members"), style="tonal") }}
  {% endcall %}
  {% endif %}
  {% endif %}
</section>
{% endblock %}
