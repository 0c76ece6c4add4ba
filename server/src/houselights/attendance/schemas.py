import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from houselights.attendance.models import MAX_NOTE_LENGTH
from houselights.core.schemas import InputText, Schema
from houselights.events.models import MAX_LINEUP_SIZE, MAX_NAME_LENGTH, EventType
from houselights.events.schemas import ArtistSummary

OptionalName = Annotated[InputText, Field(max_length=MAX_NAME_LENGTH)]
RequiredName = Annotated[InputText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]


class Act(ArtistSummary):
    is_seen: bool


class Attendance(Schema):
    is_self_reported: bool
    note: str | None
    acts: list[Act]


class NoteRequest(Schema):
    text: Annotated[InputText, Field(max_length=MAX_NOTE_LENGTH)]


class SeenArtistsRequest(Schema):
    artist_ids: Annotated[list[UUID], Field(min_length=1, max_length=2 * MAX_LINEUP_SIZE)]


class PrivateEventRequest(Schema):
    date: datetime.date
    end_date: datetime.date | None = None
    artist_names: Annotated[list[RequiredName], Field(min_length=1, max_length=MAX_LINEUP_SIZE)]
    type: EventType = EventType.CONCERT
    title: OptionalName = ""
    venue_name: OptionalName = ""
    location: OptionalName = Field("", description="`city[, region][, country]`")


class PrivateEvent(Schema):
    """The editable fields of a private event. Dates are local to its venue."""

    id: UUID
    date: datetime.date
    end_date: datetime.date | None
    artist_names: list[str]
    type: EventType
    title: str
    venue_name: str
    location: str
