import time
from collections.abc import Callable

import pytest
from fastapi.testclient import TestClient

from tests.support.database import Database
from tests.support.device import (
    Device,
    get_error,
    redeem_code,
    register_device,
    send_registration,
)
from tests.support.records import create_cat, create_record_set, create_session
from tests.support.workers import Workers


def wait_until(condition: Callable[[], bool], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds} seconds"
        time.sleep(0.01)


def test_rejects_a_body_above_2_mebibytes(client: TestClient) -> None:
    response = client.post("/v1/devices", json={"kind": "x" * 2_097_152})

    assert get_error(response) == (413, "bodyTooLarge")


def test_rejects_a_large_body_without_a_content_length(workers: Workers) -> None:
    client = workers.start(max_body_bytes=100)

    response = client.post("/v1/devices", content=iter([b" " * 60, b" " * 60]))

    assert get_error(response) == (413, "bodyTooLarge")


def test_rejects_an_object_with_33_fields_as_a_whole(client: TestClient) -> None:
    response = client.post("/v1/devices", json=dict.fromkeys(range(33)))

    assert response.json()["message"] == "body: Value error, expected at most 32 fields"


def test_accepts_a_batch_of_1000_records(phone: Device) -> None:
    response = phone.send_push(sessions=[create_session(index) for index in range(1000)])

    assert response.status_code == 200


def test_rejects_a_batch_of_1001_records(phone: Device) -> None:
    response = phone.send_push(sessions=[create_session(index) for index in range(1001)])

    assert get_error(response) == (422, "invalidRequest")


def test_rejects_a_whole_push_that_exceeds_the_record_limit(workers: Workers) -> None:
    phone = register_device(workers.start(max_records_per_group=2))
    phone.push(cat=create_cat())

    response = phone.send_push(sessions=[create_session(1), create_session(2)])

    assert get_error(response) == (409, "recordLimitReached")
    assert phone.link_device().pull() == create_record_set(cat=create_cat())


def test_full_group_accepts_an_update(workers: Workers) -> None:
    phone = register_device(workers.start(max_records_per_group=1))
    phone.push(cat=create_cat())

    assert phone.send_push(cat=create_cat(updatedAt=2000)).status_code == 200


def test_rejects_a_device_above_the_device_limit(workers: Workers) -> None:
    client = workers.start(max_devices_per_group=1)
    code = register_device(client).create_link_code()

    assert get_error(redeem_code(client, code)) == (409, "deviceLimitReached")


def test_unlinked_device_does_not_count_toward_the_device_limit(workers: Workers) -> None:
    client = workers.start(max_devices_per_group=2)
    phone = register_device(client)
    phone.unlink(phone.link_device())

    assert redeem_code(client, phone.create_link_code()).status_code == 201


def test_limits_registrations_across_workers(workers: Workers) -> None:
    register_device(workers.start(registrations_per_hour=1))

    response = send_registration(workers.start(registrations_per_hour=1))

    assert get_error(response) == (429, "tooManyAttempts")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_failed_link_attempts_block_a_correct_code(workers: Workers) -> None:
    client = workers.start(link_attempts_per_hour=2)
    code = register_device(client).create_link_code()
    redeem_code(client, "WRONG")
    redeem_code(client, "WRONG")

    assert get_error(redeem_code(client, code)) == (429, "tooManyAttempts")


def test_limits_statistics_reports(workers: Workers) -> None:
    client = workers.start(statistics_reports_per_hour=1)
    client.post("/v1/statistics", json={"counts": {}})

    assert get_error(client.post("/v1/statistics", json={"counts": {}})) == (429, "tooManyAttempts")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
    ],
)
def test_limits_each_ipv4_address_and_ipv6_prefix_separately(
    workers: Workers, first_address: str, second_address: str, expected_status: int
) -> None:
    register_device(workers.start(first_address, registrations_per_hour=1))

    response = send_registration(workers.start(second_address, registrations_per_hour=1))

    assert response.status_code == expected_status


def test_rate_limit_resets_after_an_hour(workers: Workers, database: Database) -> None:
    client = workers.start(registrations_per_hour=1)
    register_device(client)

    database.execute("UPDATE rate_limit_windows SET expires_at = expires_at - interval '1 hour'")

    assert send_registration(client).status_code == 201


def test_purges_only_expired_windows_without_a_request(
    workers: Workers, database: Database, monkeypatch: pytest.MonkeyPatch
) -> None:
    register_device(workers.start("192.0.2.1"))
    database.execute("UPDATE rate_limit_windows SET expires_at = expires_at - interval '1 hour'")
    register_device(workers.start("192.0.2.2"))
    monkeypatch.setattr("purrtide_server.rate_limits.service.PURGE_INTERVAL_SECONDS", 0.01)
    query = "SELECT expires_at > now() FROM rate_limit_windows"

    workers.start()
    wait_until(lambda: (False,) not in database.execute(query))

    assert database.execute(query) == [(True,)]


def test_stores_no_client_address(workers: Workers, database: Database) -> None:
    register_device(workers.start("192.0.2.77"))

    assert "192.0.2.77" not in repr(database.create_backup())
