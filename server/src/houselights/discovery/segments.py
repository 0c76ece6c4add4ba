"""Upcoming events are listed soonest first, and past events latest first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, tuple_

from houselights.discovery.schemas import Segment
from houselights.events.models import Event, EventArtist
from houselights.events.queries import build_past_filter, build_upcoming_filter

EventKey = tuple[datetime, UUID]
KeyColumns = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]

# Building a list's statement costs more than running it, so each is built once with these.
NOW = bindparam("now", type_=Event.starts_at.type)
LAST_EVENT_KEY = tuple_(
    bindparam("last_starts_at", type_=Event.starts_at.type),
    bindparam("last_event_id", type_=Event.id.type),
)


def build_segment_filter(
    segment: Segment, table: type[Event] | type[EventArtist]
) -> ColumnElement[bool]:
    build_filter = build_upcoming_filter if segment is Segment.UPCOMING else build_past_filter
    return build_filter(NOW, table)


def build_segment_order(segment: Segment, columns: KeyColumns) -> list[ColumnElement[Any]]:
    return [column.asc() if segment is Segment.UPCOMING else column.desc() for column in columns]


def build_after_last_event_filter(segment: Segment, columns: KeyColumns) -> ColumnElement[bool]:
    if segment is Segment.UPCOMING:
        return tuple_(*columns) > LAST_EVENT_KEY
    return tuple_(*columns) < LAST_EVENT_KEY
