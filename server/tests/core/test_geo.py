import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import literal, select

from houselights.core import geo
from houselights.core.geo import Position

BERLIN = Position(52.52, 13.405)
PARIS = Position(48.8566, 2.3522)

positions = st.builds(Position, st.floats(-89, 89), st.floats(-180, 180))


def test_distance_between_berlin_and_paris():
    assert geo.calculate_distance_m(BERLIN, PARIS) == pytest.approx(877_500, abs=500)


@pytest.mark.parametrize(
    ("origin", "destination"),
    [
        (BERLIN, PARIS),
        (BERLIN, BERLIN),
        (Position(0, 179.9), Position(0, -179.9)),
        (Position(0, 0), Position(0, 180)),
    ],
)
def test_sql_distance_equals_the_pure_function(execute_sql, origin, destination):
    distance_m = execute_sql(select(geo.build_distance_expression(*origin, *destination))).scalar()

    assert distance_m == pytest.approx(geo.calculate_distance_m(origin, destination), abs=0.001)


@given(positions, positions)
def test_bounding_box_holds_every_position_within_its_radius(center, position):
    box = geo.calculate_bounding_box(center, geo.calculate_distance_m(center, position) + 1)

    lng_bounds = (position.lng >= box.min_lng, position.lng <= box.max_lng)
    assert box.min_lat <= position.lat <= box.max_lat
    assert all(lng_bounds) if box.min_lng <= box.max_lng else any(lng_bounds)


@pytest.mark.parametrize(("lng", "is_expected"), [(179.95, True), (-179.95, True), (0.0, False)])
def test_bounding_box_filter_crosses_the_antimeridian(execute_sql, lng, is_expected):
    box = geo.calculate_bounding_box(Position(-16.8, 179.99), 25_000)

    condition = geo.build_bounding_box_filter(literal(-16.8), literal(lng), box)

    assert execute_sql(select(condition)).scalar() is is_expected
