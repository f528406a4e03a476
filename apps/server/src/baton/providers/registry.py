from dataclasses import dataclass

import httpx2

from baton.core.settings import Settings
from baton.providers.assistant.factory import create_assistant
from baton.providers.assistant.interface import Assistant
from baton.providers.calls.asterisk import create_call_provider
from baton.providers.calls.interface import CallProvider
from baton.providers.mail.interface import MailSender
from baton.providers.mail.smtp import create_mail_sender
from baton.providers.push.gorush import GATEWAY_TIMEOUT_SECONDS, create_push_sender
from baton.providers.push.interface import PushSender
from baton.providers.whatsapp.cloud_api import REQUEST_TIMEOUT, CloudApiClient
from baton.providers.whatsapp.interface import WhatsAppClient


@dataclass(frozen=True)
class Providers:
    """The adapters for external services. `None` means that the service is not configured."""

    whatsapp: WhatsAppClient
    assistant: Assistant
    push_sender: PushSender | None = None
    mail_sender: MailSender | None = None
    call_provider: CallProvider | None = None


def create_providers(settings: Settings) -> Providers:
    return Providers(
        whatsapp=CloudApiClient(
            httpx2.Client(timeout=REQUEST_TIMEOUT),
            settings.whatsapp_api_url,
            settings.whatsapp_media_hosts,
        ),
        call_provider=create_call_provider(settings),
        push_sender=create_push_sender(settings, httpx2.Client(timeout=GATEWAY_TIMEOUT_SECONDS)),
        mail_sender=create_mail_sender(settings),
        assistant=create_assistant(settings),
    )
