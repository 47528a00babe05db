from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    """A keyed hash of the limited action and the client's network."""
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
