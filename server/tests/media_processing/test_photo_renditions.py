from datetime import UTC, datetime

import pytest
from PIL import Image, ImageCms

from houselights.media.processing.renditions import MAX_DISPLAY_EDGE_PX, THUMBNAIL_EDGE_PX
from tests.factories.media_files import build_exif, build_photo, encode_image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def read_pixel(path, position=(2, 2)):
    with Image.open(path) as image:
        return image.getpixel(position)


def read_size(path):
    with Image.open(path) as image:
        return image.size


def build_two_color_image():
    """The left two thirds are red, the rest is blue."""
    image = Image.new("RGB", (96, 64), BLUE)
    image.paste(RED, (0, 0, 64, 64))
    return image


@pytest.mark.parametrize(
    ("image_format", "expected"),
    [("JPEG", "image/jpeg"), ("HEIF", "image/heic"), ("PNG", "image/png"), ("WEBP", "image/webp")],
)
def test_content_type_comes_from_the_content(process_content, image_format, expected):
    assert process_content(build_photo(image_format)).content_type == expected


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_photo_with_orientation_6_is_rotated_once(process_content, image_format):
    content = encode_image(build_two_color_image(), image_format, exif=build_exif(orientation=6))

    media = process_content(content)

    assert (media.width, media.height) == read_size(media.display_path) == (64, 96)
    assert read_pixel(media.display_path, (32, 8)) == pytest.approx(RED, abs=12)
    assert read_pixel(media.display_path, (32, 88)) == pytest.approx(BLUE, abs=12)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_photo_is_reduced(process_content, image_format):
    media = process_content(build_photo(image_format, size=(5400, 600)))

    assert (media.width, media.height) == (5400, 600)
    assert MAX_DISPLAY_EDGE_PX / 2 <= read_size(media.display_path)[0] <= MAX_DISPLAY_EDGE_PX
    assert read_size(media.thumbnail_path)[0] == THUMBNAIL_EDGE_PX


def test_small_photo_is_not_enlarged(process_content):
    media = process_content(build_photo("JPEG", size=(1, 1)))

    assert read_size(media.display_path) == read_size(media.thumbnail_path) == (1, 1)


@pytest.mark.parametrize("rendition", ["display_path", "thumbnail_path"])
def test_rendition_has_no_metadata_segment(process_content, rendition):
    content = encode_image(
        build_two_color_image(),
        "JPEG",
        exif=build_exif(datetime(2024, 7, 13, tzinfo=UTC), (52.52, 13.405)),
        xmp=b"<exif:GPSLatitude>52,31.2N</exif:GPSLatitude>",
        comment="Taken at home",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    media = process_content(content)

    with Image.open(getattr(media, rendition)) as image:
        assert [marker for marker, _ in image.applist] == ["APP0"]


def test_photo_with_a_damaged_color_profile_keeps_its_colors(process_content):
    content = encode_image(Image.new("RGB", (8, 8), RED), "JPEG", icc_profile=b"damaged")

    assert read_pixel(process_content(content).display_path) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("L", 50, "JPEG", (50, 50, 50)),
        ("P", RED, "PNG", RED),
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
    ],
)
def test_every_color_mode_becomes_rgb(process_content, mode, color, image_format, expected):
    media = process_content(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert read_pixel(media.display_path) == pytest.approx(expected, abs=4)


def test_dominant_color_is_the_most_common_one(process_content):
    media = process_content(encode_image(build_two_color_image(), "PNG"))

    assert tuple(bytes.fromhex(media.dominant_color[1:])) == pytest.approx(RED, abs=8)
