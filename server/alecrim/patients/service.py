from sqlalchemy.orm import Session

from alecrim.consultations.audio_store import delete_patient_audio
from alecrim.errors import InvalidInputError
from alecrim.patients.models import PatientModel
from alecrim.patients.schemas import Patient, PatientValues
from alecrim.profiles.service import get_practice_date
from alecrim.records.resource import FieldValues, Resource


def check_birth_date(session: Session, patient: PatientModel, previous: FieldValues | None) -> None:
    if previous is not None and previous["birth_date"] == patient.birth_date:
        return
    if patient.birth_date >= get_practice_date(session, patient.owner_id):
        raise InvalidInputError("birthDate must be in the past", fields={"birthDate": "not_past"})


PATIENTS = Resource(
    name="patients",
    model=PatientModel,
    values_schema=PatientValues,
    record_schema=Patient,
    apply_rules=check_birth_date,
    before_delete=delete_patient_audio,
    is_shared_with_patient=True,
)
