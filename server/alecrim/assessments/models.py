import datetime

from sqlalchemy.orm import Mapped

from alecrim.columns import JsonObject
from alecrim.records.models import PatientRecordModel


class AssessmentModel(PatientRecordModel):
    __tablename__ = "assessments"

    date: Mapped[datetime.date]
    weight_kg: Mapped[float]
    height_cm: Mapped[float]
    waist_cm: Mapped[float | None]
    hip_cm: Mapped[float | None]
    arm_cm: Mapped[float | None]
    thigh_cm: Mapped[float | None]
    calf_cm: Mapped[float | None]
    body_fat_pct: Mapped[float | None]
    lean_mass_kg: Mapped[float | None]
    skinfolds: Mapped[JsonObject | None]
    notes: Mapped[str]
