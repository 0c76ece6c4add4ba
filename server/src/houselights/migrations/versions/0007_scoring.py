"""Create the scoring tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007_scoring"
down_revision = "0006_favorites"


def upgrade() -> None:
    op.create_table(
        "event_score",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "event_id", sa.Uuid, sa.ForeignKey("event.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("has_checkin", sa.Boolean, nullable=False),
        sa.Column("public_media_count", sa.Integer, nullable=False),
        sa.Column("points", sa.Integer, nullable=False),
        sa.Column("fan_points", sa.Integer, nullable=False),
    )
    op.create_index(
        "ix_event_score_event_id",
        "event_score",
        ["event_id"],
        postgresql_include=["user_id", "has_checkin", "public_media_count"],
    )
    op.create_table(
        "fan_score",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("artist_id", sa.Uuid, primary_key=True),
        sa.Column("points", sa.Integer, nullable=False),
    )
    op.create_index(
        "ix_fan_score_artist_id_points", "fan_score", ["artist_id", "points", "user_id"]
    )
    op.create_table(
        "recount_request",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("event_id", sa.Uuid, nullable=False, index=True),
        sa.Column("has_media_changed", sa.Boolean, nullable=False),
    )
