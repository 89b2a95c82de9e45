"""A Transcriber that returns fixed text for any bytes, and fails or stalls on demand.

It fails while the file `<audio_directory>/../fake-transcriber/<owner_id>` contains `fail`, and
stalls while that file contains `stall`.
"""

import time
from pathlib import Path

from alecrim.auth.schemas import Language
from alecrim.transcription.transcriber import AudioGap, TranscriptionError

POLL_INTERVAL_SECONDS = 0.1

SAMPLE_CHUNKS: dict[Language, list[str]] = {
    "en": [
        "This is a sample transcript: no speech engine is configured.\n"
        "How have you been since our last visit?\n"
        "Much better. My goal is still to lose four kilos by June.",
        "I have oats and fruit for breakfast, but I skip lunch on busy days.\n"
        "Any bloating or heartburn?\n"
        "No heartburn, only some bloating after dinner.",
        "Your weight today is 71.4 kilos and your waist is 82 centimetres.\n"
        "Let's add an afternoon snack and two litres of water a day.\n"
        "We will meet again in four weeks.",
    ],
    "pt-BR": [
        "Esta é uma transcrição de exemplo: nenhum mecanismo de fala está configurado.\n"
        "Como você passou desde a última consulta?\n"
        "Bem melhor. Meu objetivo ainda é perder quatro quilos até junho.",
        "Como aveia e fruta no café da manhã, mas pulo o almoço nos dias corridos.\n"
        "Sentiu inchaço ou azia?\n"
        "Não tive azia, só um pouco de inchaço depois do jantar.",
        "Seu peso hoje é 71,4 quilos e a cintura está com 82 centímetros.\n"
        "Vamos incluir um lanche da tarde e dois litros de água por dia.\n"
        "O retorno fica para daqui a quatro semanas.",
    ],
}
SAMPLE_SUMMARIES: dict[Language, str] = {
    "en": "This is a sample summary.\n\n"
    "Goals\n• My goal is still to lose four kilos by June.\n\n"
    "Eating habits\n• I have oats and fruit for breakfast, but I skip lunch on busy days.\n\n"
    "Symptoms and history\n• No heartburn, only some bloating after dinner.\n\n"
    "Measurements\n• Your weight today is 71.4 kilos and your waist is 82 centimetres.\n\n"
    "Agreed next steps\n• Let's add an afternoon snack and two litres of water a day.\n"
    "• We will meet again in four weeks.",
    "pt-BR": "Este é um resumo de exemplo.\n\n"
    "Objetivos\n• Meu objetivo ainda é perder quatro quilos até junho.\n\n"
    "Hábitos alimentares\n"
    "• Como aveia e fruta no café da manhã, mas pulo o almoço nos dias corridos.\n\n"
    "Sintomas e histórico\n• Não tive azia, só um pouco de inchaço depois do jantar.\n\n"
    "Medidas\n• Seu peso hoje é 71,4 quilos e a cintura está com 82 centímetros.\n\n"
    "Próximos passos combinados\n"
    "• Vamos incluir um lanche da tarde e dois litros de água por dia.\n"
    "• O retorno fica para daqui a quatro semanas.",
}
CHUNK_COUNT = len(SAMPLE_CHUNKS["en"])


def get_control_path(audio_directory: Path, owner_id: str) -> Path:
    return audio_directory.parent / "fake-transcriber" / owner_id


class FakeTranscriber:
    def __init__(self, audio_directory: Path) -> None:
        self._audio_directory = audio_directory

    def supports_language(self, language: Language) -> bool:
        return True

    def split_audio(
        self, segment_paths: list[Path], output_directory: Path
    ) -> list[Path | AudioGap]:
        return [output_directory / str(index) for index in range(CHUNK_COUNT)]

    def transcribe_chunk(self, chunk_path: Path, language: Language) -> str:
        """Only the last chunk stalls, so a stalled job shows progress and occupies one process."""
        index = int(chunk_path.name)
        while index == CHUNK_COUNT - 1 and self._read_mode(chunk_path) == "stall":
            time.sleep(POLL_INTERVAL_SECONDS)
        if self._read_mode(chunk_path) == "fail":
            raise TranscriptionError("engine_error", "The control file contains fail")
        return SAMPLE_CHUNKS[language][index]

    def summarize_transcript(self, transcript: str, language: Language) -> str:
        return SAMPLE_SUMMARIES[language]

    def _read_mode(self, chunk_path: Path) -> str:
        owner_id = chunk_path.relative_to(self._audio_directory).parts[0]
        try:
            return get_control_path(self._audio_directory, owner_id).read_text().strip()
        except FileNotFoundError:
            return ""
