"""Made-up clubs for development, with dates relative to today."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import cycle

from sqlalchemy import select

from coldre.clock import get_current_time
from coldre.clubs.changes import (
    RosterChange,
    Values,
    commit_roster_changes,
    plan_member_save,
    plan_save,
)
from coldre.clubs.dates import get_today
from coldre.clubs.models import Competition, Entity, FeedItem, RecordType, StaffMember
from coldre.clubs.text import fold_text
from coldre.extensions import db

STAFF_EMAIL = "staff@example.com"
MEMBER_EMAIL = "member@example.com"
MAIN_CLUB_NAME = "Clube de Tiro Serra Azul"

FIREARM_FIELDS = ("type", "make", "model", "calibre", "serial", "registration_no")
FIREARMS = [
    dict(zip(FIREARM_FIELDS, values, strict=True))
    for values in (
        ("pistol", "Taurus", "G3", "9x19mm", "ACB482913", "1482076"),
        ("long", "CBC", "7022", ".22 LR", "EVH4471902", "1593310"),
        ("revolver", "Taurus", "RT 85", ".38 SPL", "KL204417", "0937462"),
        ("pistol", "Glock", "G25", ".380 ACP", "00731954", "1620458"),
    )
]
GIVEN_NAMES = (
    "Ana Bruno Cecília Diego Érica Fábio Helena João Larissa Mateus Natália Paulo Renata Sérgio "
    "Tânia Vítor André Beatriz Caio Débora Eduardo Flávia Gustavo Isabel Leandro Mônica Nelson "
    "Patrícia Rafael Simone Thiago Valéria"
)
SURNAMES = "Araújo Barros Conceição Falcão Lima Moraes Nogueira Peixoto Queiroz Rocha Siqueira"

# Each is (kind, members only, age in days, title, body).
POSTS = {
    "closure": (
        "notice",
        True,
        0,
        "Range closed on Saturday",
        "Maintenance on the 25 m lanes until 14:00.",
    ),
    "course": (
        "news",
        False,
        3,
        "Safety course: enrolment is open",
        "Twelve places, over two Sunday mornings.\n\nEnrol at the front desk.",
    ),
    "renewal": (
        "notice",
        True,
        12,
        "Renew your CR in good time",
        "The office can check your papers on weekdays, from 9:00 to 17:00.",
    ),
    "lanes": (
        "news",
        False,
        25,
        "Four new covered lanes",
        "The 50 m range now opens in any weather.",
    ),
    "ranking": (
        "news",
        False,
        6,
        "Season ranking published",
        "Results of all six stages are at the league's office.",
    ),
    "meeting": ("notice", True, 2, "General meeting", "The accounts will be presented to members."),
    "open_day": ("news", False, 9, "Open day next month", "Former members are welcome."),
}


def create_sample_clubs() -> None:
    """Create two clubs and a league, unless they exist. MEMBER_EMAIL is on all three rosters."""
    if db.session.scalar(select(Entity.id).where(Entity.name == MAIN_CLUB_NAME)):
        return
    _create_main_club()

    league = create_entity(
        name="Liga Mineira de Tiro Prático", kind="league", required_session_count=4
    )
    _save(league, plan_member(_describe_sample_member(), [], None, _list_days(5, 60)))
    _add_posts(league, "ranking")
    _add_competition(league, "State precision match", 35, "Vila Exemplo")

    former_club = create_entity(name="Clube Vale Verde", kind="club")
    former_member = {**_describe_sample_member(), "active": False}
    _save(former_club, plan_member(former_member, [FIREARMS[2]], None, []))
    _add_posts(former_club, "meeting", "open_day")
    db.session.commit()


def create_entity(staff_email: str = STAFF_EMAIL, **values: object) -> Entity:
    entity = Entity(**values)
    db.session.add(entity)
    db.session.flush()
    db.session.add(StaffMember(entity_id=entity.id, email=staff_email))
    return entity


def plan_member(
    values: Values,
    firearms: Sequence[Values],
    licence: Values | None,
    practice_days: Sequence[date],
) -> list[RosterChange]:
    """Plan a new member. Their sessions are with their first firearm, if they have one."""
    creation = plan_member_save(None, values)
    member = creation.member
    licence_changes = [plan_save(member, RecordType.LICENCE, None, licence)] if licence else []
    firearm_changes = [plan_save(member, RecordType.FIREARM, None, item) for item in firearms]
    firearm_id = firearm_changes[0].record_id if firearm_changes else None
    practice_changes = [
        plan_save(member, RecordType.PRACTICE, None, {"date": day, "firearm_id": firearm_id})
        for day in practice_days
    ]
    return [creation, *practice_changes, *licence_changes, *firearm_changes]


def _create_main_club() -> None:
    club = create_entity(name=MAIN_CLUB_NAME, kind="club")
    db.session.add(StaffMember(entity_id=club.id, email="secretaria@example.com"))
    changes = [
        change
        for index, names in enumerate(zip(GIVEN_NAMES.split(), cycle(SURNAMES.split())))
        for change in _plan_generated_member(index, " ".join(names))
    ]
    changes += plan_member(
        _describe_sample_member(), FIREARMS[:3], _describe_licence(0, 24), _list_days(6, 68)
    )
    _save(club, changes)
    _add_posts(club, "closure", "course", "renewal", "lanes")
    _add_competition(club, "Summer Cup, stage 1", 14, "Main range")
    _add_competition(club, "Summer Cup, stage 2", 42, "Main range")
    _add_competition(club, "Year-end friendly", -30, "50 m range")


def _plan_generated_member(index: int, name: str) -> list[RosterChange]:
    values = {
        "name": name,
        "email": f"{fold_text(name).replace(' ', '.')}@example.com",
        "active": index % 9 != 4,
        "since": get_today() - timedelta(days=400 + 47 * index),
    }
    firearms = [
        {**firearm, "serial": f"{firearm['serial'][:-2]}{index:02d}"}
        for firearm in FIREARMS[: (index + 1) % 4]
    ]
    licence = _describe_licence(index + 1, index * 7 % 32 * 21 - 9) if index % 11 != 10 else None
    session_count = 3 + index * 5 % 12
    days = _list_days(session_count, 360 // session_count, offset=index % 29)
    return plan_member(values, firearms, licence, days)


def _describe_sample_member() -> Values:
    since = get_today() - timedelta(days=1900)
    return {"name": "Marina Duarte", "email": MEMBER_EMAIL, "since": since}


def _describe_licence(index: int, days_left: int) -> Values:
    expiry_date = get_today() + timedelta(days=days_left)
    return {
        "number": f"000.{412 + index}.873-{10 + index}",
        "issue_date": expiry_date - timedelta(days=3 * 365),
        "expiry_date": expiry_date,
    }


def _list_days(count: int, interval: int, offset: int = 4) -> list[date]:
    return [get_today() - timedelta(days=offset + interval * index) for index in range(count)]


def _save(entity: Entity, changes: list[RosterChange]) -> None:
    commit_roster_changes(entity.id, STAFF_EMAIL, changes)


def _add_posts(entity: Entity, *names: str) -> None:
    for kind, members_only, age, title, body in (POSTS[name] for name in names):
        db.session.add(
            FeedItem(
                entity_id=entity.id,
                kind=kind,
                members_only=members_only,
                title=title,
                body=body,
                published_at=get_current_time() - timedelta(days=age),
            )
        )


def _add_competition(entity: Entity, name: str, days_ahead: int, place: str) -> None:
    day = get_today() + timedelta(days=days_ahead)
    db.session.add(Competition(entity_id=entity.id, name=name, date=day, place=place))
