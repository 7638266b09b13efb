import pytest
import time_machine

from coldre.clock import format_instant, get_current_time
from dev.sample_records import build_firearm, build_sync_request
from tests.support import EARLIER, FUTURE, LATER, advance_time, build_tombstone

FIREARM = build_firearm()
OLDER_EDIT = {**FIREARM, "model": "older", "updatedAt": EARLIER}
NEWER_EDIT = {**FIREARM, "model": "newer", "updatedAt": LATER}
FUTURE_EDIT = {**FIREARM, "model": "future", "updatedAt": FUTURE}
OLDER_CLUB_RECORD = {**OLDER_EDIT, "source": "club"}
NEWER_CLUB_RECORD = {**NEWER_EDIT, "source": "club"}
OLDER_TOMBSTONE = build_tombstone(FIREARM, EARLIER)
NEWER_TOMBSTONE = build_tombstone(FIREARM, LATER)


def push(device, *records, restored=False):
    """Return the stored record that the server answers with."""
    cursor = device.sync()["cursor"]
    [stored] = device.sync(cursor, firearms=records, restored=restored)["firearms"]
    return stored


@pytest.mark.parametrize("order", [list, reversed])
@pytest.mark.parametrize(
    ("winner", "loser"),
    [
        pytest.param(NEWER_EDIT, FIREARM, id="newer edit over older edit"),
        pytest.param(NEWER_TOMBSTONE, FIREARM, id="deletion over older edit"),
        pytest.param(FIREARM, OLDER_TOMBSTONE, id="edit over older deletion"),
        pytest.param(NEWER_CLUB_RECORD, OLDER_CLUB_RECORD, id="club over older club"),
        pytest.param(FIREARM, NEWER_CLUB_RECORD, id="edit over newer club"),
        pytest.param(OLDER_TOMBSTONE, NEWER_CLUB_RECORD, id="deletion over newer club"),
    ],
)
def test_winner_does_not_depend_on_arrival_order(phone, winner, loser, order):
    first, second = order([winner, loser])
    push(phone, first)

    assert push(phone, second) == winner


def test_tie_keeps_the_stored_record(phone):
    push(phone, FIREARM)

    assert push(phone, {**FIREARM, "model": "other"}) == FIREARM


def test_latest_of_several_changes_in_one_batch_wins(phone):
    assert push(phone, FIREARM, NEWER_EDIT, OLDER_EDIT) == NEWER_EDIT


def test_future_time_is_clamped_to_the_server_time(phone):
    now = get_current_time()

    with time_machine.travel(now, tick=False):
        assert push(phone, FUTURE_EDIT)["updatedAt"] == format_instant(now)


def test_clamped_edits_within_one_millisecond_keep_their_order(phone):
    with time_machine.travel(get_current_time(), tick=False):
        push(phone, FUTURE_EDIT)

        assert push(phone, {**FUTURE_EDIT, "model": "second"})["model"] == "second"


def test_retry_of_a_clamped_change_does_not_overwrite_a_later_edit(phone, second_phone):
    request = build_sync_request(firearms=[FUTURE_EDIT])
    phone.post("/sync", json=request)

    with advance_time(minutes=1):
        later_edit = {**FIREARM, "updatedAt": format_instant(get_current_time())}
        push(second_phone, later_edit)

        assert phone.post("/sync", json=request).json["firearms"] == [later_edit]


@pytest.mark.parametrize(
    ("stored", "restored"),
    [
        pytest.param(NEWER_TOMBSTONE, FIREARM, id="newer tombstone"),
        pytest.param(NEWER_TOMBSTONE, OLDER_CLUB_RECORD, id="newer tombstone of an import"),
        pytest.param(OLDER_EDIT, FIREARM, id="older edit"),
    ],
)
def test_restored_record_wins_and_keeps_its_time(phone, stored, restored):
    push(phone, stored)

    assert push(phone, restored, restored=True) == restored


@pytest.mark.parametrize(
    ("stored", "restored"),
    [
        pytest.param(NEWER_EDIT, FIREARM, id="newer edit"),
        pytest.param(NEWER_CLUB_RECORD, FIREARM, id="newer club record"),
        pytest.param(FIREARM, NEWER_CLUB_RECORD, id="edit of the import"),
        pytest.param(NEWER_EDIT, FUTURE_EDIT, id="backup from a clock that was ahead"),
    ],
)
def test_restored_record_loses_to_a_live_record(phone, stored, restored):
    push(phone, stored)

    assert push(phone, restored, restored=True) == stored


def test_tombstone_sent_again_does_not_undo_a_restore(phone, second_phone):
    push(second_phone, NEWER_TOMBSTONE)
    push(phone, FIREARM, restored=True)

    assert push(second_phone, NEWER_TOMBSTONE) == FIREARM


def test_restored_record_can_be_deleted_again(phone):
    push(phone, NEWER_TOMBSTONE)
    push(phone, FIREARM, restored=True)

    assert push(phone, build_tombstone(FIREARM, "2026-06-02T00:00:00.000Z"))["deleted"]


def test_restored_record_can_be_deleted_again_on_a_clock_that_is_behind(phone):
    tombstone = build_tombstone(FIREARM, FIREARM["updatedAt"].replace(".000Z", ".001Z"))
    push(phone, tombstone)
    push(phone, FIREARM, restored=True)

    assert push(phone, tombstone) == tombstone
