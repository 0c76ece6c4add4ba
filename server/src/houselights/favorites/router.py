from uuid import UUID

from fastapi import APIRouter

from houselights.accounts.dependencies import CurrentUser
from houselights.context import CurrentTime, DatabaseSession
from houselights.favorites import service

router = APIRouter(tags=["favorites"])


@router.put("/events/{event_id}/save", status_code=204)
async def save_event(
    event_id: UUID, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> None:
    await service.save_event(db_session, user, event_id, now)


@router.delete("/events/{event_id}/save", status_code=204)
async def unsave_event(event_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.unsave_event(db_session, user, event_id)


@router.put("/artists/{artist_id}/follow", status_code=204)
async def follow_artist(
    artist_id: UUID, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> None:
    await service.follow_artist(db_session, user, artist_id, now)


@router.delete("/artists/{artist_id}/follow", status_code=204)
async def unfollow_artist(artist_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.unfollow_artist(db_session, user, artist_id)
