"""Upcoming events are listed soonest first, and past events latest first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Tuple, tuple_

from houselights.discovery.schemas import Segment
from houselights.events.models import Event, EventArtist
from houselights.events.queries import build_past_filter, build_upcoming_filter

EventKey = tuple[datetime, UUID]
KeyColumns = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]


def build_segment_filter(
    segment: Segment,
    now: datetime | ColumnElement[datetime],
    table: type[Event] | type[EventArtist],
) -> ColumnElement[bool]:
    build_filter = build_upcoming_filter if segment is Segment.UPCOMING else build_past_filter
    return build_filter(now, table)


def build_segment_order(segment: Segment, columns: KeyColumns) -> list[ColumnElement[Any]]:
    return [column.asc() if segment is Segment.UPCOMING else column.desc() for column in columns]


def build_after_key_filter(
    segment: Segment, columns: KeyColumns, key: EventKey | Tuple
) -> ColumnElement[bool]:
    if segment is Segment.UPCOMING:
        return tuple_(*columns) > key
    return tuple_(*columns) < key
