from datetime import timedelta

import pytest
from fastapi.responses import JSONResponse, PlainTextResponse
from sqlalchemy import select, update

from dev.fake_spotify import create_api_error
from houselights.events.models import Artist
from houselights.events.queries import MemberViewer
from houselights.favorites.service import unfollow_artist
from houselights.spotify import service
from houselights.spotify.models import SpotifyLink

INITIAL_FOLLOWS = {"Juno Park": "spotify", "Glass Harbour": "spotify"}


def get_state(member):
    return member.client.get("/spotify/link").json()["state"]


def test_sync_is_not_due_before_24_hours(linked_member, fake_spotify, run_spotify_job):
    run_spotify_job(after=timedelta(hours=23, minutes=59))

    assert fake_spotify.request_paths == []


def test_sync_adds_and_removes_spotify_follows(
    linked_member, fake_spotify, run_spotify_job, get_follows
):
    fake_spotify.account.followed_artists = ["Juno Park", "The Low Tides"]

    run_spotify_job()

    assert set(get_follows(linked_member)) == {"Juno Park", "The Low Tides"}


def test_unfollowed_artist_is_not_added_again(
    linked_member, run_spotify_job, get_follows, call_service, execute_sql
):
    artist_id = execute_sql(select(Artist.id).where(Artist.name == "Juno Park")).scalar_one()
    call_service(unfollow_artist, MemberViewer(linked_member.id), artist_id)

    run_spotify_job()

    assert set(get_follows(linked_member)) == {"Glass Harbour"}


@pytest.mark.parametrize(
    "failure",
    [
        create_api_error(502),
        create_api_error(429, {"Retry-After": "60"}),
        create_api_error(403),
        create_api_error(401),
        PlainTextResponse("<html>"),
    ],
    ids=["502", "429", "403", "401", "malformed"],
)
def test_failure_on_a_later_page_changes_no_follow(
    linked_member, fake_spotify, run_spotify_job, get_follows, failure
):
    fake_spotify.account.followed_artists = [f"Artist {index}" for index in range(60)]
    fake_spotify.intercept_request = lambda request: (
        failure if "after" in request.query_params else None
    )

    run_spotify_job()

    assert fake_spotify.request_paths.count("/v1/me/following") >= 2
    assert get_follows(linked_member) == INITIAL_FOLLOWS


def test_spurious_empty_list_changes_no_follow(
    linked_member, fake_spotify, run_spotify_job, get_follows
):
    empty_response = JSONResponse({"artists": {"items": [], "next": None, "total": 2}})
    fake_spotify.intercept_request = lambda request: (
        empty_response if request.url.path == "/v1/me/following" else None
    )

    run_spotify_job()

    assert get_follows(linked_member) == INITIAL_FOLLOWS


@pytest.mark.parametrize("rotates_refresh_tokens", [True, False])
def test_refresh_token_stays_usable_over_several_syncs(
    linked_member, fake_spotify, run_spotify_job, rotates_refresh_tokens
):
    fake_spotify.rotates_refresh_tokens = rotates_refresh_tokens

    run_spotify_job()
    run_spotify_job()

    assert fake_spotify.request_paths.count("/v1/me/following") == 2
    assert get_state(linked_member) == "linked"


def test_rotated_token_survives_a_failed_sync(linked_member, fake_spotify, run_spotify_job):
    fake_spotify.intercept_request = lambda _: create_api_error(502)
    run_spotify_job()
    fake_spotify.intercept_request = lambda _: None

    run_spotify_job()

    assert get_state(linked_member) == "linked"


def test_single_401_is_retried_with_a_new_token(
    linked_member, fake_spotify, run_spotify_job, get_follows
):
    fake_spotify.account.followed_artists = ["The Low Tides"]
    responses = iter([create_api_error(401)])
    fake_spotify.intercept_request = lambda _: next(responses, None)

    run_spotify_job()

    assert set(get_follows(linked_member)) == {"The Low Tides"}


def test_second_401_needs_reconnecting(linked_member, fake_spotify, run_spotify_job):
    fake_spotify.intercept_request = lambda _: create_api_error(401)

    run_spotify_job()

    assert get_state(linked_member) == "needs_reconnecting"


def test_invalid_grant_keeps_follows_and_is_not_retried(
    linked_member, fake_spotify, run_spotify_job, get_follows
):
    fake_spotify.refresh_tokens.clear()

    run_spotify_job()
    run_spotify_job()

    assert fake_spotify.request_paths == ["/api/token"]
    assert get_state(linked_member) == "needs_reconnecting"
    assert get_follows(linked_member) == INITIAL_FOLLOWS


def test_linking_again_ends_needs_reconnecting(
    linked_member, fake_spotify, run_spotify_job, link_spotify
):
    fake_spotify.refresh_tokens.clear()
    run_spotify_job()

    assert link_spotify(linked_member).json()["state"] == "linked"


def test_undecryptable_token_needs_reconnecting(linked_member, run_spotify_job, execute_sql):
    execute_sql(update(SpotifyLink).values(encrypted_refresh_token=b"from another key"))

    run_spotify_job()

    assert get_state(linked_member) == "needs_reconnecting"


def test_link_recovers_once_the_account_is_allowlisted(
    linked_member, fake_spotify, run_spotify_job
):
    fake_spotify.account.is_allowlisted = False
    run_spotify_job()
    assert get_state(linked_member) == "not_allowed"
    fake_spotify.account.is_allowlisted = True

    run_spotify_job()

    assert get_state(linked_member) == "linked"


def test_429_pauses_every_link_until_retry_after(
    linked_member, other_member, link_spotify, fake_spotify, run_spotify_job
):
    link_spotify(other_member)
    fake_spotify.request_paths.clear()
    fake_spotify.intercept_request = lambda _: create_api_error(429, {"Retry-After": "3600"})
    run_spotify_job()
    fake_spotify.intercept_request = lambda _: None

    run_spotify_job(after=timedelta(seconds=3599))
    assert fake_spotify.request_paths.count("/v1/me/following") == 1

    run_spotify_job(after=timedelta(seconds=1))
    assert fake_spotify.request_paths.count("/v1/me/following") == 3


def test_unlink_during_a_sync_leaves_no_follow(
    linked_member, context, clock, run_spotify_job, get_follows, monkeypatch
):
    fetch_artists = context.adapters.spotify.fetch_artists

    async def unlink_and_fetch_artists(access_token):
        async with context.database.transaction() as db_session:
            await service.delete_link(db_session, linked_member.id, clock.now())
        return await fetch_artists(access_token)

    monkeypatch.setattr(context.adapters.spotify, "fetch_artists", unlink_and_fetch_artists)

    run_spotify_job()

    assert get_follows(linked_member) == {}
