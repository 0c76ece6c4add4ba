"""Filters that define who sees an event and when it is upcoming."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Uuid, and_, bindparam, exists, or_, select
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


# For statements that are built once. `build_viewer_parameters` supplies the values.
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_VISIBLE_EVENT = or_(
    Event.status.in_(PUBLIC_STATUSES),
    and_(Event.created_by == VIEWER_ID, Event.status != EventStatus.MERGED),
    and_(bindparam("is_moderator", type_=Boolean), Event.status.in_(REVIEW_STATUSES)),
)


def build_viewer_parameters(viewer: Viewer | None) -> dict[str, Any]:
    if viewer is None:
        return {"viewer_id": None, "is_moderator": False}
    return {"viewer_id": viewer.id, "is_moderator": viewer.is_moderator}


def build_event_visibility_filter(viewer: Viewer | None) -> ColumnElement[bool]:
    return IS_VISIBLE_EVENT.unique_params(build_viewer_parameters(viewer))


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
