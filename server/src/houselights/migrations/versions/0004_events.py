"""Create the events tables."""

revision = "0004_events"
down_revision = "0003_accounts"


def upgrade() -> None:
    pass
