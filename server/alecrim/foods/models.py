from sqlalchemy.orm import Mapped

from alecrim.columns import JsonObject
from alecrim.records.models import RecordModel


class FoodModel(RecordModel):
    __tablename__ = "foods"

    name: Mapped[str]
    kcal100: Mapped[float]
    protein100: Mapped[float]
    carb100: Mapped[float]
    fat100: Mapped[float]
    measures: Mapped[list[JsonObject]]
