"""Reads the multipart body of an upload to a temporary file, with bounded memory."""

import asyncio
import shutil
from collections.abc import AsyncGenerator
from pathlib import Path
from typing import Any, BinaryIO

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from houselights.core.errors import InvalidRequestError
from houselights.media.import_schemas import UploadFields, UploadSource
from houselights.media.processing import MAX_VIDEO_BYTES
from houselights.media.processing.errors import VideoTooLargeError

MAX_FIELD_COUNT = 16
MAX_FIELD_BYTES = 1024
MAX_FORM_OVERHEAD_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_VIDEO_BYTES + MAX_FORM_OVERHEAD_BYTES

MISSING_FILE_MESSAGE = "We didn't receive the file. Try again."

# FastAPI reads declared form parameters before it authenticates, so the route declares none.
UPLOAD_REQUEST_BODY: dict[str, Any] = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "description": UploadFields.__doc__,
                "required": ["file"],
                "properties": {
                    "file": {"type": "string", "format": "binary"},
                    "source": {"type": "string", "enum": list(UploadSource), "default": "pick"},
                    "takenAt": {"type": "string", "format": "date-time"},
                    "lat": {"type": "number", "minimum": -90, "maximum": 90},
                    "lng": {"type": "number", "minimum": -180, "maximum": 180},
                    "eventId": {"type": "string", "format": "uuid"},
                },
            }
        }
    },
}


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes, None]:
    if int(request.headers.get("Content-Length", 0)) > MAX_BODY_BYTES:
        raise VideoTooLargeError
    received_bytes = 0
    async for chunk in request.stream():
        received_bytes += len(chunk)
        if received_bytes > MAX_BODY_BYTES:
            raise VideoTooLargeError
        yield chunk


async def parse_form(request: Request) -> FormData:
    if not request.headers.get("Content-Type", "").startswith("multipart/form-data"):
        raise InvalidRequestError(MISSING_FILE_MESSAGE)
    parser = MultiPartParser(
        request.headers,
        stream_limited_body(request),
        max_files=1,
        max_fields=MAX_FIELD_COUNT,
        max_part_size=MAX_FIELD_BYTES,
    )
    try:
        return await parser.parse()
    except (MultiPartException, ClientDisconnect) as error:
        raise InvalidRequestError(MISSING_FILE_MESSAGE) from error


def parse_fields(form: FormData) -> UploadFields:
    try:
        return UploadFields.model_validate(dict(form))
    except ValidationError as error:
        details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def copy_to_path(source_file: BinaryIO, target_path: Path) -> None:
    with target_path.open("wb") as target_file:
        shutil.copyfileobj(source_file, target_file)


async def receive_upload(request: Request, target_path: Path) -> UploadFields:
    """Write the form's `file` to `target_path` and return the other fields."""
    form = await parse_form(request)
    try:
        upload_file = form.get("file")
        if not isinstance(upload_file, UploadFile):
            raise InvalidRequestError(MISSING_FILE_MESSAGE)
        fields = parse_fields(form)
        await asyncio.to_thread(copy_to_path, upload_file.file, target_path)
    finally:
        await form.close()
    return fields
