"""Conversion between an event's UTC interval and the local dates that a member records."""

from datetime import date, datetime, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

from houselights.core.tabular.dates import ParsedDate
from houselights.events.models import EventType
from houselights.events.schedule import Schedule, build_schedule

MAX_UTC_OFFSET = timedelta(hours=14)
# An event that ends before this long after midnight belongs to the previous evening.
OVERNIGHT_DURATION = timedelta(hours=6)


class Scheduled(Protocol):
    @property
    def starts_at(self) -> datetime: ...
    @property
    def ends_at(self) -> datetime: ...
    @property
    def time_zone(self) -> str: ...
    @property
    def is_start_estimated(self) -> bool: ...
    @property
    def is_end_estimated(self) -> bool: ...


def get_latest_local_date(now: datetime) -> date:
    """Return today's date in the easternmost time zone."""
    return (now + MAX_UTC_OFFSET).date()


def get_date_range(event: Scheduled) -> tuple[date, date]:
    """Return the first and last local date on which `event` takes place."""
    zone = ZoneInfo(event.time_zone)
    first_date = event.starts_at.astimezone(zone).date()
    return first_date, max(first_date, (event.ends_at.astimezone(zone) - OVERNIGHT_DURATION).date())


def get_local_bounds(event: Scheduled) -> tuple[ParsedDate, ParsedDate | None]:
    """Return the start and end without estimated times: the inverse of `build_local_schedule`."""
    zone = ZoneInfo(event.time_zone)
    first_date, last_date = get_date_range(event)
    start_time = None if event.is_start_estimated else event.starts_at.astimezone(zone).time()
    start = ParsedDate(first_date, start_time)
    if not event.is_end_estimated:
        local_end = event.ends_at.astimezone(zone)
        return start, ParsedDate(local_end.date(), local_end.time())
    return start, ParsedDate(last_date, None) if last_date > first_date else None


def build_local_schedule(
    event_type: EventType, time_zone: str, start: ParsedDate, end: ParsedDate | None
) -> Schedule:
    """Raises `InvalidScheduleError` if `end` is before `start` or too long after it."""
    start = start.convert_to_zone(time_zone)
    if end is None:
        return build_schedule(event_type, time_zone, start.date, start.time)
    end = end.convert_to_zone(time_zone)
    return build_schedule(event_type, time_zone, start.date, start.time, end.date, end.time)
