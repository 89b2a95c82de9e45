"""Worker entry point: `python -m alecrim.worker`.

It runs two Celery nodes, one per queue, so that mail never waits behind a transcription. The parent
process recovers interrupted and stalled transcription jobs.
"""

import multiprocessing
import multiprocessing.connection
import signal
import socket
import sys

import structlog
from sqlalchemy.exc import OperationalError

from alecrim.auth.tasks import register_auth_tasks
from alecrim.jobs import DEFAULT_QUEUE, TRANSCRIPTION_QUEUE
from alecrim.logs import configure_logging
from alecrim.services import Services, create_services
from alecrim.settings import Settings
from alecrim.transcription.cleanup import remove_obsolete_audio
from alecrim.transcription.dispatch import recover_jobs
from alecrim.transcription.speech_transcriber import SpeechTranscriber, create_engines
from alecrim.transcription.tasks import register_transcription_tasks
from alecrim.transcription.transcriber import Transcriber

RECOVERY_RUNS_PER_LEASE = 4

logger = structlog.get_logger()


def run_node(services: Services, queue_name: str, concurrency: int) -> None:
    services.jobs.celery_app.Worker(
        hostname=f"{queue_name}@{socket.gethostname()}",
        queues=[queue_name],
        concurrency=concurrency,
        quiet=True,
        without_mingle=True,
        without_gossip=True,
        without_heartbeat=True,
    ).start()


def run_recovery_loop(services: Services, node_sentinels: list[int]) -> None:
    """Return when one of the nodes exits."""
    interval_seconds = services.settings.transcription_lease_seconds / RECOVERY_RUNS_PER_LEASE
    while not multiprocessing.connection.wait(node_sentinels, interval_seconds):
        try:
            recover_jobs(services)
        except OperationalError:
            logger.exception("transcription_recovery_failed")


def run_worker(settings: Settings, transcriber: Transcriber) -> None:
    configure_logging()
    services = create_services(settings)
    register_auth_tasks(services)
    register_transcription_tasks(services, transcriber)
    # Fork before the first query: a SQLite connection must not be shared with a child process.
    context = multiprocessing.get_context("fork")
    nodes = [
        context.Process(target=run_node, args=(services, queue_name, concurrency))
        for queue_name, concurrency in (
            (DEFAULT_QUEUE, 1),
            (TRANSCRIPTION_QUEUE, settings.transcription_concurrency),
        )
    ]
    for node in nodes:
        node.start()
    for stop_signal in (signal.SIGTERM, signal.SIGINT):
        signal.signal(stop_signal, lambda *_: sys.exit(0))
    try:
        remove_obsolete_audio(services)
        run_recovery_loop(services, [node.sentinel for node in nodes])
        sys.exit("A Celery node exited")
    finally:
        for node in nodes:
            node.terminate()
        for node in nodes:
            node.join()


if __name__ == "__main__":
    settings = Settings()
    run_worker(settings, SpeechTranscriber(create_engines(settings)))
