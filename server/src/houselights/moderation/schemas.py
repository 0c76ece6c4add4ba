from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from houselights.checkins.models import CheckInMethod
from houselights.core.schemas import InputText, Latitude, Longitude, Schema
from houselights.events.models import MAX_LINEUP_SIZE, MAX_NAME_LENGTH, EventType
from houselights.events.schemas import EventCard
from houselights.media.schemas import MediaPreview
from houselights.moderation.models import AuditAction

MAX_REASON_LENGTH = 500


def validate_local_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("must be local to the venue, without a UTC offset")
    return value


Name = Annotated[InputText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
LocalTime = Annotated[time, AfterValidator(validate_local_time)]


class Reference(Schema):
    id: UUID


class NewArtist(Schema):
    name: Name


class NewVenue(Schema):
    """The city, region, country and time zone follow from the position."""

    name: Name
    lat: Latitude
    lng: Longitude


class EventRequest(Schema):
    """Dates and times are local to the venue. A missing time is estimated."""

    type: EventType = EventType.CONCERT
    title: Annotated[InputText, Field(max_length=MAX_NAME_LENGTH)] = Field(
        "", description="Defaults to the headliner's name."
    )
    artists: Annotated[list[Reference | NewArtist], Field(min_length=1, max_length=MAX_LINEUP_SIZE)]
    venue: Reference | NewVenue
    start_date: date
    start_time: LocalTime | None = None
    end_date: date | None = None
    end_time: LocalTime | None = None


class ProposalRequest(EventRequest):
    private_event_id: UUID | None = Field(
        None, description="The caller's private event, which becomes the proposal."
    )


class EventEditRequest(EventRequest):
    corrects_venue: bool = Field(
        False,
        description="A `venue` with a name and a position replaces those of the current venue, "
        "for all of its events.",
    )


class LikelyDuplicates(Schema):
    events: list[EventCard]


class Proposal(EventCard):
    rejection_reason: str | None


class ReasonRequest(Schema):
    reason: Annotated[InputText, Field(min_length=1, max_length=MAX_REASON_LENGTH)]


class MergeRequest(Schema):
    target_event_id: UUID = Field(description="The published event that survives.")


class MemberName(Schema):
    id: UUID
    display_name: str


class ModeratedMember(MemberName):
    is_moderator: bool
    is_suspended: bool
    points: int
    checkin_count: int
    created_at: datetime


class ModeratedCheckIn(Schema):
    member: MemberName
    method: CheckInMethod
    distance_m: float
    attended_at: datetime


class EventTitle(Schema):
    id: UUID
    title: str


class ReportedMedia(Schema):
    """The open reports of one item."""

    report_id: UUID
    owner: ModeratedMember
    media: MediaPreview | None = Field(description="Null if the item is private or deleted by now.")
    event: EventTitle | None
    is_hidden: bool
    reasons: list[str] = Field(description="One per open report.")
    first_reported_at: datetime


class PendingEvent(EventCard):
    proposer: MemberName | None


class SuggestedDuplicate(Schema):
    id: UUID
    first_event: EventCard
    second_event: EventCard


class AuditLogEntry(Schema):
    id: UUID
    action: AuditAction
    moderator: MemberName | None
    member: MemberName | None
    event: EventTitle | None
    note: str | None
    created_at: datetime


class ModerationSummary(Schema):
    """The length of each queue, up to `queries.MAX_QUEUE_COUNT`."""

    reported_media_count: int
    pending_event_count: int
    suggested_duplicate_count: int
