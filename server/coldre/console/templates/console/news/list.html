{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}

{% block title %}{{ _("News and notices") }}{% endblock %}
{% block subtitle %}{{ _("Each post appears in your members' app, with a notification.") }}{% endblock %}
{% set new_button = ui.link_button(_("New post"), url_for(".edit_item"), "plus", "primary") %}
{% block actions %}{{ new_button if page.items }}{% endblock %}
{% block content %}
<section class="card">
  {% if page.items %}
  <ul class="list">
    {% for item in page.items %}
    <li>
      <div class="identity wide">
        {{ ui.icon_avatar("bell-alert", "expiring") if item.kind == "notice" else ui.icon_avatar("newspaper") }}
        <div>
          <a class="row-link" href="{{ url_for('.edit_item', item_id=item.id) }}">{{ item.title }}</a>
          <span class="excerpt">{{ item.body|truncate(300) }}</span>
        </div>
      </div>
      <div class="actions">
        {{ ui.badge(_("Members only"), "primary", "lock-closed") if item.members_only }}
        <span class="caption">{{ feed_item_kind_labels[item.kind] }} · {{ item.published_at|day }}</span>
      </div>
    </li>
    {% endfor %}
  </ul>
  {{ ui.pagination(page) }}
  {% else %}
  {% call ui.empty_state("megaphone", _("Nothing published yet"), _("Tell members about opening hours, courses or a deadline.")) %}{{ new_button }}{% endcall %}
  {% endif %}
</section>
{% endblock %}
