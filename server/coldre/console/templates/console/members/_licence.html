{% set licence_url = url_for("console.entity.licences.edit_licence", member_id=member.id) %}
<section class="card">
  <div class="card-header">
    <h2>{{ _("Licence certificate (CR)") }}</h2>
    {% if member.licence %}{{ ui.link_button(_("Edit CR"), licence_url, style="quiet") }}{% endif %}
  </div>
  {% if member.licence %}
  <div class="card-body">
    <dl class="details">
      <div><dt>{{ _("Number") }}</dt><dd>{{ member.licence.number }}</dd></div>
      <div><dt>{{ _("Issued") }}</dt><dd>{{ member.licence.issue_date|day }}</dd></div>
      <div><dt>{{ _("Expiry") }}</dt><dd>{{ member.licence.expiry_date|day }}</dd></div>
      <div><dt>{{ _("Status") }}</dt><dd>{{ roster.expiry_badge(member.licence.expiry_date) }}</dd></div>
    </dl>
  </div>
  {% else %}
  {% call ui.empty_state("identification", _("No CR on file"), _("Add it, and the app reminds the member before it expires.")) %}
  {{ ui.link_button(_("Add CR"), licence_url, "plus", "tonal") }}
  {% endcall %}
  {% endif %}
</section>
