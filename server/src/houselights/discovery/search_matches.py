"""Decides what a query names: artists, venues, a city, a year, or an artist and a qualifier."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.cities import service as cities_service
from houselights.core.text import normalize_name
from houselights.discovery import search_name_queries as name_queries
from houselights.discovery.search_event_criteria import EventSources, QualifiedArtist
from houselights.discovery.search_name_queries import Rows
from houselights.discovery.search_terms import SearchTerms
from houselights.events.models import Artist, Venue

# Events are read through this many of the best artists and venues.
SOURCE_COUNT = 10
MAX_QUALIFIED_ARTIST_COUNT = 3
MIN_CITY_ALIAS_LENGTH = 4
# Shorter queries resemble too many names, and longer ones are slow to compare.
FUZZY_QUERY_LENGTHS = range(4, 41)


@dataclass(frozen=True)
class Matches:
    artists: Rows
    venues: Rows
    event_sources: EventSources
    # The artists of `event_sources.qualified_artists`.
    qualified_artists: Rows = ()


async def split_year(db_session: AsyncSession, query: str) -> tuple[SearchTerms, int | None]:
    """Separate a year from the query, unless it is part of a name such as "The 1975"."""
    terms = SearchTerms.parse(query)
    year = terms.find_year()
    if year is None:
        return terms, None
    phrases = [terms, *(split.name for split in terms.list_splits())]
    names = {
        phrase.compact_text
        for phrase in phrases
        if len(phrase.words) > 1 and str(year) in phrase.words
    }
    if await name_queries.has_artist_or_venue_named(db_session, names):
        return terms, None
    return terms.remove_word(str(year)), year


def list_city_names(terms: SearchTerms) -> set[str]:
    """Return the query and the table's name for the city that it denotes: munchen, munich."""
    is_long_enough = len(terms.text) >= MIN_CITY_ALIAS_LENGTH
    city_name = cities_service.find_primary_name(terms.text) if is_long_enough else None
    return {terms.text} if city_name is None else {terms.text, normalize_name(city_name)}


def qualify_artist(artist: Row[Any], qualifier: SearchTerms) -> QualifiedArtist:
    return QualifiedArtist(artist.id, qualifier, list_city_names(qualifier))


async def find_literal_matches(db_session: AsyncSession, terms: SearchTerms) -> Matches:
    """Match without typos. If a name matches exactly, partial matches contribute no events."""
    city_names = list_city_names(terms)
    artists = await name_queries.find_artists(db_session, terms, SOURCE_COUNT)
    venues = await name_queries.find_venues(db_session, terms, city_names, SOURCE_COUNT)
    is_city = any(venue.is_in_city for venue in venues)
    if is_city or any(row.is_exact for row in (*artists, *venues)):
        sources = EventSources(
            artist_ids=[artist.id for artist in artists if artist.is_exact],
            venue_ids=[venue.id for venue in venues if venue.is_exact],
            city_names=city_names if is_city else set(),
            title=terms,
        )
        return Matches(artists, venues, sources)

    qualified = await find_qualified_artists(db_session, terms)
    sources = EventSources(
        artist_ids=[artist.id for artist in artists],
        qualified_artists=[qualify_artist(artist, qualifier) for artist, qualifier in qualified],
        venue_ids=[venue.id for venue in venues],
        title=terms,
    )
    return Matches(artists, venues, sources, [artist for artist, _ in qualified])


async def find_qualified_artists(
    db_session: AsyncSession, terms: SearchTerms
) -> list[tuple[Row[Any], SearchTerms]]:
    """Read `kiss detroit` or `detroit kiss` as an artist and the words that narrow their events."""
    splits = [split for split in terms.list_splits() if split.name.keywords]
    if not splits:
        return []
    names = {name for split in splits for name in split.name.exact_names}
    artists = await name_queries.find_artists_named(db_session, names)
    matches = [
        (artist, split)
        for split in splits
        for artist in artists
        if artist.compact_name in split.name.exact_names and split.remainder.keywords
    ][:MAX_QUALIFIED_ARTIST_COUNT]
    qualified = [(artist, split.remainder) for artist, split in matches]

    first_word, *other_words = terms.keywords
    if other_words and not any(split.is_name_leading for _, split in matches):
        # People often type a surname alone: `springsteen detroit`.
        partial_matches = await name_queries.find_artists(db_session, SearchTerms((first_word,)), 1)
        qualified += [(artist, SearchTerms(tuple(other_words))) for artist in partial_matches]
    return qualified


async def find_similar_rows(
    db_session: AsyncSession, table: type[Artist] | type[Venue], terms: SearchTerms
) -> Rows:
    if len(terms.text) not in FUZZY_QUERY_LENGTHS:
        return []
    return await name_queries.find_similar_names(db_session, table, terms, SOURCE_COUNT)


async def find_fuzzy_matches(db_session: AsyncSession, terms: SearchTerms) -> Matches:
    """Match names with typos. Only the most similar name contributes events."""
    artists = await find_similar_rows(db_session, Artist, terms)
    venues = await find_similar_rows(db_session, Venue, terms)
    if not artists and not venues and len(terms.words) > 1:
        return await find_fuzzy_qualified_matches(db_session, terms)
    best_similarity = max((row.similarity for row in (*artists, *venues)), default=None)
    sources = EventSources(
        artist_ids=[artist.id for artist in artists if artist.similarity == best_similarity],
        venue_ids=[venue.id for venue in venues if venue.similarity == best_similarity],
    )
    return Matches(artists, venues, sources)


async def find_fuzzy_qualified_matches(db_session: AsyncSession, terms: SearchTerms) -> Matches:
    """Read `radoihead berlin` as a misspelt artist and one qualifying word."""
    name, qualifier = SearchTerms(terms.words[:-1]), SearchTerms(terms.words[-1:])
    artists = (await find_similar_rows(db_session, Artist, name))[:1]
    qualified_artists = [qualify_artist(artist, qualifier) for artist in artists]
    return Matches([], [], EventSources(qualified_artists=qualified_artists), artists)
