import struct
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from numbers import Real
from typing import Any

from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

from houselights.core.geo import Position
from houselights.media.processing.capture import (
    FileMetadata,
    build_position,
    discard_implausible_time,
)

Tags = Mapping[int, Any]

_SECONDS_PER_DAY = 24 * 3600
_TRANSPOSE_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def read_exif(image: Image.Image) -> tuple[FileMetadata, Image.Transpose | None]:
    """Return the photo's metadata and the transposition that makes it upright."""
    try:
        exif = image.getexif()
        photo_tags = exif.get_ifd(IFD.Exif)
        gps_tags = exif.get_ifd(IFD.GPSInfo)
        orientation = exif.get(Base.Orientation)
    except (SyntaxError, ValueError, IndexError, OSError, struct.error):
        # A damaged EXIF block does not make the picture unusable.
        return FileMetadata(), None

    local_time_text = _read_text(photo_tags, Base.DateTimeOriginal)
    offset_text = _read_text(photo_tags, Base.OffsetTimeOriginal)
    offset_time = _parse_time(local_time_text + offset_text, "%Y:%m:%d %H:%M:%S%z")
    file_metadata = FileMetadata(
        taken_at=offset_time or _read_gps_time(gps_tags),
        local_taken_at=_parse_time(local_time_text, "%Y:%m:%d %H:%M:%S"),
        position=_read_position(gps_tags),
    )
    return file_metadata, _TRANSPOSE_BY_ORIENTATION.get(orientation)


def _read_text(tags: Tags, tag: int) -> str:
    value = tags.get(tag)
    if isinstance(value, bytes):
        value = value.decode("ascii", errors="replace")
    return value.strip("\0 ") if isinstance(value, str) else ""


def _parse_time(text: str, time_format: str) -> datetime | None:
    try:
        time = datetime.strptime(text, time_format)  # noqa: DTZ007 (a camera's clock has no zone)
    except ValueError:
        return None
    return discard_implausible_time(time)


def _read_sexagesimal(tags: Tags, tag: int) -> float | None:
    """Read three rationals (degrees or hours, minutes, seconds). A 0/0 rational gives NaN."""
    match tags.get(tag):
        case (Real() as whole, Real() as minutes, Real() as seconds):
            return float(whole) + float(minutes) / 60 + float(seconds) / 3600
        case _:
            return None


def _read_gps_time(gps_tags: Tags) -> datetime | None:
    date = _parse_time(_read_text(gps_tags, GPS.GPSDateStamp), "%Y:%m:%d")
    hours = _read_sexagesimal(gps_tags, GPS.GPSTimeStamp)
    if date is None or hours is None or not 0 <= hours * 3600 <= _SECONDS_PER_DAY:
        return None
    return date.replace(tzinfo=UTC) + timedelta(seconds=round(hours * 3600))


def _read_position(gps_tags: Tags) -> Position | None:
    lat = _read_sexagesimal(gps_tags, GPS.GPSLatitude)
    lng = _read_sexagesimal(gps_tags, GPS.GPSLongitude)
    if lat is None or lng is None:
        return None
    is_south = _read_text(gps_tags, GPS.GPSLatitudeRef).upper().startswith("S")
    is_west = _read_text(gps_tags, GPS.GPSLongitudeRef).upper().startswith("W")
    return build_position(-abs(lat) if is_south else lat, -abs(lng) if is_west else lng)
