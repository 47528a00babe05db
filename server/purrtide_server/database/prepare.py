"""Creates the database at DATABASE_URL if it is missing, and migrates it.

Usage: python -m purrtide_server.database.prepare
"""

import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic import ValidationError
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError, OperationalError

from purrtide_server.settings import DatabaseSettings

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"
CONNECT_TIMEOUT_SECONDS = 5


def open_connection(url: URL) -> Connection:
    options = {"connect_timeout": CONNECT_TIMEOUT_SECONDS}
    return create_engine(url, poolclass=NullPool, connect_args=options).connect()


def open_maintenance_connection(url: URL) -> Connection:
    """Connects to the cluster's `postgres` database, for CREATE DATABASE and DROP DATABASE."""
    connection = open_connection(url.set(database="postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(url: URL) -> None:
    try:
        open_connection(url).close()
    except OperationalError:
        with open_maintenance_connection(url) as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": url.database}):
                raise
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")


def create_alembic_config(url: URL) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"url": url})


def prepare_database(url: URL) -> None:
    create_database_if_missing(url)
    command.upgrade(create_alembic_config(url), "head")


def main() -> None:
    try:
        url = DatabaseSettings().sqlalchemy_url
    except ValidationError:
        sys.exit("Set DATABASE_URL to postgresql://user:password@host:port/database.")
    try:
        prepare_database(url)
    except DBAPIError as error:
        address = url.set(drivername="postgresql", query={}).render_as_string(hide_password=True)
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot prepare {address}; start PostgreSQL or correct DATABASE_URL ({reason}).")


if __name__ == "__main__":
    main()
