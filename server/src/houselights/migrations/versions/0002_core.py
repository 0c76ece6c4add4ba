"""Create the rate limit and job tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002_core"
down_revision = "0001_extensions"


def upgrade() -> None:
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.LargeBinary, primary_key=True),
        sa.Column("hit_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "job_run",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
    )
