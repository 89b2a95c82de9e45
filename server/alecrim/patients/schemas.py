from typing import Annotated, Literal

from pydantic import Field

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import (
    ApiModel,
    CalendarDate,
    Instant,
    LongText,
    Name,
    Paragraph,
    ShortText,
    constrain_text,
)

HeightCm = Annotated[float, Field(ge=40, le=250)]


class PatientValues(ApiModel):
    name: Name
    birth_date: CalendarDate
    sex: Literal["F", "M", "other"]
    phone: Annotated[str, constrain_text(40)] | None = None
    email: Annotated[str, constrain_text(254)] | None = None
    height_cm: HeightCm
    goal: ShortText = ""
    allergies: Paragraph = ""
    notes: LongText = ""
    archived: bool = False


class Patient(PatientValues, RecordMetadata):
    linked_user_id: str | None
    invite_code: str | None
    invite_expires_at: Instant | None
