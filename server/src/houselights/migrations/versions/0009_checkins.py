"""Create the checkins tables."""

revision = "0009_checkins"
down_revision = "0008_attendance"


def upgrade() -> None:
    pass
