"""Lists of shared items. None of them includes a position."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.models import PUBLIC_STATUSES, EventArtist
from houselights.media.errors import MediaNotFoundError
from houselights.media.models import MediaItem
from houselights.media.queries import build_public_item, get_public_item, select_public_items
from houselights.media.schemas import PublicMediaItem

CONCURRENT_MEDIA_MARGIN = timedelta(minutes=1)

NEWEST_SHARE_FIRST = (MediaItem.shared_at.desc(), MediaItem.id.desc())


async def list_event_items(
    db_session: AsyncSession,
    event_id: UUID,
    viewer_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[PublicMediaItem]:
    statement = select_public_items(viewer_id).where(MediaItem.event_id == event_id)
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(MediaItem.shared_at, MediaItem.id) < key)
    result = await db_session.execute(
        statement.order_by(*NEWEST_SHARE_FIRST).limit(page.fetch_limit)
    )
    return build_page(
        result.all(),
        page,
        build_item=lambda row: build_public_item(row, public_url),
        get_key=lambda row: (row.shared_at, row.id),
    )


async def list_artist_items(
    db_session: AsyncSession,
    artist_id: UUID,
    viewer_id: UUID | None,
    page: PageRequest,
    public_url: str,
) -> Page[PublicMediaItem]:
    """List the items of the artist's events, latest event first."""
    event_filter: ColumnElement[bool] = true()
    event_items = select_public_items(viewer_id).where(MediaItem.event_id == EventArtist.event_id)
    if key := page.decode_key(tuple[datetime, UUID, datetime, UUID]):
        event_key = (EventArtist.starts_at, EventArtist.event_id)
        event_filter = tuple_(*event_key) <= key[:2]
        event_items = event_items.where(tuple_(*event_key, MediaItem.shared_at, MediaItem.id) < key)
    items = event_items.order_by(*NEWEST_SHARE_FIRST).limit(page.fetch_limit).lateral()

    result = await db_session.execute(
        select(items, EventArtist.starts_at)
        .join_from(EventArtist, items, true())
        .where(EventArtist.artist_id == artist_id, EventArtist.status.in_(PUBLIC_STATUSES))
        .where(event_filter)
        .order_by(
            EventArtist.starts_at.desc(),
            EventArtist.event_id.desc(),
            items.c.shared_at.desc(),
            items.c.id.desc(),
        )
        .limit(page.fetch_limit)
    )
    return build_page(
        result.all(),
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

    statement = select_public_items(viewer_id).where(
        MediaItem.event_id == item.event_id,
        MediaItem.user_id != item.user_id,
        MediaItem.taken_at.between(
            item.taken_at - CONCURRENT_MEDIA_MARGIN, item.taken_at + CONCURRENT_MEDIA_MARGIN
        ),
    )
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(MediaItem.taken_at, MediaItem.id) > key)
    result = await db_session.execute(
        statement.order_by(MediaItem.taken_at, MediaItem.id).limit(page.fetch_limit)
    )
    return build_page(
        result.all(),
        page,
        build_item=lambda row: build_public_item(row, public_url),
        get_key=lambda row: (row.taken_at, row.id),
    )
