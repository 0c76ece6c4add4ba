from datetime import timedelta

from fastapi import APIRouter

from houselights.accounts.dependencies import CurrentUser
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import RateLimitedError, document_errors
from houselights.core.rate_limits import RateLimit, enforce_rate_limit
from houselights.spotify import service
from houselights.spotify.errors import (
    SpotifyAuthorizationFailedError,
    SpotifyNotConfiguredError,
    SpotifyUnreachableError,
)
from houselights.spotify.schemas import SpotifyLinkRequest, SpotifyLinkStatus

LINK_RATE_LIMIT = RateLimit("spotify_link", max_hits=20, window=timedelta(hours=1))

router = APIRouter(tags=["spotify"])


@router.get("/spotify/link")
async def get_spotify_link(
    user: CurrentUser, db_session: DatabaseSession, context: Context
) -> SpotifyLinkStatus:
    return await service.get_link_status(db_session, context.adapters.spotify, user.id)


@router.post(
    "/spotify/link",
    responses=document_errors(
        SpotifyNotConfiguredError,
        SpotifyAuthorizationFailedError,
        SpotifyUnreachableError,
        RateLimitedError,
    ),
)
async def link_spotify(
    body: SpotifyLinkRequest,
    user: CurrentUser,
    db_session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> SpotifyLinkStatus:
    """Exchange a PKCE authorization code and run the first sync."""
    await enforce_rate_limit(db_session, LINK_RATE_LIMIT, user.id, now)
    # Counts a failed attempt too, and returns the connection to the pool while Spotify responds.
    await db_session.commit()
    await service.create_link(context, user.id, body)
    return await service.get_link_status(db_session, context.adapters.spotify, user.id)


@router.delete("/spotify/link", status_code=204)
async def unlink_spotify(user: CurrentUser, db_session: DatabaseSession, now: CurrentTime) -> None:
    await service.delete_link(db_session, user.id, now)
