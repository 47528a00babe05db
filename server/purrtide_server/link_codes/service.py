import re
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.devices.models import Device
from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.groups.models import Group
from purrtide_server.groups.service import lock_group
from purrtide_server.hashing import compute_keyed_hash
from purrtide_server.link_codes.models import LinkCode
from purrtide_server.link_codes.schemas import IssuedLinkCode
from purrtide_server.settings import Settings

ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
LIFETIME_SECONDS = 600
# Phone keyboards can replace a hyphen with a typographic dash (U+2010 to U+2015).
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def hash_code(code: str, settings: Settings) -> bytes:
    return compute_keyed_hash("link_code", SEPARATORS.sub("", code).upper(), settings)


def generate_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


async def find_code(session: AsyncSession, code_hash: bytes) -> LinkCode | None:
    return await session.scalar(select(LinkCode).where(LinkCode.code_hash == code_hash))


async def issue_code(session: AsyncSession, device: Device, settings: Settings) -> IssuedLinkCode:
    code = generate_code()
    while await find_code(session, hash_code(code, settings)):
        code = generate_code()
    await session.merge(
        LinkCode(
            device_id=device.id,
            code_hash=hash_code(code, settings),
            expires_at=datetime.now(UTC) + timedelta(seconds=LIFETIME_SECONDS),
            used=False,
        )
    )
    return IssuedLinkCode(code=code, expires_in_seconds=LIFETIME_SECONDS)


async def consume_code(session: AsyncSession, code: str, settings: Settings) -> Group:
    """Marks `code` as used and returns its group, locked."""
    code_hash = hash_code(code, settings)
    group_id = await session.scalar(
        select(Device.group_id).join(LinkCode).where(LinkCode.code_hash == code_hash)
    )
    group = await lock_group(session, group_id) if group_id else None
    # The code is read under the lock because a concurrent request may have used or deleted it.
    link_code = await find_code(session, code_hash)
    if group is None or link_code is None:
        raise ApiError(ErrorCode.LINK_CODE_WRONG, "The link code does not exist.")
    if link_code.used:
        raise ApiError(ErrorCode.LINK_CODE_USED, "The link code was already used.")
    if link_code.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.LINK_CODE_EXPIRED, "The link code has expired.")
    link_code.used = True
    return group
