import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from alecrim.records.models import PatientRecordModel


class ActivityDayModel(PatientRecordModel):
    __tablename__ = "activity_days"
    __table_args__ = (UniqueConstraint("patient_id", "date"),)

    date: Mapped[datetime.date]
    active_kcal: Mapped[float]
    source: Mapped[str]
    synced_at: Mapped[datetime.datetime]
