"""Anonymous, forged and revoked requests to each endpoint that takes a token."""

import jwt
import pytest
from fastapi.testclient import TestClient

from purrtide_server.openapi import create_openapi_document
from tests.support.device import Device, get_error, register_device
from tests.support.records import Json, create_id, create_record_set
from tests.support.workers import Workers

PROTECTED_REQUESTS = [
    ("GET", "/v1/devices", None),
    ("DELETE", f"/v1/devices/{create_id(1)}", None),
    ("POST", "/v1/link-codes", None),
    ("POST", "/v1/records", {"cursor": None, "records": create_record_set()}),
    ("GET", "/v1/records", None),
    ("DELETE", "/v1/cloud-copy", None),
]

for_each_protected_request = pytest.mark.parametrize(("method", "path", "body"), PROTECTED_REQUESTS)


def test_only_four_operations_take_no_token() -> None:
    paths = create_openapi_document()["paths"].values()

    operation_ids = {
        operation["operationId"]
        for path in paths
        for operation in path.values()
        if "security" not in operation
    }

    assert operation_ids == {"getHealth", "registerDevice", "redeemLinkCode", "reportStatistics"}


@for_each_protected_request
def test_rejects_an_anonymous_request(
    client: TestClient, method: str, path: str, body: Json | None
) -> None:
    assert get_error(client.request(method, path, json=body)) == (401, "unauthorized")


@for_each_protected_request
def test_rejects_an_unlinked_device(
    phone: Device, tablet: Device, method: str, path: str, body: Json | None
) -> None:
    phone.unlink(tablet)

    assert get_error(tablet.send(method, path, body)) == (410, "deviceUnlinked")


@for_each_protected_request
def test_rejects_a_device_of_a_deleted_cloud_copy(
    phone: Device, tablet: Device, method: str, path: str, body: Json | None
) -> None:
    phone.delete_cloud_copy()

    assert get_error(tablet.send(method, path, body)) == (410, "cloudCopyDeleted")


def test_rejects_a_token_signed_with_another_key(workers: Workers, client: TestClient) -> None:
    device = register_device(workers.start(signing_key="another-signing-key-0123456789abcdef"))
    device.client = client

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_rejects_an_unsigned_token(phone: Device) -> None:
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    phone.token = jwt.encode(claims, None, "none")

    assert get_error(phone.send_pull()) == (401, "unauthorized")


@pytest.mark.parametrize(
    "token",
    [b"x", b"a.b.c", b"\xc3\xa9.\xc3\xa9.\xc3\xa9", b"W1tb" * 2000 + b".e30.e30"],
    ids=["one segment", "invalid base64", "not ASCII", "deeply nested header"],
)
def test_rejects_a_malformed_token(client: TestClient, token: bytes) -> None:
    response = client.get("/v1/devices", headers={b"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "unauthorized")


def test_ignores_a_token_in_the_url(client: TestClient, phone: Device) -> None:
    response = client.get("/v1/devices", params={"token": phone.token})

    assert get_error(response) == (401, "unauthorized")
