"""What an import would do. The preview shows this plan and the commit carries it out."""

from dataclasses import dataclass, field
from uuid import UUID

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.locations import format_location
from houselights.catalogue.history_import.loading import ResolvedEvent
from houselights.catalogue.history_import.matching import Candidate, match_events
from houselights.catalogue.history_import.parser import History
from houselights.catalogue.history_import.queries import list_public_candidates
from houselights.catalogue.history_import.schemas import (
    HistoryColumn,
    HistoryPreview,
    HistoryPreviewEvent,
    HistorySkippedRow,
    ImportOutcome,
)
from houselights.catalogue.records import list_attended_records

PREVIEW_ARTIST_COUNT = 10


@dataclass
class PlannedEvent:
    candidate: Candidate | None
    events: list[ResolvedEvent] = field(default_factory=list)
    """Several if the file has a row for each day or act of `candidate`."""

    @property
    def outcome(self) -> ImportOutcome:
        if self.candidate is None:
            return ImportOutcome.PRIVATE
        return ImportOutcome.EXISTING if self.candidate.is_attended else ImportOutcome.MATCHED

    @property
    def is_added(self) -> bool:
        return self.outcome is not ImportOutcome.EXISTING

    @property
    def artist_names(self) -> list[str]:
        names = (name for event in self.events for name in event.source.artist_names)
        return list(dict.fromkeys(names))

    @property
    def added_note(self) -> str:
        """The file's note, or "" if the member already has one for the event."""
        if self.candidate is not None and self.candidate.record.note is not None:
            return ""
        return "\n".join(
            dict.fromkeys(note for event in self.events for note in event.source.notes)
        )


async def plan_import(
    db_session: AsyncSession, user_id: UUID, events: list[ResolvedEvent], *, lock: bool = False
) -> list[PlannedEvent]:
    if not events:
        return []
    candidates = {
        record.id: Candidate(record, is_attended=True)
        for record in await list_attended_records(db_session, user_id)
    }
    for record in await list_public_candidates(db_session, user_id, events, lock=lock):
        candidates.setdefault(record.id, Candidate(record, is_attended=False))
    matches = await to_thread.run_sync(match_events, events, candidates.values())

    plan: dict[Candidate | int, PlannedEvent] = {}
    for index, (event, candidate) in enumerate(zip(events, matches, strict=True)):
        plan.setdefault(candidate or index, PlannedEvent(candidate)).events.append(event)
    return list(plan.values())


def build_preview(history: History, plan: list[PlannedEvent]) -> HistoryPreview:
    return HistoryPreview(
        columns=[HistoryColumn.model_validate(column) for column in history.columns],
        missing_input=history.missing_input,
        date_order=history.date_order,
        ambiguous_date=history.ambiguous_date,
        event_count=len(plan),
        added_event_count=sum(planned.is_added for planned in plan),
        added_note_count=sum(bool(planned.added_note) for planned in plan),
        events=[_build_preview_event(planned) for planned in plan],
        skipped_rows=[HistorySkippedRow.model_validate(row) for row in history.skipped_rows],
    )


def _build_preview_event(planned: PlannedEvent) -> HistoryPreviewEvent:
    """A matched event is described by the archive's values, so that a wrong match shows."""
    event = planned.events[0]
    record = planned.candidate.record if planned.candidate else None
    area = event.location if record is None else record
    return HistoryPreviewEvent(
        row_number=event.source.row_number,
        outcome=planned.outcome,
        date=event.date,
        title=event.title if record is None else record.title,
        artist_names=planned.artist_names[:PREVIEW_ARTIST_COUNT],
        venue_name=event.source.venue_name if record is None else record.venue_name or "",
        location=format_location(area.city or "", area.region, area.country or "").lstrip(", "),
        matched_event_id=None if record is None else record.id,
    )
