"""Serves the files that `npm run build:widget` writes. Each is 404 until then."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

SCRIPT_MAX_AGE_SECONDS = 300
FONT_MAX_AGE_SECONDS = 30 * 24 * 3600

static_files = StaticFiles(directory=Path(__file__).parent / "static", check_dir=False)
router = APIRouter(include_in_schema=False)


async def build_asset_response(request: Request, file_name: str, max_age_seconds: int) -> Response:
    response = await static_files.get_response(file_name, request.scope)
    response.headers["Cache-Control"] = f"public, max-age={max_age_seconds}"
    # A page with a Cross-Origin-Embedder-Policy blocks resources that lack this header.
    response.headers["Cross-Origin-Resource-Policy"] = "cross-origin"
    return response


@router.get("/widget.js")
async def get_widget_script(request: Request) -> Response:
    return await build_asset_response(request, "widget.js", SCRIPT_MAX_AGE_SECONDS)


@router.get("/widget/geist.woff2")
async def get_widget_font(request: Request) -> Response:
    return await build_asset_response(request, "geist.woff2", FONT_MAX_AGE_SECONDS)
