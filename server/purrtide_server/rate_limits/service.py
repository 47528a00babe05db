import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.rate_limits.models import RateLimitWindow

WINDOW_DURATION = timedelta(hours=1)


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
    expired_keys = (
        select(RateLimitWindow.key_hash).where(is_expired).with_for_update(skip_locked=True)
    )
    purge = delete(RateLimitWindow).where(RateLimitWindow.key_hash.in_(expired_keys))

    # A separate transaction, so that the attempt counts even if the request is rolled back.
    async with engine.begin() as connection:
        attempt_count, expires_at = (await connection.execute(increment)).one()
        await connection.execute(purge)

    if attempt_count > limit:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The limit of {limit} attempts per hour is exceeded.",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )
