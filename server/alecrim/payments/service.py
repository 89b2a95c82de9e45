from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.appointments.models import AppointmentModel
from alecrim.payments.models import PaymentModel
from alecrim.payments.schemas import Payment, PaymentValues
from alecrim.profiles.service import get_practice_date, get_practice_time_zone
from alecrim.records.resource import FieldValues, Resource
from alecrim.records.service import (
    check_patient_reference,
    create_record,
    delete_record,
    get_saved_at,
)
from alecrim.sync.revisions import has_tombstone

# Must equal AUTOMATIC_PAYMENT_NAMESPACE in the app's src/domain/payments.ts.
AUTOMATIC_PAYMENT_NAMESPACE = UUID("6f1d3c52-8a47-4b0e-9c35-2e7a90d4b618")
AUTOMATIC_ID_UUID_VERSION = 5


def get_automatic_payment_id(appointment_id: str, attendance_count: int) -> str:
    return str(uuid5(AUTOMATIC_PAYMENT_NAMESPACE, f"{appointment_id}/{attendance_count}"))


def is_billable(session: Session, appointment: AppointmentModel, payment_id: str) -> bool:
    """Return whether appointment has a price and no linked payment other than payment_id."""
    other_payments = select(PaymentModel.id).where(
        PaymentModel.appointment_id == appointment.id,
        PaymentModel.owner_id == appointment.owner_id,
        PaymentModel.id != payment_id,
    )
    return appointment.price > 0 and session.scalar(other_payments) is None


def get_marking_date(session: Session, owner_id: str) -> date:
    """Return the day on which the user saved this write. A clock that is ahead gives today."""
    today = get_practice_date(session, owner_id)
    saved_at = get_saved_at(session)
    if saved_at is None:
        return today
    return min(saved_at.astimezone(get_practice_time_zone(session, owner_id)).date(), today)


def create_automatic_payment(session: Session, appointment: AppointmentModel) -> None:
    owner_id = appointment.owner_id
    payment_id = get_automatic_payment_id(appointment.id, appointment.attendance_count)
    is_id_used = session.get(PaymentModel, payment_id) or has_tombstone(
        session, owner_id, payment_id
    )
    if is_id_used or not is_billable(session, appointment, payment_id):
        return
    start_date = appointment.start.astimezone(get_practice_time_zone(session, owner_id)).date()
    values = PaymentValues(
        patient_id=appointment.patient_id,
        appointment_id=appointment.id,
        amount=appointment.price,
        due_date=max(start_date, get_marking_date(session, owner_id)),
    )
    create_record(session, PAYMENTS, owner_id, payment_id, values)


def check_payment(session: Session, payment: PaymentModel, _previous: FieldValues | None) -> None:
    if payment.appointment_id is not None:
        check_patient_reference(session, payment, AppointmentModel, payment.appointment_id)


def discard_declined_payment(
    session: Session, payment: PaymentModel, previous: FieldValues | None
) -> None:
    """Delete an automatic payment that an outdated phone expected and the server declined.

    The write succeeds and leaves a tombstone, so that phone drops its copy without an error.
    """
    is_automatic = UUID(payment.id).version == AUTOMATIC_ID_UUID_VERSION
    if previous is not None or not is_automatic or payment.paid_date or not payment.appointment_id:
        return
    appointment = session.get(AppointmentModel, payment.appointment_id)
    if appointment is not None and not is_billable(session, appointment, payment.id):
        delete_record(session, PAYMENTS, payment)


PAYMENTS: Resource[PaymentModel] = Resource(
    name="payments",
    model=PaymentModel,
    values_schema=PaymentValues,
    record_schema=Payment,
    apply_rules=check_payment,
    after_save=discard_declined_payment,
)
