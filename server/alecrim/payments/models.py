from datetime import date
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column, relationship

from alecrim.columns import get_current_time
from alecrim.payments.schemas import PaymentStatus
from alecrim.profiles.models import ProfileModel
from alecrim.records.models import PatientRecordModel


class PaymentModel(PatientRecordModel):
    __tablename__ = "payments"

    # Not a foreign key: a payment outlives its appointment.
    appointment_id: Mapped[str | None] = mapped_column(index=True)
    amount: Mapped[Decimal]
    due_date: Mapped[date]
    paid_date: Mapped[date | None]
    method: Mapped[str | None]

    owner_profile: Mapped[ProfileModel] = relationship(
        primaryjoin="foreign(PaymentModel.owner_id) == ProfileModel.id", viewonly=True
    )

    @property
    def status(self) -> PaymentStatus:
        """Derived on every read, from today's date in the practice time zone."""
        if self.paid_date is not None:
            return "paid"
        today = get_current_time().astimezone(ZoneInfo(self.owner_profile.time_zone)).date()
        return "overdue" if self.due_date < today else "pending"
