"""Create the accounts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003_accounts"
down_revision = "0002_core"


def upgrade() -> None:
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("password_hash", sa.Text),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("role", sa.String(32), nullable=False, server_default="member"),
        sa.Column("points", sa.Integer, nullable=False, server_default="0"),
        sa.Column("checkin_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("appears_in_rankings", sa.Boolean, nullable=False, server_default="true"),
        sa.Column("auto_archive", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("spotify_linked", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("home_city", sa.Text),
        sa.Column("home_lat", sa.Double),
        sa.Column("home_lng", sa.Double),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True)),
        sa.Column("suspended_at", sa.DateTime(timezone=True)),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_user_account_deleted_at",
        "user_account",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_user_account_unranked",
        "user_account",
        ["id"],
        postgresql_where=sa.text(
            "suspended_at IS NOT NULL OR deleted_at IS NOT NULL OR NOT appears_in_rankings"
        ),
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.LargeBinary, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "suspended_address",
        sa.Column("email_hash", sa.LargeBinary, primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "user_block",
        sa.Column(
            "blocker_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "blocked_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
