"""The Catalogue's timeline, newest first."""

from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, Subquery, func, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import EventNote
from houselights.catalogue.filters import CatalogueFilter, select_filtered_sources
from houselights.catalogue.milestones import get_milestones
from houselights.catalogue.schemas import CatalogueEntry
from houselights.catalogue.thumbnails import get_own_media
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_event_card, select_event_cards
from houselights.events.models import Event

NOTE_EXCERPT_LENGTH = 200


async def list_entries(
    db_session: AsyncSession,
    user_id: UUID,
    filters: CatalogueFilter,
    page: PageRequest,
    public_url: str,
) -> Page[CatalogueEntry]:
    attended = _select_page(await select_filtered_sources(db_session, user_id, filters), page)
    note_excerpt = select(func.left(EventNote.text, NOTE_EXCERPT_LENGTH)).where(
        EventNote.user_id == user_id, EventNote.event_id == Event.id
    )
    result = await db_session.execute(
        select_event_cards()
        .add_columns(attended.c.checkin_method, note_excerpt.scalar_subquery().label("note"))
        .join(attended, attended.c.event_id == Event.id)
        .order_by(attended.c.starts_at.desc(), attended.c.event_id.desc())
        .limit(page.fetch_limit)
    )
    rows = result.all()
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


def _select_page(sources: list[Select[Any]], page: PageRequest) -> Subquery:
    """Limit each source by itself, so that each reads only one page of its index."""
    last_key = page.decode_key(tuple[datetime, UUID])
    limited_sources = []
    for source in sources:
        starts_at, event_id = source.selected_columns.starts_at, source.selected_columns.event_id
        conditions = [] if last_key is None else [tuple_(starts_at, event_id) < last_key]
        limited_sources.append(
            source.where(*conditions)
            .order_by(starts_at.desc(), event_id.desc())
            .limit(page.fetch_limit)
        )
    return union_all(*limited_sources).subquery()
