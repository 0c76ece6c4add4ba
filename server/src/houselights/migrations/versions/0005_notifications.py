"""Create the notifications tables."""

revision = "0005_notifications"
down_revision = "0004_events"


def upgrade() -> None:
    pass
