import pytest
from sqlalchemy import func, select

from coldre.accounts.models import DeviceSession, SignInCode
from coldre.accounts.tasks import delete_expired_credentials
from coldre.extensions import db
from tests.support import advance_time, build_bearer, get_error


def refresh(device, token):
    return device.post("/auth/refresh", headers=build_bearer(token))


def rotate(device, token):
    return refresh(device, token).json["refreshToken"]


@pytest.mark.parametrize("headers", [{}, build_bearer("nonsense"), {"Authorization": "Basic x"}])
def test_missing_or_malformed_token_gives_401(client, headers):
    assert get_error(client.get("/me", headers=headers)) == (401, "unauthorized")


def test_expired_access_token_gives_401(phone):
    with advance_time(minutes=16):
        assert get_error(phone.get("/me")) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(phone):
    assert phone.get("/me", headers=build_bearer(phone.refresh_token)).status_code == 401


def test_access_token_is_not_a_refresh_token(phone):
    assert refresh(phone, phone.access_token).status_code == 401


def test_refresh_yields_an_access_token_of_the_same_user(phone, other_user):
    token = refresh(phone, phone.refresh_token).json["accessToken"]

    assert phone.get("/me", headers=build_bearer(token)).json["user"]["id"] == str(phone.user_id)


def test_refresh_can_be_repeated_long_after_a_lost_response(phone):
    rotate(phone, phone.refresh_token)

    with advance_time(days=3):
        assert refresh(phone, rotate(phone, phone.refresh_token)).status_code == 200


def test_concurrent_refreshes_do_not_invalidate_each_other(phone):
    first_token = rotate(phone, phone.refresh_token)
    rotate(phone, phone.refresh_token)

    assert refresh(phone, first_token).status_code == 200


def test_reuse_of_a_superseded_refresh_token_revokes_the_session(phone):
    latest_token = rotate(phone, rotate(phone, phone.refresh_token))

    refresh(phone, phone.refresh_token)

    assert refresh(phone, latest_token).status_code == 401


@pytest.mark.parametrize("token_name", ["access_token", "refresh_token"])
def test_sign_out_revokes_both_tokens(phone, token_name):
    phone.post("/auth/sign-out", headers=build_bearer(getattr(phone, token_name)))

    assert phone.get("/me").status_code == 401
    assert refresh(phone, phone.refresh_token).status_code == 401


def test_sign_out_leaves_other_sessions(phone, second_phone, other_user):
    phone.post("/auth/sign-out")

    assert [device.get("/me").status_code for device in (second_phone, other_user)] == [200, 200]


@pytest.mark.parametrize(
    ("model", "days", "expected_count"),
    [(SignInCode, 0, 1), (SignInCode, 1, 0), (DeviceSession, 179, 1), (DeviceSession, 181, 0)],
)
def test_cleanup_deletes_only_expired_credentials(app, phone, model, days, expected_count):
    phone.post("/auth/code", json={"email": "ana@example.com"})

    with advance_time(days=days), app.app_context():
        delete_expired_credentials()
        assert db.session.scalar(select(func.count()).select_from(model)) == expected_count
