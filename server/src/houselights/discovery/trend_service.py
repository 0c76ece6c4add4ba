"""An artist's trend score is a sum of recent activity.

Each action counts its weight, halved for every `HALF_LIFE` of its age, and nothing after
`MAX_AGE`. Activity on an event counts for every artist on its bill. Spotify follows, unpublished
events and suspended or deleted members do not count.

A term smaller than any action ranks artists without activity by their number of published events,
which gives a newly imported archive a useful order.
"""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Select, cast, extract, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from houselights.accounts.models import User
from houselights.accounts.queries import IS_ACTIVE_USER
from houselights.checkins.models import CheckIn
from houselights.events.artist_service import replace_trend_scores
from houselights.events.models import EventArtist, EventStatus
from houselights.favorites.models import Follow, FollowSource, SavedEvent
from houselights.media.models import MediaItem, MediaVisibility

CHECKIN_WEIGHT = 3
FOLLOW_WEIGHT = 2
SAVE_WEIGHT = 1
PUBLIC_MEDIA_WEIGHT = 1
LOG_EVENT_COUNT_WEIGHT = 0.0005
HALF_LIFE = timedelta(days=14)
MAX_AGE = timedelta(days=90)


def select_decayed_sums(
    subject_id: InstrumentedAttribute[Any],
    user_id: InstrumentedAttribute[UUID],
    timestamp: InstrumentedAttribute[Any],
    weight: int,
    now: datetime,
) -> Select[tuple[UUID, float]]:
    """Select (subject_id, score) from one table of actions."""
    age_s = cast(extract("epoch", now - timestamp), Double)
    decay = func.power(0.5, age_s / HALF_LIFE.total_seconds())
    return (
        select(subject_id.label("subject_id"), (func.sum(decay) * weight).label("score"))
        .join(User, User.id == user_id)
        .where(IS_ACTIVE_USER, timestamp > now - MAX_AGE)
        .group_by(subject_id)
    )


def select_trend_scores(now: datetime) -> Select[tuple[UUID, float]]:
    event_scores = union_all(
        select_decayed_sums(
            CheckIn.event_id, CheckIn.user_id, CheckIn.attended_at, CHECKIN_WEIGHT, now
        ),
        select_decayed_sums(
            SavedEvent.event_id, SavedEvent.user_id, SavedEvent.created_at, SAVE_WEIGHT, now
        ),
        select_decayed_sums(
            MediaItem.event_id, MediaItem.user_id, MediaItem.shared_at, PUBLIC_MEDIA_WEIGHT, now
        ).where(MediaItem.visibility == MediaVisibility.PUBLIC),
    ).subquery()
    artist_scores = union_all(
        select(EventArtist.artist_id, event_scores.c.score)
        .join(event_scores, event_scores.c.subject_id == EventArtist.event_id)
        .where(EventArtist.status == EventStatus.PUBLISHED),
        select_decayed_sums(
            Follow.artist_id, Follow.user_id, Follow.created_at, FOLLOW_WEIGHT, now
        ).where(Follow.source == FollowSource.MANUAL),
        select(EventArtist.artist_id, func.ln(cast(func.count(), Double)) * LOG_EVENT_COUNT_WEIGHT)
        .where(EventArtist.status == EventStatus.PUBLISHED)
        .group_by(EventArtist.artist_id),
    ).subquery()
    return select(artist_scores.c.artist_id, func.sum(artist_scores.c.score)).group_by(
        artist_scores.c.artist_id
    )


async def refresh_trend_scores(db_session: AsyncSession, now: datetime) -> None:
    await replace_trend_scores(db_session, select_trend_scores(now))
