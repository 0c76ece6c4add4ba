"""Account deletion: the member disappears at once, and a job purges the rows and files."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import codes, suspensions
from houselights.accounts import service as accounts_service
from houselights.accounts.models import User
from houselights.adapters.storage import Storage
from houselights.context import AppContext
from houselights.events import service as events_service
from houselights.media import service as media_service
from houselights.scoring import service as scoring_service
from houselights.spotify import service as spotify_service

# Lets requests that authenticated before the deletion, such as a slow upload, finish first.
PURGE_DELAY = timedelta(hours=1)


async def delete_account(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await accounts_service.mark_user_deleted(db_session, user_id, now)
    await spotify_service.delete_link(db_session, user_id, now)
    await scoring_service.remove_user(db_session, user_id)
    await media_service.refresh_user_covers(db_session, user_id)


async def delete_account_with_code(context: AppContext, email: str, code: str) -> None:
    """Delete without a session, which a suspended member does not have."""
    await codes.check_code(context, email, code)
    async with context.database.transaction() as db_session:
        await codes.consume_code(db_session, context.settings, email, code)
        user = await accounts_service.find_user_by_email(db_session, email, lock=True)
        if user is None:
            return
        now = context.adapters.clock.now()
        if user.suspended_at is not None:
            await suspensions.suspend_address(db_session, context.settings, email, now)
        await delete_account(db_session, user.id, now)


async def list_purgeable_user_ids(db_session: AsyncSession, now: datetime) -> list[UUID]:
    return list(
        await db_session.scalars(select(User.id).where(User.deleted_at <= now - PURGE_DELAY))
    )


async def purge_account(db_session: AsyncSession, storage: Storage, user_id: UUID) -> None:
    """Foreign keys delete the other rows and anonymise proposals, reports and audit entries."""
    await media_service.purge_user_items(db_session, storage, user_id)
    await events_service.delete_private_events(db_session, user_id)
    await scoring_service.remove_user(db_session, user_id)
    await accounts_service.purge_user(db_session, user_id)
