from typing import Annotated

from fastapi import APIRouter, Depends, Query

from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import InvalidRequestError
from houselights.core.pagination import Page, PageQuery
from houselights.discovery import search_service
from houselights.discovery.search_event_criteria import EventFilters
from houselights.discovery.search_schemas import FilterDate, SearchQuery, SearchResults
from houselights.events.models import EventType
from houselights.events.schemas import ArtistCard, EventCard, VenueSummary

router = APIRouter(prefix="/search")


async def parse_event_filters(
    event_type: Annotated[EventType | None, Query(alias="type")] = None,
    date_from: Annotated[FilterDate | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[FilterDate | None, Query(alias="dateTo")] = None,
) -> EventFilters:
    if date_from is not None and date_to is not None and date_to < date_from:
        raise InvalidRequestError("The last date can't be before the first date.")
    return EventFilters(event_type, date_from, date_to)


EventFiltersQuery = Annotated[EventFilters, Depends(parse_event_filters)]


@router.get("")
async def search_archive(
    q: SearchQuery,
    filters: EventFiltersQuery,
    db_session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> SearchResults:
    """The filters apply to events only. Dates are inclusive and local to the venue."""
    public_url = context.settings.public_url
    return await search_service.search_archive(db_session, q, filters, now, public_url)


@router.get("/artists")
async def search_artists(
    q: SearchQuery, page: PageQuery, db_session: DatabaseSession, context: Context
) -> Page[ArtistCard]:
    return await search_service.search_artists(db_session, q, page, context.settings.public_url)


@router.get("/events")
async def search_events(
    q: SearchQuery,
    filters: EventFiltersQuery,
    page: PageQuery,
    db_session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> Page[EventCard]:
    """Upcoming events from the soonest, then past events from the latest."""
    public_url = context.settings.public_url
    return await search_service.search_events(db_session, q, filters, page, now, public_url)


@router.get("/venues")
async def search_venues(
    q: SearchQuery, page: PageQuery, db_session: DatabaseSession
) -> Page[VenueSummary]:
    return await search_service.search_venues(db_session, q, page)
