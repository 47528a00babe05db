"""Temporary databases in the cluster at DATABASE_URL. The database that it names is not touched."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

from sqlalchemy import URL, text

from purrtide_server.database.base import Base
from purrtide_server.database.prepare import open_connection, open_maintenance_connection
from purrtide_server.settings import DatabaseSettings

Backup = dict[str, list[dict[str, Any]]]


@contextmanager
def reserve_database_url() -> Iterator[URL]:
    """Yields the address of a database that does not exist yet, and drops it afterwards."""
    url = DatabaseSettings().sqlalchemy_url.set(database=f"purrtide_temporary_{uuid4().hex}")
    try:
        yield url
    finally:
        with open_maintenance_connection(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {url.database} WITH (FORCE)")


class Database:
    def __init__(self, url: URL) -> None:
        self.url = url

    def execute(self, statement: str) -> list[tuple[Any, ...]]:
        with open_connection(self.url) as connection, connection.begin():
            result = connection.execute(text(statement))
            return [tuple(row) for row in result] if result.returns_rows else []

    def create_backup(self) -> Backup:
        with open_connection(self.url) as connection:
            return {
                table.name: [
                    row._asdict()
                    for row in connection.execute(table.select().order_by(*table.primary_key))
                ]
                for table in Base.metadata.sorted_tables
            }

    def restore_backup(self, backup: Backup) -> None:
        with open_connection(self.url) as connection, connection.begin():
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
            for table in Base.metadata.sorted_tables:
                if backup.get(table.name):
                    connection.execute(table.insert(), backup[table.name])

    def delete_all_rows(self) -> None:
        self.restore_backup({})

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        """Terminates this database's connections and refuses new ones."""
        name = self.url.database
        terminate = text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = :name AND usename = current_user"
        )
        with open_maintenance_connection(self.url) as connection:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            try:
                connection.execute(terminate, {"name": name})
                yield
            finally:
                connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
