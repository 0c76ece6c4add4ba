"""Create the expression indexes of search."""

import sqlalchemy as sa
from alembic import op

revision = "0013_discovery"
down_revision = "0012_leaderboards"


def upgrade() -> None:
    compact_name = sa.text("replace(search_name, ' ', '') text_pattern_ops")
    op.create_index("ix_artist_compact_name", "artist", [compact_name])
    op.create_index("ix_venue_compact_name", "venue", [compact_name])

    name_words = sa.text("to_tsvector('simple', search_name)")
    venue_words = sa.text(
        "(to_tsvector('simple', search_name) || to_tsvector('simple', city_search_name))"
    )
    op.create_index("ix_artist_words", "artist", [name_words], postgresql_using="gin")
    op.create_index("ix_venue_words", "venue", [venue_words], postgresql_using="gin")
    op.create_index("ix_event_words", "event", [name_words], postgresql_using="gin")
