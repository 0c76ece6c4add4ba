from datetime import timedelta

import pytest
from sqlalchemy import select

from houselights.checkins.models import CheckIn
from houselights.events.models import EventStatus, EventType
from houselights.media.match_service import rematch_unmatched_items
from tests.factories.events import BERLIN, offset_position
from tests.factories.media_items import (
    build_event_photo,
    build_unique_photo,
    patch_item,
    post_media,
    upload_photo,
)

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)


def upload_at(client, position, taken_at):
    return post_media(client, build_unique_photo(taken_at, position)).json()


def get_event_id(client, item):
    return client.get(f"/media/{item['id']}").json()["eventId"]


@pytest.fixture
def list_checkin_methods(execute_sql):
    return lambda: list(execute_sql(select(CheckIn.method)).scalars())


@pytest.fixture
def create_nearby_event(create_event, create_venue):
    """A live concert whose venue is 200 m from the default one."""
    return lambda: create_event(venue=create_venue(lat=offset_position(BERLIN, 200).lat))


@pytest.fixture
def rematch(call_service, clock):
    return lambda event_ids: call_service(rematch_unmatched_items, event_ids, clock.now())


def test_matching_photo_is_tagged_and_creates_a_media_checkin(
    member, past_concert, list_checkin_methods, get_points
):
    item = upload_photo(member.client, past_concert)

    assert (item["eventId"], item["assignment"]) == (str(past_concert.id), "automatic")
    assert (list_checkin_methods(), get_points(member)) == (["media"], 10)


def test_second_matching_photo_adds_no_points(member, past_concert, get_points):
    upload_photo(member.client, past_concert)
    upload_photo(member.client, past_concert)

    assert get_points(member) == 10


def test_photo_without_a_position_stays_unmatched(member_client, live_concert, clock):
    assert upload_photo(member_client, taken_at=clock.now())["eventId"] is None


@pytest.mark.parametrize(
    ("event_type", "distance_m", "is_match"),
    [
        (EventType.CONCERT, 499, True),
        (EventType.CONCERT, 501, False),
        (EventType.FESTIVAL, 1_499, True),
        (EventType.FESTIVAL, 1_501, False),
    ],
)
def test_match_needs_a_position_within_the_radius(
    member_client, create_event, event_type, distance_m, is_match
):
    event = create_event(event_type=event_type)

    item = upload_at(member_client, offset_position(event.venue, distance_m), event.starts_at)

    assert (item["eventId"] is not None) == is_match


@pytest.mark.parametrize(
    ("start_offset", "is_match"),
    [(-2 * HOUR - SECOND, False), (-2 * HOUR, True), (5 * HOUR, True), (5 * HOUR + SECOND, False)],
)
def test_match_needs_a_time_within_the_inclusive_window(
    member_client, past_concert, start_offset, is_match
):
    item = upload_photo(member_client, past_concert, past_concert.starts_at + start_offset)

    assert (item["eventId"] is not None) == is_match


def test_checked_in_event_is_preferred_to_a_saved_one(
    member, live_concert, create_nearby_event, create_checkin
):
    checked_in_event = create_nearby_event()
    create_checkin(member, checked_in_event)
    member.client.put(f"/events/{live_concert.id}/save")

    assert upload_photo(member.client, live_concert)["eventId"] == str(checked_in_event.id)


def test_saved_event_is_preferred_to_a_nearer_one(member_client, live_concert, create_nearby_event):
    saved_event = create_nearby_event()
    member_client.put(f"/events/{saved_event.id}/save")

    assert upload_photo(member_client, live_concert)["eventId"] == str(saved_event.id)


def test_nearest_venue_is_preferred_to_the_nearest_start(
    member_client, create_event, create_nearby_event
):
    nearest_event = create_event(starts_in=-2 * HOUR)
    farther_event = create_nearby_event()

    item = upload_photo(member_client, nearest_event, farther_event.starts_at)

    assert item["eventId"] == str(nearest_event.id)


def test_nearest_start_decides_between_events_at_one_venue(member_client, create_event, venue):
    create_event(venue=venue, starts_in=-4 * HOUR)
    late_event = create_event(venue=venue, starts_in=-HOUR)

    assert upload_photo(member_client, late_event)["eventId"] == str(late_event.id)


def test_own_pending_event_matches(member, create_event):
    event = create_event(status=EventStatus.PENDING, created_by=member.id)

    assert upload_photo(member.client, event)["eventId"] == str(event.id)


@pytest.mark.parametrize(
    "status",
    [EventStatus.PENDING, EventStatus.PRIVATE, EventStatus.REJECTED, EventStatus.CANCELLED],
)
def test_other_members_unpublished_event_does_not_match(member, other_member, create_event, status):
    event = create_event(status=status, created_by=other_member.id)

    assert upload_photo(member.client, event)["eventId"] is None


def test_excluded_venue_does_not_match(member_client, live_concert):
    member_client.put(f"/media/excluded-venues/{live_concert.venue_id}")

    assert upload_photo(member_client, live_concert)["eventId"] is None


def test_venue_matches_again_after_its_exclusion_is_removed(member_client, live_concert):
    member_client.put(f"/media/excluded-venues/{live_concert.venue_id}")
    member_client.delete(f"/media/excluded-venues/{live_concert.venue_id}")

    assert upload_photo(member_client, live_concert)["eventId"] == str(live_concert.id)


def test_exclusion_applies_only_to_its_member(member, other_member, live_concert):
    other_member.client.put(f"/media/excluded-venues/{live_concert.venue_id}")

    assert upload_photo(member.client, live_concert)["eventId"] == str(live_concert.id)


def test_excluded_venue_is_listed_once(member_client, live_concert):
    member_client.put(f"/media/excluded-venues/{live_concert.venue_id}")
    member_client.put(f"/media/excluded-venues/{live_concert.venue_id}")

    venues = member_client.get("/media/excluded-venues").json()["items"]

    assert [venue["name"] for venue in venues] == [live_concert.venue.name]


def test_venue_that_is_not_public_cannot_be_excluded(member_client, venue):
    assert member_client.put(f"/media/excluded-venues/{venue.id}").status_code == 404


def test_event_chosen_at_upload_creates_no_checkin(
    member_client, past_concert, list_checkin_methods
):
    item = post_media(member_client, build_unique_photo(), eventId=past_concert.id).json()

    assert (item["eventId"], item["assignment"]) == (str(past_concert.id), "manual")
    assert list_checkin_methods() == []


def test_event_chosen_at_upload_is_a_match_when_its_geofence_holds_the_photo(
    member_client, past_concert, list_checkin_methods
):
    post_media(member_client, build_event_photo(past_concert), eventId=past_concert.id)

    assert list_checkin_methods() == ["media"]


def test_event_chosen_at_a_repeated_upload_assigns_the_unmatched_item(member_client, past_concert):
    content = build_unique_photo()
    post_media(member_client, content)

    response = post_media(member_client, content, eventId=past_concert.id)

    assert (response.status_code, response.json()["eventId"]) == (200, str(past_concert.id))


def test_undo_unmatches_the_items_and_removes_the_media_checkin(
    member, past_concert, list_checkin_methods, get_points
):
    items = [upload_photo(member.client, past_concert) for _ in range(2)]
    patch_item(member.client, items[0], visibility="public")

    member.client.delete(f"/media/matches/{past_concert.id}")

    assert [get_event_id(member.client, item) for item in items] == [None, None]
    assert (list_checkin_methods(), get_points(member)) == ([], 0)


def test_undo_keeps_a_location_checkin(member_client, live_concert, clock, list_checkin_methods):
    body = {"lat": BERLIN.lat, "lng": BERLIN.lng, "capturedAt": clock.now().isoformat()}
    member_client.post(f"/events/{live_concert.id}/checkin", json=body)
    upload_photo(member_client, live_concert)

    member_client.delete(f"/media/matches/{live_concert.id}")

    assert list_checkin_methods() == ["location"]


def test_reassigning_the_last_matched_item_removes_the_media_checkin(
    member_client, past_concert, live_concert, list_checkin_methods
):
    item = upload_photo(member_client, past_concert)

    patch_item(member_client, item, eventId=str(live_concert.id))

    assert list_checkin_methods() == []


def test_reassigning_one_of_two_matched_items_keeps_the_media_checkin(
    member_client, past_concert, list_checkin_methods
):
    item = upload_photo(member_client, past_concert)
    upload_photo(member_client, past_concert)

    patch_item(member_client, item, eventId=None)

    assert list_checkin_methods() == ["media"]


def test_deleting_the_last_matched_item_keeps_the_media_checkin(
    member_client, past_concert, list_checkin_methods
):
    item = upload_photo(member_client, past_concert)

    member_client.delete(f"/media/{item['id']}")

    assert list_checkin_methods() == ["media"]


@pytest.mark.parametrize("names_event", [True, False], ids=["one event", "all events"])
def test_rematch_tags_an_item_that_predates_its_event(
    member_client, clock, create_event, rematch, list_checkin_methods, names_event
):
    item = upload_at(member_client, BERLIN, clock.now())
    event = create_event()

    rematch([event.id] if names_event else None)

    assert get_event_id(member_client, item) == str(event.id)
    assert list_checkin_methods() == ["media"]


def test_rematch_leaves_an_undone_match(member_client, live_concert, rematch):
    item = upload_photo(member_client, live_concert)
    member_client.delete(f"/media/matches/{live_concert.id}")

    rematch(None)

    assert get_event_id(member_client, item) is None


def test_rematch_leaves_an_assignment_by_hand(
    member_client, clock, past_concert, create_event, rematch
):
    item = upload_at(member_client, BERLIN, clock.now())
    patch_item(member_client, item, eventId=str(past_concert.id))
    create_event()

    rematch(None)

    assert get_event_id(member_client, item) == str(past_concert.id)


def test_rematch_skips_an_excluded_venue(member_client, live_concert, rematch):
    member_client.put(f"/media/excluded-venues/{live_concert.venue_id}")
    upload_photo(member_client, live_concert)

    assert rematch(None) == 0
