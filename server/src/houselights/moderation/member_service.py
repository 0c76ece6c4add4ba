"""A moderator's decisions about members."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import service as accounts_service
from houselights.accounts.models import Role, User
from houselights.checkins import service as checkins_service
from houselights.core.errors import NotFoundError
from houselights.events import service as events_service
from houselights.events.queries import MemberViewer
from houselights.media import service as media_service
from houselights.moderation.audit_log import Actor, record_action
from houselights.moderation.errors import MemberNotFoundError, ModeratorSuspensionError
from houselights.moderation.locks import lock_event_moderation
from houselights.moderation.models import AuditAction
from houselights.moderation.outcomes import notify_member
from houselights.scoring import service as scoring_service


async def _lock_member(db_session: AsyncSession, user_id: UUID) -> User:
    await lock_event_moderation(db_session)
    await accounts_service.lock_user(db_session, user_id)
    member = await db_session.get(User, user_id)
    if member is None or member.deleted_at is not None:
        raise MemberNotFoundError
    return member


async def suspend_member(
    db_session: AsyncSession, actor: Actor, user_id: UUID, reason: str
) -> None:
    """End the member's sessions and remove them from public responses. Idempotent."""
    member = await _lock_member(db_session, user_id)
    if member.role is Role.MODERATOR:
        raise ModeratorSuspensionError
    if member.suspended_at is not None:
        return
    await accounts_service.suspend_user(db_session, user_id, actor.now)
    await scoring_service.request_recount_for_user(db_session, user_id)
    await media_service.refresh_user_covers(db_session, user_id)
    record_action(db_session, actor, AuditAction.SUSPEND_MEMBER, member_id=user_id, note=reason)


async def reinstate_member(db_session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    """Idempotent."""
    member = await _lock_member(db_session, user_id)
    if member.suspended_at is None:
        return
    await accounts_service.reinstate_user(db_session, user_id)
    await scoring_service.request_recount_for_user(db_session, user_id)
    await media_service.refresh_user_covers(db_session, user_id)
    await notify_member(
        db_session,
        user_id,
        actor.now,
        title="Your account is active again",
        body="A moderator lifted your suspension. Your points and shared photos are back.",
    )
    record_action(db_session, actor, AuditAction.REINSTATE_MEMBER, member_id=user_id)


async def revoke_checkin(
    db_session: AsyncSession, actor: Actor, event_id: UUID, user_id: UUID, reason: str
) -> None:
    moderator = MemberViewer(actor.moderator_id, is_moderator=True)
    event = await events_service.resolve_event(db_session, event_id, moderator, lock=True)
    if not await checkins_service.revoke_checkin(db_session, user_id, event.id):
        raise NotFoundError("That check-in has already been removed.")
    await notify_member(
        db_session,
        user_id,
        actor.now,
        title="A check-in was removed",
        body=f"{event.title}: {reason}",
        event_id=event.id,
    )
    record_action(
        db_session,
        actor,
        AuditAction.REVOKE_CHECKIN,
        event_id=event.id,
        member_id=user_id,
        note=reason,
    )
