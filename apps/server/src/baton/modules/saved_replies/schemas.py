import unicodedata
from uuid import UUID

from pydantic import Field, field_validator

from baton.core.schemas import RequestModel, ResponseModel
from baton.modules.messages.schemas import MAX_TEXT_LENGTH

MAX_SHORTCUT_LENGTH = 30


class SavedReplyRequest(RequestModel):
    shortcut: str = Field(
        max_length=MAX_SHORTCUT_LENGTH,
        pattern=r"^/?[^\s/]+$",
        description="One word. It is stored in lower case, without a leading slash.",
    )
    body: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)

    @field_validator("shortcut")
    @classmethod
    def normalize_shortcut(cls, shortcut: str) -> str:
        return unicodedata.normalize("NFC", shortcut.removeprefix("/").lower())


class SavedReplyResponse(ResponseModel):
    id: UUID
    shortcut: str
    body: str


class SavedReplyPage(ResponseModel):
    items: list[SavedReplyResponse]
    next_cursor: None = None
