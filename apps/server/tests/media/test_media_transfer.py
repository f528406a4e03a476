from base64 import b64encode
from hashlib import sha256
from unittest.mock import Mock

import httpx2
import pytest

from baton.providers.whatsapp.cloud_api import CloudApiClient
from baton.providers.whatsapp.interface import WhatsAppCredentials, WhatsAppRejectedError

CREDENTIALS = WhatsAppCredentials("100", "200", "access-token")
CONTENT = b"file content"
DIGEST = sha256(CONTENT)


def create_client(media_url, checksum=None):
    """Return a client whose API names `media_url`, and the mock that receives its requests."""
    location = {"url": media_url, "sha256": checksum or DIGEST.hexdigest()}
    handle_request = Mock(
        side_effect=[httpx2.Response(200, json=location), httpx2.Response(200, content=CONTENT)]
    )
    http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    return CloudApiClient(http_client, "https://graph.test", ["media.test"]), handle_request


@pytest.mark.parametrize("checksum", [DIGEST.hexdigest(), b64encode(DIGEST.digest()).decode()])
def test_file_is_downloaded_from_a_configured_host(tmp_path, checksum):
    client, _ = create_client("https://media.test/file", checksum)

    client.download_media(CREDENTIALS, "300", tmp_path / "content")

    assert (tmp_path / "content").read_bytes() == CONTENT


@pytest.mark.parametrize(
    "media_url",
    ["https://other.test/file", "http://media.test/file", "https://media.test.other.test/file"],
)
def test_token_is_not_sent_to_another_host_or_without_tls(tmp_path, media_url):
    client, handle_request = create_client(media_url)

    with pytest.raises(WhatsAppRejectedError):
        client.download_media(CREDENTIALS, "300", tmp_path / "content")

    assert handle_request.call_count == 1
