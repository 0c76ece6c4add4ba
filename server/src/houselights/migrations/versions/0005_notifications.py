"""Create the notifications tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005_notifications"
down_revision = "0004_events"


def upgrade() -> None:
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("user_account.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("event_id", sa.Uuid, sa.ForeignKey("event.id", ondelete="SET NULL"), index=True),
        sa.Column("idempotency_key", sa.Text),
        sa.Column("is_read", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index(
        "ix_notification_user_id_created_at", "notification", ["user_id", "created_at", "id"]
    )
    op.create_table(
        "notification_opt_out",
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("kind", sa.String(32), primary_key=True),
    )
