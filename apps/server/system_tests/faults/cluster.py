"""Two API processes and two workers, and the faults that can be injected into them."""

import sys
from contextlib import ExitStack

import psycopg
import redis

from dev.server.processes import ChildProcess, find_free_port, wait_until_serving


class Cluster(ExitStack):
    def __init__(self, database_url, broker, simulator_port, log_directory):
        super().__init__()
        self.database_url = database_url
        self._log_directory = log_directory
        self.broker_url = self._start_redis() if broker == "redis" else ""
        self._environment = {
            "DATABASE_URL": database_url,
            "BROKER_URL": self.broker_url,
            "SIMULATOR_PORT": str(simulator_port),
            "API_HOST": "127.0.0.1",
        }
        api_ports = [find_free_port(), find_free_port()]
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.apis = [self._start_module("api", API_PORT=str(port)) for port in api_ports]
        self.workers = [self._start_module("worker"), self._start_module("worker")]

    def _start_redis(self):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        self.enter_context(ChildProcess(command, {}, self._log_directory / "redis.log"))
        return f"redis://127.0.0.1:{port}"

    def _start_module(self, name, **environment):
        command = [sys.executable, "-m", f"dev.server.{name}"]
        log_path = self._log_directory / f"{name}.log"
        return self.enter_context(ChildProcess(command, self._environment | environment, log_path))

    def wait_until_ready(self):
        for url in self.api_urls:
            wait_until_serving(f"{url}/health")

    def execute_sql(self, statement):
        with psycopg.connect(
            self.database_url, row_factory=psycopg.rows.namedtuple_row
        ) as connection:
            return connection.execute(statement).fetchall()

    def drop_database_connections(self):
        self.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )

    def empty_broker(self):
        if self.broker_url:
            with redis.from_url(self.broker_url) as client:
                client.flushall()
        else:
            self.execute_sql("SELECT pgmq.purge_queue(queue_name) FROM pgmq.meta")
