from uuid import UUID

from flask import Blueprint, render_template, request
from sqlalchemy import select

from coldre.clubs.models import AuditEntry, Member
from coldre.console.access import get_entity, get_entity_record
from coldre.console.paging import paginate

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


@blueprint.get("")
def list_entries() -> str:
    member_id = request.args.get("member", type=UUID)
    member = get_entity_record(Member, member_id) if member_id else None
    entries = select(AuditEntry).where(AuditEntry.entity_id == get_entity().id)
    if member:
        entries = entries.where(AuditEntry.member_id == member.id)
    page = paginate(entries.order_by(AuditEntry.id.desc()))
    return render_template("console/audit.html", page=page, member=member)
