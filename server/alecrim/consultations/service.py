from sqlalchemy.orm import Session

from alecrim.appointments.models import AppointmentModel
from alecrim.consultations.audio_store import delete_audio_after_commit
from alecrim.consultations.models import ConsultationModel
from alecrim.consultations.schemas import Consultation, ConsultationValues
from alecrim.records.resource import FieldValues, Resource
from alecrim.records.service import check_patient_reference


def apply_consultation_rules(
    session: Session, consultation: ConsultationModel, previous: FieldValues | None
) -> None:
    if consultation.appointment_id is not None:
        check_patient_reference(
            session, consultation, AppointmentModel, consultation.appointment_id
        )
    if previous is None:
        awaits_audio = consultation.consented_at is not None and not consultation.transcript
        consultation.status = "recording" if awaits_audio else "ready"
    elif consultation.status == "recording" and consultation.transcript:
        # A phone sends again a transcript that a restored backup lacks.
        consultation.status = "ready"


def delete_consultation_audio(session: Session, consultation: ConsultationModel) -> None:
    delete_audio_after_commit(
        session, consultation.owner_id, consultation.patient_id, consultation.id
    )


CONSULTATIONS = Resource(
    name="consultations",
    model=ConsultationModel,
    values_schema=ConsultationValues,
    record_schema=Consultation,
    apply_rules=apply_consultation_rules,
    before_delete=delete_consultation_audio,
    feed_weight=150,
)
