from dataclasses import asdict

import httpx2

from baton.core.settings import Settings
from baton.providers.assistant.built_in import BuiltInAssistant
from baton.providers.push.interface import Push
from baton.providers.registry import Providers
from baton.providers.whatsapp.cloud_api import CloudApiClient
from dev.server.fake_assistant import FakeAssistant
from dev.server.fake_call_provider import FakeCallProvider


class RecordingPushSender:
    def __init__(self, simulator_client: httpx2.Client) -> None:
        self._simulator_client = simulator_client

    def send_push(self, push: Push) -> None:
        self._simulator_client.post("/pushes", json=asdict(push)).raise_for_status()


def create_dev_providers(settings: Settings, simulator_client: httpx2.Client) -> Providers:
    """Connect every provider to the simulator, which is the base URL of `simulator_client`."""
    return Providers(
        whatsapp=CloudApiClient(simulator_client, settings.whatsapp_api_url),
        assistant=FakeAssistant(simulator_client, BuiltInAssistant()),
        call_provider=FakeCallProvider(simulator_client),
        push_sender=RecordingPushSender(simulator_client),
    )
