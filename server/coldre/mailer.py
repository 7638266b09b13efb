"""Outgoing mail, over verified TLS."""

import smtplib
import ssl

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Adds the certificate verification and the timeout that Flask-Mail leaves out."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        server, port = config["MAIL_SERVER"], config["MAIL_PORT"]
        context = ssl.create_default_context(cafile=config["MAIL_CA_FILE"])
        host: smtplib.SMTP
        if config["MAIL_USE_SSL"]:
            host = smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
            host.starttls(context=context)
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


# smtplib's and ssl's exceptions derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=6)
def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
