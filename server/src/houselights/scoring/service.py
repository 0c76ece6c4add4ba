"""Keeps points and fan scores equal to a recomputation from check-ins and public media.

A caller that changes one member's score first locks the event (`resolve_event(lock=True)`).
"""

from dataclasses import asdict, replace
from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, exists, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import service as accounts_service
from houselights.core.bulk import build_any_filter, insert_rows
from houselights.core.database import execute_statement
from houselights.events import service as events_service
from houselights.events.models import PUBLIC_STATUSES, Event, EventStatus
from houselights.notifications.messages import (
    EventCountsMessage,
    EventMediaChangedMessage,
    ServerMessage,
    build_event_topic,
)
from houselights.notifications.pubsub import publish
from houselights.scoring import queries
from houselights.scoring.models import EventScore, FanScore, RecountRequest
from houselights.scoring.points import Contribution

RECOUNT_BATCH_SIZE = 500

_SELECT_CONTRIBUTION = (
    select(Event.status, EventScore.has_checkin, EventScore.public_media_count)
    .outerjoin(
        EventScore,
        and_(EventScore.event_id == Event.id, EventScore.user_id == bindparam("user_id")),
    )
    .where(Event.id == bindparam("event_id"))
)

# One statement, whatever the size of the line-up. It is text because SQLAlchemy 2.0 compiles
# ON CONFLICT again for every execution, and every check-in runs this.
_SAVE_CONTRIBUTION = text("""
    WITH saved_score AS (
        INSERT INTO event_score
            (user_id, event_id, has_checkin, public_media_count, points, fan_points)
        VALUES (:user_id, :event_id, :has_checkin, :public_media_count, :points, :fan_points)
        ON CONFLICT (user_id, event_id) DO UPDATE SET
            has_checkin = excluded.has_checkin,
            public_media_count = excluded.public_media_count,
            points = excluded.points,
            fan_points = excluded.fan_points
    ), credited_artists AS (
        INSERT INTO fan_score (user_id, artist_id, points)
        SELECT :user_id, artist_id, :fan_points_delta
        FROM event_artist
        WHERE event_id = :event_id AND :fan_points_delta <> 0
        ON CONFLICT (user_id, artist_id) DO UPDATE SET points = fan_score.points + excluded.points
    )
    INSERT INTO recount_request (event_id, has_media_changed)
    VALUES (:event_id, :has_media_changed)
""")


def build_score_values(user_id: UUID, event_id: UUID, contribution: Contribution) -> dict[str, Any]:
    return {
        "user_id": user_id,
        "event_id": event_id,
        "points": contribution.points,
        "fan_points": contribution.fan_points,
        **asdict(contribution),
    }


async def update_contribution(
    db_session: AsyncSession, user_id: UUID, event_id: UUID, **changes: Any
) -> int:
    """Set fields of the `Contribution` and return the change in the member's points."""
    result = await execute_statement(
        db_session, _SELECT_CONTRIBUTION, {"user_id": user_id, "event_id": event_id}
    )
    status, has_checkin, public_media_count = result.one()
    previous = Contribution(has_checkin or False, public_media_count or 0)
    current = replace(previous, **changes)
    if current == previous:
        return 0

    is_published = status is EventStatus.PUBLISHED
    fan_points_delta = current.fan_points - previous.fan_points if is_published else 0
    await execute_statement(
        db_session,
        _SAVE_CONTRIBUTION,
        {
            **build_score_values(user_id, event_id, current),
            "fan_points_delta": fan_points_delta,
            "has_media_changed": current.public_media_count != previous.public_media_count,
        },
    )
    if not is_published:
        return 0

    if fan_points_delta < 0:
        await db_session.execute(delete(FanScore).filter_by(user_id=user_id, points=0))
    points_delta = current.points - previous.points
    await accounts_service.add_to_totals(
        db_session,
        user_id,
        points=points_delta,
        checkin_count=current.has_checkin - previous.has_checkin,
    )
    return points_delta


async def set_checkin(
    db_session: AsyncSession, user_id: UUID, event_id: UUID, has_checkin: bool
) -> int:
    """Return the change in the member's points. The caller has locked the member."""
    return await update_contribution(db_session, user_id, event_id, has_checkin=has_checkin)


async def set_public_media_count(
    db_session: AsyncSession, user_id: UUID, event_id: UUID, public_media_count: int
) -> int:
    """Return the change in the member's points. The caller locked the member before counting."""
    return await update_contribution(
        db_session, user_id, event_id, public_media_count=public_media_count
    )


async def recompute_event(db_session: AsyncSession, event_id: UUID) -> None:
    """Rebuild the totals of everyone who scored at the event, after a status or line-up change."""
    await events_service.lock_events(db_session, [event_id])
    user_ids = list(
        await db_session.scalars(select(EventScore.user_id).filter_by(event_id=event_id))
    )
    if not user_ids:
        return
    await accounts_service.lock_users(db_session, user_ids)
    await accounts_service.set_totals(db_session, queries.select_user_totals(user_ids).subquery())
    await rebuild_fan_scores(db_session, user_ids)
    await db_session.execute(
        insert(RecountRequest).values(event_id=event_id, has_media_changed=True)
    )


async def rebuild_fan_scores(db_session: AsyncSession, user_ids: list[UUID]) -> None:
    """Write only the rows that differ, since most of a member's artists are unaffected."""
    expected = queries.select_fan_points(user_ids).subquery()
    is_expected = exists().where(
        expected.c.user_id == FanScore.user_id,
        expected.c.artist_id == FanScore.artist_id,
        expected.c.points == FanScore.points,
    )
    await db_session.execute(
        delete(FanScore)
        .where(build_any_filter(FanScore.user_id, user_ids), ~is_expected)
        .execution_options(synchronize_session=False)
    )
    await db_session.execute(
        insert(FanScore)
        .from_select(["user_id", "artist_id", "points"], select(expected))
        .on_conflict_do_nothing()
    )


async def move_event_rows(
    db_session: AsyncSession, source_event_id: UUID, target_event_id: UUID
) -> None:
    """Combine each member's two rows. The caller locked both events, and recomputes the target."""
    is_merged_event = EventScore.event_id.in_([source_event_id, target_event_id])
    user_ids = await db_session.scalars(select(EventScore.user_id).where(is_merged_event))
    await accounts_service.lock_users(db_session, set(user_ids))
    combined_rows = await db_session.execute(
        select(
            EventScore.user_id,
            func.bool_or(EventScore.has_checkin),
            func.sum(EventScore.public_media_count),
        )
        .where(is_merged_event)
        .group_by(EventScore.user_id)
    )
    new_rows = [
        build_score_values(user_id, target_event_id, Contribution(has_checkin, media_count))
        for user_id, has_checkin, media_count in combined_rows
    ]
    if new_rows:
        await db_session.execute(delete(EventScore).where(is_merged_event))
        await insert_rows(db_session, EventScore, new_rows)


async def request_recount_for_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Call after a suspension or a reinstatement: counters leave out inactive members."""
    scored_events = select(EventScore.event_id, EventScore.public_media_count > 0).where(
        EventScore.user_id == user_id
    )
    await db_session.execute(
        insert(RecountRequest).from_select(["event_id", "has_media_changed"], scored_events)
    )


async def remove_user(db_session: AsyncSession, user_id: UUID) -> None:
    await accounts_service.lock_user(db_session, user_id)
    await request_recount_for_user(db_session, user_id)
    await db_session.execute(delete(EventScore).filter_by(user_id=user_id))
    await db_session.execute(delete(FanScore).filter_by(user_id=user_id))


async def refresh_event_counts(db_session: AsyncSession) -> int:
    """Recount one batch of outdated events, tell their subscribers, and return the batch's size."""
    # An event that another transaction holds keeps its requests for the next run. Never waiting
    # for a lock keeps this transaction out of every deadlock.
    event_ids = list(
        await db_session.scalars(
            select(Event.id)
            .where(Event.id.in_(select(RecountRequest.event_id)))
            .limit(RECOUNT_BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
        )
    )
    if not event_ids:
        return 0
    # Deleting before counting means that the count includes every write whose request is gone.
    requests = await db_session.execute(
        delete(RecountRequest)
        .where(RecountRequest.event_id.in_(event_ids))
        .returning(RecountRequest.event_id, RecountRequest.has_media_changed)
    )
    changed_media_event_ids = {row.event_id for row in requests if row.has_media_changed}

    rows = (await db_session.execute(queries.select_event_counts(event_ids))).all()
    await events_service.update_event_counts(
        db_session, [(row.id, row.checkin_count, row.media_count) for row in rows]
    )

    messages: list[tuple[str, ServerMessage]] = []
    for event_id, status, checkin_count, media_count in rows:
        if status not in PUBLIC_STATUSES:
            continue
        topic = build_event_topic(event_id)
        counts_message = EventCountsMessage(
            event_id=event_id, checkin_count=checkin_count, media_count=media_count
        )
        messages.append((topic, counts_message))
        if event_id in changed_media_event_ids:
            messages.append((topic, EventMediaChangedMessage(event_id=event_id)))
    await publish(db_session, messages)
    return len(event_ids)
