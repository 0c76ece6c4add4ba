"""The storage keys of an item's files."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

import structlog

from houselights.adapters.storage import Storage, StorageConnectionError

KEY_PREFIX = "media/"

logger = structlog.get_logger()


class MediaVariant(StrEnum):
    THUMBNAIL = "thumbnail"
    DISPLAY = "display"
    VIDEO = "video"
    ORIGINAL = "original"


def build_storage_key(storage_id: UUID, variant: MediaVariant) -> str:
    # The two-digit directory bounds the number of files per directory on disk.
    return f"{KEY_PREFIX}{storage_id.hex[:2]}/{storage_id.hex}.{variant}"


def parse_storage_id(key: str) -> UUID | None:
    """Return None for a key that `build_storage_key` did not produce."""
    file_name = key.rpartition("/")[2]
    try:
        return UUID(file_name.partition(".")[0])
    except ValueError:
        return None


async def delete_files(storage: Storage, storage_ids: Iterable[UUID]) -> None:
    """Delete files that no row names. During an outage, the orphan job deletes them later."""
    try:
        for storage_id in storage_ids:
            for variant in MediaVariant:
                await storage.delete(build_storage_key(storage_id, variant))
    except StorageConnectionError as error:
        logger.error("file_deletion_failed", error=str(error))
