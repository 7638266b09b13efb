"""Guards that must hold on every route, including those added later."""

from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from redis import Redis, RedisError
from sqlalchemy import select

from coldre.clubs.dates import get_today
from coldre.clubs.models import StaffMember
from coldre.extensions import Base, db
from tests.console.support import ANA_ROW, add_member, build_csv, parse_html, select_texts

MARKUP = "<b id=x>\"'&amp;{{7*7}}"
VALID_FORM = {
    **dict.fromkeys(("name", "title", "body", "place", "serial", "number"), "Changed"),
    **dict.fromkeys(("date", "since"), "2020-01-01"),
    "email": "changed@example.com",
    "type": "long",
    "kind": "news",
    "active": "false",
    "required_session_count": "3",
    "record": "",
}


@pytest.fixture
def record_ids(app, staff, get_feed):
    """Fill the entity with one record of each kind, with markup in every text field."""
    today = get_today()
    staff.submit("/settings", name=MARKUP, required_session_count=8)
    member_id = add_member(staff, name=MARKUP)
    firearm = dict.fromkeys(("make", "model", "calibre", "serial", "registration_no"), MARKUP)
    staff.submit(f"/members/{member_id}/firearms/new", type="pistol", **firearm)
    staff.submit(f"/members/{member_id}/licence", number=MARKUP, expiry_date=today)
    staff.submit("/practice/new", record="", date=today, member=member_id)
    staff.submit("/news/new", kind="news", title=MARKUP, body=MARKUP)
    staff.submit("/competitions/new", name=MARKUP, place=MARKUP, date=today)
    feed = get_feed()
    with app.app_context():
        staff_id = db.session.scalar(select(StaffMember.id))
    return {
        "entity_id": staff.entity_id,
        "member_id": member_id,
        "firearm_id": feed["firearms"][0]["id"],
        "session_id": feed["practiceSessions"][0]["id"],
        "item_id": feed["feedItems"][0]["id"],
        "competition_id": feed["competitions"][0]["id"],
        "staff_id": staff_id,
        "upload_id": uuid4(),
        "extension": "csv",
    }


@pytest.fixture
def other_staff(create_staff):
    return create_staff("other@example.com", "Vale Verde")


def list_requests(app, values, required_arguments=None):
    """Return the method and URL of each route of an entity, or of those with given arguments."""
    return [
        (method, rule.build({name: values[name] for name in rule.arguments})[1])
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("console.entity.")
        and (required_arguments is None or rule.arguments & required_arguments)
        for method in rule.methods & {"GET", "POST"}
    ]


def collect_statuses(client, requests, csrf_token):
    data = {**VALID_FORM, "csrf_token": csrf_token}
    return {client.open(url, method=method, data=data).status_code for method, url in requests}


def dump_database(app):
    with app.app_context():
        return [db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables]


def test_every_page_redirects_a_visitor_to_sign_in(app, client, record_ids):
    urls = [url for method, url in list_requests(app, record_ids) if method == "GET"]

    assert {client.get(url).location for url in urls} == {"/console/sign-in"}


def test_every_form_needs_the_csrf_token(app, staff, record_ids):
    requests = [request for request in list_requests(app, record_ids) if request[0] == "POST"]

    assert collect_statuses(staff, requests, "") == {400}


def test_other_staff_cannot_use_any_route_of_the_entity(app, record_ids, other_staff):
    expected_rows = dump_database(app)

    statuses = collect_statuses(other_staff, list_requests(app, record_ids), other_staff.csrf_token)

    assert statuses == {404}
    assert dump_database(app) == expected_rows


def test_other_staff_cannot_reach_a_record_through_their_own_entity(app, record_ids, other_staff):
    expected_rows = dump_database(app)
    arguments = record_ids.keys() - {"entity_id", "upload_id", "extension"}
    requests = list_requests(app, {**record_ids, "entity_id": other_staff.entity_id}, arguments)

    assert collect_statuses(other_staff, requests, other_staff.csrf_token) == {404}
    assert dump_database(app) == expected_rows


def test_other_staff_cannot_reach_a_firearm_through_their_own_member(app, record_ids, other_staff):
    values = {
        **record_ids,
        "entity_id": other_staff.entity_id,
        "member_id": add_member(other_staff),
    }
    requests = list_requests(app, values, {"firearm_id"})

    assert collect_statuses(other_staff, requests, other_staff.csrf_token) == {404}


def test_lists_show_nothing_of_another_entity(record_ids, other_staff):
    add_member(other_staff, "Bruno", "bruno@example.com")
    paths = (
        "/",
        "/members",
        "/practice",
        "/practice/new",
        "/news",
        "/competitions",
        "/audit",
        "/staff",
    )

    text = "".join(parse_html(other_staff.visit(path)).text for path in paths)

    assert MARKUP not in text
    assert "staff@example.com" not in text


@pytest.mark.parametrize("path", ["/audit", "/practice"])
def test_list_cannot_be_filtered_by_a_member_of_another_entity(record_ids, other_staff, path):
    assert other_staff.visit(path, member=record_ids["member_id"]).status_code == 404


def test_other_staff_cannot_record_practice_for_the_member(record_ids, other_staff, get_feed):
    other_staff.submit(
        "/practice/new",
        record="",
        date=get_today() - timedelta(days=1),
        member=record_ids["member_id"],
    )

    assert len(get_feed()["practiceSessions"]) == 1


def test_other_staff_cannot_confirm_the_upload(staff, other_staff, get_feed):
    other_staff.confirm_import(staff.preview_import(build_csv(ANA_ROW)))

    assert get_feed()["memberships"] == []


def test_markup_stays_text_on_every_page(app, staff, record_ids):
    requests = list_requests(app, record_ids)
    urls = [url for method, url in requests if method == "GET" and "template" not in url]

    for url in urls:
        page = parse_html(staff.get(url, query_string={"q": MARKUP}))
        assert (page.select("b"), MARKUP in page.text) == ([], True), url


def test_markup_stays_text_in_a_validation_message(staff, record_ids):
    response = staff.submit("/members/new", name="Eva", email="ana@example.com", since="2020-01-01")

    assert select_texts(response, ".field-error") == [f"{MARKUP} already has this email."]


@pytest.mark.parametrize("email", ["eva@example.com", MARKUP])
def test_markup_stays_text_in_the_import_preview(staff, email):
    page = parse_html(staff.preview_import(f"Name\tEmail\t{MARKUP}\n{MARKUP}\t{email}\t".encode()))

    assert page.select("b") == []
    assert MARKUP in page.table.text


def test_markup_stays_text_in_the_invitation(staff, record_ids, outbox):
    staff.submit("/staff", email="eva@example.com")

    assert MARKUP in outbox[0].body
    assert outbox[0].html is None


def test_markup_reaches_the_app_unchanged(record_ids, get_feed):
    assert get_feed()["feedItems"][0]["body"] == MARKUP


@pytest.mark.parametrize("path", ["/members", "/missing"])
def test_pages_have_a_strict_content_security_policy(staff, path):
    policy = staff.visit(path).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "unsafe" not in policy


def test_pages_are_not_cached(staff):
    assert staff.visit("/members").cache_control.no_store


def test_session_cookie_is_hidden_from_scripts_and_other_sites(client):
    client.get("/console/sign-in")
    cookie = client.get_cookie("session")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_unreachable_redis_gives_an_error_page(staff, monkeypatch):
    monkeypatch.setattr(Redis, "get", Mock(side_effect=RedisError))

    response = staff.visit("/")

    assert (response.status_code, select_texts(response, "h1")) == (503, ["Something went wrong"])


def test_unavailable_page_says_when_to_retry(staff, monkeypatch):
    monkeypatch.setattr(Redis, "get", Mock(side_effect=RedisError))

    assert staff.visit("/").headers["Retry-After"] == "5"
