from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.errors import InvalidInputError, PayloadTooLargeError
from alecrim.foods.cells import parse_amount
from alecrim.foods.food_rows import MAXIMUM_QUOTED_LENGTH, ParsedRows, create_name_key, parse_rows
from alecrim.foods.import_schemas import ColumnMapping, ImportColumn
from alecrim.foods.models import FoodModel
from alecrim.foods.schemas import FoodValues
from alecrim.foods.service import FOODS
from alecrim.foods.spreadsheets import SpreadsheetError
from alecrim.foods.table_loading import load_table
from alecrim.foods.tables import Table
from alecrim.records.bulk_creation import create_records


@dataclass(frozen=True)
class ParsedFile:
    table: Table
    mapping: ColumnMapping
    # Empty while the mapping is incomplete.
    rows: ParsedRows


def parse_file(content: bytes, requested_mapping: ColumnMapping) -> ParsedFile:
    try:
        table, detected_mapping = load_table(content, requested_mapping.encoding)
    except SpreadsheetError as error:
        exceeds_limit = error.code in ("too_many_rows", "workbook_too_large")
        error_type = PayloadTooLargeError if exceeds_limit else InvalidInputError
        raise error_type(error.message, code=error.code) from error
    is_requested = bool(requested_mapping.model_dump(exclude={"encoding"}, exclude_none=True))
    mapping = requested_mapping if is_requested else detected_mapping
    rows = parse_rows(table, mapping) if mapping.is_complete else ParsedRows()
    return ParsedFile(table, mapping, rows)


def describe_columns(table: Table) -> list[ImportColumn]:
    """List the columns that have a label or a value in the first row with numbers."""
    sample_row = next(
        row for row in table.body_rows if any(parse_amount(cell) is not None for cell in row.cells)
    )
    return [
        ImportColumn(
            index=index,
            label=label[:MAXIMUM_QUOTED_LENGTH],
            sample=sample_row.get_cell(index)[:MAXIMUM_QUOTED_LENGTH],
        )
        for index, label in enumerate(table.labels)
        if label or sample_row.get_cell(index)
    ]


def select_new_foods(session: Session, owner_id: str, foods: list[FoodValues]) -> list[FoodValues]:
    names = session.scalars(select(FoodModel.name).where(FoodModel.owner_id == owner_id))
    existing_keys = set(map(create_name_key, names))
    return [food for food in foods if create_name_key(food.name) not in existing_keys]


def create_new_foods(session: Session, owner_id: str, foods: list[FoodValues]) -> int:
    """Create the foods whose name the library lacks, and return their count."""
    new_foods = select_new_foods(session, owner_id, foods)
    create_records(session, FOODS, owner_id, new_foods)
    return len(new_foods)
