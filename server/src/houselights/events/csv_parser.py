"""Reads the CSV file of `houselights import-events`."""

import hashlib
import re
import unicodedata
from dataclasses import dataclass
from datetime import date, time
from functools import lru_cache

from houselights.cities.countries import find_country_code
from houselights.cities.service import find_nearest_city
from houselights.core.geo import Position
from houselights.core.tabular.dates import DateError, DateOrder, detect_date_order, parse_date
from houselights.core.tabular.reader import Table, TableError, read_table
from houselights.core.text import normalize_name
from houselights.core.time_zones import find_time_zone
from houselights.events.errors import InvalidScheduleError
from houselights.events.models import MAX_LINEUP_SIZE, MAX_NAME_LENGTH, EventType
from houselights.events.schedule import Schedule, build_schedule
from houselights.events.venue_service import VenueDraft

COLUMN_NAMES = (
    "title",
    "type",
    "artists",
    "venue",
    "city",
    "country",
    "lat",
    "lng",
    "starts_at",
    "ends_at",
)
# The spaces keep "AC/DC" whole.
ARTIST_SEPARATOR_PATTERN = re.compile(r"(?:^|\s)/(?:\s|$)")
DECIMAL_PATTERN = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?")
VENUE_CACHE_SIZE = 10_000

Cells = dict[str, str]


class RowError(ValueError):
    """One row cannot be imported. The message names the column and its value."""


@dataclass(frozen=True)
class SkippedRow:
    number: int
    reason: str


@dataclass(frozen=True)
class EventRow:
    number: int
    title: str
    type: EventType
    artist_names: list[str]
    venue: VenueDraft
    schedule: Schedule
    import_key: str


def parse_event_file(
    content: bytes, date_order: DateOrder | None
) -> tuple[list[EventRow], list[SkippedRow]]:
    """Raises `TableError` or `AmbiguousDateOrderError` if the file as a whole cannot be read."""
    table = read_table(content, COLUMN_NAMES)
    column_indexes = find_columns(table)
    date_order = date_order or detect_date_order(
        row.get_cell(column_indexes[name])
        for row in table.rows
        for name in ("starts_at", "ends_at")
    )

    rows_by_key: dict[str, EventRow] = {}
    skipped_rows = []
    for row in table.rows:
        cells = {
            name: " ".join(row.get_cell(index).split()) for name, index in column_indexes.items()
        }
        try:
            if table.has_extra_cells(row):
                raise RowError("has more cells than the header; quote cells that hold a separator")
            event_row = parse_row(row.number, cells, date_order)
            first_row = rows_by_key.setdefault(event_row.import_key, event_row)
            if first_row is not event_row:
                raise RowError(f"repeats the event of row {first_row.number}")
        except RowError as error:
            skipped_rows.append(SkippedRow(row.number, str(error)))
    return list(rows_by_key.values()), skipped_rows


def find_columns(table: Table) -> dict[str, int | None]:
    column_indexes = {name: table.find_column(name) for name in COLUMN_NAMES}
    missing_names = [name for name, index in column_indexes.items() if index is None]
    if missing_names:
        raise TableError(
            f"The header in row {table.header.number} lacks {', '.join(missing_names)}. "
            f"It must have the columns {','.join(COLUMN_NAMES)}."
        )
    return column_indexes


def parse_row(number: int, cells: Cells, date_order: DateOrder | None) -> EventRow:
    event_type = parse_event_type(cells["type"])
    artist_names = parse_artist_names(cells["artists"])
    if not artist_names and not (event_type is EventType.FESTIVAL and cells["title"]):
        raise RowError("artists is empty")
    title = validate_name("title", cells["title"] or artist_names[0])
    position = Position(parse_coordinate(cells, "lat", 90), parse_coordinate(cells, "lng", 180))
    venue = parse_venue(cells["venue"], cells["city"], cells["country"], position)
    schedule = parse_schedule(cells, event_type, venue.time_zone, date_order)

    key_parts = (
        normalize_name(artist_names[0] if artist_names else title),
        normalize_name(venue.name),
        f"{position.lat:.2f},{position.lng:.2f}",
        schedule.starts_at.isoformat(),
    )
    import_key = hashlib.sha256("\n".join(key_parts).encode()).hexdigest()
    return EventRow(number, title, event_type, artist_names, venue, schedule, import_key)


def validate_name(column_name: str, name: str) -> str:
    if not name:
        raise RowError(f"{column_name} is empty")
    if len(name) > MAX_NAME_LENGTH:
        raise RowError(f"{column_name} has a name longer than {MAX_NAME_LENGTH} characters")
    return name


def parse_event_type(cell: str) -> EventType:
    try:
        return EventType(normalize_name(cell) or EventType.CONCERT)
    except ValueError as error:
        raise RowError(f'type "{cell}" is neither concert nor festival') from error


def parse_artist_names(cell: str) -> list[str]:
    parts = (part.strip() for part in ARTIST_SEPARATOR_PATTERN.split(cell))
    names = [validate_name("artists", part) for part in parts if part]
    if len(names) > MAX_LINEUP_SIZE:
        raise RowError(f"artists has {len(names)} names; the limit is {MAX_LINEUP_SIZE}")
    return names


def parse_coordinate(cells: Cells, column_name: str, limit: int) -> float:
    cell = cells[column_name]
    # A coordinate is below 1,000, so a comma in it can only be a decimal mark.
    text = unicodedata.normalize("NFKC", cell).replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not DECIMAL_PATTERN.fullmatch(text) or abs(float(text)) > limit:
        raise RowError(f'{column_name} "{cell}" is not a decimal number from -{limit} to {limit}')
    return float(text)


@lru_cache(maxsize=VENUE_CACHE_SIZE)
def parse_venue(name: str, city: str, country: str, position: Position) -> VenueDraft:
    """The position supplies the time zone, the region, and an empty city or country."""
    if position == (0, 0):
        raise RowError("lat and lng are both 0, which is not a venue's position")
    nearest_city = find_nearest_city(position)
    country_code = find_country_code(country) if country else nearest_city.country
    if country_code is None:
        raise RowError(f'country "{country}" is not an ISO 3166 code or an English name')
    return VenueDraft(
        name=validate_name("venue", name),
        city=validate_name("city", city or nearest_city.name),
        region=nearest_city.region if nearest_city.country == country_code else None,
        country=country_code,
        lat=position.lat,
        lng=position.lng,
        time_zone=find_time_zone(position),
    )


def parse_local_date(
    cells: Cells, column_name: str, time_zone: str, date_order: DateOrder | None
) -> tuple[date, time | None]:
    """Return the date and time at the venue. A time with a UTC offset is converted."""
    try:
        parsed = parse_date(cells[column_name], date_order).convert_to_zone(time_zone)
    except DateError as error:
        raise RowError(f"{column_name}: {error}") from error
    return parsed.date, parsed.time


def parse_schedule(
    cells: Cells, event_type: EventType, time_zone: str, date_order: DateOrder | None
) -> Schedule:
    if not cells["starts_at"]:
        raise RowError("starts_at is empty")
    start_date, start_time = parse_local_date(cells, "starts_at", time_zone, date_order)
    end_date, end_time = None, None
    if cells["ends_at"]:
        end_date, end_time = parse_local_date(cells, "ends_at", time_zone, date_order)
    try:
        return build_schedule(event_type, time_zone, start_date, start_time, end_date, end_time)
    except InvalidScheduleError as error:
        raise RowError(
            f'starts_at "{cells["starts_at"]}", ends_at "{cells["ends_at"]}": {error.message}'
        ) from error
