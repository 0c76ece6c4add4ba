from uuid import UUID

import pytest
from sqlalchemy import select

from houselights.accounts.service import suspend_user
from houselights.events.models import Artist, Event
from houselights.media import service
from tests.factories.media_files import build_video
from tests.factories.media_items import patch_item, post_media, share_item, share_photo


@pytest.fixture
def get_cover_id(execute_sql):
    def get(row: Artist | Event):
        model = type(row)
        return execute_sql(select(model.cover_media_id).filter_by(id=row.id)).scalar_one()

    return get


def test_first_shared_photo_is_the_cover_of_the_event_and_its_headliner(
    member_client, live_concert, artist, clock, get_cover_id
):
    first_item = share_photo(member_client, live_concert)
    clock.advance(seconds=1)
    share_photo(member_client, live_concert)

    assert get_cover_id(live_concert) == get_cover_id(artist) == UUID(first_item["id"])


def test_unsharing_the_cover_promotes_the_next_photo(
    member_client, live_concert, artist, clock, get_cover_id
):
    first_item = share_photo(member_client, live_concert)
    clock.advance(seconds=1)
    second_item = share_photo(member_client, live_concert)

    patch_item(member_client, first_item, visibility="private")

    assert get_cover_id(live_concert) == get_cover_id(artist) == UUID(second_item["id"])


def test_deleting_the_only_photo_clears_the_covers(
    member_client, live_concert, artist, get_cover_id
):
    item = share_photo(member_client, live_concert)

    member_client.delete(f"/media/{item['id']}")

    assert (get_cover_id(live_concert), get_cover_id(artist)) == (None, None)


def test_video_is_not_a_cover(member_client, live_concert, get_cover_id):
    item = post_media(member_client, build_video(), eventId=live_concert.id).json()

    share_item(member_client, item)

    assert get_cover_id(live_concert) is None


def test_support_act_gets_no_cover(member_client, create_event, create_artist, get_cover_id):
    support_act = create_artist("Juno Park")

    share_photo(member_client, create_event(artists=[create_artist(), support_act]))

    assert get_cover_id(support_act) is None


def test_suspended_members_photo_is_no_longer_a_cover(
    member, live_concert, call_service, clock, get_cover_id
):
    share_photo(member.client, live_concert)
    call_service(suspend_user, member.id, clock.now())

    call_service(service.refresh_user_covers, member.id)

    assert get_cover_id(live_concert) is None


def test_merge_moves_the_cover_to_the_surviving_event(
    member_client, live_concert, past_concert, redirect_event, call_service, get_cover_id
):
    item = share_photo(member_client, past_concert)
    redirect_event(past_concert, live_concert)

    call_service(service.move_event_rows, past_concert.id, live_concert.id)

    assert get_cover_id(live_concert) == UUID(item["id"])
