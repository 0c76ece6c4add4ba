from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from houselights.core.geo import Position
from houselights.events.geofence import (
    build_geofence,
    build_radius_expression,
    build_window_filter,
)
from houselights.events.models import Event, EventType
from tests.factories.events import BERLIN, offset_position

START = datetime(2026, 6, 15, 18, tzinfo=UTC)
END = START + timedelta(hours=3)
MARGIN = timedelta(hours=2)
SECOND = timedelta(seconds=1)
WINDOW_CASES = [
    (START - MARGIN - SECOND, False),
    (START - MARGIN, True),
    (END + MARGIN, True),
    (END + MARGIN + SECOND, False),
]

positions = st.builds(Position, st.floats(-85, 85), st.floats(-180, 180))
radius_cases = st.sampled_from([(EventType.CONCERT, 500), (EventType.FESTIVAL, 1_500)])


@given(positions, radius_cases, st.floats(0, 0.999))
def test_position_within_the_radius_is_inside(center, radius_case, fraction):
    event_type, radius_m = radius_case
    geofence = build_geofence(event_type, START, END, *center)

    assert geofence.contains(offset_position(center, radius_m * fraction), START)


@given(positions, radius_cases, st.floats(1.001, 100))
def test_position_beyond_the_radius_is_outside(center, radius_case, factor):
    event_type, radius_m = radius_case
    geofence = build_geofence(event_type, START, END, *center)

    assert not geofence.contains(offset_position(center, radius_m * factor), START)


@pytest.mark.parametrize(("timestamp", "expected"), WINDOW_CASES)
def test_window_includes_its_bounds(timestamp, expected):
    geofence = build_geofence(EventType.CONCERT, START, END, *BERLIN)

    assert geofence.contains(BERLIN, timestamp) is expected


@pytest.mark.parametrize(("timestamp", "expected"), WINDOW_CASES)
def test_sql_window_includes_its_bounds(create_event, execute_sql, timestamp, expected):
    create_event(starts_at=START, duration=END - START)

    rows = execute_sql(select(Event.id).where(build_window_filter(timestamp, timestamp))).all()

    assert bool(rows) is expected


def test_sql_radius_depends_on_the_event_type(create_event, execute_sql):
    create_event()
    create_event(event_type=EventType.FESTIVAL)

    radii = dict(execute_sql(select(Event.type, build_radius_expression())).all())

    assert radii == {EventType.CONCERT: 500, EventType.FESTIVAL: 1_500}
