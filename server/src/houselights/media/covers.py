"""Keeps the cover columns of events and artists on a photo that guests can see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.core.bulk import build_any_filter
from houselights.events.artist_service import set_artist_cover
from houselights.events.models import Artist, Event, EventArtist
from houselights.events.service import set_event_cover
from houselights.media.models import MediaItem, MediaKind
from houselights.media.queries import IS_VISIBLE_TO_GUESTS

IS_HEADLINER = EventArtist.position == 0
NO_COVER = (None, None)


async def refresh_covers(db_session: AsyncSession, event_ids: Collection[UUID]) -> None:
    """Give each event its earliest shared photo as cover. Call it after the items have changed.

    The row lock serialises concurrent refreshes, so none picks a photo that another withdraws.
    """
    events = await db_session.execute(
        select(Event.id, Event.cover_media_id)
        .where(build_any_filter(Event.id, event_ids))
        .order_by(Event.id)
        .with_for_update(key_share=True)
    )
    previous_covers: dict[UUID, UUID | None] = {}
    for event_id, previous_media_id in events.all():
        media_id, color = await find_event_cover(db_session, event_id)
        if media_id != previous_media_id:
            await set_event_cover(db_session, event_id, media_id, color)
            previous_covers[event_id] = previous_media_id
    if not previous_covers:
        return

    artist_ids = await find_headliner_ids(db_session, previous_covers)
    # After a line-up change, a former headliner can still have the replaced cover.
    if replaced_media_ids := [media_id for media_id in previous_covers.values() if media_id]:
        artist_ids.update(
            await db_session.scalars(
                select(Artist.id).where(build_any_filter(Artist.cover_media_id, replaced_media_ids))
            )
        )
    await refresh_artist_covers(db_session, artist_ids)


async def find_event_cover(
    db_session: AsyncSession, event_id: UUID
) -> tuple[UUID | None, str | None]:
    result = await db_session.execute(
        select(MediaItem.id, MediaItem.dominant_color)
        .join(User, User.id == MediaItem.user_id)
        .where(MediaItem.event_id == event_id, MediaItem.kind == MediaKind.PHOTO)
        .where(IS_VISIBLE_TO_GUESTS)
        .order_by(MediaItem.shared_at, MediaItem.id)
        .limit(1)
    )
    return result.tuples().first() or NO_COVER


async def find_headliner_ids(db_session: AsyncSession, event_ids: Collection[UUID]) -> set[UUID]:
    artist_ids = await db_session.scalars(
        select(EventArtist.artist_id).where(
            build_any_filter(EventArtist.event_id, event_ids), IS_HEADLINER
        )
    )
    return set(artist_ids)


async def refresh_artist_covers(db_session: AsyncSession, artist_ids: Collection[UUID]) -> None:
    """Give each artist the cover of the latest event that they headlined and that has one."""
    locked_artist_ids = await db_session.scalars(
        select(Artist.id)
        .where(build_any_filter(Artist.id, artist_ids))
        .order_by(Artist.id)
        .with_for_update(key_share=True)
    )
    for artist_id in locked_artist_ids.all():
        result = await db_session.execute(
            select(Event.cover_media_id, Event.cover_color)
            .join(EventArtist, EventArtist.event_id == Event.id)
            .where(EventArtist.artist_id == artist_id, IS_HEADLINER)
            .where(Event.cover_media_id.is_not(None))
            .order_by(EventArtist.starts_at.desc())
            .limit(1)
        )
        media_id, color = result.tuples().first() or NO_COVER
        await set_artist_cover(db_session, artist_id, media_id, color)
