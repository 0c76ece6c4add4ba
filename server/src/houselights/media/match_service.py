"""Applies automatic matches, and stores the venues that a member excludes from them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import lock_users
from houselights.checkins.rules import MAX_CLOCK_SKEW
from houselights.checkins.service import create_media_checkin
from houselights.core.geo import Position
from houselights.events.errors import VenueNotFoundError
from houselights.events.models import Venue
from houselights.events.queries import MemberViewer, build_venue_visibility_filter
from houselights.media.locks import lock_event_keys
from houselights.media.matching import EventMatch, find_match, select_rematch_candidates
from houselights.media.models import Assignment, ExcludedVenue, MediaItem


async def find_and_lock_match(
    db_session: AsyncSession,
    user_id: UUID,
    position: Position,
    taken_at: datetime,
    only_event_id: UUID | None = None,
) -> EventMatch | None:
    locked_event_ids = set()
    while True:
        # The event can be merged or edited before its lock is granted, so match again after it.
        match = await find_match(db_session, user_id, position, taken_at, only_event_id)
        if match is None or match.event_id in locked_event_ids:
            return match
        await lock_event_keys(db_session, [match.event_id])
        locked_event_ids.add(match.event_id)


async def apply_match(
    db_session: AsyncSession, media_id: UUID, match: EventMatch, now: datetime
) -> None:
    """Tag the item and create the media check-in. Lock the event and the owner first."""
    result = await db_session.execute(
        update(MediaItem)
        .where(MediaItem.id == media_id, MediaItem.assignment.is_(None))
        .values(
            event_id=match.event_id,
            event_starts_at=match.starts_at,
            assignment=Assignment.AUTOMATIC,
        )
        .returning(MediaItem.user_id, MediaItem.taken_at)
    )
    item = result.first()
    # A capture time in the future proves no attendance.
    if item and item.taken_at <= now + MAX_CLOCK_SKEW:
        await create_media_checkin(
            db_session,
            item.user_id,
            match.event_id,
            attended_at=item.taken_at,
            distance_m=match.distance_m,
            now=now,
        )


async def rematch_unmatched_items(
    db_session: AsyncSession, event_ids: Collection[UUID] | None, now: datetime
) -> int:
    """Match stored items again after `event_ids` were published or corrected; None means any.

    Assignments by hand and undone matches stay as they are. Return the number of matched items.
    """
    candidates = await db_session.execute(select_rematch_candidates(event_ids))
    matches = {}
    user_ids = set()
    for item in candidates.all():
        position = Position(item.lat, item.lng)
        if match := await find_and_lock_match(db_session, item.user_id, position, item.taken_at):
            matches[item.id] = match
            user_ids.add(item.user_id)

    await lock_users(db_session, user_ids)
    for media_id, match in matches.items():
        await apply_match(db_session, media_id, match, now)
    return len(matches)


async def exclude_venue(db_session: AsyncSession, user_id: UUID, venue_id: UUID) -> None:
    is_visible = build_venue_visibility_filter(MemberViewer(user_id))
    if await db_session.scalar(select(Venue.id).where(Venue.id == venue_id, is_visible)) is None:
        raise VenueNotFoundError
    await db_session.execute(
        insert(ExcludedVenue).values(user_id=user_id, venue_id=venue_id).on_conflict_do_nothing()
    )


async def include_venue(db_session: AsyncSession, user_id: UUID, venue_id: UUID) -> None:
    await db_session.execute(delete(ExcludedVenue).filter_by(user_id=user_id, venue_id=venue_id))
