"""Selects over scores that the scoring service and the leaderboards share."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    select,
    true,
)

from houselights.accounts.models import User
from houselights.accounts.queries import IS_ACTIVE_USER, IS_RANKED_USER
from houselights.core.bulk import build_any_filter
from houselights.events.models import Event, EventArtist, EventStatus
from houselights.scoring.models import EventScore, FanScore


# Few members are excluded, so an anti-join to them is cheaper than a join to every fan.
def build_active_user_filter(user_id_column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return ~exists().where(User.id == user_id_column, ~IS_ACTIVE_USER).correlate_except(User)


HAS_RANKED_USER = ~exists().where(User.id == FanScore.user_id, ~IS_RANKED_USER).correlate_except(
    User
)


def build_higher_score_filter(
    artist_id: SQLColumnExpression[UUID] | UUID, points: SQLColumnExpression[Any] | int
) -> ColumnElement[bool]:
    """Match the fans ranked above `points`. A rank is their count plus one."""
    return and_(FanScore.artist_id == artist_id, FanScore.points > points, HAS_RANKED_USER)


def select_user_totals(user_ids: Collection[UUID]) -> Select[tuple[UUID, int, int]]:
    """Sum the profile totals of the members who have at least one score row."""
    is_published = Event.status == EventStatus.PUBLISHED
    return (
        select(
            EventScore.user_id,
            func.coalesce(func.sum(EventScore.points).filter(is_published), 0).label("points"),
            func.count().filter(is_published, EventScore.has_checkin).label("checkin_count"),
        )
        .join(Event, Event.id == EventScore.event_id)
        .where(build_any_filter(EventScore.user_id, user_ids))
        .group_by(EventScore.user_id)
    )


def select_fan_points(user_ids: Collection[UUID]) -> Select[tuple[UUID, UUID, int]]:
    return (
        select(
            EventScore.user_id,
            EventArtist.artist_id,
            func.sum(EventScore.fan_points).label("points"),
        )
        .join(EventArtist, EventArtist.event_id == EventScore.event_id)
        .where(
            build_any_filter(EventScore.user_id, user_ids),
            EventScore.fan_points > 0,
            EventArtist.status == EventStatus.PUBLISHED,
        )
        .group_by(EventScore.user_id, EventArtist.artist_id)
    )


def select_event_counts(event_ids: Collection[UUID]) -> Select[tuple[UUID, EventStatus, int, int]]:
    counts = (
        select(
            func.count().filter(EventScore.has_checkin).label("checkin_count"),
            func.coalesce(func.sum(EventScore.public_media_count), 0).label("media_count"),
        )
        .where(EventScore.event_id == Event.id, build_active_user_filter(EventScore.user_id))
        .lateral()
    )
    return (
        select(Event.id, Event.status, counts.c.checkin_count, counts.c.media_count)
        .join(counts, true())
        .where(build_any_filter(Event.id, event_ids))
    )
