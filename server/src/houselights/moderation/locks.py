"""Transaction-level locks. An advisory lock is always taken before any row lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import lock_users
from houselights.events.models import Event
from houselights.events.service import lock_events
from houselights.scoring.models import EventScore


async def _lock_name(db_session: AsyncSession, name: str) -> None:
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def lock_event_moderation(db_session: AsyncSession) -> None:
    """Serialise the decisions that lock several events or members, so that none deadlock."""
    await _lock_name(db_session, "event_moderation")


async def lock_events_and_members(
    db_session: AsyncSession, event_ids: Collection[UUID]
) -> dict[UUID, Event]:
    """Lock the events, then everyone who scored there, before a decision locks any artist."""
    await lock_event_moderation(db_session)
    events = await lock_events(db_session, event_ids)
    user_ids = await db_session.scalars(
        select(EventScore.user_id).where(EventScore.event_id.in_(event_ids))
    )
    await lock_users(db_session, user_ids.all())
    return events


async def lock_reports(db_session: AsyncSession, owner_id: UUID, sha256: str) -> None:
    """Serialise the reports and the review of one item, so that the open count is exact."""
    await _lock_name(db_session, f"reports:{owner_id}:{sha256}")
