"""The console in Chromium, under its own content security policy."""

import pytest
from axe_playwright_python.sync_playwright import Axe

from dev.console_states import (
    STATES,
    create_state_data,
    open_signed_in_page,
    set_text_scale,
    show_state,
)

AXE_OPTIONS = {"resultTypes": ["violations"], "preload": False, "iframes": False}
HAS_OVERFLOW = """[document.documentElement, ...document.querySelectorAll('.card')]
  .some((element) => element.scrollWidth > element.clientWidth)"""


@pytest.fixture
def ids(app):
    return create_state_data(app)


@pytest.fixture
def page(ids, server_url):
    with open_signed_in_page(server_url) as page:
        yield page


def find_serious_violations(page):
    violations = Axe().run(page, options=AXE_OPTIONS).response["violations"]
    return [
        f"{violation['id']} at {violation['nodes'][0]['target']}"
        for violation in violations
        if violation["impact"] in ("serious", "critical")
    ]


def test_every_state_is_accessible(page, ids):
    """Themes alternate between states, which share their components, to halve the duration."""
    findings = []
    for index, state in enumerate(STATES):
        page.emulate_media(color_scheme="dark" if index % 2 else "light")
        page.set_viewport_size({"width": 1280, "height": 800})
        show_state(page, state, ids)
        # A long-text state has the same markup as its page's usual state.
        if not state.name.endswith("-long"):
            findings += [(state.name, violation) for violation in find_serious_violations(page)]
        for width, text_scale in ((320, 1), (390, 2)):
            page.set_viewport_size({"width": width, "height": 800})
            set_text_scale(page, text_scale)
            if page.evaluate(HAS_OVERFLOW):
                findings.append((state.name, f"horizontal overflow at {width} px"))

    assert findings == []


def test_removal_asks_first_on_a_phone_without_a_policy_violation(page, ids):
    errors = []
    page.on("console", lambda message: errors.append(message.text))
    page.set_viewport_size({"width": 390, "height": 844})
    page.goto(f"{ids['club']}/")

    page.get_by_role("button", name="Menu", exact=True).click()
    page.get_by_role("link", name="Staff").click()
    page.get_by_role("button", name="Remove access").click()
    page.get_by_role("alertdialog").get_by_role("button", name="Remove").click()

    assert page.get_by_role("status").inner_text() == "Access removed."
    assert errors == []
