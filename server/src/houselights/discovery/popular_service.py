from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from houselights.core.database import fetch_rows
from houselights.core.keyset import FETCH_LIMIT
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.schemas import Segment, TrendingArtist
from houselights.discovery.segments import (
    NOW,
    build_after_last_event_filter,
    build_segment_filter,
    build_segment_order,
)
from houselights.events.cards import (
    build_artist_card_fields,
    build_event_card,
    select_artist_cards,
    select_event_cards,
)
from houselights.events.models import Artist, Event, EventArtist, EventStatus
from houselights.events.queries import VIEWER_ID, Viewer, build_viewer_parameters
from houselights.events.schemas import EventCard
from houselights.favorites.queries import build_followed_filter

MAX_EVENTS_PER_ARTIST = 2
TREND_ORDER = (Artist.trend_score.desc(), Artist.id.desc())
LAST_ARTIST_ID = bindparam("last_artist_id", type_=Artist.id.type)
POPULAR_KEY_NAMES = ("last_artist_id", "last_starts_at", "last_event_id")


def build_from_artist_filter(artist_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the artist and those after it in trend order.

    A cursor holds no score: decay lowers every score between two pages, which would repeat rows.
    """
    last_artist = aliased(Artist)
    last_score = select(last_artist.trend_score).where(last_artist.id == artist_id)
    return tuple_(Artist.trend_score, Artist.id) <= tuple_(last_score.scalar_subquery(), artist_id)


@cache
def select_popular_events(segment: Segment, has_cursor: bool) -> Select[Any]:
    """An event is listed under its headliner only, so it appears once across all pages."""
    entries = (
        select(EventArtist.starts_at, EventArtist.event_id)
        .where(
            EventArtist.artist_id == Artist.id,
            EventArtist.position == 0,
            EventArtist.status == EventStatus.PUBLISHED,
            build_segment_filter(segment, EventArtist),
        )
        .order_by(*build_segment_order(segment, (EventArtist.starts_at, EventArtist.event_id)))
        .limit(MAX_EVENTS_PER_ARTIST)
        .lateral()
    )
    entry_columns = (entries.c.starts_at, entries.c.event_id)
    keys = (
        select(Artist.trend_score, Artist.id.label("artist_id"), entries.c.event_id)
        .join(entries, true())
        .where(Artist.is_public)
        .order_by(*TREND_ORDER, *build_segment_order(segment, entry_columns))
        .limit(FETCH_LIMIT)
    )
    if segment is Segment.UPCOMING:
        keys = keys.where(Artist.last_event_ends_at >= NOW)
    if has_cursor:
        keys = keys.where(
            build_from_artist_filter(LAST_ARTIST_ID),
            or_(
                Artist.id != LAST_ARTIST_ID,
                build_after_last_event_filter(segment, entry_columns),
            ),
        )
    page_keys = keys.subquery()
    return (
        select_event_cards()
        .add_columns(page_keys.c.artist_id)
        .join(page_keys, page_keys.c.event_id == Event.id)
        .order_by(page_keys.c.trend_score.desc(), page_keys.c.artist_id.desc())
        .order_by(*build_segment_order(segment, (Event.starts_at, Event.id)))
    )


async def list_popular_events(
    db_session: AsyncSession, segment: Segment, page: PageRequest, now: datetime, public_url: str
) -> Page[EventCard]:
    key = page.decode_key(tuple[UUID, datetime, UUID])
    parameters: dict[str, Any] = {"now": now, "fetch_limit": page.fetch_limit}
    if key is not None:
        parameters.update(zip(POPULAR_KEY_NAMES, key, strict=True))
    rows = await fetch_rows(db_session, select_popular_events(segment, key is not None), parameters)
    return build_page(
        rows,
        page,
        build_item=lambda row: build_event_card(row, public_url),
        get_key=lambda row: (row.artist_id, row.starts_at, row.id),
    )


@cache
def select_trending_artists(has_cursor: bool) -> Select[Any]:
    statement = (
        select_artist_cards()
        .add_columns(build_followed_filter(VIEWER_ID).label("is_followed"))
        .where(Artist.is_public)
        .order_by(*TREND_ORDER)
        .limit(FETCH_LIMIT)
    )
    if has_cursor:
        return statement.where(
            build_from_artist_filter(LAST_ARTIST_ID), Artist.id != LAST_ARTIST_ID
        )
    return statement


async def list_trending_artists(
    db_session: AsyncSession, viewer: Viewer | None, page: PageRequest, public_url: str
) -> Page[TrendingArtist]:
    parameters = {"fetch_limit": page.fetch_limit, **build_viewer_parameters(viewer)}
    if key := page.decode_key(tuple[UUID]):
        [parameters["last_artist_id"]] = key
    rows = await fetch_rows(db_session, select_trending_artists(key is not None), parameters)
    return build_page(
        rows,
        page,
        build_item=lambda row: TrendingArtist(
            **build_artist_card_fields(row, public_url), is_followed=row.is_followed
        ),
        get_key=lambda row: (row.id,),
    )
