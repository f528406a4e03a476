"""The request and response types of the Cloud API's media endpoints."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel


@dataclass(frozen=True)
class OutboundFile:
    path: Path
    name: str
    mime: str


class UploadResponseBody(BaseModel):
    id: str


class MediaLocation(BaseModel):
    # Expires after 5 minutes.
    url: str
    # Hexadecimal or base64.
    sha256: str
