"""Lists and counts of a member's own items."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, func, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.geo import Position, build_bounding_box_filter, calculate_bounding_box
from houselights.core.keyset import KeysetQuery
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_event_card, select_event_cards
from houselights.events.geofence import build_window_filter
from houselights.events.models import Event, EventStatus, Venue
from houselights.events.queries import MemberViewer, build_event_visibility_filter
from houselights.events.schemas import EventCard
from houselights.favorites.models import SavedEvent
from houselights.media.import_queries import build_attended_filter
from houselights.media.matching import build_start_offset_expression
from houselights.media.models import MediaItem, MediaKind, MediaVisibility
from houselights.media.queries import GALLERY_ITEM_SELECT, IS_PUBLIC_ITEM, build_gallery_item
from houselights.media.schemas import GalleryCounts, GalleryFilter, GalleryItem

SUGGESTION_COUNT = 10
SUGGESTION_RADIUS_M = 25_000
SUGGESTION_TIME_MARGIN = timedelta(hours=12)

FILTER_CONDITIONS: dict[GalleryFilter, ColumnElement[bool]] = {
    GalleryFilter.ALL: true(),
    GalleryFilter.SHARED: IS_PUBLIC_ITEM,
    GalleryFilter.PRIVATE: MediaItem.visibility == MediaVisibility.PRIVATE,
    GalleryFilter.VIDEOS: MediaItem.kind == MediaKind.VIDEO,
    GalleryFilter.UNMATCHED: MediaItem.event_id.is_(None),
}

ITEM_KEY = (MediaItem.sort_time, MediaItem.id)
EVENT_ITEM_KEY = (MediaItem.event_starts_at, MediaItem.event_id, *ITEM_KEY)


@cache
def build_gallery_query(
    gallery_filter: GalleryFilter, *, has_event_id: bool, is_matched: bool
) -> KeysetQuery:
    statement = GALLERY_ITEM_SELECT.where(
        MediaItem.user_id == bindparam("user_id"), FILTER_CONDITIONS[gallery_filter]
    )
    if has_event_id:
        statement = statement.where(MediaItem.event_id == bindparam("event_id"))
    if is_matched:
        matched_items = statement.where(MediaItem.event_starts_at.is_not(None))
        return KeysetQuery(matched_items, *EVENT_ITEM_KEY, is_descending=True)
    return KeysetQuery(statement.where(MediaItem.event_id.is_(None)), *ITEM_KEY, is_descending=True)


async def list_gallery_items(
    db_session: AsyncSession,
    user_id: UUID,
    gallery_filter: GalleryFilter,
    event_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[GalleryItem]:
    """List the items by event, latest event first, and then the Unmatched ones."""
    parameters = {"user_id": user_id, "event_id": event_id}
    key = page.decode_key(tuple[datetime | None, UUID | None, datetime, UUID])
    unmatched_key = key[2:] if key and key[1] is None else None

    rows: list[Row[Any]] = []
    if unmatched_key is None and gallery_filter is not GalleryFilter.UNMATCHED:
        query = build_gallery_query(
            gallery_filter, has_event_id=event_id is not None, is_matched=True
        )
        rows += await query.fetch_rows(db_session, parameters, key, page.fetch_limit)
    if len(rows) < page.fetch_limit and event_id is None:
        query = build_gallery_query(gallery_filter, has_event_id=False, is_matched=False)
        missing_count = page.fetch_limit - len(rows)
        rows += await query.fetch_rows(db_session, parameters, unmatched_key, missing_count)
    return build_page(
        rows,
        page,
        build_item=lambda row: build_gallery_item(row, public_url),
        get_key=lambda row: (row.event_starts_at, row.event_id, row.sort_time, row.id),
    )


async def count_gallery_items(db_session: AsyncSession, user_id: UUID) -> GalleryCounts:
    counts = (
        func.count().filter(condition).label(gallery_filter.value)
        for gallery_filter, condition in FILTER_CONDITIONS.items()
    )
    result = await db_session.execute(select(*counts).where(MediaItem.user_id == user_id))
    return GalleryCounts.model_validate(result.one())


async def suggest_events(
    db_session: AsyncSession, item: GalleryItem, public_url: str
) -> list[EventCard]:
    """Return the events that the item is most likely from, nearest in time first.

    The candidates are the owner's attended events, and saved or nearby events around that time.
    """
    capture_time = item.taken_at or item.created_at
    is_around_capture = build_window_filter(
        capture_time - SUGGESTION_TIME_MARGIN, capture_time + SUGGESTION_TIME_MARGIN
    )
    candidate_selects = [
        select(Event.id).where(build_attended_filter(item.user_id)),
        select(Event.id)
        .join(SavedEvent)
        .where(SavedEvent.user_id == item.user_id, is_around_capture),
    ]
    if item.lat is not None and item.lng is not None:
        box = calculate_bounding_box(Position(item.lat, item.lng), SUGGESTION_RADIUS_M)
        is_nearby = build_bounding_box_filter(Venue.lat, Venue.lng, box)
        candidate_selects.append(select(Event.id).join(Venue).where(is_nearby, is_around_capture))

    rows = await db_session.execute(
        select_event_cards()
        .where(Event.id.in_(union(*(each.correlate(None) for each in candidate_selects))))
        .where(build_event_visibility_filter(MemberViewer(item.user_id)))
        .where(Event.status != EventStatus.CANCELLED, Event.id.is_distinct_from(item.event_id))
        .order_by(build_start_offset_expression(capture_time), Event.id)
        .limit(SUGGESTION_COUNT)
    )
    return [build_event_card(row, public_url) for row in rows]
