"""The routes that every member can call: proposals and reports."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from houselights.accounts.dependencies import CurrentUser
from houselights.accounts.errors import RulesNotAcceptedError
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import NotFoundError, RateLimitedError, document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.core.rate_limits import RateLimit, enforce_rate_limit
from houselights.events.cards import get_event_cards
from houselights.events.errors import InvalidScheduleError
from houselights.events.schemas import EventCard
from houselights.moderation import duplicates, proposal_service, queries, report_service
from houselights.moderation.errors import (
    AlreadyReportedError,
    EventStatusConflictError,
    InvalidEventError,
    OwnMediaReportError,
)
from houselights.moderation.event_drafts import validate_request
from houselights.moderation.schemas import (
    EventRequest,
    LikelyDuplicates,
    Proposal,
    ProposalRequest,
    ReasonRequest,
    Reference,
)

PROPOSAL_RATE_LIMIT = RateLimit("proposal", max_hits=50, window=timedelta(hours=1))
REPORT_RATE_LIMIT = RateLimit("report", max_hits=50, window=timedelta(hours=1))
EVENT_REQUEST_ERRORS = (NotFoundError, InvalidEventError, InvalidScheduleError)

router = APIRouter()


@router.post(
    "/events",
    status_code=201,
    responses=document_errors(
        *EVENT_REQUEST_ERRORS, RulesNotAcceptedError, EventStatusConflictError, RateLimitedError
    ),
)
async def propose_event(
    body: ProposalRequest,
    user: CurrentUser,
    db_session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> EventCard:
    """The event is pending, and visible only to its proposer and moderators, until approved."""
    await enforce_rate_limit(db_session, PROPOSAL_RATE_LIMIT, user.id, now)
    event_id = await proposal_service.propose_event(db_session, user, body, now)
    return (await get_event_cards(db_session, [event_id], context.settings.public_url))[event_id]


@router.post("/proposals/duplicates", responses=document_errors(*EVENT_REQUEST_ERRORS))
async def find_likely_duplicates(
    body: EventRequest, user: CurrentUser, db_session: DatabaseSession, context: Context
) -> LikelyDuplicates:
    """List the visible events that this proposal would probably duplicate. Stores nothing."""
    candidate = await validate_request(db_session, user, body)
    events = await duplicates.find_likely_duplicates(
        db_session, user, candidate, context.settings.public_url
    )
    return LikelyDuplicates(events=events)


@router.get("/me/proposals")
async def list_my_proposals(
    user: CurrentUser, page: PageQuery, db_session: DatabaseSession, context: Context
) -> Page[Proposal]:
    return await queries.list_proposals(db_session, user.id, page, context.settings.public_url)


@router.post(
    "/media/{media_id}/report",
    status_code=201,
    responses=document_errors(
        NotFoundError, AlreadyReportedError, OwnMediaReportError, RateLimitedError
    ),
)
async def report_media(
    media_id: UUID,
    body: ReasonRequest,
    user: CurrentUser,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> Reference:
    """The third open report hides the item until a moderator has reviewed it."""
    await enforce_rate_limit(db_session, REPORT_RATE_LIMIT, user.id, now)
    report_id = await report_service.create_report(db_session, user, media_id, body.reason, now)
    return Reference(id=report_id)
