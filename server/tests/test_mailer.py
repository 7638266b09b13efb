import ssl

import pytest

from coldre.mailer import send_mail
from dev.mail import run_smtp_server


@pytest.fixture
def received_mail(app, monkeypatch):
    messages = []
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    with run_smtp_server(lambda *message: messages.append(message)) as variables:
        for name, value in variables.items():
            monkeypatch.setitem(app.config, name, value)
        yield messages


def test_mail_is_delivered_over_tls(app, received_mail):
    with app.app_context():
        send_mail("ana@example.com", "Código", "Olá")

    assert [(recipient, text.strip()) for recipient, text in received_mail] == [
        ("ana@example.com", "Olá")
    ]


def test_server_with_an_untrusted_certificate_gets_no_mail(app, received_mail, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_CA_FILE", None)

    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        send_mail("ana@example.com", "Código", "Olá")

    assert received_mail == []
