import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from houselights.context import Job
from houselights.scheduler import JOBS, poll_job, run_job_if_due


@pytest.fixture
def job():
    return Job(AsyncMock(__name__="hourly_job"), timedelta(hours=1))


@pytest.fixture
def poll(job, context, run_async):
    return lambda: run_async(poll_job, job, context, context.database)


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (60, 2)])
def test_job_runs_once_per_interval(job, poll, clock, elapsed_minutes, expected_count):
    poll()
    clock.advance(minutes=elapsed_minutes)

    poll()

    assert job.run.await_count == expected_count


def test_concurrent_polls_run_the_job_once(job, context, run_async):
    async def poll_concurrently():
        await asyncio.gather(*(run_job_if_due(job, context, context.database) for _ in range(4)))

    run_async(poll_concurrently)

    assert job.run.await_count == 1


def test_failed_job_runs_again_at_the_next_poll(job, poll):
    job.run.side_effect = [RuntimeError, None]
    poll()

    poll()

    assert job.run.await_count == 2


def test_job_names_are_unique():
    assert len({job.name for job in JOBS}) == len(JOBS)
