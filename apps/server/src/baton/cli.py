from typing import Annotated

import typer
from fastapi import FastAPI

from baton.app import create_app
from baton.core.commands import load_context, load_settings
from baton.core.discovery import import_module_files
from baton.core.migrations import migrate_database
from baton.core.server import serve_app
from baton.worker import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def create_production_app() -> FastAPI:
    return create_app(load_context())


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(load_settings().database_url)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    process_count: Annotated[int, typer.Option("--processes", min=1)] = 1,
) -> None:
    """Serve the HTTP API and its sockets."""
    load_settings()
    serve_app(f"{__name__}:{create_production_app.__name__}", host, port, process_count)


@cli.command("worker")
def start_worker() -> None:
    """Run background jobs: assistant replies, delivery, push and scheduled work."""
    load_settings()
    run_worker(load_context)


for module in import_module_files("commands"):
    cli.add_typer(module.commands)
