from datetime import UTC, datetime

import pytest
from PIL import Image
from PIL.ExifTags import GPS, Base
from PIL.TiffImagePlugin import IFDRational

from tests.factories.media_files import build_jpeg, build_photo, build_video, encode_image

BERLIN = (52.52, 13.405)
TAIPEI = (25.033, 121.5654)
LOCAL_TIME = datetime.fromisoformat("2024-07-13T21:30:00")
UTC_TIME = datetime(2024, 7, 13, 19, 30, tzinfo=UTC)
DEVICE_TIME = datetime(2025, 1, 1, 12, 0, tzinfo=UTC)
GPS_TIME_TAGS = {GPS.GPSDateStamp: "2024:07:13", GPS.GPSTimeStamp: (18.0, 29.0, 58.0)}


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_time_and_position_are_read_from_every_photo_format(process_content, image_format):
    media = process_content(build_photo(image_format, taken_at=UTC_TIME, position=BERLIN))

    assert media.taken_at == UTC_TIME
    assert (media.lat, media.lng) == pytest.approx(BERLIN)


def test_time_without_offset_is_local_to_the_position(process_content):
    media = process_content(build_jpeg(datetime.fromisoformat("2023-12-30T23:04:21"), TAIPEI))

    assert media.taken_at == datetime(2023, 12, 30, 15, 4, 21, tzinfo=UTC)


def test_original_offset_outranks_the_edit_offset_and_the_gps_time(process_content):
    photo_tags = {Base.OffsetTimeOriginal: "+02:00", Base.OffsetTime: "+01:00"}

    media = process_content(build_jpeg(LOCAL_TIME, photo_tags=photo_tags, gps_tags=GPS_TIME_TAGS))

    assert media.taken_at == UTC_TIME


def test_gps_time_outranks_a_time_without_offset(process_content):
    media = process_content(build_jpeg(LOCAL_TIME, BERLIN, gps_tags=GPS_TIME_TAGS))

    assert media.taken_at == datetime(2024, 7, 13, 18, 29, 58, tzinfo=UTC)


@pytest.mark.parametrize(
    "gps_tags",
    [
        {GPS.GPSDateStamp: "1970:01:01"},
        {GPS.GPSDateStamp: "0000:00:00"},
        {GPS.GPSTimeStamp: (IFDRational(0, 0),) * 3},
    ],
)
def test_unset_gps_time_is_ignored(process_content, gps_tags):
    media = process_content(build_jpeg(LOCAL_TIME, BERLIN, gps_tags=GPS_TIME_TAGS | gps_tags))

    assert media.taken_at == UTC_TIME


def test_blank_offset_is_ignored(process_content):
    photo_tags = {Base.OffsetTimeOriginal: "   :  "}

    media = process_content(build_jpeg(LOCAL_TIME, BERLIN, photo_tags=photo_tags))

    assert media.taken_at == UTC_TIME


@pytest.mark.parametrize("text", ["0000:00:00 00:00:00", "", "9999:12:31 23:59:59", "yesterday"])
def test_unusable_time_gives_no_time(process_content, text):
    media = process_content(build_jpeg(position=BERLIN, photo_tags={Base.DateTimeOriginal: text}))

    assert media.taken_at is None


def test_device_values_fill_what_the_file_lacks(process_content):
    media = process_content(build_jpeg(), taken_at=DEVICE_TIME, lat=1.5, lng=2.5)

    assert (media.taken_at, media.lat, media.lng) == (DEVICE_TIME, 1.5, 2.5)


def test_file_values_outrank_device_values(process_content):
    media = process_content(build_jpeg(UTC_TIME, BERLIN), taken_at=DEVICE_TIME, lat=1.5, lng=2.5)

    assert media.taken_at == UTC_TIME
    assert (media.lat, media.lng) == pytest.approx(BERLIN)


def test_device_position_supplies_the_time_zone(process_content):
    media = process_content(build_jpeg(LOCAL_TIME), lat=BERLIN[0], lng=BERLIN[1])

    assert media.taken_at == UTC_TIME


def test_device_time_outranks_a_time_with_no_known_zone(process_content):
    media = process_content(build_jpeg(LOCAL_TIME), taken_at=DEVICE_TIME)

    assert media.taken_at == DEVICE_TIME


@pytest.mark.parametrize("position", [(-34.6, -58.4), (51.5, 0)])
def test_position_keeps_its_hemispheres(process_content, position):
    media = process_content(build_jpeg(position=position))

    assert (media.lat, media.lng) == pytest.approx(position)


@pytest.mark.parametrize(
    "gps_tags",
    [
        {GPS.GPSLatitude: (0.0, 0.0, 0.0), GPS.GPSLongitude: (0.0, 0.0, 0.0)},
        {GPS.GPSLatitude: (IFDRational(0, 0),) * 3, GPS.GPSLongitude: (IFDRational(0, 0),) * 3},
        {GPS.GPSLatitudeRef: "", GPS.GPSLongitudeRef: ""},
        {GPS.GPSLatitude: (91.0, 0.0, 0.0), GPS.GPSLongitude: (10.0, 0.0, 0.0)},
    ],
    ids=["origin", "zero_denominators", "empty_tags", "out_of_range"],
)
def test_unusable_gps_tags_give_no_position(process_content, gps_tags):
    media = process_content(build_jpeg(gps_tags=gps_tags))

    assert (media.lat, media.lng) == (None, None)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_with_damaged_exif_is_accepted(process_content, image_format):
    content = encode_image(
        Image.new("RGB", (8, 8)), image_format, exif=b"Exif\0\0not a TIFF header"
    )

    media = process_content(content)

    assert (media.kind, media.taken_at) == ("photo", None)


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_photo_with_a_mistyped_exif_tag_is_accepted(process_content):
    # The Orientation entry's type changes from SHORT to RATIONAL, whose data is missing.
    content = build_jpeg(orientation=6).replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    assert process_content(content).kind == "photo"


@pytest.mark.parametrize("container", ["mp4", "mov"])
def test_video_creation_time_is_utc(process_content, container):
    media = process_content(build_video(1, UTC_TIME, BERLIN, container=container))

    assert (media.taken_at, media.lat, media.lng) == (UTC_TIME, *BERLIN)


@pytest.mark.parametrize("text", ["2024-07-14T03:30:00+08:00", "2024-07-13T20:30:00+0100"])
def test_quicktime_creation_date_outranks_creation_time(process_content, text):
    tags = {"com.apple.quicktime.creationdate": text}

    media = process_content(build_video(1, DEVICE_TIME, container="mov", tags=tags))

    assert media.taken_at == UTC_TIME


def test_video_without_tags_has_no_time_or_position(process_content):
    media = process_content(build_video())

    assert (media.taken_at, media.lat, media.lng) == (None, None, None)
