import pytest
from typer.testing import CliRunner

from baton.cli import cli

CREATE_WORKSPACE_ARGUMENTS = [
    "create-workspace",
    "--name=Northside Cycles",
    "--admin-name=Erin Walsh",
    "--admin-email=Erin@Example.com",
    "--admin-password=a long password",
]


@pytest.fixture
def run_command(database, database_url, tmp_path):
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "k" * 32,
        "PUBLIC_URL": "https://baton.example.com",
        "MEDIA_DIRECTORY": str(tmp_path),
    }
    return lambda arguments, **overrides: CliRunner().invoke(
        cli, arguments, env=environment | overrides
    )


def test_created_admin_signs_in_to_workspace_with_whatsapp_number(run_command, client):
    whatsapp_arguments = [
        "--whatsapp-phone-number-id=101",
        "--whatsapp-business-account-id=202",
        "--whatsapp-access-token=token",
    ]
    run_command(CREATE_WORKSPACE_ARGUMENTS + whatsapp_arguments)

    response = client.post(
        "/auth/login", json={"email": "erin@example.com", "password": "a long password"}
    )

    assert response.json()["workspace"]["whatsapp_phone_number_id"] == "101"


def test_create_workspace_names_duplicate_email(run_command):
    run_command(CREATE_WORKSPACE_ARGUMENTS)

    result = run_command(CREATE_WORKSPACE_ARGUMENTS)

    assert result.exit_code == 1
    assert "admin_email=erin@example.com" in result.output


@pytest.mark.parametrize("command", ["migrate", "serve", "worker"])
def test_command_refuses_to_start_without_secret_key(run_command, command):
    result = run_command([command], SECRET_KEY=None)

    assert result.exit_code == 1
    assert "SECRET_KEY" in result.output


def test_reset_password_sets_password(run_command, submit_credentials):
    run_command(["reset-password", "--email=Agent@Example.com"], NEW_PASSWORD="a new password")

    assert submit_credentials("agent@example.com", "a new password").status_code == 200


def test_reset_password_revokes_sessions(run_command, agent_api):
    run_command(["reset-password", "--email=agent@example.com"], NEW_PASSWORD="a new password")

    assert agent_api.get("/me").status_code == 401


def test_reset_password_names_unknown_email(run_command):
    result = run_command(
        ["reset-password", "--email=nobody@example.com"], NEW_PASSWORD="a new password"
    )

    assert result.exit_code == 1
    assert "email=nobody@example.com" in result.output
