{% set new_firearm_url = url_for("console.entity.firearms.edit_firearm", member_id=member.id) %}
<section class="card">
  <div class="card-header">
    <h2>{{ _("Collection") }}</h2>
    {% if member.firearms %}{{ ui.link_button(_("Add firearm"), new_firearm_url, "plus", "quiet") }}{% endif %}
  </div>
  {% if member.firearms %}
  <ul class="list">
    {% for firearm in member.firearms %}
    <li>
      <div class="identity">
        <div>
          <a class="row-link" href="{{ url_for('console.entity.firearms.edit_firearm', member_id=member.id, firearm_id=firearm.id) }}">{{ roster.firearm_name(firearm) }}</a>
          <span class="caption">{{ (firearm_type_labels[firearm.type], firearm.calibre)|select|join(" · ") }}</span>
        </div>
      </div>
      <dl class="details">
        <div><dt>{{ _("Serial number") }}</dt><dd class="monospace">{{ firearm.serial }}</dd></div>
        <div><dt>{{ _("CRAF number") }}</dt><dd class="monospace">{{ firearm.registration_no or "—" }}</dd></div>
      </dl>
      {{ ui.icon("chevron-right") }}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {% call ui.empty_state("rectangle-stack", _("No firearms on file"), _("Firearms that you add go to the member's app. What they keep there themselves stays private.")) %}
  {{ ui.link_button(_("Add firearm"), new_firearm_url, "plus", "tonal") }}
  {% endcall %}
  {% endif %}
</section>
