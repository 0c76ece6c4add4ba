"""Lists of shared items. None of them includes a position."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import fetch_rows
from houselights.core.keyset import FETCH_LIMIT, KeysetQuery
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.models import PUBLIC_STATUSES, EventArtist
from houselights.media.errors import MediaNotFoundError
from houselights.media.models import MediaItem
from houselights.media.queries import PUBLIC_ITEM_SELECT, build_public_item, get_public_item
from houselights.media.schemas import PublicMediaItem

CONCURRENT_MEDIA_MARGIN = timedelta(minutes=1)

SHARE_KEY = (MediaItem.shared_at, MediaItem.id)

_event_items = PUBLIC_ITEM_SELECT.where(MediaItem.event_id == bindparam("event_id"))

EVENT_ITEMS = KeysetQuery(_event_items, *SHARE_KEY, is_descending=True)
CONCURRENT_ITEMS = KeysetQuery(
    _event_items.where(
        MediaItem.user_id != bindparam("owner_id"),
        MediaItem.taken_at.between(bindparam("taken_from"), bindparam("taken_until")),
    ),
    MediaItem.taken_at,
    MediaItem.id,
)
ARTIST_KEY_NAMES = ("last_starts_at", "last_event_id", "last_shared_at", "last_item_id")


async def list_event_items(
    db_session: AsyncSession,
    event_id: UUID,
    viewer_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[PublicMediaItem]:
    rows = await EVENT_ITEMS.fetch_rows(
        db_session,
        {"event_id": event_id, "viewer_id": viewer_id},
        page.decode_key(tuple[datetime, UUID]),
        page.fetch_limit,
    )
    return build_page(
        rows,
        page,
        build_item=lambda row: build_public_item(row, public_url),
        get_key=lambda row: (row.shared_at, row.id),
    )


@cache
def select_artist_items(has_cursor: bool) -> Select[Any]:
    event_key = (EventArtist.starts_at, EventArtist.event_id)
    event_filter: ColumnElement[bool] = true()
    event_items = PUBLIC_ITEM_SELECT.where(MediaItem.event_id == EventArtist.event_id)
    if has_cursor:
        key_columns = (*event_key, *SHARE_KEY)
        last_key = [
            bindparam(name, type_=column.type)
            for name, column in zip(ARTIST_KEY_NAMES, key_columns, strict=True)
        ]
        event_filter = tuple_(*event_key) <= tuple_(*last_key[:2])
        event_items = event_items.where(tuple_(*key_columns) < tuple_(*last_key))
    items = (
        event_items.order_by(MediaItem.shared_at.desc(), MediaItem.id.desc())
        .limit(FETCH_LIMIT)
        .lateral()
    )
    return (
        select(items, EventArtist.starts_at)
        .join_from(EventArtist, items, true())
        .where(EventArtist.artist_id == bindparam("artist_id"))
        .where(EventArtist.status.in_(PUBLIC_STATUSES), event_filter)
        .order_by(EventArtist.starts_at.desc(), EventArtist.event_id.desc())
        .order_by(items.c.shared_at.desc(), items.c.id.desc())
        .limit(FETCH_LIMIT)
    )


async def list_artist_items(
    db_session: AsyncSession,
    artist_id: UUID,
    viewer_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[PublicMediaItem]:
    """List the items of the artist's events, latest event first."""
    parameters: dict[str, Any] = {
        "artist_id": artist_id,
        "viewer_id": viewer_id,
        "fetch_limit": page.fetch_limit,
    }
    if key := page.decode_key(tuple[datetime, UUID, datetime, UUID]):
        parameters.update(zip(ARTIST_KEY_NAMES, key, strict=True))
    rows = await fetch_rows(db_session, select_artist_items(key is not None), parameters)
    return build_page(
        rows,
        page,
        build_item=lambda row: build_public_item(row, public_url),
        get_key=lambda row: (row.starts_at, row.event_id, row.shared_at, row.id),
    )


async def get_visible_item(
    db_session: AsyncSession, media_id: UUID, viewer_id: UUID | None
) -> MediaItem:
    """Return an item that is public or belongs to the viewer."""
    item = await db_session.get(MediaItem, media_id)
    if item is None:
        raise MediaNotFoundError
    return item if item.user_id == viewer_id else await get_public_item(db_session, media_id)


async def list_concurrent_items(
    db_session: AsyncSession,
    media_id: UUID,
    viewer_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[PublicMediaItem]:
    """List other members' items of the same event, taken within a minute of the item."""
    item = await get_visible_item(db_session, media_id, viewer_id)
    if item.event_id is None or item.taken_at is None:
        return Page(items=[], next_cursor=None)

    parameters = {
        "viewer_id": viewer_id,
        "event_id": item.event_id,
        "owner_id": item.user_id,
        "taken_from": item.taken_at - CONCURRENT_MEDIA_MARGIN,
        "taken_until": item.taken_at + CONCURRENT_MEDIA_MARGIN,
    }
    last_key = page.decode_key(tuple[datetime, UUID])
    rows = await CONCURRENT_ITEMS.fetch_rows(db_session, parameters, last_key, page.fetch_limit)
    return build_page(
        rows,
        page,
        build_item=lambda row: build_public_item(row, public_url),
        get_key=lambda row: (row.taken_at, row.id),
    )
