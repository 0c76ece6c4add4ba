"""Copies a member's Spotify artists to their follows.

Each step commits on its own, because a rotated refresh token must survive a later failure.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import service as accounts_service
from houselights.adapters.spotify import (
    SpotifyArtist,
    SpotifyClient,
    SpotifyError,
    SpotifyForbiddenError,
    SpotifyInvalidGrantError,
    SpotifyRateLimitError,
    SpotifyUnauthorizedError,
)
from houselights.context import AppContext
from houselights.events import artist_service
from houselights.favorites import service as favorites_service
from houselights.spotify.encryption import create_token_cipher
from houselights.spotify.models import SpotifyLink, SpotifyLinkState

SYNC_INTERVAL = timedelta(hours=24)

logger = structlog.get_logger()


class MissingRefreshTokenError(Exception):
    """The link was deleted or lost its refresh token after the sync had started."""


async def sync_link(
    context: AppContext, client: SpotifyClient, link: SpotifyLink, access_token: str | None = None
) -> None:
    """Fetch every page, then replace the member's Spotify follows. A failure changes no follow.

    A transient failure leaves `next_sync_at` at the retry time that the caller has set.
    """
    try:
        artists = await _fetch_artists(context, client, link.id, access_token)
    except (
        InvalidToken,
        MissingRefreshTokenError,
        SpotifyInvalidGrantError,
        SpotifyUnauthorizedError,
    ):
        await _record_refusal(context, link, SpotifyLinkState.NEEDS_RECONNECTING)
    except SpotifyForbiddenError:
        await _record_refusal(context, link, SpotifyLinkState.NOT_ALLOWED)
    except SpotifyRateLimitError as error:
        logger.warning("spotify_rate_limited", retry_after_s=error.retry_after_s)
        await _postpone_all_syncs(context, timedelta(seconds=error.retry_after_s))
    except SpotifyError as error:
        logger.warning("spotify_sync_failed", link_id=str(link.id), error=str(error))
    else:
        await _apply_artists(context, link, artists)


async def _fetch_artists(
    context: AppContext, client: SpotifyClient, link_id: UUID, access_token: str | None
) -> list[SpotifyArtist]:
    access_token = access_token or await _refresh_access_token(context, client, link_id)
    try:
        return await client.fetch_artists(access_token)
    except SpotifyUnauthorizedError:
        return await client.fetch_artists(await _refresh_access_token(context, client, link_id))


async def _refresh_access_token(context: AppContext, client: SpotifyClient, link_id: UUID) -> str:
    """Refresh under a row lock, because a refresh token can be single-use."""
    cipher = create_token_cipher(context.settings)
    async with context.database.transaction() as db_session:
        link = await db_session.get(SpotifyLink, link_id, with_for_update=True)
        if link is None or link.encrypted_refresh_token is None:
            raise MissingRefreshTokenError(f"link_id={link_id} has no refresh token")
        tokens = await client.refresh_tokens(cipher.decrypt(link.encrypted_refresh_token).decode())
        link.encrypted_refresh_token = cipher.encrypt(tokens.refresh_token.encode())
    return tokens.access_token


async def _lock_current_link(db_session: AsyncSession, link: SpotifyLink) -> SpotifyLink | None:
    """Return None if the member unlinked or linked again while the sync was running."""
    await accounts_service.lock_user(db_session, link.user_id)
    return await db_session.get(SpotifyLink, link.id, with_for_update=True)


async def _apply_artists(
    context: AppContext, link: SpotifyLink, artists: list[SpotifyArtist]
) -> None:
    now = context.adapters.clock.now()
    async with context.database.transaction() as db_session:
        # Committed separately, so that the sync never holds an artist and a member lock at once.
        artist_ids = await artist_service.find_or_create_spotify_artists(
            db_session, {artist.id: artist.name for artist in artists}
        )
    async with context.database.transaction() as db_session:
        current_link = await _lock_current_link(db_session, link)
        if current_link is None:
            return
        await favorites_service.replace_spotify_follows(db_session, link.user_id, artist_ids, now)
        await accounts_service.set_spotify_linked(db_session, link.user_id, True)
        current_link.state = SpotifyLinkState.LINKED
        current_link.artist_count = len(artists)
        current_link.last_synced_at = now
        current_link.next_sync_at = now + SYNC_INTERVAL


async def _record_refusal(context: AppContext, link: SpotifyLink, state: SpotifyLinkState) -> None:
    async with context.database.transaction() as db_session:
        current_link = await _lock_current_link(db_session, link)
        if current_link is None:
            return
        await accounts_service.set_spotify_linked(db_session, link.user_id, False)
        current_link.state = state
        if state is SpotifyLinkState.NOT_ALLOWED:
            # The operator can lift a 403 without the member, so the daily sync continues.
            current_link.next_sync_at = context.adapters.clock.now() + SYNC_INTERVAL
        else:
            current_link.encrypted_refresh_token = None
            current_link.next_sync_at = None


async def _postpone_all_syncs(context: AppContext, delay: timedelta) -> None:
    """Spotify's limits apply to the whole application, so no link syncs during `delay`."""
    resume_at = context.adapters.clock.now() + max(delay, timedelta(seconds=1))
    due_link_ids = (
        select(SpotifyLink.id)
        .where(SpotifyLink.next_sync_at < resume_at)
        .with_for_update(skip_locked=True)
    )
    async with context.database.transaction() as db_session:
        await db_session.execute(
            update(SpotifyLink)
            .where(SpotifyLink.id.in_(due_link_ids))
            .values(next_sync_at=resume_at)
        )
