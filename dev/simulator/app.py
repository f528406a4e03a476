from pathlib import Path

import httpx2
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dev.simulator import assistant, calls, mail, push
from dev.simulator.whatsapp import account_api, controls, graph_api, media_api, media_controls
from dev.simulator.whatsapp.state import FakeWhatsApp

PAGE_DIRECTORY = Path(__file__).parent / "page"


def create_simulator_app() -> FastAPI:
    app = FastAPI(title="Baton simulator", docs_url=None, redoc_url=None)
    app.include_router(account_api.router)
    app.include_router(assistant.router)
    app.include_router(calls.router)
    app.include_router(media_api.router)
    app.include_router(media_controls.router)
    app.include_router(controls.router)
    app.include_router(graph_api.router)
    app.include_router(mail.router)
    app.include_router(push.router)
    app.exception_handler(graph_api.GraphApiError)(graph_api.handle_graph_api_error)
    app.router.default = StaticFiles(directory=PAGE_DIRECTORY, html=True)
    return app


def reset_simulator_state(app: FastAPI, server_client: httpx2.Client) -> None:
    """`server_client` has the Baton API as its base URL."""
    app.state.assistant_behavior = assistant.AssistantBehavior()
    app.state.mail = []
    app.state.push_gateway = push.FakePushGateway()
    app.state.phone_network = calls.FakePhoneNetwork()
    app.state.whatsapp = FakeWhatsApp(server_client)
