"""A worker holds a lease on the step it runs. The lease expires when that worker dies."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

import structlog
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from alecrim.auth.schemas import Language
from alecrim.columns import get_current_time
from alecrim.consultations.audio_store import get_consultation_directory
from alecrim.services import Services
from alecrim.settings import Settings
from alecrim.transcription.models import StepKind, TranscriptionJob, TranscriptionStep

MAXIMUM_ATTEMPT_COUNT = 3
RENEWALS_PER_LEASE = 4

logger = structlog.get_logger()


@dataclass(frozen=True)
class ClaimedStep:
    job_id: str
    index: int
    attempt_number: int
    kind: StepKind
    language: Language
    job_directory: Path
    chunk_path: str | None


def build_claimable_condition() -> ColumnElement[bool]:
    lease_expires_at = TranscriptionStep.lease_expires_at
    return (
        ~TranscriptionStep.is_done
        & (TranscriptionStep.attempt_count < MAXIMUM_ATTEMPT_COUNT)
        & (lease_expires_at.is_(None) | (lease_expires_at <= get_current_time()))
    )


def calculate_lease_expiry(settings: Settings) -> datetime:
    return get_current_time() + timedelta(seconds=settings.transcription_lease_seconds)


def count_claimable_steps(session: Session) -> int:
    return session.execute(select(func.count()).where(build_claimable_condition())).scalar_one()


def claim_next_step(session: Session, settings: Settings) -> ClaimedStep | None:
    """Take chunks by index across jobs, so a short recording does not wait for a long one."""
    step = session.scalar(
        select(TranscriptionStep)
        .join(TranscriptionJob)
        .where(build_claimable_condition())
        .order_by(
            TranscriptionStep.kind != "summarize",
            TranscriptionStep.index,
            TranscriptionJob.created_at,
        )
        .limit(1)
    )
    if step is None:
        return None
    step.attempt_count += 1
    step.started_at = get_current_time()
    step.lease_expires_at = calculate_lease_expiry(settings)
    return ClaimedStep(
        job_id=step.job_id,
        index=step.index,
        attempt_number=step.attempt_count,
        kind=step.kind,
        language=step.job.language,
        job_directory=get_consultation_directory(settings, step.job.consultation) / step.job_id,
        chunk_path=step.chunk_path,
    )


def find_leased_step(session: Session, claim: ClaimedStep) -> TranscriptionStep | None:
    """Return None if the job has failed or was deleted, or another worker claimed the step."""
    step = session.get(TranscriptionStep, (claim.job_id, claim.index))
    return step if step is not None and step.attempt_count == claim.attempt_number else None


def renew_lease(services: Services, claim: ClaimedStep) -> None:
    try:
        with services.database.begin_write() as session:
            if step := find_leased_step(session, claim):
                step.lease_expires_at = calculate_lease_expiry(services.settings)
    except OperationalError:
        logger.warning("lease_renewal_failed", job_id=claim.job_id, step_index=claim.index)


@contextmanager
def hold_lease(services: Services, claim: ClaimedStep) -> Iterator[None]:
    """Renew the lease of claim from a thread until the block exits."""
    released = threading.Event()

    def renew_until_released() -> None:
        while not released.wait(services.settings.transcription_lease_seconds / RENEWALS_PER_LEASE):
            renew_lease(services, claim)

    thread = threading.Thread(target=renew_until_released, daemon=True)
    thread.start()
    try:
        yield
    finally:
        released.set()
        thread.join()
