"""The expression indexes of search. A query uses an index only if it repeats its expression.

None is partial, because PostgreSQL's planner ignores the statistics of partial indexes.
"""

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, func, text

from houselights.events.models import Artist, Event, Venue

SPACE = text("' '")
TEXT_SEARCH_CONFIG = text("'simple'")


def remove_spaces(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.replace(name, SPACE, text("''"), type_=Text)


ARTIST_COMPACT_NAME = remove_spaces(Artist.search_name)
VENUE_COMPACT_NAME = remove_spaces(Venue.search_name)
ARTIST_WORDS = func.to_tsvector(TEXT_SEARCH_CONFIG, Artist.search_name)
VENUE_WORDS = func.to_tsvector(TEXT_SEARCH_CONFIG, Venue.search_name).concat(
    func.to_tsvector(TEXT_SEARCH_CONFIG, Venue.city_search_name)
)
EVENT_WORDS = func.to_tsvector(TEXT_SEARCH_CONFIG, Event.search_name)

PREFIX_OPERATORS = {"compact_name": "text_pattern_ops"}

Index(
    "ix_artist_compact_name",
    ARTIST_COMPACT_NAME.label("compact_name"),
    postgresql_ops=PREFIX_OPERATORS,
)
Index(
    "ix_venue_compact_name",
    VENUE_COMPACT_NAME.label("compact_name"),
    postgresql_ops=PREFIX_OPERATORS,
)
Index("ix_artist_words", ARTIST_WORDS, postgresql_using="gin")
Index("ix_venue_words", VENUE_WORDS, postgresql_using="gin")
Index("ix_event_words", EVENT_WORDS, postgresql_using="gin")
