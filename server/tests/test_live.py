import logging

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from starlette.testclient import WebSocketTestSession

from tests.support.database import Database
from tests.support.device import Device
from tests.support.records import create_cat
from tests.support.workers import Workers


def receive_close(socket: WebSocketTestSession) -> tuple[int, str]:
    with pytest.raises(WebSocketDisconnect) as disconnection:
        socket.receive_json()
    return disconnection.value.code, disconnection.value.reason


def test_announces_a_push_on_another_worker(
    phone: Device, tablet: Device, workers: Workers
) -> None:
    tablet.client = workers.start()

    with tablet.open_socket() as socket:
        phone.push(cat=create_cat())

        assert socket.receive_json() == {"type": "recordsChanged"}


def test_announces_a_linked_device(phone: Device) -> None:
    with phone.open_socket() as socket:
        phone.link_device()

        assert socket.receive_json() == {"type": "devicesChanged"}


def test_does_not_announce_a_push_to_its_sender(phone: Device) -> None:
    with phone.open_socket() as socket:
        phone.push(cat=create_cat())
        phone.link_device()

        assert socket.receive_json() == {"type": "devicesChanged"}


def test_does_not_announce_a_push_that_changes_nothing(
    phone: Device, tablet: Device, workers: Workers
) -> None:
    phone.push(cat=create_cat())
    tablet.client = workers.start()

    with tablet.open_socket() as socket:
        phone.push(cat=create_cat())
        phone.link_device()

        assert socket.receive_json() == {"type": "devicesChanged"}


def test_sends_heartbeats(phone: Device, workers: Workers) -> None:
    phone.client = workers.start(socket_heartbeat_seconds=0.01)

    with phone.open_socket() as socket:
        assert [socket.receive_json(), socket.receive_json()] == [{"type": "heartbeat"}] * 2


def test_unlink_closes_an_open_socket(phone: Device, tablet: Device, workers: Workers) -> None:
    tablet.client = workers.start()

    with tablet.open_socket() as socket:
        phone.unlink(tablet)

        assert receive_close(socket) == (4410, "deviceUnlinked")


def test_deleting_the_cloud_copy_closes_an_open_socket(phone: Device) -> None:
    with phone.open_socket() as socket:
        phone.delete_cloud_copy()

        assert receive_close(socket) == (4410, "cloudCopyDeleted")


def test_rejects_a_revoked_token(client: TestClient, phone: Device) -> None:
    phone.unlink(phone)

    with client.websocket_connect("/v1/live") as socket:
        socket.send_json({"type": "authenticate", "token": phone.token})

        assert receive_close(socket) == (4410, "deviceUnlinked")


@pytest.mark.parametrize(
    "text", ['{"type":"authenticate","token":"x"}', '{"type":"authenticate"}', "[]", "{", ""]
)
def test_rejects_an_invalid_first_message(client: TestClient, text: str) -> None:
    with client.websocket_connect("/v1/live") as socket:
        socket.send_text(text)

        assert receive_close(socket) == (4401, "unauthorized")


def test_rejects_a_binary_first_message(client: TestClient) -> None:
    with client.websocket_connect("/v1/live") as socket:
        socket.send_bytes(b"\x00")

        assert receive_close(socket) == (4401, "unauthorized")


def test_closes_an_anonymous_socket_after_the_timeout(workers: Workers) -> None:
    client = workers.start(socket_authentication_seconds=0.01)

    with client.websocket_connect("/v1/live") as socket:
        assert receive_close(socket) == (4401, "unauthorized")


def test_asks_for_a_retry_during_an_outage(
    client: TestClient, phone: Device, database: Database
) -> None:
    with database.simulate_outage(), client.websocket_connect("/v1/live") as socket:
        socket.send_json({"type": "authenticate", "token": phone.token})

        assert receive_close(socket) == (1013, "databaseUnavailable")


def test_announces_all_topics_after_an_outage(phone: Device, database: Database) -> None:
    with phone.open_socket() as socket:
        with database.simulate_outage():
            pass

        assert [socket.receive_json(), socket.receive_json()] == [
            {"type": "devicesChanged"},
            {"type": "recordsChanged"},
        ]


def test_closes_a_socket_whose_revocation_was_not_notified(
    phone: Device, database: Database
) -> None:
    with phone.open_socket() as socket:
        database.execute("UPDATE devices SET unlinked_at = now()")
        with database.simulate_outage():
            pass

        assert receive_close(socket) == (4410, "deviceUnlinked")


def test_logs_no_token(phone: Device, database: Database, caplog: pytest.LogCaptureFixture) -> None:
    caplog.set_level(logging.DEBUG)

    with phone.open_socket(), database.simulate_outage():
        phone.send_pull()

    assert "Database unavailable" in caplog.text
    assert phone.token not in caplog.text
