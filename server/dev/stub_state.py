"""The in-memory data of the stub API. Every rule comes from the real server's pure functions."""

from collections import Counter
from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import TypeVar
from uuid import UUID, uuid4

from houselights.accounts.models import Role
from houselights.accounts.schemas import UserResponse
from houselights.accounts.service import generate_display_name
from houselights.adapters.email import EmailSender
from houselights.core.clock import Clock
from houselights.core.errors import NotFoundError
from houselights.core.geo import Position
from houselights.core.settings import Settings
from houselights.events.errors import ArtistNotFoundError, EventNotFoundError, VenueNotFoundError
from houselights.events.geofence import Geofence, build_geofence
from houselights.events.models import EventStatus
from houselights.events.schemas import ArtistCard, ArtistSummary, EventCard, VenueSummary
from houselights.media.files import MediaVariant
from houselights.media.models import Assignment, MediaVisibility
from houselights.media.processing import ProcessedMedia
from houselights.media.queries import build_file_name, build_file_url
from houselights.media.schemas import GalleryItem
from houselights.moderation.schemas import NewArtist, Reference
from houselights.scoring.points import Contribution

KeyT = TypeVar("KeyT")


@dataclass(eq=False)
class StubMember:
    email: str
    created_at: datetime
    id: UUID = field(default_factory=uuid4)
    display_name: str = field(default_factory=generate_display_name)
    password: str | None = None
    spotify_linked: bool = False
    attended_at_by_event_id: dict[UUID, datetime] = field(default_factory=dict)
    items: dict[UUID, GalleryItem] = field(default_factory=dict)

    def get_contribution(self, event_id: UUID) -> Contribution:
        public_count = sum(
            item.event_id == event_id and item.visibility is MediaVisibility.PUBLIC
            for item in self.items.values()
        )
        return Contribution(event_id in self.attended_at_by_event_id, public_count)


@dataclass
class StubState:
    settings: Settings
    clock: Clock
    email_sender: EmailSender
    events: list[EventCard]
    codes_by_email: dict[str, str] = field(default_factory=dict)
    members_by_email: dict[str, StubMember] = field(default_factory=dict)
    members_by_session_id: dict[UUID, StubMember] = field(default_factory=dict)
    reporter_ids_by_media_id: dict[UUID, set[UUID]] = field(default_factory=dict)

    def list_published_events(self) -> list[EventCard]:
        return [event for event in self.events if event.status is EventStatus.PUBLISHED]

    def get_event(self, event_id: UUID) -> EventCard:
        for event in self.list_published_events():
            if event.id == event_id:
                return event
        raise EventNotFoundError

    def get_venue(self, venue_id: UUID | None) -> VenueSummary:
        for event in self.events:
            if event.venue and event.venue.id == venue_id:
                return event.venue
        raise VenueNotFoundError

    def get_artist(self, artist_id: UUID) -> ArtistCard:
        for event in self.events:
            for artist in event.artists:
                if artist.id == artist_id:
                    return ArtistCard(**artist.model_dump(), picture=None)
        raise ArtistNotFoundError

    def resolve_artist(self, artist: Reference | NewArtist) -> ArtistSummary:
        if isinstance(artist, Reference):
            return self.get_artist(artist.id)
        return ArtistSummary(id=uuid4(), name=artist.name, disambiguation=None)

    def get_public_item(self, media_id: UUID) -> GalleryItem:
        for member in self.members_by_email.values():
            item = member.items.get(media_id)
            if item and item.visibility is MediaVisibility.PUBLIC:
                return item
        raise NotFoundError

    def match_event(self, media: ProcessedMedia) -> EventCard | None:
        if media.taken_at is None or media.lat is None or media.lng is None:
            return None
        for event in self.list_published_events():
            if build_card_geofence(event).contains(Position(media.lat, media.lng), media.taken_at):
                return event
        return None

    def add_item(self, member: StubMember, media: ProcessedMedia) -> GalleryItem:
        media_id = uuid4()
        event = self.match_event(media)
        if event and media.taken_at:
            member.attended_at_by_event_id.setdefault(event.id, media.taken_at)
        public_url = self.settings.public_url
        member.items[media_id] = GalleryItem.model_validate(
            {
                **asdict(media),
                "id": media_id,
                "user_id": member.id,
                "event_id": event.id if event else None,
                "event": event,
                "assignment": Assignment.AUTOMATIC if event else None,
                "visibility": MediaVisibility.PRIVATE,
                "hide_reason": None,
                "shared_at": None,
                "url": build_file_url(media_id, MediaVariant.DISPLAY, public_url),
                "thumbnail_url": build_file_url(media_id, MediaVariant.THUMBNAIL, public_url),
                "original_url": build_file_url(media_id, MediaVariant.ORIGINAL, public_url),
                "video_url": None,
                "file_name": build_file_name(media_id, media.file_extension),
                "created_at": self.clock.now(),
            }
        )
        return member.items[media_id]

    def describe_member(self, member: StubMember) -> UserResponse:
        return UserResponse(
            id=member.id,
            email=member.email,
            display_name=member.display_name,
            role=Role.MEMBER,
            points=sum(member.get_contribution(event.id).points for event in self.events),
            checkin_count=len(member.attended_at_by_event_id),
            spotify_linked=member.spotify_linked,
            auto_archive=False,
            appears_in_rankings=True,
            home_city=None,
            home_lat=None,
            home_lng=None,
            has_password=member.password is not None,
            accepts_rules=True,
            created_at=member.created_at,
        )


def build_card_geofence(event: EventCard) -> Geofence:
    venue = event.venue
    if venue is None or venue.lat is None or venue.lng is None:
        raise ValueError(f"stub event {event.id} needs a venue with a position")
    return build_geofence(event.type, event.starts_at, event.ends_at, venue.lat, venue.lng)


def rank_scores(scores: Counter[KeyT]) -> list[tuple[int, KeyT, int]]:
    """Return (rank, key, score) for positive scores, as SQL's RANK() would."""
    return [
        (1 + sum(other_score > score for other_score in scores.values()), key, score)
        for key, score in scores.most_common()
        if score > 0
    ]
