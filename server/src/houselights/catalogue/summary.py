from uuid import UUID

from sqlalchemy import Integer, distinct, extract, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import LOCAL_START, select_seen_artists
from houselights.catalogue.filters import CatalogueFilter, select_filtered_sources
from houselights.catalogue.schemas import CatalogueSummary, CatalogueYear
from houselights.events.models import Event, Venue

MONTH_COUNT = 12


async def get_summary(
    db_session: AsyncSession, user_id: UUID, filters: CatalogueFilter
) -> CatalogueSummary:
    attended = union_all(*await select_filtered_sources(db_session, user_id, filters)).subquery()
    year = extract("year", LOCAL_START).cast(Integer).label("year")
    month = extract("month", LOCAL_START).cast(Integer).label("month")
    result = await db_session.execute(
        select(
            year,
            month,
            func.count().label("event_count"),
            func.count(attended.c.checkin_method).label("verified_count"),
            func.array_agg(distinct(Venue.country)).label("countries"),
        )
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .outerjoin(Venue, Venue.id == Event.venue_id)
        .group_by(year, month)
        .order_by(year.desc())
    )
    months = result.all()
    seen = select_seen_artists(user_id, attended)
    artist_count = await db_session.execute(select(func.count(distinct(seen.c.artist_id))))

    month_counts_by_year: dict[int, list[int]] = {}
    for row in months:
        month_counts = month_counts_by_year.setdefault(row.year, [0] * MONTH_COUNT)
        month_counts[row.month - 1] = row.event_count
    return CatalogueSummary(
        event_count=sum(row.event_count for row in months),
        verified_count=sum(row.verified_count for row in months),
        artist_count=artist_count.scalar_one(),
        country_count=len({country for row in months for country in row.countries if country}),
        first_year=min(month_counts_by_year, default=None),
        years=[
            CatalogueYear(year=year, event_count=sum(counts), month_counts=counts)
            for year, counts in month_counts_by_year.items()
        ],
    )
