"""Finds public artists and venues by name.

Each way to match contributes a bounded number of candidates before they are ranked, so a query
that matches a tenth of the archive costs about as much as a selective one.
"""

import re
from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import fetch_rows
from houselights.core.keyset import FETCH_LIMIT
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

# Statements are built once with these parameters, which `bind_terms` supplies.
EXACT_NAMES = bindparam("exact_names", type_=ARRAY(Text))
PREFIX_PATTERN = bindparam("prefix_pattern", type_=Text)
WORD_QUERY = bindparam("word_query", type_=Text)
QUERY_TEXT = bindparam("query_text", type_=Text)


def build_prefix_pattern(prefix: str) -> str:
    """Return the LIKE pattern of the strings that start with `prefix`."""
    return re.sub(r"[\\%_]", r"\\\g<0>", prefix) + "%"


def bind_terms(terms: SearchTerms, limit: int) -> dict[str, Any]:
    """Without keywords `word_query` is None, and PostgreSQL skips the word index."""
    word_query = " & ".join(terms.keywords) or None
    if word_query and len(terms.keywords[-1]) >= MIN_WORD_PREFIX_LENGTH:
        word_query += ":*"
    return {
        "exact_names": list(terms.exact_names),
        "prefix_pattern": build_prefix_pattern(terms.compact_text),
        "word_query": word_query,
        "query_text": terms.text,
        "fetch_limit": limit,
    }


def build_exact_filter(compact_name: ColumnElement[str]) -> ColumnElement[bool]:
    return compact_name == any_(EXACT_NAMES)


def build_word_filter(vector: ColumnElement[Any], query: ColumnElement[str]) -> ColumnElement[bool]:
    return vector.bool_op("@@")(func.to_tsquery(TEXT_SEARCH_CONFIG, query))


def select_candidate_ids(
    table: type[Artist] | type[Venue], conditions: list[ColumnElement[bool]]
) -> list[Select[tuple[UUID]]]:
    return [
        select(table.id).where(table.is_public, condition).limit(MAX_CANDIDATE_COUNT)
        for condition in conditions
    ]


def select_trending_artist_ids() -> Select[tuple[UUID]]:
    """Match the top trending artists, whom the other candidate limits could cut off."""
    trending = (
        select(Artist.id, Artist.search_name)
        .where(Artist.is_public, Artist.trend_score > 0)
        .order_by(Artist.trend_score.desc())
        .limit(TRENDING_CANDIDATE_COUNT)
        .subquery()
    )
    is_match = func.strpos(func.concat(SPACE, trending.c.search_name), " " + QUERY_TEXT) > 0
    return select(trending.c.id).where(is_match).limit(MAX_CANDIDATE_COUNT)


@cache
def select_artists() -> Select[Any]:
    is_exact = build_exact_filter(ARTIST_COMPACT_NAME)
    is_prefix = ARTIST_COMPACT_NAME.like(PREFIX_PATTERN)
    conditions = [is_exact, is_prefix, build_word_filter(ARTIST_WORDS, WORD_QUERY)]
    candidate_ids = union_all(
        *select_candidate_ids(Artist, conditions), select_trending_artist_ids()
    )
    return (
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
        .limit(FETCH_LIMIT)
    )


async def find_artists(db_session: AsyncSession, terms: SearchTerms, limit: int) -> Rows:
    """Return artist card rows with `is_exact`: exact matches first, then by trend score."""
    return await fetch_rows(db_session, select_artists(), bind_terms(terms, limit))


@cache
def select_venues() -> Select[Any]:
    is_exact = build_exact_filter(VENUE_COMPACT_NAME)
    is_prefix = VENUE_COMPACT_NAME.like(PREFIX_PATTERN)
    is_in_city = Venue.city_search_name == any_(bindparam("city_names", type_=ARRAY(Text)))
    conditions = [is_exact, is_prefix, is_in_city, build_word_filter(VENUE_WORDS, WORD_QUERY)]
    return (
        VENUE_SELECT.add_columns(is_exact.label("is_exact"), is_in_city.label("is_in_city"))
        .where(Venue.id.in_(union_all(*select_candidate_ids(Venue, conditions))))
        .order_by(is_exact.desc(), is_in_city.desc(), is_prefix.desc(), Venue.search_name, Venue.id)
        .limit(FETCH_LIMIT)
    )


async def find_venues(
    db_session: AsyncSession, terms: SearchTerms, city_names: Collection[str], limit: int
) -> Rows:
    """Return venue rows with `is_exact` and `is_in_city`: matches by name before those by city."""
    parameters = bind_terms(terms, limit) | {"city_names": list(city_names)}
    return await fetch_rows(db_session, select_venues(), parameters)


@cache
def select_similar_names(table: type[Artist] | type[Venue]) -> Select[Any]:
    similarity = func.similarity(table.search_name, QUERY_TEXT)
    statement = select_artist_cards() if table is Artist else VENUE_SELECT
    return (
        statement.where(
            table.is_public,
            table.search_name.bool_op("%")(QUERY_TEXT),
            similarity >= MIN_SIMILARITY,
            func.length(table.search_name) >= func.length(QUERY_TEXT) - MAX_EXTRA_CHARACTER_COUNT,
        )
        .add_columns(similarity.label("similarity"))
        .order_by(similarity.desc(), table.id)
        .limit(FETCH_LIMIT)
    )


async def find_similar_names(
    db_session: AsyncSession, table: type[Artist] | type[Venue], terms: SearchTerms, limit: int
) -> Rows:
    """Return artist card rows or venue rows whose name shares enough trigrams with the query."""
    return await fetch_rows(db_session, select_similar_names(table), bind_terms(terms, limit))


_is_named_artist = and_(Artist.is_public, build_exact_filter(ARTIST_COMPACT_NAME))
_is_named_venue = and_(Venue.is_public, build_exact_filter(VENUE_COMPACT_NAME))

_SELECT_NAMED_ARTISTS = (
    select_artist_cards()
    .add_columns(ARTIST_COMPACT_NAME.label("compact_name"))
    .where(_is_named_artist)
    .order_by(Artist.trend_score.desc(), Artist.id)
    .limit(MAX_CANDIDATE_COUNT)
)
_SELECT_HAS_NAME = select(or_(exists().where(_is_named_artist), exists().where(_is_named_venue)))


async def find_artists_named(db_session: AsyncSession, compact_names: Collection[str]) -> Rows:
    """Return artist card rows with `compact_name`, by trend score."""
    return await fetch_rows(db_session, _SELECT_NAMED_ARTISTS, {"exact_names": list(compact_names)})


async def has_artist_or_venue_named(
    db_session: AsyncSession, compact_names: Collection[str]
) -> bool:
    return bool(await db_session.scalar(_SELECT_HAS_NAME, {"exact_names": list(compact_names)}))
