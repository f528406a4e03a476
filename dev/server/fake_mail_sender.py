from dataclasses import asdict

import httpx2

from baton.providers.mail.interface import Mail


class FakeMailSender:
    """Records mail in the simulator."""

    def __init__(self, simulator_client: httpx2.Client) -> None:
        self._simulator_client = simulator_client

    def send_mail(self, mail: Mail) -> None:
        self._simulator_client.post("/mail", json=asdict(mail)).raise_for_status()
