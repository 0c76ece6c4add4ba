from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import require_accepted_rules
from houselights.attendance import service as attendance_service
from houselights.events import service as events_service
from houselights.events import venue_service
from houselights.events.errors import EventNotFoundError
from houselights.events.models import Event, EventStatus
from houselights.events.queries import Viewer
from houselights.events.service import EventDraft
from houselights.media.match_service import rematch_unmatched_items
from houselights.moderation.duplicates import suggest_duplicates
from houselights.moderation.errors import EventStatusConflictError
from houselights.moderation.event_drafts import create_draft
from houselights.moderation.schemas import ProposalRequest


async def propose_event(
    db_session: AsyncSession, proposer: Viewer, request: ProposalRequest, now: datetime
) -> UUID:
    """Store a pending event. Its proposer's Unmatched items are matched against it at once."""
    await require_accepted_rules(db_session, proposer.id)
    draft = await create_draft(db_session, proposer, request)
    if request.private_event_id is None:
        event_id = await events_service.create_event(
            db_session, draft, status=EventStatus.PENDING, now=now, created_by=proposer.id
        )
    else:
        event_id = request.private_event_id
        await _convert_private_event(db_session, proposer, event_id, draft)

    # The attendance keeps the event in the proposer's Catalogue whatever the decision.
    if draft.schedule.starts_at <= now:
        await attendance_service.insert_attendances(
            db_session, proposer.id, {event_id: draft.schedule.starts_at}, now
        )
        await attendance_service.detach_from_imports(db_session, proposer.id, [event_id])
    await rematch_unmatched_items(db_session, [event_id], now)
    await suggest_duplicates(db_session, Event.id == event_id, now)
    return event_id


async def _convert_private_event(
    db_session: AsyncSession, proposer: Viewer, event_id: UUID, draft: EventDraft
) -> None:
    """The event keeps its ID, and so its photos and its note."""
    event = (await events_service.lock_events(db_session, [event_id]))[event_id]
    if event.created_by != proposer.id:
        raise EventNotFoundError
    if event.status is not EventStatus.PRIVATE:
        raise EventStatusConflictError("You've already proposed this show.")
    await replace_event(db_session, event, draft, is_moderator_edit=False)
    await events_service.set_event_status(db_session, event, EventStatus.PENDING)


async def replace_event(
    db_session: AsyncSession, event: Event, draft: EventDraft, *, is_moderator_edit: bool
) -> None:
    """Apply `draft` to the locked event, and delete a non-public venue that it leaves unused."""
    previous_venue_id = event.venue_id
    await events_service.update_event(db_session, event, draft, is_moderator_edit=is_moderator_edit)
    await venue_service.delete_unused_venues(db_session, [previous_venue_id])
