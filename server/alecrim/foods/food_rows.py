"""Converts the rows of a table to foods per 100 g."""

import re
from dataclasses import dataclass, field

from pydantic import ValidationError

from alecrim.foods.cells import ZERO_MARKER, is_missing, parse_amount, parse_weight
from alecrim.foods.import_schemas import (
    MAXIMUM_SERVING_GRAMS,
    MINIMUM_SERVING_GRAMS,
    ColumnMapping,
    SkippedRow,
    SkipReason,
)
from alecrim.foods.schemas import FoodValues
from alecrim.foods.spreadsheets import Row
from alecrim.foods.tables import Table

KILOJOULES_PER_KCAL = 4.184
# Carbohydrate "by difference" can come out slightly below zero.
NEGATIVE_TOLERANCE = -1
# Below this, the macros are consistent with an energy of zero.
NEGLIGIBLE_KCAL = 5
POSSIBLE_THOUSANDS = re.compile(r"[1-9][.,]\d{3}(?!\d)")
TOTAL_LABEL = re.compile(r"((grand |sub-?)?totals?( geral)?|totais|sum|soma):?", re.I)
MAXIMUM_QUOTED_LENGTH = 80


class InvalidRowError(Exception):
    def __init__(self, reason: SkipReason, value: str = "") -> None:
        super().__init__(reason)
        self.reason = reason
        self.value = value


@dataclass
class ParsedRows:
    foods: list[FoodValues] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    blank_macro_count: int = 0


def create_name_key(name: str) -> str:
    """Two names with one key are the same food."""
    return " ".join(name.casefold().split())


def estimate_kcal(protein: float, carb: float, fat: float) -> float:
    return 4 * protein + 4 * carb + 9 * fat


def read_amount(cell: str) -> float:
    amount = parse_amount(cell)
    if amount is None:
        raise InvalidRowError("invalidNumber", cell)
    if amount < NEGATIVE_TOLERANCE:
        raise InvalidRowError("outOfRange", cell)
    return max(0.0, amount)


def read_kcal(cell: str, units_per_kcal: float, macro_kcal: float) -> float:
    if ZERO_MARKER.fullmatch(cell) and macro_kcal > NEGLIGIBLE_KCAL:
        raise InvalidRowError("missingEnergy")
    kcal = read_amount(cell) / units_per_kcal
    if POSSIBLE_THOUSANDS.match(cell) and kcal < 10:
        # The macros decide whether 1.404 is a decimal or has a thousands separator.
        return min(kcal, kcal * 1000, key=lambda candidate: abs(candidate - macro_kcal))
    return kcal


def read_serving_grams(row: Row, mapping: ColumnMapping) -> float:
    cell = row.get_cell(mapping.serving_column)
    grams = mapping.serving_grams if mapping.serving_column is None else parse_weight(cell)
    if grams is None or not MINIMUM_SERVING_GRAMS <= grams <= MAXIMUM_SERVING_GRAMS:
        raise InvalidRowError("invalidServing", cell)
    return grams


def parse_food(row: Row, table: Table, mapping: ColumnMapping) -> FoodValues:
    name, energy_cell, *macro_cells = map(row.get_cell, mapping.required_columns)
    if table.maximum_width is not None and any(row.cells[table.maximum_width :]):
        raise InvalidRowError("extraCells")
    if not name:
        raise InvalidRowError("missingName")
    if TOTAL_LABEL.fullmatch(name):
        raise InvalidRowError("totalRow")
    if is_missing(energy_cell):
        raise InvalidRowError("missingEnergy")
    protein, carb, fat = (0.0 if is_missing(cell) else read_amount(cell) for cell in macro_cells)
    units_per_kcal = KILOJOULES_PER_KCAL if mapping.energy_unit == "kJ" else 1
    kcal = read_kcal(energy_cell, units_per_kcal, estimate_kcal(protein, carb, fat))
    scale = 100 / read_serving_grams(row, mapping)
    try:
        return FoodValues(
            name=name,
            kcal100=round(kcal * scale, 2),
            protein100=round(protein * scale, 2),
            carb100=round(carb * scale, 2),
            fat100=round(fat * scale, 2),
        )
    except ValidationError as error:
        is_name_invalid = any(detail["loc"] == ("name",) for detail in error.errors())
        raise InvalidRowError("nameTooLong" if is_name_invalid else "outOfRange") from error


def select_food_rows(table: Table, mapping: ColumnMapping) -> list[Row]:
    """Leave out repeated headers, and rows with nothing in the mapped columns."""

    def get_mapped_cells(row: Row) -> tuple[str, ...]:
        return tuple(map(row.get_cell, mapping.required_columns))

    header_cells = {get_mapped_cells(row) for row in table.header_rows}
    return [
        row
        for row in table.body_rows
        if any(cells := get_mapped_cells(row)) and cells not in header_cells
    ]


def parse_rows(table: Table, mapping: ColumnMapping) -> ParsedRows:
    parsed = ParsedRows()
    name_keys: set[str] = set()
    for row in select_food_rows(table, mapping):
        try:
            food = parse_food(row, table, mapping)
            if create_name_key(food.name) in name_keys:
                raise InvalidRowError("duplicate")
        except InvalidRowError as error:
            skipped_row = SkippedRow(
                row_number=row.number,
                name=row.get_cell(mapping.name_column)[:MAXIMUM_QUOTED_LENGTH],
                reason=error.reason,
                value=error.value[:MAXIMUM_QUOTED_LENGTH],
            )
            parsed.skipped_rows.append(skipped_row)
        else:
            name_keys.add(create_name_key(food.name))
            parsed.foods.append(food)
            if any(is_missing(row.get_cell(index)) for index in mapping.macro_columns):
                parsed.blank_macro_count += 1
    return parsed
