"""Create the spotify tables."""

import sqlalchemy as sa
from alembic import op

revision = "0011_spotify"
down_revision = "0010_media"


def upgrade() -> None:
    op.create_table(
        "spotify_link",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), index=True),
        sa.Column("last_synced_at", sa.DateTime(timezone=True)),
        sa.Column("artist_count", sa.Integer, nullable=False),
    )
