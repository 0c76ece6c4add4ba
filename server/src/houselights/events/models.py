from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houselights.accounts.models import User
from houselights.core.models import Base, UuidPrimaryKey

# The bound lets a query for running events use a range scan on starts_at.
MAX_EVENT_DURATION = timedelta(days=31)
MAX_NAME_LENGTH = 300
MAX_LINEUP_SIZE = 500


class EventType(StrEnum):
    CONCERT = "concert"
    FESTIVAL = "festival"


class EventStatus(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    MERGED = "merged"
    CANCELLED = "cancelled"
    REJECTED = "rejected"
    PRIVATE = "private"


PUBLIC_STATUSES = (EventStatus.PUBLISHED, EventStatus.CANCELLED)


def build_prefix_index(table_name: str, column_name: str) -> Index:
    """Return a btree for equality and LIKE 'prefix%', whatever the database's collation."""
    return Index(
        f"ix_{table_name}_{column_name}",
        column_name,
        postgresql_ops={column_name: "text_pattern_ops"},
    )


def build_trigram_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_name_trigram",
        "search_name",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=text("is_public"),
    )


class Artist(Base):
    __tablename__ = "artist"
    __table_args__ = (
        build_prefix_index("artist", "search_name"),
        build_trigram_index("artist"),
        Index("ix_artist_trend_score", "trend_score", "id", postgresql_where=text("is_public")),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str]
    disambiguation: Mapped[str | None]
    musicbrainz_id: Mapped[UUID | None] = mapped_column(unique=True)
    spotify_id: Mapped[str | None] = mapped_column(unique=True)
    image_url: Mapped[str | None]
    trend_score: Mapped[float] = mapped_column(server_default="0")
    is_public: Mapped[bool] = mapped_column(server_default="false")
    is_moderator_edited: Mapped[bool] = mapped_column(server_default="false")
    # Upper bound of ends_at over published events. Popular skips inactive artists with it.
    last_event_ends_at: Mapped[datetime | None] = mapped_column(index=True)
    # No foreign key: the media domain is above this one and keeps the cover columns current.
    cover_media_id: Mapped[UUID | None]
    cover_color: Mapped[str | None]


class Venue(Base):
    __tablename__ = "venue"
    __table_args__ = (
        build_prefix_index("venue", "search_name"),
        build_trigram_index("venue"),
        Index("ix_venue_position", "lat", "lng"),
        build_prefix_index("venue", "city_search_name"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),
        CheckConstraint("NOT is_public OR lat IS NOT NULL", name="public_position"),
    )

    id: Mapped[UuidPrimaryKey]
    # A private event's venue can lack any of name, city and country; each is then "".
    name: Mapped[str]
    search_name: Mapped[str]
    city: Mapped[str]
    city_search_name: Mapped[str]
    region: Mapped[str | None]
    country: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    time_zone: Mapped[str]
    musicbrainz_id: Mapped[UUID | None] = mapped_column(unique=True)
    is_public: Mapped[bool] = mapped_column(server_default="false")
    is_moderator_edited: Mapped[bool] = mapped_column(server_default="false")


class Event(Base):
    __tablename__ = "event"
    __table_args__ = (
        build_prefix_index("event", "search_name"),
        Index("ix_event_venue_id_starts_at", "venue_id", "starts_at", "id"),
        Index("ix_event_starts_at", "starts_at", "id"),
        Index(
            "ix_event_pending_starts_at",
            "starts_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_event_created_by",
            "created_by",
            "starts_at",
            postgresql_where=text("created_by IS NOT NULL"),
        ),
        Index(
            "ix_event_merged_into_id",
            "merged_into_id",
            postgresql_where=text("merged_into_id IS NOT NULL"),
        ),
        # Targets of foreign keys that keep copies of these columns current in other tables.
        UniqueConstraint("id", "status", "starts_at", "ends_at"),
        UniqueConstraint("id", "starts_at"),
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '31 days'", name="duration"
        ),
        CheckConstraint("(status = 'merged') = (merged_into_id IS NOT NULL)", name="merge_target"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    search_name: Mapped[str]
    type: Mapped[EventType]
    status: Mapped[EventStatus]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venue.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    time_zone: Mapped[str]
    is_start_estimated: Mapped[bool] = mapped_column(server_default="false")
    is_end_estimated: Mapped[bool] = mapped_column(server_default="false")
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    created_at: Mapped[datetime]
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("event.id"))
    musicbrainz_id: Mapped[UUID | None] = mapped_column(unique=True)
    # Identifies the CSV row that created the event, also after an edit or a merge.
    import_key: Mapped[str | None] = mapped_column(unique=True)
    is_moderator_edited: Mapped[bool] = mapped_column(server_default="false")
    artist_count: Mapped[int] = mapped_column(server_default="0")
    media_count: Mapped[int] = mapped_column(server_default="0")
    checkin_count: Mapped[int] = mapped_column(server_default="0")
    cover_media_id: Mapped[UUID | None]
    cover_color: Mapped[str | None]

    venue: Mapped[Venue | None] = relationship(lazy="raise")


class EventArtist(Base):
    """One line-up entry. Position 0 is the headliner.

    The event's status and times are part of the foreign key, so PostgreSQL keeps these copies
    current and an artist's events are read in date order from one index.
    """

    __tablename__ = "event_artist"
    __table_args__ = (
        ForeignKeyConstraint(
            ["event_id", "status", "starts_at", "ends_at"],
            ["event.id", "event.status", "event.starts_at", "event.ends_at"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        Index(
            "ix_event_artist_artist_id_starts_at",
            "artist_id",
            "starts_at",
            "event_id",
            postgresql_include=["ends_at", "status", "position"],
        ),
        UniqueConstraint("event_id", "position"),
    )

    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    artist_id: Mapped[UUID] = mapped_column(ForeignKey("artist.id"), primary_key=True)
    position: Mapped[int]
    status: Mapped[EventStatus]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
