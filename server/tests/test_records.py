from tests.support.database import Database
from tests.support.device import Device
from tests.support.records import (
    create_cat,
    create_feeling,
    create_id,
    create_letter,
    create_pattern,
    create_record_set,
    create_session,
)


def test_other_device_pulls_every_kind_unchanged(phone: Device, tablet: Device) -> None:
    records = create_record_set(
        cat=create_cat(name='ミソ 🐈 "\\{'),
        patterns=[create_pattern(deleted=True)],
        sessions=[create_session(kind="quick", quickPreset="cantSleep")],
        feelings=[create_feeling()],
        letters=[create_letter()],
    )

    phone.push(**records)

    assert tablet.pull() == records


def test_later_update_wins(phone: Device, tablet: Device) -> None:
    phone.push(cat=create_cat(name="Miso", updatedAt=1000))

    tablet.push(cat=create_cat(name="Tofu", updatedAt=1001))

    assert phone.pull()["cat"]["name"] == "Tofu"


def test_earlier_update_loses(phone: Device, tablet: Device) -> None:
    phone.push(cat=create_cat(name="Miso", updatedAt=1000))

    tablet.push(cat=create_cat(name="Tofu", updatedAt=999))

    assert tablet.pull()["cat"]["name"] == "Miso"


def test_stored_copy_wins_a_tie(phone: Device, tablet: Device) -> None:
    phone.push(cat=create_cat(name="Miso", updatedAt=1000))

    tablet.push(cat=create_cat(name="Tofu", updatedAt=1000))

    assert tablet.pull()["cat"]["name"] == "Miso"


def test_stores_a_record_updated_at_zero(phone: Device, tablet: Device) -> None:
    phone.push(patterns=[create_pattern(updatedAt=0)])

    assert tablet.pull()["patterns"] == [create_pattern(updatedAt=0)]


def test_latest_duplicate_in_one_push_wins(phone: Device, tablet: Device) -> None:
    phone.push(letters=[create_letter(updatedAt=timestamp) for timestamp in (2, 3, 1)])

    assert tablet.pull()["letters"] == [create_letter(updatedAt=3)]


def test_group_has_one_cat_whatever_its_id(phone: Device, database: Database) -> None:
    phone.push(cat=create_cat(id=create_id(1), updatedAt=1000))

    phone.push(cat=create_cat(id=create_id(2), updatedAt=2000))

    assert database.execute("SELECT document->>'id' FROM records") == [(create_id(2),)]


def test_repeated_push_changes_nothing(phone: Device, tablet: Device) -> None:
    phone.send_push(sessions=[create_session()])
    tablet.pull()

    phone.push(sessions=[create_session()])

    assert tablet.pull() == create_record_set()


def test_repeated_pull_returns_the_same_page(phone: Device, tablet: Device) -> None:
    phone.push(sessions=[create_session(1), create_session(2)])
    first_page = tablet.send_pull(limit=1).json()

    assert tablet.send_pull(limit=1).json() == first_page


def test_pull_returns_only_changes_after_the_cursor(phone: Device, tablet: Device) -> None:
    phone.push(sessions=[create_session(1)])
    tablet.pull()

    phone.push(sessions=[create_session(2)])

    assert tablet.pull()["sessions"] == [create_session(2)]


def test_pull_is_paged(phone: Device, tablet: Device) -> None:
    phone.push(sessions=[create_session(index) for index in range(4)])

    pages = [tablet.pull_page(limit=2), tablet.pull_page(limit=2)]

    assert [(page["records"]["sessions"], page["hasMore"]) for page in pages] == [
        ([create_session(0), create_session(1)], True),
        ([create_session(2), create_session(3)], False),
    ]


def test_up_to_date_device_does_not_pull_its_own_push(phone: Device) -> None:
    result = phone.push(sessions=[create_session()])

    assert result["hasMore"] is False
    assert phone.pull() == create_record_set()


def test_push_does_not_skip_the_changes_of_another_device(phone: Device, tablet: Device) -> None:
    phone.push(cat=create_cat())

    result = tablet.push(sessions=[create_session()])

    assert result["hasMore"] is True
    assert tablet.pull()["cat"] == create_cat()


def test_feeling_is_pulled_with_a_session_that_was_pushed_again(
    phone: Device, tablet: Device
) -> None:
    phone.push(sessions=[create_session(1)], feelings=[create_feeling(1)])
    phone.push(sessions=[create_session(2)])
    phone.push(sessions=[create_session(1, updatedAt=2000)])

    pages = [tablet.pull_page(limit=1)["records"], tablet.pull_page(limit=1)["records"]]

    assert pages == [
        create_record_set(sessions=[create_session(2)]),
        create_record_set(
            sessions=[create_session(1, updatedAt=2000)], feelings=[create_feeling(1)]
        ),
    ]


def test_later_feeling_is_pulled_with_its_session(phone: Device, tablet: Device) -> None:
    phone.push(sessions=[create_session()])
    tablet.pull()

    phone.push(feelings=[create_feeling()])

    assert tablet.pull() == create_record_set(
        sessions=[create_session()], feelings=[create_feeling()]
    )


def test_feeling_without_a_session_is_withheld(phone: Device, tablet: Device) -> None:
    phone.push(feelings=[create_feeling()])

    assert tablet.pull() == create_record_set()


def test_withheld_feeling_reaches_the_device_that_pushes_its_session(
    phone: Device, tablet: Device
) -> None:
    phone.push(feelings=[create_feeling()])
    tablet.pull()

    tablet.push(sessions=[create_session()])

    assert tablet.pull()["feelings"] == [create_feeling()]


def test_forbids_caching_of_a_page(phone: Device) -> None:
    assert phone.send_pull().headers["Cache-Control"] == "no-store"
