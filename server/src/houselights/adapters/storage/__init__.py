"""Object storage for media files, in a directory or an S3-compatible bucket."""

from houselights.adapters.storage.disk import DiskStorage, is_disk_full_error
from houselights.adapters.storage.factory import create_storage
from houselights.adapters.storage.interface import (
    ObjectNotFoundError,
    Storage,
    StorageConnectionError,
    StorageFullError,
    StoredObject,
)
from houselights.adapters.storage.s3 import S3Storage

__all__ = [
    "DiskStorage",
    "ObjectNotFoundError",
    "S3Storage",
    "Storage",
    "StorageConnectionError",
    "StorageFullError",
    "StoredObject",
    "create_storage",
    "is_disk_full_error",
]
