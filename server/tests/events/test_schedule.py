from datetime import UTC, date, datetime, time, timedelta

import pytest

from houselights.events.errors import InvalidScheduleError
from houselights.events.models import EventType
from houselights.events.schedule import build_schedule

CONCERT, FESTIVAL = EventType.CONCERT, EventType.FESTIVAL
BERLIN = "Europe/Berlin"
DAY = date(2025, 7, 12)


def get_duration(schedule):
    return schedule.ends_at - schedule.starts_at


def test_event_from_23_to_1_lasts_two_hours():
    schedule = build_schedule(CONCERT, BERLIN, DAY, time(23), end_time=time(1))

    assert get_duration(schedule) == timedelta(hours=2)


def test_event_across_the_end_of_summer_time_lasts_seven_hours():
    schedule = build_schedule(CONCERT, BERLIN, date(2025, 10, 25), time(22), end_time=time(4))

    assert get_duration(schedule) == timedelta(hours=7)


def test_times_are_local_to_the_venue():
    schedule = build_schedule(CONCERT, "Asia/Tokyo", date(2024, 1, 1), time(0, 30))

    assert schedule.starts_at == datetime(2023, 12, 31, 15, 30, tzinfo=UTC)


def test_concert_without_times_runs_from_18_to_24():
    schedule = build_schedule(CONCERT, "UTC", DAY)

    assert (schedule.starts_at.hour, get_duration(schedule)) == (18, timedelta(hours=6))
    assert (schedule.is_start_estimated, schedule.is_end_estimated) == (True, True)


def test_concert_with_only_a_start_lasts_four_hours():
    schedule = build_schedule(CONCERT, BERLIN, DAY, time(21))

    assert get_duration(schedule) == timedelta(hours=4)
    assert (schedule.is_start_estimated, schedule.is_end_estimated) == (False, True)


def test_festival_without_times_runs_from_noon_to_the_end_of_its_last_day():
    schedule = build_schedule(FESTIVAL, "UTC", DAY, end_date=date(2025, 7, 14))

    assert schedule.starts_at == datetime(2025, 7, 12, 12, tzinfo=UTC)
    assert schedule.ends_at == datetime(2025, 7, 15, tzinfo=UTC)


def test_evening_end_before_the_start_is_rejected():
    with pytest.raises(InvalidScheduleError, match="after the start"):
        build_schedule(CONCERT, BERLIN, DAY, time(20), DAY, time(18))


def test_event_longer_than_31_days_is_rejected():
    with pytest.raises(InvalidScheduleError, match="31 days"):
        build_schedule(FESTIVAL, BERLIN, DAY, end_date=DAY + timedelta(days=40))


@pytest.mark.parametrize("day", [date.min, date.max])
def test_date_outside_the_supported_years_is_rejected(day):
    with pytest.raises(InvalidScheduleError, match="year"):
        build_schedule(CONCERT, BERLIN, day)
