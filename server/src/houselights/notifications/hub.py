"""Routes published messages to the WebSocket connections of this process."""

import asyncio
from collections import defaultdict
from typing import NamedTuple, Self

from houselights.notifications.messages import ServerMessage

MAX_PENDING_MESSAGES = 200


class Envelope(NamedTuple):
    """A message, serialised once for all of its subscribers."""

    topic: str
    coalescing_key: str
    text: str

    @classmethod
    def from_message(cls, topic: str, message: ServerMessage) -> Self:
        return cls(topic, message.coalescing_key, message.model_dump_json(by_alias=True))

    @classmethod
    def decode(cls, payload: str) -> Self:
        return cls._make(payload.split(" ", maxsplit=2))

    def encode(self) -> str:
        return " ".join(self)


class Subscriber:
    """One connection's bounded queue. Adding never waits, so a stalled client delays no other."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self._pending: dict[str, Envelope] = {}
        self._has_changed = asyncio.Event()
        self._is_closed = False

    def enqueue(self, envelope: Envelope) -> None:
        if self._is_closed:
            return
        self._pending[envelope.coalescing_key] = envelope
        self._has_changed.set()
        if len(self._pending) > MAX_PENDING_MESSAGES:
            self.close()

    async def dequeue(self) -> Envelope | None:
        """Wait for the oldest pending message. Return None once the subscriber is closed."""
        while not self._is_closed:
            if self._pending:
                return self._pending.pop(next(iter(self._pending)))
            self._has_changed.clear()
            await self._has_changed.wait()
        return None

    def close(self) -> None:
        self._is_closed = True
        self._has_changed.set()


class Hub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)

    def subscribe(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.add(topic)
        self._subscribers_by_topic[topic].add(subscriber)
        if not self.is_listening.is_set():
            subscriber.close()

    def unsubscribe(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.discard(topic)
        self._subscribers_by_topic[topic].discard(subscriber)
        if not self._subscribers_by_topic[topic]:
            del self._subscribers_by_topic[topic]

    def unsubscribe_all(self, subscriber: Subscriber) -> None:
        for topic in list(subscriber.topics):
            self.unsubscribe(subscriber, topic)

    def dispatch(self, envelope: Envelope) -> None:
        for subscriber in self._subscribers_by_topic.get(envelope.topic, ()):
            subscriber.enqueue(envelope)

    def close_subscribers(self) -> None:
        for subscribers in self._subscribers_by_topic.values():
            for subscriber in subscribers:
                subscriber.close()
