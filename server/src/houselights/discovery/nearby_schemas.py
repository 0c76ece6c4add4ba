from uuid import UUID

from houselights.core.schemas import Schema
from houselights.events.schemas import EventCard


class NearbyEvent(EventCard):
    distance_m: int


class VenuePin(Schema):
    id: UUID
    name: str
    lat: float
    lng: float
    event_count: int


class NearbyMap(Schema):
    """`event_count` covers the whole area, also when `venues` holds only the busiest venues."""

    event_count: int
    venues: list[VenuePin]
