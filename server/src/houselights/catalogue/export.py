"""The Catalogue as CSV and JSON files, both of which the history import reads."""

import csv
import io
from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.local_dates import get_local_bounds
from houselights.catalogue.history_import.artist_lists import join_artist_names
from houselights.catalogue.records import list_attended_records, split_acts
from houselights.core.schemas import Schema
from houselights.core.tabular.dates import ParsedDate
from houselights.core.tabular.escaping import escape_cell

CSV_FILE_NAME = "catalogue.csv"
JSON_FILE_NAME = "catalogue.json"


class ExportedEvent(Schema):
    """Dates are local to `time_zone`, with a time only where it is known."""

    start_date: str
    end_date: str
    time_zone: str
    title: str
    type: str
    artists_seen: list[str]
    artists_not_seen: list[str]
    venue: str
    city: str
    region: str
    country: str
    note: str
    checkin_method: str
    houselights_id: str


EXPORT_ADAPTER = TypeAdapter(list[ExportedEvent])


async def build_catalogue_files(db_session: AsyncSession, user_id: UUID) -> dict[str, bytes]:
    """Return the contents of the export's files by file name."""
    events = [_build_event(row) for row in await list_attended_records(db_session, user_id)]
    return {
        CSV_FILE_NAME: write_csv(events),
        JSON_FILE_NAME: EXPORT_ADAPTER.dump_json(events, by_alias=True, indent=2),
    }


def write_csv(events: Iterable[ExportedEvent]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(name.replace("_", " ").title() for name in ExportedEvent.model_fields)
    for event in events:
        cells = (
            join_artist_names(value) if isinstance(value, list) else value for _, value in event
        )
        writer.writerow(escape_cell(cell) for cell in cells)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _build_event(record: Row[Any]) -> ExportedEvent:
    start, end = get_local_bounds(record)
    seen_artists, unseen_artists = split_acts(record)
    return ExportedEvent(
        start_date=_format_date(start),
        end_date=_format_date(end) if end else "",
        time_zone=record.time_zone,
        title=record.title,
        type=record.type,
        artists_seen=[artist.name for artist in seen_artists],
        artists_not_seen=[artist.name for artist in unseen_artists],
        venue=record.venue_name or "",
        city=record.city or "",
        region=record.region or "",
        country=record.country or "",
        note=record.note or "",
        checkin_method=record.checkin_method or "",
        houselights_id=str(record.id),
    )


def _format_date(value: ParsedDate) -> str:
    if value.time is None:
        return value.date.isoformat()
    return datetime.combine(value.date, value.time).isoformat(" ", "minutes")
