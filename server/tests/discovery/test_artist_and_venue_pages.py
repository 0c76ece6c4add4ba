from datetime import timedelta

import pytest

from houselights.events.models import EventStatus
from houselights.events.service import set_event_cover
from tests.discovery.paging import list_all_pages


@pytest.fixture(params=["artist", "venue"])
def events_path(request, artist, venue):
    return (
        f"/artists/{artist.id}/events"
        if request.param == "artist"
        else f"/venues/{venue.id}/events"
    )


@pytest.mark.parametrize(
    ("segment", "expected_titles"), [("upcoming", ["0", "1", "2"]), ("past", ["-1", "-2", "-3"])]
)
def test_events_are_paged_from_the_nearest_date(
    guest_client, create_event, artist, venue, events_path, segment, expected_titles
):
    for days in (2, -3, 0, -1, 1, -2):
        create_event(str(days), artists=[artist], venue=venue, starts_in=timedelta(days=days))

    events = list_all_pages(guest_client, events_path, segment=segment, limit=2)

    assert [event["title"] for event in events] == expected_titles


def test_event_lists_hold_only_published_and_cancelled_events(
    member, create_event, artist, venue, events_path
):
    for status in set(EventStatus) - {EventStatus.MERGED}:
        create_event(artists=[artist], venue=venue, status=status, created_by=member.id)

    events = list_all_pages(member.client, events_path)

    assert sorted(event["status"] for event in events) == ["cancelled", "published"]


def test_artist_events_include_support_slots(guest_client, create_event, create_artist, artist):
    create_event(artists=[create_artist("Headliner"), artist])

    events = list_all_pages(guest_client, f"/artists/{artist.id}/events")

    assert [event["title"] for event in events] == ["Headliner"]


def test_past_events_of_a_followed_artist_are_marked_missed(member_client, artist, past_concert):
    member_client.put(f"/artists/{artist.id}/follow")

    [event] = list_all_pages(member_client, f"/artists/{artist.id}/events", segment="past")

    assert event["viewer"]["isMissed"] is True


def test_artist_detail_shows_the_follow(member_client, artist, live_concert):
    member_client.put(f"/artists/{artist.id}/follow")

    viewer = member_client.get(f"/artists/{artist.id}").json()["viewer"]

    assert viewer == {"isFollowed": True, "attendedEventCount": 0}


def test_artist_detail_counts_attended_events(member_client, artist, past_concert, live_concert):
    member_client.put(f"/events/{past_concert.id}/attendance")

    assert member_client.get(f"/artists/{artist.id}").json()["viewer"]["attendedEventCount"] == 1


def test_artist_without_checkins_has_no_rank(guest_client, artist, live_concert):
    assert guest_client.get(f"/artists/{artist.id}").json()["rank"] is None


def test_venue_picture_is_the_latest_event_cover(
    guest_client, venue, past_concert, live_concert, call_service
):
    call_service(set_event_cover, past_concert.id, past_concert.id, "#111111")
    call_service(set_event_cover, live_concert.id, live_concert.id, "#222222")

    picture = guest_client.get(f"/venues/{venue.id}").json()["picture"]

    assert picture["dominantColor"] == "#222222"
