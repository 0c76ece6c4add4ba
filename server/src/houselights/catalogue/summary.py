from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, distinct, extract, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import LOCAL_START, USER_ID, select_seen_artists
from houselights.catalogue.filters import (
    STATEMENT_CACHE_SIZE,
    CatalogueFilter,
    build_filter_parameters,
    select_filtered_sources,
)
from houselights.catalogue.schemas import CatalogueSummary, CatalogueYear
from houselights.events.models import Event, Venue

MONTH_COUNT = 12


async def get_summary(
    db_session: AsyncSession, user_id: UUID, filters: CatalogueFilter
) -> CatalogueSummary:
    parameters = await build_filter_parameters(db_session, user_id, filters)
    months = (await db_session.execute(_select_months(filters), parameters)).all()

    month_counts_by_year: dict[int, list[int]] = {}
    for row in months:
        month_counts = month_counts_by_year.setdefault(row.year, [0] * MONTH_COUNT)
        month_counts[row.month - 1] = row.event_count
    return CatalogueSummary(
        event_count=sum(row.event_count for row in months),
        verified_count=sum(row.verified_count for row in months),
        artist_count=months[0].artist_count if months else 0,
        country_count=len({country for row in months for country in row.countries if country}),
        first_year=min(month_counts_by_year, default=None),
        years=[
            CatalogueYear(year=year, event_count=sum(counts), month_counts=counts)
            for year, counts in month_counts_by_year.items()
        ],
    )


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _select_months(filters: CatalogueFilter) -> Select[Any]:
    """One row per month, newest year first. `artist_count` is the total, the same in each row."""
    attended = union_all(*select_filtered_sources(filters)).cte()
    seen = select_seen_artists(USER_ID, attended)
    year = extract("year", LOCAL_START).cast(Integer).label("year")
    month = extract("month", LOCAL_START).cast(Integer).label("month")
    return (
        select(
            year,
            month,
            func.count().label("event_count"),
            func.count(attended.c.checkin_method).label("verified_count"),
            func.array_agg(distinct(Venue.country)).label("countries"),
            select(func.count(distinct(seen.c.artist_id))).scalar_subquery().label("artist_count"),
        )
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .outerjoin(Venue, Venue.id == Event.venue_id)
        .group_by(year, month)
        .order_by(year.desc())
    )
