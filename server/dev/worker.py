"""Development entry point of the worker: `python -m dev.worker`."""

from alecrim.settings import Settings
from alecrim.transcription.speech_transcriber import SpeechTranscriber, create_engines
from alecrim.worker import run_worker
from tests.fake_transcriber import FakeTranscriber

# A stalled fake occupies one process, and several accounts can stall at the same time.
FAKE_CONCURRENCY = 6


def run_development_worker(settings: Settings) -> None:
    if engines := create_engines(settings):
        run_worker(settings, SpeechTranscriber(engines))
        return
    print("No speech engine is configured: every recording gets a sample transcript.", flush=True)
    if "transcription_concurrency" not in settings.model_fields_set:
        settings.transcription_concurrency = FAKE_CONCURRENCY
    run_worker(settings, FakeTranscriber(settings.audio_directory))


if __name__ == "__main__":
    run_development_worker(Settings())
