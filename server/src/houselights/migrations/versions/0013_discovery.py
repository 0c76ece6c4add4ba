"""Create the discovery tables."""

revision = "0013_discovery"
down_revision = "0012_leaderboards"


def upgrade() -> None:
    pass
