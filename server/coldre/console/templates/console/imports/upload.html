{% extends "console/workspace.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Import a spreadsheet") }}{% endblock %}
{% block subtitle %}{{ _("Load members, their CR and their firearms. Nothing is saved until you have seen the preview.") }}{% endblock %}
{% block content %}
<div class="stack with-aside">
  <div class="stack">
    <form class="card" method="post" enctype="multipart/form-data" novalidate>
      {{ forms.csrf_input() }}
      <div class="card-body">
        {{ forms.input(form.file, accept=".csv,.xlsx") }}
        <p class="caption">{{ _("CSV (UTF-8) or XLSX, up to %(size)d MB and %(count)s rows.", size=max_megabytes, count=max_row_count|numberformat) }}</p>
      </div>
      <div class="card-footer"><button class="button primary">{{ _("Preview import") }}</button></div>
    </form>
    <section class="card">
      <div class="card-header"><h2>{{ _("How to fill it in") }}</h2></div>
      <div class="card-body">
        <ul class="rules">
          <li>{{ _("Use one row per firearm, and repeat the member's email on each. A member without firearms takes one row.") }}</li>
          <li>{{ _("A new member needs a name and an email; a firearm needs a type and a serial number.") }}</li>
          <li>{{ _("Write dates as dd/mm/yyyy.") }}</li>
          <li>{{ _("An import only adds and updates. A blank cell keeps what is saved, so the same file can be imported twice.") }}</li>
        </ul>
      </div>
    </section>
  </div>
  <section class="card">
    {% call ui.empty_state("table-cells", _("Start from the template"), _("It has the right columns. The XLSX version also keeps the leading zeros of serials.")) %}
    {{ ui.link_button("XLSX", url_for(".download_template", extension="xlsx"), "arrow-down-tray", "tonal") }}
    {{ ui.link_button("CSV", url_for(".download_template", extension="csv"), "arrow-down-tray") }}
    {% endcall %}
  </section>
</div>
{% endblock %}
