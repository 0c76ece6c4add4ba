"""One WebSocket connection. Event topics are public; a member's topic needs a valid session."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from houselights.accounts.sessions import authenticate_token
from houselights.context import AppContext
from houselights.core.errors import UnauthorizedError
from houselights.notifications.hub import Envelope, Hub, Subscriber
from houselights.notifications.messages import (
    COMMAND_ADAPTER,
    AuthenticateCommand,
    AuthenticatedMessage,
    Command,
    SubscribedMessage,
    SubscriptionCommand,
    build_event_topic,
    build_user_topic,
)

MAX_TOPICS_PER_CONNECTION = 50
LISTENER_TIMEOUT_S = 5
SEND_TIMEOUT_S = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class WebSocketConnection:
    def __init__(self, websocket: WebSocket, context: AppContext, hub: Hub) -> None:
        self._websocket = websocket
        self._context = context
        self._hub = hub
        self._subscriber = Subscriber()
        self._token = ""
        self._user_topic: str | None = None

    async def serve(self) -> None:
        await self._websocket.accept()
        try:
            await asyncio.wait_for(self._hub.is_listening.wait(), LISTENER_TIMEOUT_S)
            await self._exchange_messages()
        except WebSocketDisconnect:
            return
        except TimeoutError:
            await self._close(status.WS_1013_TRY_AGAIN_LATER, "timed out")
        except WebSocketException as error:
            await self._close(error.code, error.reason)
        finally:
            self._hub.unsubscribe_all(self._subscriber)

    async def _exchange_messages(self) -> None:
        """Run both directions until one of them raises."""
        tasks = [
            asyncio.create_task(self._receive_commands()),
            asyncio.create_task(self._send_messages()),
        ]
        try:
            for finished_task in asyncio.as_completed(tasks):
                await finished_task
        finally:
            for task in tasks:
                task.cancel()

    async def _close(self, code: int, reason: str) -> None:
        # A stalled or disconnected client cannot take the close frame either.
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(self._websocket.close(code, reason), SEND_TIMEOUT_S)

    async def _receive_commands(self) -> None:
        while True:
            command = await self._receive_command()
            if isinstance(command, AuthenticateCommand):
                await self._authenticate(command.token)
            else:
                self._update_subscription(command)

    async def _receive_command(self) -> Command:
        frame = await self._websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        try:
            return COMMAND_ADAPTER.validate_json(frame.get("text") or "")
        except ValidationError as error:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "invalid command") from error

    async def _authenticate(self, token: str) -> None:
        if self._token:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "already authenticated")
        self._token = token
        self._user_topic = build_user_topic(await self._verify_session())
        self._hub.subscribe(self._subscriber, self._user_topic)
        self._subscriber.enqueue(Envelope.from_message("", AuthenticatedMessage()))

    async def _verify_session(self) -> UUID:
        """Return the ID of the token's user, or close the connection if the session is revoked."""
        now = self._context.adapters.clock.now()
        try:
            async with self._context.database.transaction() as db_session:
                user = await authenticate_token(
                    db_session, self._context.settings, self._token, now
                )
        except UnauthorizedError as error:
            raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "invalid session token") from error
        return user.id

    def _update_subscription(self, command: SubscriptionCommand) -> None:
        topic = build_event_topic(command.event_id)
        if command.type == "unsubscribe":
            self._hub.unsubscribe(self._subscriber, topic)
            return
        if len(self._subscriber.topics) >= MAX_TOPICS_PER_CONNECTION:
            raise WebSocketException(
                status.WS_1008_POLICY_VIOLATION,
                f"at most {MAX_TOPICS_PER_CONNECTION} subscriptions per connection",
            )
        self._hub.subscribe(self._subscriber, topic)
        acknowledgement = SubscribedMessage(event_id=command.event_id)
        self._subscriber.enqueue(Envelope.from_message(topic, acknowledgement))

    async def _send_messages(self) -> None:
        while envelope := await self._subscriber.dequeue():
            if envelope.topic == self._user_topic:
                await self._verify_session()
            async with asyncio.timeout(SEND_TIMEOUT_S):
                await self._websocket.send_text(envelope.text)
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "messages were dropped")
