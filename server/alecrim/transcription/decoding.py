"""Decodes an uploaded segment as a stream of 16 kHz, 16-bit mono samples."""

from collections.abc import Iterator
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

Samples = NDArray[np.int16]

SAMPLE_RATE = 16_000
# FFmpeg also opens playlists, which can name other files and URLs.
CONTAINER_OPTIONS = {"format_whitelist": "mov,aac,wav,matroska", "protocol_whitelist": "file"}
# An interrupted ADTS recording ends in a partial frame, which is not worth reporting.
TOLERATED_DAMAGED_PACKET_COUNT = 1
TOLERATED_MISSING_SECONDS = 1


class DamagedAudioError(Exception):
    pass


def get_declared_seconds(container: InputContainer) -> float:
    """Only MP4 states its duration; FFmpeg estimates that of ADTS from the bit rate."""
    if "mp4" in container.format.name and container.duration:
        return container.duration / av.time_base
    return 0


def decode_container(container: InputContainer) -> Iterator[Samples]:
    if not container.streams.audio:
        raise DamagedAudioError("The file has no audio stream")
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    damaged_packet_count = 0
    decoded_seconds = 0.0
    for packet in container.demux(container.streams.audio[0]):
        try:
            frames = packet.decode()
        except av.FFmpegError:
            damaged_packet_count += 1
            continue
        for frame in frames:
            decoded_seconds += frame.samples / frame.sample_rate
            for resampled in resampler.resample(frame):
                yield np.asarray(resampled.to_ndarray()[0], dtype=np.int16)
    if (
        decoded_seconds == 0
        or decoded_seconds < get_declared_seconds(container) - TOLERATED_MISSING_SECONDS
        or damaged_packet_count > TOLERATED_DAMAGED_PACKET_COUNT
    ):
        raise DamagedAudioError(
            f"Decoded {decoded_seconds:.1f} seconds, with {damaged_packet_count} damaged packets"
        )


def decode_segment(path: Path) -> Iterator[Samples]:
    """Yield every sample that can be decoded, then raise DamagedAudioError if some could not."""
    try:
        with av.open(
            str(path), container_options=CONTAINER_OPTIONS, metadata_errors="ignore"
        ) as container:
            yield from decode_container(container)
    # The resampler raises ValueError when the sample format changes inside a stream.
    except (av.FFmpegError, ValueError) as error:
        raise DamagedAudioError(type(error).__name__) from error
