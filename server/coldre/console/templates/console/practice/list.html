{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(member.name, roster.member_url(member)) if member }}{% endblock %}
{% block title %}{{ _("Habituality") }}{% endblock %}
{% block subtitle %}{{ _("Each session counts for 12 months. A member has at most one a day.") }}{% endblock %}
{% set member_id = member.id if member else none %}
{% set record_button = ui.link_button(_("Record practice"), url_for(".record_sessions", member=member_id), "plus", "primary") %}
{% block actions %}{{ record_button if page.items }}{% endblock %}
{% block content %}
<section class="card">
  {% if page.items %}
  <table>
    {% set removal_heading %}<span class="visually-hidden">{{ _("Remove") }}</span>{% endset %}
    {{ ui.table_head((_("Member"), _("Date"), _("Firearm"), removal_heading)) }}
    <tbody>
      {% for session in page.items %}
      <tr>
        <td>{{ roster.identity(session.member) }}</td>
        <td class="compact" data-label="{{ _('Date') }}">{{ session.date|day }}</td>
        <td data-label="{{ _('Firearm') }}">{{ roster.firearm_name(session.firearm) if session.firearm else "—" }}</td>
        <td class="row-action">
          {{ forms.confirm_removal(session.id, _("Remove session"), _("Remove this session?"), _("The session of %(name)s on %(date)s will no longer count.", name=session.member.name, date=session.date|day), url_for(".delete_session", session_id=session.id, member=member_id), icon_only=true) }}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ ui.pagination(page) }}
  {% else %}
  {% call ui.empty_state("viewfinder-circle", _("No sessions yet"), _("After a day at the range, tick everyone who came. Their count updates in the app.")) %}{{ record_button }}{% endcall %}
  {% endif %}
</section>
{% endblock %}
