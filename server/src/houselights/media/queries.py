"""The selects, filters and row mappers that every list of items reuses."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.accounts.queries import IS_ACTIVE_USER, build_not_blocked_filter
from houselights.core.bulk import build_any_filter
from houselights.core.database import map_row
from houselights.events.models import Event
from houselights.events.queries import VIEWER_ID
from houselights.media.errors import MediaNotFoundError
from houselights.media.files import MediaVariant
from houselights.media.models import MediaItem, MediaKind, MediaVisibility
from houselights.media.schemas import GalleryItem, PublicMediaItem

IS_PUBLIC_ITEM = MediaItem.visibility == MediaVisibility.PUBLIC
# Needs a join to the owner's row.
IS_VISIBLE_TO_GUESTS = and_(IS_PUBLIC_ITEM, IS_ACTIVE_USER)

PREVIEW_COLUMNS = (
    MediaItem.id,
    MediaItem.kind,
    MediaItem.width,
    MediaItem.height,
    MediaItem.dominant_color,
    MediaItem.duration_s,
    MediaItem.taken_at,
)

# Takes the parameter `viewer_id`, which is None for a guest.
PUBLIC_ITEM_SELECT = (
    select(
        *PREVIEW_COLUMNS,
        MediaItem.event_id,
        MediaItem.user_id,
        MediaItem.shared_at,
        User.display_name,
    )
    .join_from(MediaItem, User, User.id == MediaItem.user_id)
    .where(IS_VISIBLE_TO_GUESTS, build_not_blocked_filter(VIEWER_ID, MediaItem.user_id))
)

GALLERY_ITEM_SELECT = select(
    *PREVIEW_COLUMNS,
    MediaItem.user_id,
    MediaItem.event_id,
    MediaItem.event_starts_at,
    MediaItem.assignment,
    MediaItem.visibility,
    MediaItem.hide_reason,
    MediaItem.shared_at,
    MediaItem.lat,
    MediaItem.lng,
    MediaItem.file_extension,
    MediaItem.created_at,
    MediaItem.sort_time,
    Event.title.label("event_title"),
    Event.status.label("event_status"),
    Event.time_zone.label("event_time_zone"),
).outerjoin_from(MediaItem, Event, Event.id == MediaItem.event_id)


def build_owned_filter(user_id: UUID, media_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(MediaItem.user_id == user_id, build_any_filter(MediaItem.id, media_ids))


def build_file_url(media_id: UUID, variant: MediaVariant, public_url: str) -> str:
    return f"{public_url}/media/{media_id}/{variant}"


def build_file_name(media_id: UUID, file_extension: str) -> str:
    return f"houselights-{media_id}.{file_extension}"


def build_preview_fields(row: Row[Any], public_url: str) -> dict[str, Any]:
    """Return the input of `MediaPreview` or a subclass, from a row with PREVIEW_COLUMNS."""
    is_video = row.kind is MediaKind.VIDEO
    return map_row(row) | {
        "url": build_file_url(row.id, MediaVariant.DISPLAY, public_url),
        "thumbnail_url": build_file_url(row.id, MediaVariant.THUMBNAIL, public_url),
        "video_url": build_file_url(row.id, MediaVariant.VIDEO, public_url) if is_video else None,
    }


def build_public_item(row: Row[Any], public_url: str) -> PublicMediaItem:
    fields = build_preview_fields(row, public_url)
    fields["owner"] = {"id": row.user_id, "display_name": row.display_name}
    return PublicMediaItem.model_validate(fields)


def build_gallery_item(row: Row[Any], public_url: str) -> GalleryItem:
    fields = build_preview_fields(row, public_url)
    fields["original_url"] = build_file_url(row.id, MediaVariant.ORIGINAL, public_url)
    fields["file_name"] = build_file_name(row.id, row.file_extension)
    fields["event"] = None
    if row.event_id is not None:
        fields["event"] = {
            "id": row.event_id,
            "title": row.event_title,
            "status": row.event_status,
            "starts_at": row.event_starts_at,
            "time_zone": row.event_time_zone,
        }
    return GalleryItem.model_validate(fields)


async def get_gallery_items(
    db_session: AsyncSession, user_id: UUID, media_ids: Collection[UUID], public_url: str
) -> list[GalleryItem]:
    """Raise MediaNotFoundError unless the member owns every item."""
    rows = await db_session.execute(
        GALLERY_ITEM_SELECT.where(build_owned_filter(user_id, media_ids))
    )
    items_by_id = {row.id: build_gallery_item(row, public_url) for row in rows}
    if len(items_by_id) != len(set(media_ids)):
        raise MediaNotFoundError
    return [items_by_id[media_id] for media_id in dict.fromkeys(media_ids)]


async def get_gallery_item(
    db_session: AsyncSession, user_id: UUID, media_id: UUID, public_url: str
) -> GalleryItem:
    [item] = await get_gallery_items(db_session, user_id, [media_id], public_url)
    return item


async def get_public_item(db_session: AsyncSession, media_id: UUID) -> MediaItem:
    """Return an item that guests can see. A missing item and a private one raise the same error."""
    item = await db_session.scalar(
        select(MediaItem)
        .join(User, User.id == MediaItem.user_id)
        .where(MediaItem.id == media_id, IS_VISIBLE_TO_GUESTS)
    )
    if item is None:
        raise MediaNotFoundError
    return item
