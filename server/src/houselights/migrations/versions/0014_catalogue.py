"""Create the catalogue tables."""

revision = "0014_catalogue"
down_revision = "0013_discovery"


def upgrade() -> None:
    pass
