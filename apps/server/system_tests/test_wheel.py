"""Installs the wheel outside the checkout, and runs its `baton` commands against the simulator."""

import os
import subprocess
import sys
import zipfile
from types import SimpleNamespace
from uuid import uuid4

import pytest

from dev.server.config import REPOSITORY_DIRECTORY
from dev.server.context import create_local_client
from dev.server.processes import ChildProcess, find_free_port, wait_until, wait_until_serving
from dev.simulator.app import reset_simulator_state
from dev.simulator.whatsapp import account

CREDENTIALS = {"email": "erin@example.com", "password": "a long password"}
CREATE_WORKSPACE_ARGUMENTS = [
    "create-workspace",
    "--name=Northside Cycles",
    "--admin-name=Erin Walsh",
    f"--admin-email={CREDENTIALS['email']}",
    f"--admin-password={CREDENTIALS['password']}",
    f"--whatsapp-phone-number-id={account.PHONE_NUMBER_ID}",
    f"--whatsapp-business-account-id={account.BUSINESS_ACCOUNT_ID}",
    f"--whatsapp-access-token={account.ACCESS_TOKEN}",
]

pytestmark = pytest.mark.timeout(600)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=REPOSITORY_DIRECTORY / "apps" / "server", check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def baton_path(wheel_path, tmp_path_factory):
    environment_directory = tmp_path_factory.mktemp("environment")
    subprocess.run([sys.executable, "-m", "venv", environment_directory], check=True)
    subprocess.run(
        [environment_directory / "bin/pip", "install", "--quiet", wheel_path], check=True
    )
    return str(environment_directory / "bin/baton")


@pytest.fixture
def deployment(baton_path, database_url, simulator_app, serve_in_thread, tmp_path):
    api_port = find_free_port()
    api_url = f"http://127.0.0.1:{api_port}"
    reset_simulator_state(simulator_app, create_local_client(api_url))
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": uuid4().hex,
        "PUBLIC_URL": api_url,
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "WHATSAPP_APP_SECRET": account.APP_SECRET,
        "WHATSAPP_API_URL": f"http://127.0.0.1:{serve_in_thread(simulator_app)}/graph",
    }
    for arguments in (["migrate"], CREATE_WORKSPACE_ARGUMENTS):
        subprocess.run(
            [baton_path, *arguments], env=os.environ | environment, cwd=tmp_path, check=True
        )
    process_options = (environment, tmp_path / "baton.log", tmp_path)
    with (
        ChildProcess([baton_path, "serve", f"--port={api_port}"], *process_options) as server,
        ChildProcess([baton_path, "worker"], *process_options) as worker,
        create_local_client(api_url) as api,
    ):
        wait_until_serving(f"{api_url}/health/ready")
        token = api.post("/auth/login", json=CREDENTIALS).json()["token"]
        api.headers["Authorization"] = f"Bearer {token}"
        yield SimpleNamespace(
            api=api, server=server, worker=worker, whatsapp=simulator_app.state.whatsapp
        )


@pytest.fixture
def answered_conversation_id(deployment):
    deployment.api.patch("/workspace", json={"assistant_knowledge": "When are you open?\nFrom 9."})
    content = {"type": "text", "text": {"body": "When are you open?"}}
    deployment.whatsapp.post_customer_message(
        account.PHONE_NUMBER_ID, "+447700900123", "Priya", content
    )
    wait_until(lambda: deployment.whatsapp.accepted_messages, "the assistant replied")
    return deployment.api.get("/conversations").json()["items"][0]["id"]


def test_wheel_contains_only_baton_package(wheel_path):
    directory_names = {name.split("/")[0] for name in zipfile.ZipFile(wheel_path).namelist()}

    assert {name for name in directory_names if not name.endswith(".dist-info")} == {"baton"}


def test_assistant_and_agent_replies_reach_customer(deployment, answered_conversation_id):
    path = f"/conversations/{answered_conversation_id}"
    sent_messages = deployment.whatsapp.accepted_messages

    deployment.api.post(f"{path}/take-over")
    deployment.api.post(f"{path}/messages", json={"id": str(uuid4()), "type": "text", "body": "Hi"})

    wait_until(lambda: len(sent_messages) == 2, "the agent's reply was sent")
    assert [message.body["text"]["body"] for message in sent_messages] == ["From 9.", "Hi"]


def test_widget_script_is_served(deployment):
    assert "attachShadow" in deployment.api.get("/widget.js").text


def test_worker_exits_cleanly_on_sigterm(deployment, answered_conversation_id):
    deployment.worker.process.terminate()

    assert deployment.worker.process.wait(timeout=30) == 0
