from datetime import UTC, date, datetime, time
from uuid import uuid4

import pytest

from dev.seed.archive import DemoEvent, DemoMembers
from dev.seed.catalog import MEMBER_NAMES
from dev.seed.checkins import plan_attendees
from dev.seed.media import plan_fan_media
from dev.seed.planner import plan_events

DATES = [date(2027, 1, 1), date(2027, 6, 19), date(2027, 10, 31), date(2028, 2, 29)]


@pytest.fixture(params=DATES, ids=str)
def now(request):
    return datetime.combine(request.param, time(0, 30), UTC)


@pytest.fixture
def members():
    return DemoMembers([uuid4() for _ in MEMBER_NAMES], uuid4())


@pytest.fixture
def attendees(now, members):
    return plan_attendees(
        [DemoEvent(uuid4(), plan) for plan in plan_events(now.date())], members, now
    )


def test_plan_is_the_same_for_one_date(now):
    assert plan_events(now.date()) == plan_events(now.date())


def test_veteran_attends_about_ninety_events_on_any_date(attendees, members):
    event_count = sum(members.veteran_id in user_ids for user_ids in attendees.values())

    assert 80 <= event_count <= 100


def test_fan_media_is_taken_in_the_past_on_any_date(attendees, members, now):
    plans = list(plan_fan_media(attendees, members.veteran_id, now))

    assert max(plan.taken_at for plan in plans) < now
