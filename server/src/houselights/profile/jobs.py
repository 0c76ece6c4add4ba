from datetime import timedelta

import structlog
from sqlalchemy.exc import DBAPIError

from houselights.context import AppContext, Job
from houselights.profile import deletion

logger = structlog.get_logger()


async def purge_deleted_accounts(context: AppContext) -> None:
    async with context.database.transaction() as db_session:
        user_ids = await deletion.list_purgeable_user_ids(db_session, context.adapters.clock.now())
    for user_id in user_ids:
        try:
            async with context.database.transaction() as db_session:
                await deletion.purge_account(db_session, context.adapters.storage, user_id)
        except DBAPIError:
            # The next run retries this account, which must not delay the others.
            logger.exception("account_purge_failed", user_id=str(user_id))


JOBS = [Job(purge_deleted_accounts, timedelta(hours=1))]
