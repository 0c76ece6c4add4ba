from datetime import date
from uuid import UUID

from pydantic import Field

from houselights.core.schemas import Schema
from houselights.events.schemas import ArtistCard, EventCard
from houselights.media.schemas import MediaPreview


class OwnMedia(Schema):
    count: int = 0
    thumbnails: list[MediaPreview] = Field(default_factory=list)


class CatalogueMilestone(Schema):
    """The member's `ordinal`-th event overall or, with `artistName`, with that artist."""

    ordinal: int
    artist_name: str | None


class CatalogueEntry(Schema):
    event: EventCard
    year: int
    is_verified: bool
    note_excerpt: str | None
    own_media: OwnMedia
    milestones: list[CatalogueMilestone]


class CatalogueYear(Schema):
    year: int
    event_count: int
    month_counts: list[int]


class CatalogueSummary(Schema):
    event_count: int
    verified_count: int
    artist_count: int
    country_count: int
    first_year: int | None
    years: list[CatalogueYear]


class CatalogueArtist(ArtistCard):
    is_public: bool
    is_own_picture: bool = Field(description="`picture` is private, so it needs the Bearer header.")
    event_count: int


class CatalogueCity(Schema):
    id: str
    name: str
    region: str | None
    country_name: str | None
    lat: float | None
    lng: float | None
    event_count: int


class CatalogueDate(Schema):
    event_id: UUID
    title: str
    venue_name: str | None
    start_date: date
    end_date: date
    media_count: int
