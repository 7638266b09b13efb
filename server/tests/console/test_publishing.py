from unittest.mock import Mock, call

import pytest
from kombu.exceptions import OperationalError

from coldre.clubs import tasks
from coldre.clubs.dates import get_today
from coldre.events.service import Event
from tests.console.support import ANA_ROW, add_member, build_csv, select_texts

NOTICE = {"kind": "notice", "title": "Closed", "body": "One\r\n\r\nTwo", "members_only": "y"}


@pytest.fixture
def emit_event(monkeypatch):
    spy = Mock()
    monkeypatch.setattr(tasks, "emit_event", spy)
    return spy


def test_notice_reaches_the_feed(staff, get_feed):
    add_member(staff)

    staff.submit("/news/new", **NOTICE)

    [item] = get_feed()["feedItems"]
    assert (item["kind"], item["membersOnly"], item["body"]) == ("notice", True, "One\n\nTwo")


def test_edited_post_keeps_its_id_and_publication_time(staff, get_feed):
    add_member(staff)
    staff.submit("/news/new", **NOTICE)
    [item] = get_feed()["feedItems"]

    staff.submit(f"/news/{item['id']}", kind="notice", title="Open", body=item["body"])

    assert get_feed()["feedItems"] == [{**item, "title": "Open", "membersOnly": False}]


def test_removed_post_leaves_the_feed(staff, get_feed):
    add_member(staff)
    staff.submit("/news/new", **NOTICE)

    staff.submit(f"/news/{get_feed()['feedItems'][0]['id']}/delete")

    assert get_feed()["feedItems"] == []


def test_competitions_are_split_into_upcoming_and_past(staff):
    staff.submit("/competitions/new", name="Today", place="Range", date=get_today())
    staff.submit("/competitions/new", name="Old", place="Range", date="2020-01-01")

    assert select_texts(staff.visit("/competitions"), ".row-link") == ["Today"]
    assert select_texts(staff.visit("/competitions", view="past"), ".row-link") == ["Old"]


def test_publishing_notifies_the_entitys_members_only(staff, sign_in, emit_event):
    add_member(staff)
    member = sign_in()
    sign_in("stranger@example.com")

    staff.submit("/news/new", **NOTICE)

    assert emit_event.mock_calls == [call(Event.FEED_CHANGED, [member.user_id])]


def test_recording_practice_notifies_the_attendees_only(staff, sign_in, emit_event):
    member_id = add_member(staff)
    add_member(staff, email="absent@example.com")
    attendee = sign_in()
    sign_in("absent@example.com")

    staff.submit("/practice/new", record="", date=get_today(), member=member_id)

    assert emit_event.mock_calls == [call(Event.FEED_CHANGED, [attendee.user_id])]


def test_import_notifies_a_member_once(staff, sign_in, emit_event):
    member = sign_in()

    staff.import_file(build_csv(ANA_ROW))

    assert emit_event.mock_calls == [call(Event.FEED_CHANGED, [member.user_id])]


def test_corrected_email_notifies_both_users(staff, sign_in, emit_event):
    member_id = add_member(staff)
    expected_ids = {sign_in().user_id, sign_in("eva@example.com").user_id}

    staff.submit(
        f"/members/{member_id}/edit", name="Ana", email="eva@example.com", since="2020-05-01"
    )

    assert set(emit_event.call_args.args[1]) == expected_ids


def test_publishing_succeeds_while_the_broker_is_down(staff, sign_in, monkeypatch):
    add_member(staff)
    sign_in()
    monkeypatch.setattr(tasks.emit_feed_changed, "delay", Mock(side_effect=OperationalError))

    response = staff.submit("/news/new", **NOTICE)

    assert select_texts(response, ".alert") == ["Published to your members."]
