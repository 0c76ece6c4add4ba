from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from houselights.core.schemas import Schema
from houselights.events.models import EventStatus
from houselights.media.models import Assignment, HideReason, MediaKind, MediaVisibility

MAX_BATCH_SIZE = 500

MediaIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class MediaPreview(Schema):
    """What a grid or the viewer needs. `url` is a photo's display rendition or a video's poster."""

    id: UUID
    kind: MediaKind
    url: str
    thumbnail_url: str
    video_url: str | None
    width: int
    height: int
    dominant_color: str
    duration_s: float | None
    taken_at: datetime | None


class MediaOwner(Schema):
    id: UUID
    display_name: str


class PublicMediaItem(MediaPreview):
    event_id: UUID
    owner: MediaOwner


class MediaEvent(Schema):
    id: UUID
    title: str
    status: EventStatus
    starts_at: datetime
    time_zone: str


class GalleryItem(MediaPreview):
    """An item as its owner sees it. Its URLs need the owner's Bearer token unless it is public."""

    user_id: UUID
    event_id: UUID | None
    event: MediaEvent | None
    assignment: Assignment | None
    visibility: MediaVisibility
    hide_reason: HideReason | None
    shared_at: datetime | None = Field(
        description="Stays set while a shared item is hidden, until its owner unshares it."
    )
    lat: float | None
    lng: float | None
    original_url: str
    file_name: str
    created_at: datetime


class GalleryItemList(Schema):
    items: list[GalleryItem]


class GalleryFilter(StrEnum):
    ALL = "all"
    SHARED = "shared"
    PRIVATE = "private"
    VIDEOS = "videos"
    UNMATCHED = "unmatched"


class GalleryCounts(Schema):
    all: int
    shared: int
    private: int
    videos: int
    unmatched: int


class MediaUpdate(Schema):
    """An omitted field stays unchanged. A null `eventId` makes the item Unmatched."""

    event_id: UUID | None = None
    visibility: Literal["private", "public"] | None = None

    @property
    def changes_event(self) -> bool:
        return "event_id" in self.model_fields_set


class MediaBatchUpdate(MediaUpdate):
    ids: MediaIds


class MediaBatchDelete(Schema):
    ids: MediaIds
