from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(default=0)
    """The highest revision assigned to one of the group's records."""
    record_count: Mapped[int] = mapped_column(default=0)
    deleted_at: Mapped[datetime | None]
    """The row outlives the cloud copy, so that the group's tokens stay revoked."""
