"""Everything that a patient account can read.

These models list their fields one by one and inherit from no record schema, so a field added to
a record stays private until it is added here.
"""

from alecrim.appointments.schemas import AppointmentType
from alecrim.plans.schemas import Meal
from alecrim.schemas import ApiModel, CalendarDate, Instant


class CompanionPatient(ApiModel):
    id: str
    name: str


class CompanionNutritionist(ApiModel):
    name: str
    register_number: str


class CompanionPlan(ApiModel):
    id: str
    name: str
    version: int
    start_date: CalendarDate
    kcal_target: int
    active_kcal_target: int
    instructions: str
    meals: list[Meal]


class CompanionAppointment(ApiModel):
    id: str
    start: Instant
    duration_min: int
    type: AppointmentType


class CompanionDay(ApiModel):
    date: CalendarDate
    # 0 when the patient has no plan, or the plan sets no target.
    active_kcal_target: int
    active_kcal: float | None
    synced_at: Instant | None


class CompanionSnapshot(ApiModel):
    # Changes when the database is restored from a backup.
    epoch: str
    patient: CompanionPatient
    nutritionist: CompanionNutritionist
    plan: CompanionPlan | None
    appointments: list[CompanionAppointment]
    days: list[CompanionDay]
