"""Writes one batch of parsed MusicBrainz events."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter
from houselights.events import import_service
from houselights.events import service as events_service
from houselights.events.models import PUBLIC_STATUSES, Event, EventArtist
from houselights.events.musicbrainz.entities import upsert_artists, upsert_venues
from houselights.events.musicbrainz.parser import ParsedEvent
from houselights.events.musicbrainz.records import SkippedRow, SkipReason
from houselights.events.service import EventDraft


@dataclass
class BatchResult:
    created_ids: list[UUID] = field(default_factory=list)
    updated_ids: list[UUID] = field(default_factory=list)
    # The updated events whose times, venue or status changed.
    rescheduled_ids: list[UUID] = field(default_factory=list)
    # The previous and the new headliners of the updated events.
    headliner_ids: set[UUID] = field(default_factory=set)
    unchanged_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)


async def import_batch(
    db_session: AsyncSession, batch: Sequence[ParsedEvent], now: datetime
) -> BatchResult:
    """Create the new events and update the changed ones, except those that a moderator edited."""
    await import_service.lock_imports(db_session)
    parsed_by_id = {parsed.record.id: parsed for parsed in batch}
    stored_events = await find_stored_events(db_session, list(parsed_by_id.values()))
    drafts = await build_drafts(db_session, list(parsed_by_id.values()))
    lineups = await get_lineups(db_session, [event.id for event in stored_events.values()])

    result = BatchResult()
    new_events = []
    for musicbrainz_id, parsed in parsed_by_id.items():
        draft, event = drafts[musicbrainz_id], stored_events.get(musicbrainz_id)
        if event is None:
            new_events.append(parsed)
        elif is_unchanged(event, lineups[event.id], draft, parsed):
            result.unchanged_count += 1
        elif await lock_editable_event(db_session, event):
            result.updated_ids.append(event.id)
            result.headliner_ids.update(lineups[event.id][:1], draft.artist_ids[:1])
            if is_rescheduled(event, draft, parsed):
                result.rescheduled_ids.append(event.id)
            await update_event(db_session, event, draft, parsed)
        else:
            result.skipped_rows.append(parsed.record.skip(SkipReason.MODERATOR_EDITED))

    await create_events(db_session, new_events, drafts, now, result)
    return result


async def create_events(
    db_session: AsyncSession,
    new_events: Sequence[ParsedEvent],
    drafts: dict[UUID, EventDraft],
    now: datetime,
    result: BatchResult,
) -> None:
    """Insert the events that no other source has listed, and record the outcome in `result`."""
    new_drafts = [drafts[parsed.record.id] for parsed in new_events]
    unlisted_drafts = await import_service.exclude_listed_events(db_session, new_drafts)
    unlisted_ids = {draft.musicbrainz_id for draft in unlisted_drafts}
    drafts_by_status = defaultdict(list)
    for parsed, draft in zip(new_events, new_drafts, strict=True):
        if draft.musicbrainz_id in unlisted_ids:
            drafts_by_status[parsed.status].append(draft)
        else:
            result.skipped_rows.append(parsed.record.skip(SkipReason.DUPLICATE))
    for status, status_drafts in drafts_by_status.items():
        result.created_ids += await events_service.create_events(
            db_session, status_drafts, status=status, now=now
        )


async def find_stored_events(
    db_session: AsyncSession, batch: Sequence[ParsedEvent]
) -> dict[UUID, Event]:
    """Map MusicBrainz IDs to events. A new festival takes over a part that was imported alone."""
    candidate_ids = {
        parsed.record.id: [parsed.record.id, *parsed.record.part_ids] for parsed in batch
    }
    all_ids = [candidate_id for ids in candidate_ids.values() for candidate_id in ids]
    events = await db_session.scalars(
        select(Event).where(build_any_filter(Event.musicbrainz_id, all_ids))
    )
    events_by_id = {event.musicbrainz_id: event for event in events}
    stored_events = {}
    for musicbrainz_id, ids in candidate_ids.items():
        if stored_id := next(filter(events_by_id.__contains__, ids), None):
            stored_events[musicbrainz_id] = events_by_id[stored_id]
    return stored_events


async def build_drafts(
    db_session: AsyncSession, batch: Sequence[ParsedEvent]
) -> dict[UUID, EventDraft]:
    artists = [artist for parsed in batch for artist in parsed.lineup]
    artist_ids = await upsert_artists(db_session, artists)
    venue_ids = await upsert_venues(db_session, [parsed.venue for parsed in batch])
    return {
        parsed.record.id: EventDraft(
            title=parsed.title,
            type=parsed.type,
            schedule=parsed.schedule,
            venue_id=venue_ids[parsed.venue.musicbrainz_id],
            artist_ids=[artist_ids[artist.id] for artist in parsed.lineup],
            musicbrainz_id=parsed.record.id,
        )
        for parsed in batch
    }


async def get_lineups(db_session: AsyncSession, event_ids: list[UUID]) -> dict[UUID, list[UUID]]:
    rows = await db_session.execute(
        select(EventArtist.event_id, EventArtist.artist_id)
        .where(build_any_filter(EventArtist.event_id, event_ids))
        .order_by(EventArtist.position)
    )
    lineups: dict[UUID, list[UUID]] = {event_id: [] for event_id in event_ids}
    for event_id, artist_id in rows:
        lineups[event_id].append(artist_id)
    return lineups


def is_unchanged(event: Event, lineup: list[UUID], draft: EventDraft, parsed: ParsedEvent) -> bool:
    stored_draft = events_service.build_event_draft(event, lineup)
    is_same_draft = replace(stored_draft, musicbrainz_id=event.musicbrainz_id) == draft
    return is_same_draft and event.status is parsed.status


def is_rescheduled(event: Event, draft: EventDraft, parsed: ParsedEvent) -> bool:
    stored_values = (event.starts_at, event.ends_at, event.venue_id, event.status)
    schedule = draft.schedule
    return stored_values != (schedule.starts_at, schedule.ends_at, draft.venue_id, parsed.status)


async def lock_editable_event(db_session: AsyncSession, event: Event) -> bool:
    """Return whether no moderator has edited the event. Locking reloads it, so this cannot race."""
    await events_service.lock_events(db_session, [event.id])
    return not event.is_moderator_edited and event.status in PUBLIC_STATUSES


async def update_event(
    db_session: AsyncSession, event: Event, draft: EventDraft, parsed: ParsedEvent
) -> None:
    event.musicbrainz_id = draft.musicbrainz_id
    await events_service.update_event(db_session, event, draft)
    if event.status is not parsed.status:
        await events_service.set_event_status(db_session, event, parsed.status)
