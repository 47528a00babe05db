from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from purrtide_server.database.base import Base

CAT_KEY = "cat"


class RecordKind(StrEnum):
    CAT = "cat"
    PATTERN = "pattern"
    SESSION = "session"
    FEELING = "feeling"
    LETTER = "letter"


class Record(Base):
    """The latest version of one record. The server never queries inside `document`."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "group_id", "revision"),)

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    """CAT_KEY, a pattern's or session's id, a feeling's session id, or a letter's week."""
    kind: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    revision: Mapped[int]
    """Records with the same key share a revision, so a session and its feeling share a page."""
    updated_at: Mapped[int]
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)
