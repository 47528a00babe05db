from time import time

import pytest

from tests.support.database import Database
from tests.support.device import Device, get_error
from tests.support.records import create_cat


def test_lists_devices_oldest_first_and_marks_the_caller(phone: Device, tablet: Device) -> None:
    devices = tablet.list_devices()

    assert [(device["id"], device["kind"], device["current"]) for device in devices] == [
        (phone.id, "phone", False),
        (tablet.id, "tablet", True),
    ]


def test_reports_the_link_time_in_epoch_milliseconds(phone: Device) -> None:
    assert phone.list_devices()[0]["linkedAt"] == pytest.approx(time() * 1000, abs=600_000)


def test_reports_a_sync_time_only_for_a_device_that_synced(phone: Device, tablet: Device) -> None:
    phone.pull()

    listed_phone, listed_tablet = phone.list_devices()

    assert listed_phone["lastSyncedAt"] >= listed_phone["linkedAt"]
    assert listed_tablet["lastSyncedAt"] is None


def test_unlink_removes_the_device_from_the_list(phone: Device, tablet: Device) -> None:
    phone.unlink(tablet)

    assert [device["id"] for device in phone.list_devices()] == [phone.id]


def test_unlink_keeps_the_records_for_the_remaining_device(phone: Device, tablet: Device) -> None:
    phone.push(cat=create_cat())

    phone.unlink(phone)

    assert tablet.pull()["cat"] == create_cat()


def test_unlinking_the_last_device_deletes_the_records(phone: Device, database: Database) -> None:
    phone.push(cat=create_cat())

    phone.unlink(phone)

    assert database.execute("SELECT count(*) FROM records") == [(0,)]


def test_repeated_unlink_changes_nothing(phone: Device, tablet: Device, database: Database) -> None:
    phone.unlink(tablet)
    backup = database.create_backup()

    response = phone.unlink(tablet)

    assert response.status_code == 204
    assert database.create_backup() == backup


def test_deleting_the_cloud_copy_leaves_only_the_revoked_group(
    phone: Device, tablet: Device, database: Database
) -> None:
    phone.push(cat=create_cat())

    response = tablet.delete_cloud_copy()

    backup = database.create_backup()
    assert response.status_code == 204
    assert backup["records"] == backup["devices"] == backup["link_codes"] == []


def test_repeated_deletion_changes_nothing(phone: Device, database: Database) -> None:
    phone.delete_cloud_copy()
    backup = database.create_backup()

    response = phone.delete_cloud_copy()

    assert get_error(response) == (410, "cloudCopyDeleted")
    assert database.create_backup() == backup
