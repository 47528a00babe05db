from collections.abc import Iterator
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import URL

from purrtide_server.database.prepare import prepare_database
from purrtide_server.settings import Settings
from tests.support.database import Database, reserve_database_url
from tests.support.device import Device, register_device
from tests.support.workers import Workers


@pytest.fixture(autouse=True)
def clear_settings(monkeypatch: pytest.MonkeyPatch) -> None:
    """Makes the tests independent of every environment setting but DATABASE_URL."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url() -> Iterator[URL]:
    with reserve_database_url() as url:
        prepare_database(url)
        yield url


@pytest.fixture
def database(database_url: URL) -> Database:
    database = Database(database_url)
    database.delete_all_rows()
    return database


@pytest.fixture
def workers(database: Database) -> Iterator[Workers]:
    with ExitStack() as exit_stack:
        yield Workers(database, exit_stack)


@pytest.fixture
def client(workers: Workers) -> TestClient:
    return workers.start()


@pytest.fixture
def phone(client: TestClient) -> Device:
    return register_device(client)


@pytest.fixture
def tablet(phone: Device) -> Device:
    """A second device in the group of `phone`."""
    return phone.link_device()


@pytest.fixture
def other_group_device(client: TestClient) -> Device:
    return register_device(client)
