"""Reads the text of one spreadsheet cell."""

import re
import unicodedata

# Trace amounts and "not applicable", which food tables use for zero.
ZERO_MARKER = re.compile(r"tr\.?|traces?|tra[cç]os?|n[./]?a\.?|[<≤] ?\d*[.,]?\d+ ?g?", re.I)
# Values that were not analysed.
MISSING_MARKER = re.compile(r"|\*+|-+|\u2013|\u2014|n[./]?d\.?|null", re.I)
UNIT_SUFFIX = re.compile(r" ?(g|gr|grams?|gramas?|kcal|kj)$", re.I)
PLAIN_NUMBER = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?", re.I)
GROUPED_NUMBER = re.compile(r"([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?")
WEIGHT_IN_TEXT = re.compile(r"(?<![\d.,])(\d+(?:[.,]\d+)?) ?(?:g|gr|grams?|gramas?)\b", re.I)
ASCII_PUNCTUATION = str.maketrans("\u2212\uff0e\uff0c\u2019", "-.,'")
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ud800-\udfff\ufeff]")


def clean_cell(value: object) -> str:
    if value is None:
        return ""
    text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", str(value)))
    return " ".join(text.split())


def remove_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def parse_number(cell: str) -> float | None:
    """Accept a decimal comma or point. A single separator, as in 1.404, is read as decimal."""
    text = UNIT_SUFFIX.sub("", cell).translate(ASCII_PUNCTUATION).removeprefix("'")
    if PLAIN_NUMBER.fullmatch(text):
        return float(text.replace(",", "."))
    if grouped := GROUPED_NUMBER.fullmatch(text):
        return float(re.sub(r"\D", "", grouped[1]) + "." + (grouped[3] or "0"))
    return None


def parse_amount(cell: str) -> float | None:
    return 0.0 if ZERO_MARKER.fullmatch(cell) else parse_number(cell)


def parse_weight(cell: str) -> float | None:
    """Read the grams of `30`, `30 g` or `1 slice (30 g)`."""
    weight = WEIGHT_IN_TEXT.search(cell)
    return parse_number(weight[1] if weight else cell)


def is_missing(cell: str) -> bool:
    return MISSING_MARKER.fullmatch(cell) is not None


def is_text(cell: str) -> bool:
    return not is_missing(cell) and parse_amount(cell) is None
