"""The dev entry point of the worker."""

import httpx2

from baton.worker import run_worker
from dev.server.config import SIMULATOR_URL
from dev.server.context import create_dev_context

CONNECT_RETRY_COUNT = 8


def wait_for_simulator() -> None:
    """The worker calls the simulator at startup, to sync templates and to listen for calls."""
    transport = httpx2.HTTPTransport(retries=CONNECT_RETRY_COUNT)
    with httpx2.Client(transport=transport, timeout=None, trust_env=False) as client:
        client.get(SIMULATOR_URL)


if __name__ == "__main__":
    wait_for_simulator()
    run_worker(create_dev_context)
