from pydantic import Field

from purrtide_server.devices.schemas import Credentials, DeviceKind
from purrtide_server.records.schemas import Cat
from purrtide_server.schemas import RequestSchema, ResponseSchema


class IssuedLinkCode(ResponseSchema):
    code: str = Field(description="8 upper-case letters and digits, without 0, 1, I, L and O.")
    expires_in_seconds: int


class RedemptionRequest(RequestSchema):
    code: str = Field(max_length=64, description="Letter case, spaces and dashes are ignored.")
    kind: DeviceKind


class Redemption(Credentials):
    cat: Cat | None = Field(description="The group's cat, or null if none was pushed yet.")
