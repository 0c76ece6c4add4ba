"""Create the scoring tables."""

revision = "0007_scoring"
down_revision = "0006_favorites"


def upgrade() -> None:
    pass
