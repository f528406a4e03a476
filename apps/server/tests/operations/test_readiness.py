def test_migrated_server_is_ready(client):
    assert client.get("/health/ready").status_code == 200


def test_unwritable_media_directory_is_named_in_readiness(client, settings):
    settings.media_directory.write_text("a file, not a directory")

    response = client.get("/health/ready")

    assert (response.status_code, response.json()["details"]) == (
        503,
        {"failed_checks": ["media_directory"]},
    )
