from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.schemas import CatalogueThumbnail, OwnMedia
from houselights.core.bulk import build_any_filter
from houselights.events.cards import build_media_picture
from houselights.media.models import MediaItem

THUMBNAIL_COUNT = 4


async def get_own_media(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID], public_url: str
) -> defaultdict[UUID, OwnMedia]:
    """Return the count and the first thumbnails of the member's own items, by event ID."""
    items = (
        select(
            MediaItem.id,
            MediaItem.event_id,
            MediaItem.kind,
            MediaItem.dominant_color,
            func.count().over(partition_by=MediaItem.event_id).label("item_count"),
            func.row_number()
            .over(partition_by=MediaItem.event_id, order_by=(MediaItem.sort_time, MediaItem.id))
            .label("ordinal"),
        )
        .where(MediaItem.user_id == user_id, build_any_filter(MediaItem.event_id, event_ids))
        .subquery()
    )
    rows = await db_session.execute(
        select(items).where(items.c.ordinal <= THUMBNAIL_COUNT).order_by(items.c.ordinal)
    )
    media_by_event_id: defaultdict[UUID, OwnMedia] = defaultdict(OwnMedia)
    for row in rows:
        picture = build_media_picture(row.id, row.dominant_color, public_url)
        media = media_by_event_id[row.event_id]
        media.count = row.item_count
        media.thumbnails.append(CatalogueThumbnail(id=row.id, kind=row.kind, **dict(picture)))
    return media_by_event_id
