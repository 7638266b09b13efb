from datetime import UTC, datetime, timedelta

import time_machine

from coldre.clubs.dates import get_today
from tests.console.support import add_member, list_member_names, parse_html, select_texts


def record_practice(staff, *member_ids, day=None, **fields):
    return staff.submit(
        "/practice/new", record="", date=day or get_today(), member=list(member_ids), **fields
    )


def test_practice_is_recorded_for_the_ticked_members(staff, get_feed):
    emails = ["ana@example.com", "bruno@example.com", "caio@example.com"]
    member_ids = [add_member(staff, email=email) for email in emails]

    record_practice(staff, *member_ids[:2])

    assert [len(get_feed(email)["practiceSessions"]) for email in emails] == [1, 1, 0]


def test_second_session_on_one_day_is_skipped(staff):
    ana_id, bruno_id = add_member(staff), add_member(staff, email="bruno@example.com")
    record_practice(staff, ana_id)

    assert select_texts(record_practice(staff, ana_id, bruno_id), ".alert") == [
        "1 session recorded.",
        "1 member already had a session on that day.",
    ]


def test_future_session_is_refused(staff):
    response = record_practice(staff, add_member(staff), day=get_today() + timedelta(days=1))

    assert select_texts(response, ".field-error") == ["A session cannot be in the future."]


def test_recording_needs_a_member(staff):
    assert select_texts(record_practice(staff), ".alert") == ["Tick at least one member."]


def test_search_keeps_the_ticked_members(staff):
    ana_id = add_member(staff)
    bruno_id = add_member(staff, "Bruno", "bruno@example.com")
    add_member(staff, "Caio", "caio@example.com")

    page = parse_html(staff.submit("/practice/new", q="bruno", member=ana_id))

    boxes = [(box["value"], box.has_attr("checked")) for box in page.select("[name=member]")]
    assert boxes == [(ana_id, True), (bruno_id, False)]


def test_session_names_the_firearm_until_it_is_removed(staff, get_feed):
    member_id = add_member(staff)
    staff.submit(f"/members/{member_id}/firearms/new", type="pistol", serial="AB1")
    firearm_id = get_feed()["firearms"][0]["id"]

    record_practice(staff, member_id, **{f"firearm-{member_id}": firearm_id})
    assert get_feed()["practiceSessions"][0]["firearmId"] == firearm_id
    staff.submit(f"/members/{member_id}/firearms/{firearm_id}/delete")
    assert get_feed()["practiceSessions"][0]["firearmId"] is None


def test_removed_session_leaves_the_feed(staff, get_feed):
    record_practice(staff, add_member(staff))

    staff.submit(f"/practice/{get_feed()['practiceSessions'][0]['id']}/delete")

    assert get_feed()["practiceSessions"] == []


# Still 14 June in Brasília.
@time_machine.travel(datetime(2040, 6, 15, 1, tzinfo=UTC))
def test_member_is_below_target_once_their_session_is_12_months_old(create_staff):
    staff = create_staff("staff@example.com", "Serra Azul")
    staff.submit("/settings", name="Serra Azul", required_session_count=1)
    record_practice(staff, add_member(staff, "Lapsed"), day="2039-06-14")
    record_practice(staff, add_member(staff, "Current", "bruno@example.com"), day="2039-06-15")

    assert list_member_names(staff, view="below_target") == ["Lapsed"]


def test_required_count_reaches_the_feed(staff, get_feed):
    add_member(staff)

    staff.submit("/settings", name="Serra Azul", required_session_count=12)

    assert get_feed()["entities"][0]["requiredSessionCount"] == 12
