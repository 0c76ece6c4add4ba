from datetime import datetime
from uuid import UUID

from houselights.core.schemas import Schema
from houselights.events.models import EventStatus, EventType


class Picture(Schema):
    url: str
    thumbnail_url: str
    dominant_color: str | None


class ArtistSummary(Schema):
    id: UUID
    name: str
    disambiguation: str | None


class ArtistCard(ArtistSummary):
    picture: Picture | None


class VenueSummary(Schema):
    id: UUID
    name: str
    city: str
    region: str | None
    country: str
    lat: float | None
    lng: float | None
    time_zone: str


class EventCard(Schema):
    id: UUID
    title: str
    type: EventType
    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    is_start_estimated: bool
    is_end_estimated: bool
    artists: list[ArtistSummary]
    artist_count: int
    venue: VenueSummary | None
    media_count: int
    checkin_count: int
    cover: Picture | None
