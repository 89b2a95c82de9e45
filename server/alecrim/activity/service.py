from alecrim.activity.models import ActivityDayModel
from alecrim.activity.schemas import ActivityDay, ActivityDayValues
from alecrim.records.resource import Resource

ACTIVITY_DAYS = Resource(
    name="activityDays",
    model=ActivityDayModel,
    values_schema=ActivityDayValues,
    record_schema=ActivityDay,
    is_shared_with_patient=True,
)
