"""Converts venue-local dates and times to an event's UTC interval."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from houselights.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP
from houselights.events.errors import InvalidScheduleError
from houselights.events.models import MAX_EVENT_DURATION, EventType

ESTIMATED_START_TIMES = {EventType.CONCERT: time(18), EventType.FESTIVAL: time(12)}
ESTIMATED_CONCERT_DURATION = timedelta(hours=4)
LATEST_OVERNIGHT_END = time(12)
# A year inside the API's timestamp range, so that no UTC offset moves an event out of it.
MIN_EVENT_YEAR = MIN_TIMESTAMP.year + 1
MAX_EVENT_YEAR = MAX_TIMESTAMP.year - 2
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Schedule:
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    is_start_estimated: bool = False
    is_end_estimated: bool = False

    def __post_init__(self) -> None:
        validate_year(self.starts_at)
        if self.ends_at <= self.starts_at:
            raise InvalidScheduleError("The end must be after the start.")
        if self.ends_at - self.starts_at > MAX_EVENT_DURATION:
            raise InvalidScheduleError(f"An event can last {MAX_EVENT_DURATION.days} days at most.")


def validate_year(value: date) -> None:
    if not MIN_EVENT_YEAR <= value.year <= MAX_EVENT_YEAR:
        raise InvalidScheduleError(
            f"The year must be between {MIN_EVENT_YEAR} and {MAX_EVENT_YEAR}."
        )


def convert_to_utc(local_date: date, local_time: time, time_zone: str) -> datetime:
    validate_year(local_date)
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def build_schedule(
    event_type: EventType,
    time_zone: str,
    start_date: date,
    start_time: time | None = None,
    end_date: date | None = None,
    end_time: time | None = None,
) -> Schedule:
    """Build a schedule from local values and estimate the missing times.

    A morning `end_time` before the start, on the start date, is on the next day: 23:00 to 01:00.
    """
    local_start_time = ESTIMATED_START_TIMES[event_type] if start_time is None else start_time
    starts_at = convert_to_utc(start_date, local_start_time, time_zone)
    last_date = end_date or start_date
    validate_year(last_date)
    is_single_day = last_date == start_date

    if end_time is not None:
        if is_single_day and end_time < min(local_start_time, LATEST_OVERNIGHT_END):
            last_date += ONE_DAY
        ends_at = convert_to_utc(last_date, end_time, time_zone)
    elif event_type is EventType.CONCERT and start_time is not None and is_single_day:
        ends_at = starts_at + ESTIMATED_CONCERT_DURATION
    else:
        ends_at = convert_to_utc(last_date + ONE_DAY, time.min, time_zone)

    return Schedule(
        starts_at=starts_at,
        ends_at=ends_at,
        time_zone=time_zone,
        is_start_estimated=start_time is None,
        is_end_estimated=end_time is None,
    )
