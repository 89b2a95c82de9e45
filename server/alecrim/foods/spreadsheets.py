"""Turns the bytes of a CSV, XLSX or XLS file into rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Literal

import charset_normalizer
import openpyxl
import xlrd

from alecrim.foods.cells import clean_cell, parse_amount
from alecrim.foods.import_schemas import MAXIMUM_COLUMN_COUNT, MAXIMUM_ROW_COUNT

XLSX_SIGNATURE = b"PK"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAXIMUM_EXPANDED_BYTES = 40 * 1024 * 1024
MAXIMUM_SHEET_COUNT = 10
# Titles and the header must lie within this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 50
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LINE_COUNT = 200
UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_32"]
# What Excel writes on Windows, on older Macs and as "CSV (MS-DOS)", most common first.
LEGACY_ENCODINGS = ["cp1252", "mac_roman", "cp850"]
UNEXPECTED_CHARACTER = re.compile(
    r"[^\x00-\x7fáàâãäåçéèêëíîïñóôõöúûüß\xa0°ºª¹²³µ¼½¾®™†•…€\u2013\u2014\u2018\u2019\u201c\u201d]",
    re.IGNORECASE,
)

FileProblem = Literal["unreadable_file", "no_table", "too_many_rows", "workbook_too_large"]


class SpreadsheetError(Exception):
    def __init__(self, code: FileProblem, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # Only the rows that have content.
    rows: list[Row]
    is_delimited_text: bool = False


def create_row_limit_error() -> SpreadsheetError:
    return SpreadsheetError("too_many_rows", f"The table has more than {MAXIMUM_ROW_COUNT} rows")


def collect_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows: list[Row] = []
    for number, record in enumerate(records, start=1):
        cells = [clean_cell(value) for value in record[:MAXIMUM_COLUMN_COUNT]]
        if any(cells):
            rows.append(Row(number, cells))
        if len(rows) > MAXIMUM_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_limit_error()
    return rows


def split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def count_numeric_cells(sample: str, delimiter: str) -> int:
    cells = (cell for record in split_records(sample, delimiter) for cell in record)
    return sum(parse_amount(cell.strip()) is not None for cell in cells)


def decode_text(content: bytes) -> str:
    # Only UTF-16 and UTF-32 text has NUL bytes; other text can pass for UTF-16 by accident.
    encodings = UNICODE_ENCODINGS if b"\x00" in content else ["utf_8"]
    match = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1).best()
    if match is not None:
        return str(match)
    # charset_normalizer confuses these on short files, reading "Feijão" as "Feij„o".
    candidates = (content.decode(encoding, errors="replace") for encoding in LEGACY_ENCODINGS)
    return min(candidates, key=lambda text: len(UNEXPECTED_CHARACTER.findall(text)))


def read_delimited_text(content: bytes) -> Iterator[Sheet]:
    text = decode_text(content)
    if "\x00" in text:
        raise SpreadsheetError("unreadable_file", "The file is neither text nor a workbook")
    # csv.Sniffer is misled by titles and decimal commas. The right delimiter isolates the numbers.
    sample = "".join(islice(io.StringIO(text, newline=""), DELIMITER_SAMPLE_LINE_COUNT))
    delimiter = max(DELIMITERS, key=lambda candidate: count_numeric_cells(sample, candidate))
    yield Sheet(collect_rows(split_records(text, delimiter)), is_delimited_text=True)


def read_xlsx(content: bytes) -> Iterator[Sheet]:
    # zipfile never inflates a member beyond the size that it declares.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > MAXIMUM_EXPANDED_BYTES:
        message = f"The workbook expands to {expanded_bytes} bytes, over {MAXIMUM_EXPANDED_BYTES}"
        raise SpreadsheetError("workbook_too_large", message)
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for worksheet in workbook.worksheets:
        # Some programs declare dimensions that are smaller than the content.
        worksheet.reset_dimensions()
        yield Sheet(collect_rows(worksheet.iter_rows(values_only=True)))


def read_xls(content: bytes) -> Iterator[Sheet]:
    workbook = xlrd.open_workbook(
        file_contents=content, on_demand=True, ragged_rows=True, logfile=io.StringIO()
    )
    for sheet in workbook:
        # row_values would return an error cell, such as #N/A, as its numeric code.
        records = (
            ["#ERROR" if cell.ctype == xlrd.XL_CELL_ERROR else cell.value for cell in cells]
            for cells in sheet.get_rows()
        )
        yield Sheet(collect_rows(records))


def read_sheets(content: bytes) -> Iterator[Sheet]:
    """Read lazily. The format is taken from the content, since file names are unreliable."""
    if content.startswith(XLSX_SIGNATURE):
        sheets = read_xlsx(content)
    elif content.startswith(XLS_SIGNATURE):
        sheets = read_xls(content)
    else:
        sheets = read_delimited_text(content)
    try:
        yield from islice(sheets, MAXIMUM_SHEET_COUNT)
    except SpreadsheetError:
        raise
    except Exception as error:
        # On damaged input the parsers raise arbitrary types, from KeyError to struct.error.
        message = f"The file cannot be parsed: {type(error).__name__}"
        raise SpreadsheetError("unreadable_file", message) from error
