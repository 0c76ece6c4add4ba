import math
from datetime import UTC, datetime, timedelta

from hypothesis import assume, example, given
from hypothesis import strategies as st

from houselights.checkins.errors import OutsideGeofenceError
from houselights.checkins.rules import validate_position
from houselights.checkins.schemas import CheckInRequest
from houselights.core.geo import EARTH_RADIUS_M, Position, wrap_longitude
from houselights.events.geofence import build_geofence
from houselights.events.models import EventType

STARTS_AT = datetime(2026, 6, 15, 18, tzinfo=UTC)
ENDS_AT = STARTS_AT + timedelta(hours=3)
NOW = STARTS_AT + timedelta(days=7)

positions = st.builds(Position, st.floats(-89, 89), st.floats(-180, 180))


def calculate_destination(origin, bearing, distance_m):
    lat, angle = math.radians(origin.lat), distance_m / EARTH_RADIUS_M
    destination_lat = math.asin(
        math.sin(lat) * math.cos(angle) + math.cos(lat) * math.sin(angle) * math.cos(bearing)
    )
    lng_delta = math.atan2(
        math.sin(bearing) * math.sin(angle) * math.cos(lat),
        math.cos(angle) - math.sin(lat) * math.sin(destination_lat),
    )
    lng = wrap_longitude(origin.lng + math.degrees(lng_delta))
    return Position(math.degrees(destination_lat), lng)


def is_accepted(event_type, venue_position, position, captured_at):
    geofence = build_geofence(event_type, STARTS_AT, ENDS_AT, *venue_position)
    request = CheckInRequest(lat=position.lat, lng=position.lng, captured_at=captured_at)
    try:
        validate_position(request, geofence, NOW)
    except OutsideGeofenceError:
        return False
    return True


@given(st.sampled_from(EventType), positions, st.floats(0, math.tau), st.floats(0, 3_000))
@example(EventType.CONCERT, Position(0, 179.999), math.pi / 2, 499)
def test_radius_is_500_m_or_1500_m_in_every_direction(event_type, venue, bearing, distance_m):
    radius_m = 1_500 if event_type is EventType.FESTIVAL else 500
    assume(abs(distance_m - radius_m) > 0.01)
    position = calculate_destination(venue, bearing, distance_m)

    assert is_accepted(event_type, venue, position, STARTS_AT) == (distance_m < radius_m)


@given(st.integers(-6 * 3_600, 9 * 3_600))
@example(-2 * 3_600)
@example(-2 * 3_600 - 1)
@example(5 * 3_600)
@example(5 * 3_600 + 1)
def test_window_extends_2_hours_on_both_sides_inclusive(offset_s):
    venue = Position(52.5, 13.4)
    captured_at = STARTS_AT + timedelta(seconds=offset_s)

    expected = -2 * 3_600 <= offset_s <= 5 * 3_600
    assert is_accepted(EventType.CONCERT, venue, venue, captured_at) == expected
