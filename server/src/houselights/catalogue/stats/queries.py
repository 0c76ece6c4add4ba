"""Aggregates over a member's attended events. Dates are in the venue's time zone."""

from collections import Counter, defaultdict
from typing import Literal
from uuid import UUID

from sqlalchemy import Integer, Subquery, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import LOCAL_START, select_attended_events
from houselights.catalogue.stats.schemas import LocationCount
from houselights.events.models import Event, Venue

LOCAL_YEAR = extract("year", LOCAL_START).cast(Integer)


def select_attended_events_of_year(user_id: UUID, year: int) -> Subquery:
    attended = select_attended_events(user_id)
    events = select(attended).join(Event, Event.id == attended.c.event_id)
    return events.where(LOCAL_YEAR.in_([year])).subquery()


async def count_events_by_date_field(
    db_session: AsyncSession, attended: Subquery, field: Literal["year", "month", "isodow"]
) -> Counter[int]:
    value = extract(field, LOCAL_START).cast(Integer)
    rows = await db_session.execute(
        select(value, func.count())
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .group_by(value)
    )
    return Counter(dict(rows.tuples().all()))


async def count_events_by_artist_and_year(
    db_session: AsyncSession, seen_artists: Subquery
) -> dict[UUID, Counter[int]]:
    rows = await db_session.execute(
        select(seen_artists.c.artist_id, LOCAL_YEAR, func.count())
        .join_from(seen_artists, Event, Event.id == seen_artists.c.event_id)
        .group_by(seen_artists.c.artist_id, LOCAL_YEAR)
    )
    year_counts_by_artist_id: defaultdict[UUID, Counter[int]] = defaultdict(Counter)
    for artist_id, year, event_count in rows:
        year_counts_by_artist_id[artist_id][year] = event_count
    return year_counts_by_artist_id


async def list_venue_counts(db_session: AsyncSession, attended: Subquery) -> list[LocationCount]:
    """Return every venue, the most visited first.

    Private events have their own venue rows, so venues are grouped by name, city and country.
    """
    name = func.min(Venue.name)
    event_count = func.count()
    rows = await db_session.execute(
        select(name, func.min(Venue.city), event_count)
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(Venue.name != "")
        .group_by(Venue.search_name, Venue.city_search_name, Venue.country)
        .order_by(event_count.desc(), name)
    )
    return [
        LocationCount(name=venue_name, detail=city or None, event_count=count)
        for venue_name, city, count in rows
    ]


async def count_events_by_country(db_session: AsyncSession, attended: Subquery) -> Counter[str]:
    rows = await db_session.execute(
        select(Venue.country, func.count())
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(Venue.country != "")
        .group_by(Venue.country)
        .order_by(Venue.country)
    )
    return Counter(dict(rows.tuples().all()))
