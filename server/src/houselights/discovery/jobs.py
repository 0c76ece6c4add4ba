from datetime import timedelta

from houselights.context import AppContext, Job
from houselights.discovery import alerts, trend_service


async def refresh_trend_scores(context: AppContext) -> None:
    async with context.database.transaction() as db_session:
        await trend_service.refresh_trend_scores(db_session, context.adapters.clock.now())


JOBS = [
    Job(refresh_trend_scores, timedelta(minutes=10)),
    Job(alerts.send_event_alerts, timedelta(minutes=15)),
]
