import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Literal

from houselights.media.processing.capture import (
    DeviceMetadata,
    resolve_capture_time,
    resolve_position,
)
from houselights.media.processing.errors import PhotoTooLargeError, VideoTooLargeError
from houselights.media.processing.file_types import detect_file_type
from houselights.media.processing.limits import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from houselights.media.processing.photo import decode_photo
from houselights.media.processing.renditions import write_renditions
from houselights.media.processing.video import process_video

_MAX_WORKER_COUNT = 4
# Half of the cores stay free, so that uploads do not slow down other requests.
_WORKER_COUNT = min(max((os.cpu_count() or 1) // 2, 1), _MAX_WORKER_COUNT)
# A pool of its own bounds decoding memory and leaves the default pool free for downloads.
_executor = ThreadPoolExecutor(max_workers=_WORKER_COUNT, thread_name_prefix="media")


@dataclass(frozen=True)
class ProcessedMedia:
    kind: Literal["photo", "video"]
    content_type: str
    file_extension: str
    width: int
    height: int
    duration_s: float | None
    taken_at: datetime | None
    lat: float | None
    lng: float | None
    dominant_color: str
    thumbnail_path: Path
    display_path: Path
    video_path: Path | None


async def process_media_file(
    source_path: Path, output_directory: Path, device_metadata: DeviceMetadata
) -> ProcessedMedia:
    """Write the renditions of `source_path` into `output_directory`, in a worker thread.

    Raises an ApiError for a file that is unsupported, damaged or over a limit.
    """
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _process_file, source_path, output_directory, device_metadata
    )


def _process_file(
    source_path: Path, output_directory: Path, device_metadata: DeviceMetadata
) -> ProcessedMedia:
    file_type = detect_file_type(source_path)
    size_bytes = source_path.stat().st_size
    if file_type.kind == "photo":
        if size_bytes > MAX_PHOTO_BYTES:
            raise PhotoTooLargeError
        picture = decode_photo(source_path)
        video_path = duration_s = None
    else:
        if size_bytes > MAX_VIDEO_BYTES:
            raise VideoTooLargeError
        video_path = output_directory / "video.mp4"
        video = process_video(source_path, video_path)
        picture, duration_s = video.poster, video.duration_s

    renditions = write_renditions(picture.display_image, output_directory)
    position = resolve_position(picture.file_metadata, device_metadata)
    width, height = picture.upright_size
    return ProcessedMedia(
        kind=file_type.kind,
        content_type=file_type.content_type,
        file_extension=file_type.file_extension,
        width=width,
        height=height,
        duration_s=duration_s,
        taken_at=resolve_capture_time(picture.file_metadata, device_metadata, position),
        lat=position.lat if position else None,
        lng=position.lng if position else None,
        dominant_color=renditions.dominant_color,
        thumbnail_path=renditions.thumbnail_path,
        display_path=renditions.display_path,
        video_path=video_path,
    )
