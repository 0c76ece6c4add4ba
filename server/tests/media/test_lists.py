from datetime import timedelta

import pytest
from sqlalchemy import update

from houselights.accounts.service import suspend_user
from houselights.events.models import Event, EventStatus
from houselights.events.service import delete_private_events
from tests.factories.events import BERLIN
from tests.factories.media_files import build_video
from tests.factories.media_items import (
    build_unique_photo,
    patch_item,
    post_media,
    share_photo,
    upload_photo,
)

SECOND = timedelta(seconds=1)


def list_ids(client, path, **parameters):
    """Follow the cursor through pages of two items."""
    parameters["limit"] = 2
    ids = []
    while True:
        page = client.get(path, params=parameters).json()
        ids += get_ids(page["items"])
        if page["nextCursor"] is None:
            return ids
        parameters["cursor"] = page["nextCursor"]


def get_ids(items):
    return [item["id"] for item in items]


class TestGallery:
    def test_lists_latest_event_first_and_unmatched_items_last(
        self, member_client, live_concert, past_concert, clock
    ):
        expected_items = [
            upload_photo(member_client, event, (event.starts_at if event else clock.now()) - age)
            for event in (live_concert, past_concert, None)
            for age in (SECOND, 2 * SECOND, 3 * SECOND)
        ]

        assert list_ids(member_client, "/media") == get_ids(expected_items)

    def test_order_follows_a_corrected_start_time(
        self, member_client, live_concert, past_concert, execute_sql
    ):
        items = [upload_photo(member_client, event) for event in (past_concert, live_concert)]
        schedule = {"starts_at": live_concert.starts_at + SECOND, "ends_at": live_concert.ends_at}

        execute_sql(update(Event).filter_by(id=past_concert.id).values(schedule))

        assert list_ids(member_client, "/media") == get_ids(items)

    def test_excludes_other_members_items(self, member, other_member, live_concert):
        share_photo(other_member.client, live_concert)

        assert list_ids(member.client, "/media") == []

    @pytest.mark.parametrize("gallery_filter", ["shared", "videos", "unmatched"])
    def test_filter_lists_only_its_items(self, member_client, live_concert, gallery_filter):
        items = {
            "shared": share_photo(member_client, live_concert),
            "videos": post_media(member_client, build_video(), eventId=live_concert.id).json(),
            "unmatched": upload_photo(member_client),
        }

        ids = list_ids(member_client, "/media", filter=gallery_filter)

        assert ids == [items[gallery_filter]["id"]]

    def test_event_filter_lists_only_that_events_items(
        self, member_client, live_concert, past_concert
    ):
        item = upload_photo(member_client, past_concert)
        upload_photo(member_client, live_concert)
        upload_photo(member_client)

        assert list_ids(member_client, "/media", eventId=str(past_concert.id)) == [item["id"]]

    def test_counts_each_filter(self, member_client, live_concert):
        share_photo(member_client, live_concert)
        upload_photo(member_client)
        post_media(member_client, build_video())

        counts = member_client.get("/media/counts").json()

        assert counts == {"all": 3, "shared": 1, "private": 2, "videos": 1, "unmatched": 2}

    def test_item_of_a_deleted_private_event_is_unmatched(self, member, create_event, call_service):
        event = create_event(status=EventStatus.PRIVATE, created_by=member.id)
        item = post_media(member.client, build_unique_photo(), eventId=event.id).json()

        call_service(delete_private_events, member.id)

        assert list_ids(member.client, "/media", filter="unmatched") == [item["id"]]


class TestPublicGrid:
    def test_lists_the_latest_share_first(self, member_client, guest_client, live_concert, clock):
        items = []
        for _ in range(3):
            clock.advance(seconds=1)
            items.insert(0, share_photo(member_client, live_concert))

        assert list_ids(guest_client, f"/events/{live_concert.id}/media") == get_ids(items)

    def test_has_no_position_and_no_original(self, member_client, guest_client, live_concert):
        share_photo(member_client, live_concert)

        [item] = guest_client.get(f"/events/{live_concert.id}/media").json()["items"]

        assert not {"lat", "lng", "originalUrl"} & set(item)

    def test_excludes_a_blocked_member(self, member, other_member, live_concert):
        share_photo(other_member.client, live_concert)

        member.client.put(f"/me/blocks/{other_member.id}")

        assert list_ids(member.client, f"/events/{live_concert.id}/media") == []

    def test_excludes_a_suspended_member(
        self, member, guest_client, live_concert, call_service, clock
    ):
        share_photo(member.client, live_concert)

        call_service(suspend_user, member.id, clock.now())

        assert list_ids(guest_client, f"/events/{live_concert.id}/media") == []

    def test_pending_event_is_not_found_for_a_guest(self, member, guest_client, create_event):
        event = create_event(status=EventStatus.PENDING, created_by=member.id)

        assert guest_client.get(f"/events/{event.id}/media").status_code == 404


def test_artist_media_lists_the_latest_event_first(
    member_client, guest_client, artist, live_concert, past_concert, clock
):
    items = []
    for event in [past_concert] * 2 + [live_concert] * 3:
        clock.advance(seconds=1)
        items.insert(0, share_photo(member_client, event))

    assert list_ids(guest_client, f"/artists/{artist.id}/media") == get_ids(items)


class TestConcurrentMedia:
    def test_lists_other_members_items_within_a_minute(self, member, other_member, live_concert):
        moment = live_concert.starts_at
        item = upload_photo(member.client, live_concert, moment)
        others = [
            share_photo(other_member.client, live_concert, moment + offset_s * SECOND)
            for offset_s in (-61, -60, 0, 60, 61)
        ]

        assert list_ids(member.client, f"/media/{item['id']}/concurrent") == get_ids(others[1:4])

    def test_excludes_the_same_owners_items(self, member_client, guest_client, live_concert):
        item = share_photo(member_client, live_concert)
        share_photo(member_client, live_concert)

        assert list_ids(guest_client, f"/media/{item['id']}/concurrent") == []

    def test_excludes_private_items(self, member, other_member, live_concert):
        item = upload_photo(member.client, live_concert)
        upload_photo(other_member.client, live_concert)

        assert list_ids(member.client, f"/media/{item['id']}/concurrent") == []

    def test_another_members_private_item_is_not_found(self, member, other_member, live_concert):
        item = upload_photo(other_member.client, live_concert)

        assert member.client.get(f"/media/{item['id']}/concurrent").status_code == 404


class TestSuggestedEvents:
    def test_lists_attended_events_nearest_in_time_first(
        self, member, live_concert, past_concert, upcoming_concert, create_checkin
    ):
        create_checkin(member, live_concert)
        create_checkin(member, past_concert)
        item = upload_photo(member.client, taken_at=past_concert.ends_at)

        ids = list_ids(member.client, f"/media/{item['id']}/suggested-events")

        assert ids == [str(past_concert.id), str(live_concert.id)]

    def test_lists_an_event_in_the_same_city_that_night(
        self, member_client, live_concert, past_concert
    ):
        content = build_unique_photo(past_concert.ends_at, (BERLIN.lat + 0.05, BERLIN.lng))
        item = post_media(member_client, content).json()

        ids = list_ids(member_client, f"/media/{item['id']}/suggested-events")

        assert ids == [str(past_concert.id)]

    def test_excludes_the_items_current_event(self, member, past_concert, create_checkin):
        create_checkin(member, past_concert)
        item = upload_photo(member.client)
        patch_item(member.client, item, eventId=str(past_concert.id))

        assert list_ids(member.client, f"/media/{item['id']}/suggested-events") == []
