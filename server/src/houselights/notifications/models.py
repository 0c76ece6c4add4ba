from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base, UuidPrimaryKey
from houselights.events.models import Event


class NotificationKind(StrEnum):
    NEARBY_EVENT = "nearby_event"
    SAVED_EVENT = "saved_event"
    MISSED_EVENT_MEDIA = "missed_event_media"
    MODERATION_OUTCOME = "moderation_outcome"


class Notification(Base):
    __tablename__ = "notification"
    __table_args__ = (
        Index("ix_notification_user_id_created_at", "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "idempotency_key"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="SET NULL"), index=True
    )
    idempotency_key: Mapped[str | None]
    is_read: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime] = mapped_column(index=True)


class NotificationOptOut(Base):
    """A kind that the member switched off. Every kind is on by default."""

    __tablename__ = "notification_opt_out"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
