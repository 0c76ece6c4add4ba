from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from houselights.context import AppContext, Job
from houselights.core.bulk import build_any_filter
from houselights.media.files import KEY_PREFIX, parse_storage_id
from houselights.media.models import MediaItem

# An upload stores its files before its row, so a recent file without a row is not an orphan.
ORPHAN_MIN_AGE = timedelta(days=1)
KEY_BATCH_SIZE = 1_000

logger = structlog.get_logger()


async def delete_orphaned_files(context: AppContext) -> None:
    """Delete the files that a crash left between the store and the database."""
    cutoff_time = context.adapters.clock.now() - ORPHAN_MIN_AGE
    storage_ids_by_key: dict[str, UUID] = {}
    async for stored_object in context.adapters.storage.list_objects(KEY_PREFIX):
        storage_id = parse_storage_id(stored_object.key)
        if storage_id is not None and stored_object.modified_at < cutoff_time:
            storage_ids_by_key[stored_object.key] = storage_id
        if len(storage_ids_by_key) == KEY_BATCH_SIZE:
            await delete_unreferenced_keys(context, storage_ids_by_key)
            storage_ids_by_key.clear()
    await delete_unreferenced_keys(context, storage_ids_by_key)


async def delete_unreferenced_keys(
    context: AppContext, storage_ids_by_key: dict[str, UUID]
) -> None:
    is_listed = build_any_filter(MediaItem.storage_id, storage_ids_by_key.values())
    async with context.database.transaction() as db_session:
        referenced_ids = set(
            await db_session.scalars(select(MediaItem.storage_id).where(is_listed))
        )
    for key, storage_id in storage_ids_by_key.items():
        if storage_id not in referenced_ids:
            await context.adapters.storage.delete(key)
            logger.info("orphaned_file_deleted", key=key)


JOBS = [Job(delete_orphaned_files, timedelta(days=1))]
