"""Create the media tables."""

revision = "0010_media"
down_revision = "0009_checkins"


def upgrade() -> None:
    pass
