from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from houselights.accounts.dependencies import CurrentUser
from houselights.attendance import queries, service
from houselights.attendance.errors import (
    AttendanceNotAllowedError,
    EventNotStartedError,
    PrivateEventAttendanceError,
    UnknownActError,
)
from houselights.attendance.schemas import Attendance, NoteRequest, SeenArtistsRequest
from houselights.context import CurrentTime, DatabaseSession
from houselights.core.errors import document_errors
from houselights.events.models import Event
from houselights.events.service import resolve_event

router = APIRouter(tags=["attendance"])


async def resolve_locked_event(
    event_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> Event:
    return await resolve_event(db_session, event_id, user, lock=True)


LockedEvent = Annotated[Event, Depends(resolve_locked_event)]


@router.get("/events/{event_id}/attendance")
async def get_attendance(
    event_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> Attendance:
    event = await resolve_event(db_session, event_id, user)
    return await queries.get_attendance(db_session, user.id, event.id)


@router.put(
    "/events/{event_id}/attendance",
    responses=document_errors(EventNotStartedError, AttendanceNotAllowedError),
)
async def add_self_reported_attendance(
    event: LockedEvent, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> Attendance:
    await service.add_self_reported_attendance(db_session, user.id, event, now)
    return await queries.get_attendance(db_session, user.id, event.id)


@router.delete(
    "/events/{event_id}/attendance", responses=document_errors(PrivateEventAttendanceError)
)
async def remove_self_reported_attendance(
    event: LockedEvent, user: CurrentUser, db_session: DatabaseSession
) -> Attendance:
    await service.remove_self_reported_attendance(db_session, user.id, event)
    return await queries.get_attendance(db_session, user.id, event.id)


@router.put("/events/{event_id}/note")
async def set_event_note(
    event: LockedEvent, body: NoteRequest, user: CurrentUser, db_session: DatabaseSession
) -> Attendance:
    """An empty `text` deletes the note."""
    await service.set_note(db_session, user.id, event.id, body.text)
    return await queries.get_attendance(db_session, user.id, event.id)


@router.put("/events/{event_id}/seen-artists", responses=document_errors(UnknownActError))
async def set_seen_artists(
    event: LockedEvent, body: SeenArtistsRequest, user: CurrentUser, db_session: DatabaseSession
) -> Attendance:
    await service.set_seen_artists(db_session, user.id, event.id, body.artist_ids)
    return await queries.get_attendance(db_session, user.id, event.id)
