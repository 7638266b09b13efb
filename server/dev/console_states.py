"""Every page and state of the console, for the screenshots and the accessibility test."""

import re
import shutil
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from flask import Flask
from playwright.sync_api import Page, sync_playwright
from sqlalchemy import select

from coldre.clubs.changes import commit_roster_changes
from coldre.clubs.dates import get_today
from coldre.clubs.models import Competition, Entity, FeedItem, Member
from coldre.extensions import db, mail
from dev import sample_clubs
from dev.sample_clubs import MEMBER_EMAIL, STAFF_EMAIL, create_entity, plan_member

HEADER = "Nome;E-mail;Telefone;Nº CR;Validade do CR;Tipo;Marca;Modelo;Calibre;Nº de série\n"
VALID_FILE = HEADER + (
    "Marina Duarte;member@example.com;;;15/03/2031;;;;;\n"
    "Otávio Prado;otavio@example.com;;000.918.240-55;02/09/2029;Pistola;Imbel;MD2;.380 ACP;007741\n"
    "Otávio Prado;otavio@example.com;;;;Espingarda;Boito;A680;12;G0418823\n"
)
INVALID_FILE = HEADER + (
    "Otávio Prado;otavio.example.com;;000.918.240-55;31/02/2029;;;;;\n"
    "Paula Reis;paula@example.com;;;;Garrucha;Rossi;;.22 LR;1,23E+11\n"
)
UNCHANGED_FILE = f"Nome;E-mail\nMarina Duarte;{MEMBER_EMAIL}\n"
LONG_TEXT = "Associação Recreativa " + "Desportiva" * 5


@dataclass(frozen=True)
class State:
    name: str
    path: str
    """Relative to /console/, with a placeholder for each value of `create_state_data`."""
    action: Callable[[Page], None] | None = None


def _submit(**fields: str) -> Callable[[Page], None]:
    def submit_form(page: Page) -> None:
        for name, value in fields.items():
            page.fill(f"[name={name}]", value)
        with page.expect_navigation():
            page.click("main form button.primary")

    return submit_form


def _upload(text: str, encoding: str = "utf-8") -> Callable[[Page], None]:
    def upload_file(page: Page) -> None:
        content = text.encode(encoding)
        page.set_input_files("#file", {"name": "a.csv", "mimeType": "text/csv", "buffer": content})
        _submit()(page)

    return upload_file


def _open_popover(selector: str) -> Callable[[Page], None]:
    return lambda page: page.locator(selector).first.evaluate("element => element.showPopover()")


STATES = (
    State("sign-in", "sign-in"),
    State("sign-in-invalid", "sign-in", _submit(email="staff")),
    State("sign-in-code", "sign-in", _submit(email=STAFF_EMAIL)),
    State("sign-in-code-wrong", "sign-in/code", _submit(code="12345")),
    State("organizations", ""),
    State("not-found", "missing"),
    State("overview", "{club}/"),
    State("overview-empty", "{empty}/"),
    State("overview-long", "{long}/"),
    State("menu", "{long}/settings", _open_popover("#sidebar")),
    State("members", "{club}/members"),
    State("members-empty", "{empty}/members"),
    State("members-no-match", "{club}/members?q=zzz"),
    State("members-long", "{long}/members"),
    State("member", "{club}/members/{member}"),
    State("member-empty", "{club}/members/{empty_member}"),
    State("member-long", "{long}/members/{long_member}"),
    State("member-form", "{club}/members/{member}/edit"),
    State("member-form-invalid", "{club}/members/new", _submit(email=MEMBER_EMAIL)),
    State("member-removal", "{club}/members/{member}/edit", _open_popover(".dialog")),
    State("firearm-form", "{club}/members/{member}/firearms/{firearm}"),
    State("firearm-form-invalid", "{club}/members/{member}/firearms/new", _submit()),
    State("licence-form", "{club}/members/{member}/licence"),
    State("import", "{club}/import"),
    State("import-unreadable", "{club}/import", _upload(VALID_FILE, "cp1252")),
    State("import-preview", "{club}/import", _upload(VALID_FILE)),
    State("import-errors", "{club}/import", _upload(INVALID_FILE)),
    State("import-unchanged", "{club}/import", _upload(UNCHANGED_FILE)),
    State("practice", "{club}/practice"),
    State("practice-empty", "{empty}/practice"),
    State("practice-form", "{club}/practice/new?member={member}"),
    State("practice-form-invalid", "{long}/practice/new", _submit()),
    State("practice-form-empty", "{empty}/practice/new"),
    State("news", "{club}/news"),
    State("news-empty", "{empty}/news"),
    State("news-long", "{long}/news"),
    State("news-form", "{club}/news/new"),
    State("competitions", "{club}/competitions"),
    State("competitions-empty", "{empty}/competitions"),
    State("competitions-long", "{long}/competitions"),
    State("competition-form", "{club}/competitions/new"),
    State("audit", "{club}/audit"),
    State("audit-empty", "{empty}/audit"),
    State("audit-long", "{long}/audit"),
    State("staff", "{club}/staff"),
    State("settings", "{club}/settings", _submit()),
)


def create_state_data(app: Flask) -> dict[str, object]:
    """Create the records that the states show, and return their ids by placeholder."""
    with app.app_context():
        sample_clubs.create_sample_clubs()
        club = db.session.scalars(select(Entity).filter_by(name=sample_clubs.MAIN_CLUB_NAME)).one()
        member = db.session.scalars(
            select(Member).filter_by(entity_id=club.id, email=MEMBER_EMAIL)
        ).one()
        values = {"name": "Rui Teles", "email": "rui@example.com", "active": False}
        empty_member = plan_member({**values, "since": get_today()}, [], None, [])
        commit_roster_changes(club.id, STAFF_EMAIL, empty_member)
        return {
            "club": club.id,
            "member": member.id,
            "firearm": member.firearms[0].id,
            "empty_member": empty_member[0].record_id,
            "empty": create_entity(name="Clube Novo Horizonte", kind="club").id,
            **_create_long_text_entity(),
        }


def _create_long_text_entity() -> dict[str, object]:
    entity, today = create_entity(name=LONG_TEXT, kind="federation"), get_today()
    post = FeedItem(kind="notice", members_only=True, title=LONG_TEXT, body=LONG_TEXT * 20)
    competition = Competition(name=LONG_TEXT, date=today, place=LONG_TEXT)
    post.entity_id = competition.entity_id = entity.id
    db.session.add_all([post, competition])
    changes = plan_member(
        {"name": LONG_TEXT, "email": f"{'desportiva' * 6}@example.com", "since": today},
        [
            dict.fromkeys(sample_clubs.FIREARM_FIELDS, LONG_TEXT)
            | {"type": "long", "serial": "W" * 40}
        ],
        {"number": LONG_TEXT},
        [],
    )
    commit_roster_changes(entity.id, STAFF_EMAIL, changes)
    return {"long": entity.id, "long_member": changes[0].record_id}


@contextmanager
def open_signed_in_page(server_url: str) -> Iterator[Page]:
    """Sign in through Chromium. The server must run in this process, with inline Celery tasks."""
    executable = shutil.which("chromium") or shutil.which("chromium-browser")
    if executable is None:
        raise FileNotFoundError("Neither chromium nor chromium-browser is on PATH.")
    with (
        sync_playwright() as playwright,
        playwright.chromium.launch(executable_path=executable) as browser,
    ):
        page = browser.new_page(
            base_url=f"{server_url}/console/", locale="en-GB", reduced_motion="reduce"
        )
        page.goto("sign-in")
        with mail.record_messages() as messages:
            _submit(email=STAFF_EMAIL)(page)
        _submit(code=re.findall(r"\d{6}", str(messages[0].body))[0])(page)
        yield page


def show_state(page: Page, state: State, ids: dict[str, object]) -> None:
    page.goto("./" + state.path.format(**ids))
    if state.action:
        state.action(page)


def set_text_scale(page: Page, scale: int) -> None:
    page.evaluate(
        "scale => { document.documentElement.style.fontSize = `${scale * 100}%`; }", scale
    )
