from datetime import timedelta

import pytest
from sqlalchemy import update

from houselights.events.models import Artist, EventStatus
from tests.discovery.paging import list_all_pages


@pytest.fixture
def create_trending_artist(create_artist, execute_sql):
    def create(name, trend_score):
        artist = create_artist(name)
        execute_sql(update(Artist).where(Artist.id == artist.id).values(trend_score=trend_score))
        return artist

    return create


def list_titles(client, **params):
    return [event["title"] for event in client.get("/events", params=params).json()["items"]]


def test_events_are_ordered_by_trend_score(guest_client, create_event, create_trending_artist):
    for name, score in [("Second", 5), ("First", 9), ("Third", 0)]:
        create_event(artists=[create_trending_artist(name, score)])

    assert list_titles(guest_client) == ["First", "Second", "Third"]


def test_upcoming_lists_the_next_two_events_of_an_artist(guest_client, create_event, artist):
    for days in (30, 10, 20):
        create_event(f"In {days}", artists=[artist], starts_in=timedelta(days=days))

    assert list_titles(guest_client, segment="upcoming") == ["In 10", "In 20"]


def test_past_lists_the_latest_two_events_of_an_artist(guest_client, create_event, artist):
    for days in (30, 10, 20):
        create_event(f"{days} ago", artists=[artist], starts_in=timedelta(days=-days))

    assert list_titles(guest_client, segment="past") == ["10 ago", "20 ago"]


def test_live_event_is_upcoming_and_not_past(guest_client, live_concert):
    assert list_titles(guest_client, segment="upcoming") == [live_concert.title]
    assert list_titles(guest_client, segment="past") == []


@pytest.mark.parametrize("status", ["pending", "cancelled", "rejected", "private"])
def test_unpublished_event_is_not_listed(
    guest_client, create_event, artist, upcoming_concert, status
):
    create_event("Unpublished", artists=[artist], status=EventStatus(status))

    assert list_titles(guest_client) == [upcoming_concert.title]


@pytest.mark.parametrize(("segment", "direction"), [("upcoming", 1), ("past", -1)])
def test_pages_hold_each_event_once(
    guest_client, create_event, create_trending_artist, segment, direction
):
    artists = [create_trending_artist(f"Artist {i}", i // 2) for i in range(4)]
    expected_ids = [
        str(create_event(artists=[artist, *artists], starts_in=timedelta(days * direction)).id)
        for artist in artists
        for days in (1, 2)
    ]

    events = list_all_pages(guest_client, "/events", segment=segment, limit=3)

    assert sorted(event["id"] for event in events) == sorted(expected_ids)


def test_decay_between_pages_repeats_no_event(
    guest_client, create_event, create_trending_artist, execute_sql
):
    create_event(artists=[create_trending_artist("First", 9)])
    create_event(artists=[create_trending_artist("Second", 5)])
    cursor = guest_client.get("/events?limit=1").json()["nextCursor"]

    execute_sql(update(Artist).values(trend_score=Artist.trend_score / 2))

    assert list_titles(guest_client, cursor=cursor) == ["Second"]


def test_trending_artists_are_paged_in_trend_order(
    guest_client, create_event, create_trending_artist
):
    for name, score in [("Second", 5), ("First", 9), ("Third", 0)]:
        create_event(artists=[create_trending_artist(name, score)])
    create_trending_artist("Without a published event", 20)

    artists = list_all_pages(guest_client, "/artists", limit=2)

    assert [artist["name"] for artist in artists] == ["First", "Second", "Third"]


def test_query_parameter_searches_events(guest_client, create_event, create_artist, past_concert):
    create_event(artists=[create_artist("Juno Park")])

    assert list_titles(guest_client, q="velvet") == [past_concert.title]


def test_position_parameters_list_nearby_events(guest_client, create_event, create_venue, venue):
    create_event("Near", venue=venue)
    create_event("Far", venue=create_venue("Paradiso", lat=52.36, lng=4.88))

    assert list_titles(guest_client, lat=52.5, lng=13.4, radiusKm=10) == ["Near"]


@pytest.mark.parametrize(
    "params",
    [
        {"lat": 52},
        {"lat": "NaN", "lng": 13},
        {"lat": 91, "lng": 13},
        {"q": "a" * 10_000},
        {"q": "a\x00"},
        {"segment": "soon"},
        {"cursor": "forged"},
        {"cursor": "WzFd"},
        {"limit": 0},
    ],
)
def test_bad_parameters_are_rejected(guest_client, params):
    assert guest_client.get("/events", params=params).status_code == 422
