"""Create the attendance tables."""

revision = "0008_attendance"
down_revision = "0007_scoring"


def upgrade() -> None:
    pass
