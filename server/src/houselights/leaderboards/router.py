from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from houselights.accounts.dependencies import OptionalUser
from houselights.context import Context, DatabaseSession
from houselights.core.errors import document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.events.errors import ArtistNotFoundError
from houselights.leaderboards import service
from houselights.leaderboards.schemas import FanLeaderboard, RankedArtist

router = APIRouter(prefix="/leaderboards", tags=["leaderboards"])


@router.get("/artists")
async def list_ranked_artists(
    page_request: PageQuery, context: Context, db_session: DatabaseSession
) -> Page[RankedArtist]:
    """Artists by check-ins in the last 90 days."""
    return await service.list_ranked_artists(db_session, page_request, context.settings.public_url)


@router.get("/fans", responses=document_errors(ArtistNotFoundError))
async def list_ranked_fans(
    artist_id: Annotated[UUID, Query(alias="artistId")],
    viewer: OptionalUser,
    page_request: PageQuery,
    context: Context,
    db_session: DatabaseSession,
) -> FanLeaderboard:
    """An artist's fans by points, with the caller's own standing."""
    return await service.get_fan_leaderboard(
        db_session, artist_id, viewer, page_request, context.settings.public_url
    )
