from datetime import date, datetime, timedelta, timezone
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.activity.models import ActivityDayModel
from alecrim.activity.schemas import ActivityDay, ActivityDayValues, ActivityReading
from alecrim.columns import get_current_time
from alecrim.errors import InvalidInputError
from alecrim.patients.models import PatientModel
from alecrim.records.resource import Resource
from alecrim.records.service import put_record

SYNCED_DAY_COUNT = 14
MINIMUM_UTC_OFFSET = timezone(timedelta(hours=-12))
MAXIMUM_UTC_OFFSET = timezone(timedelta(hours=14))
MAXIMUM_CLOCK_SKEW = timedelta(hours=24)

ACTIVITY_DAYS = Resource(
    name="activityDays",
    model=ActivityDayModel,
    values_schema=ActivityDayValues,
    record_schema=ActivityDay,
    is_shared_with_patient=True,
    feed_weight=1,
)


def list_syncable_dates(instant: datetime) -> list[date]:
    """Return, oldest first, each date that is among the last 14 in some time zone at instant."""
    first = instant.astimezone(MINIMUM_UTC_OFFSET).date() - timedelta(days=SYNCED_DAY_COUNT - 1)
    last = instant.astimezone(MAXIMUM_UTC_OFFSET).date()
    return [first + timedelta(days=offset) for offset in range((last - first).days + 1)]


def check_reading_time(activity_date: date, synced_at: datetime) -> None:
    # The later syncedAt wins, so a value in the future would block every correct one until then.
    if synced_at > get_current_time() + MAXIMUM_CLOCK_SKEW:
        raise InvalidInputError("syncedAt is in the future", fields={"syncedAt": "future"})
    if activity_date not in list_syncable_dates(synced_at):
        raise InvalidInputError(
            f"date {activity_date} is outside the {SYNCED_DAY_COUNT} days before syncedAt",
            fields={"date": "out_of_range"},
        )


def upsert_activity_day(
    session: Session, patient: PatientModel, activity_date: date, reading: ActivityReading
) -> ActivityDayModel:
    """Store reading unless the stored one has a later syncedAt, and return the stored day."""
    check_reading_time(activity_date, reading.synced_at)
    stored = session.scalar(
        select(ActivityDayModel).filter_by(patient_id=patient.id, date=activity_date)
    )
    if stored is not None and stored.synced_at > reading.synced_at:
        return stored
    values = ActivityDayValues(patient_id=patient.id, date=activity_date, **dict(reading))
    record_id = stored.id if stored else str(uuid4())
    return put_record(session, ACTIVITY_DAYS, patient.owner_id, record_id, values)
