"""Create the attendance tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0008_attendance"
down_revision = "0007_scoring"


def upgrade() -> None:
    op.create_table(
        "history_import",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("user_id", "user_account.id", nullable=False, index=True),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("added_event_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "self_reported_attendance",
        build_reference("user_id", "user_account.id", primary_key=True),
        sa.Column("event_id", sa.Uuid, primary_key=True, index=True),
        sa.Column("event_starts_at", sa.DateTime(timezone=True), nullable=False),
        build_reference("history_import_id", "history_import.id", index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            ["event.id", "event.starts_at"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.Index("ix_self_reported_attendance_timeline", "user_id", "event_starts_at", "event_id"),
    )
    op.create_table(
        "event_note",
        build_reference("user_id", "user_account.id", primary_key=True),
        build_reference("event_id", "event.id", primary_key=True, index=True),
        sa.Column("text", sa.Text, nullable=False),
        build_reference("history_import_id", "history_import.id", index=True),
    )
    op.create_table(
        "seen_artist",
        build_reference("user_id", "user_account.id", primary_key=True),
        build_reference("event_id", "event.id", primary_key=True, index=True),
        sa.Column("artist_id", sa.Uuid, sa.ForeignKey("artist.id"), primary_key=True, index=True),
        build_reference("history_import_id", "history_import.id", index=True),
    )


def build_reference(name: str, target: str, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(target, ondelete="CASCADE"), **options)
