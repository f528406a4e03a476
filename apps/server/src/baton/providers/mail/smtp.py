from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from baton.core.settings import Settings
from baton.providers.mail.interface import Mail, MailRejectedError, MailSender

COMMAND_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._sender = Address("Baton", addr_spec=settings.smtp_from_address)

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            aiosmtplib.send_sync(
                self._build_message(mail),
                recipients=[mail.to],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=COMMAND_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code >= MIN_PERMANENT_REPLY_CODE:
                raise MailRejectedError(f"RCPT TO returned reply_code={reply_code}") from error
            raise

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message


def create_mail_sender(settings: Settings) -> MailSender | None:
    return SmtpMailSender(settings) if settings.smtp_host else None
