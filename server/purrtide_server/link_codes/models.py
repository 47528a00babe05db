from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base


class LinkCode(Base):
    """A device's latest code. It is kept after use or expiry to report which of them happened."""

    __tablename__ = "link_codes"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used: Mapped[bool]
