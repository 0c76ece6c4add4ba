"""Publishes the rows of an event file that the archive does not hold yet."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter
from houselights.core.locks import acquire_advisory_lock
from houselights.core.query_plans import reuse_query_plans
from houselights.events.artist_service import find_or_create_artists
from houselights.events.csv_parser import EventRow
from houselights.events.models import PUBLIC_STATUSES, Event, EventArtist, EventStatus
from houselights.events.schedule import Schedule
from houselights.events.service import EventDraft, create_events
from houselights.events.venue_service import find_or_create_public_venues

START_SEARCH_MARGIN = timedelta(days=1)


@dataclass(frozen=True)
class ImportResult:
    created_event_ids: list[UUID]
    known_row_numbers: list[int]


async def lock_imports(db_session: AsyncSession) -> None:
    """Serialise imports until the commit, or each would create the same artists and venues."""
    await acquire_advisory_lock(db_session, "import-events")


def is_same_start(schedule: Schedule, starts_at: datetime, is_estimated: bool) -> bool:
    """An estimated start equals any start on its local date. Two known starts must be equal."""
    if not schedule.is_start_estimated and not is_estimated:
        return schedule.starts_at == starts_at
    time_zone = ZoneInfo(schedule.time_zone)
    return schedule.starts_at.astimezone(time_zone).date() == starts_at.astimezone(time_zone).date()


async def exclude_listed_events(
    db_session: AsyncSession, drafts: Sequence[EventDraft]
) -> list[EventDraft]:
    """Drop each draft whose headliner, venue and start match an event from any source."""
    if not drafts:
        return []
    start_times = [draft.schedule.starts_at for draft in drafts]
    headliner_ids = {draft.artist_ids[0] for draft in drafts if draft.artist_ids}
    rows = await db_session.execute(
        select(Event.venue_id, EventArtist.artist_id, Event.starts_at, Event.is_start_estimated)
        .join(EventArtist, EventArtist.event_id == Event.id)
        .where(
            build_any_filter(Event.venue_id, {draft.venue_id for draft in drafts}),
            build_any_filter(EventArtist.artist_id, headliner_ids),
            EventArtist.position == 0,
            Event.status.in_(PUBLIC_STATUSES),
            Event.starts_at.between(
                min(start_times) - START_SEARCH_MARGIN, max(start_times) + START_SEARCH_MARGIN
            ),
        )
    )
    listed_starts = defaultdict(list)
    for venue_id, artist_id, starts_at, is_estimated in rows:
        listed_starts[venue_id, artist_id].append((starts_at, is_estimated))

    def is_listed(draft: EventDraft) -> bool:
        starts = listed_starts[draft.venue_id, draft.artist_ids[0]] if draft.artist_ids else []
        return any(is_same_start(draft.schedule, *start) for start in starts)

    return [draft for draft in drafts if not is_listed(draft)]


async def import_rows(
    db_session: AsyncSession, rows: Sequence[EventRow], now: datetime
) -> ImportResult:
    """Create published events. An existing event is never changed."""
    await lock_imports(db_session)
    is_imported = build_any_filter(Event.import_key, [row.import_key for row in rows])
    imported_keys = set(await db_session.scalars(select(Event.import_key).where(is_imported)))
    new_rows = [row for row in rows if row.import_key not in imported_keys]

    artist_ids = await find_or_create_artists(
        db_session, [name for row in new_rows for name in row.artist_names]
    )
    venue_ids = await find_or_create_public_venues(db_session, [row.venue for row in new_rows])
    drafts = [
        EventDraft(
            title=row.title,
            type=row.type,
            schedule=row.schedule,
            venue_id=venue_ids[row.venue],
            artist_ids=[artist_ids[name] for name in row.artist_names],
            import_key=row.import_key,
        )
        for row in new_rows
    ]
    drafts = await exclude_listed_events(db_session, drafts)
    await reuse_query_plans(db_session)
    event_ids = await create_events(db_session, drafts, status=EventStatus.PUBLISHED, now=now)

    created_keys = {draft.import_key for draft in drafts}
    return ImportResult(
        event_ids, [row.number for row in rows if row.import_key not in created_keys]
    )
