"""Finds public artists and venues by name.

Each way to match contributes a bounded number of candidates before they are ranked, so a query
that matches a tenth of the archive costs about as much as a selective one.
"""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.discovery.search_indexes import (
    ARTIST_COMPACT_NAME,
    ARTIST_WORDS,
    SPACE,
    TEXT_SEARCH_CONFIG,
    VENUE_COMPACT_NAME,
    VENUE_WORDS,
)
from houselights.discovery.search_terms import SearchTerms
from houselights.events.cards import VENUE_FIELD_NAMES, select_artist_cards
from houselights.events.models import Artist, Venue

MAX_CANDIDATE_COUNT = 100
# Artists and venues each have four sources of candidates.
MAX_RANKED_COUNT = 4 * MAX_CANDIDATE_COUNT
TRENDING_CANDIDATE_COUNT = 1_000
MIN_WORD_PREFIX_LENGTH = 3
MIN_SIMILARITY = 0.35
# A typo adds a character or two, not a word: `kiss tokyo` is no misspelling of `kiss`.
MAX_EXTRA_CHARACTER_COUNT = 2

Rows = Sequence[Row[Any]]

VENUE_SELECT = select(*(Venue.__table__.c[name] for name in VENUE_FIELD_NAMES))


def build_word_filter(
    vector: ColumnElement[Any], keywords: list[str], *, is_last_word_prefix: bool
) -> ColumnElement[bool]:
    is_prefix = is_last_word_prefix and len(keywords[-1]) >= MIN_WORD_PREFIX_LENGTH
    query = " & ".join(keywords) + (":*" if is_prefix else "")
    return vector.bool_op("@@")(func.to_tsquery(TEXT_SEARCH_CONFIG, query))


def build_word_prefix_filter(name: ColumnElement[str], prefix: str) -> ColumnElement[bool]:
    """Match a name in which a word starts with `prefix`. No index serves this condition."""
    return func.strpos(func.concat(SPACE, name), f" {prefix}") > 0


def select_candidate_ids(
    table: type[Artist] | type[Venue], conditions: list[ColumnElement[bool]]
) -> list[Select[tuple[UUID]]]:
    return [
        select(table.id).where(table.is_public, condition).limit(MAX_CANDIDATE_COUNT)
        for condition in conditions
    ]


def select_trending_artist_ids(terms: SearchTerms) -> Select[tuple[UUID]]:
    """Match the top trending artists, whom the other candidate limits could cut off."""
    trending = (
        select(Artist.id, Artist.search_name)
        .where(Artist.is_public, Artist.trend_score > 0)
        .order_by(Artist.trend_score.desc())
        .limit(TRENDING_CANDIDATE_COUNT)
        .subquery()
    )
    is_match = build_word_prefix_filter(trending.c.search_name, terms.text)
    return select(trending.c.id).where(is_match).limit(MAX_CANDIDATE_COUNT)


async def find_artists(db_session: AsyncSession, terms: SearchTerms, limit: int) -> Rows:
    """Return artist card rows with `is_exact`: exact matches first, then by trend score."""
    is_exact = ARTIST_COMPACT_NAME.in_(terms.exact_names)
    is_prefix = ARTIST_COMPACT_NAME.startswith(terms.compact_text, autoescape=True)
    conditions = [is_exact, is_prefix]
    if terms.keywords:
        conditions.append(build_word_filter(ARTIST_WORDS, terms.keywords, is_last_word_prefix=True))
    candidate_ids = union_all(
        *select_candidate_ids(Artist, conditions), select_trending_artist_ids(terms)
    )
    result = await db_session.execute(
        select_artist_cards()
        .add_columns(is_exact.label("is_exact"))
        .where(Artist.id.in_(candidate_ids))
        .order_by(
            is_exact.desc(),
            Artist.trend_score.desc(),
            is_prefix.desc(),
            func.length(Artist.search_name),
            Artist.id,
        )
        .limit(limit)
    )
    return result.all()


async def find_venues(
    db_session: AsyncSession, terms: SearchTerms, city_names: Collection[str], limit: int
) -> Rows:
    """Return venue rows with `is_exact` and `is_in_city`: matches by name before those by city."""
    is_exact = VENUE_COMPACT_NAME.in_(terms.exact_names)
    is_prefix = VENUE_COMPACT_NAME.startswith(terms.compact_text, autoescape=True)
    is_in_city = Venue.city_search_name.in_(city_names)
    conditions = [is_exact, is_prefix, is_in_city]
    if terms.keywords:
        conditions.append(build_word_filter(VENUE_WORDS, terms.keywords, is_last_word_prefix=True))
    result = await db_session.execute(
        VENUE_SELECT.add_columns(is_exact.label("is_exact"), is_in_city.label("is_in_city"))
        .where(Venue.id.in_(union_all(*select_candidate_ids(Venue, conditions))))
        .order_by(is_exact.desc(), is_in_city.desc(), is_prefix.desc(), Venue.search_name, Venue.id)
        .limit(limit)
    )
    return result.all()


async def find_similar_names(
    db_session: AsyncSession, table: type[Artist] | type[Venue], terms: SearchTerms, limit: int
) -> Rows:
    """Return artist card rows or venue rows whose name shares enough trigrams with the query."""
    similarity = func.similarity(table.search_name, terms.text)
    statement = select_artist_cards() if table is Artist else VENUE_SELECT
    result = await db_session.execute(
        statement.where(
            table.is_public,
            table.search_name.bool_op("%")(terms.text),
            similarity >= MIN_SIMILARITY,
            func.length(table.search_name) >= len(terms.text) - MAX_EXTRA_CHARACTER_COUNT,
        )
        .add_columns(similarity.label("similarity"))
        .order_by(similarity.desc(), table.id)
        .limit(limit)
    )
    return result.all()


async def find_artists_named(db_session: AsyncSession, compact_names: Collection[str]) -> Rows:
    """Return artist card rows with `compact_name`, by trend score."""
    result = await db_session.execute(
        select_artist_cards()
        .add_columns(ARTIST_COMPACT_NAME.label("compact_name"))
        .where(Artist.is_public, ARTIST_COMPACT_NAME.in_(compact_names))
        .order_by(Artist.trend_score.desc(), Artist.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    return result.all()


async def has_artist_or_venue_named(
    db_session: AsyncSession, compact_names: Collection[str]
) -> bool:
    has_artist = exists().where(Artist.is_public, ARTIST_COMPACT_NAME.in_(compact_names))
    has_venue = exists().where(Venue.is_public, VENUE_COMPACT_NAME.in_(compact_names))
    return bool(await db_session.scalar(select(or_(has_artist, has_venue))))
