"""Round numbers in a member's history. They count every event, whatever the list's filters."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, null, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import SeenArtist
from houselights.catalogue.attended import select_attended_events, select_seen_artists
from houselights.catalogue.schemas import CatalogueMilestone
from houselights.events.models import Artist, EventArtist

EARLY_EVENT_MILESTONES = (1, 10, 25)
EVENT_MILESTONE_INTERVAL = 50
EARLY_ARTIST_MILESTONES = (5,)
ARTIST_MILESTONE_INTERVAL = 10


async def get_milestones(
    db_session: AsyncSession, user_id: UUID, event_ids: Sequence[UUID], earliest_start: datetime
) -> defaultdict[UUID, list[CatalogueMilestone]]:
    """Return the milestones of `event_ids`, none of which starts before `earliest_start`."""
    milestones = union_all(
        _select_event_milestones(user_id, event_ids, earliest_start),
        _select_artist_milestones(user_id, event_ids),
    ).subquery()
    rows = await db_session.execute(
        select(milestones).order_by(
            milestones.c.artist_name.is_not(None), milestones.c.ordinal.desc()
        )
    )
    milestones_by_event_id = defaultdict(list)
    for row in rows:
        milestones_by_event_id[row.event_id].append(CatalogueMilestone.model_validate(row))
    return milestones_by_event_id


def _select_event_milestones(
    user_id: UUID, event_ids: Sequence[UUID], earliest_start: datetime
) -> Select[Any]:
    # Counting the earlier events is much cheaper than numbering them.
    earlier = select_attended_events(user_id)
    earlier_count = select(func.count()).where(earlier.c.starts_at < earliest_start)
    later = select_attended_events(user_id)
    row_number = func.row_number().over(order_by=(later.c.starts_at, later.c.event_id))
    numbered = (
        select(later.c.event_id, (earlier_count.scalar_subquery() + row_number).label("ordinal"))
        .where(later.c.starts_at >= earliest_start)
        .subquery()
    )
    return select(numbered, null().label("artist_name")).where(
        numbered.c.event_id.in_(event_ids),
        _is_milestone(numbered.c.ordinal, EARLY_EVENT_MILESTONES, EVENT_MILESTONE_INTERVAL),
    )


def _select_artist_milestones(user_id: UUID, event_ids: Sequence[UUID]) -> Select[Any]:
    artist_ids = union_all(
        select(EventArtist.artist_id).where(EventArtist.event_id.in_(event_ids)),
        select(SeenArtist.artist_id).where(
            SeenArtist.user_id == user_id, SeenArtist.event_id.in_(event_ids)
        ),
    )
    seen = select_seen_artists(user_id)
    row_number = func.row_number().over(
        partition_by=seen.c.artist_id, order_by=(seen.c.starts_at, seen.c.event_id)
    )
    numbered = (
        select(seen.c.event_id, seen.c.artist_id, row_number.label("ordinal"))
        .where(seen.c.artist_id == func.any(func.array(artist_ids.scalar_subquery())))
        .subquery()
    )
    return (
        select(numbered.c.event_id, numbered.c.ordinal, Artist.name)
        .join_from(numbered, Artist, Artist.id == numbered.c.artist_id)
        .where(
            numbered.c.event_id.in_(event_ids),
            _is_milestone(numbered.c.ordinal, EARLY_ARTIST_MILESTONES, ARTIST_MILESTONE_INTERVAL),
        )
    )


def _is_milestone(
    ordinal: ColumnElement[int], early_ordinals: tuple[int, ...], interval: int
) -> ColumnElement[bool]:
    return or_(ordinal.in_(early_ordinals), ordinal % interval == 0)
