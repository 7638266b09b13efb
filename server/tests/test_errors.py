from unittest.mock import patch

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from tests.support import get_error, read_code


def break_redis():
    return patch.object(Redis, "execute_command", side_effect=RedisConnectionError)


def break_postgresql():
    return patch.object(Engine, "connect", side_effect=OperationalError("", None, Exception()))


def test_health_is_ok_when_postgresql_and_redis_respond(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize("break_service", [break_redis, break_postgresql])
def test_health_gives_a_retryable_error_when_a_service_is_down(client, break_service):
    with break_service():
        response = client.get("/health")

    assert get_error(response) == (503, "unavailable")
    assert response.headers["Retry-After"] == "5"


def test_sign_in_is_refused_while_the_rate_limiter_is_down(client, outbox):
    client.post("/auth/code", json={"email": "ana@example.com"})
    body = {"email": "ana@example.com", "code": read_code(outbox[0])}

    with break_redis():
        assert get_error(client.post("/auth/verify", json=body)) == (503, "unavailable")


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/nowhere")) == (404, "not_found")


def test_malformed_json_has_the_error_shape(client):
    response = client.post("/auth/code", data="{", content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_validation_error_names_the_field(client):
    assert list(client.post("/auth/code", json={}).json["errors"]["json"]) == ["email"]


def test_unexpected_exception_reveals_no_detail(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    with patch("coldre.health.get_redis", side_effect=ValueError("private")):
        response = client.get("/health")

    assert get_error(response) == (500, "internal_error")
    assert "private" not in response.text
