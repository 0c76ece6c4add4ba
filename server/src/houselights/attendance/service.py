"""Self-reported attendance, notes and seen artists."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, literal, null, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.errors import (
    AttendanceNotAllowedError,
    EventNotStartedError,
    PrivateEventAttendanceError,
    UnknownActError,
)
from houselights.attendance.models import EventNote, SeenArtist, SelfReportedAttendance
from houselights.attendance.queries import list_acts
from houselights.core.bulk import build_any_filter
from houselights.events.geofence import WINDOW_MARGIN
from houselights.events.models import Event, EventStatus


async def add_self_reported_attendance(
    db_session: AsyncSession, user_id: UUID, event: Event, now: datetime
) -> None:
    """Idempotent. Allowed as early as a check-in, because a failed check-in offers it."""
    if event.status is EventStatus.CANCELLED:
        raise AttendanceNotAllowedError
    if now < event.starts_at - WINDOW_MARGIN:
        raise EventNotStartedError
    await insert_attendances(db_session, user_id, {event.id: event.starts_at}, now)


async def insert_attendances(
    db_session: AsyncSession,
    user_id: UUID,
    starts_by_event_id: Mapping[UUID, datetime],
    now: datetime,
    history_import_id: UUID | None = None,
) -> None:
    rows = [
        {
            "user_id": user_id,
            "event_id": event_id,
            "event_starts_at": starts_at,
            "history_import_id": history_import_id,
            "created_at": now,
        }
        for event_id, starts_at in starts_by_event_id.items()
    ]
    if rows:
        await db_session.execute(insert(SelfReportedAttendance).on_conflict_do_nothing(), rows)


async def remove_self_reported_attendance(
    db_session: AsyncSession, user_id: UUID, event: Event
) -> None:
    """The note and the seen artists stay, so that adding the attendance again restores them."""
    if event.status is EventStatus.PRIVATE:
        raise PrivateEventAttendanceError
    await db_session.execute(
        delete(SelfReportedAttendance).filter_by(user_id=user_id, event_id=event.id)
    )


async def set_note(db_session: AsyncSession, user_id: UUID, event_id: UUID, text: str) -> None:
    """An empty `text` deletes the note."""
    if not text:
        await db_session.execute(delete(EventNote).filter_by(user_id=user_id, event_id=event_id))
        return
    await db_session.execute(
        insert(EventNote)
        .values(user_id=user_id, event_id=event_id, text=text)
        .on_conflict_do_update(index_elements=["user_id", "event_id"], set_={"text": text})
    )
    await detach_from_imports(db_session, user_id, [event_id])


async def set_seen_artists(
    db_session: AsyncSession, user_id: UUID, event_id: UUID, artist_ids: Collection[UUID]
) -> None:
    acts = await list_acts(db_session, user_id, event_id)
    if not set(artist_ids) <= {act.id for act in acts}:
        raise UnknownActError
    await replace_seen_artists(db_session, user_id, event_id, artist_ids)


async def replace_seen_artists(
    db_session: AsyncSession, user_id: UUID, event_id: UUID, artist_ids: Collection[UUID]
) -> None:
    """Empty `artist_ids` stand for the whole line-up."""
    await delete_seen_artists(db_session, user_id, event_id)
    await insert_seen_artists(db_session, user_id, {event_id: artist_ids})
    await detach_from_imports(db_session, user_id, [event_id])


async def delete_seen_artists(db_session: AsyncSession, user_id: UUID, event_id: UUID) -> None:
    await db_session.execute(delete(SeenArtist).filter_by(user_id=user_id, event_id=event_id))


async def insert_seen_artists(
    db_session: AsyncSession,
    user_id: UUID,
    artist_ids_by_event_id: Mapping[UUID, Collection[UUID]],
    history_import_id: UUID | None = None,
) -> None:
    rows = [
        {
            "user_id": user_id,
            "event_id": event_id,
            "artist_id": artist_id,
            "history_import_id": history_import_id,
        }
        for event_id, artist_ids in artist_ids_by_event_id.items()
        for artist_id in artist_ids
    ]
    if rows:
        await db_session.execute(insert(SeenArtist).on_conflict_do_nothing(), rows)


async def detach_from_imports(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID]
) -> None:
    """Keep the member's rows for `event_ids` when the import that added them is undone."""
    for model in (SelfReportedAttendance, EventNote, SeenArtist):
        await db_session.execute(
            update(model)
            .where(
                model.user_id == user_id,
                build_any_filter(model.event_id, event_ids),
                model.history_import_id.is_not(None),
            )
            .values(history_import_id=None)
        )


async def move_event_rows(
    db_session: AsyncSession, source_event_id: UUID, target_event_id: UUID
) -> None:
    """Move every member's rows for a merge. Two notes of one member are joined."""
    target_id = literal(target_event_id)
    attendances = select(
        SelfReportedAttendance.user_id,
        target_id,
        select(Event.starts_at).where(Event.id == target_event_id).scalar_subquery(),
        SelfReportedAttendance.history_import_id,
        SelfReportedAttendance.created_at,
    ).where(SelfReportedAttendance.event_id == source_event_id)
    await db_session.execute(
        insert(SelfReportedAttendance)
        .from_select(
            ["user_id", "event_id", "event_starts_at", "history_import_id", "created_at"],
            attendances,
        )
        # The row now has two origins, so undoing one import must not delete it.
        .on_conflict_do_update(
            index_elements=["user_id", "event_id"], set_={"history_import_id": null()}
        )
    )

    notes = select(EventNote.user_id, target_id, EventNote.text, EventNote.history_import_id)
    insert_notes = insert(EventNote).from_select(
        ["user_id", "event_id", "text", "history_import_id"],
        notes.where(EventNote.event_id == source_event_id),
    )
    await db_session.execute(
        insert_notes.on_conflict_do_update(
            index_elements=["user_id", "event_id"],
            set_={
                "text": EventNote.text + "\n\n" + insert_notes.excluded.text,
                "history_import_id": null(),
            },
            where=EventNote.text != insert_notes.excluded.text,
        )
    )

    seen_artists = select(
        SeenArtist.user_id, target_id, SeenArtist.artist_id, SeenArtist.history_import_id
    ).where(SeenArtist.event_id == source_event_id)
    await db_session.execute(
        insert(SeenArtist)
        .from_select(["user_id", "event_id", "artist_id", "history_import_id"], seen_artists)
        .on_conflict_do_nothing()
    )

    for model in (SelfReportedAttendance, EventNote, SeenArtist):
        await db_session.execute(delete(model).where(model.event_id == source_event_id))
