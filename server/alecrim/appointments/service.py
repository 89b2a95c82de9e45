from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.appointments.models import AppointmentModel
from alecrim.appointments.schemas import Appointment, AppointmentValues
from alecrim.errors import ConflictError
from alecrim.payments.service import create_automatic_payment
from alecrim.records.resource import FieldValues, Resource

BLOCKING_STATUSES = ("scheduled", "attended")
# Exceeds the longest durationMin, so that the overlap query can use the index on start.
OVERLAP_SEARCH_WINDOW = timedelta(days=1)


def get_end_time(appointment: AppointmentModel) -> datetime:
    return appointment.start + timedelta(minutes=appointment.duration_min)


def check_overlap(session: Session, appointment: AppointmentModel) -> None:
    """Intervals are half open. The write transaction is exclusive, so the check cannot race."""
    candidates = session.scalars(
        select(AppointmentModel).where(
            AppointmentModel.owner_id == appointment.owner_id,
            AppointmentModel.id != appointment.id,
            AppointmentModel.status.in_(BLOCKING_STATUSES),
            AppointmentModel.start > appointment.start - OVERLAP_SEARCH_WINDOW,
            AppointmentModel.start < get_end_time(appointment),
        )
    ).all()
    if any(get_end_time(candidate) > appointment.start for candidate in candidates):
        raise ConflictError("Time slot taken", code="slot_taken", fields={"start": "taken"})


def is_newly_attended(appointment: AppointmentModel, previous: FieldValues | None) -> bool:
    was_attended = previous is not None and previous["status"] == "attended"
    return appointment.status == "attended" and not was_attended


def apply_appointment_rules(
    session: Session, appointment: AppointmentModel, previous: FieldValues | None
) -> None:
    if appointment.status in BLOCKING_STATUSES:
        check_overlap(session, appointment)
    if is_newly_attended(appointment, previous):
        # The column default is not yet applied to a new record.
        appointment.attendance_count = (appointment.attendance_count or 0) + 1


def bill_attendance(
    session: Session, appointment: AppointmentModel, previous: FieldValues | None
) -> None:
    if is_newly_attended(appointment, previous):
        create_automatic_payment(session, appointment)


APPOINTMENTS = Resource(
    name="appointments",
    model=AppointmentModel,
    values_schema=AppointmentValues,
    record_schema=Appointment,
    apply_rules=apply_appointment_rules,
    after_save=bill_attendance,
    is_shared_with_patient=True,
)
