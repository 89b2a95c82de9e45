"""Uploaded audio, stored as audio_directory/owner_id/patient_id/consultation_id/job_id/."""

import shutil
from contextlib import suppress
from pathlib import Path

import structlog
from sqlalchemy.orm import Session

from alecrim.consultations.models import ConsultationModel
from alecrim.database import run_after_commit
from alecrim.patients.models import PatientModel
from alecrim.settings import Settings

logger = structlog.get_logger()


def get_consultation_directory(settings: Settings, consultation: ConsultationModel) -> Path:
    return (
        settings.audio_directory / consultation.owner_id / consultation.patient_id / consultation.id
    )


def get_segment_path(job_directory: Path, index: int) -> Path:
    return job_directory / f"segment-{index:04d}"


def list_segment_paths(job_directory: Path) -> list[Path]:
    return sorted(job_directory.glob("segment-*"))


def remove_directory(directory: Path) -> None:
    """Never raises: a job or an upload can be writing to directory, and removes its own files."""
    shutil.rmtree(directory, ignore_errors=True)
    if directory.exists():
        logger.warning("audio_directory_not_removed", directory=str(directory))


def remove_consultation_directory(directory: Path) -> None:
    """Also remove the patient and owner directories above it if they become empty."""
    remove_directory(directory)
    with suppress(OSError):
        directory.parent.rmdir()
        directory.parent.parent.rmdir()


def delete_audio_after_commit(session: Session, *path_ids: str) -> None:
    """Delete the audio under path_ids: a prefix of owner, patient, consultation and job id."""
    settings: Settings = session.info["settings"]
    run_after_commit(
        session, lambda: remove_directory(settings.audio_directory.joinpath(*path_ids))
    )


def delete_patient_audio(session: Session, patient: PatientModel) -> None:
    delete_audio_after_commit(session, patient.owner_id, patient.id)
