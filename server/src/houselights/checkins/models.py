from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base, UuidPrimaryKey
from houselights.events.models import Event


class CheckInMethod(StrEnum):
    LOCATION = "location"
    MEDIA = "media"


class CheckIn(Base):
    """Proof of attendance. It keeps the distance to the venue, never the member's position."""

    __tablename__ = "checkin"
    __table_args__ = (
        UniqueConstraint("event_id", "user_id"),
        ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            [Event.id, Event.starts_at],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        Index("ix_checkin_user_id_event_starts_at", "user_id", "event_starts_at", "event_id"),
        Index("ix_checkin_attended_at", "attended_at", postgresql_include=["event_id", "user_id"]),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    event_id: Mapped[UUID]
    # The foreign key keeps this copy current, so one index gives a member's events in date order.
    event_starts_at: Mapped[datetime]
    method: Mapped[CheckInMethod]
    distance_m: Mapped[float]
    # When the member was there, which for a queued or imported check-in is before created_at.
    attended_at: Mapped[datetime]
    created_at: Mapped[datetime]


class CheckInRemoval(Base):
    """Stops media from creating a removed check-in again. A revocation stops both methods."""

    __tablename__ = "checkin_removal"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    is_revocation: Mapped[bool]
