"""SpeechTranscriber and its engines. reference_tests/ runs Vosk on real speech."""

import json
import sys
from pathlib import Path

import pytest
from pydantic import ValidationError

from alecrim.settings import Settings
from alecrim.transcription.speech_transcriber import SpeechTranscriber, create_engines
from alecrim.transcription.transcriber import TranscriptionError
from alecrim.transcription.vosk_engine import VoskEngine
from alecrim.transcription.whisper_engine import WhisperEngine
from tests.audio_builders import build_silence, build_tone, encode_audio
from tests.transcription_support import fetch_consultation, run_all_steps, start_transcription

AUDIBLE_SEGMENT = encode_audio(build_tone(1), "wav")
SILENT_SEGMENT = encode_audio(build_silence(1), "wav")
VOSK_SETTINGS = {"vosk_library": Path("libvosk.so"), "vosk_model_en": Path("model")}
WHISPER_SETTINGS = {"whisper_executable": Path("whisper-cli"), "whisper_model": Path("model.bin")}


class FixedEngine:
    def __init__(self, utterances):
        self.utterances = utterances

    def recognize_speech(self, wav_path):
        return self.utterances


@pytest.fixture
def transcribe(nutritionist, services):
    def run_job(segments, utterances=("i skip breakfast on weekdays",), language="en"):
        consultation = start_transcription(nutritionist, segments, language)
        run_all_steps(services, SpeechTranscriber({"en": FixedEngine(list(utterances))}))
        return fetch_consultation(nutritionist, consultation)

    return run_job


@pytest.fixture
def run_whisper(tmp_path):
    """Runs WhisperEngine against a script that stands in for whisper-cli."""

    def run(texts=None, exit_code=0):
        output = json.dumps({"transcription": [{"text": text} for text in texts or []]})
        executable_path = tmp_path / "whisper-cli"
        executable_path.write_text(
            f"#!{sys.executable}\n"
            "import pathlib, sys\n"
            "options = dict(zip(sys.argv[1::2], sys.argv[2::2]))\n"
            f"output = {output!r}.replace('LANGUAGE', options['--language'])\n"
            f"if {texts is not None}:\n"
            "    pathlib.Path(options['--output-file'] + '.json').write_text(output)\n"
            f"sys.exit({exit_code})\n"
        )
        executable_path.chmod(0o700)
        engine = WhisperEngine(executable_path, tmp_path / "model.bin", "pt-BR", thread_count=1)
        return engine.recognize_speech(tmp_path / "chunk.wav")

    return run


def test_summary_is_built_from_the_recognized_speech(transcribe):
    summary = transcribe([AUDIBLE_SEGMENT])["summary"]
    assert summary == "Eating habits\n• i skip breakfast on weekdays"


def test_language_without_an_engine_fails(transcribe):
    assert transcribe([AUDIBLE_SEGMENT], language="pt-BR")["failureCause"] == "no_engine"


def test_silence_fails(transcribe):
    assert transcribe([SILENT_SEGMENT])["failureCause"] == "no_speech"


@pytest.mark.parametrize("utterances", [[], ["the", "huh", "the"]], ids=["nothing", "stray words"])
def test_noise_fails(transcribe, utterances):
    assert transcribe([AUDIBLE_SEGMENT], utterances)["failureCause"] == "no_speech"


def test_non_audio_fails(transcribe):
    assert transcribe([b"not audio"])["failureCause"] == "unreadable_audio"


def test_unreadable_segment_is_marked_in_the_transcript(transcribe):
    transcript = transcribe([AUDIBLE_SEGMENT, b"not audio", AUDIBLE_SEGMENT])["transcript"]
    assert transcript.splitlines() == [
        "i skip breakfast on weekdays",
        "[Part 2 of the recording is damaged. Some of what was said is missing here.]",
        "i skip breakfast on weekdays",
    ]


def test_gap_notice_alone_is_not_a_transcript(transcribe):
    assert transcribe([SILENT_SEGMENT, b"not audio"])["failureCause"] == "unreadable_audio"


def test_whisper_takes_the_languages_without_a_vosk_model(settings):
    engines = create_engines(settings.model_copy(update=VOSK_SETTINGS | WHISPER_SETTINGS))
    assert (type(engines["en"]), type(engines["pt-BR"])) == (VoskEngine, WhisperEngine)


@pytest.mark.parametrize("name", ["vosk_model_en", "whisper_executable", "whisper_model"])
def test_incomplete_engine_settings_are_refused(settings, name):
    with pytest.raises(ValidationError, match=name):
        Settings(**{**settings.model_dump(), "vosk_library": None, name: "path"})


def test_missing_vosk_library_is_an_engine_error(tmp_path):
    with pytest.raises(TranscriptionError, match=r"libvosk\.so"):
        VoskEngine(tmp_path / "libvosk.so", tmp_path).recognize_speech(tmp_path / "chunk.wav")


def test_whisper_gets_its_own_language_code(run_whisper):
    assert run_whisper(["LANGUAGE"]) == ["pt"]


def test_whisper_segments_are_regrouped_into_sentences(run_whisper):
    texts = [" Eu não", " como carne. A Dra. Ana sabe?"]
    assert run_whisper(texts) == ["Eu não como carne.", "A Dra. Ana sabe?"]


def test_whisper_sound_descriptions_are_dropped(run_whisper):
    assert run_whisper([" [BLANK_AUDIO]", " (música)", " ♪", " ..."]) == []


@pytest.mark.parametrize("exit_code", [0, 3])
def test_whisper_without_output_is_an_engine_error(run_whisper, exit_code):
    with pytest.raises(TranscriptionError, match=f"exited with {exit_code}"):
        run_whisper(exit_code=exit_code)
