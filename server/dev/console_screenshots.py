"""Capture the console: `python -m dev.console_screenshots [--all DIRECTORY] [STATE ...]`."""

import argparse
import logging
from itertools import product
from pathlib import Path
from typing import Literal

from flask_migrate import upgrade
from playwright.sync_api import Page

from coldre.app import create_app
from coldre.config import load_config
from coldre.console.i18n import LANGUAGE_COOKIE, LOCALES
from coldre.logs import configure_logging
from dev import console_states
from dev.environment import LOOPBACK_HOST, create_temporary_environment
from dev.purchases import FAKE_VERIFIERS
from dev.serving import serve_app

Theme = Literal["light", "dark"]

DOCS_DIRECTORY = Path(__file__).parents[2] / "docs" / "screenshots" / "console"
THEMES: tuple[Theme, ...] = ("light", "dark")
# Each is (width, height, text scale).
SCREENS = {
    "desktop": (1280, 800, 1),
    "phone": (390, 844, 1),
    "small": (320, 568, 1),
    "large-text": (390, 844, 2),
}
DOCS_STATES_BY_VARIANT: dict[tuple[str, Theme], str] = {
    ("desktop", "light"): "sign-in overview members member import import-preview import-errors "
    "practice-form news news-form competitions audit staff settings",
    ("desktop", "dark"): "overview",
    ("phone", "light"): "overview members",
}


def capture_page(page: Page, screen: str, theme: Theme, path: Path, *, full_page: bool) -> None:
    width, height, text_scale = SCREENS[screen]
    page.set_viewport_size({"width": width, "height": height})
    page.emulate_media(color_scheme=theme)
    console_states.set_text_scale(page, text_scale)
    page.mouse.move(0, 0)
    page.screenshot(path=path, full_page=full_page, caret="initial")


def capture_docs_set(page: Page, ids: dict[str, object]) -> None:
    for (screen, theme), names in DOCS_STATES_BY_VARIANT.items():
        for state in console_states.STATES:
            if state.name in names.split():
                console_states.show_state(page, state, ids)
                path = DOCS_DIRECTORY / f"{state.name}-{screen}-{theme}.png"
                capture_page(page, screen, theme, path, full_page=False)


def capture_all(page: Page, ids: dict[str, object], directory: Path, names: list[str]) -> None:
    states = [state for state in console_states.STATES if not names or state.name in names]
    for locale, state in product(LOCALES, states):
        page.context.add_cookies(
            [{"name": LANGUAGE_COOKIE, "value": locale, "domain": LOOPBACK_HOST, "path": "/"}]
        )
        console_states.show_state(page, state, ids)
        for screen, theme in product(SCREENS, THEMES):
            path = directory / f"{state.name}-{screen}-{theme}-{locale}.png"
            capture_page(page, screen, theme, path, full_page=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--all", type=Path, help="capture every size, theme and language here")
    parser.add_argument("states", nargs="*", help="with --all, capture only these states")
    arguments = parser.parse_args()
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with create_temporary_environment() as environment:
        config = load_config(environment)
        config["CELERY"]["task_always_eager"] = True
        app = create_app({**config, "MAIL_SUPPRESS_SEND": True}, FAKE_VERIFIERS)
        with app.app_context():
            upgrade()
        ids = console_states.create_state_data(app)
        with serve_app(app) as url, console_states.open_signed_in_page(url) as page:
            if arguments.all:
                capture_all(page, ids, arguments.all, arguments.states)
            else:
                capture_docs_set(page, ids)


if __name__ == "__main__":
    main()
