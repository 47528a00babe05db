"""Recovery after the database is restored from an older backup."""

from tests.support.database import Database
from tests.support.device import Device, get_error
from tests.support.records import create_cat, create_session


def test_pull_reports_a_cursor_ahead(phone: Device, database: Database) -> None:
    backup = database.create_backup()
    phone.push(cat=create_cat())

    database.restore_backup(backup)

    assert get_error(phone.send_pull()) == (409, "cursorAhead")


def test_push_reports_a_cursor_ahead(phone: Device, database: Database) -> None:
    backup = database.create_backup()
    phone.push(cat=create_cat())

    database.restore_backup(backup)

    assert get_error(phone.send_push(sessions=[create_session()])) == (409, "cursorAhead")


def test_reports_a_cursor_ahead_after_another_device_pushed_past_it(
    phone: Device, tablet: Device, database: Database
) -> None:
    backup = database.create_backup()
    phone.push(cat=create_cat())
    database.restore_backup(backup)

    tablet.push(sessions=[create_session(index) for index in range(5)])

    assert get_error(phone.send_pull()) == (409, "cursorAhead")


def test_reports_a_lost_push_of_a_device_that_was_behind(
    phone: Device, tablet: Device, database: Database
) -> None:
    tablet.push(cat=create_cat())
    backup = database.create_backup()
    phone.push(sessions=[create_session()])

    database.restore_backup(backup)

    assert get_error(phone.send_pull()) == (409, "cursorAhead")


def test_cursor_from_before_the_backup_stays_valid(
    phone: Device, tablet: Device, database: Database
) -> None:
    phone.push(cat=create_cat())
    backup = database.create_backup()
    tablet.push(sessions=[create_session()])

    database.restore_backup(backup)

    assert phone.send_pull().status_code == 200


def test_device_missing_from_the_backup_gets_a_cursor_ahead(
    phone: Device, database: Database
) -> None:
    phone.push(cat=create_cat())
    backup = database.create_backup()
    tablet = phone.link_device()
    tablet.pull()

    database.restore_backup(backup)

    assert get_error(tablet.send_pull()) == (409, "cursorAhead")


def test_group_missing_from_the_backup_gets_a_cursor_ahead(
    phone: Device, database: Database
) -> None:
    phone.push(cat=create_cat())

    database.delete_all_rows()

    assert get_error(phone.send_pull()) == (409, "cursorAhead")


def test_devices_of_a_lost_group_sync_again_after_an_upload(
    phone: Device, tablet: Device, database: Database
) -> None:
    phone.push(cat=create_cat())
    database.delete_all_rows()

    phone.cursor = None
    phone.push(cat=create_cat())

    assert tablet.pull()["cat"] == create_cat()


def test_recreated_device_keeps_its_kind_and_link_time(phone: Device, database: Database) -> None:
    devices = phone.list_devices()

    database.delete_all_rows()

    assert phone.list_devices() == devices


def test_revocation_in_the_backup_still_applies(
    phone: Device, tablet: Device, database: Database
) -> None:
    phone.unlink(tablet)

    database.restore_backup(database.create_backup())

    assert get_error(tablet.send_pull()) == (410, "deviceUnlinked")
