from datetime import datetime
from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from alecrim.records.models import PatientRecordModel


class AppointmentModel(PatientRecordModel):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "owner_id", "start"),)

    start: Mapped[datetime]
    duration_min: Mapped[int]
    type: Mapped[str]
    price: Mapped[Decimal]
    status: Mapped[str]
    # How often the status became "attended". It is part of the automatic payment's id.
    attendance_count: Mapped[int] = mapped_column(default=0)
