"""Finds public events through matched artists, venues, cities and titles.

Each source reads at most one page from an index in date order, and the pages are merged.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Row,
    Select,
    and_,
    case,
    cast,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.discovery.search_indexes import EVENT_WORDS
from houselights.discovery.search_name_queries import build_word_filter, build_word_prefix_filter
from houselights.discovery.search_terms import SearchTerms
from houselights.events.cards import select_event_cards
from houselights.events.models import (
    MAX_EVENT_DURATION,
    PUBLIC_STATUSES,
    Artist,
    Event,
    EventArtist,
    EventType,
    Venue,
)
from houselights.events.queries import build_past_filter, build_upcoming_filter

MAX_TITLE_PREFIX_CANDIDATE_COUNT = 200
MIN_TITLE_PREFIX_LENGTH = 4
MAX_UTC_OFFSET = timedelta(days=1)

EventTable = type[Event] | type[EventArtist]


@dataclass(frozen=True)
class EventFilters:
    """Both dates are inclusive and local to the venue."""

    type: EventType | None = None
    date_from: date | None = None
    date_to: date | None = None


class QualifiedArtist(NamedTuple):
    """An artist's events whose venue, city or title matches `qualifier`."""

    artist_id: UUID
    qualifier: SearchTerms
    city_names: set[str]


@dataclass(frozen=True)
class EventSources:
    artist_ids: Sequence[UUID] = ()
    qualified_artists: Sequence[QualifiedArtist] = ()
    venue_ids: Sequence[UUID] = ()
    city_names: set[str] = field(default_factory=set)
    title: SearchTerms | None = None


@dataclass(frozen=True)
class EventRange:
    """Upcoming events from the soonest, or past events from the latest, after `last_key`."""

    filters: EventFilters
    now: datetime
    is_past: bool
    last_key: tuple[datetime, UUID] | None
    limit: int

    def restrict(self, statement: Select[Any], table: EventTable) -> Select[Any]:
        """Filter, order and limit on the columns of `table`, whose index has that order."""
        key = (table.starts_at, EventArtist.event_id if table is EventArtist else Event.id)
        build_time_filter = build_past_filter if self.is_past else build_upcoming_filter
        statement = statement.where(
            table.status.in_(PUBLIC_STATUSES),
            build_time_filter(self.now, table),
            *build_filter_conditions(self.filters, table),
        )
        if self.last_key is not None:
            row_key = tuple_(*key)
            is_next = row_key < self.last_key if self.is_past else row_key > self.last_key
            statement = statement.where(is_next)
        return self.sort(statement, *key)

    def sort(self, statement: Select[Any], *key: Any) -> Select[Any]:
        order = [column.desc() if self.is_past else column for column in key]
        return statement.order_by(*order).limit(self.limit)


def build_filter_conditions(filters: EventFilters, table: EventTable) -> list[ColumnElement[bool]]:
    """A festival matches on each of its days, and a concert on the day that it starts."""
    conditions = []
    if filters.type is not None:
        conditions.append(Event.type == filters.type)
    if filters.date_from is not None:
        last_instant = case(
            (Event.type == EventType.FESTIVAL, Event.ends_at - timedelta(seconds=1)),
            else_=Event.starts_at,
        )
        midnight = datetime.combine(filters.date_from, time.min, UTC)
        conditions += [
            table.starts_at >= midnight - MAX_UTC_OFFSET - MAX_EVENT_DURATION,
            build_local_date(last_instant) >= filters.date_from,
        ]
    if filters.date_to is not None:
        conditions += [
            table.starts_at <= datetime.combine(filters.date_to, time.max, UTC) + MAX_UTC_OFFSET,
            build_local_date(Event.starts_at) <= filters.date_to,
        ]
    return conditions


def build_local_date(timestamp: Any) -> ColumnElement[date]:
    return cast(func.timezone(Event.time_zone, timestamp), Date)


def select_artist_events(event_range: EventRange, artist_id: Any) -> Select[Any]:
    statement = (
        select(EventArtist.event_id.label("id"), EventArtist.starts_at)
        .join(Event, Event.id == EventArtist.event_id)
        .where(EventArtist.artist_id == artist_id)
    )
    return event_range.restrict(statement, EventArtist)


def select_by_artists(event_range: EventRange, artist_ids: Sequence[UUID]) -> Select[Any]:
    events = select_artist_events(event_range, Artist.id).correlate(Artist).lateral()
    return select(events).select_from(Artist).join(events, true()).where(Artist.id.in_(artist_ids))


def select_by_qualified_artist(event_range: EventRange, artist: QualifiedArtist) -> Select[Any]:
    description = func.concat_ws(" ", Venue.search_name, Venue.city_search_name, Event.search_name)
    has_keywords = and_(
        true(), *(build_word_prefix_filter(description, word) for word in artist.qualifier.keywords)
    )
    return (
        select_artist_events(event_range, artist.artist_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(or_(has_keywords, Venue.city_search_name.in_(artist.city_names)))
    )


def select_events(event_range: EventRange, condition: ColumnElement[bool]) -> Select[Any]:
    return event_range.restrict(select(Event.id, Event.starts_at).where(condition), Event)


def select_by_venues(event_range: EventRange, venue_ids: Sequence[UUID]) -> Select[Any]:
    events = select_events(event_range, Event.venue_id == Venue.id).correlate(Venue).lateral()
    return select(events).select_from(Venue).join(events, true()).where(Venue.id.in_(venue_ids))


def select_by_cities(event_range: EventRange, city_names: set[str]) -> Select[Any]:
    venue_ids = select(Venue.id).where(Venue.city_search_name.in_(city_names))
    return select_events(event_range, Event.venue_id.in_(venue_ids))


def select_by_title(event_range: EventRange, title: SearchTerms) -> list[Select[Any]]:
    """Match whole words anywhere, and an unfinished word at the start of a title.

    A prefix tsquery is avoided: the planner overestimates it and scans every event by date.
    """
    selects = []
    if any(not word.isdigit() for word in title.keywords):
        has_words = build_word_filter(EVENT_WORDS, title.keywords, is_last_word_prefix=False)
        selects.append(select_events(event_range, has_words))
    if len(title.text) >= MIN_TITLE_PREFIX_LENGTH:
        candidate_ids = (
            select(Event.id)
            .where(Event.search_name.startswith(title.text, autoescape=True))
            .limit(MAX_TITLE_PREFIX_CANDIDATE_COUNT)
            .correlate(None)
        )
        selects.append(select_events(event_range, Event.id.in_(candidate_ids)))
    return selects


async def find_events(
    db_session: AsyncSession, sources: EventSources, event_range: EventRange
) -> Sequence[Row[Any]]:
    """Return event card rows with `is_past`, in the order of `event_range`."""
    selects = [
        select_by_qualified_artist(event_range, artist) for artist in sources.qualified_artists
    ]
    if sources.artist_ids:
        selects.append(select_by_artists(event_range, sources.artist_ids))
    if sources.venue_ids:
        selects.append(select_by_venues(event_range, sources.venue_ids))
    if sources.city_names:
        selects.append(select_by_cities(event_range, sources.city_names))
    if sources.title is not None:
        selects += select_by_title(event_range, sources.title)
    if not selects:
        return []

    matches = union_all(*selects).subquery()
    page = event_range.sort(
        select(matches).distinct(), matches.c.starts_at, matches.c.id
    ).subquery()
    is_past = literal(event_range.is_past).label("is_past")
    cards = select_event_cards().add_columns(is_past).join(page, page.c.id == Event.id)
    result = await db_session.execute(event_range.sort(cards, page.c.starts_at, page.c.id))
    return result.all()
