from collections.abc import Iterator
from contextlib import contextmanager

from fastapi.testclient import TestClient
from httpx2 import Response
from starlette.testclient import WebSocketTestSession

from tests.support.records import Json, create_record_set


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


class Device:
    """An API client that holds a token and a cursor, as the app does."""

    def __init__(self, client: TestClient, credentials: Json) -> None:
        self.client = client
        self.id: str = credentials["deviceId"]
        self.token: str = credentials["token"]
        self.cursor: str | None = None

    def send(self, method: str, path: str, body: Json | None = None) -> Response:
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, json=body, headers=headers)

    def send_push(self, **records: object) -> Response:
        body = {"cursor": self.cursor, "records": create_record_set(**records)}
        return self.send("POST", "/v1/records", body)

    def send_pull(self, limit: int = 1000) -> Response:
        cursor_parameter = f"&cursor={self.cursor}" if self.cursor else ""
        return self.send("GET", f"/v1/records?limit={limit}{cursor_parameter}")

    def push(self, **records: object) -> Json:
        return self._store_cursor(self.send_push(**records))

    def pull_page(self, limit: int = 1000) -> Json:
        return self._store_cursor(self.send_pull(limit))

    def pull(self) -> Json:
        return self.pull_page()["records"]

    def list_devices(self) -> list[Json]:
        return self.send("GET", "/v1/devices").raise_for_status().json()["devices"]

    def unlink(self, device: "Device") -> Response:
        return self.send("DELETE", f"/v1/devices/{device.id}")

    def delete_cloud_copy(self) -> Response:
        return self.send("DELETE", "/v1/cloud-copy")

    def create_link_code(self) -> str:
        return self.send("POST", "/v1/link-codes").raise_for_status().json()["code"]

    def link_device(self) -> "Device":
        response = redeem_code(self.client, self.create_link_code())
        return Device(self.client, response.raise_for_status().json())

    @contextmanager
    def open_socket(self) -> Iterator[WebSocketTestSession]:
        with self.client.websocket_connect("/v1/live") as socket:
            socket.send_json({"type": "authenticate", "token": self.token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket

    def _store_cursor(self, response: Response) -> Json:
        body = response.raise_for_status().json()
        self.cursor = body["cursor"]
        return body


def send_registration(client: TestClient) -> Response:
    return client.post("/v1/devices", json={"kind": "phone"})


def register_device(client: TestClient) -> Device:
    return Device(client, send_registration(client).raise_for_status().json())


def redeem_code(client: TestClient, code: str) -> Response:
    return client.post("/v1/link-codes/redeem", json={"code": code, "kind": "tablet"})
