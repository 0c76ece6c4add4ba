from collections.abc import Collection, Iterable, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from houselights.core.bulk import build_any_filter, insert_rows
from houselights.core.text import normalize_name
from houselights.events.errors import EventNotFoundError
from houselights.events.models import Artist, Event, EventArtist, EventStatus, EventType, Venue
from houselights.events.queries import (
    IS_VISIBLE_EVENT,
    Viewer,
    build_viewer_parameters,
    get_lineup_artist_ids,
)
from houselights.events.schedule import Schedule
from houselights.events.venue_service import delete_unused_venues


@dataclass(frozen=True)
class EventDraft:
    title: str
    type: EventType
    schedule: Schedule
    venue_id: UUID | None
    artist_ids: Sequence[UUID]
    musicbrainz_id: UUID | None = None
    import_key: str | None = None

    @property
    def unique_artist_ids(self) -> list[UUID]:
        return list(dict.fromkeys(self.artist_ids))


@cache
def select_resolvable_event(lock: bool) -> Select[tuple[Event]]:
    """Built once per variant, because every check-in runs it."""
    statement = (
        select(Event)
        .options(joinedload(Event.venue))
        .where(Event.id == bindparam("event_id"))
        .where(or_(Event.status == EventStatus.MERGED, IS_VISIBLE_EVENT))
        .execution_options(populate_existing=True)
    )
    return statement.with_for_update(read=True, key_share=True, of=Event) if lock else statement


async def resolve_event(
    db_session: AsyncSession, event_id: UUID, viewer: Viewer | None, *, lock: bool = False
) -> Event:
    """Return the event, or the survivor of its merge, with its venue loaded.

    `lock` takes FOR KEY SHARE, which makes a concurrent merge, status change or time change wait
    for the caller's transaction. A missing event and a hidden one raise the same error.
    """
    statement = select_resolvable_event(lock)
    while True:
        event = await db_session.scalar(
            statement, {"event_id": event_id, **build_viewer_parameters(viewer)}
        )
        if event is None:
            raise EventNotFoundError
        if event.merged_into_id is None:
            return event
        event_id = event.merged_into_id


async def lock_events(db_session: AsyncSession, event_ids: Collection[UUID]) -> dict[UUID, Event]:
    """Lock the events exclusively in ID order, whatever their status, and load their venues."""
    events = await db_session.scalars(
        select(Event)
        .options(joinedload(Event.venue))
        .where(build_any_filter(Event.id, event_ids))
        .order_by(Event.id)
        .with_for_update(of=Event)
        .execution_options(populate_existing=True)
    )
    events_by_id = {event.id: event for event in events}
    if len(events_by_id) != len(set(event_ids)):
        raise EventNotFoundError
    return events_by_id


def build_event_values(draft: EventDraft) -> dict[str, Any]:
    return {
        "title": draft.title,
        "search_name": normalize_name(draft.title),
        "type": draft.type,
        "venue_id": draft.venue_id,
        "artist_count": len(draft.unique_artist_ids),
        **asdict(draft.schedule),
    }


def build_lineup_values(
    event_id: UUID, status: EventStatus, draft: EventDraft
) -> list[dict[str, Any]]:
    return [
        {
            "event_id": event_id,
            "artist_id": artist_id,
            "position": position,
            "status": status,
            "starts_at": draft.schedule.starts_at,
            "ends_at": draft.schedule.ends_at,
        }
        for position, artist_id in enumerate(draft.unique_artist_ids)
    ]


async def create_events(
    db_session: AsyncSession,
    drafts: Sequence[EventDraft],
    *,
    status: EventStatus,
    now: datetime,
    created_by: UUID | None = None,
) -> list[UUID]:
    """Insert the events with a fixed number of statements. IDs are in draft order."""
    drafts_by_id = {uuid4(): draft for draft in drafts}
    event_values = []
    lineup_values = []
    for event_id, draft in drafts_by_id.items():
        event_values.append(
            {
                **build_event_values(draft),
                "id": event_id,
                "status": status,
                "musicbrainz_id": draft.musicbrainz_id,
                "import_key": draft.import_key,
                "created_by": created_by,
                "created_at": now,
            }
        )
        lineup_values.extend(build_lineup_values(event_id, status, draft))
    await insert_rows(db_session, Event, event_values)
    await insert_rows(db_session, EventArtist, lineup_values)
    if status is EventStatus.PUBLISHED:
        await publish_artists_and_venues(db_session, list(drafts_by_id))
    return list(drafts_by_id)


async def create_event(
    db_session: AsyncSession,
    draft: EventDraft,
    *,
    status: EventStatus,
    now: datetime,
    created_by: UUID | None = None,
) -> UUID:
    [event_id] = await create_events(
        db_session, [draft], status=status, now=now, created_by=created_by
    )
    return event_id


def build_event_draft(event: Event, artist_ids: Sequence[UUID]) -> EventDraft:
    schedule = Schedule(
        event.starts_at,
        event.ends_at,
        event.time_zone,
        event.is_start_estimated,
        event.is_end_estimated,
    )
    return EventDraft(event.title, event.type, schedule, event.venue_id, artist_ids)


async def update_event(
    db_session: AsyncSession, event: Event, draft: EventDraft, *, is_moderator_edit: bool = False
) -> None:
    """Replace the event's title, type, schedule, venue and line-up. Lock the event first.

    Importers leave an event alone once `is_moderator_edit` has marked it.
    """
    values = build_event_values(draft)
    values["is_moderator_edited"] = event.is_moderator_edited or is_moderator_edit
    await db_session.execute(delete(EventArtist).where(EventArtist.event_id == event.id))
    await db_session.execute(update(Event).where(Event.id == event.id).values(values))
    await insert_rows(db_session, EventArtist, build_lineup_values(event.id, event.status, draft))
    await db_session.refresh(event, ["venue"])
    if event.status is EventStatus.PUBLISHED:
        await publish_artists_and_venues(db_session, [event.id])


async def set_event_status(
    db_session: AsyncSession, event: Event, status: EventStatus, *, is_moderator_edit: bool = False
) -> None:
    event.status = status
    event.is_moderator_edited = event.is_moderator_edited or is_moderator_edit
    await db_session.flush()
    if status is EventStatus.PUBLISHED:
        await publish_artists_and_venues(db_session, [event.id])


async def merge_events(db_session: AsyncSession, source: Event, target: Event) -> None:
    """Append the source's line-up to the target's and redirect the source's ID. Lock both first."""
    artist_ids = [
        *await get_lineup_artist_ids(db_session, target.id),
        *await get_lineup_artist_ids(db_session, source.id),
    ]
    await update_event(
        db_session, target, build_event_draft(target, artist_ids), is_moderator_edit=True
    )
    await db_session.execute(
        update(Event)
        .where(or_(Event.id == source.id, Event.merged_into_id == source.id))
        .values(
            status=EventStatus.MERGED,
            merged_into_id=target.id,
            is_moderator_edited=True,
            media_count=0,
            checkin_count=0,
            cover_media_id=None,
            cover_color=None,
        )
    )


async def publish_artists_and_venues(db_session: AsyncSession, event_ids: Sequence[UUID]) -> None:
    last_events = (
        select(EventArtist.artist_id, func.max(EventArtist.ends_at).label("ends_at"))
        .where(build_any_filter(EventArtist.event_id, event_ids))
        .group_by(EventArtist.artist_id)
        .subquery()
    )
    outdated_artists = (
        select(Artist.id, last_events.c.ends_at)
        .join(last_events, last_events.c.artist_id == Artist.id)
        .where(
            or_(
                Artist.last_event_ends_at.is_(None),
                Artist.last_event_ends_at < last_events.c.ends_at,
            )
        )
        .order_by(Artist.id)
        .with_for_update(key_share=True, of=Artist)
        .subquery()
    )
    await db_session.execute(
        update(Artist)
        .where(Artist.id == outdated_artists.c.id)
        .values(is_public=True, last_event_ends_at=outdated_artists.c.ends_at)
    )
    await db_session.execute(
        update(Venue)
        .where(Venue.id == Event.venue_id, build_any_filter(Event.id, event_ids), ~Venue.is_public)
        .values(is_public=True)
    )


async def delete_private_events(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID] | None = None
) -> None:
    """Delete the member's private events (all, or those in `event_ids`) and their unused venues."""
    statement = delete(Event).where(
        Event.created_by == user_id, Event.status == EventStatus.PRIVATE
    )
    if event_ids is not None:
        statement = statement.where(build_any_filter(Event.id, event_ids))
    venue_ids = await db_session.scalars(statement.returning(Event.venue_id))
    await delete_unused_venues(db_session, set(venue_ids))


async def update_event_counts(
    db_session: AsyncSession, counts: Iterable[tuple[UUID, int, int]]
) -> None:
    """Set absolute counters from rows of (event_id, checkin_count, media_count)."""
    parameters = [
        {"event_id": event_id, "new_checkin_count": checkin_count, "new_media_count": media_count}
        for event_id, checkin_count, media_count in sorted(counts)
    ]
    if not parameters:
        return
    connection = await db_session.connection()
    await connection.execute(
        update(Event)
        .where(Event.id == bindparam("event_id"))
        .values(
            checkin_count=bindparam("new_checkin_count"), media_count=bindparam("new_media_count")
        ),
        parameters,
    )


async def set_event_cover(
    db_session: AsyncSession, event_id: UUID, media_id: UUID | None, color: str | None
) -> None:
    await db_session.execute(
        update(Event)
        .where(Event.id == event_id, Event.cover_media_id.is_distinct_from(media_id))
        .values(cover_media_id=media_id, cover_color=color)
    )
