import asyncio

import httpx
import pytest

from houselights.adapters.spotify import SpotifyClient, SpotifyError, SpotifyRateLimitError


def fetch_artists(handle_request):
    client = SpotifyClient("client-id", httpx.MockTransport(handle_request))
    return asyncio.run(client.fetch_artists("access-token"))


def test_timeout_raises_spotify_error():
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out", request=request)

    with pytest.raises(SpotifyError, match="ReadTimeout"):
        fetch_artists(raise_timeout)


def test_429_without_retry_after_uses_the_default_delay():
    with pytest.raises(SpotifyRateLimitError) as error:
        fetch_artists(lambda _: httpx.Response(429))

    assert error.value.retry_after_s == 30


def test_endless_paging_is_stopped():
    page = {"items": [{"id": "1", "name": "A"}], "next": "x", "total": 1, "cursors": {"after": "1"}}

    with pytest.raises(SpotifyError, match="MAX_PAGE_COUNT"):
        fetch_artists(lambda _: httpx.Response(200, json={"artists": page}))


def test_error_for_an_invalid_token_response_omits_the_body():
    transport = httpx.MockTransport(lambda _: httpx.Response(200, json={"access_token": "secret"}))

    with pytest.raises(SpotifyError) as error:
        asyncio.run(SpotifyClient("client-id", transport).exchange_code("code", "verifier", "uri"))

    assert "secret" not in str(error.value)
