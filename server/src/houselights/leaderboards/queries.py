from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select, true
from sqlalchemy.orm import aliased

from houselights.accounts.models import User
from houselights.accounts.queries import IS_RANKED_USER, build_not_blocked_filter
from houselights.checkins.models import CheckIn
from houselights.core.keyset import KeysetQuery
from houselights.events.cards import select_artist_cards
from houselights.events.models import Artist, EventArtist, EventStatus
from houselights.leaderboards.models import ArtistRanking
from houselights.scoring.models import FanScore
from houselights.scoring.queries import build_active_user_filter, build_higher_score_filter

RANKING_PERIOD = timedelta(days=90)

# Built once, because building these statements costs more than running them.
RANKED_ARTISTS = KeysetQuery(
    select_artist_cards()
    .add_columns(ArtistRanking.rank, ArtistRanking.checkin_count)
    .join(ArtistRanking, ArtistRanking.artist_id == Artist.id),
    ArtistRanking.rank,
    ArtistRanking.artist_id,
)

SELECT_ARTIST = (
    select_artist_cards().add_columns(Artist.is_public).where(Artist.id == bindparam("artist_id"))
)

_viewer_id = bindparam("viewer_id", type_=User.id.type)

RANKED_FANS = KeysetQuery(
    select(
        FanScore.user_id,
        FanScore.points,
        User.display_name,
        build_not_blocked_filter(_viewer_id, FanScore.user_id).label("is_visible"),
    )
    .join(User, and_(User.id == FanScore.user_id, IS_RANKED_USER))
    .where(FanScore.artist_id == bindparam("artist_id")),
    FanScore.points,
    FanScore.user_id,
    is_descending=True,
)

_own_score = aliased(FanScore)
_higher_scores = (
    select(FanScore.points, func.count().label("fan_count"))
    .where(build_higher_score_filter(bindparam("artist_id"), _own_score.points))
    .group_by(FanScore.points)
    .correlate(_own_score)
    .lateral()
)

# One row for each score above the viewer's, nearest first, or one row with nulls if there is none.
SELECT_VIEWER_STANDING = (
    select(
        User.appears_in_rankings,
        _own_score.points,
        _higher_scores.c.points.label("higher_points"),
        _higher_scores.c.fan_count,
    )
    .select_from(User)
    .outerjoin(
        _own_score,
        and_(_own_score.user_id == User.id, _own_score.artist_id == bindparam("artist_id")),
    )
    .outerjoin(_higher_scores, true())
    .where(User.id == _viewer_id)
    .order_by(_higher_scores.c.points)
)


def select_artist_ranks(now: datetime) -> Select[tuple[UUID, int, int]]:
    # Counting per event first keeps a festival from multiplying its check-ins by its line-up.
    event_counts = (
        select(CheckIn.event_id, func.count().label("checkin_count"))
        .where(CheckIn.attended_at >= now - RANKING_PERIOD)
        .where(build_active_user_filter(CheckIn.user_id))
        .group_by(CheckIn.event_id)
        .subquery()
    )
    checkin_count = func.sum(event_counts.c.checkin_count)
    return (
        select(
            EventArtist.artist_id,
            func.rank().over(order_by=checkin_count.desc()).label("rank"),
            checkin_count.label("checkin_count"),
        )
        .join(event_counts, event_counts.c.event_id == EventArtist.event_id)
        .where(EventArtist.status == EventStatus.PUBLISHED)
        .group_by(EventArtist.artist_id)
    )
