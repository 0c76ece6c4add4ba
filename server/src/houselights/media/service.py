"""Changes to stored items. Each keeps points, check-ins and covers consistent with the items."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import require_accepted_rules
from houselights.adapters.storage import Storage
from houselights.checkins.service import remove_media_checkin
from houselights.core.bulk import build_any_filter
from houselights.core.database import run_after_commit
from houselights.events.models import Event, EventStatus
from houselights.events.queries import MemberViewer
from houselights.events.service import resolve_event
from houselights.media import covers
from houselights.media.errors import (
    EventNotShareableError,
    MediaHiddenError,
    MediaNotFoundError,
    MediaUnmatchedError,
)
from houselights.media.files import delete_files
from houselights.media.locks import lock_items
from houselights.media.models import (
    Assignment,
    DeletedChecksum,
    HiddenChecksum,
    HideReason,
    MediaItem,
)
from houselights.media.queries import IS_PUBLIC_ITEM
from houselights.media.schemas import MediaUpdate
from houselights.scoring.service import set_public_media_count


def collect_shared_event_ids(items: Iterable[MediaItem]) -> set[UUID]:
    return {item.event_id for item in items if item.event_id and item.shared_at}


async def refresh_public_totals(
    db_session: AsyncSession, user_id: UUID, event_ids: Collection[UUID]
) -> None:
    """Recompute the member's media points and the covers of `event_ids` from the stored items."""
    if not event_ids:
        return
    result = await db_session.execute(
        select(MediaItem.event_id, func.count())
        .where(MediaItem.user_id == user_id, build_any_filter(MediaItem.event_id, event_ids))
        .where(IS_PUBLIC_ITEM)
        .group_by(MediaItem.event_id)
    )
    public_counts = dict(result.tuples().all())
    for event_id in sorted(event_ids):
        await set_public_media_count(db_session, user_id, event_id, public_counts.get(event_id, 0))
    await covers.refresh_covers(db_session, event_ids)


async def lock_owned_items(
    db_session: AsyncSession, user_id: UUID, media_ids: Collection[UUID]
) -> Sequence[MediaItem]:
    items = await lock_items(db_session, user_id, build_any_filter(MediaItem.id, media_ids))
    if len(items) != len(set(media_ids)):
        raise MediaNotFoundError
    return items


async def update_items(
    db_session: AsyncSession,
    user_id: UUID,
    media_ids: Collection[UUID],
    changes: MediaUpdate,
    now: datetime,
) -> None:
    """Reassign the items, then share or unshare them. One refused item refuses them all."""
    event = None
    if changes.event_id is not None:
        event = await resolve_event(db_session, changes.event_id, MemberViewer(user_id), lock=True)
    items = await lock_owned_items(db_session, user_id, media_ids)
    previously_shared_event_ids = collect_shared_event_ids(items)

    if changes.changes_event:
        await assign_items(db_session, user_id, items, event)
    if changes.visibility == "public":
        await validate_sharing(db_session, items)
        await require_accepted_rules(db_session, user_id)
        for item in items:
            item.shared_at = item.shared_at or now
    elif changes.visibility == "private":
        for item in items:
            item.shared_at = None

    await refresh_public_totals(
        db_session, user_id, previously_shared_event_ids | collect_shared_event_ids(items)
    )


async def validate_sharing(db_session: AsyncSession, items: Sequence[MediaItem]) -> None:
    if any(item.hide_reason is not None for item in items):
        raise MediaHiddenError
    event_ids = {item.event_id for item in items}
    if None in event_ids:
        raise MediaUnmatchedError
    has_unpublished_event = exists().where(
        build_any_filter(Event.id, event_ids), Event.status != EventStatus.PUBLISHED
    )
    if await db_session.scalar(select(has_unpublished_event)):
        raise EventNotShareableError


def build_matched_filter(event_id: UUID) -> ColumnElement[bool]:
    return and_(MediaItem.event_id == event_id, MediaItem.assignment == Assignment.AUTOMATIC)


async def assign_items(
    db_session: AsyncSession, user_id: UUID, items: Sequence[MediaItem], event: Event | None
) -> None:
    """Assign locked items by hand, which makes them private and creates no check-in."""
    event_id = event.id if event else None
    previously_matched_event_ids = set()
    for item in items:
        if item.event_id == event_id:
            continue
        if item.event_id is not None and item.assignment is Assignment.AUTOMATIC:
            previously_matched_event_ids.add(item.event_id)
        item.event_id = event_id
        item.event_starts_at = event.starts_at if event else None
        item.assignment = Assignment.MANUAL
        item.shared_at = None
    await db_session.flush()

    for matched_event_id in sorted(previously_matched_event_ids):
        has_matched_item = exists().where(
            MediaItem.user_id == user_id, build_matched_filter(matched_event_id)
        )
        if not await db_session.scalar(select(has_matched_item)):
            await remove_media_checkin(db_session, user_id, matched_event_id)


async def undo_event_match(db_session: AsyncSession, user_id: UUID, event_id: UUID) -> None:
    """Make the items that were matched to the event Unmatched, and remove the media check-in."""
    event = await resolve_event(db_session, event_id, MemberViewer(user_id), lock=True)
    items = await lock_items(db_session, user_id, build_matched_filter(event.id))
    shared_event_ids = collect_shared_event_ids(items)
    await assign_items(db_session, user_id, items, None)
    await refresh_public_totals(db_session, user_id, shared_event_ids)


async def delete_items(
    db_session: AsyncSession, user_id: UUID, media_ids: Collection[UUID]
) -> list[UUID]:
    """Delete the rows and return their storage IDs. A media check-in stays.

    Delete the files after the commit: a crash then leaves orphaned files, never a broken item.
    """
    items = await lock_owned_items(db_session, user_id, media_ids)
    await db_session.execute(
        insert(DeletedChecksum).on_conflict_do_nothing(),
        [{"user_id": user_id, "sha256": item.sha256} for item in items],
    )
    return await delete_locked_items(db_session, user_id, items)


async def delete_locked_items(
    db_session: AsyncSession, user_id: UUID, items: Sequence[MediaItem]
) -> list[UUID]:
    shared_event_ids = collect_shared_event_ids(items)
    storage_ids = [item.storage_id for item in items]
    await db_session.execute(
        delete(MediaItem).where(build_any_filter(MediaItem.storage_id, storage_ids))
    )
    await refresh_public_totals(db_session, user_id, shared_event_ids)
    return storage_ids


async def purge_user_items(db_session: AsyncSession, storage: Storage, user_id: UUID) -> None:
    """Delete every item of the member, and their files after the commit."""
    items = await lock_items(db_session, user_id, true())
    storage_ids = await delete_locked_items(db_session, user_id, items)
    run_after_commit(db_session, lambda: delete_files(storage, storage_ids))


async def hide_content(
    db_session: AsyncSession, user_id: UUID, sha256: str, reason: HideReason
) -> None:
    """Hide the member's item with this checksum, and any later upload of the same bytes."""
    await set_hide_reason(db_session, user_id, sha256, reason)


async def restore_content(db_session: AsyncSession, user_id: UUID, sha256: str) -> None:
    """Lift a hide. The item is public again unless its owner has unshared it."""
    await set_hide_reason(db_session, user_id, sha256, None)


async def set_hide_reason(
    db_session: AsyncSession, user_id: UUID, sha256: str, reason: HideReason | None
) -> None:
    items = await lock_items(db_session, user_id, MediaItem.sha256 == sha256)
    await db_session.execute(delete(HiddenChecksum).filter_by(user_id=user_id, sha256=sha256))
    if reason is not None:
        db_session.add(HiddenChecksum(user_id=user_id, sha256=sha256, reason=reason))
    for item in items:
        item.hide_reason = reason
    await refresh_public_totals(db_session, user_id, collect_shared_event_ids(items))


async def refresh_user_covers(db_session: AsyncSession, user_id: UUID) -> None:
    """Update the covers after the member was suspended, reinstated or deleted."""
    event_ids = await db_session.scalars(
        select(MediaItem.event_id).where(MediaItem.user_id == user_id, IS_PUBLIC_ITEM).distinct()
    )
    await covers.refresh_covers(db_session, [event_id for event_id in event_ids if event_id])


async def move_event_rows(
    db_session: AsyncSession, source_event_id: UUID, target_event_id: UUID
) -> None:
    """Move the items of a merged event. The caller locks both events and merges the scores."""
    target_starts_at = select(Event.starts_at).where(Event.id == target_event_id).scalar_subquery()
    await db_session.execute(
        update(MediaItem)
        .where(MediaItem.event_id == source_event_id)
        .values(event_id=target_event_id, event_starts_at=target_starts_at)
    )
    event_ids = [source_event_id, target_event_id]
    await covers.refresh_covers(db_session, event_ids)
    await covers.refresh_artist_covers(
        db_session, await covers.find_headliner_ids(db_session, event_ids)
    )
