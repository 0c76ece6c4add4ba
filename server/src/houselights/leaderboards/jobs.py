from datetime import timedelta

from houselights.context import AppContext, Job
from houselights.leaderboards import service


async def refresh_artist_ranking(context: AppContext) -> None:
    async with context.database.transaction() as db_session:
        await service.refresh_artist_ranking(db_session, context.adapters.clock.now())


JOBS = [Job(refresh_artist_ranking, timedelta(seconds=30))]
