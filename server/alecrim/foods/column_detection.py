"""Proposes a column mapping from a table's labels and values. The user confirms it."""

import re
from dataclasses import dataclass
from statistics import median

from alecrim.foods.cells import is_text, parse_amount, parse_number, parse_weight
from alecrim.foods.food_rows import estimate_kcal
from alecrim.foods.import_schemas import (
    MAXIMUM_SERVING_GRAMS,
    MINIMUM_SERVING_GRAMS,
    ColumnMapping,
    EnergyUnit,
)
from alecrim.foods.tables import NUTRIENT_LABELS, Table, normalize_label

SAMPLE_ROW_COUNT = 200
# Stated energy over energy from macros is near 1 for kcal and near 4.2 for kJ.
MINIMUM_KILOJOULE_RATIO = 3

# The patterns match the result of normalize_label.
PARTIAL_AMOUNT = re.compile(
    r"satur|\bsat\b|trans\b|mono|pol[iy]|acid|\bfrom\b|\bof which|\bmg\b|%.*\b(vd|dv|ri)\b"
    r"|\b(vd|dv|ri) %|daily|factor|fator"
)
NAME_LABELS = (
    re.compile(r"\b(name|nome|nombre|desc)"),
    re.compile(r"\b(food|aliment|produ|item|ingredient)"),
)
NOT_NAME_LABEL = re.compile(
    r"\b(id|code|codigo|group|grupo|categor\w+|brand|marca|s?cientific\w*)\b"
)
SERVING_LABEL = re.compile(
    r"\b(serving|portion|porcao|quantidade|qtde?|quantity|amount|weight|peso)\b|^gram"
)
NOT_SERVING_LABEL = re.compile(r"edible|comestivel|package|embalagem|%")
PER_SERVING = re.compile(r"\b(serving|portion|porcao)\b")
WEIGHT = re.compile(r"(\d+(?:[.,]\d+)?) (?:g|grams?|gramas?)\b")
# A title can mention other weights, such as a detection limit.
PER_WEIGHT = re.compile(rf"\b(?:per|por|em|in|of|de|serving|portion|porcao) {WEIGHT.pattern}")


@dataclass(frozen=True)
class Column:
    index: int
    label: str
    # The non-empty cells of the first rows.
    cells: list[str]

    @property
    def is_textual(self) -> bool:
        return sum(map(is_text, self.cells)) > len(self.cells) / 2

    @property
    def has_amounts(self) -> bool:
        return not self.cells or any(parse_amount(cell) is not None for cell in self.cells)


def list_columns(table: Table) -> list[Column]:
    rows = table.body_rows[:SAMPLE_ROW_COUNT]
    return [
        Column(index, normalize_label(label), [c for row in rows if (c := row.get_cell(index))])
        for index, label in enumerate(table.labels)
    ]


def find_name_column(columns: list[Column]) -> Column | None:
    def rank_column(column: Column) -> tuple[bool, list[bool], int]:
        label_matches = [bool(pattern.search(column.label)) for pattern in NAME_LABELS]
        return not NOT_NAME_LABEL.search(column.label), label_matches, len(set(column.cells))

    return max((column for column in columns if column.is_textual), key=rank_column, default=None)


def find_nutrient_column(columns: list[Column], nutrient: str) -> Column | None:
    """Prefer values per 100 g, then kcal, then the leftmost column."""
    candidates = [
        column
        for column in columns
        if NUTRIENT_LABELS[nutrient].search(column.label)
        and not PARTIAL_AMOUNT.search(column.label)
        and column.has_amounts
    ]

    def rank_column(column: Column) -> tuple[bool, ...]:
        words = column.label.split()
        return bool(column.cells), "100" in words, "%" not in words, "kj" not in words

    return max(candidates, key=rank_column, default=None)


def find_serving_column(columns: list[Column]) -> Column | None:
    """Prefer a column that states grams to one that counts units."""
    candidates = [
        column
        for column in columns
        if SERVING_LABEL.search(column.label)
        and not NOT_SERVING_LABEL.search(column.label)
        and not any(pattern.search(column.label) for pattern in NUTRIENT_LABELS.values())
        and column.cells
    ]

    def rank_column(column: Column) -> tuple[int, bool]:
        weight_count = sum(parse_weight(cell) is not None for cell in column.cells)
        return weight_count, bool(re.search(r"\b(g|grams?|gramas?|weight|peso)\b", column.label))

    return max(candidates, key=rank_column, default=None)


def find_stated_grams(pattern: re.Pattern[str], text: str) -> float | None:
    weight = pattern.search(text)
    grams = parse_number(weight[1]) if weight else None
    return grams if grams and MINIMUM_SERVING_GRAMS <= grams <= MAXIMUM_SERVING_GRAMS else None


def detect_serving(
    table: Table, columns: list[Column], nutrient_labels: str
) -> tuple[Column | None, float | None]:
    """Return the serving column or the serving's grams; neither if the weight is not stated."""
    title = normalize_label(table.title)
    if grams := find_stated_grams(WEIGHT, nutrient_labels) or find_stated_grams(PER_WEIGHT, title):
        return None, grams
    if column := find_serving_column(columns):
        return column, None
    return None, None if PER_SERVING.search(f"{nutrient_labels} {title}") else 100


def detect_energy_unit(table: Table, mapping: ColumnMapping, energy_label: str) -> EnergyUnit:
    """Trust the label; without a unit there, compare the energy with the macros."""
    if re.search(r"kcal|calori", energy_label):
        return "kcal"
    if re.search(r"\bkj\b|joule", energy_label):
        return "kJ"
    ratios = []
    for row in table.body_rows[:SAMPLE_ROW_COUNT]:
        energy, *macros = (
            parse_amount(row.get_cell(index)) or 0 for index in mapping.required_columns[1:]
        )
        if energy and (macro_kcal := estimate_kcal(*macros)):
            ratios.append(energy / macro_kcal)
    return "kJ" if ratios and median(ratios) > MINIMUM_KILOJOULE_RATIO else "kcal"


def get_index(column: Column | None) -> int | None:
    return column.index if column else None


def detect_mapping(table: Table) -> ColumnMapping:
    columns = list_columns(table)
    nutrients = {nutrient: find_nutrient_column(columns, nutrient) for nutrient in NUTRIENT_LABELS}
    labels = {nutrient: column.label for nutrient, column in nutrients.items() if column}
    serving_column, serving_grams = detect_serving(table, columns, " ".join(labels.values()))
    mapping = ColumnMapping(
        name_column=get_index(find_name_column(columns)),
        energy_column=get_index(nutrients["energy"]),
        protein_column=get_index(nutrients["protein"]),
        carb_column=get_index(nutrients["carb"]),
        fat_column=get_index(nutrients["fat"]),
        serving_column=get_index(serving_column),
        serving_grams=serving_grams,
        encoding=table.legacy_encoding,
    )
    mapping.energy_unit = detect_energy_unit(table, mapping, labels.get("energy", ""))
    return mapping
