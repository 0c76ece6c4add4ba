import asyncio
import errno
import os
import shutil
import stat
from collections.abc import AsyncIterator, Iterator
from contextlib import suppress
from datetime import UTC, datetime
from itertools import islice
from pathlib import Path
from uuid import uuid4

from houselights.adapters.storage.interface import (
    READ_CHUNK_BYTES,
    ObjectNotFoundError,
    StorageFullError,
    StoredObject,
    is_valid_key,
    validate_key,
)

_LIST_BATCH_SIZE = 1000


def is_disk_full_error(error: OSError) -> bool:
    return error.errno in (errno.ENOSPC, errno.EDQUOT)


class DiskStorage:
    """Stores each object as the file `root/key`."""

    def __init__(self, root: Path) -> None:
        self._root = root

    async def put_file(self, key: str, source_path: Path) -> None:
        try:
            await asyncio.to_thread(_copy_atomically, source_path, self._get_path(key))
        except OSError as error:
            if is_disk_full_error(error):
                raise StorageFullError(key) from error
            raise

    async def get_size(self, key: str) -> int:
        try:
            file_status = await asyncio.to_thread(self._get_path(key).stat)
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error
        return file_status.st_size

    async def open_range(
        self, key: str, start: int = 0, length: int | None = None
    ) -> AsyncIterator[bytes]:
        size_bytes = await self.get_size(key)
        end = size_bytes if length is None else min(start + length, size_bytes)
        return _stream_range(self._get_path(key), start, end)

    async def delete(self, key: str) -> None:
        await asyncio.to_thread(self._get_path(key).unlink, missing_ok=True)

    async def list_objects(self, prefix: str = "") -> AsyncIterator[StoredObject]:
        stored_objects = self._walk_objects(prefix)
        while batch := await asyncio.to_thread(list, islice(stored_objects, _LIST_BATCH_SIZE)):
            for stored_object in batch:
                yield stored_object

    def _get_path(self, key: str) -> Path:
        validate_key(key)
        return self._root / key

    def _walk_objects(self, prefix: str) -> Iterator[StoredObject]:
        prefix_directory = self._root / prefix.rpartition("/")[0]
        for directory, _, file_names in os.walk(prefix_directory):
            for file_name in file_names:
                path = Path(directory, file_name)
                key = path.relative_to(self._root).as_posix()
                if not key.startswith(prefix) or not is_valid_key(key):
                    continue
                # A concurrent request can delete the file after the directory was read.
                with suppress(FileNotFoundError):
                    file_status = path.stat()
                    modified_at = datetime.fromtimestamp(file_status.st_mtime, UTC)
                    yield StoredObject(key, file_status.st_size, modified_at)


def _copy_atomically(source_path: Path, target_path: Path) -> None:
    target_path.parent.mkdir(mode=stat.S_IRWXU, parents=True, exist_ok=True)
    # The temporary name is a valid key, so the orphan job lists and deletes what a crash leaves.
    temporary_path = target_path.with_name(f"{target_path.name}.{uuid4().hex}.tmp")
    try:
        with source_path.open("rb") as source_file, temporary_path.open("wb") as temporary_file:
            shutil.copyfileobj(source_file, temporary_file)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        temporary_path.replace(target_path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _sync_directory(target_path.parent)


def _sync_directory(directory: Path) -> None:
    """Without this, a power failure can undo a rename whose database row has been committed."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def _stream_range(path: Path, start: int, end: int) -> AsyncIterator[bytes]:
    with await asyncio.to_thread(path.open, "rb") as file:
        file.seek(start)
        for offset in range(start, end, READ_CHUNK_BYTES):
            yield await asyncio.to_thread(file.read, min(READ_CHUNK_BYTES, end - offset))
