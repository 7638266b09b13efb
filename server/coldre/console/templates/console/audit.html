{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/roster.html" as roster %}

{% block back %}{{ ui.back_link(member.name, roster.member_url(member)) if member }}{% endblock %}
{% block title %}{{ _("Audit log") }}{% endblock %}
{% block subtitle %}{{ _("Every change to member data, newest first, in Brasília time.") }}{% endblock %}
{% block content %}
<section class="card">
  {% if page.items %}
  <table class="top-aligned">
    {{ ui.table_head((_("Member"), _("Change"), _("Details"), _("When and by whom"))) }}
    <tbody>
      {% for entry in page.items %}
      <tr>
        {{ roster.change_cells(entry.member_name, entry) }}
        <td class="wide caption">
          <p>{{ entry.created_at|day }}, {{ entry.created_at|timeformat("HH:mm") }}{{ " · " ~ _("Spreadsheet") if entry.imported }}</p>
          <p>{{ entry.staff_email }}</p>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ ui.pagination(page) }}
  {% else %}
  {{ ui.empty_state("clipboard-document-list", _("No changes yet"), _("When someone adds or changes a member, a firearm, a CR or a session, it is listed here.")) }}
  {% endif %}
</section>
{% endblock %}
