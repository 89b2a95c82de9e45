"""Uploaded audio, stored as audio_directory/owner_id/patient_id/consultation_id/."""

import shutil
from pathlib import Path

from sqlalchemy.orm import Session

from alecrim.database import run_after_commit
from alecrim.patients.models import PatientModel
from alecrim.settings import Settings


def remove_directory(directory: Path) -> None:
    if directory.exists():
        shutil.rmtree(directory)


def delete_audio_after_commit(session: Session, *path_ids: str) -> None:
    """Delete the audio under path_ids: an owner id, then optional patient and consultation ids."""
    settings: Settings = session.info["settings"]
    run_after_commit(
        session, lambda: remove_directory(settings.audio_directory.joinpath(*path_ids))
    )


def delete_patient_audio(session: Session, patient: PatientModel) -> None:
    delete_audio_after_commit(session, patient.owner_id, patient.id)
