"""The check-in rules that need no database."""

from datetime import datetime, timedelta

from houselights.checkins.errors import (
    FutureCaptureTimeError,
    MockedPositionError,
    OutsideGeofenceError,
)
from houselights.checkins.schemas import CheckInRequest
from houselights.events.geofence import Geofence

MAX_CLOCK_SKEW = timedelta(minutes=5)


def validate_position(request: CheckInRequest, geofence: Geofence, now: datetime) -> None:
    """Judge the captured values, so that a queued check-in is still valid after the event."""
    if request.is_mocked:
        raise MockedPositionError
    if request.captured_at > now + MAX_CLOCK_SKEW:
        raise FutureCaptureTimeError
    if not geofence.contains(request.position, request.captured_at):
        raise OutsideGeofenceError
