{% extends "console/standalone.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Choose an organization") if entities else _("You have no access") }}{% endblock %}
{% block subtitle %}{{ email if entities else _("%(email)s is not on any staff list. Ask a colleague to invite you.", email=email) }}{% endblock %}
{% block content %}
{% if entities %}
<ul class="card list">
  {% for entity in entities %}
  <li>
    <div class="identity">
      {{ ui.avatar(entity.name) }}
      <div>
        <a class="row-link" href="{{ url_for('console.entity.overview.show_overview', entity_id=entity.id) }}">{{ entity.name }}</a>
        <span class="caption">{{ entity_kind_labels[entity.kind] }}</span>
      </div>
    </div>
    {{ ui.icon("chevron-right") }}
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
{% block footer %}{{ forms.sign_out() }}{% endblock %}
