import re
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Protocol

READ_CHUNK_BYTES = 256 * 1024

# No segment starts with a dot, which rules out ".." and hidden files.
_KEY_PATTERN = re.compile(r"[\w-][\w.-]*(/[\w-][\w.-]*)*", re.ASCII)


class ObjectNotFoundError(Exception):
    def __init__(self, key: str) -> None:
        super().__init__(f"No object is stored under key={key!r}")


class StorageFullError(Exception):
    def __init__(self, key: str) -> None:
        super().__init__(f"The store has no space left for key={key!r}")


class StorageConnectionError(ConnectionError):
    """The store was unreachable or failed. Like every ConnectionError, it gives a 503."""

    def __init__(self, key: str, cause: Exception) -> None:
        super().__init__(f"The request to the store for key={key!r} failed: {cause}")


@dataclass(frozen=True)
class StoredObject:
    key: str
    size_bytes: int
    modified_at: datetime


class Storage(Protocol):
    async def put_file(self, key: str, source_path: Path) -> None:
        """Copy `source_path` to `key`. Readers see the whole object or none of it.

        Raises StorageFullError when the store has no space left.
        """

    async def get_size(self, key: str) -> int:
        """Return the object's size in bytes, or raise ObjectNotFoundError."""

    async def open_range(
        self, key: str, start: int = 0, length: int | None = None
    ) -> AsyncIterator[bytes]:
        """Stream `length` bytes from offset `start`, or the rest when `length` is None.

        The range must start inside the object and is cut off at its end. ObjectNotFoundError is
        raised by this call, not by the iterator, so that a route can still answer 404.
        """

    async def delete(self, key: str) -> None:
        """Delete the object. A missing object is not an error."""

    def list_objects(self, prefix: str = "") -> AsyncIterator[StoredObject]:
        """Yield every object whose key starts with `prefix`, in no particular order."""


def is_valid_key(key: str) -> bool:
    return _KEY_PATTERN.fullmatch(key) is not None


def validate_key(key: str) -> None:
    if not is_valid_key(key):
        raise ValueError(f"key={key!r} must be segments of [A-Za-z0-9._-] joined by '/'")
