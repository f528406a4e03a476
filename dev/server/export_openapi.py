import json

from baton.app import create_app
from dev.server.config import REPOSITORY_DIRECTORY
from dev.server.context import create_dev_context

if __name__ == "__main__":
    document = create_app(create_dev_context()).openapi()
    output_path = REPOSITORY_DIRECTORY / "apps" / "server" / "openapi.json"
    output_path.write_text(json.dumps(document, indent=2) + "\n")
