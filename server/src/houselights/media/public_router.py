from uuid import UUID

from fastapi import APIRouter

from houselights.accounts.dependencies import OptionalUser
from houselights.context import Context, DatabaseSession
from houselights.core.errors import NotFoundError, document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.events.service import resolve_event
from houselights.media import public_queries
from houselights.media.schemas import PublicMediaItem

router = APIRouter()


@router.get("/events/{event_id}/media", responses=document_errors(NotFoundError))
async def list_event_media(
    event_id: UUID,
    page: PageQuery,
    user: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
) -> Page[PublicMediaItem]:
    """The event's shared items, most recently shared first."""
    event = await resolve_event(db_session, event_id, user)
    return await public_queries.list_event_items(
        db_session, event.id, user.id if user else None, page, context.settings.public_url
    )


@router.get("/artists/{artist_id}/media")
async def list_artist_media(
    artist_id: UUID,
    page: PageQuery,
    user: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
) -> Page[PublicMediaItem]:
    """The shared items of the artist's events, latest event first."""
    return await public_queries.list_artist_items(
        db_session, artist_id, user.id if user else None, page, context.settings.public_url
    )


@router.get("/media/{media_id}/concurrent", responses=document_errors(NotFoundError))
async def list_concurrent_media(
    media_id: UUID,
    page: PageQuery,
    user: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
) -> Page[PublicMediaItem]:
    """Other members' shared items from the same event, taken within a minute of this item."""
    return await public_queries.list_concurrent_items(
        db_session, media_id, user.id if user else None, page, context.settings.public_url
    )
