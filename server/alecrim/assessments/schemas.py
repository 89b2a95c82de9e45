from typing import Annotated, Literal

from pydantic import Field

from alecrim.patients.schemas import HeightCm
from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, CalendarDate, LongText, RecordId

CircumferenceCm = Annotated[float, Field(ge=5, le=300)]
SkinfoldMm = Annotated[float, Field(ge=1, le=100)]


class Skinfolds(ApiModel):
    protocol: Literal["jacksonPollock3", "jacksonPollock7", "durninWomersley"]
    coefficient_sex: Literal["F", "M"]
    chest_mm: SkinfoldMm | None = None
    midaxillary_mm: SkinfoldMm | None = None
    triceps_mm: SkinfoldMm | None = None
    biceps_mm: SkinfoldMm | None = None
    subscapular_mm: SkinfoldMm | None = None
    abdomen_mm: SkinfoldMm | None = None
    suprailiac_mm: SkinfoldMm | None = None
    thigh_mm: SkinfoldMm | None = None


class AssessmentValues(ApiModel):
    patient_id: RecordId
    date: CalendarDate
    weight_kg: Annotated[float, Field(ge=2, le=400)]
    height_cm: HeightCm
    waist_cm: CircumferenceCm | None = None
    hip_cm: CircumferenceCm | None = None
    arm_cm: CircumferenceCm | None = None
    thigh_cm: CircumferenceCm | None = None
    calf_cm: CircumferenceCm | None = None
    body_fat_pct: Annotated[float, Field(ge=2, le=70)] | None = None
    lean_mass_kg: Annotated[float, Field(ge=1, le=400)] | None = None
    skinfolds: Skinfolds | None = None
    notes: LongText = ""


class Assessment(AssessmentValues, RecordMetadata):
    pass
