from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from sqlalchemy import select

from coldre.clubs.dates import get_today
from coldre.clubs.limits import MAX_NAME_LENGTH
from coldre.clubs.models import Competition
from coldre.console.access import get_entity, get_entity_record
from coldre.console.fields import ConsoleForm, create_date_field, create_text_field
from coldre.console.paging import paginate
from coldre.console.publishing import delete_published_record, publish_record

blueprint = Blueprint("competitions", __name__, url_prefix="/competitions")


class CompetitionForm(ConsoleForm):
    name = create_text_field(_l("Name"), MAX_NAME_LENGTH, required=True)
    date = create_date_field(_l("Date"), required=True)
    place = create_text_field(_l("Place"), MAX_NAME_LENGTH, required=True)


@blueprint.get("")
def list_competitions() -> str:
    is_past = request.args.get("view") == "past"
    statement = select(Competition).where(Competition.entity_id == get_entity().id)
    if is_past:
        statement = statement.where(Competition.date < get_today()).order_by(
            Competition.date.desc()
        )
    else:
        statement = statement.where(Competition.date >= get_today()).order_by(Competition.date)
    page = paginate(statement.order_by(Competition.id))
    return render_template("console/competitions/list.html", page=page, is_past=is_past)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:competition_id>", methods=["GET", "POST"])
def edit_competition(competition_id: UUID | None = None) -> ResponseReturnValue:
    competition = get_entity_record(Competition, competition_id) if competition_id else None
    form = CompetitionForm(obj=competition)
    if not form.validate_on_submit():
        return render_template("console/competitions/form.html", form=form, competition=competition)
    publish_record(competition or Competition(entity_id=get_entity().id), form)
    flash(_("Competition saved."))
    view = "past" if form.data["date"] < get_today() else None
    return redirect(url_for(".list_competitions", view=view))


@blueprint.post("/<uuid:competition_id>/delete")
def delete_competition(competition_id: UUID) -> ResponseReturnValue:
    delete_published_record(get_entity_record(Competition, competition_id))
    flash(_("Competition removed."))
    return redirect(url_for(".list_competitions"))
