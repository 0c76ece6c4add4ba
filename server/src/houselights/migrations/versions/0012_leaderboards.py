"""Create the leaderboards tables."""

import sqlalchemy as sa
from alembic import op

revision = "0012_leaderboards"
down_revision = "0011_spotify"


def upgrade() -> None:
    op.create_table(
        "artist_ranking",
        sa.Column(
            "artist_id", sa.Uuid, sa.ForeignKey("artist.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("checkin_count", sa.Integer, nullable=False),
    )
    op.create_index("ix_artist_ranking_rank", "artist_ranking", ["rank", "artist_id"])
