import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from coldre.extensions import limiter
from dev.openapi import OPENAPI_PATH, render_openapi
from tests.support import build_bearer

schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text()))


def test_openapi_file_is_current(app):
    assert OPENAPI_PATH.read_text() == render_openapi(app), "Run `python -m dev.openapi`."


@pytest.fixture
def no_rate_limits(monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)


@schema.parametrize()
@settings(
    max_examples=30,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, app, phone, no_rate_limits):
    token = phone.refresh_token if case.path == "/auth/refresh" else phone.access_token

    case.call_and_validate(
        app=app,
        headers=build_bearer(token),
        checks=[not_a_server_error, response_schema_conformance],
    )
