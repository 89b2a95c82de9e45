"""The state transitions of a job and its consultation. Each runs in the caller's transaction."""

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from alecrim.auth.schemas import Language
from alecrim.columns import get_current_time
from alecrim.consultations.audio_store import delete_audio_after_commit
from alecrim.consultations.models import ConsultationModel
from alecrim.consultations.schemas import MAXIMUM_TRANSCRIPT_LENGTH, FailureCause
from alecrim.consultations.service import CONSULTATIONS, delete_consultation_audio
from alecrim.records.service import publish_record
from alecrim.transcription.models import TranscriptionJob, TranscriptionStep

SPLIT_PROGRESS_PCT = 5


def is_accepting_audio(consultation: ConsultationModel) -> bool:
    return consultation.status not in ("transcribing", "ready")


def create_job(
    session: Session, consultation: ConsultationModel, job_id: str, language: Language
) -> None:
    """Replace the previous job of consultation, and its audio, with job_id."""
    previous_job_id = session.scalar(
        delete(TranscriptionJob)
        .filter_by(consultation_id=consultation.id)
        .returning(TranscriptionJob.id)
    )
    if previous_job_id is not None:
        delete_audio_after_commit(
            session,
            consultation.owner_id,
            consultation.patient_id,
            consultation.id,
            previous_job_id,
        )
    job = TranscriptionJob(
        id=job_id, consultation=consultation, language=language, created_at=get_current_time()
    )
    session.add(TranscriptionStep(job=job, index=0, kind="split"))
    consultation.status = "transcribing"
    consultation.progress_pct = 0
    consultation.failure_cause = None
    publish_record(session, CONSULTATIONS, consultation)


def advance_job(session: Session, job: TranscriptionJob) -> None:
    """Publish the progress of job, and add its summarize step once every chunk is done."""
    step_count, done_count = session.execute(
        select(func.count(), func.count().filter(TranscriptionStep.is_done)).where(
            TranscriptionStep.job_id == job.id
        )
    ).one()
    if done_count == step_count:
        session.add(TranscriptionStep(job=job, index=step_count, kind="summarize"))
    # The split step does not count as done here, so the summarize step takes its share.
    progress_pct = SPLIT_PROGRESS_PCT + (100 - SPLIT_PROGRESS_PCT) * (done_count - 1) // step_count
    if progress_pct != job.consultation.progress_pct:
        job.consultation.progress_pct = progress_pct
        publish_record(session, CONSULTATIONS, job.consultation)


def list_chunk_steps(session: Session, job_id: str) -> list[TranscriptionStep]:
    query = select(TranscriptionStep).filter_by(job_id=job_id, kind="transcribe")
    return list(session.scalars(query.order_by(TranscriptionStep.index)))


def complete_job(session: Session, job: TranscriptionJob, transcript: str, summary: str) -> None:
    """Store transcript and summary where the user has written none, then delete the audio."""
    consultation = job.consultation
    consultation.transcript = consultation.transcript or transcript[:MAXIMUM_TRANSCRIPT_LENGTH]
    consultation.summary = consultation.summary or summary
    consultation.status = "ready"
    consultation.progress_pct = 100
    consultation.audio_deleted = True
    publish_record(session, CONSULTATIONS, consultation)
    session.delete(job)
    delete_consultation_audio(session, consultation)


def fail_job(session: Session, job: TranscriptionJob, failure_cause: FailureCause) -> None:
    """Discard the steps of job and keep its audio."""
    session.execute(delete(TranscriptionStep).filter_by(job_id=job.id))
    job.consultation.status = "failed"
    job.consultation.progress_pct = 0
    job.consultation.failure_cause = failure_cause
    publish_record(session, CONSULTATIONS, job.consultation)
