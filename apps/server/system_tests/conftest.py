from threading import Thread
from uuid import uuid4

import pytest
import uvicorn

from dev.server.config import get_database_url
from dev.server.databases import create_database_if_absent, drop_database
from dev.server.processes import find_free_port, wait_until
from dev.simulator.app import create_simulator_app


@pytest.fixture
def database_url():
    url = get_database_url(f"baton_system_test_{uuid4().hex[:12]}")
    create_database_if_absent(url)
    yield url
    drop_database(url)


@pytest.fixture
def simulator_app():
    return create_simulator_app()


@pytest.fixture
def serve_in_thread():
    """Serves an ASGI app on loopback and returns its port."""
    servers = []

    def serve_in_thread(app):
        server = uvicorn.Server(uvicorn.Config(app, port=find_free_port(), log_level="critical"))
        servers.append(server)
        Thread(target=server.run, daemon=True).start()
        wait_until(lambda: server.started, "the simulator started")
        return server.config.port

    yield serve_in_thread
    for server in servers:
        server.should_exit = True
