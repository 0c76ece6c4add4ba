from dataclasses import dataclass
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer, OutputContainer
from av.video.stream import VideoStream

from houselights.adapters.storage import is_disk_full_error
from houselights.media.processing.errors import (
    UnreadableMediaError,
    UnsupportedMediaTypeError,
    VideoResolutionError,
    VideoTooLongError,
)
from houselights.media.processing.limits import (
    MAX_VIDEO_DURATION_S,
    MAX_VIDEO_PIXEL_COUNT,
    VIDEO_DURATION_TOLERANCE_S,
)
from houselights.media.processing.photo import DecodedPicture
from houselights.media.processing.renditions import reduce_for_display
from houselights.media.processing.video_metadata import read_video_metadata

# Pictures are copied, not encoded again, so the codec must be one that phones play in MP4.
_PLAYABLE_VIDEO_CODECS = {"h264", "hevc", "av1", "vp9", "mpeg4"}
# faststart lets playback begin before the download ends; bitexact leaves out the muxer's name.
_MUXER_OPTIONS = {"movflags": "+faststart", "fflags": "+bitexact"}
_AAC_SAMPLE_RATE = 48_000


@dataclass(frozen=True)
class ProcessedVideo:
    poster: DecodedPicture
    duration_s: float


def process_video(source_path: Path, output_path: Path) -> ProcessedVideo:
    """Validate the video, decode its poster and write an MP4 without metadata to `output_path`."""
    try:
        with _open_video(source_path) as source:
            video_stream = _select_video_stream(source)
            duration_s = _measure_duration(source, video_stream)
            _check_samples_are_present(source, source_path.stat().st_size)
            poster = _decode_poster(source, video_stream)
        with _open_video(source_path) as source:
            _remux_without_metadata(source, output_path)
    except av.FFmpegError as error:
        if isinstance(error, OSError) and is_disk_full_error(error):
            raise
        raise UnreadableMediaError from error
    return ProcessedVideo(poster, duration_s)


def _open_video(path: Path) -> InputContainer:
    # A fixed demuxer keeps FFmpeg from treating an upload as a playlist that names other files.
    return av.open(path, "r", format="mp4")


def _select_video_stream(source: InputContainer) -> VideoStream:
    if not source.streams.video:
        raise UnsupportedMediaTypeError
    stream = source.streams.video[0]
    if stream.cctx is None or stream.cctx.codec.canonical_name not in _PLAYABLE_VIDEO_CODECS:
        raise UnsupportedMediaTypeError
    if stream.cctx.width * stream.cctx.height > MAX_VIDEO_PIXEL_COUNT:
        raise VideoResolutionError
    return stream


def _measure_duration(source: InputContainer, stream: VideoStream) -> float:
    """Return the picture's duration. The limit applies to the longest stream."""
    if not source.duration or not stream.duration:
        raise UnreadableMediaError
    _check_duration(source.duration / av.time_base)
    return float(stream.duration * stream.time_base)


def _check_duration(duration_s: float) -> None:
    if duration_s > MAX_VIDEO_DURATION_S + VIDEO_DURATION_TOLERANCE_S:
        raise VideoTooLongError


def _check_samples_are_present(source: InputContainer, size_bytes: int) -> None:
    """A truncated file whose index comes first opens normally and just ends early."""
    for stream in source.streams:
        if any(entry.pos + entry.size > size_bytes for entry in stream.index_entries):
            raise UnreadableMediaError


def _decode_poster(source: InputContainer, stream: VideoStream) -> DecodedPicture:
    frame = next(source.decode(stream), None)
    if frame is None:
        raise UnreadableMediaError
    try:
        rotation = frame.rotation
    except ValueError as error:
        # A damaged display matrix has no angle.
        raise UnreadableMediaError from error
    image = frame.to_image().rotate(rotation, expand=True)
    upright_size = image.size
    return DecodedPicture(
        reduce_for_display(image), upright_size, read_video_metadata(source.metadata)
    )


def _remux_without_metadata(source: InputContainer, output_path: Path) -> None:
    """Keep one video and one audio stream. Tags and data streams, which hold GPS, are left out."""
    video_stream = source.streams.video[0]
    audio_stream = next((stream for stream in source.streams.audio if stream.cctx), None)
    source_streams = [video_stream, audio_stream] if audio_stream else [video_stream]

    with av.open(output_path, "w", format="mp4", container_options=_MUXER_OPTIONS) as output:
        output_video = _add_video_stream(output, video_stream)
        output_audio = _add_audio_stream(output, audio_stream) if audio_stream else None
        audio_encoder = output_audio if audio_stream and not _is_aac(audio_stream) else None

        for packet in source.demux(*source_streams):
            # The demuxer ends each stream with an empty packet.
            if packet.pts is None or packet.size == 0:
                continue
            if not packet.is_discard:
                # The duration in the header is only a claim; the timestamps are what plays.
                _check_duration(float(packet.pts * packet.time_base) - _get_start_s(source))
            if audio_stream and audio_encoder and packet.stream is not video_stream:
                for frame in audio_stream.decode(packet):
                    output.mux(audio_encoder.encode(frame))
                continue
            packet.stream = output_video if packet.stream is video_stream else output_audio
            output.mux(packet)
        if audio_encoder is not None:
            output.mux(audio_encoder.encode(None))


def _get_start_s(source: InputContainer) -> float:
    return (source.start_time or 0) / av.time_base


def _add_video_stream(output: OutputContainer, template: VideoStream) -> VideoStream:
    stream = output.add_stream_from_template(template, opaque=True)
    if template.cctx.codec.canonical_name == "hevc":
        # iOS does not play the muxer's default tag, hev1.
        stream.cctx.codec_tag = "hvc1"
    return stream


def _add_audio_stream(output: OutputContainer, template: AudioStream) -> AudioStream:
    if _is_aac(template):
        return output.add_stream_from_template(template, opaque=True)
    # Cameras record PCM, which phones do not play in MP4.
    return output.add_stream("aac", rate=_AAC_SAMPLE_RATE)


def _is_aac(stream: AudioStream) -> bool:
    return stream.cctx.codec.canonical_name == "aac"
