"""A date reader that accepts common spellings and never guesses the order of day and month."""

import re
import unicodedata
from calendar import monthrange
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum
from zoneinfo import ZoneInfo

from dateutil import parser

FIRST_TWO_DIGIT_YEAR = 1950
MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_DATE_LENGTH = 60
MONTH_COUNT = 12

_YEAR_FIRST_PATTERN = re.compile(r"(?<!\d)(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d)日?")
_YEAR_LAST_PATTERN = re.compile(
    r"(?<![\d:./-])(\d\d?)(?: ?[-/.] ?| )(\d\d?)(?: ?[-/.] ?| )(\d{4}|\d\d)(?![\d:])"
)
_SERIAL_NUMBER_PATTERN = re.compile(r"\d{5}([.,]\d+)?")
_MONTH_NAME_OR_COMPACT_PATTERN = re.compile(
    r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|^(19|20)\d\d(0\d|1[0-2])\d\d", re.IGNORECASE
)
# dateutil fills absent fields from a default, so a field is present if both results agree on it.
_DEFAULTS = (datetime(2000, 1, 1, 0), datetime(2004, 3, 2, 1))  # noqa: DTZ001


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DateError(ValueError):
    """A cell is not a complete date. The message quotes it and tells its author what to change."""


class AmbiguousDateOrderError(DateError):
    """The dates of a file do not establish whether the day or the month comes first."""

    def __init__(self, message: str, example: str) -> None:
        super().__init__(message)
        self.example = example


@dataclass(frozen=True, slots=True)
class ParsedDate:
    date: date
    time: time | None
    """None if the cell has no time. Its `tzinfo` is set only if the cell has a UTC offset."""

    def convert_to_zone(self, time_zone: str) -> "ParsedDate":
        """Return the local value in `time_zone`. A value without a UTC offset is local already."""
        if self.time is None or self.time.tzinfo is None:
            return self
        local_value = datetime.combine(self.date, self.time).astimezone(ZoneInfo(time_zone))
        return ParsedDate(local_value.date(), local_value.time())


class _FixedCenturyParserInfo(parser.parserinfo):
    def convertyear(self, year: int, century_specified: bool = False) -> int:
        return year if century_specified else _expand_year(year)


_PARSER = parser.parser(_FixedCenturyParserInfo())


def detect_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that all date `cells` of one file share, or None if none depends on it.

    Raises `AmbiguousDateOrderError` if a cell reads both ways and the other cells prove
    neither order, or both.
    """
    examples: dict[DateOrder, str] = {}
    ambiguous_cell = None
    for cell in cells:
        match = _YEAR_LAST_PATTERN.search(_normalize_text(cell))
        if match is None:
            continue
        dates = _list_valid_dates(match)
        if len(dates) == 1:
            examples.setdefault(next(iter(dates)), cell)
        elif len(set(dates.values())) > 1:
            ambiguous_cell = ambiguous_cell or cell

    if len(examples) == 1:
        return next(iter(examples))
    if ambiguous_cell is None:
        return None
    message = f'"{ambiguous_cell}" can be read with the day first or the month first.'
    if examples:
        message += ' The file has both "{}" and "{}".'.format(*examples.values())
    raise AmbiguousDateOrderError(message, ambiguous_cell)


def parse_date(cell: str, order: DateOrder | None) -> ParsedDate:
    """Parse a date with an optional time. `order` applies to spellings such as 03/04/2019.

    Raises `DateError` if `cell` is not a complete date, or needs an `order` and has none.
    """
    text = _normalize_text(cell)
    if _SERIAL_NUMBER_PATTERN.fullmatch(text):
        raise DateError(f'"{cell}" is a spreadsheet day number. Format the column as dates.')
    try:
        return _parse_text(text, order)
    except DateError:
        raise
    except (ValueError, ArithmeticError) as error:
        raise DateError(
            f'"{cell[:MAX_DATE_LENGTH]}" is not a full date. Write it like 2019-03-24.'
        ) from error


def _parse_text(text: str, order: DateOrder | None) -> ParsedDate:
    if match := _YEAR_FIRST_PATTERN.search(text):
        numeric_date = date(*map(int, match.groups()))
    elif match := _YEAR_LAST_PATTERN.search(text):
        numeric_date = _select_date(match, order)
    elif _MONTH_NAME_OR_COMPACT_PATTERN.search(text):
        return _parse_with_dateutil(text)
    else:
        raise ValueError(f"text {text!r} matches no date pattern")

    if match.group() == text:
        return ParsedDate(_validate_year(numeric_date), None)
    return _parse_with_dateutil(text.replace(match.group(), numeric_date.isoformat(), 1))


def _parse_with_dateutil(text: str) -> ParsedDate:
    if len(text) > MAX_DATE_LENGTH:
        raise ValueError(f"text is longer than {MAX_DATE_LENGTH} characters")
    first, second = (
        _PARSER.parse(text, default=default, tzinfos=_get_utc_offset) for default in _DEFAULTS
    )
    if first.date() != second.date():
        raise ValueError(f"text {text!r} lacks a day, month or year")
    has_time = first.hour == second.hour
    return ParsedDate(_validate_year(first.date()), first.timetz() if has_time else None)


def _get_utc_offset(_abbreviation: str | None, offset_s: int | None) -> int | None:
    """Keep numeric offsets and drop abbreviations such as CST, which name several zones."""
    return offset_s


def _select_date(match: re.Match[str], order: DateOrder | None) -> date:
    dates = _list_valid_dates(match)
    if not dates:
        raise ValueError(f"text {match.group()!r} is not a date in either order")
    if order is not None:
        if order not in dates:
            first_field = "day" if order is DateOrder.DAY_FIRST else "month"
            raise DateError(f'"{match.group()}" is not a date with the {first_field} first.')
        return dates[order]
    if len(set(dates.values())) > 1:
        message = f'"{match.group()}" can be read with the day first or the month first.'
        raise AmbiguousDateOrderError(message, match.group())
    return next(iter(dates.values()))


def _list_valid_dates(match: re.Match[str]) -> dict[DateOrder, date]:
    first, second, year = map(int, match.groups())
    readings = {DateOrder.DAY_FIRST: (second, first), DateOrder.MONTH_FIRST: (first, second)}
    if len(match.group(3)) == 2:
        year = _expand_year(year)
    return {
        order: date(year, month, day)
        for order, (month, day) in readings.items()
        if year >= MIN_YEAR and 1 <= month <= MONTH_COUNT and 1 <= day <= monthrange(year, month)[1]
    }


def _expand_year(year: int) -> int:
    if year >= 100:
        return year
    return FIRST_TWO_DIGIT_YEAR + (year - FIRST_TWO_DIGIT_YEAR) % 100


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR}-{MAX_YEAR}")
    return value


def _normalize_text(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", cell).split())
