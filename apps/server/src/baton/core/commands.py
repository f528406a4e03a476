"""Shared parts of the `baton` commands."""

from typing import NoReturn

import typer
from pydantic import ValidationError

from baton.core.context import AppContext, create_context
from baton.core.logs import configure_logging
from baton.core.settings import Settings
from baton.providers.registry import create_providers


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"invalid environment variables: {'; '.join(problems)}")


def load_context() -> AppContext:
    settings = load_settings()
    configure_logging("info")
    return create_context(settings, create_providers(settings))
