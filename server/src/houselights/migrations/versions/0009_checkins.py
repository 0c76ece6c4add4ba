"""Create the checkins tables."""

import sqlalchemy as sa
from alembic import op

revision = "0009_checkins"
down_revision = "0008_attendance"


def upgrade() -> None:
    op.create_table(
        "checkin",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("user_account.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("event_id", sa.Uuid, nullable=False),
        sa.Column("event_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("distance_m", sa.Double, nullable=False),
        sa.Column("attended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("event_id", "user_id"),
        sa.ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            ["event.id", "event.starts_at"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
    )
    op.create_index(
        "ix_checkin_user_id_event_starts_at", "checkin", ["user_id", "event_starts_at", "event_id"]
    )
    op.create_index(
        "ix_checkin_attended_at",
        "checkin",
        ["attended_at"],
        postgresql_include=["event_id", "user_id"],
    )
    op.create_table(
        "checkin_removal",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "event_id",
            sa.Uuid,
            sa.ForeignKey("event.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("is_revocation", sa.Boolean, nullable=False),
    )
