"""The Catalogue's timeline, newest first."""

from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    DateTime,
    Integer,
    Row,
    Select,
    Uuid,
    bindparam,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import EventNote
from houselights.catalogue.attended import USER_ID
from houselights.catalogue.filters import (
    STATEMENT_CACHE_SIZE,
    CatalogueFilter,
    build_filter_parameters,
    select_filtered_sources,
)
from houselights.catalogue.milestones import get_milestones
from houselights.catalogue.schemas import CatalogueEntry
from houselights.catalogue.thumbnails import get_own_media
from houselights.core.database import fetch_rows
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.core.schemas import MAX_TIMESTAMP
from houselights.events.cards import build_event_card, select_event_cards
from houselights.events.models import Event

NOTE_EXCERPT_LENGTH = 200
FIRST_PAGE_KEY = (MAX_TIMESTAMP, UUID(int=0))


async def list_entries(
    db_session: AsyncSession,
    user_id: UUID,
    filters: CatalogueFilter,
    page: PageRequest,
    public_url: str,
) -> Page[CatalogueEntry]:
    parameters = await build_filter_parameters(db_session, user_id, filters)
    last_start, last_id = page.decode_key(tuple[datetime, UUID]) or FIRST_PAGE_KEY
    parameters |= {"last_start": last_start, "last_id": last_id, "limit": page.fetch_limit}
    rows = await fetch_rows(db_session, _select_page(filters), parameters)
    if not rows:
        return Page(items=[], next_cursor=None)

    event_ids = [row.id for row in rows]
    own_media = await get_own_media(db_session, user_id, event_ids, public_url)
    milestones = await get_milestones(db_session, user_id, event_ids, rows[-1].starts_at)

    def build_entry(row: Row[Any]) -> CatalogueEntry:
        return CatalogueEntry(
            event=build_event_card(row, public_url),
            year=row.starts_at.astimezone(ZoneInfo(row.time_zone)).year,
            is_verified=row.checkin_method is not None,
            note_excerpt=row.note,
            own_media=own_media[row.id],
            milestones=milestones[row.id],
        )

    return build_page(
        rows, page, build_item=build_entry, get_key=lambda row: (row.starts_at, row.id)
    )


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _select_page(filters: CatalogueFilter) -> Select[Any]:
    limit = bindparam("limit", type_=Integer)
    last_key = tuple_(
        bindparam("last_start", type_=DateTime(timezone=True)), bindparam("last_id", type_=Uuid)
    )
    # Each source has its own limit, so that it reads only one page of its index.
    source_pages = []
    for source in select_filtered_sources(filters):
        starts_at, event_id = source.selected_columns.starts_at, source.selected_columns.event_id
        source_pages.append(
            source.where(tuple_(starts_at, event_id) < last_key)
            .order_by(starts_at.desc(), event_id.desc())
            .limit(limit)
        )
    attended = union_all(*source_pages).subquery()
    note_excerpt = select(func.left(EventNote.text, NOTE_EXCERPT_LENGTH)).where(
        EventNote.user_id == USER_ID, EventNote.event_id == Event.id
    )
    return (
        select_event_cards()
        .add_columns(attended.c.checkin_method, note_excerpt.scalar_subquery().label("note"))
        .join(attended, attended.c.event_id == Event.id)
        .order_by(attended.c.starts_at.desc(), attended.c.event_id.desc())
        .limit(limit)
    )
