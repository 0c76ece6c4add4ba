from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter
from houselights.events.errors import ArtistNotFoundError
from houselights.events.models import Artist
from houselights.events.queries import Viewer
from houselights.events.service import resolve_event
from houselights.favorites.models import Follow, FollowSource, SavedEvent, Unfollow
from houselights.favorites.queries import build_artist_access_filter


async def save_event(db_session: AsyncSession, user: Viewer, event_id: UUID, now: datetime) -> None:
    event = await resolve_event(db_session, event_id, user, lock=True)
    await db_session.execute(
        insert(SavedEvent)
        .values(user_id=user.id, event_id=event.id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unsave_event(db_session: AsyncSession, user: Viewer, event_id: UUID) -> None:
    event = await resolve_event(db_session, event_id, user, lock=True)
    await db_session.execute(
        delete(SavedEvent).where(SavedEvent.user_id == user.id, SavedEvent.event_id == event.id)
    )


async def move_event_rows(
    db_session: AsyncSession, source_event_id: UUID, target_event_id: UUID
) -> None:
    source_rows = select(SavedEvent.user_id, literal(target_event_id), SavedEvent.created_at).where(
        SavedEvent.event_id == source_event_id
    )
    await db_session.execute(
        insert(SavedEvent)
        .from_select(["user_id", "event_id", "created_at"], source_rows)
        .on_conflict_do_nothing()
    )
    await db_session.execute(delete(SavedEvent).where(SavedEvent.event_id == source_event_id))


async def follow_artist(
    db_session: AsyncSession, user: Viewer, artist_id: UUID, now: datetime
) -> None:
    """Follow manually. An existing Spotify follow becomes a manual one."""
    was_followed = exists().where(Unfollow.user_id == user.id, Unfollow.artist_id == Artist.id)
    is_accessible = or_(build_artist_access_filter(user), was_followed)
    if not await db_session.scalar(select(Artist.id).where(Artist.id == artist_id, is_accessible)):
        raise ArtistNotFoundError
    await db_session.execute(
        insert(Follow)
        .values(user_id=user.id, artist_id=artist_id, source=FollowSource.MANUAL, created_at=now)
        .on_conflict_do_update(
            index_elements=[Follow.user_id, Follow.artist_id],
            set_={"source": FollowSource.MANUAL, "created_at": now},
            where=Follow.source != FollowSource.MANUAL,
        )
    )


async def unfollow_artist(db_session: AsyncSession, user: Viewer, artist_id: UUID) -> None:
    unfollowed_id = await db_session.scalar(
        delete(Follow)
        .where(Follow.user_id == user.id, Follow.artist_id == artist_id)
        .returning(Follow.artist_id)
    )
    if unfollowed_id is not None:
        await db_session.execute(
            insert(Unfollow).values(user_id=user.id, artist_id=artist_id).on_conflict_do_nothing()
        )


async def replace_spotify_follows(
    db_session: AsyncSession, user_id: UUID, artist_ids: Collection[UUID], now: datetime
) -> None:
    """Make `artist_ids` the member's Spotify follows. Manual follows and unfollows stand."""
    await db_session.execute(
        delete(Follow).where(
            Follow.user_id == user_id,
            Follow.source == FollowSource.SPOTIFY,
            ~build_any_filter(Follow.artist_id, artist_ids),
        )
    )
    was_unfollowed = exists().where(Unfollow.user_id == user_id, Unfollow.artist_id == Artist.id)
    source = literal(FollowSource.SPOTIFY, Follow.source.type)
    new_rows = select(literal(user_id), Artist.id, source, literal(now)).where(
        build_any_filter(Artist.id, artist_ids), ~was_unfollowed
    )
    await db_session.execute(
        insert(Follow)
        .from_select(["user_id", "artist_id", "source", "created_at"], new_rows)
        .on_conflict_do_nothing()
    )
