from typing import Literal

from alecrim.profiles.schemas import DurationMinutes
from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, Instant, Money, RecordId

AppointmentType = Literal["first", "return", "online"]
AppointmentStatus = Literal["scheduled", "attended", "noShow", "cancelled"]


class AppointmentValues(ApiModel):
    patient_id: RecordId
    start: Instant
    duration_min: DurationMinutes
    type: AppointmentType
    price: Money
    status: AppointmentStatus = "scheduled"


class Appointment(AppointmentValues, RecordMetadata):
    attendance_count: int
