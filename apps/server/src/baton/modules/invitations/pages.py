from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from baton.core.client_address import ClientAddress
from baton.core.context import DatabaseDependency
from baton.modules.accounts.errors import InvalidCredentialsError
from baton.modules.invitations.acceptance import accept_invitation, verify_or_build_user
from baton.modules.invitations.errors import AlreadyMemberError
from baton.modules.invitations.links import INVITATION_PAGE_PATH, lock_linked_invitation
from baton.modules.invitations.schemas import AcceptanceForm
from baton.modules.link_pages.forms import FormText, describe_form_errors
from baton.modules.link_pages.rendering import render_page
from baton.modules.link_pages.route import LinkPageRoute

WRONG_PASSWORD_MESSAGE = (
    "Enter the password of your Baton account, or reset it with “Forgot password?” in the app"
)
ALREADY_MEMBER_MESSAGE = (
    "This account is already in a workspace. Ask its admin to remove you, then try again"
)

router = APIRouter(route_class=LinkPageRoute, include_in_schema=False)


@router.get(INVITATION_PAGE_PATH)
def show_invitation_form(database: DatabaseDependency, token: str = "") -> HTMLResponse:
    with database.begin() as session:
        invitation = lock_linked_invitation(session, token)
    return render_page("invitation", invitation=invitation, errors={})


@router.post(INVITATION_PAGE_PATH)
def submit_invitation_form(
    database: DatabaseDependency,
    client_address: ClientAddress,
    token: str = "",
    display_name: FormText = "",
    password: FormText = "",
    password_confirmation: FormText = "",
) -> HTMLResponse:
    with database.begin() as session:
        invitation = lock_linked_invitation(session, token)
    try:
        form = AcceptanceForm(
            display_name=display_name,
            password=password,
            password_confirmation=password_confirmation,
        )
        user = verify_or_build_user(database, invitation.email, form.password, client_address)
        accept_invitation(database, token, user, form.display_name)
    except ValidationError as error:
        errors = describe_form_errors(error)
    except InvalidCredentialsError:
        errors = {"password": WRONG_PASSWORD_MESSAGE}
    except AlreadyMemberError:
        errors = {"email": ALREADY_MEMBER_MESSAGE}
    else:
        heading = f"You’ve joined {invitation.workspace.name}"
        return render_page("completed", heading=heading, email=invitation.email)
    return render_page(
        "invitation",
        HTTPStatus.UNPROCESSABLE_ENTITY,
        invitation=invitation,
        display_name=display_name,
        errors=errors,
    )
