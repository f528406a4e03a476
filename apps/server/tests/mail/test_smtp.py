from email import message_from_bytes, policy

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from baton.core.settings import Settings
from baton.providers.mail.interface import Mail, MailRejectedError
from baton.providers.mail.smtp import create_mail_sender
from dev.server.processes import find_free_port

ERROR_REPLIES_BY_ADDRESS = {
    "unknown@example.com": "550 No such user",
    "busy@example.com": "451 Try later",
}


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.credentials = None
        # aiosmtpd finds its hooks by these names.
        self.handle_RCPT = self.check_recipient
        self.handle_DATA = self.record_envelope

    async def check_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return ERROR_REPLIES_BY_ADDRESS.get(address, "250 OK")

    async def record_envelope(self, server, session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"

    def record_credentials(self, server, session, envelope, mechanism, credentials):
        self.credentials = credentials
        return AuthResult(success=True)


@pytest.fixture
def smtp_server():
    handler = RecordingHandler()
    server = Controller(
        handler,
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        authenticator=handler.record_credentials,
        auth_require_tls=False,
    )
    server.start()
    yield server
    server.stop()


@pytest.fixture
def send_mail(settings, smtp_server):
    def send_mail(to="erin@example.com", body="Hello\n", **overrides):
        smtp_fields = {
            "smtp_host": smtp_server.hostname,
            "smtp_port": smtp_server.port,
            "smtp_security": "none",
            "smtp_from_address": "baton@example.com",
        }
        mail_sender = create_mail_sender(
            Settings(**settings.model_dump(exclude_unset=True) | smtp_fields | overrides)
        )
        mail_sender.send_mail(Mail(to, "Join your team", body))
        return message_from_bytes(smtp_server.handler.envelopes[-1].content, policy=policy.default)

    return send_mail


def test_message_has_sender_recipient_and_subject(send_mail):
    message = send_mail(to="erin@example.com")

    headers = (message["From"], message["To"], message["Subject"])
    assert headers == ("Baton <baton@example.com>", "erin@example.com", "Join your team")


def test_long_link_and_non_ascii_text_arrive_intact(send_mail):
    line = f"Zoë 咖啡 https://baton.example.com/join?token={'a' * 100}"

    assert send_mail(body=line).get_content().strip() == line


@pytest.mark.parametrize(
    "address",
    ["zoë@example.com", "o'neil+chat@example.com"],
)
def test_unusual_address_is_only_recipient(send_mail, smtp_server, address):
    send_mail(to=address)

    assert smtp_server.handler.envelopes[0].rcpt_tos == [address]


def test_configured_credentials_are_used(send_mail, smtp_server):
    send_mail(smtp_username="baton", smtp_password="secret")

    assert smtp_server.handler.credentials == (b"baton", b"secret")


def test_server_without_starttls_is_refused(send_mail):
    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_mail(smtp_security="starttls")


@pytest.mark.parametrize(
    ("address", "expected_error"),
    [
        ("unknown@example.com", MailRejectedError),
        ("busy@example.com", aiosmtplib.SMTPRecipientsRefused),
    ],
)
def test_only_permanent_refusal_is_rejection(send_mail, address, expected_error):
    with pytest.raises(expected_error):
        send_mail(to=address)


def test_smtp_host_requires_from_address(send_mail):
    with pytest.raises(ValidationError, match="smtp_from_address"):
        send_mail(smtp_from_address=None)
