"""A member's private record of events. None of it earns points or is shown to anyone else."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from houselights.core.models import Base, UuidPrimaryKey

MAX_NOTE_LENGTH = 5_000

UserKey = Annotated[
    UUID, mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"), primary_key=True)
]
EventKey = Annotated[
    UUID, mapped_column(ForeignKey("event.id", ondelete="CASCADE"), primary_key=True, index=True)
]
# Undoing an import deletes the rows that still refer to it. An edit clears the reference.
HistoryImportReference = Annotated[
    UUID | None, mapped_column(ForeignKey("history_import.id", ondelete="CASCADE"), index=True)
]


class HistoryImport(Base):
    __tablename__ = "history_import"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    file_name: Mapped[str]
    added_event_count: Mapped[int]
    created_at: Mapped[datetime]


class SelfReportedAttendance(Base):
    """`event_starts_at` is part of the foreign key, so PostgreSQL keeps the copy current and a
    Catalogue page is read in date order from one index.
    """

    __tablename__ = "self_reported_attendance"
    __table_args__ = (
        ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            ["event.id", "event.starts_at"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        Index("ix_self_reported_attendance_timeline", "user_id", "event_starts_at", "event_id"),
    )

    user_id: Mapped[UserKey]
    event_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    event_starts_at: Mapped[datetime]
    history_import_id: Mapped[HistoryImportReference]
    created_at: Mapped[datetime]


class EventNote(Base):
    __tablename__ = "event_note"

    user_id: Mapped[UserKey]
    event_id: Mapped[EventKey]
    text: Mapped[str]
    history_import_id: Mapped[HistoryImportReference]


class SeenArtist(Base):
    """An act that the member saw. Without any row for an event, they saw its whole line-up."""

    __tablename__ = "seen_artist"

    user_id: Mapped[UserKey]
    event_id: Mapped[EventKey]
    artist_id: Mapped[UUID] = mapped_column(ForeignKey("artist.id"), primary_key=True, index=True)
    history_import_id: Mapped[HistoryImportReference]
