from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from math import ceil
from pathlib import Path

from PIL import Image, ImageCms

MAX_DISPLAY_EDGE_PX = 2560
THUMBNAIL_EDGE_PX = 504
_JPEG_QUALITY = 82
_COLOR_SAMPLE_SIZE = (32, 32)
_PALETTE_COLOR_COUNT = 4


@dataclass(frozen=True)
class Renditions:
    display_path: Path
    thumbnail_path: Path
    dominant_color: str


def reduce_for_display(image: Image.Image) -> Image.Image:
    """Return an opaque sRGB copy of the image, with no edge above MAX_DISPLAY_EDGE_PX."""
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)

    # An integer factor is many times faster than resampling to an exact size.
    image = image.reduce(ceil(max(image.size) / MAX_DISPLAY_EDGE_PX))
    if mode == "RGBA":
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image).convert("RGB")
    if icc_profile:
        _convert_to_srgb(image, icc_profile)
    return image


def write_renditions(display_image: Image.Image, output_directory: Path) -> Renditions:
    """Write an upright RGB image and its thumbnail as JPEG files without metadata."""
    # Pillow copies the comment and XMP entries of `info` into the files that it saves.
    display_image.info = {}
    thumbnail_image = _create_thumbnail(display_image)
    renditions = Renditions(
        display_path=output_directory / "display.jpg",
        thumbnail_path=output_directory / "thumbnail.jpg",
        dominant_color=_find_dominant_color(thumbnail_image),
    )
    display_image.save(renditions.display_path, quality=_JPEG_QUALITY)
    thumbnail_image.save(renditions.thumbnail_path, quality=_JPEG_QUALITY)
    return renditions


def _convert_to_srgb(image: Image.Image, icc_profile: bytes) -> None:
    """Renditions carry no profile, and a phone's Display P3 pixels look dull when read as sRGB."""
    # Viewers also treat a picture with a damaged profile as sRGB.
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(
            image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
        )


def _create_thumbnail(image: Image.Image) -> Image.Image:
    scale = min(THUMBNAIL_EDGE_PX / max(image.size), 1)
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    return image.resize(size, Image.Resampling.BILINEAR, reducing_gap=1.0)


def _find_dominant_color(image: Image.Image) -> str:
    sample = image.resize(_COLOR_SAMPLE_SIZE, Image.Resampling.BOX)
    quantized = sample.quantize(_PALETTE_COLOR_COUNT, Image.Quantize.FASTOCTREE)
    pixel_counts = quantized.histogram()
    offset = pixel_counts.index(max(pixel_counts)) * 3
    palette = quantized.getpalette() or []
    return f"#{bytes(palette[offset : offset + 3]).hex()}"
