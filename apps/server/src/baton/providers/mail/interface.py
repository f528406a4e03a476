from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class MailRejectedError(Exception):
    """The mail server refused the recipient permanently."""


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Send `mail`. A retry can succeed after any error but `MailRejectedError`."""
