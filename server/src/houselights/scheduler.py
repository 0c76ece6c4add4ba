"""Runs each domain's jobs. Every API process polls, and PostgreSQL picks the one that runs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from houselights.accounts import jobs as accounts_jobs
from houselights.context import AppContext, Job
from houselights.core.database import Database
from houselights.core.models import JobRun
from houselights.discovery import jobs as discovery_jobs
from houselights.leaderboards import jobs as leaderboards_jobs
from houselights.media import jobs as media_jobs
from houselights.moderation import jobs as moderation_jobs
from houselights.notifications import jobs as notifications_jobs
from houselights.profile import jobs as profile_jobs
from houselights.scoring import jobs as scoring_jobs
from houselights.spotify import jobs as spotify_jobs

MAX_POLL_INTERVAL = timedelta(minutes=1)

JOBS = [
    *accounts_jobs.JOBS,
    *notifications_jobs.JOBS,
    *scoring_jobs.JOBS,
    *media_jobs.JOBS,
    *spotify_jobs.JOBS,
    *leaderboards_jobs.JOBS,
    *discovery_jobs.JOBS,
    *moderation_jobs.JOBS,
    *profile_jobs.JOBS,
]

logger = structlog.get_logger()


def calculate_interval_index(time: datetime, interval: timedelta) -> int:
    return int(time.timestamp() // interval.total_seconds())


async def run_job_if_due(job: Job, context: AppContext, lock_database: Database) -> None:
    """Run `job` unless another process is running it or it has run in the current interval."""
    async with lock_database.transaction() as db_session:
        lock_key = func.hashtextextended(f"job:{job.name}", 0)
        if not await db_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return
        now = context.adapters.clock.now()
        last_run = await db_session.get(JobRun, job.name)
        current_index = calculate_interval_index(now, job.interval)
        if (
            last_run
            and calculate_interval_index(last_run.started_at, job.interval) >= current_index
        ):
            return
        await job.run(context)
        await db_session.merge(JobRun(name=job.name, started_at=now))
    logger.debug("job_finished", job=job.name, interval_index=current_index)


async def poll_job(job: Job, context: AppContext, lock_database: Database) -> None:
    try:
        await run_job_if_due(job, context, lock_database)
    except asyncio.CancelledError:
        # Shutdown cancels running jobs, which APScheduler would log as failures.
        logger.info("job_cancelled", job=job.name)
    except Exception:
        logger.exception("job_failed", job=job.name)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    # A lock occupies a connection for the whole run, so locks stay out of the request pool.
    lock_database = Database(context.settings)
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            poll_job,
            "interval",
            args=(job, context, lock_database),
            name=job.name,
            seconds=min(job.interval, MAX_POLL_INTERVAL).total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await lock_database.close()
