from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from houselights.media.processing.errors import EmptyFileError, UnsupportedMediaTypeError


@dataclass(frozen=True)
class FileType:
    kind: Literal["photo", "video"]
    content_type: str
    file_extension: str


JPEG = FileType("photo", "image/jpeg", "jpg")
PNG = FileType("photo", "image/png", "png")
WEBP = FileType("photo", "image/webp", "webp")
HEIC = FileType("photo", "image/heic", "heic")
MP4 = FileType("video", "video/mp4", "mp4")
MOV = FileType("video", "video/quicktime", "mov")

_HEADER_BYTES = 12
_HEIC_BRANDS = {b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1"}
# AVIF and Canon raw images share the MP4 container.
_UNSUPPORTED_BRANDS = {b"avif", b"avis", b"crx "}
# Older QuickTime files have no "ftyp" box and start with one of these.
_QUICKTIME_BOX_TYPES = {b"moov", b"mdat", b"wide"}


def detect_file_type(path: Path) -> FileType:
    """Identify the file by its signature. Its name and declared content type play no part."""
    with path.open("rb") as file:
        header = file.read(_HEADER_BYTES)
    if not header:
        raise EmptyFileError
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return PNG
    if header.startswith(b"RIFF") and header.endswith(b"WEBP"):
        return WEBP

    box_type, brand = header[4:8], header[8:12]
    if box_type in _QUICKTIME_BOX_TYPES:
        return MOV
    if box_type != b"ftyp" or brand in _UNSUPPORTED_BRANDS:
        raise UnsupportedMediaTypeError
    if brand in _HEIC_BRANDS:
        return HEIC
    return MOV if brand == b"qt  " else MP4
