from datetime import timedelta

import pytest

from houselights.discovery import nearby_service
from houselights.events.models import EventStatus
from tests.factories.events import BERLIN, offset_position

PATHS = ["/nearby/events", "/nearby/map"]


def get_nearby(client, path="/nearby/events", **params):
    return client.get(path, params={**BERLIN._asdict(), **params})


def list_titles(client, **params):
    return [event["title"] for event in get_nearby(client, **params).json()["items"]]


@pytest.fixture
def create_event_at_distance(create_venue, create_event):
    def create(title, distance_m):
        venue = create_venue(**offset_position(BERLIN, distance_m)._asdict())
        return create_event(title, venue=venue)

    return create


def test_only_events_within_the_radius_are_listed(guest_client, create_event_at_distance):
    create_event_at_distance("Inside", 9_990)
    create_event_at_distance("Outside", 10_010)

    assert list_titles(guest_client, radiusKm=10) == ["Inside"]


def test_corner_of_the_bounding_box_is_outside(guest_client, create_venue, create_event):
    create_event(venue=create_venue(lat=BERLIN.lat + 0.08, lng=BERLIN.lng + 0.13))

    assert list_titles(guest_client, radiusKm=10) == []


def test_event_has_its_distance(guest_client, create_event_at_distance):
    create_event_at_distance("Near", 1_200)

    assert get_nearby(guest_client).json()["items"][0]["distanceM"] == 1_200


def test_radius_crosses_the_antimeridian(guest_client, create_venue, create_event):
    create_event("Taveuni", venue=create_venue(lat=-16.8, lng=-179.95))

    assert list_titles(guest_client, lat=-16.8, lng=179.95) == ["Taveuni"]


def test_live_and_upcoming_events_are_listed_from_the_soonest(
    guest_client, upcoming_concert, past_concert, live_concert
):
    events = get_nearby(guest_client).json()["items"]

    assert [event["id"] for event in events] == [str(live_concert.id), str(upcoming_concert.id)]


@pytest.mark.parametrize(
    "status", [EventStatus.CANCELLED, EventStatus.PENDING, EventStatus.PRIVATE]
)
def test_unpublished_event_is_not_listed(member, create_event, status):
    create_event(status=status, created_by=member.id)

    assert list_titles(member.client) == []


def test_list_continues_after_the_cursor(guest_client, create_event):
    for days in (1, 2, 3):
        create_event(f"Day {days}", starts_in=timedelta(days=days))
    cursor = get_nearby(guest_client, limit=2).json()["nextCursor"]

    assert list_titles(guest_client, cursor=cursor) == ["Day 3"]


def test_venue_filter_keeps_that_venue(guest_client, create_event):
    create_event("Elsewhere")
    event = create_event("Selected")

    assert list_titles(guest_client, venueId=str(event.venue_id)) == ["Selected"]


def test_favorites_filter_keeps_events_with_a_followed_artist(
    member, artist, create_artist, create_event
):
    create_event("Followed support act", artists=[create_artist("Headliner"), artist])
    create_event("Other")
    member.client.put(f"/artists/{artist.id}/follow")

    assert list_titles(member.client, favoritesOnly=True) == ["Followed support act"]


@pytest.mark.parametrize("path", PATHS)
def test_favorites_filter_needs_a_member(guest_client, path):
    assert get_nearby(guest_client, path, favoritesOnly=True).status_code == 401


def test_map_counts_upcoming_events_per_venue(
    guest_client, venue, live_concert, upcoming_concert, past_concert
):
    pins = get_nearby(guest_client, "/nearby/map").json()["venues"]

    assert [(pin["name"], pin["eventCount"]) for pin in pins] == [(venue.name, 2)]


def test_total_count_includes_venues_beyond_the_pin_limit(guest_client, create_event, monkeypatch):
    monkeypatch.setattr(nearby_service, "MAX_PIN_COUNT", 1)
    create_event()
    create_event()

    nearby_map = get_nearby(guest_client, "/nearby/map").json()

    assert (nearby_map["eventCount"], len(nearby_map["venues"])) == (2, 1)


def test_empty_area_has_no_pins(guest_client):
    assert get_nearby(guest_client, "/nearby/map").json() == {"eventCount": 0, "venues": []}


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(
    "params",
    [{"lat": "nan"}, {"lat": 91}, {"lng": -181}, {"radiusKm": 0}, {"radiusKm": 101}],
    ids=str,
)
def test_invalid_area_is_rejected(guest_client, path, params):
    assert get_nearby(guest_client, path, **params).status_code == 422
