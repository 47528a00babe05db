import pytest
from fastapi.testclient import TestClient

from tests.support.database import Database
from tests.support.device import Device, get_error
from tests.support.records import Json

TOTALS_QUERY = "SELECT event, sum(total) FROM daily_totals GROUP BY event ORDER BY event"


def test_sums_anonymous_reports(client: TestClient, database: Database) -> None:
    client.post("/v1/statistics", json={"counts": {"callAnswered": 2, "letterOpened": 1}})

    client.post("/v1/statistics", json={"counts": {"callAnswered": 3}})

    assert database.execute(TOTALS_QUERY) == [("callAnswered", 5), ("letterOpened", 1)]


def test_keeps_each_day_separate(client: TestClient, database: Database) -> None:
    database.execute("INSERT INTO daily_totals VALUES ('2020-01-01', 'callSnoozed', 7)")

    client.post("/v1/statistics", json={"counts": {"callSnoozed": 1}})

    assert database.execute("SELECT total FROM daily_totals ORDER BY day") == [(7,), (1,)]


def test_does_not_tell_groups_apart(
    phone: Device, other_group_device: Device, database: Database
) -> None:
    phone.send("POST", "/v1/statistics", {"counts": {"paywallOpened": 1}})

    other_group_device.send("POST", "/v1/statistics", {"counts": {"paywallOpened": 1}})

    assert database.execute(TOTALS_QUERY) == [("paywallOpened", 2)]


def test_accepts_an_empty_report(client: TestClient) -> None:
    assert client.post("/v1/statistics", json={"counts": {}}).status_code == 204


@pytest.mark.parametrize(
    "body",
    [
        {"counts": {"feltSofter": 1}},
        {"counts": {"callAnswered": -1}},
        {"counts": {"callAnswered": 1001}},
        {"counts": {}, "deviceId": "1"},
    ],
)
def test_rejects_anything_but_counts_of_known_events(client: TestClient, body: Json) -> None:
    assert get_error(client.post("/v1/statistics", json=body)) == (422, "invalidRequest")
