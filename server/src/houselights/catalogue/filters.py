"""The search and filters that the Catalogue's list and its summary share."""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    extract,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import EventNote, SeenArtist
from houselights.catalogue.attended import (
    LOCAL_START,
    USER_ID,
    select_attendance_sources,
    select_seen_artists,
)
from houselights.catalogue.cities import group_venues_by_city
from houselights.core.schemas import InputText
from houselights.core.text import normalize_name
from houselights.events.models import Artist, Event, EventArtist, EventType, Venue
from houselights.events.schedule import MAX_EVENT_YEAR, MIN_EVENT_YEAR
from houselights.media.models import MediaItem

MAX_QUERY_LENGTH = 100
MAX_QUERY_WORD_COUNT = 8
MAX_CITY_ID_LENGTH = 100
STATEMENT_CACHE_SIZE = 64

SearchQuery = Annotated[InputText, Query(max_length=MAX_QUERY_LENGTH)]


@dataclass(frozen=True)
class CatalogueFilter:
    q: SearchQuery = ""
    year: Annotated[int | None, Query(ge=MIN_EVENT_YEAR, le=MAX_EVENT_YEAR)] = None
    type: EventType | None = None
    is_verified: Annotated[bool, Query(alias="isVerified")] = False
    has_media: Annotated[bool, Query(alias="hasMedia")] = False
    artist_id: Annotated[UUID | None, Query(alias="artistId")] = None
    city_id: Annotated[str | None, Query(alias="cityId", max_length=MAX_CITY_ID_LENGTH)] = None


async def build_filter_parameters(
    db_session: AsyncSession, user_id: UUID, filters: CatalogueFilter
) -> dict[str, Any]:
    """Return the parameters of a statement that contains `select_filtered_sources(filters)`."""
    if filters.city_id is None:
        return {"user_id": user_id}
    group = (await group_venues_by_city(db_session, user_id)).get(filters.city_id)
    return {"user_id": user_id, "venue_ids": group.venue_ids if group else []}


def select_filtered_sources(filters: CatalogueFilter) -> list[Select[Any]]:
    """Return `select_attendance_sources`, narrowed to the events that match `filters`."""
    conditions = _build_event_conditions(filters)
    sources = []
    for source in select_attendance_sources(USER_ID):
        columns = source.selected_columns
        source_conditions: list[ColumnElement[bool]] = []
        if conditions:
            source_conditions.append(exists().where(Event.id == columns.event_id, *conditions))
        if filters.is_verified:
            source_conditions.append(columns.checkin_method.is_not(None))
        sources.append(source.where(*source_conditions))
    return sources


def _build_event_conditions(filters: CatalogueFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.q:
        conditions.append(_build_search_condition(filters.q))
    if filters.year is not None:
        conditions.append(extract("year", LOCAL_START) == filters.year)
    if filters.type is not None:
        conditions.append(Event.type == filters.type)
    if filters.has_media:
        conditions.append(
            exists().where(MediaItem.event_id == Event.id, MediaItem.user_id == USER_ID)
        )
    if filters.artist_id is not None:
        seen = select_seen_artists(USER_ID)
        event_ids = select(seen.c.event_id).where(seen.c.artist_id == filters.artist_id)
        conditions.append(Event.id.in_(event_ids))
    if filters.city_id is not None:
        conditions.append(Event.venue_id == any_(bindparam("venue_ids", type_=ARRAY(Uuid))))
    return conditions


def _build_search_condition(query: str) -> ColumnElement[bool]:
    """Every word of `query` is in the title, venue, city or acts, or `query` is in the note."""
    artist_ids = union_all(
        select(EventArtist.artist_id).where(EventArtist.event_id == Event.id).correlate(Event),
        select(SeenArtist.artist_id)
        .where(SeenArtist.event_id == Event.id, SeenArtist.user_id == USER_ID)
        .correlate(Event),
    )
    artist_text = select(func.string_agg(Artist.search_name, " ")).where(
        Artist.id == any_(func.array(artist_ids.scalar_subquery()))
    )
    venue_text = select(Venue.search_name + " " + Venue.city_search_name).where(
        Venue.id == Event.venue_id
    )
    text = func.concat_ws(
        " ", Event.search_name, venue_text.scalar_subquery(), artist_text.scalar_subquery()
    )
    words = normalize_name(query).split()[:MAX_QUERY_WORD_COUNT] or [query]
    is_in_note = exists().where(
        EventNote.event_id == Event.id,
        EventNote.user_id == USER_ID,
        EventNote.text.icontains(query, autoescape=True),
    )
    return or_(and_(*(text.contains(word, autoescape=True) for word in words)), is_in_note)
