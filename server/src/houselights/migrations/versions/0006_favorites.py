"""Create the favorites tables."""

revision = "0006_favorites"
down_revision = "0005_notifications"


def upgrade() -> None:
    pass
