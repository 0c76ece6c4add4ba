from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base
from houselights.events.models import Event


class EventScore(Base):
    """A stored `Contribution`. Its points count only while the event is published."""

    __tablename__ = "event_score"
    __table_args__ = (
        Index(
            "ix_event_score_event_id",
            "event_id",
            postgresql_include=["user_id", "has_checkin", "public_media_count"],
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True
    )
    has_checkin: Mapped[bool]
    public_media_count: Mapped[int]
    points: Mapped[int]
    fan_points: Mapped[int]


class FanScore(Base):
    """The sum of a member's `fan_points` over an artist's published events. Never zero."""

    __tablename__ = "fan_score"
    __table_args__ = (Index("ix_fan_score_artist_id_points", "artist_id", "points", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # No foreign key: the value comes from a line-up, and a check would lock each artist's row.
    artist_id: Mapped[UUID] = mapped_column(primary_key=True)
    points: Mapped[int]


class RecountRequest(Base):
    """Marks an event's counters as outdated.

    A write appends a row instead of updating the event, so that the check-ins of one event do not
    wait for each other. The row commits with the write, so a crash cannot lose the recount.
    """

    __tablename__ = "recount_request"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(index=True)
    has_media_changed: Mapped[bool]
