"""Builds photo and video files in memory. Change `color` to get different bytes."""

from datetime import UTC
from fractions import Fraction
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import pillow_heif
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

pillow_heif.register_heif_opener()

DEFAULT_COLOR = (200, 40, 90)
AUDIO_SAMPLE_RATE = 8000


def build_gps_tags(position):
    lat, lng = position
    return {
        GPS.GPSLatitudeRef: "S" if lat < 0 else "N",
        GPS.GPSLatitude: convert_to_sexagesimal(abs(lat)),
        GPS.GPSLongitudeRef: "W" if lng < 0 else "E",
        GPS.GPSLongitude: convert_to_sexagesimal(abs(lng)),
    }


def convert_to_sexagesimal(degrees):
    minutes, seconds = divmod(degrees * 3600, 60)
    return (*divmod(minutes, 60), round(seconds, 5))


def build_exif(taken_at=None, position=None, photo_tags=None, gps_tags=None, orientation=None):
    """A naive `taken_at` is written without OffsetTimeOriginal. Explicit tags take precedence."""
    exif = Image.Exif()
    all_photo_tags = {}
    if taken_at is not None:
        all_photo_tags[Base.DateTimeOriginal] = taken_at.strftime("%Y:%m:%d %H:%M:%S")
        if taken_at.tzinfo is not None:
            all_photo_tags[Base.OffsetTimeOriginal] = taken_at.isoformat()[-6:]
    all_photo_tags |= photo_tags or {}
    all_gps_tags = (build_gps_tags(position) if position else {}) | (gps_tags or {})

    if all_photo_tags:
        exif[IFD.Exif] = all_photo_tags
    if all_gps_tags:
        exif[IFD.GPSInfo] = all_gps_tags
    if orientation is not None:
        exif[Base.Orientation] = orientation
    return exif.tobytes()


def encode_image(image, image_format, **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_photo(image_format, color=DEFAULT_COLOR, size=(96, 64), **exif_values):
    return encode_image(Image.new("RGB", size, color), image_format, exif=build_exif(**exif_values))


def build_jpeg(taken_at=None, position=None, **options):
    return build_photo("JPEG", taken_at=taken_at, position=position, **options)


def build_heic(taken_at=None, position=None, **options):
    return build_photo("HEIF", taken_at=taken_at, position=position, **options)


def build_video(
    duration_s=1,
    taken_at=None,
    position=None,
    *,
    color=DEFAULT_COLOR,
    size=(96, 64),
    container="mp4",
    tags=None,
    rotation=0,
    video_codec="libx264",
    audio_codec=None,
    encoder_options=None,
    movflags="+faststart",
):
    """Build a video of 5 frames a second, tagged as an iPhone (MOV) or Android (MP4)."""
    frame_rate = 5
    all_tags = build_video_tags(container, taken_at, position) | (tags or {})
    if container == "mov":
        movflags += "+use_metadata_tags"

    # faststart rewrites the file, so the output cannot be a buffer.
    with TemporaryDirectory() as directory:
        path = Path(directory, f"video.{container}")
        with av.open(path, "w", container_options={"movflags": movflags}) as output:
            output.metadata.update(all_tags)
            video_stream = output.add_stream(
                video_codec, rate=frame_rate, width=size[0], height=size[1], options=encoder_options
            )
            if rotation:
                video_stream.set_display_rotation(rotation)
            if audio_codec:
                audio_stream = output.add_stream(audio_codec, rate=AUDIO_SAMPLE_RATE, layout="mono")

            frame = av.VideoFrame.from_image(Image.new("RGB", size, color))
            for frame_index in range(round(duration_s * frame_rate)):
                frame.pts = frame_index
                output.mux(video_stream.encode(frame))
            output.mux(video_stream.encode(None))
            if audio_codec:
                output.mux(audio_stream.encode(build_silent_frame(duration_s)))
                output.mux(audio_stream.encode(None))
        return path.read_bytes()


def build_video_tags(container, taken_at, position):
    tags = {}
    if taken_at is not None:
        tags["creation_time"] = taken_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
    if position is not None:
        tag = "com.apple.quicktime.location.ISO6709" if container == "mov" else "location"
        tags[tag] = f"{position[0]:+08.4f}{position[1]:+09.4f}/"
    return tags


def build_silent_frame(duration_s):
    frame = av.AudioFrame("s16", "mono", round(duration_s * AUDIO_SAMPLE_RATE))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = AUDIO_SAMPLE_RATE
    frame.time_base = Fraction(1, AUDIO_SAMPLE_RATE)
    frame.pts = 0
    return frame
