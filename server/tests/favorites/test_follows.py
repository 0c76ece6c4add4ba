from uuid import uuid4

import pytest
from sqlalchemy import select

from houselights.events.artist_service import find_or_create_spotify_artists
from houselights.events.models import EventStatus
from houselights.favorites import service
from houselights.favorites.models import Follow, FollowSource


@pytest.fixture
def public_artist(artist, live_concert):
    return artist


@pytest.fixture
def get_follows(execute_sql):
    return lambda: dict(execute_sql(select(Follow.artist_id, Follow.source)).all())


@pytest.fixture
def sync_follows(call_service, member, clock):
    return lambda artist_ids: call_service(
        service.replace_spotify_follows, member.id, artist_ids, clock.now()
    )


def test_following_twice_stores_one_manual_follow(member_client, public_artist, get_follows):
    member_client.put(f"/artists/{public_artist.id}/follow")

    response = member_client.put(f"/artists/{public_artist.id}/follow")

    assert response.status_code == 204
    assert get_follows() == {public_artist.id: FollowSource.MANUAL}


def test_guest_cannot_follow(guest_client, public_artist):
    assert guest_client.put(f"/artists/{public_artist.id}/follow").status_code == 401


def test_following_an_unknown_artist_is_not_found(member_client):
    assert member_client.put(f"/artists/{uuid4()}/follow").status_code == 404


def test_artist_of_another_members_private_event_cannot_be_followed(
    member_client, other_member, artist, create_event
):
    create_event(artists=[artist], status=EventStatus.PRIVATE, created_by=other_member.id)

    assert member_client.put(f"/artists/{artist.id}/follow").status_code == 404


def test_unfollow_removes_the_follow(member_client, public_artist, get_follows):
    member_client.put(f"/artists/{public_artist.id}/follow")

    member_client.delete(f"/artists/{public_artist.id}/follow")

    assert get_follows() == {}


def test_sync_replaces_spotify_follows(create_artist, sync_follows, get_follows):
    kept, dropped, added = create_artist("A"), create_artist("B"), create_artist("C")
    sync_follows([kept.id, dropped.id])

    sync_follows([kept.id, added.id])

    assert get_follows() == {kept.id: FollowSource.SPOTIFY, added.id: FollowSource.SPOTIFY}


def test_manual_follow_of_a_spotify_artist_survives_unlinking(
    member_client, artist, sync_follows, get_follows
):
    sync_follows([artist.id])
    member_client.put(f"/artists/{artist.id}/follow")

    sync_follows([])

    assert get_follows() == {artist.id: FollowSource.MANUAL}


def test_sync_does_not_restore_an_unfollowed_artist(
    member_client, artist, sync_follows, get_follows
):
    sync_follows([artist.id])
    member_client.delete(f"/artists/{artist.id}/follow")

    sync_follows([artist.id])

    assert get_follows() == {}


def test_spotify_artist_is_matched_by_normalised_name(public_artist, call_service):
    artist_ids = call_service(find_or_create_spotify_artists, {"id1": "VELVET STATIC"})

    assert artist_ids == [public_artist.id]


def test_spotify_namesakes_stay_separate_artists(public_artist, call_service):
    names = {"id1": "Velvet Static", "id2": "Velvet Static"}

    assert len(set(call_service(find_or_create_spotify_artists, names))) == 2
