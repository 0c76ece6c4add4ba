from datetime import timedelta

from houselights.context import AppContext, Job
from houselights.scoring import service


async def refresh_event_counts(context: AppContext) -> None:
    """The interval coalesces a burst of writes into one recount and one message per event."""
    event_count = service.RECOUNT_BATCH_SIZE
    while event_count == service.RECOUNT_BATCH_SIZE:
        async with context.database.transaction() as db_session:
            event_count = await service.refresh_event_counts(db_session)


JOBS = [Job(refresh_event_counts, timedelta(seconds=1))]
