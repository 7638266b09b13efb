{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/roster.html" as roster %}

{% block title %}{{ _("Overview") }}{% endblock %}
{% block subtitle %}{{ get_today()|day("EEEE, d MMM y")|capitalize_first }}{% endblock %}
{% block actions %}
{% if counts.all %}
{{ ui.link_button(_("New post"), url_for("console.entity.news.edit_item"), "megaphone") }}
{{ ui.link_button(_("Record practice"), url_for("console.entity.practice.record_sessions"), "plus", "primary") }}
{% endif %}
{% endblock %}

{% macro summary_tile(view, icon_name, label, caption) %}
<a href="{{ url_for('console.entity.members.list_members', view=view) }}">
  <span>{{ ui.icon(icon_name) }}{{ label }}</span>
  <strong>{{ counts[view]|numberformat }}</strong>
  <small>{{ caption }}</small>
</a>
{% endmacro %}

{% macro list_header(view, heading) %}
<div class="card-header">
  <h2>{{ heading }}</h2>
  {% if counts[view] %}{{ ui.link_button(_("See all"), url_for("console.entity.members.list_members", view=view), style="quiet") }}{% endif %}
</div>
{% endmacro %}

{% block content %}
{% if not g.entity.partner %}{{ ui.alert(_("The partnership with Coldre is not active, so members see nothing in the app."), "expiring") }}{% endif %}
{% if not counts.all %}
<section class="card">{{ roster.empty_roster() }}</section>
{% else %}
<div class="summary">
  {{ summary_tile("active", "users", _("Active members"), ngettext("%(num)d inactive", "%(num)d inactive", counts.inactive)) }}
  {{ summary_tile("expiring", "clock", _("CR to renew"), _("Expired or due within %(count)d days", count=licence_warning_day_count)) }}
  {{ summary_tile("below_target", "viewfinder-circle", _("Short of practice"), ngettext("Target of %(num)d session in 12 months", "Target of %(num)d sessions in 12 months", g.entity.required_session_count) if g.entity.required_session_count else _("No target is set")) }}
</div>
<div class="columns">
  <section class="card">
    {{ list_header("expiring", _("CR to renew")) }}
    {% if expiring_members %}
    <ul class="list">
      {% for member in expiring_members %}
      <li>{{ roster.identity(member, member.licence.expiry_date|day) }}{{ roster.expiry_badge(member.licence.expiry_date) }}</li>
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty_state("check-badge", _("No renewal is due"), _("A member appears here %(count)d days before their CR expires.", count=licence_warning_day_count), "valid") }}
    {% endif %}
  </section>
  <section class="card">
    {{ list_header("below_target", _("Short of practice")) }}
    {% if below_target_members %}
    <ul class="list">
      {% for member in below_target_members %}
      <li>{{ roster.identity(member) }}{{ roster.progress(session_counts[member.id]) }}</li>
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty_state("check-badge", _("Everyone is on target"), _("Active members below the required count appear here."), "valid") }}
    {% endif %}
  </section>
</div>
{% set highest_count = monthly_counts.values()|max %}
{% if highest_count %}
<section class="card">
  <div class="card-header"><h2>{{ _("Sessions by month") }}</h2></div>
  <div class="card-body">
    <ol class="bar-chart">
      {% for month, count in monthly_counts.items() %}
      {% set percentage = 100 * count / highest_count %}
      <li>
        <strong>{{ count|numberformat }}</strong>
        <svg aria-hidden="true"><rect y="{{ 100 - percentage }}%" width="100%" height="100%" rx="8"/></svg>
        {{ month|day("MMM") }}
      </li>
      {% endfor %}
    </ol>
  </div>
</section>
{% endif %}
{% endif %}
{% endblock %}
