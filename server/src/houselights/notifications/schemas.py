from datetime import datetime
from uuid import UUID

from houselights.core.schemas import Schema, Timestamp
from houselights.notifications.models import NotificationKind


class InboxNotification(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None
    is_read: bool
    created_at: datetime


class InboxSummary(Schema):
    unread_count: int


class MarkReadRequest(Schema):
    # The newest `createdAt` that the member saw, so that a later notification stays unread.
    created_until: Timestamp


class NotificationSettings(Schema):
    disabled_kinds: list[NotificationKind]


class NotificationSettingRequest(Schema):
    is_enabled: bool
