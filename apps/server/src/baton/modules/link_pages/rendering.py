"""Renders the pages that invitation and password reset links open."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from baton.modules.auth.passwords import MIN_PASSWORD_LENGTH

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # The URL contains the link's token.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

environment = Environment(loader=PackageLoader("baton.modules.link_pages"), autoescape=True)
environment.globals["min_password_length"] = MIN_PASSWORD_LENGTH


def render_page(
    page_name: str, status: HTTPStatus = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    markup = environment.get_template(f"{page_name}.html.jinja").render(variables)
    return HTMLResponse(markup, status, PAGE_HEADERS)
