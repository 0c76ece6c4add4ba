"""Parsing of a history file into events. Nothing here reads the database or the clock."""

from collections.abc import Hashable
from dataclasses import dataclass, field, replace
from datetime import date
from enum import StrEnum

from houselights.catalogue.history_import.columns import (
    KNOWN_COLUMN_NAMES,
    REPEATABLE_ROLES,
    ColumnRole,
    detect_column_roles,
)
from houselights.catalogue.history_import.rows import (
    HistoryEvent,
    RowParser,
    SkippedRowError,
    validate_event,
)
from houselights.core.tabular.dates import (
    AmbiguousDateOrderError,
    DateError,
    DateOrder,
    detect_date_order,
    parse_date,
)
from houselights.core.tabular.reader import Row, Table, TableError, read_table
from houselights.core.text import normalize_name

MAX_ROW_COUNT = 20_000
MAX_TOTAL_ARTIST_COUNT = 200_000
MAX_EXAMPLE_LENGTH = 80


class MissingInput(StrEnum):
    """What the member must choose before any row can be read."""

    DATE_COLUMN = "date_column"
    ARTIST_COLUMN = "artist_column"
    DATE_ORDER = "date_order"


@dataclass(frozen=True, slots=True)
class Column:
    name: str
    role: ColumnRole
    example: str


@dataclass(frozen=True, slots=True)
class SkippedRow:
    row_number: int
    description: str
    reason: str


@dataclass(slots=True)
class History:
    columns: list[Column]
    missing_input: MissingInput | None = None
    date_order: DateOrder | None = None
    ambiguous_date: str | None = None
    """A cell that reads both ways, if the file does not establish `date_order` itself."""
    events: list[HistoryEvent] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def parse_history(
    content: bytes,
    today: date,
    column_roles: list[ColumnRole] | None = None,
    date_order: DateOrder | None = None,
) -> History:
    """Parse `content`, with `column_roles` and `date_order` detected unless they are given.

    Raises `TableError` if the file as a whole is unusable.
    """
    table = _read_history_table(content)
    roles = column_roles or detect_column_roles(list(table.header.cells))
    _validate_roles(roles, table)
    history = History(_build_columns(table, roles), date_order=date_order)
    if ColumnRole.DATE not in roles:
        history.missing_input = MissingInput.DATE_COLUMN
        return history
    if ColumnRole.ARTISTS not in roles:
        history.missing_input = MissingInput.ARTIST_COLUMN
        return history

    try:
        detected_order = detect_date_order(_list_date_cells(table, roles))
        history.date_order = date_order or detected_order
    except AmbiguousDateOrderError as error:
        history.ambiguous_date = error.example[:MAX_EXAMPLE_LENGTH]
        if date_order is None:
            history.missing_input = MissingInput.DATE_ORDER
            return history

    row_parser = RowParser(roles, history.date_order, today)
    history.events, history.skipped_rows = _parse_rows(table, row_parser)
    return history


def _read_history_table(content: bytes) -> Table:
    table = read_table(content, KNOWN_COLUMN_NAMES, MAX_ROW_COUNT)
    if any(_is_date(cell) for cell in table.header.cells):
        # The file has no header, so its first row is an event like the others.
        table = Table(Row(0, ("",) * len(table.header.cells)), [table.header, *table.rows])
    if not table.rows:
        raise TableError("The file has no rows below its column names.")
    return table


def _is_date(cell: str) -> bool:
    for order in DateOrder:
        try:
            parse_date(cell, order)
        except DateError:
            continue
        return True
    return False


def _validate_roles(roles: list[ColumnRole], table: Table) -> None:
    if len(roles) != len(table.header.cells):
        raise TableError("The chosen columns do not fit this file. Choose the file again.")
    single_roles = [role for role in roles if role not in REPEATABLE_ROLES]
    if len(single_roles) != len(set(single_roles)):
        raise TableError("Only artists and notes can come from more than one column.")


def _build_columns(table: Table, roles: list[ColumnRole]) -> list[Column]:
    columns = []
    for index, (name, role) in enumerate(zip(table.header.cells, roles, strict=True)):
        example = next((cell for row in table.rows if (cell := row.get_cell(index))), "")
        columns.append(Column(name[:MAX_EXAMPLE_LENGTH], role, example[:MAX_EXAMPLE_LENGTH]))
    return columns


def _list_date_cells(table: Table, roles: list[ColumnRole]) -> list[str]:
    date_roles = (ColumnRole.DATE, ColumnRole.END_DATE)
    indexes = [index for index, role in enumerate(roles) if role in date_roles]
    return [row.get_cell(index) for row in table.rows for index in indexes]


def _parse_rows(table: Table, row_parser: RowParser) -> tuple[list[HistoryEvent], list[SkippedRow]]:
    events_by_key: dict[Hashable, HistoryEvent] = {}
    skipped_rows = []
    total_artist_count = 0
    for row in table.rows:
        try:
            if table.has_extra_cells(row):
                raise SkippedRowError(
                    "The row has more cells than there are column names. "
                    "Put names with commas in quotation marks."
                )
            event = row_parser.parse_row(row)
            key = _build_event_key(event)
            events_by_key[key] = _merge_events(events_by_key.get(key), event)
        except (SkippedRowError, DateError) as error:
            skipped_rows.append(SkippedRow(row.number, row_parser.describe_row(row), str(error)))
            continue
        total_artist_count += len(event.artist_names) + len(event.unseen_artist_names)
        if total_artist_count > MAX_TOTAL_ARTIST_COUNT:
            raise TableError(
                f"The file lists more than {MAX_TOTAL_ARTIST_COUNT:,} acts. Split it into parts."
            )
    return list(events_by_key.values()), skipped_rows


def _build_event_key(event: HistoryEvent) -> Hashable:
    """Return a key that the rows of one event share, as in a file with one row per artist."""
    names = (event.venue_name, event.title, event.city)
    # Without a venue or title, nothing says that two artists of one day shared a stage.
    artist_names = () if event.venue_name or event.title else event.artist_names
    return event.event_id, event.start, *map(normalize_name, (*names, *artist_names))


def _merge_events(first: HistoryEvent | None, second: HistoryEvent) -> HistoryEvent:
    parts = [second] if first is None else [first, second]
    seen_names = _index_names([name for part in parts for name in part.artist_names])
    unseen_names = _index_names([name for part in parts for name in part.unseen_artist_names])
    event = replace(
        parts[0],
        artist_names=list(seen_names.values()),
        unseen_artist_names=[name for key, name in unseen_names.items() if key not in seen_names],
        notes=list(dict.fromkeys(note for part in parts for note in part.notes)),
    )
    validate_event(event)
    return event


def _index_names(names: list[str]) -> dict[str, str]:
    """Map each normalised name to its first spelling, in order."""
    spellings: dict[str, str] = {}
    for name in names:
        spellings.setdefault(normalize_name(name), name)
    return spellings
