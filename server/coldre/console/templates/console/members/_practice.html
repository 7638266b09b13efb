{% set required_count = g.entity.required_session_count %}
{% set missing_count = required_count - session_count %}
<section class="card">
  <div class="card-header">
    <h2>{{ _("Habituality") }}</h2>
    {% if sessions %}{{ ui.link_button(_("See all"), url_for("console.entity.practice.list_sessions", member=member.id), style="quiet") }}{% endif %}
  </div>
  <div class="card-body">
    <div class="ring">
      <svg viewBox="0 0 100 100" role="img" aria-label="{{ _('%(count)d of %(required)d', count=session_count, required=required_count) }}">
        <circle cx="50" cy="50" r="44"/>
        {% if session_count %}
        <circle cx="50" cy="50" r="44" pathLength="{{ required_count or session_count }}" stroke-dasharray="{{ session_count }} {{ required_count }}" transform="rotate(-90 50 50)"/>
        {% endif %}
        <text x="50" y="58">{{ session_count }}{{ "/%d" % required_count if required_count }}</text>
      </svg>
      <div>
        <h3>{{ ngettext("%(num)d session to go", "%(num)d sessions to go", missing_count) if missing_count > 0 else _("On target") }}</h3>
        <p class="caption">{{ _("Last 12 months") }}</p>
      </div>
    </div>
    {% if member.active %}{{ ui.link_button(_("Record practice"), url_for("console.entity.practice.record_sessions", member=member.id), "plus", "tonal") }}{% endif %}
  </div>
  {% if sessions %}
  <ul class="list separated">
    {% for session in sessions %}
    <li>{{ session.date|day }}<span class="caption">{{ roster.firearm_name(session.firearm) if session.firearm }}</span></li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
