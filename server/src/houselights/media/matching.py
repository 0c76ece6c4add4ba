"""Picks the event whose geofence holds an item's capture time and position."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.checkins.models import CheckIn
from houselights.core.bulk import build_any_filter
from houselights.core.geo import EARTH_RADIUS_M, Position, build_distance_expression
from houselights.events.geofence import MAX_RADIUS_M, build_radius_expression, build_window_filter
from houselights.events.models import Event, EventStatus, Venue
from houselights.favorites.queries import build_saved_filter
from houselights.media.models import ExcludedVenue, MediaItem

MAX_RADIUS_DEGREES = math.degrees(MAX_RADIUS_M / EARTH_RADIUS_M)

UserIdOperand = UUID | SQLColumnExpression[UUID]


@dataclass(frozen=True)
class EventMatch:
    event_id: UUID
    starts_at: datetime
    distance_m: float


def build_matchable_filter(user_id: UserIdOperand) -> ColumnElement[bool]:
    """Match published events and the member's pending ones, except at excluded venues."""
    is_own_proposal = and_(Event.status == EventStatus.PENDING, Event.created_by == user_id)
    is_excluded = (
        exists()
        .where(ExcludedVenue.user_id == user_id, ExcludedVenue.venue_id == Event.venue_id)
        .correlate_except(ExcludedVenue)
    )
    return and_(or_(Event.status == EventStatus.PUBLISHED, is_own_proposal), ~is_excluded)


def build_checkin_filter(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(CheckIn.user_id == user_id, CheckIn.event_id == Event.id).correlate(Event)


def select_containing_events(
    user_id: UserIdOperand, lat: Any, lng: Any, taken_at: Any
) -> Select[tuple[UUID, datetime, float]]:
    """Select the events whose geofence holds the capture. Each argument is a value or a column."""
    distance_m = build_distance_expression(Venue.lat, Venue.lng, lat, lng)
    return (
        select(Event.id, Event.starts_at, distance_m.label("distance_m"))
        .join(Venue, Venue.id == Event.venue_id)
        .where(
            # The latitude band lets the venue index answer the distance condition.
            Venue.lat.between(lat - MAX_RADIUS_DEGREES, lat + MAX_RADIUS_DEGREES),
            distance_m <= build_radius_expression(),
            build_window_filter(taken_at, taken_at),
            build_matchable_filter(user_id),
        )
    )


def build_start_offset_expression(time: datetime) -> ColumnElement[float]:
    """The absolute number of seconds between `time` and the event's start."""
    return func.abs(func.extract("epoch", Event.starts_at - time))


async def find_match(
    db_session: AsyncSession,
    user_id: UUID,
    position: Position,
    taken_at: datetime,
    only_event_id: UUID | None = None,
) -> EventMatch | None:
    """Prefer a checked-in event, then a saved one, the nearest venue and the nearest start."""
    statement = select_containing_events(user_id, position.lat, position.lng, taken_at)
    if only_event_id is not None:
        statement = statement.where(Event.id == only_event_id)
    result = await db_session.execute(
        statement.order_by(
            build_checkin_filter(user_id).desc(),
            build_saved_filter(user_id).desc(),
            statement.selected_columns.distance_m,
            build_start_offset_expression(taken_at),
            Event.id,
        ).limit(1)
    )
    row = result.first()
    return EventMatch(*row) if row else None


def select_rematch_candidates(event_ids: Collection[UUID] | None) -> Select[Any]:
    """Select the Unmatched items inside a geofence of `event_ids`, or of any event for None."""
    events = select_containing_events(
        MediaItem.user_id, MediaItem.lat, MediaItem.lng, MediaItem.taken_at
    )
    if event_ids is not None:
        events = events.where(build_any_filter(Event.id, event_ids))
    return select(
        MediaItem.id, MediaItem.user_id, MediaItem.lat, MediaItem.lng, MediaItem.taken_at
    ).where(
        MediaItem.assignment.is_(None),
        MediaItem.lat.is_not(None),
        events.correlate(MediaItem).exists(),
    )
