from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.events.models import Event, EventArtist, EventStatus
from houselights.events.venue_service import delete_unused_venues


async def redirect_private_event(
    db_session: AsyncSession, event: Event, target_event_id: UUID
) -> None:
    """Reduce the locked private `event` to a redirect, which keeps queued uploads valid.

    The row outlives its creator's account, so it keeps neither them nor anything that they typed.
    """
    venue_id = event.venue_id
    await db_session.execute(delete(EventArtist).where(EventArtist.event_id == event.id))
    await db_session.execute(
        update(Event)
        .where(Event.id == event.id)
        .values(
            status=EventStatus.MERGED,
            merged_into_id=target_event_id,
            created_by=None,
            title="",
            search_name="",
            venue_id=None,
            artist_count=0,
        )
    )
    await delete_unused_venues(db_session, [venue_id])
