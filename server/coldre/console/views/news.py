from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from sqlalchemy import select
from wtforms import BooleanField, TextAreaField
from wtforms.validators import DataRequired

from coldre.clubs.limits import MAX_BODY_LENGTH, MAX_NAME_LENGTH
from coldre.clubs.models import FeedItem, FeedItemKind
from coldre.clubs.text import normalize_multiline
from coldre.console.access import get_entity, get_entity_record
from coldre.console.fields import (
    REQUIRED_MESSAGE,
    ConsoleForm,
    create_length_validator,
    create_radio_field,
    create_text_field,
)
from coldre.console.labels import FEED_ITEM_KIND_LABELS
from coldre.console.paging import paginate
from coldre.console.publishing import delete_published_record, publish_record

blueprint = Blueprint("news", __name__, url_prefix="/news")


class FeedItemForm(ConsoleForm):
    kind = create_radio_field(_l("Type"), FEED_ITEM_KIND_LABELS, default=FeedItemKind.NEWS)
    title = create_text_field(_l("Title"), MAX_NAME_LENGTH, required=True)
    body = TextAreaField(
        _l("Text"),
        [DataRequired(REQUIRED_MESSAGE), create_length_validator(MAX_BODY_LENGTH)],
        filters=[normalize_multiline],
        description=_l("Shown in the app as plain text."),
    )
    members_only = BooleanField(_l("Members only"), description=_l("Hidden from inactive members."))


@blueprint.get("")
def list_items() -> str:
    page = paginate(
        select(FeedItem)
        .where(FeedItem.entity_id == get_entity().id)
        .order_by(FeedItem.published_at.desc(), FeedItem.id)
    )
    return render_template("console/news/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:item_id>", methods=["GET", "POST"])
def edit_item(item_id: UUID | None = None) -> ResponseReturnValue:
    item = get_entity_record(FeedItem, item_id) if item_id else None
    form = FeedItemForm(obj=item)
    if not form.validate_on_submit():
        return render_template("console/news/form.html", form=form, item=item)
    publish_record(item or FeedItem(entity_id=get_entity().id), form)
    flash(_("Post saved.") if item else _("Published to your members."))
    return redirect(url_for(".list_items"))


@blueprint.post("/<uuid:item_id>/delete")
def delete_item(item_id: UUID) -> ResponseReturnValue:
    delete_published_record(get_entity_record(FeedItem, item_id))
    flash(_("Post removed."))
    return redirect(url_for(".list_items"))
