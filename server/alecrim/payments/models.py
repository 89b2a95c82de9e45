from datetime import date
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from alecrim.records.models import PatientRecordModel


class PaymentModel(PatientRecordModel):
    __tablename__ = "payments"

    # Not a foreign key: a payment outlives its appointment.
    appointment_id: Mapped[str | None] = mapped_column(index=True)
    amount: Mapped[Decimal]
    due_date: Mapped[date]
    paid_date: Mapped[date | None]
    method: Mapped[str | None]
