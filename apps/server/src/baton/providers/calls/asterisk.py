"""Places calls through the Asterisk REST Interface (ARI)."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from urllib.parse import urlencode

import httpx2
from websockets.exceptions import WebSocketException
from websockets.headers import build_authorization_basic
from websockets.sync.client import ClientConnection, connect

from baton.core.phones import normalize_phone
from baton.core.settings import Settings
from baton.providers.calls.asterisk_events import build_channel_id, parse_leg_event
from baton.providers.calls.interface import (
    RING_TIMEOUT_SECONDS,
    STREAM_IDLE_INTERVAL_SECONDS,
    CallLeg,
    CallProviderError,
    LegEventStream,
    LegStatus,
)

REQUEST_TIMEOUT_SECONDS = 5


class AsteriskCallProvider:
    def __init__(self, http_client: httpx2.Client, url: str, settings: Settings) -> None:
        self._http_client = http_client
        self._url = url.rstrip("/")
        self._settings = settings
        authorization = build_authorization_basic(
            settings.asterisk_username, settings.asterisk_password.get_secret_value()
        )
        self._headers = {"Authorization": authorization}

    def dial_agent(self, provider_call_id: str, phone: str) -> None:
        self._originate_channel(provider_call_id, CallLeg.AGENT, phone)

    def dial_customer(self, provider_call_id: str, phone: str) -> None:
        # Starts the ringback tone. It fails if the agent has hung up, so nobody is dialed.
        agent_channel_id = build_channel_id(provider_call_id, CallLeg.AGENT)
        self._send_request("POST", f"/channels/{agent_channel_id}/ring")
        self._originate_channel(provider_call_id, CallLeg.CUSTOMER, phone)

    def bridge_call(self, provider_call_id: str) -> None:
        bridge_id = build_bridge_id(provider_call_id)
        agent_channel_id = build_channel_id(provider_call_id, CallLeg.AGENT)
        channel_ids = ",".join(build_channel_id(provider_call_id, leg) for leg in CallLeg)
        self._send_request("DELETE", f"/channels/{agent_channel_id}/ring")
        bridge_params = {"type": "mixing", "bridgeId": bridge_id}
        self._send_request("POST", "/bridges", bridge_params, allowed_status=HTTPStatus.CONFLICT)
        self._send_request("POST", f"/bridges/{bridge_id}/addChannel", {"channel": channel_ids})

    def end_call(self, provider_call_id: str) -> None:
        paths = [f"/channels/{build_channel_id(provider_call_id, leg)}" for leg in CallLeg]
        for path in [*paths, f"/bridges/{build_bridge_id(provider_call_id)}"]:
            self._send_request("DELETE", path, allowed_status=HTTPStatus.NOT_FOUND)

    def get_leg_status(self, provider_call_id: str, leg: CallLeg) -> LegStatus:
        path = f"/channels/{build_channel_id(provider_call_id, leg)}"
        response = self._send_request("GET", path, allowed_status=HTTPStatus.NOT_FOUND)
        if response.status_code == HTTPStatus.NOT_FOUND:
            return LegStatus.ENDED
        return LegStatus.ANSWERED if response.json()["state"] == "Up" else LegStatus.RINGING

    @contextmanager
    def open_event_stream(self) -> Iterator[LegEventStream]:
        query = urlencode({"app": self._settings.asterisk_application})
        url = f"ws{self._url.removeprefix('http')}/events?{query}"
        try:
            with connect(url, additional_headers=self._headers, proxy=None) as socket:
                yield read_leg_events(socket)
        except (OSError, WebSocketException) as error:
            raise CallProviderError(f"GET /events raised {error}") from error

    def _originate_channel(self, provider_call_id: str, leg: CallLeg, phone: str) -> None:
        # Any character outside E.164 could change the endpoint's context or trunk.
        try:
            number = normalize_phone(phone)
        except ValueError as error:
            raise CallProviderError(f"phone of leg={leg} is not dialable: {error}") from error
        params = {
            "endpoint": self._settings.asterisk_endpoint_template.replace("{number}", number),
            "app": self._settings.asterisk_application,
            "appArgs": f"{leg},{provider_call_id}",
            "channelId": build_channel_id(provider_call_id, leg),
            "callerId": self._settings.asterisk_caller_id,
            "timeout": str(RING_TIMEOUT_SECONDS),
            "formats": "ulaw",
        }
        self._send_request("POST", "/channels", params)

    def _send_request(
        self,
        method: str,
        path: str,
        params: dict[str, str] | None = None,
        allowed_status: HTTPStatus | None = None,
    ) -> httpx2.Response:
        try:
            response = self._http_client.request(
                method,
                self._url + path,
                params=params,
                headers=self._headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx2.RequestError as error:
            raise CallProviderError(f"{method} {path} raised {error!r}") from error
        if not response.is_success and response.status_code != allowed_status:
            raise CallProviderError(f"{method} {path} returned status_code={response.status_code}")
        return response


def create_call_provider(settings: Settings) -> AsteriskCallProvider | None:
    if settings.asterisk_url is None:
        return None
    return AsteriskCallProvider(httpx2.Client(trust_env=False), settings.asterisk_url, settings)


def build_bridge_id(provider_call_id: str) -> str:
    return f"{provider_call_id}-bridge"


def read_leg_events(socket: ClientConnection) -> LegEventStream:
    while True:
        try:
            yield parse_leg_event(socket.recv(timeout=STREAM_IDLE_INTERVAL_SECONDS))
        except TimeoutError:
            yield None
