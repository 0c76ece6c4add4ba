from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from houselights.accounts.dependencies import CurrentUser
from houselights.attendance import private_event_service as service
from houselights.attendance.errors import EventNotStartedError
from houselights.attendance.schemas import PrivateEvent, PrivateEventRequest
from houselights.catalogue.private_event_links import link_private_events
from houselights.context import CurrentTime, DatabaseSession
from houselights.core.errors import document_errors
from houselights.core.rate_limits import RateLimit, enforce_rate_limit
from houselights.events.errors import EventNotFoundError, InvalidScheduleError
from houselights.events.service import delete_private_events

WRITE_RATE_LIMIT = RateLimit("private_event", max_hits=600, window=timedelta(hours=1))

router = APIRouter(prefix="/private-events")


@router.post(
    "", status_code=201, responses=document_errors(EventNotStartedError, InvalidScheduleError)
)
async def create_private_event(
    body: PrivateEventRequest, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> PrivateEvent:
    """If the archive has this event, the member attends that one and `id` resolves to it."""
    await enforce_rate_limit(db_session, WRITE_RATE_LIMIT, user.id, now)
    event_id = await service.create_private_event(db_session, user.id, body, now)
    private_event = await get_private_event(event_id, user, db_session)
    await link_private_events(db_session, user.id, [event_id])
    return private_event


@router.get("/{event_id}", responses=document_errors(EventNotFoundError))
async def get_private_event(
    event_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> PrivateEvent:
    event = await service.resolve_private_event(db_session, user, event_id)
    return await service.describe_private_event(db_session, user.id, event)


@router.put(
    "/{event_id}",
    responses=document_errors(EventNotFoundError, EventNotStartedError, InvalidScheduleError),
)
async def update_private_event(
    event_id: UUID,
    body: PrivateEventRequest,
    user: CurrentUser,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> PrivateEvent:
    await enforce_rate_limit(db_session, WRITE_RATE_LIMIT, user.id, now)
    event = await service.resolve_private_event(db_session, user, event_id, lock=True)
    await service.update_private_event(db_session, user.id, event, body, now)
    private_event = await get_private_event(event_id, user, db_session)
    await link_private_events(db_session, user.id, [event_id])
    return private_event


@router.delete("/{event_id}", status_code=204, responses=document_errors(EventNotFoundError))
async def delete_private_event(
    event_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> None:
    """The event's media items stay in the gallery, as Unmatched."""
    event = await service.resolve_private_event(db_session, user, event_id, lock=True)
    await delete_private_events(db_session, user.id, [event.id])
