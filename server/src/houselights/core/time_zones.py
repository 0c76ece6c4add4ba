from tzfpy import get_tz

from houselights.core.geo import Position


def find_time_zone(position: Position) -> str:
    """Return the name of the IANA time zone at `position`."""
    return get_tz(position.lng, position.lat) or "UTC"
