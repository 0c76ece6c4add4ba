import re
from collections.abc import Mapping
from datetime import datetime

from houselights.core.geo import Position
from houselights.media.processing.capture import (
    FileMetadata,
    build_position,
    discard_implausible_time,
)

# Decimal degrees, as phones write them: "+52.5200+013.4050+034.000/".
_ISO_6709_PATTERN = re.compile(r"([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?![\d.])")


def read_video_metadata(tags: Mapping[str, str]) -> FileMetadata:
    position = _parse_position(tags.get("com.apple.quicktime.location.ISO6709", ""))
    position = position or _parse_position(tags.get("location", ""))

    # An export or a trim resets creation_time, but keeps Apple's tag.
    time = _parse_time(tags.get("com.apple.quicktime.creationdate", ""))
    time = time or _parse_time(tags.get("creation_time", ""))
    if time is not None and time.tzinfo is None:
        return FileMetadata(local_taken_at=time, position=position)
    return FileMetadata(taken_at=time, position=position)


def _parse_position(text: str) -> Position | None:
    match = _ISO_6709_PATTERN.match(text)
    return build_position(float(match[1]), float(match[2])) if match else None


def _parse_time(text: str) -> datetime | None:
    # FFmpeg joins the values of a repeated tag with semicolons.
    first_value = text.partition(";")[0]
    try:
        return discard_implausible_time(datetime.fromisoformat(first_value))
    except ValueError:
        return None
