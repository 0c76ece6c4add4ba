"""The dated event lists of an artist, a venue and a member."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import fetch_rows
from houselights.core.keyset import FETCH_LIMIT
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.schemas import Segment, ViewerEventCard
from houselights.discovery.segments import (
    NOW,
    EventKey,
    build_after_last_event_filter,
    build_segment_filter,
    build_segment_order,
)
from houselights.discovery.viewer_queries import (
    build_unattended_filter,
    build_viewer_event_card,
    select_viewer_event_cards,
)
from houselights.events.models import PUBLIC_STATUSES, Event, EventArtist
from houselights.events.queries import IS_VISIBLE_EVENT, VIEWER_ID, Viewer, build_viewer_parameters
from houselights.favorites.models import Follow
from houselights.favorites.queries import build_saved_filter


@dataclass(frozen=True)
class EventListRequest:
    segment: Segment
    page: PageRequest
    viewer: Viewer | None
    now: datetime
    public_url: str


@dataclass(frozen=True)
class PageVariant:
    """What changes a list's SQL. Everything else is a parameter."""

    segment: Segment
    has_viewer: bool
    has_cursor: bool


# Selects the (starts_at, event_id) of the events in a list.
KeySelector = Callable[[PageVariant], Select[EventKey]]


def limit_to_page(keys: Select[EventKey], variant: PageVariant) -> Select[EventKey]:
    starts_at, event_id = keys.selected_columns
    if variant.has_cursor:
        keys = keys.where(build_after_last_event_filter(variant.segment, (starts_at, event_id)))
    return keys.order_by(*build_segment_order(variant.segment, (starts_at, event_id))).limit(
        FETCH_LIMIT
    )


def select_event_keys(variant: PageVariant) -> Select[EventKey]:
    return select(Event.starts_at, Event.id).where(build_segment_filter(variant.segment, Event))


def select_lineup_keys(variant: PageVariant) -> Select[EventKey]:
    return select(EventArtist.starts_at, EventArtist.event_id).where(
        build_segment_filter(variant.segment, EventArtist)
    )


def select_artist_event_keys(variant: PageVariant) -> Select[EventKey]:
    return select_lineup_keys(variant).where(
        EventArtist.artist_id == bindparam("artist_id"), EventArtist.status.in_(PUBLIC_STATUSES)
    )


def select_venue_event_keys(variant: PageVariant) -> Select[EventKey]:
    return select_event_keys(variant).where(
        Event.venue_id == bindparam("venue_id"), Event.status.in_(PUBLIC_STATUSES)
    )


def select_saved_event_keys(variant: PageVariant) -> Select[EventKey]:
    return select_event_keys(variant).where(build_saved_filter(VIEWER_ID), IS_VISIBLE_EVENT)


def select_missed_event_keys(variant: PageVariant) -> Select[EventKey]:
    """Read one page per followed artist, so that the cost does not grow with the archive."""
    artist_keys = select_lineup_keys(variant).where(
        EventArtist.artist_id == Follow.artist_id,
        build_unattended_filter(VIEWER_ID, NOW, EventArtist),
    )
    artist_page = limit_to_page(artist_keys, variant).lateral()
    return (
        select(artist_page.c.starts_at, artist_page.c.event_id)
        .distinct()
        .join_from(Follow, artist_page, true())
        .where(Follow.user_id == VIEWER_ID)
    )


@cache
def select_event_page(select_keys: KeySelector, variant: PageVariant) -> Select[Any]:
    """Limit the keys first, so that cards are built for one page only."""
    page_keys = limit_to_page(select_keys(variant), variant).subquery()
    return (
        select_viewer_event_cards(variant.has_viewer)
        .join(page_keys, page_keys.c[1] == Event.id)
        .order_by(*build_segment_order(variant.segment, (Event.starts_at, Event.id)))
    )


async def fetch_event_page(
    db_session: AsyncSession, select_keys: KeySelector, request: EventListRequest, **ids: UUID
) -> Page[ViewerEventCard]:
    page, viewer = request.page, request.viewer
    parameters = {"now": request.now, "fetch_limit": page.fetch_limit, **ids}
    parameters.update(build_viewer_parameters(viewer))
    last_key = page.decode_key(tuple[datetime, UUID])
    if last_key is not None:
        parameters["last_starts_at"], parameters["last_event_id"] = last_key
    variant = PageVariant(request.segment, viewer is not None, last_key is not None)
    rows = await fetch_rows(db_session, select_event_page(select_keys, variant), parameters)
    return build_page(
        rows,
        page,
        build_item=lambda row: build_viewer_event_card(row, viewer, request.public_url),
        get_key=lambda row: (row.starts_at, row.id),
    )


async def list_artist_events(
    db_session: AsyncSession, artist_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    return await fetch_event_page(
        db_session, select_artist_event_keys, request, artist_id=artist_id
    )


async def list_venue_events(
    db_session: AsyncSession, venue_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    return await fetch_event_page(db_session, select_venue_event_keys, request, venue_id=venue_id)


async def list_saved_events(
    db_session: AsyncSession, request: EventListRequest
) -> Page[ViewerEventCard]:
    return await fetch_event_page(db_session, select_saved_event_keys, request)


async def list_missed_events(
    db_session: AsyncSession, request: EventListRequest
) -> Page[ViewerEventCard]:
    return await fetch_event_page(db_session, select_missed_event_keys, request)
