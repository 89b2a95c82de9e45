from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from alecrim.foods.schemas import HouseholdMeasure, NutrientsPer100
from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, CalendarDate, LongText, Name, Paragraph, RecordId

MacroAmount = Annotated[float, Field(ge=0, le=100)]


class FoodPortion(NutrientsPer100):
    """An amount of a food, with a snapshot of its name and values."""

    # The id of an own food, or of a reference food such as "usda:01123".
    food_id: Name
    food_name: Name
    grams: Annotated[float, Field(ge=1, le=2000)]
    # The unit in which the amount is shown; the count is grams / measure.grams.
    measure: HouseholdMeasure | None = None


class MealItem(FoodPortion):
    id: RecordId
    is_locked: bool = False
    substitutions: Annotated[list[FoodPortion], Field(max_length=10)] = []


class Meal(ApiModel):
    id: RecordId
    name: Name
    time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    instructions: Paragraph = ""
    items: Annotated[list[MealItem], Field(max_length=60)]


class MacroTargets(ApiModel):
    unit: Literal["percent", "gramsPerKg"]
    protein: MacroAmount | None = None
    carb: MacroAmount | None = None
    fat: MacroAmount | None = None

    @model_validator(mode="after")
    def check_percent_sum(self) -> Self:
        total = sum(amount or 0 for amount in (self.protein, self.carb, self.fat))
        if self.unit == "percent" and round(total, 6) > 100:
            raise ValueError(f"protein, carb and fat sum to {total} percent; the maximum is 100")
        return self


class PlanTemplateValues(ApiModel):
    name: Name
    kcal_target: Annotated[int, Field(ge=800, le=6000)]
    active_kcal_target: Annotated[int, Field(ge=0, le=3000)]
    macro_targets: MacroTargets | None = None
    instructions: LongText = ""
    meals: Annotated[list[Meal], Field(max_length=20)]


class PlanTemplate(PlanTemplateValues, RecordMetadata):
    pass


class PlanValues(PlanTemplateValues):
    patient_id: RecordId
    start_date: CalendarDate


class Plan(PlanValues, RecordMetadata):
    version: int
    is_active: bool
