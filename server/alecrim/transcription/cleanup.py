"""Removes audio that no database row refers to."""

from pathlib import Path

from sqlalchemy.orm import Session

from alecrim.consultations.audio_store import remove_consultation_directory, remove_directory
from alecrim.consultations.models import ConsultationModel
from alecrim.services import Services
from alecrim.transcription.models import TranscriptionJob

# Matches owner_id/patient_id/consultation_id by the shape of a UUID.
CONSULTATION_DIRECTORY_PATTERN = "/".join(["????????-????-????-????-????????????"] * 3)


def is_audio_obsolete(session: Session, consultation_id: str) -> bool:
    consultation = session.get(ConsultationModel, consultation_id)
    return consultation is None or consultation.audio_deleted


def remove_unreferenced_upload(services: Services, job_directory: Path) -> None:
    """Remove job_directory if its job was never created, was replaced or was deleted."""
    with services.database.begin_read() as session:
        has_job = session.get(TranscriptionJob, job_directory.name) is not None
        is_obsolete = is_audio_obsolete(session, job_directory.parent.name)
    if is_obsolete:
        remove_consultation_directory(job_directory.parent)
    elif not has_job:
        remove_directory(job_directory)


def remove_obsolete_audio(services: Services) -> None:
    """Finish the deletions of processes that died between a commit and the removal of its files."""
    for directory in list(services.settings.audio_directory.glob(CONSULTATION_DIRECTORY_PATTERN)):
        with services.database.begin_read() as session:
            is_obsolete = is_audio_obsolete(session, directory.name)
        if is_obsolete:
            remove_consultation_directory(directory)
