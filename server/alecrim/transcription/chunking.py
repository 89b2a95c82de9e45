"""Cuts a recording at silences into WAV chunks. Memory use does not depend on its duration."""

import wave
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from alecrim.transcription.decoding import SAMPLE_RATE, DamagedAudioError, Samples, decode_segment
from alecrim.transcription.transcriber import AudioGap, TranscriptionError

FRAME_SAMPLE_COUNT = SAMPLE_RATE // 100
# Whisper reads 30 seconds at a time.
MAXIMUM_CHUNK_SAMPLE_COUNT = 30 * SAMPLE_RATE
MINIMUM_CHUNK_FRAME_COUNT = 1500
PAUSE_FRAME_COUNT = 50
# A root mean square of 16-bit samples: about -66 dBFS.
SILENCE_LEVEL = 16
PADDING_FRAME_COUNT = 20
# The app stops at 90 minutes. A small file can decode to days of audio.
MAXIMUM_RECORDING_MINUTES = 120


def measure_frame_levels(samples: Samples) -> NDArray[np.float64]:
    padded = np.pad(samples, (0, -len(samples) % FRAME_SAMPLE_COUNT)).astype(np.float64)
    return np.asarray(np.sqrt(np.mean(padded.reshape(-1, FRAME_SAMPLE_COUNT) ** 2, axis=1)))


def find_cut_index(samples: Samples) -> int:
    """Return the sample index in the middle of the quietest pause after the minimum length."""
    levels = measure_frame_levels(samples[:MAXIMUM_CHUNK_SAMPLE_COUNT])[MINIMUM_CHUNK_FRAME_COUNT:]
    pause_levels = np.convolve(levels, np.ones(PAUSE_FRAME_COUNT), mode="valid")
    frame_index = MINIMUM_CHUNK_FRAME_COUNT + int(np.argmin(pause_levels)) + PAUSE_FRAME_COUNT // 2
    return frame_index * FRAME_SAMPLE_COUNT


def remove_silence(samples: Samples) -> Samples:
    """Keep the frames above SILENCE_LEVEL, and PADDING_FRAME_COUNT frames on each side of them."""
    is_audible = measure_frame_levels(samples) > SILENCE_LEVEL
    audible_neighbor_counts = np.convolve(is_audible, np.ones(2 * PADDING_FRAME_COUNT + 1))
    is_kept = audible_neighbor_counts[PADDING_FRAME_COUNT:] > 0
    return samples[np.repeat(is_kept, FRAME_SAMPLE_COUNT)[: len(samples)]]


def write_wav(path: Path, samples: Samples) -> None:
    with path.open("wb") as file, wave.open(file, "wb") as audio:
        audio.setnchannels(1)
        audio.setsampwidth(samples.itemsize)
        audio.setframerate(SAMPLE_RATE)
        audio.writeframes(samples.tobytes())


class ChunkWriter:
    """Buffers samples across segments, because a segment can end in the middle of a word."""

    def __init__(self, output_directory: Path) -> None:
        self.chunks: list[Path | AudioGap] = []
        self._output_directory = output_directory
        self._blocks: list[Samples] = []
        self._buffered_sample_count = 0
        self._total_sample_count = 0

    def append_samples(self, samples: Samples) -> None:
        self._total_sample_count += len(samples)
        if self._total_sample_count > MAXIMUM_RECORDING_MINUTES * 60 * SAMPLE_RATE:
            raise TranscriptionError(
                "unreadable_audio", f"The recording exceeds {MAXIMUM_RECORDING_MINUTES} minutes"
            )
        self._blocks.append(samples)
        self._buffered_sample_count += len(samples)
        while self._buffered_sample_count > MAXIMUM_CHUNK_SAMPLE_COUNT:
            buffered = np.concatenate(self._blocks)
            cut_index = find_cut_index(buffered)
            self._write_chunk(buffered[:cut_index])
            self._blocks = [buffered[cut_index:]]
            self._buffered_sample_count -= cut_index

    def append_gap(self, segment_number: int) -> None:
        self.flush_samples()
        self.chunks.append(AudioGap(segment_number))

    def flush_samples(self) -> None:
        if self._buffered_sample_count > 0:
            self._write_chunk(np.concatenate(self._blocks))
        self._blocks = []
        self._buffered_sample_count = 0

    def _write_chunk(self, samples: Samples) -> None:
        audible_samples = remove_silence(samples)
        if len(audible_samples) > 0:
            path = self._output_directory / f"{len(self.chunks):04d}.wav"
            write_wav(path, audible_samples)
            self.chunks.append(path)


def split_recording(segment_paths: list[Path], output_directory: Path) -> list[Path | AudioGap]:
    """A damaged segment gives what can be decoded and then a gap. One segment must be intact."""
    writer = ChunkWriter(output_directory)
    intact_segment_count = 0
    for segment_number, path in enumerate(segment_paths, 1):
        try:
            for samples in decode_segment(path):
                writer.append_samples(samples)
            intact_segment_count += 1
        except DamagedAudioError:
            writer.append_gap(segment_number)
    if intact_segment_count == 0:
        raise TranscriptionError("unreadable_audio", "No segment can be decoded completely")
    writer.flush_samples()
    return writer.chunks
