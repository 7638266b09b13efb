"""Drives the console over HTTP, for its tests and benchmark."""

import re
from io import BytesIO
from typing import Any, Self
from uuid import UUID

from flask import Flask, session
from flask.testing import FlaskClient
from flask_wtf.csrf import generate_csrf
from werkzeug.test import TestResponse

from coldre.console.sessions import start_session

CONFIRMATION_FORM = re.compile(r'(/import/[\w-]{36})".*?"fingerprint" value="(\w+)"', re.DOTALL)


class ConsoleClient(FlaskClient):
    """A signed-in staff member's browser. Paths are relative to their entity's pages."""

    entity_id: UUID
    csrf_token: str

    @classmethod
    def sign_in(cls, app: Flask, email: str, entity_id: UUID) -> Self:
        client = cls(app, app.response_class)
        client.entity_id = entity_id
        client.environ_base["HTTP_ACCEPT_LANGUAGE"] = "en"
        with app.test_request_context():
            start_session(email)
            client.csrf_token = generate_csrf()
            session_values = dict(session)
        with client.session_transaction() as client_session:
            client_session.update(session_values)
        return client

    def visit(self, path: str, **query: object) -> TestResponse:
        return self.get(f"/console/{self.entity_id}{path}", query_string=query)

    def submit(self, path: str, **fields: object) -> TestResponse:
        data: dict[str, Any] = {"csrf_token": self.csrf_token, **fields}
        return self.post(f"/console/{self.entity_id}{path}", data=data, follow_redirects=True)

    def preview_import(self, content: bytes) -> TestResponse:
        return self.submit("/import", file=(BytesIO(content), "members"))

    def confirm_import(self, preview: TestResponse) -> TestResponse:
        form = CONFIRMATION_FORM.search(preview.text)
        if form is None:
            raise LookupError("The preview has no confirmation form.")
        return self.submit(form[1], fingerprint=form[2])

    def import_file(self, content: bytes) -> TestResponse:
        return self.confirm_import(self.preview_import(content))
