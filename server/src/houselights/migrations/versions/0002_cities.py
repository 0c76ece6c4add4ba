"""Create the cities tables."""

revision = "0002_cities"
down_revision = "0001_core"


def upgrade() -> None:
    pass
