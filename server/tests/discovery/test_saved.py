from datetime import timedelta

import pytest

from houselights.events.models import EventStatus
from tests.discovery.paging import list_all_pages


def list_ids(client, path, **params):
    return [item["id"] for item in list_all_pages(client, path, **params)]


@pytest.mark.parametrize("name", ["saved-events", "missed-events", "followed-artists"])
def test_guest_has_no_personal_lists(guest_client, name):
    assert guest_client.get(f"/me/{name}").status_code == 401


def test_saved_events_are_split_into_segments(member_client, past_concert, upcoming_concert):
    for event in (past_concert, upcoming_concert):
        member_client.put(f"/events/{event.id}/save")

    assert list_ids(member_client, "/me/saved-events") == [str(upcoming_concert.id)]
    assert list_ids(member_client, "/me/saved-events", segment="past") == [str(past_concert.id)]


def test_saved_events_exclude_other_members_saves(member_client, other_member, live_concert):
    other_member.client.put(f"/events/{live_concert.id}/save")

    assert list_ids(member_client, "/me/saved-events") == []


def test_cancelled_event_stays_saved_with_its_status(
    member_client, upcoming_concert, set_event_status
):
    member_client.put(f"/events/{upcoming_concert.id}/save")
    set_event_status(upcoming_concert, EventStatus.CANCELLED)

    [event] = list_all_pages(member_client, "/me/saved-events")

    assert event["status"] == "cancelled"


def test_followed_artists_are_paged_alphabetically(member_client, create_artist, create_event):
    artists = [create_artist(name) for name in ("Zed", "ánh", "Moth")]
    create_event(artists=artists)
    for artist in artists:
        member_client.put(f"/artists/{artist.id}/follow")

    followed = list_all_pages(member_client, "/me/followed-artists", limit=2)

    assert [artist["name"] for artist in followed] == ["ánh", "Moth", "Zed"]


def test_followed_artist_has_its_upcoming_event_count(
    member_client, artist, past_concert, live_concert, upcoming_concert
):
    member_client.put(f"/artists/{artist.id}/follow")

    [followed] = list_all_pages(member_client, "/me/followed-artists")

    assert followed["upcomingEventCount"] == 2


def test_missed_event_of_two_followed_artists_is_listed_once(
    member_client, create_artist, create_event
):
    artists = [create_artist("A"), create_artist("B")]
    event = create_event(artists=artists, starts_in=timedelta(days=-3))
    for artist in artists:
        member_client.put(f"/artists/{artist.id}/follow")

    assert list_ids(member_client, "/me/missed-events") == [str(event.id)]


def test_missed_events_of_all_followed_artists_are_paged_latest_first(
    member_client, create_artist, create_event
):
    artists = [create_artist("A"), create_artist("B")]
    events = [
        create_event(artists=[artists[days // 4]], starts_in=timedelta(days=-days))
        for days in range(1, 7)
    ]
    for artist in artists:
        member_client.put(f"/artists/{artist.id}/follow")

    event_ids = list_ids(member_client, "/me/missed-events", limit=2)

    assert event_ids == [str(event.id) for event in events]


def test_attended_event_is_not_listed_as_missed(member, artist, past_concert, create_checkin):
    member.client.put(f"/artists/{artist.id}/follow")
    create_checkin(member, past_concert)

    assert list_ids(member.client, "/me/missed-events") == []
