from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from houselights.accounts.models import User
from houselights.core.models import Base, UuidPrimaryKey
from houselights.events.models import Event


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class AuditAction(StrEnum):
    UPHOLD_REPORTS = "uphold_reports"
    DISMISS_REPORTS = "dismiss_reports"
    APPROVE_EVENT = "approve_event"
    REJECT_EVENT = "reject_event"
    EDIT_EVENT = "edit_event"
    CANCEL_EVENT = "cancel_event"
    RESTORE_EVENT = "restore_event"
    MERGE_EVENTS = "merge_events"
    DISMISS_DUPLICATE = "dismiss_duplicate"
    SUSPEND_MEMBER = "suspend_member"
    REINSTATE_MEMBER = "reinstate_member"
    REVOKE_CHECKIN = "revoke_checkin"


class Report(Base):
    """Identifies the item by owner and SHA-256, so deleting and uploading it again keeps it."""

    __tablename__ = "report"
    __table_args__ = (
        UniqueConstraint("owner_id", "sha256", "reporter_id"),
        Index("ix_report_open", "owner_id", "sha256", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    sha256: Mapped[str]
    # The report outlives its reporter, or a hidden item could leave the queue without a review.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    status: Mapped[ReportStatus]
    created_at: Mapped[datetime]


class EventRejection(Base):
    __tablename__ = "event_rejection"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[str]


class DuplicateSuggestion(Base):
    """A pair of events. A dismissed pair keeps its row, so that it is not suggested again."""

    __tablename__ = "duplicate_suggestion"
    __table_args__ = (
        UniqueConstraint("first_event_id", "second_event_id"),
        CheckConstraint("first_event_id < second_event_id", name="ordered_pair"),
        Index(
            "ix_duplicate_suggestion_open",
            "created_at",
            "id",
            postgresql_where=text("NOT is_dismissed"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    first_event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    second_event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), index=True
    )
    is_dismissed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]


class AuditEntry(Base):
    """One moderator action. Purging an account anonymises its entries."""

    __tablename__ = "audit_entry"
    __table_args__ = (Index("ix_audit_entry_created_at", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    action: Mapped[AuditAction]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    created_at: Mapped[datetime]
