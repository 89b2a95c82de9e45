import wave

import numpy as np
import pytest

from alecrim.transcription import chunking
from alecrim.transcription.chunking import split_recording
from alecrim.transcription.decoding import SAMPLE_RATE
from alecrim.transcription.transcriber import AudioGap, TranscriptionError
from tests.audio_builders import ENCODINGS, build_silence, build_tone, encode_audio, write_audio

MAXIMUM_CHUNK_SECONDS = chunking.MAXIMUM_CHUNK_SAMPLE_COUNT / SAMPLE_RATE


@pytest.fixture
def split_segments(tmp_path):
    def split(*segments):
        paths = [tmp_path / f"segment-{index}" for index in range(len(segments))]
        for path, segment in zip(paths, segments, strict=True):
            path.write_bytes(segment)
        return split_recording(paths, tmp_path)

    return split


def measure_seconds(chunk_path):
    with wave.open(str(chunk_path)) as audio:
        return audio.getnframes() / audio.getframerate()


def assert_unreadable(split_segments, segment):
    with pytest.raises(TranscriptionError) as raised:
        split_segments(segment)
    assert raised.value.failure_cause == "unreadable_audio"


@pytest.mark.parametrize("file_type", ENCODINGS)
def test_each_upload_format_is_decoded(split_segments, file_type):
    [chunk] = split_segments(encode_audio(build_tone(3), file_type))
    assert measure_seconds(chunk) == pytest.approx(3, abs=0.2)


def test_long_audio_is_cut_inside_a_pause(split_segments):
    pause_start = MAXIMUM_CHUNK_SECONDS - 8
    samples = np.concatenate([build_tone(pause_start), build_silence(0.6), build_tone(12)])
    first_chunk, _second_chunk = split_segments(encode_audio(samples, "wav"))
    assert pause_start < measure_seconds(first_chunk) < pause_start + 0.6


def test_audio_without_pauses_is_cut_without_loss(split_segments):
    chunks = split_segments(encode_audio(build_tone(200), "wav"))
    durations = [measure_seconds(chunk) for chunk in chunks]
    assert max(durations) <= MAXIMUM_CHUNK_SECONDS
    assert sum(durations) == pytest.approx(200)


def test_segment_boundary_is_not_a_cut(split_segments):
    [chunk] = split_segments(*[encode_audio(build_tone(2), "wav")] * 2)
    assert measure_seconds(chunk) == 4


def test_long_silence_is_shortened(split_segments):
    samples = np.concatenate([build_tone(1), build_silence(10), build_tone(1)])
    [chunk] = split_segments(encode_audio(samples, "wav"))
    assert 2 < measure_seconds(chunk) < 3


def test_silent_recording_has_no_chunk(split_segments):
    assert split_segments(encode_audio(build_silence(5), "m4a")) == []


@pytest.mark.parametrize("segment", [b"", b"%PDF-1.7 not audio" * 100], ids=["empty", "document"])
def test_non_audio_file_is_unreadable(split_segments, segment):
    assert_unreadable(split_segments, segment)


@pytest.mark.parametrize("options", [{}, {"movflags": "faststart"}], ids=["index last", "first"])
def test_truncated_m4a_is_unreadable(split_segments, tmp_path, options):
    path = tmp_path / "complete.m4a"
    write_audio(str(path), build_tone(10), "m4a", options)
    assert_unreadable(split_segments, path.read_bytes()[: path.stat().st_size // 2])


def test_playlist_that_names_another_file_is_unreadable(split_segments, tmp_path):
    (tmp_path / "other.wav").write_bytes(encode_audio(build_tone(1), "wav"))
    assert_unreadable(split_segments, b"ffconcat version 1.0\nfile other.wav\n")


def test_recording_over_the_duration_limit_is_unreadable(split_segments, monkeypatch):
    monkeypatch.setattr(chunking, "MAXIMUM_RECORDING_MINUTES", 1)
    assert_unreadable(split_segments, encode_audio(build_silence(61), "wav"))


def test_interrupted_adts_is_decoded_up_to_the_interruption(split_segments):
    segment = encode_audio(build_tone(10), "adts")
    [chunk] = split_segments(segment[: len(segment) // 2])
    assert measure_seconds(chunk) == pytest.approx(5, abs=1)


def test_unreadable_segment_becomes_a_gap_between_the_others(split_segments):
    intact = encode_audio(build_tone(2), "wav")
    before, gap, after = split_segments(intact, b"not audio", intact)
    assert (measure_seconds(before), gap, measure_seconds(after)) == (2, AudioGap(2), 2)
