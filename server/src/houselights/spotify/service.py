import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import service as accounts_service
from houselights.accounts.models import User
from houselights.accounts.queries import IS_ACTIVE_USER
from houselights.adapters.spotify import SpotifyClient, SpotifyError, SpotifyInvalidGrantError
from houselights.context import AppContext
from houselights.core.errors import UnauthorizedError
from houselights.favorites import service as favorites_service
from houselights.spotify.encryption import create_token_cipher
from houselights.spotify.errors import (
    SpotifyAuthorizationFailedError,
    SpotifyNotConfiguredError,
    SpotifyUnreachableError,
)
from houselights.spotify.models import SpotifyLink, SpotifyLinkState
from houselights.spotify.schemas import SpotifyLinkRequest, SpotifyLinkStatus
from houselights.spotify.sync import sync_link

# With the code exchange, this stays below the app's request timeout of 15 s.
FIRST_SYNC_TIMEOUT_S = 8
RETRY_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


async def get_link_status(
    db_session: AsyncSession, client: SpotifyClient | None, user_id: UUID
) -> SpotifyLinkStatus:
    client_id = client.client_id if client else None
    link = await db_session.scalar(select(SpotifyLink).where(SpotifyLink.user_id == user_id))
    if link is None:
        state = SpotifyLinkState.NOT_LINKED if client else SpotifyLinkState.UNAVAILABLE
        return SpotifyLinkStatus(state=state, client_id=client_id)
    return SpotifyLinkStatus(
        state=link.state,
        client_id=client_id,
        last_synced_at=link.last_synced_at,
        artist_count=link.artist_count,
    )


async def create_link(context: AppContext, user_id: UUID, request: SpotifyLinkRequest) -> None:
    """Exchange the code, store the link and run its first sync. The caller holds no connection.

    If the sync fails or times out, `last_synced_at` stays NULL until the job has repeated it.
    """
    client = context.adapters.spotify
    if client is None:
        raise SpotifyNotConfiguredError
    try:
        tokens = await client.exchange_code(
            request.code, request.code_verifier, request.redirect_uri
        )
    except SpotifyInvalidGrantError as error:
        raise SpotifyAuthorizationFailedError from error
    except SpotifyError as error:
        logger.warning("spotify_code_exchange_failed", error=str(error))
        raise SpotifyUnreachableError from error

    encrypted_token = create_token_cipher(context.settings).encrypt(tokens.refresh_token.encode())
    async with context.database.transaction() as db_session:
        link = await _replace_link(
            db_session, user_id, encrypted_token, context.adapters.clock.now()
        )
    try:
        async with asyncio.timeout(FIRST_SYNC_TIMEOUT_S):
            await sync_link(context, client, link, tokens.access_token)
    except TimeoutError:
        logger.warning("spotify_first_sync_timed_out", link_id=str(link.id))


async def _replace_link(
    db_session: AsyncSession, user_id: UUID, encrypted_refresh_token: bytes, now: datetime
) -> SpotifyLink:
    await accounts_service.lock_user(db_session, user_id)
    # The account can have been deleted during the code exchange.
    if not await db_session.scalar(select(exists().where(User.id == user_id, IS_ACTIVE_USER))):
        raise UnauthorizedError
    await db_session.execute(delete(SpotifyLink).where(SpotifyLink.user_id == user_id))
    link = SpotifyLink(
        user_id=user_id,
        state=SpotifyLinkState.LINKED,
        encrypted_refresh_token=encrypted_refresh_token,
        next_sync_at=now + RETRY_DELAY,
        artist_count=0,
    )
    db_session.add(link)
    await accounts_service.set_spotify_linked(db_session, user_id, True)
    return link


async def delete_link(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Delete the member's token and their follows with source spotify. Idempotent."""
    await accounts_service.lock_user(db_session, user_id)
    await db_session.execute(delete(SpotifyLink).where(SpotifyLink.user_id == user_id))
    await favorites_service.replace_spotify_follows(db_session, user_id, [], now)
    await accounts_service.set_spotify_linked(db_session, user_id, False)


async def claim_due_link(db_session: AsyncSession, now: datetime) -> SpotifyLink | None:
    """Return the most overdue link and schedule its retry, which a finished sync overwrites."""
    link = await db_session.scalar(
        select(SpotifyLink)
        .where(SpotifyLink.next_sync_at <= now)
        .order_by(SpotifyLink.next_sync_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if link is not None:
        link.next_sync_at = now + RETRY_DELAY
    return link
