from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base, UuidPrimaryKey
from houselights.events.models import Event, Venue

IS_PUBLIC_PREDICATE = text("visibility = 'public'")
IS_VIDEO_PREDICATE = text("kind = 'video'")
GALLERY_ORDER = ("user_id", "event_starts_at", "event_id", "sort_time", "id")


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaVisibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"
    HIDDEN = "hidden"


class Assignment(StrEnum):
    """Who chose an item's event. An undone match is MANUAL with no event."""

    AUTOMATIC = "automatic"
    MANUAL = "manual"


class HideReason(StrEnum):
    REPORTED = "reported"
    UPHELD = "upheld"


class MediaItem(Base):
    __tablename__ = "media_item"
    __table_args__ = (
        # PostgreSQL keeps the copy of starts_at current, so one index gives the gallery's order.
        ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            [Event.id, Event.starts_at],
            onupdate="CASCADE",
            ondelete="SET NULL",
            match="FULL",
        ),
        UniqueConstraint("user_id", "sha256"),
        CheckConstraint("shared_at IS NULL OR event_id IS NOT NULL", name="shared_with_event"),
        Index("ix_media_item_gallery", *GALLERY_ORDER),
        Index("ix_media_item_gallery_shared", *GALLERY_ORDER, postgresql_where=IS_PUBLIC_PREDICATE),
        Index("ix_media_item_gallery_videos", *GALLERY_ORDER, postgresql_where=IS_VIDEO_PREDICATE),
        Index("ix_media_item_event_user", "event_id", "user_id", "sort_time", "id"),
        Index(
            "ix_media_item_public_shared_at",
            "event_id",
            "shared_at",
            "id",
            postgresql_where=IS_PUBLIC_PREDICATE,
        ),
        Index(
            "ix_media_item_public_taken_at",
            "event_id",
            "taken_at",
            "id",
            postgresql_where=IS_PUBLIC_PREDICATE,
        ),
        Index(
            "ix_media_item_shared_at", "shared_at", postgresql_where=text("shared_at IS NOT NULL")
        ),
        Index(
            "ix_media_item_matchable",
            "taken_at",
            postgresql_where=text("assignment IS NULL AND lat IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    event_id: Mapped[UUID | None]
    event_starts_at: Mapped[datetime | None]
    # Only an item whose assignment is NULL can still be matched.
    assignment: Mapped[Assignment | None]
    kind: Mapped[MediaKind]
    storage_id: Mapped[UUID] = mapped_column(unique=True)
    sha256: Mapped[str]
    content_type: Mapped[str]
    file_extension: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    dominant_color: Mapped[str]
    duration_s: Mapped[float | None]
    taken_at: Mapped[datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Sharing and hiding are independent, so lifting a hide restores the owner's own choice.
    shared_at: Mapped[datetime | None]
    hide_reason: Mapped[HideReason | None]
    created_at: Mapped[datetime]
    visibility: Mapped[MediaVisibility] = mapped_column(
        Computed(
            "CASE WHEN hide_reason IS NOT NULL THEN 'hidden' "
            "WHEN shared_at IS NOT NULL THEN 'public' ELSE 'private' END",
            persisted=True,
        )
    )
    sort_time: Mapped[datetime] = mapped_column(
        Computed("COALESCE(taken_at, created_at)", persisted=True)
    )


class HiddenChecksum(Base):
    """Outlives the item, so that the same bytes are hidden again after a new upload."""

    __tablename__ = "hidden_checksum"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[HideReason]


class DeletedChecksum(Base):
    """An item that its owner deleted, which a library scan does not upload again."""

    __tablename__ = "deleted_checksum"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)


class ExcludedVenue(Base):
    """A venue whose events never match the member's items."""

    __tablename__ = "excluded_venue"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(
        ForeignKey(Venue.id, ondelete="CASCADE"), primary_key=True, index=True
    )
