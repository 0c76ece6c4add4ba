from datetime import timedelta

from sqlalchemy import true

from houselights.context import AppContext, Job
from houselights.core.models import JobRun
from houselights.events.models import Event
from houselights.moderation.duplicates import suggest_duplicates

# An import stamps its events when it starts, and commits them later.
SCAN_OVERLAP = timedelta(hours=6)


async def suggest_duplicate_events(context: AppContext) -> None:
    """Compare the events created since the last run. Proposals and edits are compared at once."""
    async with context.database.transaction() as db_session:
        last_run = await db_session.get(JobRun, suggest_duplicate_events.__name__)
        is_new = Event.created_at >= last_run.started_at - SCAN_OVERLAP if last_run else true()
        await suggest_duplicates(db_session, is_new, context.adapters.clock.now())


JOBS = [Job(suggest_duplicate_events, timedelta(hours=1))]
