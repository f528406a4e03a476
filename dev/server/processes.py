"""Child processes for system tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import httpx2

from dev.server.config import REPOSITORY_DIRECTORY

POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = 60
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timeout_seconds={timeout_seconds} elapsed before {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_until_serving(url: str) -> None:
    def is_serving() -> bool:
        try:
            return httpx2.get(url, trust_env=False).is_success
        except httpx2.TransportError:
            return False

    wait_until(is_serving, f"url={url} responded")


@dataclass
class ChildProcess:
    """A process with its descendants. As a context manager it is started, then killed."""

    command: list[str]
    environment: dict[str, str]
    log_path: Path
    working_directory: Path = REPOSITORY_DIRECTORY
    process: subprocess.Popen[bytes] = field(init=False)

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                env=os.environ | self.environment,
                cwd=self.working_directory,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )

    def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
