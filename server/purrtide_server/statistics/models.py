from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base


class DailyTotal(Base):
    __tablename__ = "daily_totals"

    day: Mapped[date] = mapped_column(primary_key=True)
    """The UTC date on which the counts were received."""
    event: Mapped[str] = mapped_column(primary_key=True)
    total: Mapped[int]
