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

    async def use_connection(client_name):
        connection = await database.engine.connect()
        served_clients.append(client_name)
        await connection.close()

    async def compete_for_connection():
        connection = await database.engine.connect()
        waiting_task = asyncio.create_task(use_connection("waiting"))
        await connection.execute(select(1))
        await connection.close()
        await use_connection("later")
        await waiting_task
        await database.close()

    run_async(compete_for_connection)

    assert served_clients == ["waiting", "later"]
