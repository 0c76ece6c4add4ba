from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from houselights.accounts.dependencies import CurrentUser, OptionalUser, require_user
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import InvalidRequestError
from houselights.core.geo import Position
from houselights.core.pagination import Page, PageQuery
from houselights.core.schemas import InputText, Latitude, Longitude
from houselights.discovery import (
    detail_service,
    event_list_service,
    followed_service,
    link_router,
    nearby_router,
    nearby_service,
    popular_service,
    search_router,
    search_service,
)
from houselights.discovery.event_list_service import EventListRequest
from houselights.discovery.schemas import (
    ArtistDetail,
    EventDetail,
    FollowedArtist,
    Segment,
    TrendingArtist,
    VenueDetail,
    ViewerEventCard,
)
from houselights.discovery.search_event_criteria import EventFilters
from houselights.discovery.search_schemas import MAX_QUERY_LENGTH
from houselights.events.schemas import EventCard

router = APIRouter(tags=["discovery"])
router.include_router(search_router.router)
router.include_router(nearby_router.router)
router.include_router(link_router.router)


async def parse_event_list_request(
    page: PageQuery,
    viewer: OptionalUser,
    context: Context,
    now: CurrentTime,
    segment: Segment = Segment.UPCOMING,
) -> EventListRequest:
    return EventListRequest(segment, page, viewer, now, context.settings.public_url)


EventListQuery = Annotated[EventListRequest, Depends(parse_event_list_request)]


@router.get("/events")
async def list_events(
    page: PageQuery,
    context: Context,
    db_session: DatabaseSession,
    now: CurrentTime,
    segment: Segment = Segment.UPCOMING,
    q: Annotated[InputText | None, Query(min_length=1, max_length=MAX_QUERY_LENGTH)] = None,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
    radius_km: nearby_router.RadiusKm = nearby_service.DEFAULT_RADIUS_KM,
) -> Page[EventCard]:
    """Popular: events in order of their headliner's trend score, at most two per headliner.

    With `q` it lists search results, and with `lat` and `lng` nearby events.
    `/search/events` and `/nearby/events` add filters to these.
    """
    public_url = context.settings.public_url
    if lat is None and lng is None:
        if q is None:
            return await popular_service.list_popular_events(
                db_session, segment, page, now, public_url
            )
        return await search_service.search_events(
            db_session, q, EventFilters(), page, now, public_url
        )
    if lat is None or lng is None or q is not None:
        raise InvalidRequestError("Send lat and lng together, and without q.")
    criteria = nearby_service.NearbyCriteria(Position(lat, lng), radius_km)
    nearby = await nearby_service.list_nearby_events(db_session, criteria, page, now, public_url)
    return Page[EventCard](items=list(nearby.items), next_cursor=nearby.next_cursor)


@router.get("/events/{event_id}")
async def get_event(
    event_id: UUID,
    viewer: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> EventDetail:
    """A merged event's ID returns the surviving event."""
    return await detail_service.get_event_detail(
        db_session, event_id, viewer, now, context.settings.public_url
    )


@router.get("/artists")
async def list_trending_artists(
    page: PageQuery, viewer: OptionalUser, context: Context, db_session: DatabaseSession
) -> Page[TrendingArtist]:
    return await popular_service.list_trending_artists(
        db_session, viewer, page, context.settings.public_url
    )


@router.get("/artists/{artist_id}")
async def get_artist(
    artist_id: UUID, viewer: OptionalUser, context: Context, db_session: DatabaseSession
) -> ArtistDetail:
    return await detail_service.get_artist_detail(
        db_session, artist_id, viewer, context.settings.public_url
    )


@router.get("/artists/{artist_id}/events")
async def list_artist_events(
    artist_id: UUID, request: EventListQuery, db_session: DatabaseSession
) -> Page[ViewerEventCard]:
    return await event_list_service.list_artist_events(db_session, artist_id, request)


@router.get("/venues/{venue_id}")
async def get_venue(
    venue_id: UUID,
    viewer: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> VenueDetail:
    return await detail_service.get_venue_detail(
        db_session, venue_id, viewer, now, context.settings.public_url
    )


@router.get("/venues/{venue_id}/events")
async def list_venue_events(
    venue_id: UUID, request: EventListQuery, db_session: DatabaseSession
) -> Page[ViewerEventCard]:
    return await event_list_service.list_venue_events(db_session, venue_id, request)


@router.get("/me/saved-events", dependencies=[Depends(require_user)])
async def list_saved_events(
    request: EventListQuery, db_session: DatabaseSession
) -> Page[ViewerEventCard]:
    return await event_list_service.list_saved_events(db_session, request)


@router.get("/me/missed-events")
async def list_missed_events(
    user: CurrentUser,
    page: PageQuery,
    context: Context,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> Page[ViewerEventCard]:
    """Followed artists' past events that the member did not attend, latest first."""
    request = EventListRequest(Segment.PAST, page, user, now, context.settings.public_url)
    return await event_list_service.list_missed_events(db_session, request)


@router.get("/me/followed-artists")
async def list_followed_artists(
    user: CurrentUser,
    page: PageQuery,
    context: Context,
    db_session: DatabaseSession,
    now: CurrentTime,
) -> Page[FollowedArtist]:
    """In alphabetical order."""
    return await followed_service.list_followed_artists(
        db_session, user.id, page, now, context.settings.public_url
    )
