import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select

from houselights.accounts import service
from houselights.accounts.models import User
from houselights.core.database import Database, run_after_commit


def test_failed_transaction_rolls_back_and_skips_its_callbacks(call_service, execute_sql, clock):
    callback = AsyncMock()

    async def create_user_and_fail(db_session):
        await service.create_user(db_session, "robin@example.com", clock.now())
        run_after_commit(db_session, callback)
        raise RuntimeError("failure after a write")

    with pytest.raises(RuntimeError):
        call_service(create_user_and_fail)

    assert (execute_sql(select(User.id)).all(), callback.await_count) == ([], 0)


def test_callback_sees_the_committed_rows(call_service, context, clock):
    user_counts = []

    async def count_users():
        async with context.database.transaction() as db_session:
            user_counts.append(await db_session.scalar(select(func.count(User.id))))

    async def create_user(db_session):
        run_after_commit(db_session, count_users)
        await service.create_user(db_session, "robin@example.com", clock.now())

    call_service(create_user)

    assert user_counts == [1]


def test_failing_callback_does_not_stop_the_next_one(call_service):
    second_callback = AsyncMock()

    async def add_callbacks(db_session):
        run_after_commit(db_session, AsyncMock(side_effect=RuntimeError))
        run_after_commit(db_session, second_callback)

    call_service(add_callbacks)

    assert second_callback.await_count == 1


def test_waiting_request_gets_a_connection_before_later_ones(settings, run_async):
    database = Database(settings.model_copy(update={"database_pool_size": 1}))
    served_clients = []

    async def query_repeatedly(client_name):
        for _ in range(3):
            async with database.transaction() as db_session:
                await db_session.execute(select(1))
                served_clients.append(client_name)

    async def run_clients():
        await asyncio.gather(query_repeatedly("a"), query_repeatedly("b"))
        await database.close()

    run_async(run_clients)

    assert served_clients == ["a", "b"] * 3
