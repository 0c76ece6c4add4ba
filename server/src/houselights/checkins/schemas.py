from datetime import datetime
from uuid import UUID

from houselights.checkins.models import CheckInMethod
from houselights.core.geo import Position
from houselights.core.schemas import Latitude, Longitude, Schema, Timestamp


class CheckInRequest(Schema):
    lat: Latitude
    lng: Longitude
    captured_at: Timestamp
    is_mocked: bool = False

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class HeadlinerStanding(Schema):
    artist_id: UUID
    artist_name: str
    points: int
    # Null below the first 1,000 fans, and for a member who is hidden from rankings.
    rank: int | None


class CheckInResponse(Schema):
    id: UUID
    event_id: UUID
    method: CheckInMethod
    distance_m: float
    attended_at: datetime
    created_at: datetime
    # Zero until a pending event is approved.
    points_earned: int
    total_points: int
    checkin_count: int
    headliner: HeadlinerStanding | None
