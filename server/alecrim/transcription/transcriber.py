"""The interface between a transcription job and the code that understands audio and text."""

from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from alecrim.auth.schemas import Language
from alecrim.consultations.schemas import FailureCause


class TranscriptionError(Exception):
    """Fails the job with failure_cause. The message is logged, so it must not quote speech."""

    def __init__(self, failure_cause: FailureCause, message: str) -> None:
        super().__init__(message)
        self.failure_cause = failure_cause


@dataclass(frozen=True)
class AudioGap:
    """Audio that could not be decoded, in the segment with this one-based number."""

    segment_number: int


class Transcriber(Protocol):
    def supports_language(self, language: Language) -> bool: ...

    def split_audio(
        self, segment_paths: list[Path], output_directory: Path
    ) -> list[Path | AudioGap]:
        """Write chunks to output_directory and return them, with any gaps, in recording order."""
        ...

    def transcribe_chunk(self, chunk_path: Path, language: Language) -> str:
        """Return one line per utterance, or an empty string when the chunk has no speech."""
        ...

    def summarize_transcript(self, transcript: str, language: Language) -> str: ...
