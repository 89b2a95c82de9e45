"""The Transcriber that runs the speech engines named in the settings."""

from pathlib import Path
from typing import Protocol

from alecrim.auth.schemas import Language
from alecrim.settings import Settings
from alecrim.transcription.chunking import split_recording
from alecrim.transcription.summary import summarize_transcript
from alecrim.transcription.transcriber import AudioGap
from alecrim.transcription.vosk_engine import VoskEngine
from alecrim.transcription.whisper_engine import WhisperEngine


class SpeechEngine(Protocol):
    def recognize_speech(self, wav_path: Path) -> list[str]:
        """Return the utterances in a 16 kHz, 16-bit mono WAV file."""
        ...


class SpeechTranscriber:
    def __init__(self, engines: dict[Language, SpeechEngine]) -> None:
        self._engines = engines

    def supports_language(self, language: Language) -> bool:
        return language in self._engines

    def split_audio(
        self, segment_paths: list[Path], output_directory: Path
    ) -> list[Path | AudioGap]:
        return split_recording(segment_paths, output_directory)

    def transcribe_chunk(self, chunk_path: Path, language: Language) -> str:
        return "\n".join(self._engines[language].recognize_speech(chunk_path))

    def summarize_transcript(self, transcript: str, language: Language) -> str:
        return summarize_transcript(transcript, language)


def create_engines(settings: Settings) -> dict[Language, SpeechEngine]:
    """Use Vosk for a language that has a Vosk model, and whisper.cpp for the other languages."""
    vosk_models: dict[Language, Path | None] = {
        "en": settings.vosk_model_en,
        "pt-BR": settings.vosk_model_pt_br,
    }
    engines: dict[Language, SpeechEngine] = {}
    for language, vosk_model in vosk_models.items():
        if settings.vosk_library and vosk_model:
            engines[language] = VoskEngine(settings.vosk_library, vosk_model)
        elif settings.whisper_executable and settings.whisper_model:
            engines[language] = WhisperEngine(
                settings.whisper_executable,
                settings.whisper_model,
                language,
                settings.whisper_thread_count,
            )
    return engines
