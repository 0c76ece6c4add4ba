"""Repeats a request whose transaction PostgreSQL aborted to resolve a deadlock.

The lock order makes deadlocks rare. It cannot rule them out, because a write reads which events to
lock before it holds any lock, and a concurrent merge or reassignment can change the answer.
"""

import structlog
from sqlalchemy.exc import DBAPIError
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEADLOCK_SQLSTATE = "40P01"
MAX_ATTEMPT_COUNT = 5
CAN_RETRY_SCOPE_KEY = "houselights.can_retry_deadlock"

logger = structlog.get_logger()


def should_retry_request(scope: Scope, error: DBAPIError) -> bool:
    """The error handler raises `error` again, instead of answering 503, when this is true."""
    is_deadlock = getattr(error.orig, "sqlstate", None) == DEADLOCK_SQLSTATE
    return is_deadlock and scope.get(CAN_RETRY_SCOPE_KEY, False)


def create_replaying_receive(receive: Receive, received_messages: list[Message]) -> Receive:
    """Return a `receive` that yields `received_messages` first, and appends new ones to it."""
    replayed_messages = iter(received_messages.copy())

    async def receive_message() -> Message:
        message = next(replayed_messages, None)
        if message is None:
            message = await receive()
            received_messages.append(message)
        return message

    return receive_message


class DeadlockRetryMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # An upload is too large to keep in memory. It gets a 503, which the app retries.
        if scope["type"] != "http" or _is_multipart(scope):
            await self.app(scope, receive, send)
            return

        received_messages: list[Message] = []
        for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
            scope[CAN_RETRY_SCOPE_KEY] = attempt_number < MAX_ATTEMPT_COUNT
            try:
                await self.app(scope, create_replaying_receive(receive, received_messages), send)
            except DBAPIError as error:
                if not should_retry_request(scope, error):
                    raise
                logger.warning("deadlock_retried", attempt_number=attempt_number)
            else:
                return


def _is_multipart(scope: Scope) -> bool:
    return Headers(scope=scope).get("Content-Type", "").lower().startswith("multipart/")
