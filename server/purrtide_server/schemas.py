"""The base class and field types of all request and response bodies."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_TIMESTAMP = 253_402_300_799_999  # The last millisecond of the year 9999.

Timestamp = Annotated[
    int, Field(ge=0, le=MAX_TIMESTAMP, description="Milliseconds since the Unix epoch.")
]


class RequestSchema(BaseModel):
    """Accepts camelCase keys only, with no unknown fields and no type coercion."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)


class ResponseSchema(BaseModel):
    """Is constructed with snake_case arguments and serialized with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def to_timestamp(moment: datetime) -> int:
    return round(moment.timestamp() * 1000)
