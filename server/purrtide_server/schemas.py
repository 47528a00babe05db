"""The base class and field types of all request and response bodies."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

MAX_TIMESTAMP = 253_402_300_799_999  # The last millisecond of the year 9999.
MAX_FIELD_COUNT = 32

Timestamp = Annotated[
    int, Field(ge=0, le=MAX_TIMESTAMP, description="Milliseconds since the Unix epoch.")
]


class RequestSchema(BaseModel):
    """Accepts camelCase keys only, with no unknown fields and no type coercion."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        """Fails early: one error for each unknown field of a large body would block the worker."""
        if isinstance(value, dict) and len(value) > MAX_FIELD_COUNT:
            raise ValueError(f"expected at most {MAX_FIELD_COUNT} fields")
        return value


class ResponseSchema(BaseModel):
    """Is constructed with snake_case arguments and serialized with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def to_timestamp(moment: datetime) -> int:
    return round(moment.timestamp() * 1000)
