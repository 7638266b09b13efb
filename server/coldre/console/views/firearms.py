from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, abort, render_template
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from wtforms import Field, ValidationError

from coldre.clubs.changes import plan_deletion, plan_save
from coldre.clubs.limits import MAX_FIREARMS_PER_MEMBER, MAX_SERIAL_LENGTH
from coldre.clubs.models import Member, MemberFirearm, RecordType
from coldre.clubs.text import normalize_serial
from coldre.console.access import get_entity_record
from coldre.console.fields import ConsoleForm, create_radio_field, create_text_field
from coldre.console.labels import FIELD_LABELS, FIREARM_TYPE_LABELS
from coldre.console.roster import save_changes
from coldre.console.views.members import redirect_to_member

blueprint = Blueprint("firearms", __name__, url_prefix="/members/<uuid:member_id>/firearms")


class FirearmForm(ConsoleForm):
    type = create_radio_field(FIELD_LABELS["type"], FIREARM_TYPE_LABELS)
    make = create_text_field(FIELD_LABELS["make"])
    model = create_text_field(FIELD_LABELS["model"])
    calibre = create_text_field(FIELD_LABELS["calibre"])
    serial = create_text_field(FIELD_LABELS["serial"], MAX_SERIAL_LENGTH, required=True)
    registration_no = create_text_field(FIELD_LABELS["registration_no"])

    def __init__(self, member: Member, firearm: MemberFirearm | None) -> None:
        super().__init__(obj=firearm)
        self.other_serial_keys = {
            other.serial_key for other in member.firearms if other is not firearm
        }

    def validate_serial(self, field: Field) -> None:
        serial_key = normalize_serial(field.data)
        if not serial_key:
            raise ValidationError(_("A serial needs at least one letter or digit."))
        if serial_key in self.other_serial_keys:
            raise ValidationError(_("This member already has a firearm with this serial."))
        if len(self.other_serial_keys) >= MAX_FIREARMS_PER_MEMBER:
            raise ValidationError(
                _("A member can have at most %(count)d firearms.", count=MAX_FIREARMS_PER_MEMBER)
            )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:firearm_id>", methods=["GET", "POST"])
def edit_firearm(member_id: UUID, firearm_id: UUID | None = None) -> ResponseReturnValue:
    member = get_entity_record(Member, member_id)
    firearm = _get_firearm(member, firearm_id) if firearm_id else None
    form = FirearmForm(member, firearm)
    if not form.validate_on_submit():
        return render_template(
            "console/members/firearm.html", form=form, member=member, firearm=firearm
        )
    save_changes(plan_save(member, RecordType.FIREARM, firearm, form.data))
    return redirect_to_member(member.id, _("Firearm saved."))


@blueprint.post("/<uuid:firearm_id>/delete")
def delete_firearm(member_id: UUID, firearm_id: UUID) -> ResponseReturnValue:
    member = get_entity_record(Member, member_id)
    save_changes(plan_deletion(member, RecordType.FIREARM, _get_firearm(member, firearm_id)))
    return redirect_to_member(member.id, _("Firearm removed."))


def _get_firearm(member: Member, firearm_id: UUID) -> MemberFirearm:
    matches = (firearm for firearm in member.firearms if firearm.id == firearm_id)
    return next(matches, None) or abort(HTTPStatus.NOT_FOUND)
