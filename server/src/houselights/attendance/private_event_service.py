"""Private events: `event` rows that only their creator sees, with a self-reported attendance."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.sessions import AuthenticatedUser
from houselights.attendance import service
from houselights.attendance.errors import EventNotStartedError
from houselights.attendance.local_dates import (
    build_local_schedule,
    get_date_range,
    get_latest_local_date,
    get_local_bounds,
)
from houselights.attendance.locations import format_location, resolve_location
from houselights.attendance.queries import list_acts
from houselights.attendance.schemas import PrivateEvent, PrivateEventRequest
from houselights.attendance.venue_service import VenueInput, find_or_create_venues
from houselights.core.tabular.dates import ParsedDate
from houselights.events import service as events_service
from houselights.events.artist_service import find_or_create_artists
from houselights.events.errors import EventNotFoundError, InvalidScheduleError
from houselights.events.models import Event, EventStatus
from houselights.events.service import EventDraft
from houselights.events.venue_service import delete_unused_venues, update_venue


async def resolve_private_event(
    db_session: AsyncSession, user: AuthenticatedUser, event_id: UUID, *, lock: bool = False
) -> Event:
    event = await events_service.resolve_event(db_session, event_id, user)
    if lock and event.status is EventStatus.PRIVATE:
        event = (await events_service.lock_events(db_session, [event.id]))[event.id]
    if event.status is not EventStatus.PRIVATE:
        raise EventNotFoundError
    return event


async def describe_private_event(
    db_session: AsyncSession, user_id: UUID, event: Event
) -> PrivateEvent:
    artist_names = [act.name for act in await list_acts(db_session, user_id, event.id)]
    first_date, last_date = get_date_range(event)
    venue = event.venue
    return PrivateEvent(
        id=event.id,
        date=first_date,
        end_date=last_date if last_date > first_date else None,
        artist_names=artist_names,
        type=event.type,
        title="" if artist_names[:1] == [event.title] else event.title,
        venue_name=venue.name if venue else "",
        location=format_location(venue.city, venue.region, venue.country) if venue else "",
    )


async def create_private_event(
    db_session: AsyncSession, user_id: UUID, request: PrivateEventRequest, now: datetime
) -> UUID:
    draft = await _build_draft(db_session, user_id, request, now)
    event_id = await events_service.create_event(
        db_session, draft, status=EventStatus.PRIVATE, now=now, created_by=user_id
    )
    await service.insert_attendances(db_session, user_id, {event_id: draft.schedule.starts_at}, now)
    return event_id


async def update_private_event(
    db_session: AsyncSession,
    user_id: UUID,
    event: Event,
    request: PrivateEventRequest,
    now: datetime,
) -> None:
    """Replace the fields of the locked `event`, and keep its times and unseen acts."""
    draft = await _build_draft(db_session, user_id, request, now)
    if get_date_range(event) == (request.date, request.end_date or request.date):
        bounds = get_local_bounds(event)
        schedule = build_local_schedule(draft.type, draft.schedule.time_zone, *bounds)
        draft = replace(draft, schedule=schedule)

    acts = await list_acts(db_session, user_id, event.id)
    unseen_ids = {act.id for act in acts if not act.is_seen}
    previous_venue_ids = [event.venue_id] if event.venue_id else []
    await events_service.update_event(db_session, event, draft)
    await delete_unused_venues(db_session, previous_venue_ids)
    if event.venue is not None and event.venue.lat is None:
        # Venues are found by normalised name, so a corrected spelling needs an update.
        venue = VenueInput(request.venue_name, resolve_location(request.location))
        await update_venue(db_session, event.venue.id, venue.build_draft())
    seen_ids = set(draft.artist_ids) - unseen_ids if unseen_ids else set()
    await service.replace_seen_artists(db_session, user_id, event.id, seen_ids)


async def _build_draft(
    db_session: AsyncSession, user_id: UUID, request: PrivateEventRequest, now: datetime
) -> EventDraft:
    if request.date > get_latest_local_date(now):
        raise EventNotStartedError
    if request.end_date is not None and request.end_date < request.date:
        raise InvalidScheduleError("The last day can't be before the first.")
    location = resolve_location(request.location)
    end = None if request.end_date is None else ParsedDate(request.end_date, None)
    schedule = build_local_schedule(
        request.type, location.time_zone, ParsedDate(request.date, None), end
    )
    venue = VenueInput(request.venue_name, location)
    venue_ids = await find_or_create_venues(db_session, user_id, [venue])
    artist_ids = await find_or_create_artists(db_session, request.artist_names)
    return EventDraft(
        title=request.title or request.artist_names[0],
        type=request.type,
        schedule=schedule,
        venue_id=venue_ids.get(venue),
        artist_ids=[artist_ids[name] for name in request.artist_names],
    )
