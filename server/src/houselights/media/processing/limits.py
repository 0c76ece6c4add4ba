_MEBIBYTE = 1024 * 1024
_MEGAPIXEL = 1_000_000

MAX_PHOTO_BYTES = 25 * _MEBIBYTE
MAX_VIDEO_BYTES = 200 * _MEBIBYTE
MAX_PIXEL_COUNT = 250 * _MEGAPIXEL
# The largest 8K frame. A video of a few kilobytes can have frames that take gigabytes to decode.
MAX_VIDEO_PIXEL_COUNT = 8192 * 4320
MAX_VIDEO_DURATION_S = 60
# Audio frames and encoder delay make a 60 s recording slightly longer in its container.
VIDEO_DURATION_TOLERANCE_S = 0.5

PHOTO_SIZE_MESSAGE = (
    f"Photos can be at most {MAX_PHOTO_BYTES // _MEBIBYTE} MB. Choose a smaller copy."
)
PIXEL_COUNT_MESSAGE = (
    f"Photos can be at most {MAX_PIXEL_COUNT // _MEGAPIXEL} megapixels. Choose a smaller copy."
)
VIDEO_SIZE_MESSAGE = (
    f"Videos can be at most {MAX_VIDEO_BYTES // _MEBIBYTE} MB. Trim it and try again."
)
VIDEO_RESOLUTION_MESSAGE = "Videos can be at most 8K. Choose a smaller copy."
VIDEO_DURATION_MESSAGE = (
    f"Videos can be at most {MAX_VIDEO_DURATION_S} seconds long. Trim it and try again."
)
