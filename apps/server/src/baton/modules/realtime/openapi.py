from functools import reduce
from operator import or_

from fastapi import FastAPI
from pydantic import RootModel, create_model

from baton.modules.realtime.definitions import load_event_definitions
from baton.modules.realtime.schemas import HeartbeatCommand, HeartbeatEvent


def describe_socket_protocol(app: FastAPI) -> None:
    """Add the frames of `/ws` to the OpenAPI file, which has no notation for WebSockets."""
    schemas = [definition.schema for definition in load_event_definitions().values()]
    event_union = reduce(or_, schemas, HeartbeatEvent)
    event_model = create_model("RealtimeEvent", __base__=RootModel, root=(event_union, ...))

    @app.webhooks.post("ws", response_model=event_model)
    def exchange_socket_frames(command: HeartbeatCommand) -> None:
        """The client sends the request body as a frame; the server sends the response body."""
