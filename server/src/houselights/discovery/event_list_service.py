"""The dated event lists of an artist, a venue and a member."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.schemas import Segment, ViewerEventCard
from houselights.discovery.segments import (
    EventKey,
    build_after_key_filter,
    build_segment_filter,
    build_segment_order,
)
from houselights.discovery.viewer_queries import (
    build_missed_filter,
    build_viewer_event_card,
    select_viewer_event_cards,
)
from houselights.events.models import PUBLIC_STATUSES, Event, EventArtist
from houselights.events.queries import Viewer, build_event_visibility_filter
from houselights.favorites.models import SavedEvent

MISSED_EVENTS_PERIOD = timedelta(days=365)


@dataclass(frozen=True)
class EventListRequest:
    segment: Segment
    page: PageRequest
    viewer: Viewer | None
    now: datetime
    public_url: str


def select_event_keys(request: EventListRequest) -> Select[EventKey]:
    return select(Event.starts_at, Event.id).where(
        build_segment_filter(request.segment, request.now, Event)
    )


async def fetch_event_page(
    db_session: AsyncSession, keys: Select[EventKey], request: EventListRequest
) -> Page[ViewerEventCard]:
    """Page through `keys`, rows of (starts_at, event_id), and build cards for that page only."""
    segment, page = request.segment, request.page
    starts_at, event_id = keys.selected_columns
    if last_key := page.decode_key(EventKey):
        keys = keys.where(build_after_key_filter(segment, (starts_at, event_id), last_key))
    page_keys = (
        keys.order_by(*build_segment_order(segment, (starts_at, event_id)))
        .limit(page.fetch_limit)
        .subquery()
    )
    result = await db_session.execute(
        select_viewer_event_cards(request.viewer, request.now)
        .join(page_keys, page_keys.c[1] == Event.id)
        .order_by(*build_segment_order(segment, (Event.starts_at, Event.id)))
    )
    return build_page(
        result.all(),
        page,
        build_item=lambda row: build_viewer_event_card(row, request.viewer, request.public_url),
        get_key=lambda row: (row.starts_at, row.id),
    )


async def list_artist_events(
    db_session: AsyncSession, artist_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    keys = select(EventArtist.starts_at, EventArtist.event_id).where(
        EventArtist.artist_id == artist_id,
        EventArtist.status.in_(PUBLIC_STATUSES),
        build_segment_filter(request.segment, request.now, EventArtist),
    )
    return await fetch_event_page(db_session, keys, request)


async def list_venue_events(
    db_session: AsyncSession, venue_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    keys = select_event_keys(request).where(
        Event.venue_id == venue_id, Event.status.in_(PUBLIC_STATUSES)
    )
    return await fetch_event_page(db_session, keys, request)


async def list_saved_events(
    db_session: AsyncSession, user_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    keys = (
        select_event_keys(request)
        .join(SavedEvent, SavedEvent.event_id == Event.id)
        .where(SavedEvent.user_id == user_id, build_event_visibility_filter(request.viewer))
    )
    return await fetch_event_page(db_session, keys, request)


async def list_missed_events(
    db_session: AsyncSession, user_id: UUID, request: EventListRequest
) -> Page[ViewerEventCard]:
    keys = select_event_keys(request).where(
        build_missed_filter(user_id, request.now, since=request.now - MISSED_EVENTS_PERIOD)
    )
    return await fetch_event_page(db_session, keys, request)
