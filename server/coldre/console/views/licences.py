from uuid import UUID

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from wtforms import Field, ValidationError

from coldre.clubs.changes import plan_deletion, plan_save
from coldre.clubs.models import Member, RecordType
from coldre.console.access import get_entity_record
from coldre.console.fields import ConsoleForm, create_date_field, create_text_field
from coldre.console.labels import FIELD_LABELS
from coldre.console.roster import save_changes
from coldre.console.views.members import redirect_to_member

blueprint = Blueprint("licences", __name__, url_prefix="/members/<uuid:member_id>/licence")


class LicenceForm(ConsoleForm):
    number = create_text_field(FIELD_LABELS["number"], required=True)
    issue_date = create_date_field(FIELD_LABELS["issue_date"])
    expiry_date = create_date_field(FIELD_LABELS["expiry_date"])

    def validate_expiry_date(self, field: Field) -> None:
        if field.data and self.issue_date.data and field.data < self.issue_date.data:
            raise ValidationError(_("The expiry date cannot be before the issue date."))


@blueprint.route("", methods=["GET", "POST"])
def edit_licence(member_id: UUID) -> ResponseReturnValue:
    member = get_entity_record(Member, member_id)
    form = LicenceForm(obj=member.licence)
    if not form.validate_on_submit():
        return render_template("console/members/licence.html", form=form, member=member)
    save_changes(plan_save(member, RecordType.LICENCE, member.licence, form.data))
    return redirect_to_member(member.id, _("CR saved."))


@blueprint.post("/delete")
def delete_licence(member_id: UUID) -> ResponseReturnValue:
    member = get_entity_record(Member, member_id)
    if member.licence:
        save_changes(plan_deletion(member, RecordType.LICENCE, member.licence))
    return redirect_to_member(member.id, _("CR removed."))
