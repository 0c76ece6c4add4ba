"""The JSON messages of the WebSocket at /ws."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from houselights.core.schemas import Schema
from houselights.notifications.schemas import InboxNotification


def build_event_topic(event_id: UUID) -> str:
    return f"event:{event_id}"


def build_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


class AuthenticateCommand(Schema):
    """The token travels in a message because proxies log URLs."""

    type: Literal["authenticate"]
    token: str


class SubscriptionCommand(Schema):
    type: Literal["subscribe", "unsubscribe"]
    event_id: UUID


Command = AuthenticateCommand | SubscriptionCommand
COMMAND_ADAPTER: TypeAdapter[Command] = TypeAdapter(Annotated[Command, Field(discriminator="type")])


class ServerMessage(Schema):
    type: str

    @property
    def coalescing_key(self) -> str:
        """A newer message replaces an unsent one that has the same key."""
        return self.type


class AuthenticatedMessage(ServerMessage):
    type: str = "authenticated"


class EventMessage(ServerMessage):
    event_id: UUID

    @property
    def coalescing_key(self) -> str:
        return f"{self.type}:{self.event_id}"


class SubscribedMessage(EventMessage):
    type: str = "subscribed"


class EventCountsMessage(EventMessage):
    type: str = "event_counts"
    checkin_count: int
    media_count: int


class EventMediaChangedMessage(EventMessage):
    """It carries no items, because blocks make each viewer's list different."""

    type: str = "event_media_changed"


class NotificationMessage(ServerMessage):
    type: str = "notification"
    notification: InboxNotification

    @property
    def coalescing_key(self) -> str:
        return f"{self.type}:{self.notification.id}"
