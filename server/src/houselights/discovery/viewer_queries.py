"""Adds the signed-in member's relation to each event to a select of event cards."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    or_,
    select,
)

from houselights.attendance.models import SelfReportedAttendance
from houselights.checkins.models import CheckIn
from houselights.discovery.schemas import EventViewerState, ViewerEventCard
from houselights.discovery.segments import NOW
from houselights.events.cards import build_event_card_fields, select_event_cards
from houselights.events.geofence import WINDOW_MARGIN
from houselights.events.models import Event, EventArtist, EventStatus
from houselights.events.queries import VIEWER_ID, Viewer
from houselights.favorites.models import Follow
from houselights.favorites.queries import build_saved_filter

IdOperand = UUID | SQLColumnExpression[UUID]
TimeOperand = datetime | ColumnElement[datetime]

VIEWER_FIELD_NAMES = tuple(EventViewerState.model_fields)


def select_checkin_method(user_id: IdOperand, event_id: IdOperand) -> Select[Any]:
    return (
        select(CheckIn.method)
        .where(CheckIn.user_id == user_id, CheckIn.event_id == event_id)
        .correlate_except(CheckIn)
    )


def build_self_reported_filter(user_id: IdOperand, event_id: IdOperand) -> ColumnElement[bool]:
    return (
        exists()
        .where(SelfReportedAttendance.user_id == user_id)
        .where(SelfReportedAttendance.event_id == event_id)
        .correlate_except(SelfReportedAttendance)
    )


def build_unattended_filter(
    user_id: IdOperand, now: TimeOperand, table: type[Event] | type[EventArtist]
) -> ColumnElement[bool]:
    """Match published events whose window has closed without the member attending."""
    event_id = Event.id if table is Event else EventArtist.event_id
    return and_(
        table.status == EventStatus.PUBLISHED,
        table.ends_at < now - WINDOW_MARGIN,
        # Two NOT EXISTS would become anti-joins, which can read an artist's whole history.
        ~or_(
            select_checkin_method(user_id, event_id).exists(),
            build_self_reported_filter(user_id, event_id),
        ),
    )


def build_missed_filter(user_id: IdOperand, now: TimeOperand) -> ColumnElement[bool]:
    """Match the unattended `event` rows that have a followed artist on the bill."""
    # For EXISTS, PostgreSQL can choose to hash every event of every followed artist.
    followed_artist_count = (
        select(func.count())
        .where(EventArtist.event_id == Event.id)
        .where(Follow.artist_id == EventArtist.artist_id, Follow.user_id == user_id)
        .correlate_except(EventArtist, Follow)
        .scalar_subquery()
    )
    return and_(build_unattended_filter(user_id, now, Event), followed_artist_count > 0)


def select_viewer_event_cards(has_viewer: bool) -> Select[Any]:
    """The statement takes the parameters `viewer_id` and `now`."""
    if not has_viewer:
        return select_event_cards()
    return select_event_cards().add_columns(
        build_saved_filter(VIEWER_ID).label("is_saved"),
        select_checkin_method(VIEWER_ID, Event.id).label("checkin_method"),
        build_self_reported_filter(VIEWER_ID, Event.id).label("has_self_reported_attendance"),
        build_missed_filter(VIEWER_ID, NOW).label("is_missed"),
    )


def build_viewer_event_fields(
    row: Row[Any], viewer: Viewer | None, public_url: str
) -> dict[str, Any]:
    fields = build_event_card_fields(row, public_url)
    fields["viewer"] = None
    if viewer is not None:
        fields["viewer"] = {name: getattr(row, name) for name in VIEWER_FIELD_NAMES}
    return fields


def build_viewer_event_card(
    row: Row[Any], viewer: Viewer | None, public_url: str
) -> ViewerEventCard:
    return ViewerEventCard.model_validate(build_viewer_event_fields(row, viewer, public_url))
