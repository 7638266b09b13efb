import pytest

from coldre.sync.commands import expire_cursors
from coldre.sync.schemas import MAX_BATCH_SIZE, MAX_PAGE_SIZE
from dev.sample_records import build_attachment, build_document, build_firearm, build_sync_request
from tests.support import LATER, build_tombstone, get_error


def build_firearms(count):
    return [build_firearm() for _ in range(count)]


def pull_pages(device, page):
    pages = [page]
    while pages[-1]["hasMore"]:
        pages.append(device.sync(pages[-1]["cursor"]))
    return pages


@pytest.mark.parametrize(
    ("collection", "record"),
    [
        ("firearms", build_firearm()),
        ("documents", build_document()),
        ("documents", build_document(issueDate=None, expiryDate=None, notes="😀" * 2000)),
        ("documents", build_document(notes='NUL \0, half an emoji \ud83d, "quotes" \\ and \'--')),
        ("attachments", build_attachment()),
    ],
)
def test_record_reaches_the_second_phone_unchanged(phone, second_phone, collection, record):
    phone.sync(**{collection: [record]})

    assert second_phone.sync()[collection] == [record]


def test_pull_returns_only_records_written_since_the_cursor(phone, second_phone):
    cursor = phone.sync(firearms=[build_firearm()])["cursor"]
    firearm = build_firearm()
    second_phone.sync(firearms=[firearm])

    assert phone.sync(cursor)["firearms"] == [firearm]


def test_tombstone_keeps_no_content(phone):
    firearm = build_firearm()
    phone.sync(firearms=[firearm])

    phone.sync(firearms=[{**firearm, "deleted": True, "updatedAt": LATER}])

    assert phone.sync()["firearms"] == [build_tombstone(firearm)]


def test_unknown_fields_are_not_stored(phone):
    attachment = build_attachment()

    result = phone.sync(attachments=[{**attachment, "localPath": "a.bin"}])

    assert result["attachments"] == [attachment]


def test_response_states_the_plan(phone):
    assert phone.sync()["entitlement"]["plan"] == "premium"


def test_free_plan_gets_403(sign_in):
    assert get_error(sign_in().post("/sync", json=build_sync_request())) == (403, "plan_required")


def test_pull_is_paged(phone):
    phone.sync(firearms=build_firearms(MAX_BATCH_SIZE))
    phone.sync(firearms=build_firearms(1))

    pages = pull_pages(phone, phone.sync())

    assert [len(page["firearms"]) for page in pages] == [MAX_BATCH_SIZE, 1]


def test_pull_is_paged_by_the_requested_page_size(phone):
    phone.sync(firearms=build_firearms(MAX_BATCH_SIZE))
    phone.sync(firearms=build_firearms(101))

    first_page = phone.post("/sync", json={**build_sync_request(), "pageSize": 600}).json

    assert [len(page["firearms"]) for page in pull_pages(phone, first_page)] == [600, 1]


@pytest.mark.parametrize("page_size", [MAX_BATCH_SIZE - 1, MAX_PAGE_SIZE + 1, 600.5, "600", None])
def test_invalid_page_size_is_refused(phone, page_size):
    response = phone.post("/sync", json={**build_sync_request(), "pageSize": page_size})

    assert get_error(response) == (422, "invalid_request")


def test_page_lists_each_record_under_its_collection(phone, second_phone):
    records = {
        "firearms": [build_firearm()],
        "documents": [build_document()],
        "attachments": [build_attachment()],
    }
    phone.sync(**records)

    page = second_phone.sync()

    assert {name: page[name] for name in records} == records


def test_page_shared_with_pushed_records_stays_within_the_limit_and_skips_none(phone, second_phone):
    remote_firearms, local_firearms = build_firearms(300), build_firearms(300)
    second_phone.sync(firearms=remote_firearms)

    pages = pull_pages(phone, phone.sync(firearms=local_firearms))

    assert len(pages[0]["firearms"]) == MAX_BATCH_SIZE
    assert {firearm["id"] for page in pages for firearm in page["firearms"]} == {
        firearm["id"] for firearm in remote_firearms + local_firearms
    }


def test_batch_over_the_limit_is_refused(phone):
    request = build_sync_request(
        firearms=build_firearms(MAX_BATCH_SIZE), documents=[build_document()]
    )

    assert get_error(phone.post("/sync", json=request)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("serial", ""),
        ("serial", "A" * 41),
        ("make", "A" * 81),
        ("type", "cannon"),
        ("id", "1"),
        ("updatedAt", "2026-01-01T12:00:00Z"),
        ("updatedAt", "2026-02-30T12:00:00.000Z"),
    ],
)
def test_invalid_change_is_rejected_with_its_field(phone, field, value):
    request = build_sync_request(firearms=[build_firearm(**{field: value})])

    [rejected] = phone.post("/sync", json=request).json["rejected"]

    assert rejected["changeId"] == request["firearms"][0]["changeId"]
    assert list(rejected["errors"]) == [field]


def test_invalid_change_does_not_block_its_batch(phone):
    firearm = build_firearm()

    assert phone.sync(firearms=[build_firearm(serial=""), firearm])["firearms"] == [firearm]


def test_statement_count_does_not_grow_with_the_batch(phone, record_statements):
    def count_statements(size):
        with record_statements() as statements:
            phone.sync(
                firearms=build_firearms(size),
                documents=[build_document() for _ in range(size)],
                attachments=[build_attachment() for _ in range(size)],
            )
        return len(statements)

    phone.sync(firearms=build_firearms(1))

    assert count_statements(150) == count_statements(1)


def test_cursor_ahead_of_a_restored_database_is_expired(phone):
    epoch = phone.sync()["cursor"].partition(".")[0]

    response = phone.post("/sync", json=build_sync_request(f"{epoch}.7"))

    assert get_error(response) == (409, "cursor_expired")


def test_operator_can_expire_every_cursor(app, phone):
    cursor = phone.sync()["cursor"]

    app.test_cli_runner().invoke(expire_cursors)

    assert phone.post("/sync", json=build_sync_request(cursor)).status_code == 409


def test_other_user_pulls_nothing(phone, other_user):
    phone.sync(firearms=[build_firearm()])

    assert other_user.sync()["firearms"] == []


def test_other_user_cannot_use_the_cursor(phone, other_user):
    request = build_sync_request(phone.sync()["cursor"])

    assert get_error(other_user.post("/sync", json=request)) == (409, "cursor_expired")


def test_other_user_cannot_change_a_record_by_reusing_its_id(phone, other_user):
    firearm = build_firearm()
    phone.sync(firearms=[firearm])

    other_user.sync(firearms=[build_tombstone(firearm)])

    assert phone.sync()["firearms"] == [firearm]


def test_other_user_cannot_read_a_record_by_reusing_its_id(phone, other_user):
    firearm = build_firearm(serial="PRIVATE", updatedAt=LATER)
    phone.sync(firearms=[firearm])
    older_firearm = build_firearm(id=firearm["id"])

    assert other_user.sync(firearms=[older_firearm])["firearms"] == [older_firearm]


def test_other_user_cannot_suppress_a_change_by_reusing_its_id(phone, other_user):
    request = build_sync_request(firearms=[build_firearm()])
    other_user.post("/sync", json=request)

    assert len(phone.post("/sync", json=request).json["firearms"]) == 1


def test_pull_runs_one_statement_for_the_user_and_one_for_the_page(phone, record_statements):
    phone.sync(firearms=[build_firearm()])

    with record_statements() as statements:
        phone.sync()

    assert len(statements) == 2
