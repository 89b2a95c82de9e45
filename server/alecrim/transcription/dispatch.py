"""Keeps the Celery queue in step with the database.

The database holds every step. A message has no arguments and means "run one claimable step", so a
duplicate message does nothing and a lost one is replaced by counting.
"""

from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from alecrim.auth.schemas import Language
from alecrim.columns import get_current_time
from alecrim.consultations.models import ConsultationModel
from alecrim.consultations.schemas import FailureCause
from alecrim.errors import UnavailableError
from alecrim.jobs import TRANSCRIPTION_QUEUE
from alecrim.records.service import get_owned_record
from alecrim.services import Services
from alecrim.transcription.leases import MAXIMUM_ATTEMPT_COUNT, count_claimable_steps
from alecrim.transcription.models import TranscriptionJob, TranscriptionStep
from alecrim.transcription.service import create_job, fail_job, is_accepting_audio

RUN_STEP_TASK = "transcription.run_step"

logger = structlog.get_logger()


def fail_jobs_with_step(
    session: Session, step_condition: ColumnElement[bool], failure_cause: FailureCause
) -> None:
    job_ids = select(TranscriptionStep.job_id).where(~TranscriptionStep.is_done, step_condition)
    jobs = session.scalars(select(TranscriptionJob).where(TranscriptionJob.id.in_(job_ids))).all()
    for job in jobs:
        logger.warning("transcription_failed", job_id=job.id, failure_cause=failure_cause)
        fail_job(session, job, failure_cause)


def submit_job(
    services: Services, owner_id: str, consultation_id: str, job_id: str, language: Language
) -> None:
    """Start the job for a stored upload, unless a concurrent upload has started one."""
    with services.database.begin_write() as session:
        consultation = get_owned_record(session, ConsultationModel, owner_id, consultation_id)
        if not is_accepting_audio(consultation):
            return
        create_job(session, consultation, job_id, language)
    try:
        services.jobs.enqueue_job(RUN_STEP_TASK)
    except UnavailableError:
        with services.database.begin_write() as session:
            fail_jobs_with_step(session, TranscriptionStep.job_id == job_id, "queue_unavailable")


def dispatch_claimable_steps(services: Services) -> None:
    """Enqueue messages until the queue has one per claimable step."""
    with services.database.begin_read() as session:
        step_count = count_claimable_steps(session)
    if step_count == 0:
        return
    try:
        for _ in range(step_count - services.jobs.count_queued_jobs(TRANSCRIPTION_QUEUE)):
            services.jobs.enqueue_job(RUN_STEP_TASK)
    except UnavailableError:
        logger.warning("transcription_dispatch_deferred", step_count=step_count)


def recover_jobs(services: Services) -> None:
    """Fail the jobs that stall or keep crashing a worker, and resume the interrupted ones."""
    now = get_current_time()
    timeout = timedelta(seconds=services.settings.transcription_step_timeout_seconds)
    is_stalled = (TranscriptionStep.lease_expires_at > now) & (
        TranscriptionStep.started_at < now - timeout
    )
    has_no_attempt_left = (TranscriptionStep.lease_expires_at <= now) & (
        TranscriptionStep.attempt_count >= MAXIMUM_ATTEMPT_COUNT
    )
    with services.database.begin_write() as session:
        fail_jobs_with_step(session, is_stalled, "timeout")
        fail_jobs_with_step(session, has_no_attempt_left, "engine_error")
    dispatch_claimable_steps(services)
