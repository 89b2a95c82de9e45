from fastapi import APIRouter

from alecrim.activity.schemas import ActivityDay, ActivityReading
from alecrim.activity.service import upsert_activity_day
from alecrim.auth.dependencies import PatientUser
from alecrim.invites.service import get_linked_patient
from alecrim.schemas import CalendarDate
from alecrim.services import AppServices

router = APIRouter(prefix="/activity", tags=["activity"])


@router.put("/{date}")
def put_activity_day(
    date: CalendarDate, body: ActivityReading, user: PatientUser, services: AppServices
) -> ActivityDay:
    """Upsert by date. The reading with the later `syncedAt` is kept and returned."""
    with services.database.begin_write() as session:
        patient = get_linked_patient(session, user.user_id)
        return ActivityDay.model_validate(upsert_activity_day(session, patient, date, body))
