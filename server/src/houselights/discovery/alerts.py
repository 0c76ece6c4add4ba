"""Decides who is notified about an event. Idempotency keys make every run safe to repeat."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from houselights.accounts.models import User
from houselights.context import AppContext
from houselights.core.geo import build_distance_expression
from houselights.discovery.viewer_queries import build_unattended_filter
from houselights.events.models import Event, EventArtist, EventStatus, Venue
from houselights.events.queries import build_upcoming_filter
from houselights.favorites.models import Follow, SavedEvent
from houselights.notifications.models import Notification, NotificationKind
from houselights.notifications.service import NotificationDraft, notify_users

NEARBY_RADIUS_M = 100_000
MAX_NEW_EVENT_AGE = timedelta(days=1)
# The delay gives a member who did attend the time to import their photos first.
MIN_MISSED_EVENT_AGE = timedelta(hours=12)
MAX_MISSED_EVENT_AGE = timedelta(days=14)

_lineup = aliased(EventArtist)
_follow = aliased(Follow)

_SELECT_EVENT_SUMMARY = select(
    Event.id,
    Event.title,
    Event.status,
    Event.starts_at,
    Event.time_zone,
    Event.is_start_estimated,
    Venue.name.label("venue_name"),
    Venue.city,
).join(Venue, Venue.id == Event.venue_id)

_SELECT_FOLLOWERS_BY_EVENT = (
    _SELECT_EVENT_SUMMARY.add_columns(func.array_agg(User.id.distinct()).label("user_ids"))
    .join(_lineup, _lineup.event_id == Event.id)
    .join(_follow, _follow.artist_id == _lineup.artist_id)
    .join(User, User.id == _follow.user_id)
    .group_by(Event.id, Venue.id)
)


def describe_event(event: Row[Any]) -> str:
    """Return, for example, "Astra Kulturhaus, Berlin · 22 Jun 2026, 20:00" in the venue's time."""
    local_start = event.starts_at.astimezone(ZoneInfo(event.time_zone))
    time_suffix = "" if event.is_start_estimated else f", {local_start:%H:%M}"
    location = ", ".join(filter(None, [event.venue_name, event.city]))
    return f"{location} · {local_start.day} {local_start:%b %Y}{time_suffix}"


async def notify_nearby_followers(
    db_session: AsyncSession, event_filter: ColumnElement[bool], now: datetime
) -> None:
    distance_m = build_distance_expression(User.home_lat, User.home_lng, Venue.lat, Venue.lng)
    events = await db_session.execute(
        _SELECT_FOLLOWERS_BY_EVENT.where(
            event_filter,
            Event.status == EventStatus.PUBLISHED,
            Event.starts_at > now,
            User.home_lat.is_not(None),
            distance_m <= NEARBY_RADIUS_M,
        )
    )
    for event in events:
        draft = NotificationDraft(
            NotificationKind.NEARBY_EVENT,
            title=f"New show near you: {event.title}",
            body=describe_event(event),
            event_id=event.id,
            idempotency_key=f"nearby:{event.id}",
        )
        await notify_users(db_session, event.user_ids, draft, now)


async def notify_followers_of_new_event(
    db_session: AsyncSession, event_id: UUID, now: datetime
) -> None:
    """Notify the line-up's followers whose home city is near the venue."""
    await notify_nearby_followers(db_session, Event.id == event_id, now)


async def notify_savers_of_change(db_session: AsyncSession, event_id: UUID, now: datetime) -> None:
    """Notify the members who saved a corrected or cancelled event, unless it is over."""
    result = await db_session.execute(
        _SELECT_EVENT_SUMMARY.where(Event.id == event_id, build_upcoming_filter(now))
    )
    event = result.one_or_none()
    if event is None:
        return
    if event.status is EventStatus.CANCELLED:
        title, body = f"Cancelled: {event.title}", describe_event(event)
    else:
        title, body = f"Details changed: {event.title}", f"Now at {describe_event(event)}"
    user_ids = await db_session.scalars(select(SavedEvent.user_id).filter_by(event_id=event_id))
    draft = NotificationDraft(NotificationKind.SAVED_EVENT, title, body, event_id)
    await notify_users(db_session, user_ids.all(), draft, now)


async def notify_followers_of_missed_media(db_session: AsyncSession, now: datetime) -> None:
    # Skipping announced events keeps every run from joining two weeks of events to their followers.
    is_announced = exists().where(
        Notification.event_id == Event.id, Notification.kind == NotificationKind.MISSED_EVENT_MEDIA
    )
    events = await db_session.execute(
        _SELECT_FOLLOWERS_BY_EVENT.where(
            ~is_announced,
            Event.starts_at.between(now - MAX_MISSED_EVENT_AGE, now),
            Event.ends_at <= now - MIN_MISSED_EVENT_AGE,
            Event.media_count > 0,
            # Following an artist does not announce the shows that came before.
            _follow.created_at < Event.ends_at,
            build_unattended_filter(User.id, now, Event),
        )
    )
    for event in events:
        draft = NotificationDraft(
            NotificationKind.MISSED_EVENT_MEDIA,
            title=f"See what you missed: photos of {event.title}",
            body=describe_event(event),
            event_id=event.id,
            idempotency_key=f"missed:{event.id}",
        )
        await notify_users(db_session, event.user_ids, draft, now)


async def send_event_alerts(context: AppContext) -> None:
    """Announce newly imported events, and the media of missed ones."""
    now = context.adapters.clock.now()
    is_new_to_follower = and_(
        Event.created_at >= now - MAX_NEW_EVENT_AGE, Event.created_at >= _follow.created_at
    )
    async with context.database.transaction() as db_session:
        await notify_nearby_followers(db_session, is_new_to_follower, now)
    async with context.database.transaction() as db_session:
        await notify_followers_of_missed_media(db_session, now)
