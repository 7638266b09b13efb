{% macro icon(name) %}{{ heroicon_outline(name, class="icon") }}{% endmacro %}

{% macro logo(size) %}<img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="{{ size }}" height="{{ size }}">{% endmacro %}

{% macro link_button(label, url, icon_name=none, style="") %}
<a class="button {{ style }}" href="{{ url }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}</a>
{% endmacro %}

{% macro back_link(label, url) %}
<a class="back-link" href="{{ url }}">{{ icon("arrow-left") }}{{ label }}</a>
{% endmacro %}

{% macro badge(label, tone, icon_name) %}
<span class="badge tone-{{ tone }}">{{ heroicon_micro(icon_name) }}{{ label }}</span>
{% endmacro %}

{% macro alert(message, tone) %}
<div class="alert tone-{{ tone }}" role="{{ 'alert' if tone == 'expired' else 'status' }}">
  {{ icon("check-circle" if tone == "valid" else "exclamation-circle") }}<p>{{ message }}</p>
</div>
{% endmacro %}

{% macro flashed_alerts() %}
{% for category, message in get_flashed_messages(with_categories=true) %}
{{ alert(message, "expired" if category == "error" else "valid") }}
{% endfor %}
{% endmacro %}

{% macro avatar(name) %}<span class="avatar tone-primary" aria-hidden="true">{{ name|initials }}</span>{% endmacro %}

{% macro icon_avatar(icon_name, tone="primary") %}<span class="avatar tone-{{ tone }}">{{ icon(icon_name) }}</span>{% endmacro %}

{% macro empty_state(icon_name, heading, description, tone="primary") %}
<div class="empty-state">
  <span class="tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <h2>{{ heading }}</h2>
  <p>{{ description }}</p>
  {% if caller %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{% macro table_head(labels) %}
<thead><tr>{% for label in labels %}<th scope="col">{{ label }}</th>{% endfor %}</tr></thead>
{% endmacro %}

{% macro chip(label, url, is_current) %}
<a class="chip" href="{{ url }}" {% if is_current %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro pagination(page) %}
<nav class="card-footer" aria-label="{{ _('Pages') }}">
  <p class="caption">{{ _("%(first)s–%(last)s of %(total)s", first=page.first|numberformat, last=page.last|numberformat, total=page.total|numberformat) }}</p>
  {% if page.pages > 1 %}
  <div class="actions">
    {% for label, number in ((_("Previous"), page.prev_num), (_("Next"), page.next_num)) %}
    <a class="button" {% if number %}href="{{ get_page_url(number) }}"{% else %}role="link" aria-disabled="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </div>
  {% endif %}
</nav>
{% endmacro %}
