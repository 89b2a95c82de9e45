from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.activity.models import ActivityDayModel
from alecrim.activity.service import list_syncable_dates
from alecrim.appointments.models import AppointmentModel
from alecrim.columns import get_current_time
from alecrim.companion.schemas import CompanionDay, CompanionSnapshot
from alecrim.patients.models import PatientModel
from alecrim.plans.models import PlanModel
from alecrim.plans.service import find_active_plan
from alecrim.profiles.models import ProfileModel
from alecrim.sync.feed import get_database_state


def list_upcoming_appointments(session: Session, patient_id: str) -> list[AppointmentModel]:
    """Return the scheduled appointments that have not ended, earliest first."""
    now = get_current_time()
    query = select(AppointmentModel).filter_by(patient_id=patient_id, status="scheduled")
    return [
        appointment
        for appointment in session.scalars(query.order_by(AppointmentModel.start))
        if appointment.start + timedelta(minutes=appointment.duration_min) > now
    ]


def load_targets(session: Session, patient_id: str, dates: list[date]) -> dict[date, int]:
    """Map each date to the target of the highest version started by then, or of version 1."""
    versions = session.execute(
        select(PlanModel.start_date, PlanModel.active_kcal_target)
        .where(PlanModel.patient_id == patient_id)
        .order_by(PlanModel.version)
    ).all()
    targets = dict.fromkeys(dates, versions[0].active_kcal_target if versions else 0)
    for start_date, target in versions:
        targets.update({day: target for day in dates if day >= start_date})
    return targets


def list_recent_days(session: Session, patient_id: str) -> list[CompanionDay]:
    dates = list_syncable_dates(get_current_time())
    query = select(ActivityDayModel).where(
        ActivityDayModel.patient_id == patient_id, ActivityDayModel.date >= dates[0]
    )
    readings = {reading.date: reading for reading in session.scalars(query)}
    return [
        CompanionDay(
            date=day,
            active_kcal_target=target,
            active_kcal=readings[day].active_kcal if day in readings else None,
            synced_at=readings[day].synced_at if day in readings else None,
        )
        for day, target in load_targets(session, patient_id, dates).items()
    ]


def build_snapshot(session: Session, patient: PatientModel) -> CompanionSnapshot:
    return CompanionSnapshot.model_validate(
        {
            "epoch": get_database_state(session).epoch,
            "patient": patient,
            "nutritionist": session.get_one(ProfileModel, patient.owner_id),
            "plan": find_active_plan(session, patient.id),
            "appointments": list_upcoming_appointments(session, patient.id),
            "days": list_recent_days(session, patient.id),
        }
    )
