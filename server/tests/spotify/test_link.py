from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fake_spotify import create_api_error, get_artist_id
from houselights.accounts.models import User
from houselights.events.models import Artist
from houselights.events.queries import MemberViewer
from houselights.favorites.models import Follow
from houselights.favorites.service import follow_artist
from houselights.spotify.models import SpotifyLink


def test_state_is_not_linked_for_a_new_member(member_client):
    status = member_client.get("/spotify/link").json()

    assert (status["state"], status["clientId"]) == ("not_linked", "fake-client-id")


def test_state_is_unavailable_without_a_client_id(member_client, context):
    context.adapters.spotify = None

    assert member_client.get("/spotify/link").json()["state"] == "unavailable"


def test_link_is_refused_without_a_client_id(member, context, link_spotify):
    context.adapters.spotify = None

    assert link_spotify(member).json()["code"] == "spotify_not_configured"


def test_link_follows_followed_and_top_artists(member, fake_spotify, link_spotify, get_follows):
    fake_spotify.account.followed_artists = ["Juno Park", "Glass Harbour"]
    fake_spotify.account.top_artists = ["Glass Harbour", "The Low Tides"]

    status = link_spotify(member).json()

    assert (status["state"], status["artistCount"]) == ("linked", 3)
    assert get_follows(member) == dict.fromkeys(
        ["Juno Park", "Glass Harbour", "The Low Tides"], "spotify"
    )


def test_link_sets_spotify_linked_on_the_user(linked_member, execute_sql):
    assert execute_sql(select(User.spotify_linked)).scalar_one()


def test_link_reads_every_page_and_skips_null_items(member, fake_spotify, link_spotify):
    fake_spotify.account.followed_artists = [None, *(f"Artist {index}" for index in range(120))]

    assert link_spotify(member).json()["artistCount"] == 120


def test_link_matches_an_artist_by_spotify_id_before_name(
    member, fake_spotify, link_spotify, create_artist, execute_sql
):
    create_artist("Juno Park")
    renamed_artist = create_artist("Juno", spotify_id=get_artist_id("Juno Park"))
    fake_spotify.account.followed_artists = ["Juno Park"]

    link_spotify(member)

    assert execute_sql(select(Follow.artist_id)).scalar_one() == renamed_artist.id


def test_artist_created_by_a_sync_is_not_public(linked_member, execute_sql):
    assert execute_sql(select(Artist.is_public)).scalars().all() == [False, False]


@pytest.mark.parametrize(
    "override", [{"code": "unknown"}, {"codeVerifier": "w" * 43}, {"redirectUri": "other://uri"}]
)
def test_link_with_a_mismatched_authorization_is_refused(member, link_spotify, override):
    response = link_spotify(member, **override)

    assert (response.status_code, response.json()["code"]) == (422, "spotify_authorization_failed")
    assert member.client.get("/spotify/link").json()["state"] == "not_linked"


def test_failed_link_attempts_are_rate_limited(member, link_spotify):
    status_codes = [link_spotify(member, code="unknown").status_code for _ in range(21)]

    assert status_codes == [422] * 20 + [429]


def test_account_outside_the_allowlist_is_not_allowed(member, fake_spotify, link_spotify):
    fake_spotify.account.is_allowlisted = False

    assert link_spotify(member).json()["state"] == "not_allowed"


def test_failed_first_sync_is_repeated_by_the_job(
    member, fake_spotify, link_spotify, run_spotify_job, get_follows
):
    fake_spotify.account.followed_artists = ["Juno Park"]
    fake_spotify.intercept_request = lambda _: create_api_error(502)
    assert link_spotify(member).json()["lastSyncedAt"] is None
    fake_spotify.intercept_request = lambda _: None

    run_spotify_job(after=timedelta(minutes=15))

    assert get_follows(member) == {"Juno Park": "spotify"}


def test_refresh_token_is_encrypted_at_rest(linked_member, fake_spotify, execute_sql):
    [refresh_token] = fake_spotify.refresh_tokens

    stored_token = execute_sql(select(SpotifyLink.encrypted_refresh_token)).scalar_one()

    assert refresh_token.encode() not in stored_token


def test_unlink_removes_spotify_follows_and_keeps_manual_ones(
    member, live_concert, artist, fake_spotify, link_spotify, get_follows, call_service, clock
):
    call_service(follow_artist, MemberViewer(member.id), artist.id, clock.now())
    fake_spotify.account.followed_artists = [artist.name, "Juno Park"]
    link_spotify(member)

    member.client.delete("/spotify/link")

    assert get_follows(member) == {artist.name: "manual"}


def test_unlink_deletes_the_token(linked_member, execute_sql):
    linked_member.client.delete("/spotify/link")

    assert execute_sql(select(SpotifyLink)).all() == []
    assert not execute_sql(select(User.spotify_linked)).scalar_one()
