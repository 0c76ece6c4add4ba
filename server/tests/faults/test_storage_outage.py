"""Each route's answer to a failing store. The drills stop and fill a real S3 endpoint."""

import errno
from unittest.mock import AsyncMock, Mock

import pytest

from houselights.adapters.storage import StorageConnectionError
from tests.factories.media_files import build_jpeg
from tests.factories.media_items import post_media, upload_photo

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def stop_storage(context):
    def stop():
        error = StorageConnectionError("key", ConnectionRefusedError())
        for method_name in ("put_file", "get_size", "open_range", "delete"):
            setattr(context.adapters.storage, method_name, AsyncMock(side_effect=error))

    return stop


def test_upload_gives_a_retryable_error(member_client, stop_storage):
    stop_storage()

    assert post_media(member_client, build_jpeg()).status_code == 503


def test_download_gives_a_retryable_error(member_client, stop_storage):
    item = upload_photo(member_client)
    stop_storage()

    assert member_client.get(item["url"]).status_code == 503


def test_deletion_succeeds(member_client, stop_storage):
    item = upload_photo(member_client)
    stop_storage()

    assert member_client.delete(f"/media/{item['id']}").status_code == 204


@pytest.mark.parametrize(
    "writer_name",
    [
        "houselights.media.upload_form.copy_to_path",
        "houselights.media.processing.pipeline.write_renditions",
    ],
)
def test_full_temporary_directory_gives_a_retryable_error(member_client, monkeypatch, writer_name):
    monkeypatch.setattr(writer_name, Mock(side_effect=DISK_FULL_ERROR))

    response = post_media(member_client, build_jpeg())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
