import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx2

from baton.providers.calls.interface import (
    CallLeg,
    CallProviderError,
    LegEvent,
    LegEventStream,
    LegStatus,
)
from dev.simulator.calls import STEP_SECONDS, LegReport

POLL_INTERVAL_SECONDS = 0.25


class FakeCallProvider:
    """Places calls on the simulator's phone network."""

    def __init__(self, simulator_client: httpx2.Client) -> None:
        self._simulator_client = simulator_client

    def dial_agent(self, provider_call_id: str, phone: str) -> None:
        self._dial_leg(provider_call_id, CallLeg.AGENT, phone)

    def dial_customer(self, provider_call_id: str, phone: str) -> None:
        # The call stays in `agent_answered` until this method returns.
        time.sleep(STEP_SECONDS)
        self._dial_leg(provider_call_id, CallLeg.CUSTOMER, phone)

    def bridge_call(self, provider_call_id: str) -> None:
        for leg in CallLeg:
            if (status := self.get_leg_status(provider_call_id, leg)) is not LegStatus.ANSWERED:
                raise CallProviderError(f"cannot bridge leg={leg} with status={status}")

    def end_call(self, provider_call_id: str) -> None:
        for leg in CallLeg:
            self._send_request("DELETE", f"/calls/legs/{provider_call_id}/{leg}")

    def get_leg_status(self, provider_call_id: str, leg: CallLeg) -> LegStatus:
        return self._fetch_statuses().get((provider_call_id, leg), LegStatus.ENDED)

    @contextmanager
    def open_event_stream(self) -> Iterator[LegEventStream]:
        yield self._poll_changes(self._fetch_statuses())

    def _poll_changes(self, statuses: dict[tuple[str, CallLeg], LegStatus]) -> LegEventStream:
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            previous_statuses, statuses = statuses, self._fetch_statuses()
            for key, status in statuses.items():
                if status is not previous_statuses.get(key):
                    yield LegEvent(*key, status)
            yield None

    def _fetch_statuses(self) -> dict[tuple[str, CallLeg], LegStatus]:
        reports = map(LegReport.model_validate, self._send_request("GET", "/calls/legs"))
        return {(report.provider_call_id, report.leg): report.status for report in reports}

    def _dial_leg(self, provider_call_id: str, leg: CallLeg, phone: str) -> None:
        body = {"provider_call_id": provider_call_id, "leg": leg, "phone": phone}
        self._send_request("POST", "/calls/legs", body)

    def _send_request(self, method: str, path: str, body: dict[str, str] | None = None) -> Any:
        try:
            return self._simulator_client.request(method, path, json=body).raise_for_status().json()
        except httpx2.HTTPError as error:
            raise CallProviderError(f"{method} {path} raised {error!r}") from error
