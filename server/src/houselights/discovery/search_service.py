from collections.abc import Callable
from dataclasses import replace
from datetime import date, datetime
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import map_row
from houselights.core.pagination import InvalidCursorError, Page, PageRequest, build_page
from houselights.discovery import search_matches, search_name_queries
from houselights.discovery.search_event_criteria import EventFilters, EventRange, EventSources
from houselights.discovery.search_event_queries import find_events
from houselights.discovery.search_matches import Matches
from houselights.discovery.search_name_queries import Rows
from houselights.discovery.search_schemas import SearchResults
from houselights.discovery.search_terms import SearchTerms
from houselights.events.cards import build_artist_card, build_event_card
from houselights.events.models import Artist, Venue
from houselights.events.schemas import ArtistCard, EventCard, VenueSummary

PREVIEW_NAME_COUNT = 4
PREVIEW_EVENT_COUNT = 5

ItemT = TypeVar("ItemT")


class EventKey(NamedTuple):
    is_fuzzy: bool
    is_past: bool
    starts_at: datetime
    event_id: UUID


async def search_archive(
    db_session: AsyncSession, query: str, filters: EventFilters, now: datetime, public_url: str
) -> SearchResults:
    page_request = PageRequest(limit=PREVIEW_EVENT_COUNT)
    matches, events = await match_query(db_session, query, filters, page_request, now, public_url)
    billed_ids = {artist.id for event in events.items for artist in event.artists}
    billed_artists = {row.id: row for row in matches.qualified_artists if row.id in billed_ids}
    artists = matches.artists or list(billed_artists.values())
    return SearchResults(
        artists=[build_artist_card(row, public_url) for row in artists[:PREVIEW_NAME_COUNT]],
        events=events.items,
        venues=[VenueSummary.model_validate(row) for row in matches.venues[:PREVIEW_NAME_COUNT]],
        has_more_artists=len(artists) > PREVIEW_NAME_COUNT,
        has_more_events=events.next_cursor is not None,
        has_more_venues=len(matches.venues) > PREVIEW_NAME_COUNT,
    )


async def search_events(
    db_session: AsyncSession,
    query: str,
    filters: EventFilters,
    page_request: PageRequest,
    now: datetime,
    public_url: str,
) -> Page[EventCard]:
    """List upcoming events from the soonest, then past events from the latest."""
    _, events = await match_query(db_session, query, filters, page_request, now, public_url)
    return events


async def search_artists(
    db_session: AsyncSession, query: str, page_request: PageRequest, public_url: str
) -> Page[ArtistCard]:
    terms, _ = await search_matches.split_year(db_session, query)
    offset = decode_offset(page_request)
    rows = await search_name_queries.find_artists(
        db_session, terms, offset + page_request.fetch_limit
    ) or await search_matches.find_similar_rows(db_session, Artist, terms)
    return slice_page(rows, page_request, lambda row: build_artist_card(row, public_url))


async def search_venues(
    db_session: AsyncSession, query: str, page_request: PageRequest
) -> Page[VenueSummary]:
    terms, _ = await search_matches.split_year(db_session, query)
    offset = decode_offset(page_request)
    rows = await search_name_queries.find_venues(
        db_session, terms, search_matches.list_city_names(terms), offset + page_request.fetch_limit
    ) or await search_matches.find_similar_rows(db_session, Venue, terms)
    return slice_page(rows, page_request, lambda row: VenueSummary.model_validate(map_row(row)))


def decode_offset(page_request: PageRequest) -> int:
    """Ranked names are a few hundred at most, so their cursor is an offset."""
    [offset] = page_request.decode_key(tuple[int]) or (0,)
    if not 0 <= offset <= search_name_queries.MAX_RANKED_COUNT:
        raise InvalidCursorError
    return offset


def slice_page(
    rows: Rows, page_request: PageRequest, build_item: Callable[[Row[Any]], ItemT]
) -> Page[ItemT]:
    offset = decode_offset(page_request)
    next_key = (offset + page_request.limit,)
    return build_page(
        rows[offset:], page_request, build_item=build_item, get_key=lambda _: next_key
    )


async def match_query(
    db_session: AsyncSession,
    query: str,
    filters: EventFilters,
    page_request: PageRequest,
    now: datetime,
    public_url: str,
) -> tuple[Matches, Page[EventCard]]:
    """Match literally, and allow typos only if that finds nothing at all."""
    key_values = page_request.decode_key(tuple[bool, bool, datetime, UUID])
    last_key = None if key_values is None else EventKey(*key_values)
    terms, year = await search_matches.split_year(db_session, query)
    event_range = EventRange(
        filters=filters if year is None else restrict_to_year(filters, year),
        now=now,
        is_past=last_key is not None and last_key.is_past,
        last_key=None if last_key is None else (last_key.starts_at, last_key.event_id),
        limit=page_request.fetch_limit,
    )

    is_fuzzy = last_key is not None and last_key.is_fuzzy
    matches, rows = await find_matching_events(db_session, terms, event_range, is_fuzzy=is_fuzzy)
    if last_key is None and not (matches.artists or matches.venues or rows):
        is_fuzzy = True
        matches, rows = await find_matching_events(db_session, terms, event_range, is_fuzzy=True)

    return matches, build_page(
        rows,
        page_request,
        build_item=lambda row: build_event_card(row, public_url),
        get_key=lambda row: EventKey(is_fuzzy, row.is_past, row.starts_at, row.id),
    )


async def find_matching_events(
    db_session: AsyncSession, terms: SearchTerms, event_range: EventRange, *, is_fuzzy: bool
) -> tuple[Matches, Rows]:
    if is_fuzzy:
        matches = await search_matches.find_fuzzy_matches(db_session, terms)
    else:
        matches = await search_matches.find_literal_matches(db_session, terms)
    return matches, await find_upcoming_then_past(db_session, matches.event_sources, event_range)


async def find_upcoming_then_past(
    db_session: AsyncSession, sources: EventSources, event_range: EventRange
) -> Rows:
    rows = await find_events(db_session, sources, event_range)
    missing_count = event_range.limit - len(rows)
    if event_range.is_past or missing_count == 0:
        return rows
    past_range = replace(event_range, is_past=True, last_key=None, limit=missing_count)
    return [*rows, *await find_events(db_session, sources, past_range)]


def restrict_to_year(filters: EventFilters, year: int) -> EventFilters:
    return replace(
        filters,
        date_from=max(filters.date_from or date.min, date(year, 1, 1)),
        date_to=min(filters.date_to or date.max, date(year, 12, 31)),
    )
