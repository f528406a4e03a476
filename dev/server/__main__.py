"""Prepares the dev database, then runs the API, the worker and the simulator."""

import os
import shutil
import subprocess
import sys
from threading import Thread
from typing import Annotated

import typer

from baton.core.migrations import migrate_database
from baton.core.signals import install_stop_signal_handler
from dev.server.config import API_URL, SIMULATOR_URL, get_database_url
from dev.server.context import create_dev_context
from dev.server.databases import create_database_if_absent, drop_database
from dev.server.seed.logins import LOGIN_DESCRIPTIONS, PASSWORD
from dev.server.seed.sample_data import seed_database_once
from dev.server.simulator import serve_simulator

PROCESS_MODULES = ["dev.server.api", "dev.server.worker"]


def print_addresses() -> None:
    print(f"\nAPI        {API_URL}\nSimulator  {SIMULATOR_URL} (write as a customer)")
    print(f"\nTest logins, all with the password {PASSWORD}")
    for email, description in LOGIN_DESCRIPTIONS.items():
        print(f"  {email:<25}{description}", flush=True)


def terminate_processes(processes: list[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()


def run_simulator(processes: list[subprocess.Popen[bytes]]) -> None:
    try:
        serve_simulator()
    finally:
        terminate_processes(processes)


def run_processes() -> None:
    """Run until a signal arrives or one component exits, then stop the others."""
    processes = [subprocess.Popen([sys.executable, "-m", module]) for module in PROCESS_MODULES]
    # Ctrl-C stops all processes at once. In a thread, the simulator serves until its callers exit.
    Thread(target=run_simulator, args=[processes], daemon=True).start()
    install_stop_signal_handler()
    try:
        os.wait()
        sys.exit(1)
    finally:
        terminate_processes(processes)
        for process in processes:
            process.wait()


def main(reset: Annotated[bool, typer.Option(help="Delete all data first.")] = False) -> None:
    context = create_dev_context()
    database_url = get_database_url()
    if reset:
        drop_database(database_url)
        shutil.rmtree(context.settings.media_directory, ignore_errors=True)
    create_database_if_absent(database_url)
    migrate_database(database_url)
    seed_database_once(context)
    print_addresses()
    run_processes()


typer.run(main)
