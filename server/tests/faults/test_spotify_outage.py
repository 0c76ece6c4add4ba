"""The real Spotify client, with a transport that refuses every connection to the fake."""

from contextlib import contextmanager

import httpx
import pytest

from dev.fake_spotify import CLIENT_ID
from houselights.adapters.spotify import SpotifyClient
from houselights.spotify.service import RETRY_DELAY


def refuse_connection(request):
    raise httpx.ConnectError("Connection refused", request=request)


@pytest.fixture
def stop_spotify(context, monkeypatch):
    @contextmanager
    def stop():
        client = SpotifyClient(CLIENT_ID, httpx.MockTransport(refuse_connection))
        with monkeypatch.context() as patch:
            patch.setattr(context.adapters, "spotify", client)
            yield

    return stop


@pytest.fixture
def linked_client(member, fake_spotify, link_spotify):
    fake_spotify.account.followed_artists = ["Juno Park"]
    link_spotify(member).raise_for_status()
    return member.client


def list_followed_names(client):
    artists = client.get("/me/followed-artists").raise_for_status().json()["items"]
    return sorted(artist["name"] for artist in artists)


def test_linking_gives_a_retryable_error(member, link_spotify, stop_spotify):
    with stop_spotify():
        response = link_spotify(member)

    assert (response.status_code, response.json()["code"]) == (503, "spotify_unreachable")


def test_failed_sync_keeps_the_follows(linked_client, stop_spotify, run_spotify_job):
    with stop_spotify():
        run_spotify_job()

    assert list_followed_names(linked_client) == ["Juno Park"]


def test_sync_resumes_after_the_outage(linked_client, fake_spotify, stop_spotify, run_spotify_job):
    fake_spotify.account.followed_artists.append("Glass Harbour")
    with stop_spotify():
        for _ in range(3):
            run_spotify_job()

    run_spotify_job(after=RETRY_DELAY)

    assert list_followed_names(linked_client) == ["Glass Harbour", "Juno Park"]
