from fastapi.testclient import TestClient

from purrtide_server.database.prepare import open_connection
from tests.support.database import Database
from tests.support.device import Device, get_error, send_registration
from tests.support.records import create_cat
from tests.support.workers import Workers


def test_health_check_needs_no_token(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_during_an_outage(client: TestClient, database: Database) -> None:
    with database.simulate_outage():
        assert get_error(client.get("/health")) == (503, "databaseUnavailable")


def test_push_fails_during_an_outage(phone: Device, database: Database) -> None:
    with database.simulate_outage():
        assert get_error(phone.send_push(cat=create_cat())) == (503, "databaseUnavailable")


def test_registration_fails_during_an_outage(client: TestClient, database: Database) -> None:
    with database.simulate_outage():
        assert get_error(send_registration(client)) == (503, "databaseUnavailable")


def test_first_request_after_an_outage_succeeds(phone: Device, database: Database) -> None:
    with database.simulate_outage():
        pass

    assert phone.send_push(cat=create_cat()).status_code == 200


def test_worker_that_starts_during_an_outage_recovers(workers: Workers, database: Database) -> None:
    with database.simulate_outage():
        client = workers.start()

    assert client.get("/health").status_code == 200


def test_blocked_query_times_out(phone: Device, workers: Workers, database: Database) -> None:
    phone.client = workers.start(database_timeout_seconds=1)

    with open_connection(database.url) as connection:
        connection.exec_driver_sql("LOCK TABLE groups")

        assert get_error(phone.send_pull()) == (503, "databaseUnavailable")


def test_push_fails_if_the_connection_is_lost_during_its_commit(
    phone: Device, database: Database
) -> None:
    database.execute("""
        CREATE FUNCTION disconnect() RETURNS trigger LANGUAGE plpgsql AS
            'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
        CREATE CONSTRAINT TRIGGER disconnect AFTER INSERT ON records
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION disconnect()
    """)

    try:
        response = phone.send_push(cat=create_cat())
    finally:
        database.execute("DROP FUNCTION disconnect CASCADE")

    assert get_error(response) == (503, "databaseUnavailable")
