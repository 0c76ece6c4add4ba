"""Input past each limit, sent to a process whose memory is capped. Needs Linux."""

import re
import resource
import struct
import zlib
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image

from houselights.application import MAX_JSON_BODY_BYTES
from houselights.catalogue.history_import.parser import MAX_ROW_COUNT
from houselights.catalogue.history_import.router import MAX_FILE_BYTES
from houselights.core.pagination import MAX_PAGE_SIZE
from houselights.core.tabular.reader import MAX_COLUMN_COUNT
from houselights.discovery.search_schemas import MAX_QUERY_LENGTH
from houselights.events.models import MAX_LINEUP_SIZE
from houselights.media.import_schemas import MAX_CHECKSUM_COUNT, MAX_LOOKUP_CELL_COUNT
from houselights.media.processing import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from houselights.media.schemas import MAX_BATCH_SIZE
from tests.factories.media_files import (
    build_heic,
    build_jpeg,
    build_photo,
    build_video,
    encode_image,
)

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 768 * MEBIBYTE
# 256 megapixels, which take 1 GB to decode. WebP allows no edge above 16,383.
HUGE_EDGE_PX = 16_000
DEFAULT_SIZE = (96, 64)


def build_huge_jpeg():
    width, height = DEFAULT_SIZE
    huge_size = struct.pack(">HH", HUGE_EDGE_PX, HUGE_EDGE_PX)
    return build_jpeg().replace(struct.pack(">HH", height, width), huge_size)


def build_huge_png():
    content = bytearray(build_photo("PNG"))
    # The IHDR chunk's type starts at byte 12, its size at 16 and its checksum at 29.
    struct.pack_into(">II", content, 16, HUGE_EDGE_PX, HUGE_EDGE_PX)
    struct.pack_into(">I", content, 29, zlib.crc32(content[12:29]))
    return bytes(content)


def build_huge_webp():
    content = bytearray(encode_image(Image.new("RGB", DEFAULT_SIZE), "WEBP"))
    # The VP8 frame header's size starts at byte 26.
    struct.pack_into("<HH", content, 26, HUGE_EDGE_PX, HUGE_EDGE_PX)
    return bytes(content)


def build_huge_heic():
    huge_size = struct.pack(">II", HUGE_EDGE_PX, HUGE_EDGE_PX)
    return build_heic().replace(struct.pack(">II", *DEFAULT_SIZE), huge_size)


def build_upload(content, path="/media"):
    return {"method": "POST", "url": path, "files": {"file": ("upload", BytesIO(content))}}


def build_history_upload(content):
    return build_upload(b"date,artists\n" + content, "/history-imports")


def build_post(path, **body):
    return {"method": "POST", "url": path, "json": body}


def iterate_cases():
    """Yield each limit's name, a request that exceeds it and the expected error code."""
    video = build_video()
    huge_video = build_video(0.2, size=(8192, 8192), encoder_options={"preset": "ultrafast"})
    yield "photo size", build_upload(build_jpeg().ljust(MAX_PHOTO_BYTES + 1)), "media_too_large"
    yield "video size", build_upload(video.ljust(MAX_VIDEO_BYTES + 1)), "media_too_large"
    yield "upload size", build_upload(video.ljust(2 * MAX_VIDEO_BYTES)), "media_too_large"
    yield "video duration", build_upload(build_video(90)), "video_too_long"
    yield "video pixels", build_upload(huge_video), "too_many_pixels"
    yield "JPEG pixels", build_upload(build_huge_jpeg()), "too_many_pixels"
    yield "PNG pixels", build_upload(build_huge_png()), "too_many_pixels"
    # libwebp reserves its canvas before it reports a size, and the cap refuses the reservation.
    yield "WebP pixels", build_upload(build_huge_webp()), "unreadable_media"
    yield "HEIC pixels", build_upload(build_huge_heic()), "too_many_pixels"

    rows = b"2019-03-04,Juno Park\n" * (MAX_ROW_COUNT + 1)
    columns = b"x," * (MAX_COLUMN_COUNT + 1)
    yield "history size", build_history_upload(bytes(MAX_FILE_BYTES)), "history_file_too_large"
    yield "history rows", build_history_upload(rows), "invalid_history_file"
    yield "history columns", build_history_upload(columns), "invalid_history_file"

    yield (
        "JSON size",
        build_post("/auth/magic", email="x" * MAX_JSON_BODY_BYTES),
        "request_too_large",
    )
    cell = {"date": "2026-06-15", "latIndex": 0, "lngIndex": 0}
    event = {"venue": {"id": str(uuid4())}, "startDate": "2026-06-15"}
    invalid_requests = {
        "batch size": build_post("/media/batch-delete", ids=[str(uuid4())] * (MAX_BATCH_SIZE + 1)),
        "checksums": build_post(
            "/media/checksums", checksums=["0" * 64] * (MAX_CHECKSUM_COUNT + 1)
        ),
        "cells": build_post("/media/geofence-lookup", cells=[cell] * (MAX_LOOKUP_CELL_COUNT + 1)),
        "line-up": build_post("/events", artists=[{"name": "x"}] * (MAX_LINEUP_SIZE + 1), **event),
        "password": build_post("/auth/password", email="robin@example.com", password="x" * 73),
        "page size": {"method": "GET", "url": f"/media?limit={MAX_PAGE_SIZE + 1}"},
        "search query": {"method": "GET", "url": f"/search?q={'x' * (MAX_QUERY_LENGTH + 1)}"},
    }
    for name, request in invalid_requests.items():
        yield name, request, "invalid_request"


def read_peak_memory_bytes(process):
    status = Path(f"/proc/{process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) * 1024


def test_each_limit_refuses_under_a_memory_cap(deployment, report, subtests):
    api = deployment.start_api()
    resource.prlimit(api.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    client = api.create_client(deployment.create_member(api))
    durations_by_name = {}

    for name, request, expected_code in iterate_cases():
        with subtests.test(name):
            response = client.request(**request)
            durations_by_name[name] = round(response.elapsed.total_seconds(), 2)
            assert response.json()["code"] == expected_code

    peak_memory_mib = read_peak_memory_bytes(api.process) // MEBIBYTE
    report(f"{len(durations_by_name)} limits, peak {peak_memory_mib} MiB, {durations_by_name} s")
