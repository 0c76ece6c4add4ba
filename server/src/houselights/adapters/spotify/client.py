from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from houselights.adapters.spotify.errors import (
    SpotifyError,
    SpotifyForbiddenError,
    SpotifyInvalidGrantError,
    SpotifyRateLimitError,
    SpotifyUnauthorizedError,
)
from houselights.adapters.spotify.responses import (
    ArtistPage,
    FollowedArtistsResponse,
    RefreshResponse,
    SpotifyArtist,
    SpotifyTokens,
    TokenErrorResponse,
)

TOKEN_URL = "https://accounts.spotify.com/api/token"
API_URL = "https://api.spotify.com/v1"
REQUEST_TIMEOUT_S = 5
PAGE_SIZE = 50
MAX_PAGE_COUNT = 400
DEFAULT_RETRY_AFTER_S = 30

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


class SpotifyClient:
    """Client for the authorization code flow with PKCE and the two artist endpoints.

    It never retries. Every failure raises SpotifyError or one of its subclasses.
    """

    def __init__(self, client_id: str, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self.client_id = client_id
        self._transport = transport

    async def exchange_code(
        self, code: str, code_verifier: str, redirect_uri: str
    ) -> SpotifyTokens:
        response = await self._request_tokens(
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
            redirect_uri=redirect_uri,
        )
        return _parse_response(response, SpotifyTokens)

    async def refresh_tokens(self, refresh_token: str) -> SpotifyTokens:
        """Return a new access token, and the rotated refresh token if Spotify issued one."""
        response = await self._request_tokens(
            grant_type="refresh_token", refresh_token=refresh_token
        )
        body = _parse_response(response, RefreshResponse)
        return SpotifyTokens(
            access_token=body.access_token, refresh_token=body.refresh_token or refresh_token
        )

    async def fetch_artists(self, access_token: str) -> list[SpotifyArtist]:
        """Return all followed artists and the first page of top artists, without duplicates."""
        headers = {"Authorization": f"Bearer {access_token}"}
        async with self._create_http_client(headers) as http_client:
            followed_artists = await _fetch_followed_artists(http_client)
            top_artists = await _fetch_top_artists(http_client)
        artists_by_id = {artist.id: artist for artist in [*followed_artists, *top_artists]}
        return list(artists_by_id.values())

    async def _request_tokens(self, **form: str) -> httpx.Response:
        async with self._create_http_client(headers={}) as http_client:
            request = http_client.build_request(
                "POST", TOKEN_URL, data={**form, "client_id": self.client_id}
            )
            response = await _send_request(http_client, request)
        if response.status_code == httpx.codes.BAD_REQUEST:
            error_code = _parse_body(response, TokenErrorResponse).error
            if error_code == "invalid_grant":
                raise SpotifyInvalidGrantError(f"Spotify rejected grant_type={form['grant_type']}")
            raise SpotifyError(f"Spotify's token endpoint returned error={error_code}")
        return response

    def _create_http_client(self, headers: dict[str, str]) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            headers=headers, timeout=REQUEST_TIMEOUT_S, transport=self._transport
        )


async def _fetch_followed_artists(http_client: httpx.AsyncClient) -> list[SpotifyArtist]:
    artists: list[SpotifyArtist] = []
    params = {"type": "artist", "limit": str(PAGE_SIZE)}
    for _ in range(MAX_PAGE_COUNT):
        request = http_client.build_request("GET", f"{API_URL}/me/following", params=params)
        response = await _send_request(http_client, request)
        page = _parse_response(response, FollowedArtistsResponse).artists
        if not artists:
            _check_first_page(page)
        artists.extend(artist for artist in page.items if artist is not None)
        if page.next is None:
            return artists
        if page.cursors is None or page.cursors.after is None:
            raise SpotifyError("Spotify returned a page with `next` but without `cursors.after`")
        params["after"] = page.cursors.after
    raise SpotifyError(f"Followed artists did not end within MAX_PAGE_COUNT={MAX_PAGE_COUNT}")


async def _fetch_top_artists(http_client: httpx.AsyncClient) -> list[SpotifyArtist]:
    request = http_client.build_request(
        "GET", f"{API_URL}/me/top/artists", params={"limit": PAGE_SIZE}
    )
    page = _parse_response(await _send_request(http_client, request), ArtistPage)
    _check_first_page(page)
    return [artist for artist in page.items if artist is not None]


def _check_first_page(page: ArtistPage) -> None:
    """Reject the spurious empty list that Spotify can return with HTTP 200."""
    if page.total > 0 and not page.items:
        raise SpotifyError(f"Spotify returned an empty first page with total={page.total}")


async def _send_request(http_client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    try:
        return await http_client.send(request)
    except httpx.RequestError as error:
        raise SpotifyError(f"{request.method} {request.url.path} failed: {error!r}") from error


def _parse_response(response: httpx.Response, model: type[ResponseModel]) -> ResponseModel:
    description = f"{response.url.path} returned HTTP {response.status_code}"
    match response.status_code:
        case httpx.codes.OK:
            return _parse_body(response, model)
        case httpx.codes.UNAUTHORIZED:
            raise SpotifyUnauthorizedError(description)
        case httpx.codes.FORBIDDEN:
            raise SpotifyForbiddenError(description)
        case httpx.codes.TOO_MANY_REQUESTS:
            retry_after = response.headers.get("Retry-After", "")
            raise SpotifyRateLimitError(
                int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_S
            )
        case _:
            raise SpotifyError(description)


def _parse_body(response: httpx.Response, model: type[ResponseModel]) -> ResponseModel:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the body, which can contain tokens.
        raise SpotifyError(f"{response.url.path} returned an invalid {model.__name__}") from None
