"""whisper.cpp, run through its whisper-cli executable."""

import json
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from alecrim.auth.schemas import Language
from alecrim.transcription.transcriber import TranscriptionError

LANGUAGE_CODES: dict[Language, str] = {"en": "en", "pt-BR": "pt"}
# Whisper describes sounds as "[BLANK_AUDIO]", "(music)", "*laughs*" or "♪".
SOUND_DESCRIPTION_PATTERN = re.compile(r"\[[^\]]*\]|^\s*\([^)]*\)\s*$|\*[^*]*\*|[♪\x00]")
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])(?<!\bDr\.)(?<!\bDra\.)\s+")


def parse_sentences(output_path: Path) -> list[str]:
    """Join the output's segments, which can end in mid-sentence, and split them into sentences."""
    # A segment can end inside a multi-byte character, and control characters are not escaped.
    output = json.loads(output_path.read_text("utf-8", errors="replace"), strict=False)
    text = " ".join(
        SOUND_DESCRIPTION_PATTERN.sub("", segment["text"]) for segment in output["transcription"]
    )
    sentences = SENTENCE_BOUNDARY_PATTERN.split(" ".join(text.split()))
    return [sentence for sentence in sentences if any(map(str.isalnum, sentence))]


@dataclass(frozen=True)
class WhisperEngine:
    executable_path: Path
    model_path: Path
    language: Language
    thread_count: int

    def recognize_speech(self, wav_path: Path) -> list[str]:
        # The output stays beside the audio, so that deleting the consultation deletes it too.
        with TemporaryDirectory(dir=wav_path.parent) as output_directory:
            output_path = Path(output_directory, "output.json")
            command: list[str | Path] = [
                self.executable_path,
                *("--model", self.model_path),
                *("--file", wav_path),
                *("--language", LANGUAGE_CODES[self.language]),
                *("--threads", str(self.thread_count)),
                *("--output-file", output_path.with_suffix("")),
                "--output-json",
                "--no-prints",
            ]
            # Both streams are discarded, because whisper-cli prints the text even with --no-prints.
            exit_code = subprocess.call(
                command, stdout=subprocess.DEVNULL, stderr=subprocess.DEVNULL
            )
            # whisper-cli exits with 0 and writes no output when it cannot read its input.
            if exit_code != 0 or not output_path.exists():
                raise TranscriptionError(
                    "engine_error", f"whisper-cli exited with {exit_code} and no usable output"
                )
            return parse_sentences(output_path)
