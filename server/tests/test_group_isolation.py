"""For each endpoint, a device of another group neither sees nor changes this group's data."""

from fastapi.testclient import TestClient

from tests.support.device import Device, get_error, redeem_code, register_device
from tests.support.records import create_cat, create_feeling, create_record_set, create_session


def test_registration_starts_a_separate_group(client: TestClient, phone: Device) -> None:
    register_device(client)

    assert len(phone.list_devices()) == 1


def test_device_list_omits_other_groups(tablet: Device, other_group_device: Device) -> None:
    devices = other_group_device.list_devices()

    assert [device["id"] for device in devices] == [other_group_device.id]


def test_unlink_does_not_reach_another_group(phone: Device, other_group_device: Device) -> None:
    response = other_group_device.unlink(phone)

    assert get_error(response) == (404, "notFound")
    assert phone.send_pull().status_code == 200


def test_new_link_code_does_not_replace_that_of_another_group(
    client: TestClient, phone: Device, other_group_device: Device
) -> None:
    code = phone.create_link_code()

    other_group_device.create_link_code()

    assert redeem_code(client, code).status_code == 201


def test_redemption_returns_nothing_of_another_group(
    client: TestClient, phone: Device, other_group_device: Device
) -> None:
    phone.push(cat=create_cat())

    response = redeem_code(client, other_group_device.create_link_code())

    assert response.json()["cat"] is None


def test_pull_omits_other_groups(phone: Device, other_group_device: Device) -> None:
    phone.push(cat=create_cat(), sessions=[create_session()])

    assert other_group_device.pull() == create_record_set()


def test_push_does_not_overwrite_the_same_id_in_another_group(
    phone: Device, tablet: Device, other_group_device: Device
) -> None:
    phone.push(sessions=[create_session(durationSec=30)])

    other_group_device.push(sessions=[create_session(durationSec=99, updatedAt=2000)])

    assert tablet.pull()["sessions"] == [create_session(durationSec=30)]


def test_push_does_not_lose_to_the_same_id_in_another_group(
    phone: Device, tablet: Device, other_group_device: Device
) -> None:
    other_group_device.push(cat=create_cat(name="Other", updatedAt=2000))

    phone.push(cat=create_cat(name="Miso", updatedAt=1000))

    assert tablet.pull()["cat"]["name"] == "Miso"


def test_feeling_does_not_move_the_session_of_another_group(
    phone: Device, other_group_device: Device
) -> None:
    phone.push(sessions=[create_session()])
    other_group_device.push(sessions=[create_session()])

    other_group_device.push(feelings=[create_feeling()])

    assert phone.pull() == create_record_set()


def test_deleting_a_cloud_copy_keeps_other_groups(
    phone: Device, tablet: Device, other_group_device: Device
) -> None:
    phone.push(cat=create_cat())

    other_group_device.delete_cloud_copy()

    assert tablet.pull()["cat"] == create_cat()


def test_socket_announces_nothing_of_another_group(
    phone: Device, other_group_device: Device
) -> None:
    with other_group_device.open_socket() as socket:
        phone.push(cat=create_cat())
        other_group_device.link_device()

        assert socket.receive_json() == {"type": "devicesChanged"}
