import json

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.device import Device, get_error
from tests.support.records import (
    Json,
    create_cat,
    create_feeling,
    create_letter,
    create_pattern,
    create_record_set,
    create_session,
)

INVALID_RECORDS = {
    "empty name": {"cat": create_cat(name="")},
    "21 code points": {"cat": create_cat(name="🐈" * 21)},
    "NUL in a name": {"cat": create_cat(name="a\x00")},
    "lone surrogate in a name": {"cat": create_cat(name="a\ud83d")},
    "unknown breed": {"cat": create_cat(breed="lion")},
    "negative timestamp": {"cat": create_cat(updatedAt=-1)},
    "timestamp after 9999": {"cat": create_cat(updatedAt=253_402_300_800_000)},
    "timestamp as a string": {"cat": create_cat(updatedAt="1000")},
    "timestamp as NaN": {"cat": create_cat(updatedAt=float("nan"))},
    "snake_case key": {"cat": create_cat(updated_at=1000)},
    "lone surrogate in a key": {"cat": create_cat(**{"\ud83d": 1})},
    "inhale of 1 second": {"patterns": [create_pattern(inhale=1)]},
    "hold of 11 seconds": {"patterns": [create_pattern(hold2=11)]},
    "upper-case id": {"sessions": [create_session(id="ABCDEF00-0000-4000-8000-000000000001")]},
    "duration of 3601 seconds": {"sessions": [create_session(durationSec=3601)]},
    "offset of 1081 minutes": {"sessions": [create_session(utcOffsetMinutes=1081)]},
    "callId": {"sessions": [create_session(callId=None)]},
    "savedToHealth": {"sessions": [create_session(savedToHealth=False)]},
    "unknown feeling": {"feelings": [create_feeling(value="great")]},
    "month 13": {"letters": [create_letter(weekStart="2027-13-01")]},
    "2002 UTF-16 code units": {"letters": [create_letter(text="🐈" * 1001)]},
    "NUL in a letter": {"letters": [create_letter(text="a\x00")]},
    "lone surrogate in a hash": {"letters": [create_letter(sourceHash="\udc00")]},
    "calls": {"calls": []},
    "callSettings": {"callSettings": {}},
}


def post_json(client: TestClient, path: str, content: str | bytes, token: str = "") -> Response:
    """Sends `content` as is. The client's own encoder refuses lone surrogates and NaN."""
    headers = {"Content-Type": "application/json", "Authorization": f"Bearer {token}"}
    return client.post(path, content=content, headers=headers)


@pytest.mark.parametrize("records", INVALID_RECORDS.values(), ids=INVALID_RECORDS)
def test_rejects_an_invalid_record(client: TestClient, phone: Device, records: Json) -> None:
    content = json.dumps({"cursor": None, "records": create_record_set(**records)})

    response = post_json(client, "/v1/records", content, phone.token)

    assert get_error(response) == (422, "invalidRequest")


def test_accepts_a_name_of_20_code_points(phone: Device) -> None:
    assert phone.send_push(cat=create_cat(name="🐈" * 20)).status_code == 200


def test_stores_nothing_of_a_partly_invalid_push(phone: Device, tablet: Device) -> None:
    phone.send_push(sessions=[create_session(1), create_session(2, durationSec=-1)])

    assert tablet.pull() == create_record_set()


def test_names_the_invalid_field(phone: Device) -> None:
    response = phone.send_push(sessions=[create_session(durationSec=-1)])

    assert response.json()["message"] == (
        "body.records.sessions.0.durationSec: Input should be greater than or equal to 0"
    )


def test_does_not_echo_a_token_from_the_body(client: TestClient, phone: Device) -> None:
    response = client.post("/v1/devices", json={"kind": phone.token})

    assert response.status_code == 422
    assert phone.token not in response.text


@pytest.mark.parametrize(
    "content",
    [
        "",
        "{",
        "null",
        b"\xff\xfe\xfd",
        "[" * 100_000,
        "9" * 5000,
        r'{"code":"\ud83d","kind":"phone"}',
    ],
    ids=["empty", "truncated", "null", "not UTF-8", "deep", "long integer", "lone surrogate"],
)
def test_rejects_a_malformed_body(client: TestClient, content: str | bytes) -> None:
    response = post_json(client, "/v1/link-codes/redeem", content)

    assert get_error(response) == (422, "invalidRequest")


@pytest.mark.parametrize(
    "query", ["cursor=abc", "cursor=-1.0", f"cursor={'9' * 19}.0", "limit=0", "limit=1001"]
)
def test_rejects_an_invalid_pull_parameter(phone: Device, query: str) -> None:
    assert get_error(phone.send("GET", f"/v1/records?{query}")) == (422, "invalidRequest")


def test_rejects_a_malformed_device_id(phone: Device) -> None:
    assert get_error(phone.send("DELETE", "/v1/devices/%00")) == (422, "invalidRequest")


def test_unknown_path_has_an_error_code(client: TestClient) -> None:
    assert get_error(client.get("/v1/calls")) == (404, "notFound")


def test_unknown_method_has_an_error_code(client: TestClient) -> None:
    assert get_error(client.put("/v1/records")) == (405, "methodNotAllowed")
