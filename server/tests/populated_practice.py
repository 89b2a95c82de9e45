"""A practice with a row in every table that belongs to a patient or an account."""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from fastapi.testclient import TestClient

from alecrim.auth.models import User
from alecrim.auth.reset_service import create_reset_token
from tests.builders import (
    PATIENT_RECORD_BUILDERS,
    PRACTICE_RECORD_BUILDERS,
    create_id,
    create_patient,
    sign_up,
)


@dataclass
class PopulatedPractice:
    nutritionist: TestClient
    patient_account: TestClient
    patient_id: str
    # The id of one record for each path.
    record_ids: dict[str, str]
    audio_path: Path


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

    services = app.state.services
    with services.database.begin_write() as session:
        create_reset_token(session, session.get_one(User, owner_id))
    audio_directory = services.settings.audio_directory / owner_id / patient_id
    audio_path = audio_directory / record_ids["consultations"] / "segment"
    audio_path.parent.mkdir(parents=True)
    audio_path.write_bytes(b"audio")
    return PopulatedPractice(
        nutritionist, patient_account, patient_id, record_ids | {"patients": patient_id}, audio_path
    )
