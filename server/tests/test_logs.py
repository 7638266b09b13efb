import json
import logging
import warnings
from io import StringIO
from unittest.mock import patch

import pytest

from coldre.logs import configure_logging
from dev.sample_records import SAMPLE_PDF, build_firearm, hash_file
from tests.support import read_code

EMAIL = "ana@example.com"


@pytest.fixture
def log_stream(monkeypatch):
    stream = StringIO()
    monkeypatch.setattr(logging.root, "handlers", [])
    with patch("sys.stderr", stream):
        configure_logging()
    return stream


def parse_entries(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


def test_request_is_logged_as_json_with_the_id_of_its_response(client, log_stream):
    response = client.get("/health")

    [entry] = parse_entries(log_stream)
    assert (entry["route"], entry["status"]) == ("/health", 200)
    assert entry["request_id"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("0123456789abcdef", True), (EMAIL, False)])
def test_only_a_well_formed_request_id_of_the_proxy_is_kept(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept


def test_normal_use_logs_no_record_content_email_or_token(client, phone, outbox, log_stream):
    client.post("/auth/code", json={"email": EMAIL})
    code = read_code(outbox[0])
    tokens = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json
    phone.sync(firearms=[build_firearm(serial="PRIVATE"), build_firearm(serial="PRIVATE" * 9)])
    phone.upload()
    phone.get("/nowhere/PRIVATE", query_string={"email": EMAIL})

    private_values = [EMAIL, "PRIVATE", hash_file(SAMPLE_PDF), phone.access_token]
    private_values += [tokens["accessToken"], tokens["refreshToken"], f'"{code}']
    assert [entry["event"] for entry in parse_entries(log_stream)].count("request") == 5
    assert [value for value in private_values if value in log_stream.getvalue()] == []


def test_exception_is_logged_by_type_without_its_message_or_path(
    app, phone, log_stream, monkeypatch
):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    with patch("coldre.media.routes.store_media", side_effect=ValueError(EMAIL)):
        phone.upload()

    assert parse_entries(log_stream)[0]["exception"] == "ValueError"
    assert EMAIL not in log_stream.getvalue()
    assert hash_file(SAMPLE_PDF) not in log_stream.getvalue()


def test_library_message_is_logged_without_its_arguments(log_stream):
    logging.getLogger("celery").error("Recipient %s refused", EMAIL)

    assert parse_entries(log_stream)[0]["event"] == "Recipient %s refused"
    assert EMAIL not in log_stream.getvalue()


def test_python_warning_is_logged_by_category_without_its_message(log_stream):
    warnings.warn(f"Cell A1 has the value {EMAIL}", UserWarning, stacklevel=1)

    assert parse_entries(log_stream)[0]["category"] == "UserWarning"
    assert EMAIL not in log_stream.getvalue()
