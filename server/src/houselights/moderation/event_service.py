"""A moderator's decisions about events. Each runs in the request's one transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance import service as attendance_service
from houselights.catalogue.private_event_links import link_published_events
from houselights.checkins import service as checkins_service
from houselights.discovery import alerts
from houselights.events import service as events_service
from houselights.events.errors import EventNotFoundError
from houselights.events.models import Event, EventStatus
from houselights.events.queries import MemberViewer
from houselights.favorites import service as favorites_service
from houselights.media import covers
from houselights.media import service as media_service
from houselights.media.match_service import rematch_unmatched_items
from houselights.moderation.audit_log import Actor, record_action
from houselights.moderation.duplicates import suggest_duplicates
from houselights.moderation.errors import EventStatusConflictError, InvalidEventError
from houselights.moderation.event_drafts import correct_venue, create_draft
from houselights.moderation.locks import lock_events_and_members
from houselights.moderation.models import AuditAction, EventRejection
from houselights.moderation.outcomes import notify_member
from houselights.moderation.proposal_service import replace_event
from houselights.moderation.schemas import EventEditRequest, NewVenue, Reference
from houselights.scoring import service as scoring_service

EDITABLE_STATUSES = (EventStatus.PENDING, EventStatus.PUBLISHED, EventStatus.CANCELLED)


def _require_status(event: Event, statuses: Collection[EventStatus]) -> None:
    if event.status is EventStatus.PRIVATE:
        raise EventNotFoundError
    if event.status not in statuses:
        raise EventStatusConflictError


async def _lock_event(
    db_session: AsyncSession, event_id: UUID, statuses: Collection[EventStatus]
) -> Event:
    """A merged ID is a conflict, because the moderator decided about a different event."""
    event = (await lock_events_and_members(db_session, [event_id]))[event_id]
    _require_status(event, statuses)
    return event


async def _update_dependents(db_session: AsyncSession, actor: Actor, event: Event) -> None:
    """Bring points, matches and suggestions in line with the event's status and details."""
    await link_published_events(db_session, [event.id])
    await scoring_service.recompute_event(db_session, event.id)
    await rematch_unmatched_items(db_session, [event.id], actor.now)
    await suggest_duplicates(db_session, Event.id == event.id, actor.now)


async def _set_status(
    db_session: AsyncSession, actor: Actor, event: Event, status: EventStatus
) -> None:
    await events_service.set_event_status(db_session, event, status, is_moderator_edit=True)
    await _update_dependents(db_session, actor, event)


async def approve_event(db_session: AsyncSession, actor: Actor, event_id: UUID) -> None:
    event = await _lock_event(db_session, event_id, [EventStatus.PENDING])
    await _set_status(db_session, actor, event, EventStatus.PUBLISHED)
    await alerts.notify_followers_of_new_event(db_session, event.id, actor.now)
    await notify_member(
        db_session,
        event.created_by,
        actor.now,
        title="Your event was approved",
        body=f"{event.title} is now on Houselights for everyone.",
        event_id=event.id,
    )
    record_action(db_session, actor, AuditAction.APPROVE_EVENT, event_id=event.id)


async def reject_event(db_session: AsyncSession, actor: Actor, event_id: UUID, reason: str) -> None:
    event = await _lock_event(db_session, event_id, [EventStatus.PENDING])
    await _set_status(db_session, actor, event, EventStatus.REJECTED)
    db_session.add(EventRejection(event_id=event.id, reason=reason))
    await notify_member(
        db_session,
        event.created_by,
        actor.now,
        title="Your event wasn't approved",
        body=f"{event.title}: {reason}",
        event_id=event.id,
    )
    record_action(db_session, actor, AuditAction.REJECT_EVENT, event_id=event.id, note=reason)


async def cancel_event(db_session: AsyncSession, actor: Actor, event_id: UUID) -> None:
    event = await _lock_event(db_session, event_id, [EventStatus.PUBLISHED])
    await _set_status(db_session, actor, event, EventStatus.CANCELLED)
    await alerts.notify_savers_of_change(db_session, event.id, actor.now)
    record_action(db_session, actor, AuditAction.CANCEL_EVENT, event_id=event.id)


async def restore_event(db_session: AsyncSession, actor: Actor, event_id: UUID) -> None:
    """Undo a cancellation."""
    event = await _lock_event(db_session, event_id, [EventStatus.CANCELLED])
    await _set_status(db_session, actor, event, EventStatus.PUBLISHED)
    await alerts.notify_savers_of_change(db_session, event.id, actor.now)
    record_action(db_session, actor, AuditAction.RESTORE_EVENT, event_id=event.id)


async def edit_event(
    db_session: AsyncSession, actor: Actor, event_id: UUID, request: EventEditRequest
) -> None:
    """Existing check-ins stand, even if the new geofence would have refused them."""
    event = await _lock_event(db_session, event_id, EDITABLE_STATUSES)
    corrected_venue_id = None
    if request.corrects_venue and isinstance(request.venue, NewVenue) and event.venue is not None:
        corrected_venue_id = event.venue.id
        await correct_venue(db_session, event.venue, request.venue)
        request = request.model_copy(update={"venue": Reference(id=corrected_venue_id)})

    moderator = MemberViewer(actor.moderator_id, is_moderator=True)
    draft = await create_draft(db_session, moderator, request)
    has_moved = draft.venue_id != event.venue_id or draft.schedule.starts_at != event.starts_at
    previous_headliner_ids = await covers.find_headliner_ids(db_session, [event.id])
    await replace_event(db_session, event, draft, is_moderator_edit=True)
    await _update_dependents(db_session, actor, event)
    if corrected_venue_id is not None:
        event_ids = await db_session.scalars(
            select(Event.id).filter_by(venue_id=corrected_venue_id)
        )
        await rematch_unmatched_items(db_session, event_ids.all(), actor.now)
    await covers.refresh_artist_covers(db_session, {*previous_headliner_ids, draft.artist_ids[0]})
    if has_moved and event.status is EventStatus.PUBLISHED:
        await alerts.notify_savers_of_change(db_session, event.id, actor.now)
    record_action(db_session, actor, AuditAction.EDIT_EVENT, event_id=event.id)


async def merge_events(
    db_session: AsyncSession, actor: Actor, source_event_id: UUID, target_event_id: UUID
) -> None:
    """Move everything from the source to the published target, and redirect the source's ID."""
    if source_event_id == target_event_id:
        raise InvalidEventError("Choose a different event to merge this one into.")
    events = await lock_events_and_members(db_session, [source_event_id, target_event_id])
    source, target = events[source_event_id], events[target_event_id]
    _require_status(source, EDITABLE_STATUSES)
    _require_status(target, [EventStatus.PUBLISHED])
    proposer_id = source.created_by if source.status is EventStatus.PENDING else None

    await events_service.merge_events(db_session, source, target)
    await scoring_service.move_event_rows(db_session, source.id, target.id)
    await checkins_service.move_event_rows(db_session, source.id, target.id)
    await media_service.move_event_rows(db_session, source.id, target.id)
    await attendance_service.move_event_rows(db_session, source.id, target.id)
    await favorites_service.move_event_rows(db_session, source.id, target.id)
    await _update_dependents(db_session, actor, target)

    await notify_member(
        db_session,
        proposer_id,
        actor.now,
        title="Your event was already listed",
        body=f"Your check-in and photos have moved to {target.title}.",
        event_id=target.id,
    )
    record_action(
        db_session, actor, AuditAction.MERGE_EVENTS, event_id=target.id, note=source.title
    )
