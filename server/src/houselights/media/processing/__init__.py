"""Validates an uploaded file, reads its capture metadata and writes its renditions."""

from houselights.media.processing.capture import DeviceMetadata
from houselights.media.processing.errors import PROCESSING_ERRORS
from houselights.media.processing.limits import (
    MAX_PHOTO_BYTES,
    MAX_VIDEO_BYTES,
    MAX_VIDEO_DURATION_S,
    PHOTO_SIZE_MESSAGE,
    VIDEO_DURATION_MESSAGE,
    VIDEO_SIZE_MESSAGE,
)
from houselights.media.processing.pipeline import ProcessedMedia, process_media_file

__all__ = [
    "MAX_PHOTO_BYTES",
    "MAX_VIDEO_BYTES",
    "MAX_VIDEO_DURATION_S",
    "PHOTO_SIZE_MESSAGE",
    "PROCESSING_ERRORS",
    "VIDEO_DURATION_MESSAGE",
    "VIDEO_SIZE_MESSAGE",
    "DeviceMetadata",
    "ProcessedMedia",
    "process_media_file",
]
