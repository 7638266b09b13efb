from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, current_app, flash, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from sqlalchemy import select
from wtforms import Field, ValidationError

from coldre.clubs.models import StaffMember
from coldre.console.access import get_entity, get_entity_record
from coldre.console.fields import ConsoleForm, create_email_field
from coldre.extensions import db, limiter
from coldre.mailer import send_mail

blueprint = Blueprint("staff", __name__, url_prefix="/staff")

INVITATION_LIMIT = "20 per 15 minutes"


class InvitationForm(ConsoleForm):
    email = create_email_field(_l("Email"), _l("They can see and change everything that you can."))

    def validate_email(self, field: Field) -> None:
        if any(colleague.email == field.data for colleague in _find_staff()):
            raise ValidationError(_("This person is already on the staff."))


@blueprint.get("")
def list_staff() -> str:
    return _render_staff_page(InvitationForm())


@blueprint.post("")
def invite_colleague() -> ResponseReturnValue:
    form = InvitationForm()
    if not form.validate():
        return _render_staff_page(form)
    with limiter.limit(INVITATION_LIMIT, key_func=lambda: str(g.staff_email)):
        _create_invitation(form.data["email"])
    flash(_("Invitation sent to %(email)s.", email=form.data["email"]))
    return redirect(url_for(".list_staff"))


@blueprint.post("/<uuid:staff_id>/delete")
def remove_colleague(staff_id: UUID) -> ResponseReturnValue:
    colleague = get_entity_record(StaffMember, staff_id)
    # This also guarantees that an entity keeps at least one staff member.
    if colleague.email == g.staff_email:
        flash(_("Only a colleague can remove your access."), "error")
    else:
        db.session.delete(colleague)
        db.session.commit()
        flash(_("Access removed."))
    return redirect(url_for(".list_staff"))


def _render_staff_page(form: InvitationForm) -> str:
    return render_template("console/staff.html", form=form, staff=_find_staff())


def _find_staff() -> Sequence[StaffMember]:
    staff = select(StaffMember).where(StaffMember.entity_id == get_entity().id)
    return db.session.scalars(staff.order_by(StaffMember.email)).all()


def _create_invitation(email: str) -> None:
    entity = get_entity()
    db.session.add(StaffMember(entity_id=entity.id, email=email))
    # Enqueued before the commit, so that a broker failure leaves nothing to undo before a retry.
    send_mail.delay(
        email,
        _("Your access to the Coldre console"),
        _(
            "%(inviter)s added you to the staff of %(entity)s.\n\n"
            "Sign in with this email address at %(url)s",
            inviter=g.staff_email,
            entity=entity.name,
            url=current_app.config["PUBLIC_URL"] + url_for("console.session.request_code"),
        ),
    )
    db.session.commit()
