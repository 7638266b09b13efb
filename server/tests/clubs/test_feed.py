from datetime import UTC, date, datetime, timedelta
from unittest.mock import ANY

import pytest
import time_machine

from coldre.clubs.dates import get_today
from coldre.clubs.feed import MAX_COMPETITIONS_PER_ENTITY, MAX_ITEMS_PER_ENTITY
from coldre.clubs.limits import MAX_FIREARMS_PER_MEMBER
from coldre.clubs.memberships import has_active_membership
from coldre.clubs.models import Competition, FeedItem
from dev.sample_clubs import FIREARMS, MEMBER_EMAIL, create_sample_clubs

LICENCE = {"number": "000123", "expiry_date": date(2030, 1, 31)}


def build_item(entity_id, title="Open day", members_only=False, **values):
    return FeedItem(
        entity_id=entity_id, kind="news", members_only=members_only, title=title, body="", **values
    )


def build_competition(entity_id, name="Cup", days_ahead=7):
    day = get_today() + timedelta(days=days_ahead)
    return Competition(entity_id=entity_id, name=name, date=day, place="Main range")


def list_values(records, field):
    return [record[field] for record in records]


def test_feed_requires_a_token(client):
    assert client.get("/me/feed").status_code == 401


def test_feed_is_not_stored_in_http_caches(sign_in):
    assert sign_in().get("/me/feed").headers["Cache-Control"] == "no-store"


def test_user_on_no_roster_gets_empty_lists(sign_in, create_club, add_records):
    entity_id = create_club(email="bruno@example.com", firearms=FIREARMS, licence=LICENCE)
    add_records(build_item(entity_id), build_competition(entity_id))

    assert list(sign_in().get("/me/feed").json.values()) == [[]] * 7


@time_machine.travel(datetime(2027, 3, 1, 15, tzinfo=UTC), tick=False)
def test_active_member_gets_their_records_in_the_sync_shapes(sign_in, create_club):
    entity_id = str(create_club(firearms=FIREARMS[:1], licence=LICENCE, days=[date(2027, 2, 1)]))
    device = sign_in()

    feed = device.get("/me/feed").json

    instant = "2027-03-01T15:00:00.000Z"
    assert feed == {
        "entities": [
            {
                "id": entity_id,
                "name": "Serra Azul",
                "kind": "club",
                "partner": True,
                "requiredSessionCount": 8,
            }
        ],
        "memberships": [
            {
                "entityId": entity_id,
                "userId": str(device.user_id),
                "active": True,
                "since": "2027-03-01",
            }
        ],
        "feedItems": [],
        "competitions": [],
        "practiceSessions": [
            {
                "id": ANY,
                "entityId": entity_id,
                "date": "2027-02-01",
                "firearmId": feed["firearms"][0]["id"],
                "recordedAt": instant,
            }
        ],
        "firearms": [
            {
                "id": ANY,
                "entityId": entity_id,
                "type": "pistol",
                "make": "Taurus",
                "model": "G3",
                "calibre": "9x19mm",
                "serial": "ACB482913",
                "registrationNo": "1482076",
                "createdAt": instant,
                "updatedAt": instant,
            }
        ],
        "licences": [
            {
                "id": ANY,
                "entityId": entity_id,
                "number": "000123",
                "issueDate": None,
                "expiryDate": "2030-01-31",
                "updatedAt": instant,
            }
        ],
    }


def test_signed_in_user_is_linked_to_each_partner_that_adds_them_later(sign_in, create_club):
    device = sign_in()
    create_club(name="Club")
    create_club(name="League", kind="league")
    create_club(name="Former partner", partner=False)

    assert list_values(device.get("/me/feed").json["entities"], "name") == ["Club", "League"]


def test_members_only_items_reach_only_active_memberships(sign_in, create_club, add_records):
    current_id, former_id = create_club(), create_club(active=False)
    add_records(
        build_item(current_id, "Current, private", members_only=True),
        build_item(former_id, "Former, private", members_only=True),
        build_item(former_id, "Former, public"),
    )

    items = sign_in().get("/me/feed").json["feedItems"]

    assert sorted(list_values(items, "title")) == ["Current, private", "Former, public"]


@pytest.mark.parametrize("name", ["competitions", "practiceSessions", "firearms", "licences"])
def test_inactive_member_gets_no_member_data(sign_in, create_club, add_records, name):
    entity_id = create_club(active=False, firearms=FIREARMS, licence=LICENCE, days=[get_today()])
    add_records(build_competition(entity_id))

    assert sign_in().get("/me/feed").json[name] == []


def test_new_member_gets_upcoming_competitions_soonest_first(sign_in, create_club, add_records):
    entity_id = create_club()
    days_by_name = {"Later": 9, "Past": -1, "Today": 0}
    add_records(*(build_competition(entity_id, name, days) for name, days in days_by_name.items()))

    assert list_values(sign_in().get("/me/feed").json["competitions"], "name") == ["Today", "Later"]


def test_busy_entity_does_not_displace_the_items_of_another(sign_in, create_club, add_records):
    busy_id, quiet_id = create_club(), create_club()
    add_records(build_item(quiet_id, "Old", published_at=datetime(2020, 1, 1, tzinfo=UTC)))
    add_records(*(build_item(busy_id) for _ in range(MAX_ITEMS_PER_ENTITY + 5)))

    items = sign_in().get("/me/feed").json["feedItems"]

    assert list_values(items, "title") == ["Open day"] * MAX_ITEMS_PER_ENTITY + ["Old"]


def test_competitions_are_bounded(sign_in, create_club, add_records):
    entity_id = create_club()
    add_records(*(build_competition(entity_id) for _ in range(MAX_COMPETITIONS_PER_ENTITY + 1)))

    assert len(sign_in().get("/me/feed").json["competitions"]) == MAX_COMPETITIONS_PER_ENTITY


def test_sessions_older_than_13_months_are_left_out(sign_in, create_club):
    recent_day, old_day = get_today() - timedelta(days=380), get_today() - timedelta(days=400)
    create_club(days=[recent_day, old_day])

    sessions = sign_in().get("/me/feed").json["practiceSessions"]

    assert list_values(sessions, "date") == [recent_day.isoformat()]


def test_largest_collection_is_complete(sign_in, create_club):
    create_club(
        firearms=[{"type": "long", "serial": f"S{n}"} for n in range(MAX_FIREARMS_PER_MEMBER)]
    )

    assert len(sign_in().get("/me/feed").json["firearms"]) == MAX_FIREARMS_PER_MEMBER


def test_unchanged_feed_is_not_modified(sign_in, create_club):
    create_club(firearms=FIREARMS)
    device = sign_in()
    etag = device.get("/me/feed").headers["ETag"]

    assert device.get("/me/feed", headers={"If-None-Match": etag}).status_code == 304


def test_new_item_changes_the_etag(sign_in, create_club, add_records):
    entity_id, device = create_club(), sign_in()
    etag = device.get("/me/feed").headers["ETag"]
    add_records(build_item(entity_id))

    assert device.get("/me/feed", headers={"If-None-Match": etag}).status_code == 200


def test_statement_count_does_not_grow_with_entities_or_items(
    sign_in, create_club, add_records, record_statements
):
    device = sign_in()
    create_club()
    with record_statements() as small_feed_statements:
        device.get("/me/feed")
    for _ in range(5):
        entity_id = create_club(firearms=FIREARMS, licence=LICENCE, days=[get_today()])
        add_records(build_item(entity_id), build_item(entity_id), build_competition(entity_id))

    with record_statements() as large_feed_statements:
        device.get("/me/feed")

    assert len(large_feed_statements) == len(small_feed_statements)


@pytest.mark.parametrize(
    ("club", "expected"),
    [
        ({}, True),
        ({"active": False}, False),
        ({"partner": False}, False),
        ({"email": "bruno@example.com"}, False),
    ],
)
def test_active_membership_needs_an_active_entry_at_a_partner(app, create_club, club, expected):
    create_club(**club)

    with app.app_context():
        assert has_active_membership("ana@example.com") is expected


def test_sample_clubs_are_created_once(app, sign_in):
    with app.app_context():
        create_sample_clubs()
        create_sample_clubs()

    memberships = sign_in(MEMBER_EMAIL).get("/me/feed").json["memberships"]

    assert list_values(memberships, "active") == [True, True, False]
