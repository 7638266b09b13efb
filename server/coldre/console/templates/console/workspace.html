{% extends "console/base.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% macro nav_link(label, icon_name, endpoint, related_sections=()) %}
{% set is_current = request.blueprint.split(".")[-1] in related_sections + (endpoint.split(".")[0],) %}
<a class="nav-link" href="{{ url_for('console.entity.' ~ endpoint) }}" {% if is_current %}aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% block body %}
<a class="skip-link" href="#content">{{ _("Skip to content") }}</a>
<header class="top-bar">
  {{ ui.logo(32) }}<strong>{{ g.entity.name }}</strong>
  <button class="button icon-only" popovertarget="sidebar" aria-label="{{ _('Menu') }}">{{ ui.icon("bars-3") }}</button>
</header>
<aside class="sidebar" id="sidebar" popover aria-label="{{ _('Menu') }}">
  <div class="brand">
    {{ ui.logo(32) }}Coldre
    <button class="button icon-only" popovertarget="sidebar" aria-label="{{ _('Close menu') }}">{{ ui.icon("x-mark") }}</button>
  </div>
  {% set entity_name %}<div><strong>{{ g.entity.name }}</strong><p class="caption">{{ entity_kind_labels[g.entity.kind] }}</p></div>{% endset %}
  {% if g.staff_entities|length > 1 %}
  <a class="entity-card" href="{{ url_for('console.session.choose_entity') }}" title="{{ _('Choose an organization') }}">{{ entity_name }}{{ ui.icon("chevron-up-down") }}</a>
  {% else %}
  <div class="entity-card">{{ entity_name }}</div>
  {% endif %}
  <nav aria-label="{{ _('Sections') }}">
    <div>
      {{ nav_link(_("Overview"), "squares-2x2", "overview.show_overview") }}
      {{ nav_link(_("Members"), "users", "members.list_members", ("firearms", "licences")) }}
      {{ nav_link(_("Habituality"), "viewfinder-circle", "practice.list_sessions") }}
      {{ nav_link(_("News and notices"), "megaphone", "news.list_items") }}
      {{ nav_link(_("Competitions"), "trophy", "competitions.list_competitions") }}
    </div>
    <div>
      <h2>{{ _("Administration") }}</h2>
      {{ nav_link(_("Import"), "arrow-up-tray", "imports.upload_file") }}
      {{ nav_link(_("Audit log"), "clipboard-document-list", "audit.list_entries") }}
      {{ nav_link(_("Staff"), "identification", "staff.list_staff") }}
      {{ nav_link(_("Settings"), "cog-6-tooth", "settings.edit_settings") }}
    </div>
  </nav>
  <footer>
    <p class="caption">{{ g.staff_email }}</p>
    <div>{{ forms.language_switch() }}{{ forms.sign_out() }}</div>
  </footer>
</aside>
<div class="workspace">
  <main class="page" id="content">
    <header class="page-header">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% filter trim %}{% block actions %}{% endblock %}{% endfilter %}</div>
    </header>
    {{ ui.flashed_alerts() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
