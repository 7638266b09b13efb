from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from wtforms import IntegerField
from wtforms.validators import InputRequired, NumberRange

from coldre.clubs.limits import MAX_NAME_LENGTH, MAX_REQUIRED_SESSION_COUNT
from coldre.clubs.tasks import notify_entity_members
from coldre.console.access import get_entity
from coldre.console.fields import REQUIRED_MESSAGE, ConsoleForm, create_text_field
from coldre.extensions import db

blueprint = Blueprint("settings", __name__, url_prefix="/settings")


class SettingsForm(ConsoleForm):
    name = create_text_field(_l("Name"), MAX_NAME_LENGTH, required=True)
    required_session_count = IntegerField(
        _l("Sessions required in 12 months"),
        [
            InputRequired(REQUIRED_MESSAGE),
            NumberRange(
                0,
                MAX_REQUIRED_SESSION_COUNT,
                _l("Enter a number from 0 to %(count)d.", count=MAX_REQUIRED_SESSION_COUNT),
            ),
        ],
        description=_l(
            "Members see their count against this number, or 0 for no target. "
            "It is your own target, not a statement of legal compliance."
        ),
    )


@blueprint.route("", methods=["GET", "POST"])
def edit_settings() -> ResponseReturnValue:
    entity = get_entity()
    form = SettingsForm(obj=entity)
    if not form.validate_on_submit():
        return render_template("console/settings.html", form=form)
    form.populate_obj(entity)
    db.session.commit()
    notify_entity_members(entity.id)
    flash(_("Settings saved."))
    return redirect(url_for(".edit_settings"))
