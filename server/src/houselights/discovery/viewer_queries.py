"""Adds the signed-in member's relation to each event to a select of event cards."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, and_, exists, select

from houselights.attendance.models import SelfReportedAttendance
from houselights.checkins.models import CheckIn
from houselights.core.schemas import MIN_TIMESTAMP
from houselights.discovery.schemas import ViewerEventCard
from houselights.discovery.segments import NOW
from houselights.events.cards import build_event_card_fields, select_event_cards
from houselights.events.geofence import WINDOW_MARGIN
from houselights.events.models import Event, EventArtist, EventStatus
from houselights.events.queries import VIEWER_ID, Viewer
from houselights.favorites.models import Follow
from houselights.favorites.queries import build_saved_filter

UserId = UUID | SQLColumnExpression[UUID]
Time = datetime | ColumnElement[datetime]


def select_checkin_method(user_id: UserId) -> Select[Any]:
    return (
        select(CheckIn.method)
        .where(CheckIn.user_id == user_id, CheckIn.event_id == Event.id)
        .correlate_except(CheckIn)
    )


def build_self_reported_filter(user_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            SelfReportedAttendance.user_id == user_id, SelfReportedAttendance.event_id == Event.id
        )
        .correlate_except(SelfReportedAttendance)
    )


def build_missed_filter(
    user_id: UserId, now: Time, since: Time = MIN_TIMESTAMP
) -> ColumnElement[bool]:
    """Match a followed artist's events whose window has closed without the member attending."""
    has_followed_artist = (
        exists()
        .where(EventArtist.event_id == Event.id, EventArtist.starts_at.between(since, now))
        .where(Follow.artist_id == EventArtist.artist_id, Follow.user_id == user_id)
        .correlate_except(EventArtist, Follow)
    )
    return and_(
        Event.status == EventStatus.PUBLISHED,
        Event.ends_at < now - WINDOW_MARGIN,
        has_followed_artist,
        ~select_checkin_method(user_id).exists(),
        ~build_self_reported_filter(user_id),
    )


def select_viewer_event_cards(has_viewer: bool) -> Select[Any]:
    """The statement takes the parameters `viewer_id` and `now`."""
    if not has_viewer:
        return select_event_cards()
    return select_event_cards().add_columns(
        build_saved_filter(VIEWER_ID).label("is_saved"),
        select_checkin_method(VIEWER_ID).label("checkin_method"),
        build_self_reported_filter(VIEWER_ID).label("has_self_reported_attendance"),
        build_missed_filter(VIEWER_ID, NOW).label("is_missed"),
    )


def build_viewer_event_fields(
    row: Row[Any], viewer: Viewer | None, public_url: str
) -> dict[str, Any]:
    # EventViewerState reads its fields from the row's attributes.
    return {**build_event_card_fields(row, public_url), "viewer": None if viewer is None else row}


def build_viewer_event_card(
    row: Row[Any], viewer: Viewer | None, public_url: str
) -> ViewerEventCard:
    return ViewerEventCard.model_validate(build_viewer_event_fields(row, viewer, public_url))
