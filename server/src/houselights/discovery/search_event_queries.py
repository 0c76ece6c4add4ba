"""Finds public events through matched artists, venues, cities and titles.

Each source reads at most one page from an index in date order, and the pages are merged.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Row,
    Select,
    Text,
    all_,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from houselights.core.database import fetch_rows
from houselights.core.keyset import FETCH_LIMIT
from houselights.discovery.schemas import Segment
from houselights.discovery.search_event_criteria import (
    EventRange,
    EventSources,
    bind_range,
    bind_sources,
)
from houselights.discovery.search_indexes import EVENT_WORDS
from houselights.discovery.search_name_queries import build_word_filter
from houselights.discovery.segments import (
    KeyColumns,
    build_after_last_event_filter,
    build_segment_filter,
    build_segment_order,
)
from houselights.events.cards import select_event_cards
from houselights.events.models import (
    PUBLIC_STATUSES,
    Artist,
    Event,
    EventArtist,
    EventType,
    Venue,
)

MAX_TITLE_PREFIX_CANDIDATE_COUNT = 200
STATEMENT_CACHE_SIZE = 256

EventTable = type[Event] | type[EventArtist]


@dataclass(frozen=True)
class StatementVariant:
    """What changes the SQL: it has one source or condition for each optional parameter."""

    segment: Segment
    parameter_names: frozenset[str]
    qualified_artist_count: int

    def restrict(self, statement: Select[Any], table: EventTable) -> Select[Any]:
        """Filter, order and limit on the columns of `table`, whose index has that order."""
        key = (table.starts_at, EventArtist.event_id if table is EventArtist else Event.id)
        statement = statement.where(
            table.status.in_(PUBLIC_STATUSES),
            build_segment_filter(self.segment, table),
            *build_filter_conditions(self.parameter_names, table),
        )
        if "last_event_id" in self.parameter_names:
            statement = statement.where(build_after_last_event_filter(self.segment, key))
        return self.sort(statement, key)

    def sort(self, statement: Select[Any], key: KeyColumns) -> Select[Any]:
        return statement.order_by(*build_segment_order(self.segment, key)).limit(FETCH_LIMIT)


def build_filter_conditions(
    parameter_names: frozenset[str], table: EventTable
) -> list[ColumnElement[bool]]:
    """A festival matches on each of its days, and a concert on the day that it starts."""
    conditions = []
    if "event_type" in parameter_names:
        conditions.append(Event.type == bindparam("event_type"))
    if "date_from" in parameter_names:
        last_instant = case(
            (Event.type == EventType.FESTIVAL, Event.ends_at - timedelta(seconds=1)),
            else_=Event.starts_at,
        )
        conditions += [
            table.starts_at >= bindparam("min_starts_at"),
            build_local_date(last_instant) >= bindparam("date_from"),
        ]
    if "date_to" in parameter_names:
        conditions += [
            table.starts_at <= bindparam("max_starts_at"),
            build_local_date(Event.starts_at) <= bindparam("date_to"),
        ]
    return conditions


def build_local_date(timestamp: Any) -> ColumnElement[date]:
    return cast(func.timezone(Event.time_zone, timestamp), Date)


def build_in_array_filter(column: QueryableAttribute[Any], array_name: str) -> ColumnElement[bool]:
    return column == any_(bindparam(array_name, type_=ARRAY(column.type)))


def select_artist_events(variant: StatementVariant, artist_id: Any) -> Select[Any]:
    statement = (
        select(EventArtist.event_id.label("id"), EventArtist.starts_at)
        .join(Event, Event.id == EventArtist.event_id)
        .where(EventArtist.artist_id == artist_id)
    )
    return variant.restrict(statement, EventArtist)


def select_by_artists(variant: StatementVariant) -> Select[Any]:
    events = select_artist_events(variant, Artist.id).correlate(Artist).lateral()
    is_source = build_in_array_filter(Artist.id, "artist_ids")
    return select(events).select_from(Artist).join(events, true()).where(is_source)


def select_by_qualified_artist(variant: StatementVariant, index: int) -> Select[Any]:
    words = func.concat_ws(" ", "", Venue.search_name, Venue.city_search_name, Event.search_name)
    patterns = bindparam(f"qualified_{index}_patterns", type_=ARRAY(Text))
    is_in_city = build_in_array_filter(Venue.city_search_name, f"qualified_{index}_cities")
    return (
        select_artist_events(variant, bindparam(f"qualified_{index}_id"))
        .join(Venue, Venue.id == Event.venue_id)
        .where(or_(words.like(all_(patterns)), is_in_city))
    )


def select_events(variant: StatementVariant, condition: ColumnElement[bool]) -> Select[Any]:
    return variant.restrict(select(Event.id, Event.starts_at).where(condition), Event)


def select_by_venues(variant: StatementVariant) -> Select[Any]:
    events = select_events(variant, Event.venue_id == Venue.id).correlate(Venue).lateral()
    is_source = build_in_array_filter(Venue.id, "venue_ids")
    return select(events).select_from(Venue).join(events, true()).where(is_source)


def select_by_cities(variant: StatementVariant) -> Select[Any]:
    venue_ids = select(Venue.id).where(build_in_array_filter(Venue.city_search_name, "city_names"))
    return select_events(variant, Event.venue_id.in_(venue_ids))


def select_by_title_words(variant: StatementVariant) -> Select[Any]:
    title_query = bindparam("title_query", type_=Text)
    return select_events(variant, build_word_filter(EVENT_WORDS, title_query))


def select_by_title_prefix(variant: StatementVariant) -> Select[Any]:
    candidate_ids = (
        select(Event.id)
        .where(Event.search_name.like(bindparam("title_pattern")))
        .limit(MAX_TITLE_PREFIX_CANDIDATE_COUNT)
        .correlate(None)
    )
    return select_events(variant, Event.id.in_(candidate_ids))


SOURCE_SELECTORS_BY_PARAMETER = {
    "artist_ids": select_by_artists,
    "venue_ids": select_by_venues,
    "city_names": select_by_cities,
    "title_query": select_by_title_words,
    "title_pattern": select_by_title_prefix,
}


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def select_matching_cards(variant: StatementVariant) -> Select[Any]:
    selects = [
        select_by_qualified_artist(variant, index)
        for index in range(variant.qualified_artist_count)
    ]
    for parameter_name, select_source in SOURCE_SELECTORS_BY_PARAMETER.items():
        if parameter_name in variant.parameter_names:
            selects.append(select_source(variant))
    matches = union_all(*selects).subquery()
    page = variant.sort(select(matches).distinct(), (matches.c.starts_at, matches.c.id)).subquery()
    is_past = literal(variant.segment is Segment.PAST).label("is_past")
    cards = select_event_cards().add_columns(is_past).join(page, page.c.id == Event.id)
    return variant.sort(cards, (page.c.starts_at, page.c.id))


async def find_events(
    db_session: AsyncSession, sources: EventSources, event_range: EventRange
) -> Sequence[Row[Any]]:
    """Return event card rows with `is_past`, in the order of `event_range`."""
    source_parameters = bind_sources(sources)
    if not source_parameters:
        return []
    parameters = source_parameters | bind_range(event_range)
    variant = StatementVariant(
        Segment.PAST if event_range.is_past else Segment.UPCOMING,
        frozenset(parameters),
        len(sources.qualified_artists),
    )
    return await fetch_rows(db_session, select_matching_cards(variant), parameters)
