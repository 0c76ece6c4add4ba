"""Makes distinct photos and a video from the stage illustrations."""

from pathlib import Path
from random import Random

import av
from PIL import Image, ImageOps

IMAGE_PATHS = sorted(Path(__file__).with_name("images").glob("*.jpg"))
# Consecutive files share a colour palette.
IMAGES_PER_PALETTE = 4
PALETTE_COUNT = len(IMAGE_PATHS) // IMAGES_PER_PALETTE

VIDEO_SIZE = (640, 480)
VIDEO_FRAME_RATE = 12
VIDEO_DURATION_S = 6


def get_image_path(palette_index: int, image_index: int) -> Path:
    first_index = palette_index % PALETTE_COUNT * IMAGES_PER_PALETTE
    return IMAGE_PATHS[first_index + image_index % IMAGES_PER_PALETTE]


def write_photo(image_path: Path, seed: int, output_path: Path) -> None:
    """Crop the image differently for each `seed`, keeping the crowd at the bottom."""
    random = Random(seed)
    with Image.open(image_path) as image:
        scale = random.uniform(0.7, 0.95)
        width, height = round(image.width * scale), round(image.height * scale)
        left = random.randint(0, image.width - width)
        top = random.randint((image.height - height) // 2, image.height - height)
        photo = image.crop((left, top, left + width, top + height))
    if random.random() < 0.5:
        photo = ImageOps.mirror(photo)
    photo.save(output_path, "JPEG", quality=88)


def write_video(image_path: Path, output_path: Path) -> None:
    """Write an MP4 that pans across the image."""
    width, height = VIDEO_SIZE
    with Image.open(image_path) as image:
        scene = ImageOps.fit(image, (width * 5 // 4, height), centering=(0.5, 1))
    frame_count = VIDEO_FRAME_RATE * VIDEO_DURATION_S
    with av.open(output_path, "w", format="mp4") as container:
        stream = container.add_stream("h264", VIDEO_FRAME_RATE, {"preset": "veryfast"})
        stream.width, stream.height = VIDEO_SIZE
        for index in range(frame_count):
            left = (scene.width - width) * index // frame_count
            frame = av.VideoFrame.from_image(scene.crop((left, 0, left + width, height)))
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
