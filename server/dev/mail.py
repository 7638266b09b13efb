"""A local SMTP server. It requires STARTTLS, with a certificate from a temporary authority."""

import ssl
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.environment import LOOPBACK_HOST
from dev.serving import find_free_port

# Receives a message's recipient and text.
MailListener = Callable[[str, str], None]


class MailHandler:
    def __init__(self, listener: MailListener) -> None:
        self._listener = listener

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self._listener(envelope.rcpt_tos[0], message.get_content())
        return "250 OK"


@contextmanager
def run_smtp_server(listener: MailListener) -> Iterator[dict[str, str]]:
    """Yield the environment variables that point the mailer at the running server."""
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    controller = Controller(
        MailHandler(listener),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        server_hostname="localhost",
        tls_context=context,
        require_starttls=True,
    )
    controller.start()
    try:
        with authority.cert_pem.tempfile() as ca_file:
            yield {
                "MAIL_SERVER": LOOPBACK_HOST,
                "MAIL_PORT": str(controller.port),
                "MAIL_CA_FILE": ca_file,
            }
    finally:
        controller.stop()
