from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

ASSET_DIRECTORY = Path(__file__).parent / "assets"

router = APIRouter(include_in_schema=False)


@router.get("/page-assets/{file_name}")
def get_page_asset(file_name: Literal["styles.css", "geist.woff2", "logo.svg"]) -> FileResponse:
    return FileResponse(ASSET_DIRECTORY / file_name, headers={"Cache-Control": "max-age=3600"})
