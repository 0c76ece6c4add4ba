import math
from datetime import timedelta

import pytest

from houselights.core.geo import EARTH_RADIUS_M, Position
from houselights.events import artist_service, service, venue_service
from houselights.events.artist_service import ArtistDraft
from houselights.events.models import Artist, EventStatus, EventType, Venue
from houselights.events.schedule import Schedule
from houselights.events.service import EventDraft
from houselights.events.venue_service import VenueDraft

BERLIN = Position(52.5075, 13.4519)


def offset_position(origin, distance_m):
    """Return the position `distance_m` north of `origin`, a venue or a position."""
    return Position(origin.lat + math.degrees(distance_m / EARTH_RADIUS_M), origin.lng)


@pytest.fixture
def create_artist(call_service):
    """Return an `Artist`. Keyword arguments are fields of `ArtistDraft`."""

    def create(name="Velvet Static", **fields):
        [artist_id] = call_service(artist_service.create_artists, [ArtistDraft(name, **fields)])
        return call_service(lambda db_session: db_session.get_one(Artist, artist_id))

    return create


@pytest.fixture
def create_venue(call_service):
    """Return a `Venue`, in Berlin by default. Keyword arguments are fields of `VenueDraft`."""

    def create(name="Astra Kulturhaus", **fields):
        defaults = {
            "city": "Berlin",
            "region": "Berlin",
            "country": "DE",
            "lat": BERLIN.lat,
            "lng": BERLIN.lng,
            "time_zone": "Europe/Berlin",
        }
        venue_id = call_service(venue_service.create_venue, VenueDraft(name, **defaults | fields))
        return call_service(lambda db_session: db_session.get_one(Venue, venue_id))

    return create


@pytest.fixture
def create_event(call_service, create_artist, create_venue, clock):
    """Return an `Event` with its venue loaded: by default a published concert that is live.

    `starts_in` is relative to the clock. `artists` and `venue` default to new rows.
    """

    def create(
        title=None,
        *,
        artists=None,
        venue=None,
        starts_at=None,
        starts_in=timedelta(hours=-1),
        duration=timedelta(hours=3),
        event_type=EventType.CONCERT,
        status=EventStatus.PUBLISHED,
        created_by=None,
    ):
        artists = artists or [create_artist()]
        venue = venue or create_venue()
        starts_at = starts_at or clock.now() + starts_in
        draft = EventDraft(
            title=title or artists[0].name,
            type=event_type,
            schedule=Schedule(starts_at, starts_at + duration, venue.time_zone),
            venue_id=venue.id,
            artist_ids=[artist.id for artist in artists],
        )
        event_id = call_service(
            service.create_event, draft, status=status, now=clock.now(), created_by=created_by
        )
        return call_service(service.lock_events, [event_id])[event_id]

    return create


@pytest.fixture
def set_event_status(call_service):
    async def update_status(db_session, event, status):
        events = await service.lock_events(db_session, [event.id])
        await service.set_event_status(db_session, events[event.id], status)

    return lambda event, status: call_service(update_status, event, status)


@pytest.fixture
def redirect_event(call_service):
    """`redirect_event(source, target)` merges the event rows only, with no other domain's rows."""

    async def merge(db_session, source, target):
        events = await service.lock_events(db_session, [source.id, target.id])
        await service.merge_events(db_session, events[source.id], events[target.id])

    return lambda source, target: call_service(merge, source, target)


@pytest.fixture
def artist(create_artist):
    return create_artist()


@pytest.fixture
def venue(create_venue):
    return create_venue()


@pytest.fixture
def live_concert(create_event, artist, venue):
    """Started an hour ago and ends in two."""
    return create_event(artists=[artist], venue=venue)


@pytest.fixture
def past_concert(create_event, artist, venue):
    return create_event(artists=[artist], venue=venue, starts_in=timedelta(days=-7))


@pytest.fixture
def upcoming_concert(create_event, artist, venue):
    return create_event(artists=[artist], venue=venue, starts_in=timedelta(days=7))
