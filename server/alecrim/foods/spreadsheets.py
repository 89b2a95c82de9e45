"""Turns the bytes of a CSV, XLSX or XLS file into rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Literal, get_args

import charset_normalizer
import openpyxl
import xlrd

from alecrim.foods.cells import clean_cell, parse_amount
from alecrim.foods.import_schemas import MAXIMUM_COLUMN_COUNT, MAXIMUM_ROW_COUNT, LegacyEncoding

XLSX_SIGNATURE = b"PK"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAXIMUM_EXPANDED_BYTES = 40 * 1024 * 1024
MAXIMUM_SHEET_COUNT = 10
# Titles and the header must lie within this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 50
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LINE_COUNT = 200
UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_32"]
UNEXPECTED_CHARACTER = re.compile(
    r"[^\x00-\x7fáàâãäåçéèêëíîïñóôõöøúûüß\xa0°ºª¹²³µ¼½¾®™†•…€\u2013\u2014\u2018\u2019\u201c\u201d]"
    # A capital or punctuation inside a word, as in "filÇ" and "Br—colis".
    r"|(?-i:[a-z][À-Ü]|[a-z][™\u2014\u201c\u201d][a-z]|[a-z]{2}\u2019[a-z]{2})",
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
    legacy_encoding: LegacyEncoding | None = None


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


def decode_unicode(content: bytes) -> str | None:
    # Only UTF-16 and UTF-32 text has NUL bytes; other text can pass for UTF-16 by accident.
    encodings = UNICODE_ENCODINGS if b"\x00" in content else ["utf_8"]
    match = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1).best()
    return None if match is None else str(match)


def guess_legacy_encoding(content: bytes) -> LegacyEncoding:
    """charset_normalizer confuses these on short files, reading "Feijão" as "Feij„o"."""

    def count_unexpected_characters(encoding: LegacyEncoding) -> int:
        return len(UNEXPECTED_CHARACTER.findall(content.decode(encoding, errors="replace")))

    encodings: tuple[LegacyEncoding, ...] = get_args(LegacyEncoding)
    return min(encodings, key=count_unexpected_characters)


def read_delimited_text(content: bytes, encoding: LegacyEncoding | None) -> Iterator[Sheet]:
    text, legacy_encoding = decode_unicode(content), None
    if text is None:
        legacy_encoding = encoding or guess_legacy_encoding(content)
        text = content.decode(legacy_encoding, errors="replace")
    if "\x00" in text:
        raise SpreadsheetError("unreadable_file", "The file is neither text nor a workbook")
    # csv.Sniffer is misled by titles and decimal commas. The right delimiter isolates the numbers.
    sample = "".join(islice(io.StringIO(text, newline=""), DELIMITER_SAMPLE_LINE_COUNT))
    delimiter = max(DELIMITERS, key=lambda candidate: count_numeric_cells(sample, candidate))
    rows = collect_rows(split_records(text, delimiter))
    yield Sheet(rows, is_delimited_text=True, legacy_encoding=legacy_encoding)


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


def read_sheets(content: bytes, encoding: LegacyEncoding | None) -> Iterator[Sheet]:
    """Read lazily. The format is taken from the content, since file names are unreliable."""
    if content.startswith(XLSX_SIGNATURE):
        sheets = read_xlsx(content)
    elif content.startswith(XLS_SIGNATURE):
        sheets = read_xls(content)
    else:
        sheets = read_delimited_text(content, encoding)
    try:
        yield from islice(sheets, MAXIMUM_SHEET_COUNT)
    except SpreadsheetError:
        raise
    except Exception as error:
        # On damaged input the parsers raise arbitrary types, from KeyError to struct.error.
        message = f"The file cannot be parsed: {type(error).__name__}"
        raise SpreadsheetError("unreadable_file", message) from error
