"""Takes the locks of a per-member write in the server's order: events first, then the member."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import lock_user
from houselights.core.bulk import build_any_filter
from houselights.events.models import Event
from houselights.media.models import MediaItem


async def lock_event_keys(db_session: AsyncSession, event_ids: Collection[UUID | None]) -> None:
    """Make a merge, a status change or a time change of these events wait for this transaction."""
    while event_ids := [event_id for event_id in event_ids if event_id is not None]:
        # A merge that committed during the wait moved the items, so its target is locked too.
        merge_target_ids = await db_session.scalars(
            select(Event.merged_into_id)
            .where(build_any_filter(Event.id, event_ids))
            .order_by(Event.id)
            .with_for_update(read=True, key_share=True)
        )
        event_ids = merge_target_ids.all()


async def lock_items(
    db_session: AsyncSession, user_id: UUID, item_filter: ColumnElement[bool]
) -> Sequence[MediaItem]:
    """Lock the member and the events of their items that match, and return those items."""
    conditions = (MediaItem.user_id == user_id, item_filter)
    event_ids = await db_session.scalars(select(MediaItem.event_id).where(*conditions).distinct())
    await lock_event_keys(db_session, event_ids.all())
    await lock_user(db_session, user_id)
    items = await db_session.scalars(
        select(MediaItem).where(*conditions).execution_options(populate_existing=True)
    )
    return items.all()
