import socket

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from purrtide_server.database import prepare
from purrtide_server.database.base import Base
from tests.support.database import Database, reserve_database_url
from tests.support.device import Device
from tests.support.records import create_cat

TABLES_QUERY = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"


def test_migrations_equal_the_models(database: Database) -> None:
    with prepare.open_connection(database.url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table() -> None:
    with reserve_database_url() as url:
        prepare.prepare_database(url)

        command.downgrade(prepare.create_alembic_config(url), "base")

        assert Database(url).execute(TABLES_QUERY) == [("alembic_version",)]


def test_preparing_an_existing_database_keeps_its_data(
    phone: Device, tablet: Device, database: Database
) -> None:
    phone.push(cat=create_cat())

    prepare.prepare_database(database.url)

    assert tablet.pull()["cat"] == create_cat()


def test_reports_an_unreachable_database_in_one_line(monkeypatch: pytest.MonkeyPatch) -> None:
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))  # Reserves a port on which nothing listens.
        port = closed_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://cat:secret@127.0.0.1:{port}/purrtide")

        with pytest.raises(SystemExit) as exit_error:
            prepare.main()

    [line] = str(exit_error.value).splitlines()
    assert line.startswith(
        f"Cannot prepare postgresql://cat:***@127.0.0.1:{port}/purrtide; start PostgreSQL"
    )


def test_reports_a_missing_database_url(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="Set DATABASE_URL"):
        prepare.main()
