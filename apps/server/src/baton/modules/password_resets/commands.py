from typing import Annotated

import typer
from pydantic import ValidationError

from baton.core.commands import describe_validation_error, exit_with_error, load_context
from baton.modules.accounts.credentials import find_user, lock_user, replace_password
from baton.modules.auth.passwords import hash_password
from baton.modules.password_resets.schemas import NewCredentials

commands = typer.Typer()


@commands.command()
def reset_password(
    email: Annotated[str, typer.Option()],
    password: Annotated[
        str,
        typer.Option(envvar="NEW_PASSWORD", prompt=True, hide_input=True, confirmation_prompt=True),
    ],
) -> None:
    """Set an account's password and sign it out on every phone."""
    try:
        credentials = NewCredentials(email=email, password=password)
    except ValidationError as error:
        exit_with_error(describe_validation_error(error))

    password_hash = hash_password(credentials.password)
    with load_context().database.begin() as session:
        user = find_user(session, credentials.email)
        if user is None:
            exit_with_error(f"email={credentials.email} has no account")
        replace_password(session, lock_user(session, user.id), password_hash)
    typer.echo(f"Changed the password of {credentials.email}")
