from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from houselights.core.models import Base, UuidPrimaryKey


class SpotifyLinkState(StrEnum):
    """UNAVAILABLE and NOT_LINKED are never stored: they describe a member without a row."""

    UNAVAILABLE = "unavailable"
    NOT_LINKED = "not_linked"
    LINKED = "linked"
    NEEDS_RECONNECTING = "needs_reconnecting"
    NOT_ALLOWED = "not_allowed"


class SpotifyLink(Base):
    """One authorization. Linking again replaces the row, so a sync in flight cannot alter it.

    Access tokens are not stored: they expire in an hour, and syncs are 24 hours apart.
    """

    __tablename__ = "spotify_link"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), unique=True
    )
    state: Mapped[SpotifyLinkState]
    # Both are NULL in the state NEEDS_RECONNECTING.
    encrypted_refresh_token: Mapped[bytes | None]
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    last_synced_at: Mapped[datetime | None]
    artist_count: Mapped[int]
