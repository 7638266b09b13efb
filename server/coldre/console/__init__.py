"""The web console of an entity's staff, served under /console."""

from flask import Flask
from flask_babel import Babel

from coldre.clubs.dates import CLUB_TIME_ZONE
from coldre.console.blueprint import console_blueprint
from coldre.console.i18n import select_locale
from coldre.console.security import csrf
from coldre.console.templating import register_template_helpers


def register_console(app: Flask) -> None:
    # The console checks CSRF tokens itself: the API takes bearer tokens and no cookies.
    app.config.update(WTF_CSRF_CHECK_DEFAULT=False, WTF_CSRF_TIME_LIMIT=None)
    csrf.init_app(app)
    Babel(app, locale_selector=select_locale, default_timezone=CLUB_TIME_ZONE.key)
    register_template_helpers(app.jinja_env)
    app.register_blueprint(console_blueprint)
