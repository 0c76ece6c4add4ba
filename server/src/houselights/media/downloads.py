"""Authorises a download and streams the file, whole or as one byte range."""

import re
from dataclasses import dataclass
from uuid import UUID

from fastapi import Response
from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.adapters.storage import Storage
from houselights.events.queries import Viewer
from houselights.media.errors import MediaNotFoundError, RangeNotSatisfiableError
from houselights.media.files import MediaVariant, build_storage_key
from houselights.media.models import MediaItem, MediaVisibility
from houselights.media.queries import IS_VISIBLE_TO_GUESTS, build_file_name

RENDITION_CONTENT_TYPES = {
    MediaVariant.THUMBNAIL: "image/jpeg",
    MediaVariant.DISPLAY: "image/jpeg",
    MediaVariant.VIDEO: "video/mp4",
}
# RFC 9110 lets a server ignore other forms, such as several ranges, and send the whole file.
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(\d{1,18})-(\d{0,18})|bytes=-(\d{1,18})", re.ASCII)


@dataclass(frozen=True)
class Download:
    storage_key: str
    content_type: str
    headers: dict[str, str]


def build_access_filter(viewer: Viewer | None, variant: MediaVariant) -> ColumnElement[bool]:
    is_owner = MediaItem.user_id == viewer.id if viewer else false()
    if variant is MediaVariant.ORIGINAL:
        return is_owner
    if viewer and viewer.is_moderator:
        is_reviewable = MediaItem.visibility != MediaVisibility.PRIVATE
        return or_(is_owner, and_(is_reviewable, User.deleted_at.is_(None)))
    return or_(is_owner, IS_VISIBLE_TO_GUESTS)


async def authorize_download(
    db_session: AsyncSession, media_id: UUID, variant: MediaVariant, viewer: Viewer | None
) -> Download:
    """A missing item and a forbidden one raise the same error."""
    result = await db_session.execute(
        select(MediaItem.storage_id, MediaItem.content_type, MediaItem.file_extension)
        .join(User, User.id == MediaItem.user_id)
        .where(MediaItem.id == media_id, build_access_filter(viewer, variant))
    )
    item = result.first()
    if item is None:
        raise MediaNotFoundError

    headers = {
        "Accept-Ranges": "bytes",
        # Each use of a cached copy is authorised again, so an unshare takes effect at once.
        "Cache-Control": "private, no-cache",
        "ETag": f'"{media_id.hex}-{variant}"',
        "X-Content-Type-Options": "nosniff",
    }
    if variant is MediaVariant.ORIGINAL:
        file_name = build_file_name(media_id, item.file_extension)
        headers["Content-Disposition"] = f'attachment; filename="{file_name}"'
    content_type = RENDITION_CONTENT_TYPES.get(variant, item.content_type)
    return Download(build_storage_key(item.storage_id, variant), content_type, headers)


def parse_range_header(range_header: str, size_bytes: int) -> range | None:
    """Return the requested byte offsets, or None when the whole file is to be sent."""
    match = SINGLE_RANGE_PATTERN.fullmatch(range_header)
    if match is None:
        return None
    first_offset, last_offset, suffix_length = match.groups()
    if suffix_length:
        offsets = range(max(size_bytes - int(suffix_length), 0), size_bytes)
    else:
        end = min(int(last_offset) + 1, size_bytes) if last_offset else size_bytes
        offsets = range(int(first_offset), end)
    if not offsets:
        raise RangeNotSatisfiableError(headers={"Content-Range": f"bytes */{size_bytes}"})
    return offsets


async def stream_download(storage: Storage, download: Download, range_header: str) -> Response:
    size_bytes = await storage.get_size(download.storage_key)
    requested_offsets = parse_range_header(range_header, size_bytes)
    offsets = requested_offsets or range(size_bytes)
    headers = download.headers | {"Content-Length": str(len(offsets))}
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{size_bytes}"
    return StreamingResponse(
        await storage.open_range(download.storage_key, offsets.start, len(offsets)),
        status_code=206 if requested_offsets else 200,
        media_type=download.content_type,
        headers=headers,
    )
