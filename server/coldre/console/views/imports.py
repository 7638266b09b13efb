"""Upload, preview and commit of a roster spreadsheet."""

from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from flask import Blueprint, flash, redirect, render_template, request, send_file, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from flask_wtf.file import FileField, FileRequired

from coldre.console.access import get_entity
from coldre.console.fields import ConsoleForm
from coldre.console.redis_keys import build_redis_key
from coldre.console.roster import save_changes
from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.plan import ImportPlan, plan_import
from coldre.console.spreadsheet.reader import MAX_FILE_MEGABYTES, read_table
from coldre.console.spreadsheet.table import MAX_ROW_COUNT
from coldre.console.spreadsheet.template import build_csv_template, build_xlsx_template
from coldre.extensions import get_redis

blueprint = Blueprint("imports", __name__, url_prefix="/import")

UPLOAD_LIFETIME = timedelta(minutes=30)


class UploadForm(ConsoleForm):
    file = FileField(_l("Spreadsheet"), [FileRequired(_l("Choose a CSV or XLSX file."))])


@blueprint.route("", methods=["GET", "POST"])
def upload_file() -> ResponseReturnValue:
    form = UploadForm()
    if form.validate_on_submit():
        content = form.file.data.read()
        try:
            plan = plan_import(get_entity().id, read_table(content))
        except SpreadsheetError as error:
            form.file.errors = [str(error)]
        else:
            upload_id = uuid4()
            if plan.changes and not plan.errors:
                get_redis().set(_build_upload_key(upload_id), content, ex=UPLOAD_LIFETIME)
            return _render_preview(plan, upload_id)
    return render_template(
        "console/imports/upload.html",
        form=form,
        max_megabytes=MAX_FILE_MEGABYTES,
        max_row_count=MAX_ROW_COUNT,
    )


@blueprint.post("/<uuid:upload_id>")
def commit_import(upload_id: UUID) -> ResponseReturnValue:
    content = get_redis().get(_build_upload_key(upload_id))
    if not isinstance(content, bytes):
        flash(
            _("This preview has expired or was already imported. Upload the file again."), "error"
        )
        return redirect(url_for(".upload_file"))
    plan = plan_import(get_entity().id, read_table(content))
    if plan.errors or plan.fingerprint != request.form.get("fingerprint"):
        flash(_("The members changed since the preview. Review it again."), "error")
        return _render_preview(plan, upload_id)
    save_changes(*plan.changes, imported=True)
    get_redis().delete(_build_upload_key(upload_id))
    flash(_("Import complete."))
    return redirect(url_for("console.entity.members.list_members"))


@blueprint.get("/template.<any(csv, xlsx):extension>")
def download_template(extension: str) -> ResponseReturnValue:
    content = build_csv_template() if extension == "csv" else build_xlsx_template()
    file_name = f"coldre-{_('Members').lower()}.{extension}"
    return send_file(BytesIO(content), as_attachment=True, download_name=file_name)


def _render_preview(plan: ImportPlan, upload_id: UUID) -> str:
    return render_template("console/imports/preview.html", plan=plan, upload_id=upload_id)


def _build_upload_key(upload_id: UUID) -> str:
    return build_redis_key("upload", get_entity().id, upload_id)
