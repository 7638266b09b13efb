import pytest

from dev.console_client import ConsoleClient


@pytest.fixture
def run_command(app):
    def run(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(args=["entities", *arguments])

    return run


def test_first_staff_member_can_open_the_created_entity(app, run_command):
    result = run_command("create", "Liga Sul", "--kind=league", "--staff-email=Eva@Example.com")

    staff = ConsoleClient.sign_in(app, "eva@example.com", result.output.strip())
    assert "Liga Sul" in staff.visit("/").text


def test_create_rejects_an_invalid_email(run_command):
    result = run_command("create", "Liga Sul", "--staff-email=eva")

    assert "'eva' is not an email" in result.output
    assert run_command("list").output == ""


def test_list_prints_each_entity(run_command, create_club):
    entity_id = create_club()

    assert run_command("list").output == f"{entity_id}\tclub\tpartner\tSerra Azul\n"


def test_ending_a_partnership_unlinks_its_members(run_command, create_club, sign_in):
    run_command("set-partner", str(create_club()), "false")

    assert sign_in().get("/me/feed").json["memberships"] == []
