import threading
from contextlib import nullcontext
from dataclasses import dataclass
from math import ceil
from pathlib import Path

import pillow_heif
from PIL import Image

from houselights.media.processing.capture import FileMetadata
from houselights.media.processing.errors import TooManyPixelsError, UnreadableMediaError
from houselights.media.processing.exif import read_exif
from houselights.media.processing.limits import MAX_PIXEL_COUNT
from houselights.media.processing.renditions import MAX_DISPLAY_EDGE_PX, reduce_for_display

pillow_heif.register_heif_opener(depth_images=False, aux_images=False)
# Pillow's own limit is lower than MAX_PIXEL_COUNT, which decode_photo enforces.
Image.MAX_IMAGE_PIXELS = None

_PILLOW_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
_AXIS_SWAPPING_TRANSPOSES = {
    Image.Transpose.ROTATE_90,
    Image.Transpose.ROTATE_270,
    Image.Transpose.TRANSPOSE,
    Image.Transpose.TRANSVERSE,
}
# A decode takes 4 bytes a pixel, so larger photos are decoded one at a time.
_MAX_CONCURRENT_DECODE_PIXEL_COUNT = 50_000_000
_large_decode_lock = threading.Lock()


@dataclass(frozen=True)
class DecodedPicture:
    display_image: Image.Image
    upright_size: tuple[int, int]
    file_metadata: FileMetadata


def decode_photo(path: Path) -> DecodedPicture:
    try:
        with Image.open(path, formats=_PILLOW_FORMATS) as image:
            pixel_count = image.width * image.height
            if pixel_count > MAX_PIXEL_COUNT:
                raise TooManyPixelsError
            is_large = pixel_count > _MAX_CONCURRENT_DECODE_PIXEL_COUNT
            with _large_decode_lock if is_large else nullcontext():
                return _decode_image(image)
    # Pillow and libheif report damaged data with all of these.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise UnreadableMediaError from error


def _decode_image(image: Image.Image) -> DecodedPicture:
    width, height = image.size
    # In draft mode libjpeg decodes at 1/2, 1/4 or 1/8 scale, to no less than the requested size.
    draft_scale = MAX_DISPLAY_EDGE_PX / 2 / max(width, height)
    image.draft("RGB", (ceil(width * draft_scale), ceil(height * draft_scale)))
    image.load()

    # libheif has applied a HEIC file's transform and reset its Orientation tag by now.
    file_metadata, transpose = read_exif(image)
    display_image = reduce_for_display(image)
    if transpose is not None:
        display_image = display_image.transpose(transpose)
    upright_size = (height, width) if transpose in _AXIS_SWAPPING_TRANSPOSES else (width, height)
    return DecodedPicture(display_image, upright_size, file_metadata)
