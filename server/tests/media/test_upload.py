import asyncio
import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from houselights.adapters.storage import StorageFullError
from houselights.media import upload_form, upload_service
from houselights.media.processing import MAX_PHOTO_BYTES, VIDEO_DURATION_MESSAGE, VIDEO_SIZE_MESSAGE
from tests.factories.media_files import build_heic, build_jpeg, build_video
from tests.factories.media_items import build_event_photo, post_media, upload_photo

TAKEN_AT = datetime(2024, 7, 13, 19, 30, tzinfo=UTC)
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def count_items(client):
    return client.get("/media/counts").json()["all"]


@pytest.fixture
def post_stream(lifespan_client, run_async):
    """Send an endless file lazily. Return the response and the number of chunks that were read."""

    async def post(headers):
        read_chunk_count = 0

        async def generate_body():
            nonlocal read_chunk_count
            while True:
                read_chunk_count += 1
                yield FILE_PART_START if read_chunk_count == 1 else bytes(1024)
                await asyncio.sleep(0)

        transport = httpx.ASGITransport(lifespan_client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            response = await client.post(
                "/media", content=generate_body(), headers=FORM_HEADERS | headers
            )
        return response, read_chunk_count

    return lambda headers: run_async(post, headers)


@pytest.mark.parametrize("build_file", [build_jpeg, build_heic, build_video])
def test_upload_returns_the_capture_time_and_position_of_the_file(member_client, build_file):
    response = post_media(member_client, build_file(taken_at=TAKEN_AT, position=(-34.6, -58.4)))

    item = response.json()
    assert response.status_code == 201
    assert item["takenAt"] == "2024-07-13T19:30:00Z"
    assert (item["lat"], item["lng"]) == pytest.approx((-34.6, -58.4))


def test_uploaded_item_is_private(member_client, live_concert):
    assert upload_photo(member_client, live_concert)["visibility"] == "private"


def test_photo_dated_in_the_future_creates_no_checkin(member_client, upcoming_concert):
    upload_photo(member_client, upcoming_concert)

    assert member_client.get("/me").json()["checkinCount"] == 0


def test_video_has_its_measured_duration(member_client):
    item = post_media(member_client, build_video(duration_s=2)).json()

    assert (item["kind"], item["durationS"]) == ("video", pytest.approx(2, abs=0.1))


def test_local_time_without_an_offset_uses_the_zone_of_the_position(member_client):
    local_time = datetime.fromisoformat("2023-12-30T23:04:21")

    item = post_media(member_client, build_jpeg(local_time, (25.04, 121.56))).json()

    assert item["takenAt"] == "2023-12-30T15:04:21Z"


def test_position_of_zero_zero_is_uploaded_without_a_position(member_client):
    item = post_media(member_client, build_jpeg(TAKEN_AT, (0, 0))).json()

    assert (item["lat"], item["lng"], item["eventId"]) == (None, None, None)


def test_device_metadata_fills_what_the_file_lacks(member_client):
    response = post_media(
        member_client, build_jpeg(), takenAt=TAKEN_AT.isoformat(), lat=51.5, lng=0
    )

    item = response.json()
    assert (item["takenAt"], item["lat"], item["lng"]) == ("2024-07-13T19:30:00Z", 51.5, 0)


@pytest.mark.parametrize("value", ["", "NaN"])
def test_empty_device_position_is_no_position(member_client, value):
    response = post_media(member_client, build_jpeg(), lat=value, lng=value)

    assert (response.status_code, response.json()["lat"]) == (201, None)


@pytest.mark.parametrize(
    "fields", [{"lat": 91}, {"takenAt": "yesterday"}, {"source": "camera"}, {"eventId": "1"}]
)
def test_invalid_field_is_refused(member_client, fields):
    response = post_media(member_client, build_jpeg(), **fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"file": "photo"}},
        {"files": {"photo": ("a.jpg", b"bytes")}},
        {"files": [("file", ("a.jpg", b"first")), ("file", ("b.jpg", b"second"))]},
        {"content": b"not multipart", "headers": FORM_HEADERS},
    ],
)
def test_body_without_exactly_one_file_is_refused(member_client, request_options):
    assert member_client.post("/media", **request_options).status_code == 422


@pytest.mark.parametrize(
    ("build_content", "status_code", "code"),
    [
        (lambda: b"", 422, "unreadable_media"),
        (lambda: build_jpeg(size=(800, 600))[:2000], 422, "unreadable_media"),
        (lambda: b"<html>not a photo</html>", 422, "unsupported_media_type"),
        (lambda: build_jpeg() + bytes(MAX_PHOTO_BYTES), 413, "media_too_large"),
    ],
    ids=["empty", "truncated", "mislabelled", "oversized"],
)
def test_unusable_file_is_refused_and_nothing_is_stored(
    member_client, list_stored_files, build_content, status_code, code
):
    response = post_media(member_client, build_content())

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert (count_items(member_client), list_stored_files()) == (0, [])


def test_90_second_video_is_refused_with_the_length_limit_message(member_client):
    response = post_media(member_client, build_video(duration_s=90))

    assert (response.status_code, response.json()["message"]) == (422, VIDEO_DURATION_MESSAGE)


def test_guest_is_refused_before_the_body_is_read(post_stream):
    response, read_chunk_count = post_stream({})

    assert (response.status_code, read_chunk_count) == (401, 0)


def test_declared_length_over_the_limit_is_refused_before_the_body_is_read(member, post_stream):
    headers = {"Authorization": f"Bearer {member.token}", "Content-Length": str(300 * 1024**2)}

    response, read_chunk_count = post_stream(headers)

    assert (response.status_code, read_chunk_count) == (413, 0)
    assert response.json()["message"] == VIDEO_SIZE_MESSAGE


def test_body_without_a_declared_length_is_refused_at_the_limit(member, post_stream, monkeypatch):
    monkeypatch.setattr(upload_form, "MAX_BODY_BYTES", 10 * 1024)

    response, read_chunk_count = post_stream({"Authorization": f"Bearer {member.token}"})

    assert (response.status_code, read_chunk_count) == (413, 11)


def test_upload_over_the_quota_is_refused(member_client, settings, monkeypatch):
    content = build_jpeg()
    monkeypatch.setattr(settings, "media_quota_bytes", len(content) + 1)
    post_media(member_client, content)

    response = post_media(member_client, build_jpeg(TAKEN_AT))

    assert (response.status_code, response.json()["code"]) == (413, "quota_exceeded")


def test_full_store_gives_a_retryable_error_and_keeps_nothing(
    member_client, context, list_stored_files, monkeypatch
):
    put_file = context.adapters.storage.put_file

    async def put_only_the_original(key, source_path):
        if not key.endswith(".original"):
            raise StorageFullError(key)
        await put_file(key, source_path)

    monkeypatch.setattr(context.adapters.storage, "put_file", put_only_the_original)

    response = post_media(member_client, build_jpeg())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (count_items(member_client), list_stored_files()) == (0, [])


def test_no_connection_is_held_during_decoding(member_client, context, monkeypatch):
    process_media_file = upload_service.process_media_file
    connection_counts = []

    async def record_connection_count(*arguments):
        connection_counts.append(context.database.engine.pool.checkedout())
        return await process_media_file(*arguments)

    monkeypatch.setattr(upload_service, "process_media_file", record_connection_count)

    upload_photo(member_client)

    assert connection_counts == [0]


def test_unknown_chosen_event_is_refused(member_client, list_stored_files):
    response = post_media(member_client, build_jpeg(), eventId=uuid4())

    assert (response.status_code, list_stored_files()) == (404, [])


def test_repeated_upload_returns_the_existing_item(member_client):
    first_item = post_media(member_client, build_jpeg()).json()

    response = post_media(member_client, build_jpeg())

    assert (response.status_code, response.json()) == (200, first_item)


def test_two_members_can_store_the_same_bytes(member, other_member):
    post_media(member.client, build_jpeg())

    assert post_media(other_member.client, build_jpeg()).status_code == 201


def test_concurrent_uploads_of_the_same_bytes_store_one_item(
    member_client, live_concert, list_stored_files
):
    content = build_event_photo(live_concert)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_media(member_client, content), range(8)))

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert len(list_stored_files()) == 3


def test_scan_does_not_restore_a_deleted_item(member_client):
    item = post_media(member_client, build_jpeg(), source="scan").json()
    member_client.delete(f"/media/{item['id']}")

    response = post_media(member_client, build_jpeg(), source="scan")

    assert (response.status_code, response.json()["code"]) == (409, "media_deleted")


def test_picking_restores_a_deleted_item(member_client):
    item = post_media(member_client, build_jpeg()).json()
    member_client.delete(f"/media/{item['id']}")

    assert post_media(member_client, build_jpeg(), source="pick").status_code == 201


def get_checksum_statuses(client, content):
    checksums = [hashlib.sha256(content).hexdigest()]
    items = client.post("/media/checksums", json={"checksums": checksums}).json()["items"]
    return [(item["status"], item["mediaId"]) for item in items]


def test_checksum_check_reports_a_stored_item(member_client):
    item = post_media(member_client, build_jpeg()).json()

    assert get_checksum_statuses(member_client, build_jpeg()) == [("stored", item["id"])]


def test_checksum_check_reports_a_deleted_item(member_client):
    item = post_media(member_client, build_jpeg()).json()
    member_client.delete(f"/media/{item['id']}")

    assert get_checksum_statuses(member_client, build_jpeg()) == [("deleted", None)]


def test_checksum_check_reports_a_restored_item_only_as_stored(member_client):
    member_client.delete(f"/media/{post_media(member_client, build_jpeg()).json()['id']}")
    item = post_media(member_client, build_jpeg()).json()

    assert get_checksum_statuses(member_client, build_jpeg()) == [("stored", item["id"])]


def test_checksum_check_ignores_other_members_items(member, other_member):
    post_media(other_member.client, build_jpeg())

    assert get_checksum_statuses(member.client, build_jpeg()) == []
