import asyncio
import struct

import pytest
from PIL import Image

from houselights.media.processing import (
    MAX_PHOTO_BYTES,
    MAX_VIDEO_BYTES,
    DeviceMetadata,
    errors,
    process_media_file,
    video,
)
from tests.factories.media_files import build_jpeg, build_video, encode_image


def test_empty_file_is_rejected(process_content):
    with pytest.raises(errors.EmptyFileError):
        process_content(b"")


@pytest.mark.parametrize(
    "content",
    [
        b"<html>Not found</html>",
        b"%PDF-1.7",
        encode_image(Image.new("RGB", (8, 8)), "GIF"),
        b"\0\0\0\x1cftypavif",
    ],
    ids=["html", "pdf", "gif", "avif"],
)
def test_unsupported_type_is_rejected(process_content, content):
    with pytest.raises(errors.UnsupportedMediaTypeError):
        process_content(content)


def test_video_codec_that_phones_cannot_play_is_rejected(process_content):
    with pytest.raises(errors.UnsupportedMediaTypeError):
        process_content(build_video(container="mov", video_codec="mpeg2video"))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
@pytest.mark.parametrize("kept_fraction", [0.01, 0.5, 0.95])
def test_truncated_photo_is_rejected(process_content, image_format, kept_fraction):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    with pytest.raises(errors.UnreadableMediaError):
        process_content(content[: int(len(content) * kept_fraction)])


def test_truncated_video_with_a_leading_index_is_rejected(process_content):
    with pytest.raises(errors.UnreadableMediaError):
        process_content(build_video(duration_s=5)[:-40])


def test_truncated_video_with_a_trailing_index_is_rejected(process_content):
    content = build_video(movflags="0")

    with pytest.raises(errors.UnreadableMediaError):
        process_content(content[: content.index(b"moov") - 20])


def test_video_with_a_damaged_display_matrix_is_rejected(process_content):
    content = bytearray(build_video())
    # The track header's matrix starts 44 bytes after the box type.
    matrix_offset = content.index(b"tkhd") + 44
    content[matrix_offset : matrix_offset + 4] = bytes(4)

    with pytest.raises(errors.UnreadableMediaError):
        process_content(content)


def test_photo_at_the_size_limit_is_accepted(process_content):
    assert process_content(build_jpeg().ljust(MAX_PHOTO_BYTES, b"\0")).kind == "photo"


def test_photo_over_the_size_limit_is_rejected(process_content):
    with pytest.raises(errors.PhotoTooLargeError):
        process_content(build_jpeg().ljust(MAX_PHOTO_BYTES + 1, b"\0"))


def test_video_over_the_size_limit_is_rejected(tmp_path):
    source_path = tmp_path / "upload"
    with source_path.open("wb") as file:
        file.write(build_video())
        file.truncate(MAX_VIDEO_BYTES + 1)

    with pytest.raises(errors.VideoTooLargeError):
        asyncio.run(process_media_file(source_path, tmp_path, DeviceMetadata()))


def test_photo_over_the_pixel_limit_is_rejected_from_its_header(process_content):
    # The frame header's height and width, 64 and 96, become 16,000 each.
    content = build_jpeg().replace(struct.pack(">HH", 64, 96), struct.pack(">HH", 16_000, 16_000))

    with pytest.raises(errors.TooManyPixelsError):
        process_content(content)


def test_video_over_the_pixel_limit_is_rejected(process_content, monkeypatch):
    monkeypatch.setattr(video, "MAX_VIDEO_PIXEL_COUNT", 96 * 64 - 1)

    with pytest.raises(errors.VideoResolutionError):
        process_content(build_video(size=(96, 64)))


def test_video_within_the_duration_tolerance_is_accepted(process_content):
    assert process_content(build_video(duration_s=60.4)).duration_s == pytest.approx(60.4)


@pytest.mark.parametrize("duration_s", [60.6, 90])
def test_video_over_the_duration_limit_is_rejected(process_content, duration_s):
    with pytest.raises(errors.VideoTooLongError):
        process_content(build_video(duration_s=duration_s))
