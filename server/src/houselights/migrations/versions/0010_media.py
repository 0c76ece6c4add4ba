"""Create the media tables."""

import sqlalchemy as sa
from alembic import op

revision = "0010_media"
down_revision = "0009_checkins"

USER_FOREIGN_KEY = "user_account.id"


def upgrade() -> None:
    create_media_item_table()
    create_media_item_indexes()
    op.create_table(
        "hidden_checksum",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey(USER_FOREIGN_KEY, ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sha256", sa.Text, primary_key=True),
        sa.Column("reason", sa.String(32), nullable=False),
    )
    op.create_table(
        "deleted_checksum",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey(USER_FOREIGN_KEY, ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sha256", sa.Text, primary_key=True),
    )
    op.create_table(
        "excluded_venue",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey(USER_FOREIGN_KEY, ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "venue_id",
            sa.Uuid,
            sa.ForeignKey("venue.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )


def create_media_item_table() -> None:
    op.create_table(
        "media_item",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey(USER_FOREIGN_KEY, ondelete="CASCADE"), nullable=False
        ),
        sa.Column("event_id", sa.Uuid),
        sa.Column("event_starts_at", sa.DateTime(timezone=True)),
        sa.Column("assignment", sa.String(32)),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("storage_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("sha256", sa.Text, nullable=False),
        sa.Column("content_type", sa.Text, nullable=False),
        sa.Column("file_extension", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("dominant_color", sa.Text, nullable=False),
        sa.Column("duration_s", sa.Double),
        sa.Column("taken_at", sa.DateTime(timezone=True)),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("shared_at", sa.DateTime(timezone=True)),
        sa.Column("hide_reason", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.String(32),
            sa.Computed(
                "CASE WHEN hide_reason IS NOT NULL THEN 'hidden' "
                "WHEN shared_at IS NOT NULL THEN 'public' ELSE 'private' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "sort_time",
            sa.DateTime(timezone=True),
            sa.Computed("COALESCE(taken_at, created_at)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "event_starts_at"],
            ["event.id", "event.starts_at"],
            onupdate="CASCADE",
            ondelete="SET NULL",
            match="FULL",
        ),
        sa.UniqueConstraint("user_id", "sha256"),
        sa.CheckConstraint("shared_at IS NULL OR event_id IS NOT NULL", name="shared_with_event"),
    )


def create_media_item_indexes() -> None:
    gallery_order = ["user_id", "event_starts_at", "event_id", "sort_time", "id"]
    op.create_index("ix_media_item_gallery", "media_item", gallery_order)
    for name, predicate in (("shared", "visibility = 'public'"), ("videos", "kind = 'video'")):
        op.create_index(
            f"ix_media_item_gallery_{name}",
            "media_item",
            gallery_order,
            postgresql_where=sa.text(predicate),
        )
    op.create_index(
        "ix_media_item_event_user", "media_item", ["event_id", "user_id", "sort_time", "id"]
    )
    for time_column in ("shared_at", "taken_at"):
        op.create_index(
            f"ix_media_item_public_{time_column}",
            "media_item",
            ["event_id", time_column, "id"],
            postgresql_where=sa.text("visibility = 'public'"),
        )
    op.create_index(
        "ix_media_item_shared_at",
        "media_item",
        ["shared_at"],
        postgresql_where=sa.text("shared_at IS NOT NULL"),
    )
    op.create_index(
        "ix_media_item_matchable",
        "media_item",
        ["taken_at"],
        postgresql_where=sa.text("assignment IS NULL AND lat IS NOT NULL"),
    )
