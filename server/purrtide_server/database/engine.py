from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from purrtide_server.settings import Settings

OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def get_connection_options(settings: Settings) -> dict[str, Any]:
    """Returns libpq options that bound every wait on an unresponsive database."""
    timeout_seconds = settings.database_timeout_seconds
    timeout_ms = timeout_seconds * 1000
    return {
        "connect_timeout": timeout_seconds,
        "keepalives_idle": timeout_seconds,
        "keepalives_interval": 1,
        "tcp_user_timeout": timeout_ms,
        "options": f"-c statement_timeout={timeout_ms}",
    }


def create_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        connect_args=get_connection_options(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_timeout_seconds,
        pool_pre_ping=True,
        hide_parameters=True,  # Keeps users' records out of logged errors.
    )


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]


async def begin_transaction(engine: EngineDependency) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(engine) as session, session.begin():
        yield session


# With scope="function" the commit precedes the response, so a 2xx means that the write is durable.
SessionDependency = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
