"""One contract, run against the disk and against S3 (moto, in process)."""

import errno
import shutil
from datetime import UTC, datetime, timedelta

import boto3
import pytest
from botocore.stub import Stubber
from moto import mock_aws

from houselights.adapters.storage import (
    DiskStorage,
    ObjectNotFoundError,
    S3Storage,
    StorageConnectionError,
    StorageFullError,
)
from houselights.adapters.storage.interface import READ_CHUNK_BYTES

pytestmark = pytest.mark.anyio

BUCKET = "media"
KEY = "member/item/original.jpg"
CONTENT = b"0123456789"


@pytest.fixture
def s3_client():
    with mock_aws():
        client = boto3.client(
            "s3", region_name="us-east-1", aws_access_key_id="test", aws_secret_access_key="test"
        )
        client.create_bucket(Bucket=BUCKET)
        yield client


@pytest.fixture
def disk_storage(tmp_path):
    return DiskStorage(tmp_path / "store")


@pytest.fixture
def s3_storage(s3_client):
    return S3Storage(s3_client, BUCKET)


@pytest.fixture(params=["disk_storage", "s3_storage"])
def object_store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def source_path(tmp_path):
    path = tmp_path / "upload"
    path.write_bytes(CONTENT)
    return path


async def read_range(object_store, key, start=0, length=None):
    return b"".join([chunk async for chunk in await object_store.open_range(key, start, length)])


async def list_keys(object_store, prefix=""):
    return sorted([stored.key async for stored in object_store.list_objects(prefix)])


async def test_object_of_several_chunks_is_read_back_unchanged(object_store, source_path):
    content = bytes(range(251)) * (READ_CHUNK_BYTES // 100)
    source_path.write_bytes(content)

    await object_store.put_file(KEY, source_path)

    assert await read_range(object_store, KEY) == content


async def test_put_replaces_an_existing_object(object_store, source_path):
    await object_store.put_file(KEY, source_path)
    source_path.write_bytes(b"new")

    await object_store.put_file(KEY, source_path)

    assert await read_range(object_store, KEY) == b"new"


async def test_size_is_the_byte_count(object_store, source_path):
    await object_store.put_file(KEY, source_path)

    assert await object_store.get_size(KEY) == len(CONTENT)


@pytest.mark.parametrize(
    ("start", "length", "expected"),
    [(0, 1, b"0"), (2, 3, b"234"), (7, None, b"789"), (8, 50, b"89")],
)
async def test_range_returns_only_its_bytes(object_store, source_path, start, length, expected):
    await object_store.put_file(KEY, source_path)

    assert await read_range(object_store, KEY, start, length) == expected


async def test_size_of_a_missing_object_raises(object_store):
    with pytest.raises(ObjectNotFoundError):
        await object_store.get_size(KEY)


async def test_opening_a_missing_object_raises_before_the_first_chunk(object_store):
    with pytest.raises(ObjectNotFoundError):
        await object_store.open_range(KEY)


async def test_deleting_twice_leaves_no_object(object_store, source_path):
    await object_store.put_file(KEY, source_path)

    await object_store.delete(KEY)
    await object_store.delete(KEY)

    assert await list_keys(object_store) == []


@pytest.mark.parametrize(
    ("prefix", "expected"),
    [("", ["a/1", "a/2/x", "ab/1"]), ("a/", ["a/1", "a/2/x"]), ("a/2", ["a/2/x"]), ("c/", [])],
)
async def test_listing_filters_by_prefix(object_store, source_path, prefix, expected):
    for key in ["a/1", "a/2/x", "ab/1"]:
        await object_store.put_file(key, source_path)

    assert await list_keys(object_store, prefix) == expected


async def test_listing_reports_size_and_modification_time(object_store, source_path):
    # S3 truncates modification times to seconds.
    earliest_time = datetime.now(UTC) - timedelta(seconds=1)
    await object_store.put_file(KEY, source_path)

    [stored] = [stored async for stored in object_store.list_objects()]

    assert stored.size_bytes == len(CONTENT)
    assert earliest_time <= stored.modified_at <= datetime.now(UTC)


@pytest.mark.parametrize("key", ["", "../outside", "/absolute", "a/../b", "a//b", "a b"])
async def test_malformed_key_is_rejected(object_store, source_path, key):
    with pytest.raises(ValueError, match="must be segments"):
        await object_store.put_file(key, source_path)


async def test_full_disk_raises_and_leaves_no_partial_file(disk_storage, source_path, monkeypatch):
    def copy_until_full(_source_file, target_file):
        target_file.write(b"012")
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfileobj", copy_until_full)

    with pytest.raises(StorageFullError):
        await disk_storage.put_file(KEY, source_path)
    assert await list_keys(disk_storage) == []


async def test_server_error_of_the_bucket_is_a_connection_error(s3_client, s3_storage, source_path):
    with Stubber(s3_client) as stubber:
        stubber.add_client_error("put_object", "SlowDown", http_status_code=503)

        with pytest.raises(StorageConnectionError):
            await s3_storage.put_file(KEY, source_path)


async def test_full_bucket_raises(s3_client, s3_storage, source_path):
    with Stubber(s3_client) as stubber:
        stubber.add_client_error("put_object", "XMinioStorageFull", http_status_code=507)

        with pytest.raises(StorageFullError):
            await s3_storage.put_file(KEY, source_path)
