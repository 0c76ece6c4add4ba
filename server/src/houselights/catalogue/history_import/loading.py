"""Turns an uploaded file into events with a resolved location and schedule."""

import codecs
from dataclasses import dataclass, replace
from datetime import date, datetime, time
from functools import cache
from typing import Any

from pydantic import ValidationError
from sqlalchemy import Row
from tzfpy import timezonenames

from houselights.attendance.local_dates import (
    build_local_schedule,
    get_date_range,
    get_latest_local_date,
    get_local_bounds,
)
from houselights.attendance.locations import DEFAULT_TIME_ZONE, Location, resolve_location
from houselights.catalogue.export import EXPORT_ADAPTER, write_csv
from houselights.catalogue.history_import.columns import ColumnRole
from houselights.catalogue.history_import.errors import InvalidHistoryFileError
from houselights.catalogue.history_import.parser import History, SkippedRow, parse_history
from houselights.catalogue.history_import.rows import HistoryEvent
from houselights.catalogue.records import split_acts
from houselights.core.tabular.dates import DateOrder, ParsedDate
from houselights.core.tabular.reader import TableError
from houselights.core.text import normalize_name
from houselights.events.errors import InvalidScheduleError
from houselights.events.models import EventType
from houselights.events.schedule import Schedule

ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True, slots=True)
class ResolvedEvent:
    source: HistoryEvent
    type: EventType
    location: Location
    schedule: Schedule
    date: date
    artist_search_names: list[str]

    @property
    def title(self) -> str:
        return self.source.title or self.source.artist_names[0]


def load_history(
    content: bytes,
    column_roles: list[ColumnRole] | None,
    date_order: DateOrder | None,
    now: datetime,
) -> tuple[History, list[ResolvedEvent]]:
    """CPU-bound: call it in a worker thread."""
    try:
        csv_content = _convert_to_csv(content)
        history = parse_history(csv_content, get_latest_local_date(now), column_roles, date_order)
    except TableError as error:
        raise InvalidHistoryFileError(str(error)) from error

    events = []
    for event in history.events:
        try:
            events.append(_resolve_event(event))
        except InvalidScheduleError as error:
            description = event.title or event.artist_names[0]
            history.skipped_rows.append(SkippedRow(event.row_number, description, error.message))
    history.skipped_rows.sort(key=lambda row: row.row_number)
    return history, events


def _convert_to_csv(content: bytes) -> bytes:
    if content.startswith(ZIP_SIGNATURE):
        raise TableError(
            'This is a workbook or a ZIP file. Save the sheet as "CSV UTF-8", '
            "or unzip a Houselights export and choose catalogue.csv."
        )
    content = content.removeprefix(codecs.BOM_UTF8)
    if not content.removeprefix(b"[").lstrip().startswith(b"{"):
        return content
    try:
        return write_csv(EXPORT_ADAPTER.validate_json(content))
    except ValidationError as error:
        raise TableError(
            "This JSON file is not a Houselights export. Choose a CSV file instead."
        ) from error


def _resolve_event(event: HistoryEvent) -> ResolvedEvent:
    location = resolve_location(event.city, event.region, event.country)
    start, end = event.start, event.end
    if event.time_zone in _list_time_zones():
        location = replace(location, time_zone=event.time_zone)
    else:
        start, end = _remove_midnight(start), end and _remove_midnight(end)
    event_type = EventType.FESTIVAL if event.is_festival else EventType.CONCERT
    schedule = build_local_schedule(event_type, location.time_zone, start, end)
    return ResolvedEvent(
        source=event,
        type=event_type,
        location=location,
        schedule=schedule,
        date=get_date_range(schedule)[0],
        artist_search_names=[normalize_name(name) for name in event.artist_names],
    )


def build_resolved_event(record: Row[Any]) -> ResolvedEvent:
    """Describe a row of `select_event_records` as a file would, so that it can be matched."""
    start, end = get_local_bounds(record)
    seen_artists, unseen_artists = split_acts(record)
    event = HistoryEvent(
        row_number=0,
        start=start,
        end=end,
        artist_names=[artist.name for artist in seen_artists],
        unseen_artist_names=[artist.name for artist in unseen_artists],
        title=record.title,
        is_festival=record.type is EventType.FESTIVAL,
        venue_name=record.venue_name or "",
        city=record.city or "",
        region=record.region or "",
        country=record.country or "",
        time_zone=record.time_zone,
        notes=[],
        event_id=None,
    )
    return _resolve_event(event)


def _remove_midnight(value: ParsedDate) -> ParsedDate:
    """Spreadsheet programs write a date without a time as 00:00."""
    is_midnight = value.time is not None and value.time.replace(tzinfo=None) == time.min
    return ParsedDate(value.date, None) if is_midnight else value


@cache
def _list_time_zones() -> frozenset[str]:
    # zoneinfo also accepts aliases such as US/Pacific, which some PostgreSQL builds lack.
    return frozenset([DEFAULT_TIME_ZONE, *timezonenames()])
