from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.live.schemas import Topic

CHANNEL = "group_changes"


class Notification(BaseModel):
    group_id: UUID
    topic: Topic
    except_device_id: UUID | None


async def notify_group(
    session: AsyncSession, group_id: UUID, topic: Topic, except_device_id: UUID | None = None
) -> None:
    """Queues a notification that PostgreSQL delivers to every worker when `session` commits."""
    notification = Notification(group_id=group_id, topic=topic, except_device_id=except_device_id)
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
