from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.devices.models import Device
from purrtide_server.groups.models import Group
from purrtide_server.records.models import Record


async def lock_group(session: AsyncSession, group_id: UUID) -> Group:
    """Returns the group, created if missing, with its row locked until the transaction ends.

    The lock serializes a group's requests. Revisions therefore commit in ascending order, and no
    write can commit after the revocation of the device that sent it.
    """
    group = await session.get(Group, group_id, with_for_update=True)
    if group is not None:
        return group
    await session.execute(insert(Group).values(id=group_id).on_conflict_do_nothing())
    return await session.get_one(Group, group_id, with_for_update=True)


async def delete_records(session: AsyncSession, group: Group) -> None:
    await session.execute(delete(Record).where(Record.group_id == group.id))
    group.record_count = 0


async def delete_group(session: AsyncSession, group: Group) -> None:
    await delete_records(session, group)
    await session.execute(delete(Device).where(Device.group_id == group.id))
    group.deleted_at = datetime.now(UTC)
