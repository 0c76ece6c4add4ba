from collections import defaultdict
from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import EVENT_IDS, USER_ID
from houselights.catalogue.schemas import OwnMedia
from houselights.core.database import fetch_rows
from houselights.media.models import MediaItem
from houselights.media.queries import PREVIEW_COLUMNS, build_preview_fields
from houselights.media.schemas import MediaPreview

THUMBNAIL_COUNT = 4


async def get_own_media(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID], public_url: str
) -> defaultdict[UUID, OwnMedia]:
    """Return the count and the first thumbnails of the member's own items, by event ID."""
    parameters = {"user_id": user_id, "event_ids": list(event_ids)}
    media_by_event_id: defaultdict[UUID, OwnMedia] = defaultdict(OwnMedia)
    for row in await fetch_rows(db_session, _select_first_items(), parameters):
        media = media_by_event_id[row.event_id]
        media.count = row.item_count
        media.thumbnails.append(MediaPreview.model_validate(build_preview_fields(row, public_url)))
    return media_by_event_id


@cache
def _select_first_items() -> Select[Any]:
    items = (
        select(
            *PREVIEW_COLUMNS,
            MediaItem.event_id,
            func.count().over(partition_by=MediaItem.event_id).label("item_count"),
            func.row_number()
            .over(partition_by=MediaItem.event_id, order_by=(MediaItem.sort_time, MediaItem.id))
            .label("ordinal"),
        )
        .where(MediaItem.user_id == USER_ID, MediaItem.event_id == any_(EVENT_IDS))
        .subquery()
    )
    return select(items).where(items.c.ordinal <= THUMBNAIL_COUNT).order_by(items.c.ordinal)
