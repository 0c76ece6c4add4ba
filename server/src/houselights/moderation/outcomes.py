"""Tells members about moderation decisions that concern them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.notifications import service as notifications_service
from houselights.notifications.models import NotificationKind
from houselights.notifications.service import NotificationDraft


async def notify_member(
    db_session: AsyncSession,
    user_id: UUID | None,
    now: datetime,
    *,
    title: str,
    body: str,
    event_id: UUID | None = None,
) -> None:
    """`user_id` is None for an event that was imported or whose proposer was purged."""
    if user_id is not None:
        draft = NotificationDraft(NotificationKind.MODERATION_OUTCOME, title, body, event_id)
        await notifications_service.notify_users(db_session, [user_id], draft, now)
