from alecrim.activity.schemas import ActivityDay
from alecrim.appointments.schemas import Appointment
from alecrim.assessments.schemas import Assessment
from alecrim.consultations.schemas import Consultation
from alecrim.foods.schemas import Food
from alecrim.patients.schemas import Patient
from alecrim.payments.schemas import Payment
from alecrim.plans.schemas import Plan, PlanTemplate
from alecrim.profiles.schemas import Profile
from alecrim.schemas import ApiModel, Instant


class ChangedRecords(ApiModel):
    profiles: list[Profile]
    patients: list[Patient]
    foods: list[Food]
    plans: list[Plan]
    plan_templates: list[PlanTemplate]
    assessments: list[Assessment]
    appointments: list[Appointment]
    payments: list[Payment]
    consultations: list[Consultation]
    activity_days: list[ActivityDay]


class Tombstone(ApiModel):
    resource: str
    id: str
    patient_id: str | None


class ChangePage(ApiModel):
    epoch: str
    backup_taken_at: Instant | None
    server_time: Instant
    cursor: int
    has_more: bool
    records: ChangedRecords
    tombstones: list[Tombstone]
