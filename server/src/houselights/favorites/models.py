from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base
from houselights.events.models import Artist, Event


class FollowSource(StrEnum):
    MANUAL = "manual"
    SPOTIFY = "spotify"


class Follow(Base):
    __tablename__ = "follow"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    artist_id: Mapped[UUID] = mapped_column(ForeignKey(Artist.id), primary_key=True, index=True)
    source: Mapped[FollowSource]
    created_at: Mapped[datetime] = mapped_column(index=True)


class Unfollow(Base):
    """An artist that the member unfollowed, which a Spotify sync does not add again."""

    __tablename__ = "unfollow"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    artist_id: Mapped[UUID] = mapped_column(ForeignKey(Artist.id), primary_key=True)


class SavedEvent(Base):
    __tablename__ = "saved_event"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(index=True)
