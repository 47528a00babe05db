from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base
from purrtide_server.devices.schemas import DeviceKind


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    kind: Mapped[DeviceKind] = mapped_column(Text)
    linked_at: Mapped[datetime]
    last_synced_at: Mapped[datetime | None]
    unlinked_at: Mapped[datetime | None]
    """The row outlives the link, so that the device's token stays revoked."""
    high_water_mark: Mapped[int] = mapped_column(default=0)
    """The group's revision at the device's last push or pull. See `records.cursor`."""
