"""Create the spotify tables."""

revision = "0011_spotify"
down_revision = "0010_media"


def upgrade() -> None:
    pass
