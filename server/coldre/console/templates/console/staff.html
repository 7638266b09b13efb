{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Staff") }}{% endblock %}
{% block subtitle %}{{ _("The people who can sign in to this console.") }}{% endblock %}
{% block content %}
<div class="stack with-aside">
  <ul class="card list">
    {% for colleague in staff %}
    <li>
      <div class="identity">
        {{ ui.icon_avatar("user") }}
        <div><strong>{{ colleague.email }}</strong><span class="caption">{{ _("Added on %(date)s", date=colleague.created_at|day) }}</span></div>
      </div>
      {% if colleague.email == g.staff_email %}
      {{ ui.badge(_("You"), "primary", "user") }}
      {% else %}
      {{ forms.confirm_removal(colleague.id, _("Remove access"), _("Remove %(name)s?", name=colleague.email), _("They lose access to this console at once."), url_for(".remove_colleague", staff_id=colleague.id), icon_only=true) }}
      {% endif %}
    </li>
    {% endfor %}
  </ul>
  <form class="card" method="post" novalidate>
    {{ forms.csrf_input() }}
    <div class="card-header"><h2>{{ _("Invite a colleague") }}</h2></div>
    <div class="card-body">
      {{ forms.input(form.email, autocomplete="off") }}
      <button class="button primary">{{ ui.icon("paper-airplane") }}{{ _("Send invitation") }}</button>
    </div>
  </form>
</div>
{% endblock %}
