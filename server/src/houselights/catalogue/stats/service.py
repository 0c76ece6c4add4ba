import heapq
from collections import Counter
from uuid import UUID

from sqlalchemy import Subquery, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import select_attended_events, select_seen_artists
from houselights.catalogue.cities import list_cities
from houselights.catalogue.stats import queries
from houselights.catalogue.stats.schemas import (
    CatalogueStats,
    LocationCount,
    TopArtist,
    YearCount,
    YearReview,
)
from houselights.catalogue.thumbnails import get_own_media
from houselights.cities.countries import get_country_name
from houselights.events.cards import build_artist_card, select_artist_cards
from houselights.events.models import Artist
from houselights.media.schemas import MediaPreview

TOP_COUNT = 5


async def get_stats(db_session: AsyncSession, user_id: UUID, public_url: str) -> CatalogueStats:
    attended = select_attended_events(user_id)
    year_counts = await queries.count_events_by_date_field(db_session, attended, "year")
    weekday_counts = await queries.count_events_by_date_field(db_session, attended, "isodow")
    artist_counts = await queries.count_events_by_artist_and_year(
        db_session, select_seen_artists(user_id)
    )
    venues = await queries.list_venue_counts(db_session, attended)
    cities = await list_cities(db_session, user_id)
    country_counts = await queries.count_events_by_country(db_session, attended)
    years = range(min(year_counts), max(year_counts) + 1) if year_counts else []

    return CatalogueStats(
        event_count=year_counts.total(),
        artist_count=len(artist_counts),
        venue_count=len(venues),
        city_count=len(cities),
        country_count=len(country_counts),
        years=[YearCount(year=year, event_count=year_counts[year]) for year in years],
        weekday_counts=[weekday_counts[weekday] for weekday in range(1, 8)],
        top_artists=await _list_top_artists(db_session, artist_counts, public_url),
        top_venues=venues[:TOP_COUNT],
        top_cities=[
            LocationCount(name=city.name, detail=city.country_name, event_count=city.event_count)
            for city in cities[:TOP_COUNT]
        ],
        top_countries=[
            LocationCount(name=get_country_name(code), detail=None, event_count=event_count)
            for code, event_count in country_counts.most_common(TOP_COUNT)
        ],
    )


async def get_year_review(
    db_session: AsyncSession, user_id: UUID, year: int, public_url: str
) -> YearReview:
    attended = queries.select_attended_events_of_year(user_id, year)
    month_counts = await queries.count_events_by_date_field(db_session, attended, "month")
    venues = await queries.list_venue_counts(db_session, attended)
    all_artist_counts = await queries.count_events_by_artist_and_year(
        db_session, select_seen_artists(user_id)
    )
    artist_counts = {
        artist_id: Counter({year: year_counts[year]})
        for artist_id, year_counts in all_artist_counts.items()
        if year in year_counts
    }

    return YearReview(
        year=year,
        event_count=month_counts.total(),
        artist_count=len(artist_counts),
        new_artist_count=sum(min(counts) == year for counts in all_artist_counts.values()),
        venue_count=len(venues),
        month_counts=[month_counts[month] for month in range(1, 13)],
        top_artists=await _list_top_artists(db_session, artist_counts, public_url),
        top_venue=venues[0] if venues else None,
        cover=await _choose_cover(db_session, user_id, attended, public_url),
    )


async def _list_top_artists(
    db_session: AsyncSession, artist_counts: dict[UUID, Counter[int]], public_url: str
) -> list[TopArtist]:
    """Return the most seen artists. Of two with equal counts, the more recently seen is first."""

    def get_sort_key(artist_id: UUID) -> tuple[int, int, UUID]:
        return artist_counts[artist_id].total(), max(artist_counts[artist_id]), artist_id

    artist_ids = heapq.nlargest(TOP_COUNT, artist_counts, key=get_sort_key)
    rows = await db_session.execute(select_artist_cards().where(Artist.id.in_(artist_ids)))
    cards = {row.id: build_artist_card(row, public_url) for row in rows}
    return [
        TopArtist(
            **dict(cards[artist_id]),
            event_count=artist_counts[artist_id].total(),
            years=[
                YearCount(year=year, event_count=event_count)
                for year, event_count in sorted(artist_counts[artist_id].items())
            ],
        )
        for artist_id in artist_ids
    ]


async def _choose_cover(
    db_session: AsyncSession, user_id: UUID, attended: Subquery, public_url: str
) -> MediaPreview | None:
    """Return the first item of the event at which the member took the most."""
    event_ids = (await db_session.scalars(select(attended.c.event_id))).all()
    media_by_event_id = await get_own_media(db_session, user_id, event_ids, public_url)
    if not media_by_event_id:
        return None
    return max(media_by_event_id.values(), key=lambda media: media.count).thumbnails[0]
