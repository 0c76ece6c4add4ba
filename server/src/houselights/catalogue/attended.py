"""The one definition of the events that a member attended and the artists that they saw."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    DateTime,
    FromClause,
    Select,
    Subquery,
    Uuid,
    bindparam,
    exists,
    func,
    null,
    select,
    union_all,
)

from houselights.attendance.models import SeenArtist, SelfReportedAttendance
from houselights.checkins.models import CheckIn
from houselights.events.models import Event, EventArtist

UserId = UUID | BindParameter[UUID]

# Parameters of the statements that are cached, because building one takes longer than running it.
USER_ID = bindparam("user_id", type_=Uuid)
EVENT_IDS = bindparam("event_ids", type_=ARRAY(Uuid))

LOCAL_START = func.timezone(Event.time_zone, Event.starts_at, type_=DateTime)
"""`Event.starts_at` as a naive timestamp in the venue's time zone."""


def select_attendance_sources(user_id: UserId) -> list[Select[Any]]:
    """Return disjoint selects of `(event_id, starts_at, checkin_method)`.

    Each one can be read in date order from an index, which their union cannot.
    """
    checkins = select(
        CheckIn.event_id.label("event_id"),
        CheckIn.event_starts_at.label("starts_at"),
        CheckIn.method.label("checkin_method"),
    ).where(CheckIn.user_id == user_id)
    has_checkin = exists().where(
        CheckIn.user_id == user_id, CheckIn.event_id == SelfReportedAttendance.event_id
    )
    self_reports = select(
        SelfReportedAttendance.event_id.label("event_id"),
        SelfReportedAttendance.event_starts_at.label("starts_at"),
        null().cast(CheckIn.method.type).label("checkin_method"),
    ).where(SelfReportedAttendance.user_id == user_id, ~has_checkin)
    return [checkins, self_reports]


def select_attended_events(user_id: UserId) -> Subquery:
    """One row per event: `event_id`, `starts_at`, and `checkin_method` (NULL if self-reported)."""
    return union_all(*select_attendance_sources(user_id)).subquery()


def select_seen_artists(user_id: UserId, attended: FromClause | None = None) -> Subquery:
    """One row per event and artist: `event_id`, `starts_at`, `artist_id`.

    `attended` narrows the events, and has the columns of `select_attended_events`.
    """
    if attended is None:
        attended = select_attended_events(user_id)
    is_selected = (SeenArtist.user_id == user_id) & (SeenArtist.event_id == attended.c.event_id)
    event_columns = (attended.c.event_id, attended.c.starts_at)
    lineups = (
        select(*event_columns, EventArtist.artist_id)
        .join_from(attended, EventArtist, EventArtist.event_id == attended.c.event_id)
        .where(~exists().where(is_selected))
    )
    selections = select(*event_columns, SeenArtist.artist_id).join_from(
        attended, SeenArtist, is_selected
    )
    return union_all(lineups, selections).subquery()
