"""Starts the dev entry points on free loopback ports, for system tests and benchmarks."""

import sys
from contextlib import ExitStack
from pathlib import Path

from dev.server.processes import ChildProcess, find_free_port, wait_until_serving


class ProcessCluster(ExitStack):
    """Kills its processes on exit."""

    def __init__(self, database_url: str, simulator_port: int, log_directory: Path) -> None:
        super().__init__()
        self.database_url = database_url
        self.simulator_port = simulator_port
        self.broker_url = ""
        self.log_level = "warning"
        self.api_ports: list[int] = []
        self.apis: list[ChildProcess] = []
        self.workers: list[ChildProcess] = []
        self._log_directory = log_directory

    @property
    def api_urls(self) -> list[str]:
        return [f"http://127.0.0.1:{port}" for port in self.api_ports]

    def start_redis(self) -> None:
        """Processes that start afterwards use it as their broker."""
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        self.enter_context(ChildProcess(command, {}, self._log_directory / "redis.log"))
        self.broker_url = f"redis://127.0.0.1:{port}"

    def start_api(self) -> None:
        self.api_ports.append(find_free_port())
        self.apis.append(self._start_module("api", API_PORT=str(self.api_ports[-1])))

    def start_worker(self) -> None:
        self.workers.append(self._start_module("worker"))

    def start_simulator(self) -> None:
        """Its webhooks go to the first API process."""
        self._start_module("simulator", API_PORT=str(self.api_ports[0]))
        wait_until_serving(f"http://127.0.0.1:{self.simulator_port}")

    def wait_until_ready(self) -> None:
        for url in self.api_urls:
            wait_until_serving(f"{url}/health")

    def _start_module(self, name: str, **variables: str) -> ChildProcess:
        environment = {
            "DATABASE_URL": self.database_url,
            "BROKER_URL": self.broker_url,
            "SIMULATOR_PORT": str(self.simulator_port),
            "API_HOST": "127.0.0.1",
            "LOG_LEVEL": self.log_level,
            **variables,
        }
        command = [sys.executable, "-m", f"dev.server.{name}"]
        log_path = self._log_directory / f"{name}.log"
        return self.enter_context(ChildProcess(command, environment, log_path))
