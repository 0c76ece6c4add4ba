"""Upcoming published events around a position."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.geo import (
    Position,
    build_bounding_box_filter,
    build_distance_expression,
    calculate_bounding_box,
    calculate_distance_m,
)
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.nearby_schemas import NearbyEvent, NearbyMap, VenuePin
from houselights.events.cards import build_event_card_fields, select_event_cards
from houselights.events.models import Event, EventArtist, EventStatus, Venue
from houselights.events.queries import build_upcoming_filter
from houselights.favorites.models import Follow

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100
MAX_PIN_COUNT = 500


@dataclass(frozen=True)
class NearbyCriteria:
    center: Position
    radius_km: float = DEFAULT_RADIUS_KM
    # Restricts the events to the artists whom this member follows.
    follower_id: UUID | None = None


def build_followed_lineup_filter(follower_id: UUID, now: datetime) -> ColumnElement[bool]:
    return Event.id.in_(
        select(EventArtist.event_id)
        .join(Follow, Follow.artist_id == EventArtist.artist_id)
        .where(Follow.user_id == follower_id, build_upcoming_filter(now, EventArtist))
    )


def select_nearby(criteria: NearbyCriteria, now: datetime, *columns: Any) -> Select[Any]:
    radius_m = criteria.radius_km * 1_000
    box = calculate_bounding_box(criteria.center, radius_m)
    statement = (
        select(*columns)
        .join_from(Venue, Event, Event.venue_id == Venue.id)
        .where(
            build_bounding_box_filter(Venue.lat, Venue.lng, box),
            build_distance_expression(*criteria.center, Venue.lat, Venue.lng) <= radius_m,
            Event.status == EventStatus.PUBLISHED,
            build_upcoming_filter(now),
        )
    )
    if criteria.follower_id is not None:
        statement = statement.where(build_followed_lineup_filter(criteria.follower_id, now))
    return statement


async def list_nearby_events(
    db_session: AsyncSession,
    criteria: NearbyCriteria,
    page_request: PageRequest,
    now: datetime,
    public_url: str,
    venue_ids: Sequence[UUID] = (),
) -> Page[NearbyEvent]:
    """List the events from the soonest, at all venues or at those in `venue_ids`."""
    keys = select_nearby(criteria, now, Event.starts_at, Event.id)
    if venue_ids:
        keys = keys.where(Venue.id.in_(venue_ids))
    if last_key := page_request.decode_key(tuple[datetime, UUID]):
        keys = keys.where(tuple_(Event.starts_at, Event.id) > last_key)
    page = keys.order_by(Event.starts_at, Event.id).limit(page_request.fetch_limit).subquery()
    result = await db_session.execute(
        select_event_cards().join(page, page.c.id == Event.id).order_by(*page.c)
    )

    def build_item(row: Row[Any]) -> NearbyEvent:
        distance_m = calculate_distance_m(criteria.center, Position(row.venue_lat, row.venue_lng))
        return NearbyEvent(**build_event_card_fields(row, public_url), distance_m=round(distance_m))

    return build_page(
        result.all(),
        page_request,
        build_item=build_item,
        get_key=lambda row: (row.starts_at, row.id),
    )


async def get_nearby_map(
    db_session: AsyncSession, criteria: NearbyCriteria, now: datetime
) -> NearbyMap:
    event_count = func.count().label("event_count")
    total_count = func.sum(func.count()).over().label("total_count")
    columns = (Venue.id, Venue.name, Venue.lat, Venue.lng, event_count, total_count)
    result = await db_session.execute(
        select_nearby(criteria, now, *columns)
        .group_by(Venue.id)
        .order_by(event_count.desc(), Venue.id)
        .limit(MAX_PIN_COUNT)
    )
    rows = result.all()
    return NearbyMap(
        event_count=rows[0].total_count if rows else 0,
        venues=[VenuePin.model_validate(row) for row in rows],
    )
