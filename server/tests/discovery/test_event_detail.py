from datetime import timedelta
from uuid import uuid4

import pytest

from houselights.events.models import EventStatus, EventType


def get_viewer_state(client, event):
    return client.get(f"/events/{event.id}").json()["viewer"]


@pytest.fixture
def follower_client(member_client, artist, upcoming_concert):
    member_client.put(f"/artists/{artist.id}/follow")
    return member_client


def test_detail_has_the_whole_lineup_in_order(guest_client, create_event, create_artist):
    names = ["E", "D", "C", "B", "A"]
    event = create_event(artists=[create_artist(name) for name in names])

    detail = guest_client.get(f"/events/{event.id}").json()

    assert [artist["name"] for artist in detail["artists"]] == names


def test_detail_has_the_geofence(guest_client, create_event, venue):
    event = create_event(venue=venue, event_type=EventType.FESTIVAL)

    assert guest_client.get(f"/events/{event.id}").json()["geofence"] == {
        "lat": venue.lat,
        "lng": venue.lng,
        "radiusM": 1_500,
        "opensAt": "2026-06-15T16:00:00Z",
        "closesAt": "2026-06-15T23:00:00Z",
    }


def test_cancelled_event_has_no_geofence(guest_client, create_event):
    event = create_event(status=EventStatus.CANCELLED)

    assert guest_client.get(f"/events/{event.id}").json()["geofence"] is None


def test_unknown_event_is_not_found(guest_client):
    assert guest_client.get(f"/events/{uuid4()}").status_code == 404


def test_merged_id_returns_the_survivor(guest_client, create_event, live_concert, redirect_event):
    duplicate = create_event()
    redirect_event(duplicate, live_concert)

    assert guest_client.get(f"/events/{duplicate.id}").json()["id"] == str(live_concert.id)


@pytest.mark.parametrize(
    ("status", "expected_viewers"),
    [
        (EventStatus.PUBLISHED, {"guest", "creator", "other", "moderator"}),
        (EventStatus.CANCELLED, {"guest", "creator", "other", "moderator"}),
        (EventStatus.PENDING, {"creator", "moderator"}),
        (EventStatus.REJECTED, {"creator", "moderator"}),
        (EventStatus.PRIVATE, {"creator"}),
    ],
)
@pytest.mark.parametrize("resource", ["events", "artists", "venues"])
def test_status_decides_who_sees_an_event_its_artist_and_its_venue(
    guest_client,
    member,
    other_member,
    moderator,
    create_event,
    artist,
    status,
    expected_viewers,
    resource,
):
    event = create_event(artists=[artist], status=status, created_by=member.id)
    resource_id = {"events": event.id, "artists": artist.id, "venues": event.venue_id}[resource]
    clients = {
        "guest": guest_client,
        "creator": member.client,
        "other": other_member.client,
        "moderator": moderator.client,
    }

    path = f"/{resource}/{resource_id}"
    viewers = {name for name, client in clients.items() if client.get(path).is_success}

    assert viewers == expected_viewers


def test_pending_event_has_no_share_url(member, create_event):
    event = create_event(status=EventStatus.PENDING, created_by=member.id)

    assert member.client.get(f"/events/{event.id}").json()["shareUrl"] is None


def test_guest_has_no_viewer_state(guest_client, live_concert):
    assert get_viewer_state(guest_client, live_concert) is None


def test_viewer_state_is_the_callers_own(member_client, other_member, live_concert):
    member_client.put(f"/events/{live_concert.id}/save")

    assert get_viewer_state(member_client, live_concert)["isSaved"] is True
    assert get_viewer_state(other_member.client, live_concert)["isSaved"] is False


def test_followed_artists_past_event_is_missed(follower_client, past_concert):
    assert get_viewer_state(follower_client, past_concert)["isMissed"] is True


def test_past_event_is_not_missed_without_a_follow(member_client, past_concert):
    assert get_viewer_state(member_client, past_concert)["isMissed"] is False


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [(timedelta(0), False), (timedelta(hours=4), False), (timedelta(hours=4, seconds=1), True)],
    ids=["live", "window closing", "window closed"],
)
def test_event_is_missed_only_after_its_window(
    follower_client, live_concert, clock, elapsed, expected
):
    clock.set_time(clock.now() + elapsed)

    assert get_viewer_state(follower_client, live_concert)["isMissed"] is expected


def test_checked_in_event_is_not_missed(follower_client, live_concert, post_checkin, clock):
    post_checkin(follower_client, live_concert)
    clock.advance(days=1)

    state = get_viewer_state(follower_client, live_concert)

    assert (state["checkinMethod"], state["isMissed"]) == ("location", False)


def test_self_reported_event_is_not_missed(follower_client, past_concert):
    follower_client.put(f"/events/{past_concert.id}/attendance")

    state = get_viewer_state(follower_client, past_concert)

    assert (state["hasSelfReportedAttendance"], state["isMissed"]) == (True, False)


def test_cancelled_event_is_not_missed(follower_client, past_concert, set_event_status):
    set_event_status(past_concert, EventStatus.CANCELLED)

    assert get_viewer_state(follower_client, past_concert)["isMissed"] is False
