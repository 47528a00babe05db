import re

import pytest
from fastapi.testclient import TestClient

from purrtide_server.link_codes import service
from tests.support.database import Database
from tests.support.device import Device, get_error, redeem_code
from tests.support.records import create_cat


def test_issues_8_unambiguous_characters_for_10_minutes(phone: Device) -> None:
    body = phone.send("POST", "/v1/link-codes").json()

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", body["code"])
    assert body["expiresInSeconds"] == 600


def test_redemption_needs_no_token_and_returns_the_cat(client: TestClient, phone: Device) -> None:
    phone.push(cat=create_cat())

    response = redeem_code(client, phone.create_link_code())

    assert response.json()["cat"] == create_cat()


@pytest.mark.parametrize("separator", ["", " ", "-", " - ", "\N{EN DASH}"])
def test_ignores_case_and_separators(client: TestClient, phone: Device, separator: str) -> None:
    code = phone.create_link_code().lower()

    response = redeem_code(client, f" {code[:4]}{separator}{code[4:]}\n")

    assert response.status_code == 201


@pytest.mark.parametrize("code", ["ABCD2345", "", "\x00", "猫"])
def test_reports_a_wrong_code(client: TestClient, code: str) -> None:
    assert get_error(redeem_code(client, code)) == (400, "linkCodeWrong")


def test_reports_a_used_code(client: TestClient, phone: Device) -> None:
    code = phone.create_link_code()
    redeem_code(client, code)

    assert get_error(redeem_code(client, code)) == (400, "linkCodeUsed")


def test_accepts_a_code_after_9_minutes(
    client: TestClient, phone: Device, database: Database
) -> None:
    code = phone.create_link_code()
    database.execute("UPDATE link_codes SET expires_at = expires_at - interval '9 minutes'")

    assert redeem_code(client, code).status_code == 201


def test_reports_an_expired_code_after_10_minutes(
    client: TestClient, phone: Device, database: Database
) -> None:
    code = phone.create_link_code()
    database.execute("UPDATE link_codes SET expires_at = expires_at - interval '10 minutes'")

    assert get_error(redeem_code(client, code)) == (400, "linkCodeExpired")


def test_new_code_replaces_the_previous_one(client: TestClient, phone: Device) -> None:
    previous_code = phone.create_link_code()

    phone.create_link_code()

    assert get_error(redeem_code(client, previous_code)) == (400, "linkCodeWrong")


def test_unlink_invalidates_the_code_of_that_device(
    client: TestClient, phone: Device, tablet: Device
) -> None:
    code = tablet.create_link_code()

    phone.unlink(tablet)

    assert get_error(redeem_code(client, code)) == (400, "linkCodeWrong")


def test_generates_another_code_after_a_collision(
    phone: Device, other_group_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    codes = iter(["AAAAAAAA", "AAAAAAAA", "BBBBBBBB"])
    monkeypatch.setattr(service, "generate_code", lambda: next(codes))
    other_group_device.create_link_code()

    assert phone.create_link_code() == "BBBBBBBB"


def test_stores_no_plain_code(phone: Device, database: Database) -> None:
    code = phone.create_link_code()

    assert code not in repr(database.create_backup())
