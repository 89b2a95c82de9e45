"""Real speech, uploaded through the API and transcribed by the production worker with Vosk."""

import os
from pathlib import Path

import numpy as np
import pytest

from alecrim.transcription.decoding import SAMPLE_RATE, decode_segment
from benchmarks.text_metrics import calculate_word_error_rate
from tests.audio_builders import encode_audio
from tests.transcription_support import (
    list_audio_files,
    start_transcription,
    start_worker,
    wait_for_result,
    wait_until,
)

MAXIMUM_WORD_ERROR_RATE = 0.15


@pytest.fixture
def speech_directory():
    return Path(os.environ["REFERENCE_DATA_DIRECTORY"]).resolve() / "speech"


@pytest.fixture
def recording_path(speech_directory):
    return speech_directory / "librivox_clean.m4a"


@pytest.fixture
def transcribe(settings, nutritionist, speech_directory):
    def run_job(segments, model_directory=speech_directory / "vosk-model-small-en-us"):
        with start_worker(
            settings,
            "alecrim.worker",
            vosk_library=os.environ["ALECRIM_VOSK_LIBRARY"],
            vosk_model_en=model_directory,
        ):
            result = wait_for_result(nutritionist, start_transcription(nutritionist, segments))
            # The files are removed just after the commit that sets audioDeleted.
            wait_until(lambda: result["audioDeleted"] == (list_audio_files(settings) == []))
        return result

    return run_job


def measure_error_rate(recording_path, result):
    reference = recording_path.with_suffix(".txt").read_text()
    return calculate_word_error_rate(reference, result["transcript"])


def test_m4a_is_transcribed_and_deleted(transcribe, recording_path):
    result = transcribe([recording_path.read_bytes()])
    assert (result["status"], result["audioDeleted"]) == ("ready", True)
    assert measure_error_rate(recording_path, result) <= MAXIMUM_WORD_ERROR_RATE


def test_adts_segments_are_transcribed_in_order(transcribe, recording_path):
    samples = np.concatenate(list(decode_segment(recording_path)))
    result = transcribe([encode_audio(part, "adts") for part in np.array_split(samples, 2)])
    assert measure_error_rate(recording_path, result) <= MAXIMUM_WORD_ERROR_RATE


def test_noise_fails_as_no_speech(transcribe):
    noise = np.random.default_rng(0).normal(scale=500, size=10 * SAMPLE_RATE).astype(np.int16)
    assert transcribe([encode_audio(noise, "m4a")])["failureCause"] == "no_speech"


def test_truncated_m4a_fails_as_unreadable(transcribe, recording_path):
    truncated = recording_path.read_bytes()[:100_000]
    assert transcribe([truncated])["failureCause"] == "unreadable_audio"


def test_missing_model_fails_as_an_engine_error(transcribe, recording_path, tmp_path):
    result = transcribe([recording_path.read_bytes()], model_directory=tmp_path / "missing")
    assert result["failureCause"] == "engine_error"
