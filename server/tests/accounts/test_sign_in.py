from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from coldre.accounts.codes import MAX_ATTEMPT_COUNT, CodePurpose, send_code
from coldre.accounts.models import SignInCode
from coldre.extensions import db
from dev.environment import delete_redis_keys
from tests.support import advance_time, build_bearer, get_error, read_code

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(client, outbox):
    def request(email=EMAIL):
        client.post("/auth/code", json={"email": email})
        return read_code(outbox[-1])

    return request


def verify(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000000" if code != "000000" else "000001"


def exhaust_attempts(client, code):
    for _ in range(MAX_ATTEMPT_COUNT):
        verify(client, get_wrong_code(code))


def test_mailed_code_yields_a_working_access_token(client, request_code):
    token = verify(client, request_code()).json["accessToken"]

    assert client.get("/me", headers=build_bearer(token)).json["user"]["email"] == EMAIL


def test_email_case_and_surrounding_spaces_do_not_create_another_account(
    client, request_code, sign_in
):
    user_id = sign_in(EMAIL).user_id

    response = verify(client, request_code(" Ana@Example.com "), "ANA@example.com")

    assert response.json["user"]["id"] == str(user_id)


@pytest.mark.parametrize(
    ("locale", "subject"),
    [("en", "Your Coldre sign-in code"), ("pt-BR", "Seu código de acesso ao Coldre")],
)
def test_mail_is_in_the_requested_locale(client, outbox, locale, subject):
    client.post("/auth/code", json={"email": EMAIL, "locale": locale})

    assert outbox[0].subject == subject


@pytest.mark.parametrize("email", ["", "ana", "ana@example.com\nBcc: x@example.com", 7])
def test_invalid_email_is_refused(client, email):
    assert get_error(client.post("/auth/code", json={"email": email})) == (422, "invalid_request")


def test_code_is_stored_hashed(app, request_code):
    code = request_code()

    with app.app_context():
        assert code not in db.session.scalar(select(SignInCode.code_hash))


def test_wrong_code_is_refused(client, request_code):
    assert get_error(verify(client, get_wrong_code(request_code()))) == (400, "invalid_code")


def test_expired_code_is_refused(client, request_code):
    code = request_code()

    with advance_time(minutes=11):
        assert get_error(verify(client, code)) == (400, "invalid_code")


def test_code_works_once(client, request_code):
    code = request_code()
    verify(client, code)

    assert verify(client, code).status_code == 400


def test_code_of_another_email_is_refused(client, request_code):
    assert verify(client, request_code("bruno@example.com")).status_code == 400


def test_console_code_is_refused(app, client, outbox):
    with app.app_context():
        send_code(EMAIL, CodePurpose.CONSOLE, "en")

    assert verify(client, read_code(outbox[0])).status_code == 400


def test_responses_do_not_reveal_whether_an_account_exists(client, sign_in):
    sign_in(EMAIL)

    def collect_responses(email):
        responses = [verify(client, "000000", email) for _ in range(MAX_ATTEMPT_COUNT + 1)]
        responses.append(client.post("/auth/code", json={"email": email}))
        return [(response.status_code, response.data) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("nobody@example.com")


def test_correct_code_is_refused_after_too_many_attempts(client, request_code):
    code = request_code()
    exhaust_attempts(client, code)

    assert get_error(verify(client, code)) == (429, "too_many_requests")


def test_new_code_does_not_reset_the_attempts(client, request_code):
    exhaust_attempts(client, request_code())

    assert verify(client, request_code()).status_code == 429


def test_loss_of_redis_data_does_not_reset_the_attempts(app, client, request_code):
    code = request_code()
    exhaust_attempts(client, code)

    delete_redis_keys(app.config["REDIS_KEY_PREFIX"])

    assert verify(client, code).status_code == 429


def test_attempts_reset_after_their_window(client, request_code):
    exhaust_attempts(client, request_code())

    with advance_time(minutes=16):
        assert verify(client, request_code()).status_code == 200


def test_concurrent_attempts_are_all_counted(app, request_code):
    wrong_code = get_wrong_code(request_code())

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: verify(app.test_client(), wrong_code), range(8)))

    assert [response.status_code for response in responses].count(400) == MAX_ATTEMPT_COUNT


def test_codes_are_limited_per_email_across_addresses(client):
    statuses = [
        client.post(
            "/auth/code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"}
        ).status_code
        for index in range(6)
    ]

    assert statuses == [204] * 5 + [429]


def test_requests_are_limited_per_address_whatever_they_claim_to_forward(client):
    statuses = [
        client.post(
            "/auth/code",
            json={"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(21)
    ]

    assert statuses == [204] * 20 + [429]
