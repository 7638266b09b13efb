from datetime import timedelta

import pytest

from coldre.accounts.codes import MAX_ATTEMPT_COUNT
from coldre.console.redis_keys import build_redis_key
from coldre.extensions import get_redis
from dev.console_client import ConsoleClient
from tests.console.support import parse_html, select_texts
from tests.support import read_code


@pytest.fixture
def submit(client):
    """Return a function that posts a form as a visitor who has opened the sign-in page."""
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = "en"
    token = parse_html(client.get("/console/sign-in")).select_one("[name=csrf_token]")["value"]
    return lambda path, **fields: client.post(
        f"/console{path}", data={"csrf_token": token, **fields}, follow_redirects=True
    )


def test_emailed_code_opens_the_overview(staff, submit, outbox):
    submit("/sign-in", email=" Staff@Example.com")

    response = submit("/sign-in/code", code=read_code(outbox[0]))

    assert response.request.path == f"/console/{staff.entity_id}/"


def test_stranger_sees_the_code_page_but_gets_no_mail(submit, outbox):
    response = submit("/sign-in", email="stranger@example.com")

    assert select_texts(response, "h1") == ["Check your email"]
    assert outbox == []


def test_code_issued_for_the_app_is_refused(staff, client, submit, outbox):
    submit("/sign-in", email="staff@example.com")
    client.post("/auth/code", json={"email": "staff@example.com"})

    response = submit("/sign-in/code", code=read_code(outbox[1]))

    assert select_texts(response, ".field-error") == ["This code is wrong or has expired."]


def test_correct_code_is_refused_after_too_many_attempts(staff, submit, outbox):
    submit("/sign-in", email="staff@example.com")
    for _ in range(MAX_ATTEMPT_COUNT):
        submit("/sign-in/code", code="wrong")

    response = submit("/sign-in/code", code=read_code(outbox[0]))

    assert (response.status_code, select_texts(response, "h1")) == (429, ["Too many attempts"])


def test_code_requests_are_rate_limited(staff, submit):
    statuses = [submit("/sign-in", email="staff@example.com").status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_invisible_characters_do_not_reset_the_email_limit(staff, submit, outbox):
    for count in range(6):
        submit("/sign-in", email="staff@example.com" + "\u200b" * count)

    assert len(outbox) == 5


def test_rate_limit_keys_hold_no_email(app, submit):
    submit("/sign-in", email="private@example.com")
    submit("/sign-in/code", code="000000")

    with app.app_context():
        keys = get_redis().keys(f"*{app.config['REDIS_KEY_PREFIX']}*")

    assert keys
    assert [key for key in keys if b"private" in key] == []


def test_staff_of_two_entities_choose_one(staff, create_staff):
    create_staff("staff@example.com", "Liga Sul")

    assert select_texts(staff.get("/console/"), ".row-link") == ["Liga Sul", "Serra Azul"]


def test_sign_out_revokes_a_copy_of_the_cookie(staff):
    cookie = staff.get_cookie("session")
    staff.post("/console/sign-out", data={"csrf_token": staff.csrf_token})
    staff.set_cookie("session", cookie.value)

    assert staff.visit("/").location == "/console/sign-in"


def test_session_expires_after_12_hours(app, staff):
    with staff.session_transaction() as session:
        token = session["token"]

    with app.app_context():
        seconds_left = get_redis().ttl(build_redis_key("session", token))

    assert seconds_left == pytest.approx(timedelta(hours=12).total_seconds(), abs=60)


def test_invited_colleague_gets_mail_and_access(app, staff, outbox):
    staff.submit("/staff", email="Eva@example.com")

    assert [message.recipients for message in outbox] == [["eva@example.com"]]
    assert (
        ConsoleClient.sign_in(app, "eva@example.com", staff.entity_id).visit("/").status_code == 200
    )


def test_colleague_cannot_be_invited_twice(staff):
    response = staff.submit("/staff", email="staff@example.com")

    assert select_texts(response, ".field-error") == ["This person is already on the staff."]


def get_removal_path(staff):
    action = parse_html(staff.visit("/staff")).select_one(".dialog form")["action"]
    return action.split(str(staff.entity_id))[1]


def test_removed_colleague_loses_access_at_once(app, staff):
    staff.submit("/staff", email="eva@example.com")
    colleague = ConsoleClient.sign_in(app, "eva@example.com", staff.entity_id)

    staff.submit(get_removal_path(staff))

    assert colleague.visit("/members").status_code == 404


def test_staff_cannot_remove_their_own_access(app, staff):
    staff.submit("/staff", email="eva@example.com")
    colleague = ConsoleClient.sign_in(app, "eva@example.com", staff.entity_id)

    response = colleague.submit(get_removal_path(staff))

    assert select_texts(response, ".alert") == ["Only a colleague can remove your access."]
