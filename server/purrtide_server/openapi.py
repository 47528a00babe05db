"""Prints the OpenAPI document. Usage: python -m purrtide_server.openapi"""

import json
import sys
from typing import Any

from purrtide_server.app import create_api
from purrtide_server.live.schemas import LiveClientMessage, LiveServerMessage


def create_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI has no WebSocket operations, but the app needs the types of the messages.
    for message in (LiveClientMessage, LiveServerMessage):
        document["components"]["schemas"][message.__name__] = message.model_json_schema()
    return document


if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_openapi_document(), indent=2) + "\n")
