"""Commit and undo. Each runs a fixed number of statements, whatever the size of the file."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance import import_service
from houselights.attendance import service as attendance_service
from houselights.attendance.models import HistoryImport
from houselights.attendance.venue_service import VenueInput, find_or_create_venues
from houselights.catalogue.history_import.errors import HistoryImportNotFoundError
from houselights.catalogue.history_import.loading import ResolvedEvent
from houselights.catalogue.history_import.planning import PlannedEvent, plan_import
from houselights.catalogue.history_import.queries import list_imported_events
from houselights.catalogue.history_import.schemas import HistoryImportResult, HistoryUndoResult
from houselights.core.query_plans import reuse_query_plans
from houselights.core.text import normalize_name
from houselights.events.artist_service import find_or_create_artists
from houselights.events.models import EventStatus
from houselights.events.service import EventDraft, create_events, delete_private_events


@dataclass(frozen=True)
class AddedEvent:
    id: UUID
    starts_at: datetime
    lineup_ids: set[UUID]
    seen_ids: set[UUID]
    note: str


async def commit_import(
    db_session: AsyncSession,
    user_id: UUID,
    file_name: str,
    events: list[ResolvedEvent],
    now: datetime,
) -> HistoryImportResult:
    await import_service.lock_history_imports(db_session, user_id)
    plan = await plan_import(db_session, user_id, events, lock=True)
    if not any(planned.is_added or planned.added_note for planned in plan):
        return HistoryImportResult(id=None, added_event_count=0)

    await reuse_query_plans(db_session)
    added_events = [
        *await _create_private_events(db_session, user_id, plan, now),
        *await _resolve_matched_events(db_session, plan),
    ]
    starts = {event.id: event.starts_at for event in added_events}
    selections = {
        event.id: event.seen_ids for event in added_events if event.seen_ids != event.lineup_ids
    }
    notes = {event.id: event.note for event in added_events if event.note}
    for planned in plan:
        if planned.candidate is not None and planned.added_note:
            notes[planned.candidate.record.id] = planned.added_note

    import_id = await import_service.create_history_import(
        db_session, user_id, file_name, len(added_events), now
    )
    await attendance_service.insert_attendances(db_session, user_id, starts, now, import_id)
    await attendance_service.insert_seen_artists(db_session, user_id, selections, import_id)
    await import_service.insert_notes(db_session, user_id, notes, import_id)
    return HistoryImportResult(id=import_id, added_event_count=len(added_events))


async def undo_import(
    db_session: AsyncSession, user_id: UUID, import_id: UUID
) -> HistoryUndoResult:
    """Remove what the import added, except events that the member has since edited or used."""
    await import_service.lock_history_imports(db_session, user_id)
    history_import = await db_session.get(HistoryImport, import_id)
    if history_import is None or history_import.user_id != user_id:
        raise HistoryImportNotFoundError

    events = await list_imported_events(db_session, history_import)
    used_ids = [event_id for event_id, is_in_use in events if is_in_use]
    unused_ids = [event_id for event_id, is_in_use in events if not is_in_use]
    await attendance_service.detach_from_imports(db_session, user_id, used_ids)
    await reuse_query_plans(db_session)
    await delete_private_events(db_session, user_id, unused_ids)
    await import_service.delete_history_import(db_session, import_id)
    return HistoryUndoResult(removed_event_count=len(unused_ids))


async def _create_private_events(
    db_session: AsyncSession, user_id: UUID, plan: list[PlannedEvent], now: datetime
) -> list[AddedEvent]:
    private_plan = [planned for planned in plan if planned.candidate is None]
    events = [planned.events[0] for planned in private_plan]
    lineups = [event.source.artist_names + event.source.unseen_artist_names for event in events]
    venues = [VenueInput(event.source.venue_name, event.location) for event in events]
    artist_ids = await find_or_create_artists(
        db_session, dict.fromkeys(name for lineup in lineups for name in lineup)
    )
    venue_ids = await find_or_create_venues(db_session, user_id, venues)
    drafts = [
        EventDraft(
            title=event.title,
            type=event.type,
            schedule=event.schedule,
            venue_id=venue_ids.get(venue),
            artist_ids=[artist_ids[name] for name in lineup],
        )
        for event, lineup, venue in zip(events, lineups, venues, strict=True)
    ]
    event_ids = await create_events(
        db_session, drafts, status=EventStatus.PRIVATE, now=now, created_by=user_id
    )
    return [
        AddedEvent(
            id=event_id,
            starts_at=draft.schedule.starts_at,
            lineup_ids=set(draft.artist_ids),
            seen_ids={artist_ids[name] for name in planned.artist_names},
            note=planned.added_note,
        )
        for event_id, draft, planned in zip(event_ids, drafts, private_plan, strict=True)
    ]


async def _resolve_matched_events(
    db_session: AsyncSession, plan: list[PlannedEvent]
) -> list[AddedEvent]:
    """The member saw the acts that their file lists, including any that the line-up lacks."""
    matches = [
        (planned, planned.candidate.record)
        for planned in plan
        if planned.candidate is not None and planned.is_added
    ]
    lineups = [
        {search_name: artist_id for artist_id, _, search_name in record.lineup}
        for _, record in matches
    ]
    unlisted_names = dict.fromkeys(
        name
        for (planned, _), lineup in zip(matches, lineups, strict=True)
        for name in planned.artist_names
        if normalize_name(name) not in lineup
    )
    unlisted_ids = await find_or_create_artists(db_session, unlisted_names)
    return [
        AddedEvent(
            id=record.id,
            starts_at=record.starts_at,
            lineup_ids=set(lineup.values()),
            seen_ids={
                lineup.get(normalize_name(name)) or unlisted_ids[name]
                for name in planned.artist_names
            },
            note=planned.added_note,
        )
        for (planned, record), lineup in zip(matches, lineups, strict=True)
    ]
