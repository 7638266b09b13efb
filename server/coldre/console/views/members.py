from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload
from werkzeug import Response
from wtforms import Field, ValidationError

from coldre.clubs.changes import plan_member_deletion, plan_member_save
from coldre.clubs.dates import get_today
from coldre.clubs.limits import MAX_NAME_LENGTH
from coldre.clubs.models import Member, PracticeSession
from coldre.clubs.text import normalize_single_line
from coldre.console.access import get_entity, get_entity_record
from coldre.console.fields import (
    ConsoleForm,
    create_date_field,
    create_email_field,
    create_text_field,
)
from coldre.console.labels import FIELD_LABELS
from coldre.console.paging import paginate
from coldre.console.queries import MemberView, count_members, count_sessions, select_members
from coldre.console.roster import save_changes
from coldre.extensions import db

blueprint = Blueprint("members", __name__, url_prefix="/members")

RECENT_SESSION_COUNT = 5


class MemberForm(ConsoleForm):
    name = create_text_field(FIELD_LABELS["name"], MAX_NAME_LENGTH, required=True)
    email = create_email_field(
        FIELD_LABELS["email"],
        _l("Whoever signs in to the app with this address receives this member's records."),
    )
    since = create_date_field(FIELD_LABELS["since"], required=True)

    def __init__(self, member: Member | None) -> None:
        super().__init__(obj=member, since=get_today())
        self.member = member

    def validate_email(self, field: Field) -> None:
        owner = db.session.scalar(
            select(Member).where(Member.entity_id == get_entity().id, Member.email == field.data)
        )
        if owner and owner is not self.member:
            raise ValidationError(_("%(name)s already has this email.", name=owner.name))


def redirect_to_member(member_id: UUID, message: str) -> Response:
    flash(message)
    return redirect(url_for("console.entity.members.show_member", member_id=member_id))


@blueprint.get("")
def list_members() -> str:
    entity = get_entity()
    view = request.args.get("view", MemberView.ALL, type=MemberView)
    query = normalize_single_line(request.args.get("q"))[:MAX_NAME_LENGTH]
    page = paginate(
        select_members(entity, view, query).options(
            selectinload(Member.licence), selectinload(Member.firearms)
        )
    )
    return render_template(
        "console/members/list.html",
        page=page,
        view=view,
        query=query,
        session_counts=count_sessions(page.items),
        member_count=count_members(entity, MemberView.ALL),
    )


@blueprint.get("/<uuid:member_id>")
def show_member(member_id: UUID) -> str:
    member = get_entity_record(Member, member_id)
    sessions = db.session.scalars(
        select(PracticeSession)
        .where(PracticeSession.member_id == member.id)
        .options(joinedload(PracticeSession.firearm))
        .order_by(PracticeSession.date.desc())
        .limit(RECENT_SESSION_COUNT)
    )
    return render_template(
        "console/members/detail.html",
        member=member,
        sessions=sessions.all(),
        session_count=count_sessions([member])[member.id],
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:member_id>/edit", methods=["GET", "POST"])
def edit_member(member_id: UUID | None = None) -> ResponseReturnValue:
    member = get_entity_record(Member, member_id) if member_id else None
    form = MemberForm(member)
    if not form.validate_on_submit():
        return render_template("console/members/form.html", form=form, member=member)
    change = plan_member_save(member, form.data)
    save_changes(change)
    return redirect_to_member(change.record_id, _("Member saved."))


@blueprint.post("/<uuid:member_id>/status")
def set_status(member_id: UUID) -> Response:
    is_active = request.form["active"] == "true"
    save_changes(plan_member_save(get_entity_record(Member, member_id), {"active": is_active}))
    message = _("Member activated.") if is_active else _("Member deactivated.")
    return redirect_to_member(member_id, message)


@blueprint.post("/<uuid:member_id>/delete")
def delete_member(member_id: UUID) -> Response:
    member = get_entity_record(Member, member_id)
    save_changes(*plan_member_deletion(member))
    flash(_("Member removed."))
    return redirect(url_for(".list_members"))
