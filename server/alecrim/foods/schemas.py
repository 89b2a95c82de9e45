from typing import Annotated

from pydantic import Field

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, Name

GramsPer100 = Annotated[float, Field(ge=0, le=100)]


class NutrientsPer100(ApiModel):
    kcal100: Annotated[float, Field(ge=0, le=950)]
    protein100: GramsPer100
    carb100: GramsPer100
    fat100: GramsPer100


class HouseholdMeasure(ApiModel):
    """The weight of one unit, such as one slice."""

    name: Name
    grams: Annotated[float, Field(ge=0.1, le=2000)]


class FoodValues(NutrientsPer100):
    name: Name
    measures: Annotated[list[HouseholdMeasure], Field(max_length=20)] = []


class Food(FoodValues, RecordMetadata):
    pass
