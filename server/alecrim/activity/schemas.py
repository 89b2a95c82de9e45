from typing import Annotated

from pydantic import Field

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, CalendarDate, Instant, Name, RecordId


class ActivityReading(ApiModel):
    active_kcal: Annotated[float, Field(ge=0, le=15_000)]
    source: Name
    synced_at: Instant


class ActivityDayValues(ActivityReading):
    patient_id: RecordId
    date: CalendarDate


class ActivityDay(ActivityDayValues, RecordMetadata):
    pass
