from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from baton.core.commands import describe_validation_error, exit_with_error, load_context
from baton.modules.workspaces import service
from baton.modules.workspaces.credentials import set_whatsapp_credentials
from baton.modules.workspaces.schemas import NewWorkspace
from baton.providers.whatsapp.interface import WhatsAppCredentials

commands = typer.Typer()


@commands.command()
def create_workspace(
    name: Annotated[str, typer.Option()],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    admin_password: Annotated[
        str,
        typer.Option(
            envvar="ADMIN_PASSWORD", prompt=True, hide_input=True, confirmation_prompt=True
        ),
    ],
    whatsapp_phone_number_id: int | None = None,
    whatsapp_business_account_id: int | None = None,
    whatsapp_access_token: Annotated[str, typer.Option(envvar="WHATSAPP_ACCESS_TOKEN")] = "",
) -> None:
    """Create a workspace with its first admin and, optionally, its WhatsApp credentials."""
    whatsapp_options = [
        whatsapp_phone_number_id,
        whatsapp_business_account_id,
        whatsapp_access_token,
    ]
    if any(whatsapp_options) and not all(whatsapp_options):
        exit_with_error("pass all three --whatsapp-* options or none of them")
    try:
        request = NewWorkspace(
            name=name, admin_name=admin_name, admin_email=admin_email, admin_password=admin_password
        )
    except ValidationError as error:
        exit_with_error(describe_validation_error(error))

    context = load_context()
    try:
        with context.database.begin() as session:
            workspace = service.create_workspace(session, request)
            if all(whatsapp_options):
                credentials = WhatsAppCredentials(
                    phone_number_id=str(whatsapp_phone_number_id),
                    business_account_id=str(whatsapp_business_account_id),
                    access_token=whatsapp_access_token.strip(),
                )
                set_whatsapp_credentials(context.settings, workspace, credentials)
    except IntegrityError:
        exit_with_error(
            f"admin_email={request.admin_email} or "
            f"whatsapp_phone_number_id={whatsapp_phone_number_id} is already in use"
        )
    typer.echo(f"Created workspace {workspace.id} with admin {request.admin_email}")
