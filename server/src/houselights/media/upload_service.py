"""Turns a received file into an item. No database connection is held while it is decoded."""

import asyncio
import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.service import lock_user
from houselights.adapters.storage import Storage, StorageFullError, is_disk_full_error
from houselights.context import AppContext
from houselights.core.errors import ApiError
from houselights.core.geo import Position
from houselights.events.models import Event
from houselights.events.queries import MemberViewer
from houselights.events.service import resolve_event
from houselights.media import match_service, service
from houselights.media.errors import MediaDeletedError, QuotaExceededError, StorageUnavailableError
from houselights.media.files import MediaVariant, build_storage_key, delete_files
from houselights.media.import_schemas import UploadFields, UploadSource
from houselights.media.models import DeletedChecksum, HiddenChecksum, MediaItem, MediaKind
from houselights.media.processing import DeviceMetadata, ProcessedMedia, process_media_file
from houselights.media.queries import get_gallery_item
from houselights.media.schemas import GalleryItem

logger = structlog.get_logger()


@dataclass(frozen=True)
class Upload:
    user_id: UUID
    sha256: str
    size_bytes: int
    fields: UploadFields


@dataclass(frozen=True)
class UploadResult:
    item: GalleryItem
    is_created: bool


@contextmanager
def create_temporary_directory() -> Iterator[Path]:
    """A full disk inside the block raises StorageUnavailableError, so that the client retries."""
    try:
        with TemporaryDirectory(prefix="houselights-upload-") as directory:
            yield Path(directory)
    except OSError as error:
        if not is_disk_full_error(error):
            raise
        logger.error("temporary_directory_full")
        raise StorageUnavailableError from error


def describe_upload(user_id: UUID, source_path: Path, fields: UploadFields) -> Upload:
    with source_path.open("rb") as source_file:
        sha256 = hashlib.file_digest(source_file, "sha256").hexdigest()
    return Upload(user_id, sha256, source_path.stat().st_size, fields)


async def import_media_file(
    context: AppContext, user_id: UUID, source_path: Path, fields: UploadFields
) -> UploadResult:
    """Store the file as the member's item, or return the item that has the same bytes.

    This opens its own transactions, so the caller must not hold one.
    """
    upload = await asyncio.to_thread(describe_upload, user_id, source_path, fields)
    async with context.database.transaction() as db_session:
        event = await lock_chosen_event(db_session, upload)
        if duplicate := await admit_upload(db_session, context, upload, event):
            return duplicate

    storage = context.adapters.storage
    storage_id = uuid4()
    try:
        media = await process_and_store_files(storage, storage_id, source_path, fields)
        async with context.database.transaction() as db_session:
            result = await create_item(db_session, context, upload, media, storage_id)
    except ApiError:
        # After any other error the commit may have succeeded, so the orphan job decides.
        await delete_files(storage, [storage_id])
        raise
    if not result.is_created:
        await delete_files(storage, [storage_id])
    return result


async def lock_chosen_event(db_session: AsyncSession, upload: Upload) -> Event | None:
    if upload.fields.event_id is None:
        return None
    viewer = MemberViewer(upload.user_id)
    return await resolve_event(db_session, upload.fields.event_id, viewer, lock=True)


async def admit_upload(
    db_session: AsyncSession, context: AppContext, upload: Upload, chosen_event: Event | None
) -> UploadResult | None:
    """Lock the member and return their item with the same bytes, or None if one may be created."""
    user_id = upload.user_id
    await lock_user(db_session, user_id)
    item = await db_session.scalar(
        select(MediaItem).filter_by(user_id=user_id, sha256=upload.sha256)
    )
    if item is not None:
        if item.event_id is None and chosen_event is not None:
            await service.assign_items(db_session, user_id, [item], chosen_event)
        public_url = context.settings.public_url
        gallery_item = await get_gallery_item(db_session, user_id, item.id, public_url)
        return UploadResult(gallery_item, is_created=False)

    deleted_checksum = await db_session.get(DeletedChecksum, (user_id, upload.sha256))
    if deleted_checksum is not None and upload.fields.source is UploadSource.SCAN:
        raise MediaDeletedError
    used_bytes = await db_session.scalar(
        select(func.sum(MediaItem.size_bytes)).filter_by(user_id=user_id)
    )
    if (used_bytes or 0) + upload.size_bytes > context.settings.media_quota_bytes:
        raise QuotaExceededError
    return None


async def process_and_store_files(
    storage: Storage, storage_id: UUID, source_path: Path, fields: UploadFields
) -> ProcessedMedia:
    device_metadata = DeviceMetadata(fields.taken_at, fields.lat, fields.lng)
    with create_temporary_directory() as output_directory:
        media = await process_media_file(source_path, output_directory, device_metadata)
        paths = {
            MediaVariant.ORIGINAL: source_path,
            MediaVariant.THUMBNAIL: media.thumbnail_path,
            MediaVariant.DISPLAY: media.display_path,
            MediaVariant.VIDEO: media.video_path,
        }
        try:
            for variant, path in paths.items():
                if path is not None:
                    await storage.put_file(build_storage_key(storage_id, variant), path)
        except StorageFullError as error:
            logger.error("media_store_full")
            raise StorageUnavailableError from error
    return media


async def create_item(
    db_session: AsyncSession,
    context: AppContext,
    upload: Upload,
    media: ProcessedMedia,
    storage_id: UUID,
) -> UploadResult:
    """A chosen event is an assignment by hand, unless its geofence holds the item."""
    user_id = upload.user_id
    now = context.adapters.clock.now()
    chosen_event = await lock_chosen_event(db_session, upload)
    match = None
    if media.lat is not None and media.lng is not None and media.taken_at is not None:
        match = await match_service.find_and_lock_match(
            db_session,
            user_id,
            Position(media.lat, media.lng),
            media.taken_at,
            only_event_id=chosen_event.id if chosen_event else None,
        )
    # A concurrent request can have stored the same bytes or used the quota during decoding.
    if duplicate := await admit_upload(db_session, context, upload, chosen_event):
        return duplicate

    hidden_checksum = await db_session.get(HiddenChecksum, (user_id, upload.sha256))
    item = MediaItem(
        user_id=user_id,
        kind=MediaKind(media.kind),
        storage_id=storage_id,
        sha256=upload.sha256,
        content_type=media.content_type,
        file_extension=media.file_extension,
        size_bytes=upload.size_bytes,
        width=media.width,
        height=media.height,
        dominant_color=media.dominant_color,
        duration_s=media.duration_s,
        taken_at=media.taken_at,
        lat=media.lat,
        lng=media.lng,
        hide_reason=hidden_checksum.reason if hidden_checksum else None,
        created_at=now,
    )
    db_session.add(item)
    await db_session.flush()
    await db_session.execute(
        delete(DeletedChecksum).filter_by(user_id=user_id, sha256=upload.sha256)
    )
    if match is not None:
        await match_service.apply_match(db_session, item.id, match, now)
    elif chosen_event is not None:
        await service.assign_items(db_session, user_id, [item], chosen_event)

    gallery_item = await get_gallery_item(db_session, user_id, item.id, context.settings.public_url)
    return UploadResult(gallery_item, is_created=True)
