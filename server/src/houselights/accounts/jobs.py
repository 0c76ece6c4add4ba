from datetime import timedelta

from houselights.accounts import codes, sessions, suspensions
from houselights.context import AppContext, Job
from houselights.core import rate_limits


async def delete_expired_credentials(context: AppContext) -> None:
    now = context.adapters.clock.now()
    for delete_expired_rows in (
        codes.delete_expired_codes,
        sessions.delete_expired_sessions,
        suspensions.delete_expired_addresses,
        rate_limits.delete_expired_counters,
    ):
        async with context.database.transaction() as db_session:
            await delete_expired_rows(db_session, now)


JOBS = [Job(delete_expired_credentials, timedelta(hours=1))]
