"""Parses an uploaded file in a child process.

A damaged workbook can make its parser loop or allocate without bound, and a thread cannot be
stopped.
"""

import multiprocessing
import resource
import sys

from alecrim.foods.column_detection import detect_mapping
from alecrim.foods.import_schemas import ColumnMapping, LegacyEncoding
from alecrim.foods.spreadsheets import SpreadsheetError, read_sheets
from alecrim.foods.tables import Table, extract_table

PARSE_TIMEOUT_SECONDS = 30
MEMORY_LIMIT_BYTES = 1024**3


def select_table(
    content: bytes, encoding: LegacyEncoding | None = None
) -> tuple[Table, ColumnMapping]:
    """Take the first sheet whose columns are all recognised, or else the first with a table."""
    fallback = None
    for table in filter(None, map(extract_table, read_sheets(content, encoding))):
        mapping = detect_mapping(table)
        if None not in mapping.required_columns:
            return table, mapping
        fallback = fallback or (table, mapping)
    if fallback is None:
        raise SpreadsheetError("no_table", "The file has no row with numbers")
    return fallback


def limit_memory() -> None:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


def load_table(content: bytes, encoding: LegacyEncoding | None) -> tuple[Table, ColumnMapping]:
    """Return the file's food table and its detected mapping, or raise SpreadsheetError."""
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload([__name__])
    with context.Pool(processes=1, initializer=limit_memory) as pool:
        try:
            return pool.apply_async(select_table, [content, encoding]).get(PARSE_TIMEOUT_SECONDS)
        except (multiprocessing.TimeoutError, MemoryError) as error:
            message = f"Parsing exceeded {PARSE_TIMEOUT_SECONDS} s or {MEMORY_LIMIT_BYTES} bytes"
            raise SpreadsheetError("workbook_too_large", message) from error
