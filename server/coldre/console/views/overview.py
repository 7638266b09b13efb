from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from flask import Blueprint, render_template
from sqlalchemy import Date, func, select
from sqlalchemy.orm import contains_eager

from coldre.clubs.dates import get_today
from coldre.clubs.models import Member, PracticeSession
from coldre.console.access import get_entity
from coldre.console.queries import MemberView, count_members, count_sessions, select_members
from coldre.extensions import db

blueprint = Blueprint("overview", __name__)

PREVIEW_SIZE = 5
CHART_MONTH_COUNT = 12


@blueprint.get("/")
def show_overview() -> str:
    entity = get_entity()
    expiring = select_members(entity, MemberView.EXPIRING).options(contains_eager(Member.licence))
    below_target = select_members(entity, MemberView.BELOW_TARGET)
    below_target_members = db.session.scalars(below_target.limit(PREVIEW_SIZE)).all()
    return render_template(
        "console/overview.html",
        counts={view: count_members(entity, view) for view in MemberView},
        expiring_members=db.session.scalars(expiring.limit(PREVIEW_SIZE)).all(),
        below_target_members=below_target_members,
        session_counts=count_sessions(below_target_members),
        monthly_counts=_count_sessions_by_month(entity.id),
    )


def _count_sessions_by_month(entity_id: UUID) -> dict[date, int]:
    current_month = get_today().replace(day=1)
    months = [current_month - relativedelta(months=n) for n in reversed(range(CHART_MONTH_COUNT))]
    month = func.date_trunc("month", PracticeSession.date).cast(Date).label("month")
    rows = db.session.execute(
        select(month, func.count().label("session_count"))
        .join_from(PracticeSession, Member)
        .where(Member.entity_id == entity_id, PracticeSession.date >= months[0])
        .group_by(month)
    )
    return dict.fromkeys(months, 0) | {row.month: row.session_count for row in rows}
