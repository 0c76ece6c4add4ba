from datetime import UTC, datetime

import av
import pytest
from PIL import Image

from tests.factories.media_files import build_video


def test_duration_is_measured(process_content):
    assert process_content(build_video(duration_s=3)).duration_s == pytest.approx(3)


def test_rotated_video_has_an_upright_poster(process_content):
    media = process_content(build_video(rotation=-90))

    with Image.open(media.display_path) as poster:
        assert (media.width, media.height) == poster.size == (64, 96)


def test_rendition_keeps_the_rotation(process_content):
    media = process_content(build_video(rotation=-90))

    with av.open(media.video_path) as rendition:
        assert next(rendition.decode(video=0)).rotation == -90


def test_rendition_keeps_every_frame(process_content):
    media = process_content(build_video(duration_s=2))

    with av.open(media.video_path) as rendition:
        assert len(list(rendition.decode(video=0))) == 10


@pytest.mark.parametrize("container", ["mp4", "mov"])
def test_rendition_has_no_position_or_time(process_content, container):
    taken_at = datetime(2024, 7, 13, tzinfo=UTC)

    media = process_content(build_video(1, taken_at, (52.52, 13.405), container=container))

    with av.open(media.video_path) as rendition:
        assert set(rendition.metadata) == {"major_brand", "minor_version", "compatible_brands"}
        assert "creation_time" not in rendition.streams.video[0].metadata


def test_rendition_starts_with_its_index(process_content):
    content = process_content(build_video(movflags="0")).video_path.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_hevc_rendition_has_the_tag_that_ios_plays(process_content):
    media = process_content(build_video(video_codec="libx265"))

    with av.open(media.video_path) as rendition:
        assert rendition.streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize("audio_codec", ["aac", "pcm_s16le"])
def test_rendition_has_aac_sound(process_content, audio_codec):
    media = process_content(build_video(duration_s=2, container="mov", audio_codec=audio_codec))

    with av.open(media.video_path) as rendition:
        [audio_stream] = rendition.streams.audio
        assert audio_stream.cctx.name == "aac"
        assert float(audio_stream.duration * audio_stream.time_base) == pytest.approx(2, abs=0.2)
