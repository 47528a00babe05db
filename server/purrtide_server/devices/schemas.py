from typing import Literal
from uuid import UUID

from pydantic import Field

from purrtide_server.schemas import RequestSchema, ResponseSchema, Timestamp

DeviceKind = Literal["phone", "tablet", "desktop"]


class RegistrationRequest(RequestSchema):
    kind: DeviceKind


class Credentials(ResponseSchema):
    device_id: UUID
    token: str = Field(description="The bearer token. It is valid until it is revoked.")


class LinkedDevice(ResponseSchema):
    id: UUID
    kind: DeviceKind
    linked_at: Timestamp
    last_synced_at: Timestamp | None
    current: bool = Field(description="Whether this device sent the request.")


class DeviceList(ResponseSchema):
    devices: list[LinkedDevice]
