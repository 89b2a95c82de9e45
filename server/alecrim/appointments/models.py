from datetime import datetime
from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from alecrim.records.models import PatientRecordModel


class AppointmentModel(PatientRecordModel):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "owner_id", "start"),)

    start: Mapped[datetime]
    duration_min: Mapped[int]
    type: Mapped[str]
    price: Mapped[Decimal]
    status: Mapped[str]
