"""Replaces a private event with the published event that it describes.

Both a write of a private event and a publication call this, so a later check-in or photo never
gives one event two Catalogue entries. The matching rule is the history import's.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance import service as attendance_service
from houselights.attendance.models import SelfReportedAttendance
from houselights.catalogue.history_import.loading import build_resolved_event
from houselights.catalogue.history_import.matching import Candidate, match_events
from houselights.catalogue.history_import.queries import (
    find_private_candidate_ids,
    list_public_candidates,
)
from houselights.catalogue.records import RecordArtist, select_event_records, split_acts
from houselights.core.bulk import build_any_filter
from houselights.events.models import Event, EventStatus
from houselights.events.redirects import redirect_private_event
from houselights.events.service import lock_events
from houselights.favorites import service as favorites_service
from houselights.media import service as media_service


async def link_published_events(db_session: AsyncSession, event_ids: Collection[UUID]) -> None:
    """Link every member's private events after `event_ids` were published or corrected."""
    candidate_ids = await find_private_candidate_ids(db_session, event_ids)
    for user_id, private_event_ids in candidate_ids.items():
        await link_private_events(db_session, user_id, private_event_ids)


async def link_private_events(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID]
) -> None:
    """Replace each of the member's private `event_ids` that matches a published event."""
    result = await db_session.execute(
        select_event_records(user_id)
        .where(build_any_filter(Event.id, event_ids), Event.status == EventStatus.PRIVATE)
        .order_by(Event.id)
        .with_for_update(of=Event)
    )
    private_records = result.all()
    events = [build_resolved_event(record) for record in private_records]
    public_records = await list_public_candidates(db_session, user_id, events, lock=True)
    reported_ids = await _find_self_reported_ids(db_session, user_id, public_records)
    candidates = [Candidate(record, record.id in reported_ids) for record in public_records]

    for record, match in zip(private_records, match_events(events, candidates), strict=True):
        if match is not None and not _is_separate_event(record, match):
            await _move_seen_artists(db_session, user_id, record, match)
            await _replace_private_event(db_session, record.id, match.record.id)


async def _find_self_reported_ids(
    db_session: AsyncSession, user_id: UUID, records: Collection[Row[Any]]
) -> set[UUID]:
    event_ids = await db_session.scalars(
        select(SelfReportedAttendance.event_id).where(
            SelfReportedAttendance.user_id == user_id,
            build_any_filter(SelfReportedAttendance.event_id, [record.id for record in records]),
        )
    )
    return set(event_ids)


def _is_separate_event(private_record: Row[Any], match: Candidate) -> bool:
    """A member who recorded both events, at different venues, saw the artist twice that day."""
    venue_name = private_record.venue_search_name
    return match.is_attended and bool(venue_name) and venue_name != match.record.venue_search_name


async def _move_seen_artists(
    db_session: AsyncSession, user_id: UUID, private_record: Row[Any], match: Candidate
) -> None:
    """Add the private event's acts to those seen, by the IDs in the published line-up."""
    lineup = map(RecordArtist._make, match.record.lineup)
    lineup_ids = {artist.search_name: artist.id for artist in lineup}
    seen_artists, _ = split_acts(private_record)
    if match.is_attended:
        seen_artists += split_acts(match.record)[0]
    seen_ids = {lineup_ids.get(artist.search_name, artist.id) for artist in seen_artists}
    await attendance_service.delete_seen_artists(db_session, user_id, private_record.id)
    await attendance_service.insert_seen_artists(db_session, user_id, {match.record.id: seen_ids})


async def _replace_private_event(
    db_session: AsyncSession, private_event_id: UUID, target_event_id: UUID
) -> None:
    event = (await lock_events(db_session, [private_event_id]))[private_event_id]
    await attendance_service.move_event_rows(db_session, event.id, target_event_id)
    await media_service.move_event_rows(db_session, event.id, target_event_id)
    await favorites_service.move_event_rows(db_session, event.id, target_event_id)
    await redirect_private_event(db_session, event, target_event_id)
