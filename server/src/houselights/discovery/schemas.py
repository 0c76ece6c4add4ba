from enum import StrEnum

from houselights.checkins.models import CheckInMethod
from houselights.core.schemas import Schema
from houselights.events.geofence import Geofence
from houselights.events.schemas import ArtistCard, EventCard, Picture, VenueSummary
from houselights.favorites.models import FollowSource


class Segment(StrEnum):
    """An event is upcoming until it ends, so a live event is upcoming."""

    UPCOMING = "upcoming"
    PAST = "past"


class EventViewerState(Schema):
    is_saved: bool
    checkin_method: CheckInMethod | None
    has_self_reported_attendance: bool
    is_missed: bool


class ViewerEventCard(EventCard):
    """`viewer` is null for a guest."""

    viewer: EventViewerState | None


class EventDetail(ViewerEventCard):
    """`artists` is the whole line-up. `geofence` is null when the event takes no check-ins."""

    geofence: Geofence | None
    share_url: str | None


class ArtistViewerState(Schema):
    is_followed: bool
    attended_event_count: int


class ArtistDetail(ArtistCard):
    """`rank` is in the 90-day artist ranking."""

    trend_score: float
    rank: int | None
    share_url: str | None
    viewer: ArtistViewerState | None


class TrendingArtist(ArtistCard):
    is_followed: bool


class FollowedArtist(ArtistCard):
    source: FollowSource
    upcoming_event_count: int


class VenueDetail(VenueSummary):
    country_name: str
    picture: Picture | None
    share_url: str | None
