import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po

from coldre.console.i18n import TRANSLATIONS_DIRECTORY
from tests.console.support import select_texts


@pytest.fixture(scope="module")
def catalog():
    with (TRANSLATIONS_DIRECTORY / "pt_BR.po").open("rb") as source:
        return read_po(source)


def test_catalog_translates_exactly_the_messages_in_use(catalog):
    extracted = extract_from_dir(
        TRANSLATIONS_DIRECTORY.parent,
        method_map=[("**.py", "python"), ("**.html", "jinja2")],
        options_map={"**.html": {"silent": "false"}},
        keywords={**DEFAULT_KEYWORDS, "_l": None},
    )
    used_messages = {(context, message) for _, _, message, _, context in extracted}

    assert {(m.context, m.id) for m in catalog if m.id and m.string} == used_messages


def test_translations_keep_their_placeholders(catalog):
    assert list(catalog.check()) == []


@pytest.mark.parametrize(
    ("accepted", "expected"),
    [("en-GB,en;q=0.9", "Members"), ("pt-BR,en;q=0.5", "Associados"), ("de", "Associados")],
)
def test_language_follows_the_browser(staff, accepted, expected):
    staff.environ_base["HTTP_ACCEPT_LANGUAGE"] = accepted

    assert select_texts(staff.visit("/members"), "h1") == [expected]


def choose_portuguese(staff, next_url):
    data = {"csrf_token": staff.csrf_token, "language": "pt_BR", "next": next_url}
    return staff.post("/console/language", data=data)


def test_chosen_language_overrides_the_browser(staff):
    response = choose_portuguese(staff, f"/console/{staff.entity_id}/practice")

    assert select_texts(staff.get(response.location), "h1") == ["Habitualidade"]


def test_language_switch_does_not_leave_the_console(staff):
    assert choose_portuguese(staff, "//example.com/console/").location == "/console/"


def test_messages_of_wtforms_are_translated(staff):
    staff.set_cookie("language", "pt_BR")

    response = staff.submit("/competitions/new", name="Copa", place="Estande", date="31/02")

    assert select_texts(response, ".field-error") == ["A data não é válida."]
