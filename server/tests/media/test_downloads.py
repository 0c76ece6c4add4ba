import io
from uuid import uuid4

import av
import pytest
from PIL import Image

from houselights.accounts.service import suspend_user
from tests.factories.media_files import build_video
from tests.factories.media_items import (
    build_event_photo,
    patch_item,
    post_media,
    share_item,
    share_photo,
    upload_photo,
)


@pytest.fixture
def shared_photo(member_client, live_concert):
    return share_photo(member_client, live_concert)


@pytest.fixture
def shared_video(member_client, live_concert):
    venue = live_concert.venue
    content = build_video(taken_at=live_concert.starts_at, position=(venue.lat, venue.lng))
    return share_item(member_client, post_media(member_client, content).json())


def test_owner_downloads_the_unchanged_original(member_client, live_concert):
    content = build_event_photo(live_concert)
    item = post_media(member_client, content).json()

    response = member_client.get(item["originalUrl"])

    assert (response.content, response.headers["Content-Type"]) == (content, "image/jpeg")


def test_nobody_else_downloads_the_original_of_a_shared_item(
    shared_photo, guest_client, other_member, moderator_client
):
    clients = [guest_client, other_member.client, moderator_client]

    assert {client.get(shared_photo["originalUrl"]).status_code for client in clients} == {404}


def test_nobody_else_downloads_a_private_item(
    member_client, guest_client, other_member, moderator_client
):
    item = upload_photo(member_client)
    clients = [guest_client, other_member.client, moderator_client]

    assert {client.get(item["thumbnailUrl"]).status_code for client in clients} == {404}


def test_private_and_missing_items_give_the_same_response(member_client, guest_client):
    item = upload_photo(member_client)

    missing_response = guest_client.get(f"/media/{uuid4()}/display")

    assert guest_client.get(item["url"]).json() == missing_response.json()


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_shared_photo_has_no_exif(shared_photo, guest_client, url_field):
    image = Image.open(io.BytesIO(guest_client.get(shared_photo[url_field]).content))

    assert dict(image.getexif()) == {}


def test_shared_video_has_no_position_or_capture_time(shared_video, guest_client):
    content = guest_client.get(shared_video["videoUrl"]).content

    with av.open(io.BytesIO(content)) as container:
        assert not {"location", "creation_time"} & set(container.metadata)


def test_photo_has_no_video_rendition(shared_photo, guest_client):
    assert guest_client.get(f"/media/{shared_photo['id']}/video").status_code == 404


def test_url_is_not_found_after_unsharing(shared_photo, member_client, guest_client):
    patch_item(member_client, shared_photo, visibility="private")

    assert guest_client.get(shared_photo["url"]).status_code == 404


def test_url_is_not_found_after_deleting(shared_photo, member_client, guest_client):
    member_client.delete(f"/media/{shared_photo['id']}")

    assert guest_client.get(shared_photo["url"]).status_code == 404


def test_url_is_not_found_after_the_owner_is_suspended(
    shared_photo, member, guest_client, call_service, clock
):
    call_service(suspend_user, member.id, clock.now())

    assert guest_client.get(shared_photo["url"]).status_code == 404


def test_current_cached_copy_is_not_sent_again(shared_photo, guest_client):
    headers = {"If-None-Match": guest_client.get(shared_photo["url"]).headers["ETag"]}

    assert guest_client.get(shared_photo["url"], headers=headers).status_code == 304


def test_cached_copy_is_not_confirmed_after_unsharing(shared_photo, member_client, guest_client):
    headers = {"If-None-Match": guest_client.get(shared_photo["url"]).headers["ETag"]}
    patch_item(member_client, shared_photo, visibility="private")

    assert guest_client.get(shared_photo["url"], headers=headers).status_code == 404


@pytest.mark.parametrize(
    ("range_header", "expected_slice"),
    [
        ("bytes=0-1", slice(0, 2)),
        ("bytes=100-", slice(100, None)),
        ("bytes=-50", slice(-50, None)),
        ("bytes=10-99999999", slice(10, None)),
    ],
)
def test_range_request_returns_the_named_bytes(
    shared_video, guest_client, range_header, expected_slice
):
    content = guest_client.get(shared_video["videoUrl"]).content
    offsets = range(len(content))[expected_slice]

    response = guest_client.get(shared_video["videoUrl"], headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, content[expected_slice])
    assert response.headers["Content-Range"] == f"bytes {offsets[0]}-{offsets[-1]}/{len(content)}"


@pytest.mark.parametrize("range_header", ["bytes=99999999-", "bytes=-0", "bytes=5-2"])
def test_empty_range_is_refused(shared_video, guest_client, range_header):
    response = guest_client.get(shared_video["videoUrl"], headers={"Range": range_header})

    assert response.status_code == 416


@pytest.mark.parametrize("range_header", ["bytes=0-1,5-6", "frames=1-2", "bytes=-"])
def test_unsupported_range_returns_the_whole_file(shared_video, guest_client, range_header):
    response = guest_client.get(shared_video["videoUrl"], headers={"Range": range_header})

    assert response.status_code == 200
