{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}

{% block title %}{{ _("Competitions") }}{% endblock %}
{% block subtitle %}{{ _("Active members see the upcoming ones in the app.") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Add competition"), url_for(".edit_competition"), "plus", "primary") }}{% endblock %}
{% block content %}
<section class="card">
  <div class="card-header">
    <div class="actions">
      {{ ui.chip(_("Upcoming"), url_for(".list_competitions"), not is_past) }}
      {{ ui.chip(_("Past"), url_for(".list_competitions", view="past"), is_past) }}
    </div>
  </div>
  {% if page.items %}
  <ul class="list">
    {% for competition in page.items %}
    <li>
      <div class="identity wide">
        <span class="avatar date tone-{{ 'neutral' if is_past else 'primary' }}" aria-hidden="true"><strong>{{ competition.date.day }}</strong>{{ competition.date|day("MMM") }}</span>
        <div>
          <a class="row-link" href="{{ url_for('.edit_competition', competition_id=competition.id) }}">{{ competition.name }}</a>
          <span class="caption">{{ competition.date|day("EEEE, d MMM y")|capitalize_first }} · {{ competition.place }}</span>
        </div>
      </div>
      {{ ui.icon("chevron-right") }}
    </li>
    {% endfor %}
  </ul>
  {{ ui.pagination(page) }}
  {% elif is_past %}
  {{ ui.empty_state("trophy", _("No past competitions"), _("A competition moves here the day after it takes place.")) }}
  {% else %}
  {{ ui.empty_state("trophy", _("No upcoming competitions"), _("Add the next one, so that members can plan for it.")) }}
  {% endif %}
</section>
{% endblock %}
