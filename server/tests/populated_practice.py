"""A practice with a row in every table that belongs to a patient or an account."""

from dataclasses import dataclass
from datetime import UTC, datetime

from fastapi.testclient import TestClient
from sqlalchemy import select

from alecrim.auth.models import User
from alecrim.auth.reset_service import create_reset_token
from alecrim.transcription.models import TranscriptionJob
from tests.builders import (
    PATIENT_RECORD_BUILDERS,
    PRACTICE_RECORD_BUILDERS,
    build_consultation,
    create_id,
    create_patient,
    create_record,
    sign_up,
)
from tests.transcription_support import upload_audio


@dataclass
class PopulatedPractice:
    nutritionist: TestClient
    patient_account: TestClient
    patient_id: str
    # The id of one record for each path.
    record_ids: dict[str, str]
    # The ids of the patient and of every row that depends on the patient.
    patient_row_ids: list[str]


def populate_practice(app, marker="clinical text"):
    """marker goes in the patient's name and in a text field of each record that has one."""
    nutritionist = sign_up(app)
    owner_id = nutritionist.account["user"]["id"]
    patient_id = create_patient(nutritionist, name=marker, notes=marker)["id"]
    texts = {"notes": marker, "instructions": marker, "transcript": f"{marker} " * 1000}
    bodies = {
        **{path: build() for path, build in PRACTICE_RECORD_BUILDERS.items()},
        **{path: build(patient_id, **texts) for path, build in PATIENT_RECORD_BUILDERS.items()},
    }
    record_ids = {path: create_id() for path in bodies}
    for path, body in bodies.items():
        headers = {"Idempotency-Key": create_id()}
        url = f"/{path}/{record_ids[path]}"
        nutritionist.put(url, json=body, headers=headers).raise_for_status()

    code = nutritionist.post("/invites", json={"patientId": patient_id}).json()["code"]
    patient_account = sign_up(app, role="patient", name="Ana", inviteCode=code)
    now = datetime.now(UTC)
    reading = {"activeKcal": 450, "source": "Watch", "syncedAt": now.isoformat()}
    patient_account.put(f"/activity/{now.date()}", json=reading).raise_for_status()

    recording = build_consultation(patient_id, consentedAt="2027-01-11T13:00:00Z")
    consultation = create_record(nutritionist, "consultations", recording)
    upload_audio(nutritionist, consultation).raise_for_status()
    with app.state.services.database.begin_write() as session:
        create_reset_token(session, session.get_one(User, owner_id))
        job_query = select(TranscriptionJob.id).filter_by(consultation_id=consultation["id"])
        job_id = session.scalars(job_query).one()

    patient_row_ids = [record_ids[path] for path in PATIENT_RECORD_BUILDERS]
    return PopulatedPractice(
        nutritionist=nutritionist,
        patient_account=patient_account,
        patient_id=patient_id,
        record_ids=record_ids | {"patients": patient_id},
        patient_row_ids=[*patient_row_ids, patient_id, consultation["id"], job_id],
    )
