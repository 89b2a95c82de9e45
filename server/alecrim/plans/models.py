from datetime import date

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from alecrim.columns import JsonObject
from alecrim.records.models import PatientRecordModel, RecordModel


class PlanContentColumns:
    name: Mapped[str]
    kcal_target: Mapped[int]
    active_kcal_target: Mapped[int]
    macro_targets: Mapped[JsonObject | None]
    instructions: Mapped[str]
    meals: Mapped[list[JsonObject]]


class PlanModel(PlanContentColumns, PatientRecordModel):
    __tablename__ = "plans"
    __table_args__ = (
        UniqueConstraint("patient_id", "version"),
        Index("uq_plans_active", "patient_id", unique=True, sqlite_where=text("is_active")),
    )

    start_date: Mapped[date]
    version: Mapped[int]
    is_active: Mapped[bool]


class PlanTemplateModel(PlanContentColumns, RecordModel):
    __tablename__ = "plan_templates"
