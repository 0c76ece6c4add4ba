from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from houselights.accounts.dependencies import OptionalUser
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import UnauthorizedError
from houselights.core.geo import Position
from houselights.core.pagination import Page, PageQuery
from houselights.core.schemas import Latitude, Longitude
from houselights.discovery import nearby_service
from houselights.discovery.nearby_schemas import NearbyEvent, NearbyMap
from houselights.discovery.nearby_service import DEFAULT_RADIUS_KM, MAX_RADIUS_KM, NearbyCriteria

MAX_VENUE_FILTER_COUNT = 100

router = APIRouter(prefix="/nearby")

RadiusKm = Annotated[float, Query(alias="radiusKm", gt=0, le=MAX_RADIUS_KM, allow_inf_nan=False)]


async def parse_nearby_criteria(
    user: OptionalUser,
    lat: Latitude,
    lng: Longitude,
    radius_km: RadiusKm = DEFAULT_RADIUS_KM,
    favorites_only: Annotated[bool, Query(alias="favoritesOnly")] = False,
) -> NearbyCriteria:
    if not favorites_only:
        return NearbyCriteria(Position(lat, lng), radius_km)
    if user is None:
        raise UnauthorizedError
    return NearbyCriteria(Position(lat, lng), radius_km, follower_id=user.id)


NearbyQuery = Annotated[NearbyCriteria, Depends(parse_nearby_criteria)]


@router.get("/events")
async def list_nearby_events(
    criteria: NearbyQuery,
    page: PageQuery,
    db_session: DatabaseSession,
    context: Context,
    now: CurrentTime,
    venue_ids: Annotated[
        list[UUID] | None, Query(alias="venueId", max_length=MAX_VENUE_FILTER_COUNT)
    ] = None,
) -> Page[NearbyEvent]:
    """Upcoming and live events within the radius, from the soonest."""
    return await nearby_service.list_nearby_events(
        db_session, criteria, page, now, context.settings.public_url, venue_ids or ()
    )


@router.get("/map")
async def get_nearby_map(
    criteria: NearbyQuery, db_session: DatabaseSession, now: CurrentTime
) -> NearbyMap:
    """The venues of `GET /nearby/events`, each with its number of events."""
    return await nearby_service.get_nearby_map(db_session, criteria, now)
