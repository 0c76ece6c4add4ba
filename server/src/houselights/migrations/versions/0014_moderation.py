"""Create the moderation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0014_moderation"
down_revision = "0013_discovery"


def reference_user(on_delete: str) -> sa.ForeignKey:
    return sa.ForeignKey("user_account.id", ondelete=on_delete)


def reference_event(on_delete: str) -> sa.ForeignKey:
    return sa.ForeignKey("event.id", ondelete=on_delete)


def upgrade() -> None:
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, reference_user("CASCADE"), nullable=False),
        sa.Column("sha256", sa.Text, nullable=False),
        sa.Column("reporter_id", sa.Uuid, reference_user("SET NULL"), index=True),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("owner_id", "sha256", "reporter_id"),
        sa.Index(
            "ix_report_open", "owner_id", "sha256", postgresql_where=sa.text("status = 'open'")
        ),
    )
    op.create_table(
        "event_rejection",
        sa.Column("event_id", sa.Uuid, reference_event("CASCADE"), primary_key=True),
        sa.Column("reason", sa.Text, nullable=False),
    )
    op.create_table(
        "duplicate_suggestion",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("first_event_id", sa.Uuid, reference_event("CASCADE"), nullable=False),
        sa.Column(
            "second_event_id", sa.Uuid, reference_event("CASCADE"), nullable=False, index=True
        ),
        sa.Column("is_dismissed", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("first_event_id", "second_event_id"),
        sa.CheckConstraint("first_event_id < second_event_id", name="ordered_pair"),
        sa.Index(
            "ix_duplicate_suggestion_open",
            "created_at",
            "id",
            postgresql_where=sa.text("NOT is_dismissed"),
        ),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("moderator_id", sa.Uuid, reference_user("SET NULL"), index=True),
        sa.Column("member_id", sa.Uuid, reference_user("SET NULL"), index=True),
        sa.Column("event_id", sa.Uuid, reference_event("SET NULL"), index=True),
        sa.Column("note", sa.Text),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_audit_entry_created_at", "created_at", "id"),
    )
