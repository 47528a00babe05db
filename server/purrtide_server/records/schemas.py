"""The synced records. Bounds and enums mirror the app's schemas in src/lib/records."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from purrtide_server.schemas import RequestSchema, ResponseSchema, Timestamp

MAX_BATCH_SIZE = 1000
MAX_UTC_OFFSET_MINUTES = 18 * 60
WITHOUT_NUL = r"^[^\x00]*$"  # PostgreSQL cannot store NUL. Pydantic rejects lone surrogates.


def limit_utf16_length(max_length: int) -> AfterValidator:
    """Limits a string as JavaScript's `length` does, so that the app accepts what it pulls."""

    def check_length(value: str) -> str:
        if len(value.encode("utf-16-le")) // 2 > max_length:
            raise ValueError(f"expected at most {max_length} UTF-16 code units")
        return value

    return AfterValidator(check_length)


RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
DateKey = Annotated[str, Field(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$")]
Name = Annotated[str, Field(min_length=1, max_length=20, pattern=WITHOUT_NUL)]
BreathSeconds = Annotated[int, Field(ge=2, le=10)]
HoldSeconds = Annotated[int, Field(ge=0, le=10)]
EncodedCursor = Annotated[
    str,
    Field(
        pattern=r"^[0-9]{1,18}\.[0-9]{1,18}$",
        description="Opaque. Send the cursor of the latest push or pull response.",
    ),
]


class Cat(RequestSchema):
    id: RecordId
    name: Name
    breed: Literal["ginger", "grey", "tuxedo", "calico", "siamese", "black"]
    cushion: Literal["sage", "mustard", "terracotta", "plum"]
    room: Literal["seaside", "library", "greenhouse", "winter"]
    purr_after_breath: bool
    created_at: Timestamp
    updated_at: Timestamp


class Pattern(RequestSchema):
    id: RecordId
    name: Name
    inhale: BreathSeconds
    hold: HoldSeconds
    exhale: BreathSeconds
    hold2: HoldSeconds
    built_in: bool
    deleted: bool
    updated_at: Timestamp


class Session(RequestSchema):
    id: RecordId
    kind: Literal["threeBreaths", "quick", "windDown"]
    quick_preset: Literal["beforeCall", "cantSleep", "screenBreak", "betweenTasks"] | None
    pattern_id: RecordId
    started_at: Timestamp
    utc_offset_minutes: int = Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    duration_sec: int = Field(ge=0, le=3600)
    completed: bool
    source: Literal["call", "home", "widget", "voice", "shortcut", "actionButton"]
    updated_at: Timestamp


class Feeling(RequestSchema):
    session_id: RecordId
    value: Literal["tight", "same", "softer"]
    at: Timestamp
    updated_at: Timestamp


class Letter(RequestSchema):
    week_start: DateKey
    text: Annotated[str, Field(min_length=1, pattern=WITHOUT_NUL), limit_utf16_length(2000)]
    full: bool
    source_hash: Annotated[str, Field(pattern=WITHOUT_NUL), limit_utf16_length(64)]
    updated_at: Timestamp


class RecordSet(RequestSchema):
    cat: Cat | None
    patterns: list[Pattern] = Field(max_length=MAX_BATCH_SIZE, fail_fast=True)
    sessions: list[Session] = Field(max_length=MAX_BATCH_SIZE, fail_fast=True)
    feelings: list[Feeling] = Field(max_length=MAX_BATCH_SIZE, fail_fast=True)
    letters: list[Letter] = Field(max_length=MAX_BATCH_SIZE, fail_fast=True)


class PushRequest(RequestSchema):
    cursor: EncodedCursor | None
    records: RecordSet


class PushResult(ResponseSchema):
    cursor: EncodedCursor
    has_more: bool = Field(description="Whether there are changes to pull after `cursor`.")


class PullPage(PushResult):
    records: RecordSet
