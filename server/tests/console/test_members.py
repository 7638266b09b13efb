from datetime import timedelta

import pytest

from coldre.clubs.dates import get_today
from coldre.clubs.limits import MAX_FIREARMS_PER_MEMBER
from tests.console.support import (
    ANA_ROW,
    add_member,
    build_csv,
    list_member_names,
    parse_html,
    select_texts,
)


def build_rows(numbers):
    return [f"Member {n:02};m{n}@example.com;{n};{get_today()};Pistol;;;;S{n}" for n in numbers]


def test_member_is_linked_whatever_the_case_of_their_email(staff, get_feed):
    add_member(staff, email="Ana@Example.COM")

    assert get_feed()["memberships"][0]["active"] is True


def test_email_appears_once_on_a_roster(staff):
    add_member(staff)

    response = staff.submit("/members/new", name="Eva", email="ANA@example.com", since="2020-01-01")

    assert select_texts(response, ".field-error") == ["Ana already has this email."]


def test_invalid_form_keeps_what_was_typed(staff):
    response = staff.submit("/members/new", name="Eva", email="eva", since="2020-01-01")

    assert parse_html(response).select_one("#name")["value"] == "Eva"


def test_member_can_be_deactivated_and_activated(staff, get_feed):
    path = f"/members/{add_member(staff)}/status"

    staff.submit(path, active="false")
    assert get_feed()["memberships"][0]["active"] is False
    staff.submit(path, active="true")
    assert get_feed()["memberships"][0]["active"] is True


def test_removed_member_is_unlinked(staff, get_feed):
    staff.submit(f"/members/{add_member(staff)}/delete")

    assert get_feed()["entities"] == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("CONCEICAO ana", ["Ana Conceição"]),
        ("bruno@", ["Bruno"]),
        ("007-741", ["Ana Conceição"]),
        ("%", []),
    ],
)
def test_search_matches_name_email_and_serial(staff, query, expected):
    staff.import_file(build_csv(ANA_ROW, "Bruno;bruno@example.com"))

    assert list_member_names(staff, q=query) == expected


def test_members_are_sorted_without_regard_to_accents(staff):
    staff.import_file(build_csv("Zeca;z@example.com", "Érica;e@example.com", "ana;a@example.com"))

    assert list_member_names(staff) == ["ana", "Érica", "Zeca"]


def test_next_page_keeps_the_search(staff):
    staff.import_file(build_csv(*build_rows(range(26)), "Zeca;z@example.com"))

    next_url = parse_html(staff.visit("/members", q="member")).select_one(".card-footer [href]")[
        "href"
    ]

    assert select_texts(staff.get(next_url), ".row-link") == ["Member 25"]


@pytest.mark.parametrize("page", ["0", "99", "9" * 30, "x"])
def test_page_out_of_range_shows_the_nearest_page(staff, page):
    add_member(staff)

    assert list_member_names(staff, page=page) == ["Ana"]


@pytest.mark.parametrize("path", ["/", "/members", "/practice/new", "/audit"])
def test_statement_count_does_not_grow_with_members(staff, record_statements, path):
    staff.import_file(build_csv(*build_rows(range(1))))
    with record_statements() as small_roster_statements:
        staff.visit(path)
    staff.import_file(build_csv(*build_rows(range(40))))

    with record_statements() as large_roster_statements:
        staff.visit(path)

    assert len(large_roster_statements) == len(small_roster_statements)


def test_overview_lists_licences_due_within_90_days_soonest_first(staff):
    rows = (f"In {n};m{n}@example.com;1;{get_today() + timedelta(days=n)}" for n in (91, 90, -1))
    staff.import_file(build_csv(*rows))

    names = select_texts(staff.visit("/"), ".columns section:first-child .row-link")

    assert names == ["In -1", "In 90"]


def test_edited_firearm_keeps_its_id_and_gets_a_new_timestamp(staff, get_feed):
    path = f"/members/{add_member(staff)}/firearms"
    staff.submit(f"{path}/new", type="pistol", serial="AB1")
    [original] = get_feed()["firearms"]

    staff.submit(f"{path}/{original['id']}", type="pistol", serial="AB2")

    [edited] = get_feed()["firearms"]
    assert edited["updatedAt"] > original["updatedAt"]
    assert edited == {**original, "serial": "AB2", "updatedAt": edited["updatedAt"]}


@pytest.mark.parametrize(
    ("serial", "expected"),
    [
        (" ", "Fill in this field."),
        ("--", "A serial needs at least one letter or digit."),
        ("ab-1", "This member already has a firearm with this serial."),
        ("A" * 41, "Use at most 40 characters."),
    ],
)
def test_invalid_serial_is_refused(staff, serial, expected):
    path = f"/members/{add_member(staff)}/firearms/new"
    staff.submit(path, type="pistol", serial="AB1")

    assert select_texts(staff.submit(path, type="long", serial=serial), ".field-error") == [
        expected
    ]


def test_firearm_past_the_limit_is_refused(staff):
    member_id = add_member(staff)
    staff.import_file(
        build_csv(*(f";ana@example.com;;;Pistol;;;;S{n}" for n in range(MAX_FIREARMS_PER_MEMBER)))
    )

    response = staff.submit(f"/members/{member_id}/firearms/new", type="long", serial="Z9")

    assert select_texts(response, ".field-error") == ["A member can have at most 200 firearms."]


def test_licence_cannot_expire_before_it_is_issued(staff):
    response = staff.submit(
        f"/members/{add_member(staff)}/licence",
        number="1",
        issue_date="2025-02-02",
        expiry_date="2025-02-01",
    )

    assert select_texts(response, ".field-error") == [
        "The expiry date cannot be before the issue date."
    ]


def test_licence_date_can_be_cleared(staff, get_feed):
    path = f"/members/{add_member(staff)}/licence"
    staff.submit(path, number="1", expiry_date="2030-01-01")

    staff.submit(path, number="1", expiry_date="")

    assert get_feed()["licences"][0]["expiryDate"] is None


def test_removed_licence_leaves_the_feed(staff, get_feed):
    path = f"/members/{add_member(staff)}/licence"
    staff.submit(path, number="1")

    staff.submit(f"{path}/delete")

    assert get_feed()["licences"] == []


def test_audit_log_shows_who_changed_what(staff):
    staff.submit(f"/members/{add_member(staff)}/status", active="false")

    *change, author = select_texts(staff.visit("/audit"), "tbody tr:first-child td")

    assert change == ["Ana", "Member changed", "Status: Active → Inactive"]
    assert author.endswith("staff@example.com")


def test_audit_log_outlives_the_member(staff):
    staff.submit(f"/members/{add_member(staff)}/delete")

    assert select_texts(staff.visit("/audit"), "tbody .badge") == ["Member removed", "Member added"]


def test_removing_a_member_audits_each_of_their_records(staff):
    member_id = add_member(staff)
    staff.import_file(build_csv(ANA_ROW))
    staff.submit("/practice/new", record="", date="2024-01-01", member=member_id)

    staff.submit(f"/members/{member_id}/delete")

    assert select_texts(staff.visit("/audit"), "tbody .badge")[:4] == [
        "Member removed",
        "CR removed",
        "Firearm removed",
        "Session removed",
    ]
