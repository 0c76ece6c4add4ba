"""The area and the time window in which a check-in or a photo counts for an event."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case
from sqlalchemy.orm import QueryableAttribute

from houselights.core.geo import Position, calculate_distance_m
from houselights.core.schemas import Schema
from houselights.events.models import MAX_EVENT_DURATION, Event, EventType

WINDOW_MARGIN = timedelta(hours=2)
RADIUS_M_BY_EVENT_TYPE = {EventType.CONCERT: 500, EventType.FESTIVAL: 1_500}
MAX_RADIUS_M = max(RADIUS_M_BY_EVENT_TYPE.values())


class Geofence(Schema):
    """All bounds are inclusive."""

    lat: float
    lng: float
    radius_m: int
    opens_at: datetime
    closes_at: datetime

    def measure_distance_m(self, position: Position) -> float:
        return calculate_distance_m(Position(self.lat, self.lng), position)

    def contains(self, position: Position, timestamp: datetime) -> bool:
        is_in_window = self.opens_at <= timestamp <= self.closes_at
        return is_in_window and self.measure_distance_m(position) <= self.radius_m


def build_geofence(
    event_type: EventType, starts_at: datetime, ends_at: datetime, lat: float, lng: float
) -> Geofence:
    return Geofence(
        lat=lat,
        lng=lng,
        radius_m=RADIUS_M_BY_EVENT_TYPE[event_type],
        opens_at=starts_at - WINDOW_MARGIN,
        closes_at=ends_at + WINDOW_MARGIN,
    )


def build_event_geofence(event: Event) -> Geofence | None:
    """Return None for an event without a position. `event.venue` must be loaded."""
    venue = event.venue
    if venue is None or venue.lat is None or venue.lng is None:
        return None
    return build_geofence(event.type, event.starts_at, event.ends_at, venue.lat, venue.lng)


def build_radius_expression() -> ColumnElement[int]:
    return case(
        *(
            (Event.type == event_type, radius)
            for event_type, radius in RADIUS_M_BY_EVENT_TYPE.items()
        )
    )


def build_window_filter(
    range_start: datetime | ColumnElement[datetime] | QueryableAttribute[datetime],
    range_end: datetime | ColumnElement[datetime] | QueryableAttribute[datetime],
) -> ColumnElement[bool]:
    """Match events whose window overlaps the range. Pass one value twice for an instant."""
    return and_(
        Event.starts_at <= range_end + WINDOW_MARGIN,
        Event.starts_at >= range_start - (WINDOW_MARGIN + MAX_EVENT_DURATION),
        Event.ends_at >= range_start - WINDOW_MARGIN,
    )
