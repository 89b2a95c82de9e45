from alecrim.foods.models import FoodModel
from alecrim.foods.schemas import Food, FoodValues
from alecrim.records.resource import Resource

FOODS = Resource(name="foods", model=FoodModel, values_schema=FoodValues, record_schema=Food)
