from typing import Literal

from purrtide_server.schemas import RequestSchema, ResponseSchema

Topic = Literal["recordsChanged", "devicesChanged"]
ServerMessageType = Literal["ready", "heartbeat", Topic]


class LiveClientMessage(RequestSchema):
    """The first and only message that a client sends on the WebSocket at /v1/live."""

    type: Literal["authenticate"]
    token: str


class LiveServerMessage(ResponseSchema):
    """A message that the server sends on the WebSocket at /v1/live."""

    type: ServerMessageType
