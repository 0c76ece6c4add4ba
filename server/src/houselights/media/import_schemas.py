"""Bodies of the routes that a photo import uses."""

import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from houselights.core.schemas import (
    MAX_TIMESTAMP,
    MIN_TIMESTAMP,
    Latitude,
    Longitude,
    Schema,
    Timestamp,
)
from houselights.events.geofence import Geofence
from houselights.events.schemas import Picture

CELLS_PER_DEGREE = 4
MAX_LOOKUP_CELL_COUNT = 5_000
MAX_CHECKSUM_COUNT = 1_000

Sha256 = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class UploadSource(StrEnum):
    PICK = "pick"
    SCAN = "scan"


class UploadFields(Schema):
    """`takenAt`, `lat` and `lng` are the device's values. They fill what the file lacks."""

    source: UploadSource = UploadSource.PICK
    taken_at: Timestamp | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    event_id: UUID | None = None

    @field_validator("taken_at", "lat", "lng", "event_id", mode="before")
    @classmethod
    def parse_missing_value(cls, value: object) -> object:
        return None if value in ("", "NaN") else value


class MediaLimits(Schema):
    max_photo_bytes: int
    max_video_bytes: int
    max_video_duration_s: int
    photo_size_message: str
    video_size_message: str
    video_duration_message: str


class ChecksumRequest(Schema):
    checksums: list[Sha256] = Field(max_length=MAX_CHECKSUM_COUNT)


class ChecksumStatus(Schema):
    sha256: str
    status: Literal["stored", "deleted"]
    media_id: UUID | None
    event_id: UUID | None


class ChecksumStatusList(Schema):
    items: list[ChecksumStatus]


class LookupCell(Schema):
    """A UTC date and a 0.25-degree cell. Each index is floor(degrees * 4)."""

    date: dt.date = Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())
    lat_index: int = Field(ge=-90 * CELLS_PER_DEGREE, le=90 * CELLS_PER_DEGREE)
    lng_index: int = Field(ge=-180 * CELLS_PER_DEGREE, le=180 * CELLS_PER_DEGREE)


class GeofenceLookupRequest(Schema):
    cells: list[LookupCell] = Field(max_length=MAX_LOOKUP_CELL_COUNT)


class GeofenceCandidate(Schema):
    event_id: UUID
    title: str
    starts_at: dt.datetime
    time_zone: str
    venue_id: UUID
    venue_name: str
    city: str
    cover: Picture | None
    geofence: Geofence
    has_checkin: bool
    is_saved: bool
    is_attended: bool


class GeofenceCandidateList(Schema):
    items: list[GeofenceCandidate]


class AttendedEventWindow(Schema):
    event_id: UUID
    title: str
    starts_at: dt.datetime
    time_zone: str
    venue_name: str | None
    city: str | None
    window_starts_at: dt.datetime
    window_ends_at: dt.datetime
