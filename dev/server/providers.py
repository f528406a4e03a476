import httpx2

from baton.core.settings import Settings
from baton.providers.assistant.built_in import BuiltInAssistant
from baton.providers.push.gorush import create_push_sender
from baton.providers.registry import Providers
from baton.providers.whatsapp.cloud_api import CloudApiClient
from dev.server.fake_assistant import FakeAssistant
from dev.server.fake_call_provider import FakeCallProvider
from dev.server.fake_mail_sender import FakeMailSender


def create_dev_providers(settings: Settings, simulator_client: httpx2.Client) -> Providers:
    """Connect every provider to the simulator, which is the base URL of `simulator_client`."""
    return Providers(
        whatsapp=CloudApiClient(simulator_client, settings.whatsapp_api_url),
        assistant=FakeAssistant(simulator_client, BuiltInAssistant()),
        call_provider=FakeCallProvider(simulator_client),
        push_sender=create_push_sender(settings, simulator_client),
        mail_sender=FakeMailSender(simulator_client),
    )
