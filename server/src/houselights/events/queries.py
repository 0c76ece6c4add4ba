"""Filters that define who sees an event and when it is upcoming."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.events.models import (
    MAX_EVENT_DURATION,
    PUBLIC_STATUSES,
    Artist,
    Event,
    EventArtist,
    EventStatus,
    Venue,
)

REVIEW_STATUSES = (EventStatus.PENDING, EventStatus.REJECTED)


class Viewer(Protocol):
    """A signed-in member. `AuthenticatedUser` is one."""

    @property
    def id(self) -> UUID: ...

    @property
    def is_moderator(self) -> bool: ...


@dataclass(frozen=True)
class MemberViewer:
    """The `Viewer` for work that is done for a member outside their own request."""

    id: UUID
    is_moderator: bool = False


def build_event_visibility_filter(viewer: Viewer | None) -> ColumnElement[bool]:
    is_public = Event.status.in_(PUBLIC_STATUSES)
    if viewer is None:
        return is_public
    is_own = and_(Event.created_by == viewer.id, Event.status != EventStatus.MERGED)
    if viewer.is_moderator:
        return or_(is_public, is_own, Event.status.in_(REVIEW_STATUSES))
    return or_(is_public, is_own)


def build_artist_visibility_filter(viewer: Viewer | None) -> ColumnElement[bool]:
    has_visible_event = (
        exists()
        .where(EventArtist.artist_id == Artist.id, Event.id == EventArtist.event_id)
        .where(build_event_visibility_filter(viewer))
    )
    return or_(Artist.is_public, has_visible_event)


def build_venue_visibility_filter(viewer: Viewer | None) -> ColumnElement[bool]:
    has_visible_event = exists().where(
        Event.venue_id == Venue.id, build_event_visibility_filter(viewer)
    )
    return or_(Venue.is_public, has_visible_event)


def build_upcoming_filter(
    now: datetime | ColumnElement[datetime], table: type[Event] | type[EventArtist] = Event
) -> ColumnElement[bool]:
    """Match events that have not ended, live ones included."""
    return and_(table.ends_at >= now, table.starts_at >= now - MAX_EVENT_DURATION)


def build_past_filter(
    now: datetime | ColumnElement[datetime], table: type[Event] | type[EventArtist] = Event
) -> ColumnElement[bool]:
    return and_(table.ends_at < now, table.starts_at < now)


async def get_lineup_artist_ids(db_session: AsyncSession, event_id: UUID) -> list[UUID]:
    artist_ids = await db_session.scalars(
        select(EventArtist.artist_id)
        .where(EventArtist.event_id == event_id)
        .order_by(EventArtist.position)
    )
    return list(artist_ids)
