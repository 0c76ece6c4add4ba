"""The routes under /moderation. The router's dependency refuses everyone but moderators."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from houselights.accounts.dependencies import Moderator, require_moderator
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import ForbiddenError, NotFoundError, document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.core.schemas import InputText
from houselights.events.errors import InvalidScheduleError
from houselights.events.service import resolve_event
from houselights.moderation import (
    audit_log,
    duplicates,
    event_service,
    member_queries,
    member_service,
    queries,
    report_service,
)
from houselights.moderation.audit_log import Actor
from houselights.moderation.errors import (
    AlreadyReviewedError,
    EventStatusConflictError,
    InvalidEventError,
    ModeratorSuspensionError,
)
from houselights.moderation.schemas import (
    AuditLogEntry,
    EventEditRequest,
    MergeRequest,
    ModeratedCheckIn,
    ModeratedMember,
    ModerationSummary,
    PendingEvent,
    ReasonRequest,
    ReportedMedia,
    SuggestedDuplicate,
)

REVIEW_ERRORS = document_errors(NotFoundError, AlreadyReviewedError)
EVENT_ERRORS = document_errors(NotFoundError, EventStatusConflictError)
EDIT_ERRORS = EVENT_ERRORS | document_errors(InvalidEventError, InvalidScheduleError)


async def get_actor(moderator: Moderator, now: CurrentTime) -> Actor:
    return Actor(moderator.id, now)


CurrentActor = Annotated[Actor, Depends(get_actor)]
NameQuery = Annotated[InputText, Query(max_length=100)]

router = APIRouter(
    prefix="/moderation",
    dependencies=[Depends(require_moderator)],
    responses=document_errors(ForbiddenError),
)


@router.get("/summary")
async def get_moderation_summary(db_session: DatabaseSession) -> ModerationSummary:
    return await queries.get_summary(db_session)


@router.get("/reports")
async def list_reported_media(
    page: PageQuery, db_session: DatabaseSession, context: Context
) -> Page[ReportedMedia]:
    return await queries.list_reported_media(db_session, page, context.settings.public_url)


@router.post("/reports/{report_id}/uphold", status_code=204, responses=REVIEW_ERRORS)
async def uphold_reports(report_id: UUID, actor: CurrentActor, db_session: DatabaseSession) -> None:
    """Uphold every open report of the item, and hide it permanently."""
    await report_service.uphold_reports(db_session, actor, report_id)


@router.post("/reports/{report_id}/dismiss", status_code=204, responses=REVIEW_ERRORS)
async def dismiss_reports(
    report_id: UUID, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    """Dismiss every open report of the item, and lift its hide."""
    await report_service.dismiss_reports(db_session, actor, report_id)


@router.get("/events")
async def list_pending_events(
    page: PageQuery, db_session: DatabaseSession, context: Context
) -> Page[PendingEvent]:
    return await queries.list_pending_events(db_session, page, context.settings.public_url)


@router.put("/events/{event_id}", status_code=204, responses=EDIT_ERRORS)
async def edit_event(
    event_id: UUID, body: EventEditRequest, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    await event_service.edit_event(db_session, actor, event_id, body)


@router.post("/events/{event_id}/approve", status_code=204, responses=EVENT_ERRORS)
async def approve_event(event_id: UUID, actor: CurrentActor, db_session: DatabaseSession) -> None:
    await event_service.approve_event(db_session, actor, event_id)


@router.post("/events/{event_id}/reject", status_code=204, responses=EVENT_ERRORS)
async def reject_event(
    event_id: UUID, body: ReasonRequest, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    await event_service.reject_event(db_session, actor, event_id, body.reason)


@router.post("/events/{event_id}/cancel", status_code=204, responses=EVENT_ERRORS)
async def cancel_event(event_id: UUID, actor: CurrentActor, db_session: DatabaseSession) -> None:
    await event_service.cancel_event(db_session, actor, event_id)


@router.post("/events/{event_id}/restore", status_code=204, responses=EVENT_ERRORS)
async def restore_event(event_id: UUID, actor: CurrentActor, db_session: DatabaseSession) -> None:
    """Undo a cancellation."""
    await event_service.restore_event(db_session, actor, event_id)


@router.post(
    "/events/{event_id}/merge",
    status_code=204,
    responses=EVENT_ERRORS | document_errors(InvalidEventError),
)
async def merge_event(
    event_id: UUID, body: MergeRequest, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    await event_service.merge_events(db_session, actor, event_id, body.target_event_id)


@router.get("/events/{event_id}/checkins", responses=document_errors(NotFoundError))
async def list_moderated_checkins(
    event_id: UUID,
    moderator: Moderator,
    page: PageQuery,
    db_session: DatabaseSession,
    q: NameQuery = "",
) -> Page[ModeratedCheckIn]:
    event = await resolve_event(db_session, event_id, moderator)
    return await member_queries.list_event_checkins(db_session, event.id, q, page)


@router.post(
    "/events/{event_id}/checkins/{user_id}/revoke",
    status_code=204,
    responses=document_errors(NotFoundError),
)
async def revoke_checkin(
    event_id: UUID,
    user_id: UUID,
    body: ReasonRequest,
    actor: CurrentActor,
    db_session: DatabaseSession,
) -> None:
    await member_service.revoke_checkin(db_session, actor, event_id, user_id, body.reason)


@router.get("/duplicates")
async def list_suggested_duplicates(
    page: PageQuery, db_session: DatabaseSession, context: Context
) -> Page[SuggestedDuplicate]:
    return await duplicates.list_suggestions(db_session, page, context.settings.public_url)


@router.post("/duplicates/{suggestion_id}/dismiss", status_code=204, responses=REVIEW_ERRORS)
async def dismiss_suggested_duplicate(
    suggestion_id: UUID, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    await duplicates.dismiss_suggestion(db_session, actor, suggestion_id)


@router.get("/members")
async def list_moderated_members(
    page: PageQuery, db_session: DatabaseSession, q: NameQuery = ""
) -> Page[ModeratedMember]:
    """Search by display name. Without `q`, list the suspended members."""
    return await member_queries.list_members(db_session, q, page)


@router.post(
    "/members/{user_id}/suspend",
    status_code=204,
    responses=document_errors(NotFoundError, ModeratorSuspensionError),
)
async def suspend_member(
    user_id: UUID, body: ReasonRequest, actor: CurrentActor, db_session: DatabaseSession
) -> None:
    await member_service.suspend_member(db_session, actor, user_id, body.reason)


@router.post(
    "/members/{user_id}/reinstate", status_code=204, responses=document_errors(NotFoundError)
)
async def reinstate_member(user_id: UUID, actor: CurrentActor, db_session: DatabaseSession) -> None:
    await member_service.reinstate_member(db_session, actor, user_id)


@router.get("/audit-log")
async def list_audit_log(page: PageQuery, db_session: DatabaseSession) -> Page[AuditLogEntry]:
    return await audit_log.list_entries(db_session, page)
