import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import TYPE_CHECKING

from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from houselights.adapters.storage.interface import (
    READ_CHUNK_BYTES,
    ObjectNotFoundError,
    StorageConnectionError,
    StorageFullError,
    StoredObject,
    validate_key,
)

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

# A HEAD response has no body, so its error code is the HTTP status.
_NOT_FOUND_CODES = {"404", "NoSuchKey"}
# AWS has no capacity limit. These are the codes of Ceph and MinIO.
_STORAGE_FULL_CODES = {"QuotaExceeded", "XMinioStorageFull", "XMinioAdminBucketQuotaExceeded"}


class S3Storage:
    """Stores objects in one bucket. boto3 blocks, so every call runs in a worker thread."""

    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    async def put_file(self, key: str, source_path: Path) -> None:
        validate_key(key)
        with _translate_errors(key):
            await asyncio.to_thread(self._put_object, key, source_path)

    async def get_size(self, key: str) -> int:
        validate_key(key)
        with _translate_errors(key):
            response = await asyncio.to_thread(
                self._client.head_object, Bucket=self._bucket, Key=key
            )
        return response["ContentLength"]

    async def open_range(
        self, key: str, start: int = 0, length: int | None = None
    ) -> AsyncIterator[bytes]:
        validate_key(key)
        last_byte = "" if length is None else start + length - 1
        with _translate_errors(key):
            response = await asyncio.to_thread(
                self._client.get_object,
                Bucket=self._bucket,
                Key=key,
                Range=f"bytes={start}-{last_byte}",
            )
        return _stream_body(response["Body"])

    async def delete(self, key: str) -> None:
        validate_key(key)
        with _translate_errors(key):
            await asyncio.to_thread(self._client.delete_object, Bucket=self._bucket, Key=key)

    async def list_objects(self, prefix: str = "") -> AsyncIterator[StoredObject]:
        paginator = self._client.get_paginator("list_objects_v2")
        pages = iter(paginator.paginate(Bucket=self._bucket, Prefix=prefix))
        while page := await asyncio.to_thread(lambda: next(pages, None)):
            for entry in page.get("Contents", []):
                yield StoredObject(entry["Key"], entry["Size"], entry["LastModified"])

    def _put_object(self, key: str, source_path: Path) -> None:
        # One streamed PUT: a multipart upload would buffer its parts and leave them after a crash.
        with source_path.open("rb") as source_file:
            self._client.put_object(Bucket=self._bucket, Key=key, Body=source_file)


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        error_code = error.response["Error"]["Code"]
        if error_code in _NOT_FOUND_CODES:
            raise ObjectNotFoundError(key) from error
        if error_code in _STORAGE_FULL_CODES:
            raise StorageFullError(key) from error
        if error.response["ResponseMetadata"]["HTTPStatusCode"] >= 500:
            raise StorageConnectionError(key, error) from error
        raise
    except BotoCoreError as error:
        raise StorageConnectionError(key, error) from error


async def _stream_body(body: StreamingBody) -> AsyncIterator[bytes]:
    with closing(body):
        while chunk := await asyncio.to_thread(body.read, READ_CHUNK_BYTES):
            yield chunk
