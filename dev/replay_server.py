"""A stand-in for sign-in and the realtime socket, for the app's tests. It has no database.

Prints its HTTP and WebSocket URLs as one JSON line, and runs until its standard input closes.

    POST /auth/login   Signs in admin@example.com; noworkspace@example.com gets 403
    POST /events       Replays the `events` array to every connected socket
    POST /disconnect   Closes every socket
"""

import json
import sys
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from threading import Thread
from typing import Any

from websockets import ConnectionClosed, Request, Response
from websockets.sync.server import ServerConnection, serve

from dev.server.seed.logins import PASSWORD

LOGIN_RESPONSE = json.loads((Path(__file__).parent / "replay_login.json").read_text())

connections: set[ServerConnection] = set()


def build_login_response(email: str, password: str) -> tuple[HTTPStatus, dict[str, Any]]:
    if (email, password) == (LOGIN_RESPONSE["member"]["email"], PASSWORD):
        return HTTPStatus.OK, LOGIN_RESPONSE
    if (email, password) == ("noworkspace@example.com", PASSWORD):
        return HTTPStatus.FORBIDDEN, {"code": "no_workspace", "message": "", "details": {}}
    return HTTPStatus.UNAUTHORIZED, {"code": "invalid_credentials", "message": "", "details": {}}


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])) or "null")
        if self.path == "/auth/login":
            self.send_json(*build_login_response(body["email"], body["password"]))
            return
        for connection in list(connections):
            if self.path == "/disconnect":
                connection.close()
            elif self.path == "/events":
                for event in body["events"]:
                    connection.send(json.dumps(event))
        self.send_json(HTTPStatus.OK, {})

    def send_json(self, status: HTTPStatus, body: dict[str, Any]) -> None:
        self.send_response_only(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


def authenticate_socket(connection: ServerConnection, request: Request) -> Response | None:
    if request.headers.get("Authorization") != f"Bearer {LOGIN_RESPONSE['token']}":
        return connection.respond(HTTPStatus.UNAUTHORIZED, "bearer token is invalid")
    return None


def handle_socket(connection: ServerConnection) -> None:
    connections.add(connection)
    try:
        for _heartbeat in connection:
            connection.send(json.dumps({"type": "heartbeat"}))
    except ConnectionClosed:
        pass
    finally:
        connections.discard(connection)


def main() -> None:
    http_server = ThreadingHTTPServer(("127.0.0.1", 0), RequestHandler)
    socket_server = serve(handle_socket, "127.0.0.1", 0, process_request=authenticate_socket)
    Thread(target=http_server.serve_forever, daemon=True).start()
    Thread(target=socket_server.serve_forever, daemon=True).start()
    urls = {
        "httpUrl": f"http://127.0.0.1:{http_server.server_port}",
        "socketUrl": f"ws://127.0.0.1:{socket_server.socket.getsockname()[1]}",
    }
    print(json.dumps(urls), flush=True)
    sys.stdin.read()
    socket_server.shutdown()


if __name__ == "__main__":
    main()
