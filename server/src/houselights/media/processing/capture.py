"""Combines a file's own capture time and position with the values that the device reports."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from houselights.core.geo import Position
from houselights.core.time_zones import find_time_zone

# Times outside this range come from unset clocks, and can overflow a time zone conversion.
_PLAUSIBLE_YEARS = range(1905, 2200)
_UNIX_EPOCH_DATE = date(1970, 1, 1)


@dataclass(frozen=True)
class FileMetadata:
    taken_at: datetime | None = None
    """An instant that the file states without ambiguity."""
    local_taken_at: datetime | None = None
    """The camera's wall-clock time, which has no offset."""
    position: Position | None = None


@dataclass(frozen=True)
class DeviceMetadata:
    taken_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None


def build_position(lat: float | None, lng: float | None) -> Position | None:
    """Return None for NaN, out-of-range values and (0, 0), which cameras write without a fix."""
    if lat is None or lng is None or (lat == 0 and lng == 0):
        return None
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        return None
    return Position(lat, lng)


def discard_implausible_time(time: datetime | None) -> datetime | None:
    if time is None or time.year not in _PLAUSIBLE_YEARS or time.date() == _UNIX_EPOCH_DATE:
        return None
    return time


def resolve_position(
    file_metadata: FileMetadata, device_metadata: DeviceMetadata
) -> Position | None:
    return file_metadata.position or build_position(device_metadata.lat, device_metadata.lng)


def resolve_capture_time(
    file_metadata: FileMetadata, device_metadata: DeviceMetadata, position: Position | None
) -> datetime | None:
    """Return the capture time in UTC from the most reliable source that has one."""
    local_taken_at = file_metadata.local_taken_at
    if file_metadata.taken_at is not None:
        return file_metadata.taken_at.astimezone(UTC)
    if local_taken_at is not None and position is not None:
        time_zone = ZoneInfo(find_time_zone(position))
        return local_taken_at.replace(tzinfo=time_zone).astimezone(UTC)
    if device_taken_at := discard_implausible_time(device_metadata.taken_at):
        return device_taken_at.astimezone(UTC)
    # Without a position the item is never matched, and a time that is off by the unknown offset
    # still sorts it next to its own day.
    return local_taken_at.replace(tzinfo=UTC) if local_taken_at else None
