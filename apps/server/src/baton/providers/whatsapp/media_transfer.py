from base64 import b64encode
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from hashlib import sha256
from pathlib import Path

import httpx2
import structlog
from pydantic import ValidationError

from baton.providers.whatsapp.interface import WhatsAppOutcomeUnknownError, WhatsAppRejectedError

# The API answers an upload only after it has processed the whole file.
UPLOAD_TIMEOUT = httpx2.Timeout(120, connect=5)

logger = structlog.get_logger()


@contextmanager
def treat_unknown_outcome_as_retryable() -> Iterator[None]:
    """Unlike a send, a media transfer is safe to repeat."""
    try:
        yield
    except (WhatsAppOutcomeUnknownError, httpx2.HTTPError, ValidationError) as error:
        raise WhatsAppRejectedError(None, is_retryable=True) from error


def require_trusted_url(media_url: str, api_url: str, media_hosts: Collection[str]) -> None:
    """A download carries the access token, so it goes only to the API or to `media_hosts`."""
    url, api = httpx2.URL(media_url), httpx2.URL(api_url)
    is_api_origin = (url.scheme, url.netloc) == (api.scheme, api.netloc)
    is_media_host = url.scheme == "https" and url.host in media_hosts
    if not (is_api_origin or is_media_host):
        logger.error("media_host_not_allowed", host=url.host, media_hosts=media_hosts)
        raise WhatsAppRejectedError(None, is_retryable=False)


def write_verified_body(response: httpx2.Response, expected_sha256: str, output_path: Path) -> None:
    digest = sha256()
    with output_path.open("wb") as output_file:
        for chunk in response.raise_for_status().iter_bytes():
            digest.update(chunk)
            output_file.write(chunk)
    if expected_sha256 not in (digest.hexdigest(), b64encode(digest.digest()).decode()):
        logger.warning("media_checksum_mismatch", expected_sha256=expected_sha256)
        raise WhatsAppRejectedError(None, is_retryable=True)
