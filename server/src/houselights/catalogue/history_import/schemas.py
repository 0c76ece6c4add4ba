import datetime
from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile

from houselights.catalogue.history_import.columns import ColumnRole
from houselights.catalogue.history_import.parser import MissingInput
from houselights.core.schemas import Schema
from houselights.core.tabular.dates import DateOrder


class HistoryImportRequest(Schema):
    """`columnRoles` has one value per column. Both options are detected when absent."""

    file: UploadFile
    column_roles: list[ColumnRole] | None = None
    date_order: DateOrder | None = None


class ImportOutcome(StrEnum):
    MATCHED = "matched"
    PRIVATE = "private"
    EXISTING = "existing"


class HistoryColumn(Schema):
    name: str
    role: ColumnRole
    example: str


class HistorySkippedRow(Schema):
    row_number: int
    description: str
    reason: str


class HistoryPreviewEvent(Schema):
    row_number: int
    outcome: ImportOutcome
    date: datetime.date
    title: str
    artist_names: list[str]
    venue_name: str
    location: str
    matched_event_id: UUID | None


class HistoryPreview(Schema):
    """`eventCount` counts the file's distinct events, including those already in the Catalogue."""

    columns: list[HistoryColumn]
    missing_input: MissingInput | None
    date_order: DateOrder | None
    ambiguous_date: str | None
    event_count: int
    added_event_count: int
    added_note_count: int
    events: list[HistoryPreviewEvent]
    skipped_rows: list[HistorySkippedRow]


class HistoryImportSummary(Schema):
    id: UUID
    file_name: str
    added_event_count: int
    created_at: datetime.datetime


class HistoryImportResult(Schema):
    """`id` is null if the file added nothing."""

    id: UUID | None
    added_event_count: int


class HistoryUndoResult(Schema):
    removed_event_count: int
