from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from tests.support.database import Database
from tests.support.device import Device, redeem_code
from tests.support.records import create_cat, create_id, create_session
from tests.support.workers import Workers


def link_on_separate_workers(device: Device, workers: Workers, count: int) -> list[Device]:
    devices = [device.link_device() for _ in range(count)]
    for linked_device in devices:
        linked_device.client = workers.start()
    return devices


def push_sessions_one_by_one(device: Device, first_index: int, count: int) -> None:
    for index in range(first_index, first_index + count):
        device.push(sessions=[create_session(index)])


def test_cursor_skips_and_repeats_nothing_under_concurrent_pushes(
    phone: Device, workers: Workers
) -> None:
    writers = link_on_separate_workers(phone, workers, count=4)
    pulled_sessions = []

    with ThreadPoolExecutor(4) as executor:
        futures = [
            executor.submit(push_sessions_one_by_one, writer, writer_index * 25, 25)
            for writer_index, writer in enumerate(writers)
        ]
        while not all(future.done() for future in futures):
            pulled_sessions += phone.pull_page(limit=3)["records"]["sessions"]
    pulled_sessions += phone.pull()["sessions"]

    pulled_ids = sorted(session["id"] for session in pulled_sessions)
    assert pulled_ids == [create_id(index) for index in range(100)]


def test_latest_of_concurrent_updates_wins(phone: Device, workers: Workers) -> None:
    writers = link_on_separate_workers(phone, workers, count=4)

    with ThreadPoolExecutor(4) as executor:
        for writer, timestamp in zip(writers, (4, 3, 2, 1), strict=True):
            executor.submit(writer.push, cat=create_cat(updatedAt=timestamp))

    assert phone.pull()["cat"]["updatedAt"] == 4


def test_only_one_concurrent_redemption_succeeds(client: TestClient, phone: Device) -> None:
    code = phone.create_link_code()

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: redeem_code(client, code), range(5)))

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400, 400]


def test_no_concurrent_push_outlives_a_deletion(
    phone: Device, tablet: Device, database: Database
) -> None:
    with ThreadPoolExecutor(8) as executor:
        for index in range(8):
            executor.submit(tablet.send_push, sessions=[create_session(index)])
        phone.delete_cloud_copy()

    assert database.execute("SELECT count(*) FROM records") == [(0,)]


def test_concurrent_requests_recreate_a_lost_device_once(phone: Device, database: Database) -> None:
    database.delete_all_rows()

    with ThreadPoolExecutor(5) as executor:
        device_lists = list(executor.map(lambda _: phone.list_devices(), range(5)))

    assert [len(devices) for devices in device_lists] == [1, 1, 1, 1, 1]


def test_requests_wait_for_a_connection_when_the_pool_is_in_use(
    phone: Device, workers: Workers
) -> None:
    phone.client = workers.start(database_pool_size=1)

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: phone.send_pull(), range(10)))

    assert {response.status_code for response in responses} == {200}
