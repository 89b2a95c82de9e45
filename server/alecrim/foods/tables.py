"""Finds the header and the body of the food table in a sheet."""

import re
from dataclasses import dataclass

from alecrim.foods.cells import is_text, parse_amount, parse_number, remove_accents
from alecrim.foods.import_schemas import MAXIMUM_ROW_COUNT, LegacyEncoding
from alecrim.foods.spreadsheets import HEADER_SEARCH_ROW_COUNT, Row, Sheet, create_row_limit_error

# These match the result of normalize_label.
NUTRIENT_LABELS = {
    "energy": re.compile(r"energ|calori|\b(kcal|cals?|kj|kilojoules?)\b"),
    "protein": re.compile(r"\b(prot|ptn)"),
    "carb": re.compile(r"\b(carb|cho\b|hidratos|glicid|glucid)"),
    "fat": re.compile(r"\b(fats?\b|lip\b|lipid|gord|grasa)"),
}
MAXIMUM_HEADER_EXTENSION = 2


@dataclass(frozen=True)
class Table:
    # The text above the header, which can state the serving.
    title: str
    header_rows: list[Row]
    # One per column, joined from the header rows.
    labels: list[str]
    body_rows: list[Row]
    # For delimited text, the number of header cells. A longer row has an unquoted delimiter.
    maximum_width: int | None
    legacy_encoding: LegacyEncoding | None


def normalize_label(label: str) -> str:
    """Turn `Proteína_g` and `kcalPer100g` into lower-case words without accents."""
    text = remove_accents(label).replace("kJ", "kj").replace("kCal", "kcal")
    text = re.sub(r"(?<=[a-z])(?=[A-Z\d])", " ", text)
    return " ".join(re.findall(r"[a-z]+|\d+(?:[.,]\d+)?|%", text.lower()))


def count_nutrient_labels(row: Row) -> int:
    """Count the cells that name different nutrients; a title that names several counts once."""
    labels = [normalize_label(cell) for cell in row.cells if is_text(cell)]
    matched_labels = {
        next(filter(pattern.search, labels), None) for pattern in NUTRIENT_LABELS.values()
    }
    return len(matched_labels - {None})


def count_amounts(row: Row) -> int:
    return sum(parse_amount(cell) is not None for cell in row.cells)


def can_extend_header(row: Row) -> bool:
    """Tell a line of a split header, such as its units, from a title, a category or a food."""
    has_label_after_first_column = any(map(is_text, row.cells[1:]))
    is_fragment = sum(map(bool, row.cells)) >= 2 or any(cell.endswith("-") for cell in row.cells)
    return has_label_after_first_column and is_fragment and count_amounts(row) == 0


def find_main_header_index(rows: list[Row]) -> int | None:
    """Take the row that names most nutrients, or else the text row above the first numbers."""
    label_counts = [count_nutrient_labels(row) for row in rows]
    if max(label_counts) >= 2:
        return label_counts.index(max(label_counts))
    first_data_index = next((index for index, row in enumerate(rows) if count_amounts(row) > 1), 0)
    candidates = [index for index in range(first_data_index) if can_extend_header(rows[index])]
    return candidates[-1] if candidates else None


def is_unit_row(row: Row) -> bool:
    """Tell the last lines of a header from a food whose values are blank or unreadable."""
    unit_pattern = re.compile(r"\b(g|mg|kcal|kj)\b|%")
    has_units = any(unit_pattern.search(normalize_label(cell)) for cell in row.cells[1:])
    return can_extend_header(row) and (has_units or count_nutrient_labels(row) > 0)


def find_header_range(rows: list[Row]) -> range:
    main_index = find_main_header_index(rows[:HEADER_SEARCH_ROW_COUNT])
    if main_index is None:
        return range(0)
    start, stop = main_index, main_index + 1
    while start > max(0, main_index - MAXIMUM_HEADER_EXTENSION):
        if not can_extend_header(rows[start - 1]):
            break
        start -= 1
    while stop < min(len(rows), main_index + 1 + MAXIMUM_HEADER_EXTENSION):
        if not is_unit_row(rows[stop]):
            break
        stop += 1
    return range(start, stop)


def join_label(header_rows: list[Row], column_index: int) -> str:
    """Join the lines of one column's header: `Carbo-`, `idrato`, `(g)` give `Carboidrato (g)`."""
    text = " ".join(filter(None, (row.get_cell(column_index) for row in header_rows)))
    return re.sub(r"(?<=\w)- (?=\w)", "", text)


def remove_footnotes(rows: list[Row]) -> list[Row]:
    """Drop the text that follows the last number after an empty row, such as a legend."""
    stop = len(rows)
    for index in range(len(rows) - 1, 0, -1):
        if any(parse_number(cell) is not None for cell in rows[index].cells):
            break
        if rows[index].number > rows[index - 1].number + 1:
            stop = index
    return rows[:stop]


def extract_table(sheet: Sheet) -> Table | None:
    """Return None for a sheet with no number under its header."""
    if not sheet.rows:
        return None
    header_range = find_header_range(sheet.rows)
    header_rows = sheet.rows[header_range.start : header_range.stop]
    body_rows = remove_footnotes(sheet.rows[header_range.stop :])
    if len(body_rows) > MAXIMUM_ROW_COUNT:
        raise create_row_limit_error()
    if not any(map(count_amounts, body_rows)):
        return None
    column_count = max(len(row.cells) for row in header_rows + body_rows)
    header_width = max((len(row.cells) for row in header_rows), default=None)
    return Table(
        title=" ".join(cell for row in sheet.rows[: header_range.start] for cell in row.cells),
        header_rows=header_rows,
        labels=[join_label(header_rows, index) for index in range(column_count)],
        body_rows=body_rows,
        maximum_width=header_width if sheet.is_delimited_text else None,
        legacy_encoding=sheet.legacy_encoding,
    )
