import asyncio
import logging
import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.rate_limits.models import RateLimitWindow

logger = logging.getLogger(__name__)

WINDOW_DURATION = timedelta(hours=1)
PURGE_INTERVAL_SECONDS = 60


async def count_attempt(engine: AsyncEngine, key_hash: bytes, limit: int) -> None:
    """Raises a 429 error if this attempt exceeds `limit` in the key's current window."""
    now = datetime.now(UTC)
    is_expired = RateLimitWindow.expires_at <= now
    new_expiry = now + WINDOW_DURATION
    increment = (
        insert(RateLimitWindow)
        .values(key_hash=key_hash, attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitWindow.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.attempt_count, RateLimitWindow.expires_at)
    )

    # A separate transaction, so that the attempt counts even if the request is rolled back.
    async with engine.begin() as connection:
        attempt_count, expires_at = (await connection.execute(increment)).one()

    if attempt_count > limit:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The limit of {limit} attempts per hour is exceeded.",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def purge_expired_windows(engine: AsyncEngine) -> None:
    expired_keys = (
        select(RateLimitWindow.key_hash)
        .where(RateLimitWindow.expires_at <= datetime.now(UTC))
        .with_for_update(skip_locked=True)
    )
    async with engine.begin() as connection:
        await connection.execute(
            delete(RateLimitWindow).where(RateLimitWindow.key_hash.in_(expired_keys))
        )


async def purge_windows_periodically(engine: AsyncEngine) -> None:
    """Runs until cancelled. The privacy statement limits how long an address's hash is kept."""
    while True:
        await asyncio.sleep(PURGE_INTERVAL_SECONDS)
        try:
            await purge_expired_windows(engine)
        except SQLAlchemyError as error:
            logger.warning("Purge of rate_limit_windows failed: %s", error)
