"""Create the leaderboards tables."""

revision = "0012_leaderboards"
down_revision = "0011_spotify"


def upgrade() -> None:
    pass
