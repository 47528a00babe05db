"""Factories for records in their JSON form."""

from typing import Any
from uuid import UUID

Json = dict[str, Any]


def create_id(index: int) -> str:
    return str(UUID(int=index))


def create_cat(**overrides: object) -> Json:
    return {
        "id": create_id(9001),
        "name": "Miso",
        "breed": "ginger",
        "cushion": "sage",
        "room": "seaside",
        "purrAfterBreath": True,
        "createdAt": 1000,
        "updatedAt": 1000,
        **overrides,
    }


def create_pattern(**overrides: object) -> Json:
    return {
        "id": create_id(9002),
        "name": "Slow tide",
        "inhale": 4,
        "hold": 0,
        "exhale": 8,
        "hold2": 1,
        "builtIn": False,
        "deleted": False,
        "updatedAt": 1000,
        **overrides,
    }


def create_session(index: int = 1, **overrides: object) -> Json:
    return {
        "id": create_id(index),
        "kind": "threeBreaths",
        "quickPreset": None,
        "patternId": create_id(9002),
        "startedAt": 1_799_658_000_000,
        "utcOffsetMinutes": 60,
        "durationSec": 30,
        "completed": True,
        "source": "home",
        "updatedAt": 1000,
        **overrides,
    }


def create_feeling(index: int = 1, **overrides: object) -> Json:
    return {
        "sessionId": create_id(index),
        "value": "softer",
        "at": 1_799_658_040_000,
        "updatedAt": 1000,
        **overrides,
    }


def create_letter(**overrides: object) -> Json:
    return {
        "weekStart": "2027-01-04",
        "text": "A soft week.\n\nYou came back to me.",
        "full": True,
        "sourceHash": "5f2a",
        "updatedAt": 1000,
        **overrides,
    }


def create_record_set(**records: object) -> Json:
    return {"cat": None, "patterns": [], "sessions": [], "feelings": [], "letters": [], **records}
