from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from baton.core.context import DatabaseDependency
from baton.modules.link_pages.forms import FormText, PasswordForm, describe_form_errors
from baton.modules.link_pages.rendering import render_page
from baton.modules.link_pages.route import LinkPageRoute
from baton.modules.password_resets.service import (
    RESET_PAGE_PATH,
    complete_password_reset,
    get_linked_user,
)

router = APIRouter(route_class=LinkPageRoute, include_in_schema=False)


@router.get(RESET_PAGE_PATH)
def show_reset_form(database: DatabaseDependency, token: str = "") -> HTMLResponse:
    with database.begin() as session:
        user = get_linked_user(session, token)
    return render_page("password_reset", email=user.email, errors={})


@router.post(RESET_PAGE_PATH)
def submit_reset_form(
    database: DatabaseDependency,
    token: str = "",
    password: FormText = "",
    password_confirmation: FormText = "",
) -> HTMLResponse:
    with database.begin() as session:
        user = get_linked_user(session, token)
    try:
        form = PasswordForm(password=password, password_confirmation=password_confirmation)
    except ValidationError as error:
        errors = describe_form_errors(error)
        return render_page(
            "password_reset", HTTPStatus.UNPROCESSABLE_ENTITY, email=user.email, errors=errors
        )
    complete_password_reset(database, token, user.id, form.password)
    return render_page("completed", heading="Password changed", email=user.email)
