"""The entry point of the simulator."""

from http import HTTPStatus
from uuid import UUID

import httpx2
from fastapi import FastAPI, Response

from baton.core.server import serve_app
from dev.server.config import API_URL, SIMULATOR_PORT
from dev.server.context import create_dev_context, create_local_client
from dev.server.sample_shop import create_shop_router
from dev.server.seed.accounts import IsolatedWorkspace, create_isolated_workspace
from dev.server.seed.long_history import extend_history
from dev.server.seed.scripts import load_scripts
from dev.simulator.app import create_simulator_app, reset_simulator_state


def create_dev_simulator_app() -> FastAPI:
    context = create_dev_context()
    app = create_simulator_app()
    server_client = create_local_client(API_URL)
    reset_simulator_state(app, server_client)
    app.include_router(create_shop_router(context))

    @app.get("/api-health")
    def get_api_health() -> Response:
        """Lets a test runner wait for the simulator and the API with one URL."""
        try:
            return Response(status_code=server_client.get("/health").status_code)
        except httpx2.ConnectError:
            return Response(status_code=HTTPStatus.SERVICE_UNAVAILABLE)

    @app.get("/sample-customers")
    def get_sample_names_by_phone() -> dict[str, str]:
        return {item.phone: item.name for item in load_scripts() if item.phone and item.name}

    @app.post("/workspaces")
    def create_workspace() -> IsolatedWorkspace:
        with context.database.begin() as session:
            workspace = create_isolated_workspace(session, context.settings)
        app.state.whatsapp.phone_number_ids.add(workspace.phone_number_id)
        return workspace

    @app.post("/conversations/{conversation_id}/history")
    def add_history(conversation_id: UUID, message_count: int) -> None:
        with context.database.begin() as session:
            extend_history(session, conversation_id, message_count)

    return app


def serve_simulator() -> None:
    serve_app(create_dev_simulator_app(), "127.0.0.1", SIMULATOR_PORT)


if __name__ == "__main__":
    serve_simulator()
