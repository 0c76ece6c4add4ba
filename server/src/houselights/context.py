"""What routes and jobs receive from the running application."""

from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.adapters.email import EmailSender
from houselights.adapters.spotify import SpotifyClient
from houselights.adapters.storage import Storage
from houselights.core.clock import Clock
from houselights.core.database import Database
from houselights.core.settings import Settings


@dataclass
class Adapters:
    clock: Clock
    email_sender: EmailSender
    storage: Storage
    spotify: SpotifyClient | None


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    database: Database


@dataclass(frozen=True)
class Job:
    """Scheduled work that one API process runs once per `interval`. A failed run is retried."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


# FastAPI resolves a sub-dependency once per dependant, so those that run on every request call
# `get_context` directly.
async def get_current_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.adapters.clock.now()


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Open one transaction per request, except for a GET, whose statements each autocommit."""
    database = (await get_context(connection)).database
    is_read = connection.scope.get("method") == "GET"
    async with database.open_read_session() if is_read else database.transaction() as db_session:
        yield db_session


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a 2xx status means a durable write.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
