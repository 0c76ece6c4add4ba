"""Carries messages between API processes over PostgreSQL's LISTEN/NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import DatabaseConnectionError, connect_database
from houselights.notifications.hub import Envelope, Hub
from houselights.notifications.messages import ServerMessage

CHANNEL = "websocket_messages"
RECONNECT_DELAY_S = 1
PING_INTERVAL_S = 10
PING_TIMEOUT_S = 5

logger = structlog.get_logger()


async def publish(db_session: AsyncSession, messages: Iterable[tuple[str, ServerMessage]]) -> None:
    """Send (topic, message) pairs once the transaction commits. Each must fit in 8,000 bytes."""
    payloads = [Envelope.from_message(topic, message).encode() for topic, message in messages]
    if payloads:
        payload = func.unnest(literal(payloads, ARRAY(Text))).column_valued()
        await db_session.execute(select(func.pg_notify(CHANNEL, payload)))


async def listen_until_disconnected(database_url: str, hub: Hub) -> None:
    connection = await connect_database(database_url)
    is_terminated = asyncio.Event()
    try:
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        await connection.add_listener(
            CHANNEL,
            lambda _connection, _pid, _channel, payload: hub.dispatch(
                Envelope.decode(str(payload))
            ),
        )
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_terminated.wait(), PING_INTERVAL_S)
            # Raises on a closed connection, and detects one that died without closing.
            await connection.execute("SELECT 1", timeout=PING_TIMEOUT_S)
    finally:
        # NOTIFY has no replay. Disconnected clients reconnect and refetch what they missed.
        hub.is_listening.clear()
        hub.close_subscribers()
        connection.terminate()


async def listen_forever(database_url: str, hub: Hub) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
        except (
            DatabaseConnectionError,
            OSError,
            asyncpg.InterfaceError,
            asyncpg.InternalClientError,
            asyncpg.PostgresError,
        ) as error:
            logger.warning("listener_disconnected", error=str(error))
        await asyncio.sleep(RECONNECT_DELAY_S)


@asynccontextmanager
async def run_hub(database_url: str) -> AsyncIterator[Hub]:
    hub = Hub()
    listener_task = asyncio.create_task(listen_forever(database_url, hub))
    try:
        yield hub
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])
