"""Upcoming published events around a position."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Row,
    Select,
    and_,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import fetch_rows, map_row
from houselights.core.geo import (
    Position,
    build_distance_expression,
    calculate_bounding_box,
    calculate_distance_m,
)
from houselights.core.keyset import FETCH_LIMIT
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.nearby_schemas import NearbyEvent, NearbyMap, VenuePin
from houselights.discovery.schemas import Segment
from houselights.discovery.segments import NOW, build_after_last_event_filter
from houselights.events.cards import build_event_card_fields, select_event_cards
from houselights.events.models import Event, EventArtist, EventStatus, Venue
from houselights.events.queries import VIEWER_ID, build_upcoming_filter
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


@dataclass(frozen=True)
class AreaVariant:
    """What changes the SQL of an area. Everything else is a parameter."""

    crosses_antimeridian: bool
    has_follower: bool


def bind_criteria(criteria: NearbyCriteria, now: datetime) -> tuple[AreaVariant, dict[str, Any]]:
    radius_m = criteria.radius_km * 1_000
    box = calculate_bounding_box(criteria.center, radius_m)
    parameters = {"now": now, "radius_m": radius_m, "viewer_id": criteria.follower_id}
    variant = AreaVariant(box.min_lng > box.max_lng, criteria.follower_id is not None)
    return variant, parameters | vars(box) | criteria.center._asdict()


def build_followed_lineup_filter() -> ColumnElement[bool]:
    return Event.id.in_(
        select(EventArtist.event_id)
        .join(Follow, Follow.artist_id == EventArtist.artist_id)
        .where(Follow.user_id == VIEWER_ID, build_upcoming_filter(NOW, EventArtist))
    )


def select_nearby(variant: AreaVariant, *columns: Any) -> Select[Any]:
    center = (bindparam("lat", type_=Double), bindparam("lng", type_=Double))
    lng_bounds = (Venue.lng >= bindparam("min_lng"), Venue.lng <= bindparam("max_lng"))
    statement = (
        select(*columns)
        .join_from(Venue, Event, Event.venue_id == Venue.id)
        .where(
            Venue.lat.between(bindparam("min_lat"), bindparam("max_lat")),
            or_(*lng_bounds) if variant.crosses_antimeridian else and_(*lng_bounds),
            build_distance_expression(*center, Venue.lat, Venue.lng) <= bindparam("radius_m"),
            Event.status == EventStatus.PUBLISHED,
            build_upcoming_filter(NOW),
        )
    )
    return statement.where(build_followed_lineup_filter()) if variant.has_follower else statement


@cache
def select_nearby_page(variant: AreaVariant, has_venues: bool, has_cursor: bool) -> Select[Any]:
    key_columns = (Event.starts_at, Event.id)
    keys = select_nearby(variant, *key_columns)
    if has_venues:
        keys = keys.where(Venue.id.in_(bindparam("venue_ids", expanding=True)))
    if has_cursor:
        keys = keys.where(build_after_last_event_filter(Segment.UPCOMING, key_columns))
    page = keys.order_by(*key_columns).limit(FETCH_LIMIT).subquery()
    return select_event_cards().join(page, page.c.id == Event.id).order_by(*page.c)


async def list_nearby_events(
    db_session: AsyncSession,
    criteria: NearbyCriteria,
    page_request: PageRequest,
    now: datetime,
    public_url: str,
    venue_ids: Sequence[UUID] = (),
) -> Page[NearbyEvent]:
    """List the events from the soonest, at all venues or at those in `venue_ids`."""
    variant, parameters = bind_criteria(criteria, now)
    parameters |= {"venue_ids": venue_ids, "fetch_limit": page_request.fetch_limit}
    if last_key := page_request.decode_key(tuple[datetime, UUID]):
        parameters["last_starts_at"], parameters["last_event_id"] = last_key
    statement = select_nearby_page(variant, bool(venue_ids), last_key is not None)
    rows = await fetch_rows(db_session, statement, parameters)

    def build_item(row: Row[Any]) -> NearbyEvent:
        distance_m = calculate_distance_m(criteria.center, Position(row.venue_lat, row.venue_lng))
        return NearbyEvent(**build_event_card_fields(row, public_url), distance_m=round(distance_m))

    return build_page(
        rows,
        page_request,
        build_item=build_item,
        get_key=lambda row: (row.starts_at, row.id),
    )


@cache
def select_venue_pins(variant: AreaVariant) -> Select[Any]:
    event_count = func.count().label("event_count")
    total_count = func.sum(func.count()).over().label("total_count")
    columns = (Venue.id, Venue.name, Venue.lat, Venue.lng, event_count, total_count)
    return (
        select_nearby(variant, *columns)
        .group_by(Venue.id)
        .order_by(event_count.desc(), Venue.id)
        .limit(FETCH_LIMIT)
    )


async def get_nearby_map(
    db_session: AsyncSession, criteria: NearbyCriteria, now: datetime
) -> NearbyMap:
    variant, parameters = bind_criteria(criteria, now)
    parameters["fetch_limit"] = MAX_PIN_COUNT
    rows = await fetch_rows(db_session, select_venue_pins(variant), parameters)
    return NearbyMap(
        event_count=rows[0].total_count if rows else 0,
        venues=[VenuePin.model_validate(map_row(row)) for row in rows],
    )
