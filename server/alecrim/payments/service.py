from sqlalchemy.orm import Session

from alecrim.appointments.models import AppointmentModel
from alecrim.payments.models import PaymentModel
from alecrim.payments.schemas import Payment, PaymentValues
from alecrim.records.resource import FieldValues, Resource
from alecrim.records.service import check_patient_reference


def check_payment(session: Session, payment: PaymentModel, _previous: FieldValues | None) -> None:
    if payment.appointment_id is not None:
        check_patient_reference(session, payment, AppointmentModel, payment.appointment_id)


PAYMENTS = Resource(
    name="payments",
    model=PaymentModel,
    values_schema=PaymentValues,
    record_schema=Payment,
    apply_rules=check_payment,
)
