"""An in-process fake of Spotify's accounts service and Web API, in their HTTP format.

It follows Spotify's public documentation and has never been compared with the live service.
"""

import base64
import hashlib
import secrets
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Annotated, Any, Literal

import httpx
from fastapi import FastAPI, Form, Query, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse, RedirectResponse

from houselights.adapters.spotify import SpotifyClient

CLIENT_ID = "fake-client-id"
SCOPE = "user-follow-read user-top-read"

PageLimit = Annotated[int, Query(ge=1, le=50)]
FormField = Annotated[str, Form()]


@dataclass
class FakeSpotifyAccount:
    """The account that approves every authorization. Artists are names; None is a null item."""

    followed_artists: list[str | None] = field(default_factory=list)
    top_artists: list[str | None] = field(default_factory=list)
    is_allowlisted: bool = True


@dataclass(frozen=True)
class Authorization:
    code_challenge: str
    redirect_uri: str


DEMO_ACCOUNT = FakeSpotifyAccount(followed_artists=["Velvet Static", "Northern Arcade"])


def get_artist_id(name: str) -> str:
    return hashlib.sha256(name.encode()).hexdigest()[:22]


def create_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def create_api_error(status_code: int, headers: dict[str, str] | None = None) -> Response:
    message = httpx.codes.get_reason_phrase(status_code)
    return JSONResponse(
        {"error": {"status": status_code, "message": message}}, status_code, headers
    )


class FakeSpotify:
    def __init__(self, account: FakeSpotifyAccount | None = None) -> None:
        self.account = account or FakeSpotifyAccount()
        self.rotates_refresh_tokens = True
        self.access_tokens: set[str] = set()
        self.refresh_tokens: set[str] = set()
        self.request_paths: list[str] = []
        # Called for each Web API request. A response that it returns replaces the normal one.
        self.intercept_request: Callable[[Request], Response | None] = lambda _: None
        self._authorizations: dict[str, Authorization] = {}

        self.application = FastAPI(openapi_url=None)
        self.application.get("/authorize")(self._authorize)
        self.application.get("/callback")(self._show_callback)
        self.application.post("/api/token")(self._issue_tokens)
        self.application.get("/v1/me/following")(self._list_followed_artists)
        self.application.get("/v1/me/top/artists")(self._list_top_artists)

    def create_client(self) -> SpotifyClient:
        """Return the production client, with its requests routed to this fake."""
        return SpotifyClient(CLIENT_ID, httpx.ASGITransport(self.application))

    def issue_code(self, code_challenge: str, redirect_uri: str) -> str:
        code = secrets.token_urlsafe()
        self._authorizations[code] = Authorization(code_challenge, redirect_uri)
        return code

    async def _authorize(
        self,
        response_type: Literal["code"],
        code_challenge_method: Literal["S256"],
        code_challenge: str,
        redirect_uri: str,
    ) -> Response:
        code = self.issue_code(code_challenge, redirect_uri)
        return RedirectResponse(str(httpx.URL(redirect_uri, params={"code": code})))

    async def _show_callback(self, code: str) -> Response:
        """The preview's redirect URI, because a browser cannot open the app's URL scheme."""
        return JSONResponse({"code": code})

    async def _issue_tokens(
        self,
        request: Request,
        grant_type: Annotated[Literal["authorization_code", "refresh_token"], Form()],
        client_id: FormField,
        code: FormField = "",
        code_verifier: FormField = "",
        redirect_uri: FormField = "",
        refresh_token: FormField = "",
    ) -> Response:
        self.request_paths.append(request.url.path)
        if client_id != CLIENT_ID:
            return JSONResponse({"error": "invalid_client"}, 400)

        if grant_type == "authorization_code":
            expected = Authorization(create_code_challenge(code_verifier), redirect_uri)
            if self._authorizations.pop(code, None) != expected:
                return _create_invalid_grant_error("Invalid authorization code")
            return self._create_token_response(includes_refresh_token=True)

        if refresh_token not in self.refresh_tokens:
            return _create_invalid_grant_error("Refresh token revoked")
        if self.rotates_refresh_tokens:
            self.refresh_tokens.remove(refresh_token)
        return self._create_token_response(includes_refresh_token=self.rotates_refresh_tokens)

    def _create_token_response(self, *, includes_refresh_token: bool) -> Response:
        tokens = {"access_token": secrets.token_urlsafe()}
        self.access_tokens.add(tokens["access_token"])
        if includes_refresh_token:
            tokens["refresh_token"] = secrets.token_urlsafe()
            self.refresh_tokens.add(tokens["refresh_token"])
        return JSONResponse({**tokens, "token_type": "Bearer", "scope": SCOPE, "expires_in": 3600})

    async def _list_followed_artists(
        self,
        request: Request,
        item_type: Annotated[Literal["artist"], Query(alias="type")],
        limit: PageLimit = 20,
        after: str | None = None,
    ) -> Response:
        if error_response := self._check_request(request):
            return error_response

        artists = [_serialize_artist(name) for name in self.account.followed_artists]
        artist_ids = [artist and artist["id"] for artist in artists]
        start_index = 0 if after is None else artist_ids.index(after) + 1
        end_index = start_index + limit
        cursor = artist_ids[end_index - 1] if end_index < len(artists) else None
        page = {
            "href": str(request.url),
            "limit": limit,
            "next": cursor and str(request.url.include_query_params(after=cursor)),
            "cursors": {"after": cursor},
            "total": len(artists),
            "items": artists[start_index:end_index],
        }
        return JSONResponse({"artists": page})

    async def _list_top_artists(self, request: Request, limit: PageLimit = 20) -> Response:
        if error_response := self._check_request(request):
            return error_response

        artists = [_serialize_artist(name) for name in self.account.top_artists]
        next_url = str(request.url.include_query_params(offset=limit))
        page = {
            "href": str(request.url),
            "limit": limit,
            "next": next_url if limit < len(artists) else None,
            "offset": 0,
            "previous": None,
            "total": len(artists),
            "items": artists[:limit],
        }
        return JSONResponse(page)

    def _check_request(self, request: Request) -> Response | None:
        self.request_paths.append(request.url.path)
        if intercepted_response := self.intercept_request(request):
            return intercepted_response
        access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if access_token not in self.access_tokens:
            return create_api_error(401)
        if not self.account.is_allowlisted:
            return PlainTextResponse("Check settings, the user may not be registered.", 403)
        return None


def _create_invalid_grant_error(description: str) -> Response:
    return JSONResponse({"error": "invalid_grant", "error_description": description}, 400)


def _serialize_artist(name: str | None) -> dict[str, Any] | None:
    if name is None:
        return None
    artist_id = get_artist_id(name)
    return {
        "id": artist_id,
        "name": name,
        "type": "artist",
        "uri": f"spotify:artist:{artist_id}",
        "href": f"https://api.spotify.com/v1/artists/{artist_id}",
        "external_urls": {"spotify": f"https://open.spotify.com/artist/{artist_id}"},
        "images": [],
    }
