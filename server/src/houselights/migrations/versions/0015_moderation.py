"""Create the moderation tables."""

revision = "0015_moderation"
down_revision = "0014_catalogue"


def upgrade() -> None:
    pass
