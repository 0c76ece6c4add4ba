"""Create the favorites tables."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0006_favorites"
down_revision = "0005_notifications"


def build_user_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("user_account.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, primary_key=True)


def upgrade() -> None:
    op.create_table(
        "follow",
        build_user_column(),
        sa.Column("artist_id", sa.Uuid, sa.ForeignKey("artist.id"), primary_key=True, index=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "unfollow",
        build_user_column(),
        sa.Column("artist_id", sa.Uuid, sa.ForeignKey("artist.id"), primary_key=True),
    )
    op.create_table(
        "saved_event",
        build_user_column(),
        sa.Column(
            "event_id",
            sa.Uuid,
            sa.ForeignKey("event.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
