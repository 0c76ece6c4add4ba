"""Create the events tables."""

import sqlalchemy as sa
from alembic import op

revision = "0004_events"
down_revision = "0003_accounts"


def create_prefix_index(table_name: str, column_name: str) -> None:
    op.create_index(
        f"ix_{table_name}_{column_name}",
        table_name,
        [column_name],
        postgresql_ops={column_name: "text_pattern_ops"},
    )


def create_trigram_index(table_name: str) -> None:
    op.create_index(
        f"ix_{table_name}_search_name_trigram",
        table_name,
        ["search_name"],
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=sa.text("is_public"),
    )


def create_artist_table() -> None:
    op.create_table(
        "artist",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("disambiguation", sa.Text),
        sa.Column("musicbrainz_id", sa.Uuid, unique=True),
        sa.Column("spotify_id", sa.Text, unique=True),
        sa.Column("image_url", sa.Text),
        sa.Column("trend_score", sa.Double, nullable=False, server_default="0"),
        sa.Column("is_public", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("is_moderator_edited", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("last_event_ends_at", sa.DateTime(timezone=True), index=True),
        sa.Column("cover_media_id", sa.Uuid),
        sa.Column("cover_color", sa.Text),
    )
    create_prefix_index("artist", "search_name")
    create_trigram_index("artist")
    op.create_index(
        "ix_artist_trend_score",
        "artist",
        ["trend_score", "id"],
        postgresql_where=sa.text("is_public"),
    )


def create_venue_table() -> None:
    op.create_table(
        "venue",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("city_search_name", sa.Text, nullable=False),
        sa.Column("region", sa.Text),
        sa.Column("country", sa.Text, nullable=False),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("musicbrainz_id", sa.Uuid, unique=True),
        sa.Column("is_public", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("is_moderator_edited", sa.Boolean, nullable=False, server_default="false"),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),
        sa.CheckConstraint("NOT is_public OR lat IS NOT NULL", name="public_position"),
    )
    create_prefix_index("venue", "search_name")
    create_trigram_index("venue")
    op.create_index("ix_venue_position", "venue", ["lat", "lng"])
    create_prefix_index("venue", "city_search_name")


def create_event_table() -> None:
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("venue_id", sa.Uuid, sa.ForeignKey("venue.id")),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("is_start_estimated", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("is_end_estimated", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("user_account.id", ondelete="SET NULL")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merged_into_id", sa.Uuid, sa.ForeignKey("event.id")),
        sa.Column("musicbrainz_id", sa.Uuid, unique=True),
        sa.Column("import_key", sa.Text, unique=True),
        sa.Column("is_moderator_edited", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("artist_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("media_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("checkin_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("cover_media_id", sa.Uuid),
        sa.Column("cover_color", sa.Text),
        sa.UniqueConstraint("id", "status", "starts_at", "ends_at"),
        sa.UniqueConstraint("id", "starts_at"),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '31 days'", name="duration"
        ),
        sa.CheckConstraint(
            "(status = 'merged') = (merged_into_id IS NOT NULL)", name="merge_target"
        ),
    )
    create_prefix_index("event", "search_name")
    op.create_index("ix_event_venue_id_starts_at", "event", ["venue_id", "starts_at", "id"])
    op.create_index("ix_event_starts_at", "event", ["starts_at", "id"])
    op.create_index(
        "ix_event_pending_starts_at",
        "event",
        ["starts_at", "id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_event_created_by",
        "event",
        ["created_by", "starts_at"],
        postgresql_where=sa.text("created_by IS NOT NULL"),
    )
    op.create_index(
        "ix_event_merged_into_id",
        "event",
        ["merged_into_id"],
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )


def create_event_artist_table() -> None:
    op.create_table(
        "event_artist",
        sa.Column("event_id", sa.Uuid, primary_key=True),
        sa.Column("artist_id", sa.Uuid, sa.ForeignKey("artist.id"), primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "status", "starts_at", "ends_at"],
            ["event.id", "event.status", "event.starts_at", "event.ends_at"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.UniqueConstraint("event_id", "position"),
    )
    op.create_index(
        "ix_event_artist_artist_id_starts_at",
        "event_artist",
        ["artist_id", "starts_at", "event_id"],
        postgresql_include=["ends_at", "status", "position"],
    )


def upgrade() -> None:
    create_artist_table()
    create_venue_table()
    create_event_table()
    create_event_artist_table()
