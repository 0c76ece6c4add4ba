from datetime import timedelta

from houselights.context import AppContext, Job
from houselights.notifications import service


async def delete_expired_notifications(context: AppContext) -> None:
    async with context.database.transaction() as db_session:
        await service.delete_expired_notifications(db_session, context.adapters.clock.now())


JOBS = [Job(delete_expired_notifications, timedelta(days=1))]
