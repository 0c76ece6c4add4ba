"""Turns the body of a proposal or of a moderator's edit into an `EventDraft`."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.cities import service as cities_service
from houselights.core.bulk import build_any_filter
from houselights.core.geo import Position, build_distance_expression, calculate_distance_m
from houselights.core.text import normalize_name
from houselights.core.time_zones import find_time_zone
from houselights.events import artist_service, venue_service
from houselights.events.errors import ArtistNotFoundError, VenueNotFoundError
from houselights.events.models import Artist, Venue
from houselights.events.queries import Viewer, build_venue_visibility_filter
from houselights.events.schedule import Schedule, build_schedule
from houselights.events.service import EventDraft
from houselights.events.venue_service import VenueDraft
from houselights.favorites.queries import build_artist_access_filter
from houselights.moderation.errors import InvalidEventError
from houselights.moderation.schemas import EventRequest, NewArtist, NewVenue, Reference

SAME_VENUE_DISTANCE_M = 250
SAME_CITY_DISTANCE_M = 5_000


@dataclass(frozen=True)
class EventCandidate:
    """A validated request, for which nothing has been written yet."""

    title: str
    schedule: Schedule
    position: Position
    venue: Venue | NewVenue
    artist_names: list[str]


async def validate_request(
    db_session: AsyncSession, viewer: Viewer, request: EventRequest
) -> EventCandidate:
    venue = await _resolve_venue(db_session, viewer, request.venue)
    if venue.lat is None or venue.lng is None or not venue.name:
        raise InvalidEventError("Give the venue a name and place it on the map.")
    position = Position(venue.lat, venue.lng)
    time_zone = venue.time_zone if isinstance(venue, Venue) else find_time_zone(position)
    schedule = build_schedule(
        request.type,
        time_zone,
        request.start_date,
        request.start_time,
        request.end_date,
        request.end_time,
    )
    artist_names = await _get_artist_names(db_session, viewer, request)
    return EventCandidate(request.title or artist_names[0], schedule, position, venue, artist_names)


async def create_draft(
    db_session: AsyncSession, viewer: Viewer, request: EventRequest
) -> EventDraft:
    """Validate `request` and create its new artists and venue, which are not public yet."""
    candidate = await validate_request(db_session, viewer, request)
    new_names = [artist.name for artist in request.artists if isinstance(artist, NewArtist)]
    ids_by_name = await artist_service.find_or_create_artists(db_session, new_names)
    return EventDraft(
        title=candidate.title,
        type=request.type,
        schedule=candidate.schedule,
        venue_id=await _get_or_create_venue_id(db_session, candidate),
        artist_ids=[
            artist.id if isinstance(artist, Reference) else ids_by_name[artist.name]
            for artist in request.artists
        ],
    )


async def _resolve_venue(
    db_session: AsyncSession, viewer: Viewer, requested_venue: Reference | NewVenue
) -> Venue | NewVenue:
    """A new venue resolves to a public one with the same name at the same position."""
    if isinstance(requested_venue, Reference):
        venue = await db_session.scalar(
            select(Venue).where(
                Venue.id == requested_venue.id, build_venue_visibility_filter(viewer)
            )
        )
        if venue is None:
            raise VenueNotFoundError
        return venue

    distance_m = build_distance_expression(
        Venue.lat, Venue.lng, requested_venue.lat, requested_venue.lng
    )
    same_venue = await db_session.scalar(
        select(Venue)
        .where(
            Venue.is_public,
            Venue.search_name == normalize_name(requested_venue.name),
            distance_m <= SAME_VENUE_DISTANCE_M,
        )
        .order_by(distance_m)
        .limit(1)
    )
    return same_venue or requested_venue


async def _get_artist_names(
    db_session: AsyncSession, viewer: Viewer, request: EventRequest
) -> list[str]:
    artist_ids = {artist.id for artist in request.artists if isinstance(artist, Reference)}
    rows = await db_session.execute(
        select(Artist.id, Artist.name).where(
            build_any_filter(Artist.id, artist_ids), build_artist_access_filter(viewer)
        )
    )
    names_by_id = dict(rows.tuples().all())
    if len(names_by_id) < len(artist_ids):
        raise ArtistNotFoundError
    return [
        names_by_id[artist.id] if isinstance(artist, Reference) else artist.name
        for artist in request.artists
    ]


async def _get_or_create_venue_id(db_session: AsyncSession, candidate: EventCandidate) -> UUID:
    if isinstance(candidate.venue, Venue):
        return candidate.venue.id
    return await venue_service.create_venue(db_session, _build_venue_draft(candidate.venue))


def _build_venue_draft(venue: NewVenue) -> VenueDraft:
    position = Position(venue.lat, venue.lng)
    city = cities_service.find_nearest_city(position)
    return VenueDraft(
        name=venue.name,
        city=city.name,
        region=city.region,
        country=city.country,
        lat=venue.lat,
        lng=venue.lng,
        time_zone=find_time_zone(position),
    )


async def correct_venue(db_session: AsyncSession, venue: Venue, correction: NewVenue) -> None:
    """A small move keeps the city, because the nearest one can be a suburb."""
    draft = _build_venue_draft(correction)
    if venue.lat is not None and venue.lng is not None:
        distance_m = calculate_distance_m(
            Position(venue.lat, venue.lng), Position(correction.lat, correction.lng)
        )
        if distance_m <= SAME_CITY_DISTANCE_M:
            draft = replace(draft, city=venue.city, region=venue.region, country=venue.country)
    await venue_service.update_venue(db_session, venue.id, draft, is_moderator_edit=True)
