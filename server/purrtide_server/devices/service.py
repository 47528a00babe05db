from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.devices.models import Device
from purrtide_server.devices.schemas import Credentials, DeviceKind
from purrtide_server.devices.tokens import TokenClaims, encode_token
from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.groups.models import Group
from purrtide_server.groups.service import delete_records
from purrtide_server.link_codes.models import LinkCode
from purrtide_server.settings import Settings


async def add_device(session: AsyncSession, claims: TokenClaims) -> Device:
    device = Device(
        id=claims.device_id, group_id=claims.group_id, kind=claims.kind, linked_at=claims.linked_at
    )
    session.add(device)
    await session.flush()
    return device


async def list_linked_devices(session: AsyncSession, group: Group) -> Sequence[Device]:
    query = select(Device).where(Device.group_id == group.id, Device.unlinked_at.is_(None))
    return (await session.scalars(query.order_by(Device.linked_at))).all()


async def link_device(
    session: AsyncSession, group: Group, kind: DeviceKind, settings: Settings
) -> Credentials:
    limit = settings.max_devices_per_group
    if len(await list_linked_devices(session, group)) >= limit:
        raise ApiError(ErrorCode.DEVICE_LIMIT_REACHED, f"A group holds at most {limit} devices.")
    claims = TokenClaims(
        device_id=uuid4(), group_id=group.id, kind=kind, linked_at=datetime.now(UTC)
    )
    await add_device(session, claims)
    return Credentials(device_id=claims.device_id, token=encode_token(claims, settings))


async def unlink_device(session: AsyncSession, group: Group, device_id: UUID) -> None:
    device = await session.scalar(
        select(Device).where(Device.group_id == group.id, Device.id == device_id)
    )
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The group has no device {device_id}.")
    if device.unlinked_at is not None:
        return
    device.unlinked_at = datetime.now(UTC)
    await session.execute(delete(LinkCode).where(LinkCode.device_id == device_id))
    # Without a linked device, nobody could read or delete the records again.
    if not await list_linked_devices(session, group):
        await delete_records(session, group)
