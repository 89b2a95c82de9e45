"""The Celery task that runs one step of a transcription job."""

from collections.abc import Callable
from pathlib import Path

import structlog
from celery.exceptions import SoftTimeLimitExceeded

from alecrim.auth.schemas import Language
from alecrim.consultations.audio_store import list_segment_paths
from alecrim.consultations.schemas import FailureCause
from alecrim.services import Services
from alecrim.transcription.cleanup import remove_unreferenced_upload
from alecrim.transcription.dispatch import RUN_STEP_TASK, dispatch_claimable_steps
from alecrim.transcription.leases import ClaimedStep, claim_next_step, find_leased_step, hold_lease
from alecrim.transcription.lexicons import LEXICONS
from alecrim.transcription.models import StepKind, TranscriptionStep
from alecrim.transcription.passages import list_words
from alecrim.transcription.service import advance_job, complete_job, fail_job, list_chunk_steps
from alecrim.transcription.transcriber import AudioGap, Transcriber, TranscriptionError

GAP_NOTICES: dict[Language, str] = {
    "en": "[Part {number} of the recording is damaged. Some of what was said is missing here.]",
    "pt-BR": "[A parte {number} da gravação está danificada. Falta aqui um trecho da conversa.]",
}

logger = structlog.get_logger()


def build_chunk_step(claim: ClaimedStep, index: int, chunk: Path | AudioGap) -> TranscriptionStep:
    step = TranscriptionStep(job_id=claim.job_id, index=index, kind="transcribe")
    if isinstance(chunk, AudioGap):
        step.text = GAP_NOTICES[claim.language].format(number=chunk.segment_number)
        step.is_done = True
    else:
        step.chunk_path = str(chunk.relative_to(claim.job_directory))
    return step


def run_split_step(services: Services, transcriber: Transcriber, claim: ClaimedStep) -> None:
    if not transcriber.supports_language(claim.language):
        raise TranscriptionError("no_engine", f"No engine is configured for {claim.language}")
    # A directory per attempt: a worker that lost its lease cannot overwrite another's chunks.
    output_directory = claim.job_directory / f"chunks-{claim.attempt_number}"
    output_directory.mkdir()
    chunks = transcriber.split_audio(list_segment_paths(claim.job_directory), output_directory)
    with services.database.begin_write() as session:
        if step := find_leased_step(session, claim):
            step.is_done = True
            session.add_all(
                build_chunk_step(claim, index, chunk) for index, chunk in enumerate(chunks, 1)
            )
            advance_job(session, step.job)


def run_transcribe_step(services: Services, transcriber: Transcriber, claim: ClaimedStep) -> None:
    assert claim.chunk_path is not None
    text = transcriber.transcribe_chunk(claim.job_directory / claim.chunk_path, claim.language)
    with services.database.begin_write() as session:
        if step := find_leased_step(session, claim):
            step.text = text.strip()
            step.is_done = True
            advance_job(session, step.job)


def run_summarize_step(services: Services, transcriber: Transcriber, claim: ClaimedStep) -> None:
    with services.database.begin_read() as session:
        chunk_steps = [step for step in list_chunk_steps(session, claim.job_id) if step.text]
    speech = "\n".join(step.text for step in chunk_steps if step.chunk_path is not None)
    # Vosk turns noise into stray words such as "huh", which must not cause the audio's deletion.
    if not set(list_words(speech)) - LEXICONS[claim.language].stop_words:
        has_gap = any(step.chunk_path is None for step in chunk_steps)
        failure_cause: FailureCause = "unreadable_audio" if has_gap else "no_speech"
        raise TranscriptionError(failure_cause, "No chunk contains speech")
    transcript = "\n".join(step.text for step in chunk_steps)
    summary = transcriber.summarize_transcript(speech, claim.language)
    with services.database.begin_write() as session:
        if step := find_leased_step(session, claim):
            complete_job(session, step.job, transcript, summary)


STEP_RUNNERS: dict[StepKind, Callable[[Services, Transcriber, ClaimedStep], None]] = {
    "split": run_split_step,
    "transcribe": run_transcribe_step,
    "summarize": run_summarize_step,
}


def fail_claimed_job(
    services: Services, claim: ClaimedStep, failure_cause: FailureCause, detail: str
) -> None:
    with services.database.begin_write() as session:
        if step := find_leased_step(session, claim):
            logger.warning(
                "transcription_failed",
                job_id=claim.job_id,
                failure_cause=failure_cause,
                detail=detail,
            )
            fail_job(session, step.job, failure_cause)


def run_next_step(services: Services, transcriber: Transcriber) -> bool:
    """Claim and run one step. Return False when no step is claimable."""
    with services.database.begin_write() as session:
        claim = claim_next_step(session, services.settings)
    if claim is None:
        return False
    try:
        with hold_lease(services, claim):
            STEP_RUNNERS[claim.kind](services, transcriber, claim)
    except TranscriptionError as error:
        fail_claimed_job(services, claim, error.failure_cause, str(error))
    except SoftTimeLimitExceeded:
        fail_claimed_job(services, claim, "timeout", f"The {claim.kind} step timed out")
    except Exception as error:
        logger.exception("transcription_step_failed", job_id=claim.job_id)
        fail_claimed_job(services, claim, "engine_error", type(error).__name__)
    remove_unreferenced_upload(services, claim.job_directory)
    return True


def register_transcription_tasks(services: Services, transcriber: Transcriber) -> None:
    def run_step() -> None:
        if run_next_step(services, transcriber):
            dispatch_claimable_steps(services)

    settings = services.settings
    services.jobs.celery_app.task(
        run_step,
        name=RUN_STEP_TASK,
        shared=False,
        # The lease, not redelivery by the broker, resumes an interrupted step.
        acks_late=False,
        soft_time_limit=settings.transcription_step_timeout_seconds,
        # Kills a process that is stuck in native code, after recover_jobs has failed its job.
        time_limit=settings.transcription_step_timeout_seconds
        + settings.transcription_lease_seconds,
    )
