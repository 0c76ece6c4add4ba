"""Conversion of one row of a history file into an event."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from houselights.attendance.models import MAX_NOTE_LENGTH
from houselights.catalogue.history_import.artist_lists import split_artist_names
from houselights.catalogue.history_import.columns import ColumnRole
from houselights.core.tabular.dates import DateOrder, ParsedDate, parse_date
from houselights.core.tabular.reader import Row, normalize_column_name
from houselights.events.models import MAX_EVENT_DURATION, MAX_LINEUP_SIZE, MAX_NAME_LENGTH

_SKIP_REASONS_BY_STATUS = {
    "cancelled": "The show was cancelled.",
    "canceled": "The show was cancelled.",
    "postponed": "The show was postponed.",
    "rescheduled": "The show was postponed.",
    "upcoming": "The show is marked as upcoming.",
    **dict.fromkeys(
        ("missed", "no", "n", "false", "didnotattend", "notattended", "didntgo", "sold"),
        "The show is marked as not attended.",
    ),
}


class SkippedRowError(ValueError):
    """The row is not an attended event. The message is shown to the member."""


@dataclass(slots=True)
class HistoryEvent:
    row_number: int
    start: ParsedDate
    end: ParsedDate | None
    artist_names: list[str]
    unseen_artist_names: list[str]
    title: str
    is_festival: bool
    venue_name: str
    city: str
    region: str
    country: str
    time_zone: str
    notes: list[str]
    event_id: UUID | None


class RowParser:
    def __init__(self, roles: list[ColumnRole], date_order: DateOrder | None, today: date) -> None:
        self._date_order = date_order
        self._today = today
        self._indexes_by_role = {
            role: [index for index, column_role in enumerate(roles) if column_role is role]
            for role in ColumnRole
        }

    def parse_row(self, row: Row) -> HistoryEvent:
        """Raises `SkippedRowError` or `DateError` if `row` is not an attended event."""
        status = normalize_column_name(self._get_text(row, ColumnRole.STATUS))
        if status in _SKIP_REASONS_BY_STATUS:
            raise SkippedRowError(_SKIP_REASONS_BY_STATUS[status])

        start, end = self._parse_dates(row)
        event = HistoryEvent(
            row_number=row.number,
            start=start,
            end=end,
            artist_names=[
                *self._get_artist_names(row, ColumnRole.ARTISTS),
                *self._get_artist_names(row, ColumnRole.SUPPORTING_ARTISTS),
            ],
            unseen_artist_names=self._get_artist_names(row, ColumnRole.UNSEEN_ARTISTS),
            title=self._get_text(row, ColumnRole.TITLE),
            is_festival=self._is_festival(row, start, end),
            venue_name=self._get_text(row, ColumnRole.VENUE),
            city=self._get_text(row, ColumnRole.CITY),
            region=self._get_text(row, ColumnRole.REGION),
            country=self._get_text(row, ColumnRole.COUNTRY),
            time_zone=self._get_text(row, ColumnRole.TIME_ZONE),
            notes=self._get_cells(row, ColumnRole.NOTE),
            event_id=self._parse_event_id(row),
        )
        validate_event(event)
        return event

    def describe_row(self, row: Row) -> str:
        """Return a short text by which the member recognises `row`."""
        roles = (ColumnRole.ARTISTS, ColumnRole.TITLE, ColumnRole.DATE)
        texts = [text for role in roles if (text := self._get_text(row, role))]
        return " · ".join(texts or [cell for cell in row.cells if cell])[:MAX_NAME_LENGTH]

    def _parse_dates(self, row: Row) -> tuple[ParsedDate, ParsedDate | None]:
        start_text = self._get_text(row, ColumnRole.DATE)
        if not start_text:
            raise SkippedRowError("The row has no date.")
        start = parse_date(start_text, self._date_order)
        if start.date > self._today:
            raise SkippedRowError("The show has not happened yet.")

        end_text = self._get_text(row, ColumnRole.END_DATE)
        end = parse_date(end_text, self._date_order) if end_text else None
        if end is not None and end.date < start.date:
            raise SkippedRowError("The end date is before the start date.")
        if end is not None and end.date - start.date > MAX_EVENT_DURATION:
            raise SkippedRowError(f"A show can last at most {MAX_EVENT_DURATION.days} days.")
        return start, end

    def _is_festival(self, row: Row, start: ParsedDate, end: ParsedDate | None) -> bool:
        if type_text := self._get_text(row, ColumnRole.TYPE):
            return "fest" in type_text.casefold()
        return end is not None and end.time is None and end.date > start.date

    def _parse_event_id(self, row: Row) -> UUID | None:
        # The ID is only a shortcut for matching, which also works from the date and artists.
        with suppress(ValueError):
            return UUID(self._get_text(row, ColumnRole.EVENT_ID))
        return None

    def _get_artist_names(self, row: Row, role: ColumnRole) -> list[str]:
        return [name for cell in self._get_cells(row, role) for name in split_artist_names(cell)]

    def _get_text(self, row: Row, role: ColumnRole) -> str:
        return " ".join(" ".join(self._get_cells(row, role)).split())

    def _get_cells(self, row: Row, role: ColumnRole) -> list[str]:
        return [cell for index in self._indexes_by_role[role] if (cell := row.get_cell(index))]


def validate_event(event: HistoryEvent) -> None:
    """Raises `SkippedRowError` if `event` has no artist and no title, or exceeds a limit."""
    if not event.artist_names and not event.title:
        raise SkippedRowError("The row has no artist.")
    artist_names = event.artist_names + event.unseen_artist_names
    if len(artist_names) > MAX_LINEUP_SIZE:
        raise SkippedRowError(f"The show has more than {MAX_LINEUP_SIZE:,} artists.")
    names = [*artist_names, event.title, event.venue_name, event.city, event.region, event.country]
    if any(len(name) > MAX_NAME_LENGTH for name in names):
        raise SkippedRowError(
            f'A name is longer than {MAX_NAME_LENGTH} characters. Separate artists with " / ".'
        )
    if len("\n".join(event.notes)) > MAX_NOTE_LENGTH:
        raise SkippedRowError(f"The note is longer than {MAX_NOTE_LENGTH:,} characters.")
