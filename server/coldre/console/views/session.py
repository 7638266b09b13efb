"""Sign-in, sign-out, the choice of entity and the choice of language."""

from datetime import timedelta

from flask import (
    Blueprint,
    current_app,
    flash,
    redirect,
    render_template,
    request,
    session,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l

from coldre.accounts.codes import (
    CODE_LIFETIME_MINUTES,
    CodePurpose,
    InvalidCodeError,
    consume_code,
    send_code,
)
from coldre.accounts.limits import (
    limit_attempts_per_email,
    limit_codes_per_email,
    limit_per_address,
)
from coldre.console.access import find_staff_entities
from coldre.console.fields import ConsoleForm, create_email_field, create_text_field
from coldre.console.i18n import LANGUAGE_COOKIE, get_language_tag
from coldre.console.sessions import end_session, find_staff_email, start_session

blueprint = Blueprint("session", __name__)


class EmailForm(ConsoleForm):
    email = create_email_field(_l("Email"))


class CodeForm(ConsoleForm):
    code = create_text_field(_l("Code"), required=True)


@blueprint.get("/")
def choose_entity() -> ResponseReturnValue:
    email = find_staff_email()
    if email is None:
        return redirect(url_for(".request_code"))
    entities = find_staff_entities(email)
    if len(entities) == 1:
        return redirect(url_for("console.entity.overview.show_overview", entity_id=entities[0].id))
    return render_template("console/session/entities.html", entities=entities, email=email)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_per_address
@limit_codes_per_email(lambda: EmailForm().data["email"])
def request_code() -> ResponseReturnValue:
    form = EmailForm()
    if not form.validate_on_submit():
        return render_template("console/session/email.html", form=form)
    # The response is the same for every address, so it does not tell who is staff.
    if find_staff_entities(form.data["email"]):
        send_code(form.data["email"], CodePurpose.CONSOLE, get_language_tag())
    if "resend" in request.form:
        flash(_("A new code is on its way."))
    session["pending_email"] = form.data["email"]
    return redirect(url_for(".verify_code"))


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
@limit_per_address
@limit_attempts_per_email(lambda: session.get("pending_email", ""))
def verify_code() -> ResponseReturnValue:
    email = session.get("pending_email")
    if email is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        try:
            consume_code(email, CodePurpose.CONSOLE, form.data["code"].replace(" ", ""))
        except InvalidCodeError:
            form.code.errors = [_("This code is wrong or has expired.")]
        else:
            start_session(email)
            return redirect(url_for(".choose_entity"))
    return render_template(
        "console/session/code.html", form=form, email=email, minutes=CODE_LIFETIME_MINUTES
    )


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_session()
    return redirect(url_for(".request_code"))


@blueprint.post("/language")
def set_language() -> ResponseReturnValue:
    console_url = url_for(".choose_entity")
    next_url = request.form.get("next", "")
    is_console_url = next_url.startswith(console_url) and next_url.isprintable()
    response = redirect(next_url if is_console_url else console_url)
    response.set_cookie(
        LANGUAGE_COOKIE,
        request.form["language"],
        max_age=timedelta(days=365),
        secure=current_app.config["SESSION_COOKIE_SECURE"],
        httponly=True,
        samesite="Lax",
    )
    return response
