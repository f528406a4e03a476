import pytest
from fastapi.staticfiles import StaticFiles

from baton.modules.widget import asset_router

SCRIPT = "console.log('widget');" * 100


@pytest.fixture
def script_path(tmp_path, monkeypatch):
    monkeypatch.setattr(asset_router, "static_files", StaticFiles(directory=tmp_path))
    return tmp_path / "widget.js"


def test_script_tag_names_server_and_workspace(admin_api, settings, team):
    assert admin_api.get("/channels/web").json()["script_tag"] == (
        f'<script src="{settings.public_url}/widget.js" '
        f'data-workspace-id="{team.workspace.id}" async></script>'
    )


def test_script_is_served_compressed(client, script_path):
    script_path.write_text(SCRIPT)

    response = client.get("/widget.js")

    assert (response.headers["Content-Encoding"], response.text) == ("gzip", SCRIPT)


def test_unchanged_script_is_not_sent_again(client, script_path):
    script_path.write_text(SCRIPT)
    etag = client.get("/widget.js").headers["ETag"]

    assert client.get("/widget.js", headers={"If-None-Match": etag}).status_code == 304


def test_script_is_not_found_before_build(client, script_path):
    assert client.get("/widget.js").status_code == 404
