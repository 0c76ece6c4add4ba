"""Round numbers in a member's history. They count every event, whatever the list's filters."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    any_,
    bindparam,
    func,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import SeenArtist
from houselights.catalogue.attended import (
    EVENT_IDS,
    USER_ID,
    select_attended_events,
    select_seen_artists,
)
from houselights.catalogue.schemas import CatalogueMilestone
from houselights.core.database import fetch_rows
from houselights.events.models import Artist, EventArtist

EARLY_EVENT_MILESTONES = (1, 10, 25)
EVENT_MILESTONE_INTERVAL = 50
EARLY_ARTIST_MILESTONES = (5,)
ARTIST_MILESTONE_INTERVAL = 10

EARLIEST_START = bindparam("earliest_start", type_=DateTime(timezone=True))


async def get_milestones(
    db_session: AsyncSession, user_id: UUID, event_ids: Sequence[UUID], earliest_start: datetime
) -> defaultdict[UUID, list[CatalogueMilestone]]:
    """Return the milestones of `event_ids`, none of which starts before `earliest_start`."""
    parameters = {"user_id": user_id, "event_ids": event_ids, "earliest_start": earliest_start}
    rows = await fetch_rows(db_session, _select_milestones(), parameters)
    milestones_by_event_id = defaultdict(list)
    for row in rows:
        milestones_by_event_id[row.event_id].append(CatalogueMilestone.model_validate(row))
    return milestones_by_event_id


@cache
def _select_milestones() -> Select[Any]:
    milestones = union_all(_select_event_milestones(), _select_artist_milestones()).subquery()
    return select(milestones).order_by(
        milestones.c.artist_name.is_not(None), milestones.c.ordinal.desc(), milestones.c.artist_name
    )


def _select_event_milestones() -> Select[Any]:
    # Counting the earlier events is much cheaper than numbering them.
    earlier = select_attended_events(USER_ID)
    earlier_count = select(func.count()).where(earlier.c.starts_at < EARLIEST_START)
    later = select_attended_events(USER_ID)
    row_number = func.row_number().over(order_by=(later.c.starts_at, later.c.event_id))
    numbered = (
        select(later.c.event_id, (earlier_count.scalar_subquery() + row_number).label("ordinal"))
        .where(later.c.starts_at >= EARLIEST_START)
        .subquery()
    )
    return select(numbered, null().label("artist_name")).where(
        numbered.c.event_id == any_(EVENT_IDS),
        _is_milestone(numbered.c.ordinal, EARLY_EVENT_MILESTONES, EVENT_MILESTONE_INTERVAL),
    )


def _select_artist_milestones() -> Select[Any]:
    artist_ids = union_all(
        select(EventArtist.artist_id).where(EventArtist.event_id == any_(EVENT_IDS)),
        select(SeenArtist.artist_id).where(
            SeenArtist.user_id == USER_ID, SeenArtist.event_id == any_(EVENT_IDS)
        ),
    )
    seen = select_seen_artists(USER_ID)
    row_number = func.row_number().over(
        partition_by=seen.c.artist_id, order_by=(seen.c.starts_at, seen.c.event_id)
    )
    numbered = (
        select(seen.c.event_id, seen.c.artist_id, row_number.label("ordinal"))
        .where(seen.c.artist_id == any_(func.array(artist_ids.scalar_subquery())))
        .subquery()
    )
    return (
        select(numbered.c.event_id, numbered.c.ordinal, Artist.name)
        .join_from(numbered, Artist, Artist.id == numbered.c.artist_id)
        .where(
            numbered.c.event_id == any_(EVENT_IDS),
            _is_milestone(numbered.c.ordinal, EARLY_ARTIST_MILESTONES, ARTIST_MILESTONE_INTERVAL),
        )
    )


def _is_milestone(
    ordinal: ColumnElement[int], early_ordinals: tuple[int, ...], interval: int
) -> ColumnElement[bool]:
    return or_(ordinal.in_(early_ordinals), ordinal % interval == 0)
