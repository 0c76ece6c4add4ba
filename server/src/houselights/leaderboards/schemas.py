from uuid import UUID

from houselights.core.pagination import Page
from houselights.core.schemas import Schema
from houselights.events.schemas import ArtistCard


class RankedArtist(Schema):
    rank: int
    checkin_count: int
    artist: ArtistCard


class RankedFan(Schema):
    rank: int
    points: int
    user_id: UUID
    display_name: str


class NextRank(Schema):
    rank: int
    points_behind: int


class ViewerStanding(Schema):
    # Null without points for the artist. A hidden member gets the rank that they would have.
    rank: int | None
    points: int
    is_hidden: bool
    next_rank: NextRank | None


class FanLeaderboard(Page[RankedFan]):
    artist: ArtistCard
    # Null for a guest and on every page after the first.
    viewer: ViewerStanding | None
