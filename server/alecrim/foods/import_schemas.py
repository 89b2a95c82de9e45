from typing import Annotated, Literal

from pydantic import Field

from alecrim.foods.schemas import FoodValues
from alecrim.schemas import ApiModel

MAXIMUM_FILE_BYTES = 5 * 1024 * 1024
MAXIMUM_ROW_COUNT = 10_000
MAXIMUM_COLUMN_COUNT = 200
MINIMUM_SERVING_GRAMS = 0.1
MAXIMUM_SERVING_GRAMS = 2000

ColumnIndex = Annotated[int, Field(ge=0, lt=MAXIMUM_COLUMN_COUNT)]
EnergyUnit = Literal["kcal", "kJ"]
# What Excel writes on Windows, on a Mac and as "CSV (MS-DOS)", most common first.
LegacyEncoding = Literal["cp1252", "mac_roman", "cp850"]
SkipReason = Literal[
    "missingName",
    "nameTooLong",
    "missingEnergy",
    "invalidNumber",
    "invalidServing",
    "outOfRange",
    "extraCells",
    "duplicate",
    "totalRow",
]


class ColumnMapping(ApiModel):
    """Zero-based column indexes. A mapping with no column set asks the server to detect them."""

    name_column: ColumnIndex | None = None
    energy_column: ColumnIndex | None = None
    energy_unit: EnergyUnit | None = None
    protein_column: ColumnIndex | None = None
    carb_column: ColumnIndex | None = None
    fat_column: ColumnIndex | None = None
    # The values of a row refer to the weight in serving_column, or else to serving_grams.
    serving_column: ColumnIndex | None = None
    serving_grams: (
        Annotated[float, Field(ge=MINIMUM_SERVING_GRAMS, le=MAXIMUM_SERVING_GRAMS)] | None
    ) = None
    # Only for text that is not Unicode, whose bytes do not always tell its encoding.
    encoding: LegacyEncoding | None = None

    @property
    def macro_columns(self) -> tuple[int | None, ...]:
        return (self.protein_column, self.carb_column, self.fat_column)

    @property
    def required_columns(self) -> tuple[int | None, ...]:
        return (self.name_column, self.energy_column, *self.macro_columns)

    @property
    def is_complete(self) -> bool:
        """Whether each field has a column of its own, and the unit and the serving are known."""
        return (
            len(set(self.required_columns) - {None}) == len(self.required_columns)
            and self.energy_unit is not None
            and (self.serving_column is not None or self.serving_grams is not None)
        )


class ImportColumn(ApiModel):
    index: int
    # Empty for a column without a header.
    label: str
    sample: str


class SkippedRow(ApiModel):
    # One-based, as a spreadsheet program shows it.
    row_number: int
    name: str
    reason: SkipReason
    # The offending cell, if one cell is the cause.
    value: str = ""


class FoodImportResult(ApiModel):
    new_count: int
    # Foods whose name is already in the library. They are left as they are.
    existing_count: int
    skipped_rows: list[SkippedRow]


class FoodImportPreview(FoodImportResult):
    size_bytes: Annotated[int, Field(le=MAXIMUM_FILE_BYTES)]
    row_count: Annotated[int, Field(le=MAXIMUM_ROW_COUNT)]
    columns: list[ImportColumn]
    mapping: ColumnMapping
    # While false, the counts are zero and there are no sample foods.
    is_mapping_complete: bool
    # Foods with a blank macro cell, which is stored as 0.
    blank_macro_count: int
    sample_foods: list[FoodValues]
