"""A CSV reader that accepts any common separator, title rows and empty rows."""

import csv
import io
import re
import unicodedata
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from itertools import islice

from houselights.core.tabular.escaping import unescape_cell

SEPARATORS = (",", ";", "\t", "|")
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 256

_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")
_NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")


class TableError(ValueError):
    """The file cannot be read as a table. The message tells its author what to change."""


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    """The 1-based row number that a spreadsheet program shows."""
    cells: tuple[str, ...]

    def get_cell(self, index: int | None) -> str:
        """Return the cell at `index`, or "" if the row is shorter or `index` is None."""
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True, slots=True)
class Table:
    header: Row
    rows: list[Row]
    """The non-empty rows below the header."""

    def find_column(self, name: str) -> int | None:
        """Return the index of the first column called `name`, ignoring case and spacing."""
        names = [normalize_column_name(cell) for cell in self.header.cells]
        normalized_name = normalize_column_name(name)
        return names.index(normalized_name) if normalized_name in names else None

    def has_extra_cells(self, row: Row) -> bool:
        """Return whether `row` has values beyond the header, as an unquoted separator causes."""
        return any(row.cells[len(self.header.cells) :])


def normalize_column_name(name: str) -> str:
    """Map `Starts At`, `starts_at` and `startsAt` to `startsat`."""
    return _NON_ALPHANUMERIC_PATTERN.sub("", unicodedata.normalize("NFKC", name).casefold())


def read_table(
    content: bytes, known_column_names: Collection[str], max_row_count: int | None = None
) -> Table:
    """Parse UTF-8 CSV `content`.

    The separator and the header row are those that yield the most `known_column_names`.
    Raises `TableError` if `content` is not a table or has more than `max_row_count` data rows.
    """
    text = _decode_text(content)
    known_names = {normalize_column_name(name) for name in known_column_names}
    separator, header_number = _find_header(text, known_names)
    rows = (row for row in _read_rows(text, separator) if row.number >= header_number)
    header = next(rows)
    if max_row_count is None:
        return Table(header, list(rows))

    data_rows = list(islice(rows, max_row_count + 1))
    if len(data_rows) > max_row_count:
        raise TableError(f"The file has more than {max_row_count:,} rows. Split it into parts.")
    return Table(header, data_rows)


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise TableError(
            'The file is not UTF-8 text. In your spreadsheet app, save it as "CSV UTF-8".'
        ) from error


def _find_header(text: str, known_names: set[str]) -> tuple[str, int]:
    """Return the separator and the header's row number."""
    candidates = [
        (separator, row)
        for separator in SEPARATORS
        for row in islice(_read_rows(text, separator, strict=False), HEADER_SEARCH_ROW_COUNT)
    ]
    if not candidates:
        raise TableError("The file is empty.")

    def score_candidate(candidate: tuple[str, Row]) -> tuple[int, bool, int, int]:
        _, row = candidate
        names = {normalize_column_name(cell) for cell in row.cells if cell}
        # A title has a single value, so it loses to a header whose names are all unknown.
        return len(names & known_names), len(names) > 1, -row.number, len(names)

    separator, header = max(candidates, key=score_candidate)
    return separator, header.number


def _read_rows(text: str, separator: str, *, strict: bool = True) -> Iterator[Row]:
    """Yield the non-empty rows. Without `strict`, an unclosed quote absorbs the later rows."""
    records = csv.reader(
        io.StringIO(text, newline=None), delimiter=separator, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, record in enumerate(records, start=1):
            if not "".join(record).strip():
                continue
            if strict and any(record[MAX_COLUMN_COUNT:]):
                raise TableError(f"Row {row_number} has more than {MAX_COLUMN_COUNT} columns.")
            cells = tuple(_clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT])
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise TableError(
            f"Row {row_number + 1} has a misplaced quotation mark or a cell that is too long."
        ) from error


def _clean_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", _CONTROL_CHARACTER_PATTERN.sub("", cell))
    return unescape_cell(text.strip())
