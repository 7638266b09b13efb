from collections.abc import Sequence
from datetime import date
from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from flask_babel import ngettext
from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload
from wtforms import Field, ValidationError

from coldre.clubs.changes import plan_deletion, plan_save
from coldre.clubs.dates import get_today
from coldre.clubs.limits import MAX_NAME_LENGTH
from coldre.clubs.models import Member, PracticeSession, RecordType
from coldre.clubs.text import normalize_single_line
from coldre.console.access import get_entity, get_entity_record
from coldre.console.fields import ConsoleForm, create_date_field
from coldre.console.paging import paginate
from coldre.console.queries import MemberView, count_sessions, select_members
from coldre.console.roster import save_changes
from coldre.extensions import db

blueprint = Blueprint("practice", __name__, url_prefix="/practice")

MAX_CANDIDATE_COUNT = 50


class PracticeForm(ConsoleForm):
    date = create_date_field(_l("Date"), required=True)

    def validate_date(self, field: Field) -> None:
        if field.data and field.data > get_today():
            raise ValidationError(_("A session cannot be in the future."))


@blueprint.get("")
def list_sessions() -> str:
    member_id = request.args.get("member", type=UUID)
    member = get_entity_record(Member, member_id) if member_id else None
    page = paginate(
        select(PracticeSession)
        .join(PracticeSession.member)
        .where(Member.id == member.id if member else Member.entity_id == get_entity().id)
        .options(contains_eager(PracticeSession.member), joinedload(PracticeSession.firearm))
        .order_by(PracticeSession.date.desc(), Member.name_key, Member.id)
    )
    return render_template("console/practice/list.html", page=page, member=member)


@blueprint.route("/new", methods=["GET", "POST"])
def record_sessions() -> ResponseReturnValue:
    """A search posts the form too, so that the members ticked so far stay ticked."""
    form = PracticeForm(date=get_today())
    member_ids = request.values.getlist("member", type=UUID)
    attendees = db.session.scalars(_select_active_members().where(Member.id.in_(member_ids))).all()
    is_recording = "record" in request.form
    if is_recording and form.validate() and attendees:
        _save_sessions(attendees, form.data["date"])
        return redirect(url_for(".list_sessions"))

    query = normalize_single_line(request.form.get("q"))[:MAX_NAME_LENGTH]
    matches = _select_active_members(query).where(Member.id.not_in(member_ids))
    candidates = db.session.scalars(matches.limit(MAX_CANDIDATE_COUNT + 1)).all()
    members = [*attendees, *candidates[:MAX_CANDIDATE_COUNT]]
    return render_template(
        "console/practice/form.html",
        form=form,
        query=query,
        members=members,
        attendees=attendees,
        session_counts=count_sessions(members),
        has_more_members=len(candidates) > MAX_CANDIDATE_COUNT,
        is_selection_missing=is_recording and not attendees,
    )


@blueprint.post("/<uuid:session_id>/delete")
def delete_session(session_id: UUID) -> ResponseReturnValue:
    session = db.session.get(PracticeSession, session_id) or abort(HTTPStatus.NOT_FOUND)
    member = get_entity_record(Member, session.member_id)
    save_changes(plan_deletion(member, RecordType.PRACTICE, session))
    flash(_("Session removed."))
    return redirect(url_for(".list_sessions", member=request.args.get("member")))


def _select_active_members(query: str = "") -> Select[Member]:
    members = select_members(get_entity(), MemberView.ACTIVE, query)
    return members.options(selectinload(Member.firearms))


def _save_sessions(attendees: Sequence[Member], day: date) -> None:
    recorded_ids = set(
        db.session.scalars(
            select(PracticeSession.member_id).where(
                PracticeSession.member_id.in_(member.id for member in attendees),
                PracticeSession.date == day,
            )
        )
    )
    changes = [
        plan_save(
            member, RecordType.PRACTICE, None, {"date": day, "firearm_id": _read_firearm_id(member)}
        )
        for member in attendees
        if member.id not in recorded_ids
    ]
    save_changes(*changes)
    if changes:
        flash(ngettext("%(num)d session recorded.", "%(num)d sessions recorded.", len(changes)))
    if recorded_ids:
        flash(
            ngettext(
                "%(num)d member already had a session on that day.",
                "%(num)d members already had a session on that day.",
                len(recorded_ids),
            )
        )


def _read_firearm_id(member: Member) -> UUID | None:
    firearm_id = request.form.get(f"firearm-{member.id}", type=UUID)
    return firearm_id if any(firearm.id == firearm_id for firearm in member.firearms) else None
