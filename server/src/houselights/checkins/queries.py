"""The reads of a location check-in. Each statement is built once, because every one runs them."""

import math
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Row, and_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from houselights.accounts.models import User
from houselights.checkins.models import CheckIn, CheckInMethod, CheckInRemoval
from houselights.core.database import fetch_rows
from houselights.core.geo import EARTH_RADIUS_M, Position, build_distance_expression
from houselights.events.models import Artist, Event, EventArtist, Venue
from houselights.scoring.models import FanScore
from houselights.scoring.queries import build_higher_score_filter

MAX_TRAVEL_SPEED_M_PER_S = 1_000_000 / 3_600
MIN_CHECKED_DISTANCE_M = 100_000
# Any two positions on Earth can be reached within this time.
MAX_TRAVEL_TIME = timedelta(seconds=math.pi * EARTH_RADIUS_M / MAX_TRAVEL_SPEED_M_PER_S)
# Bounds the cost of a check-in for an artist with very many fans.
MAX_REPORTED_RANK = 1_000

_user_id = bindparam("user_id", type_=User.id.type)
_event_id = bindparam("event_id", type_=Event.id.type)
_captured_at = bindparam("captured_at", type_=CheckIn.attended_at.type)

# A check-in keeps no position, so the other end of the journey is its venue.
_travel_distance_m = build_distance_expression(
    Venue.lat, Venue.lng, bindparam("lat", type_=Double), bindparam("lng", type_=Double)
)
_travel_time_s = func.abs(func.extract("epoch", CheckIn.attended_at - _captured_at), type_=Double)
_is_reachable_time = CheckIn.attended_at.between(
    _captured_at - MAX_TRAVEL_TIME, _captured_at + MAX_TRAVEL_TIME
)

_SELECT_CONFLICTS = select(
    exists().where(CheckIn.user_id == _user_id, CheckIn.event_id == _event_id).label("has_checkin"),
    exists()
    .where(CheckInRemoval.user_id == _user_id, CheckInRemoval.event_id == _event_id)
    .where(CheckInRemoval.is_revocation)
    .label("is_revoked"),
    exists()
    .where(CheckIn.user_id == _user_id, CheckIn.method == CheckInMethod.LOCATION)
    .where(_is_reachable_time, Event.id == CheckIn.event_id, Venue.id == Event.venue_id)
    .where(_travel_distance_m > MIN_CHECKED_DISTANCE_M)
    .where(_travel_distance_m > _travel_time_s * MAX_TRAVEL_SPEED_M_PER_S)
    .label("has_impossible_travel"),
)

_own_score = aliased(FanScore)
_higher_scores = (
    select(FanScore.user_id)
    .where(build_higher_score_filter(_own_score.artist_id, _own_score.points))
    .limit(MAX_REPORTED_RANK)
    .correlate(_own_score)
    .subquery()
)

_SELECT_STANDING = (
    select(
        User.points.label("total_points"),
        User.checkin_count,
        User.appears_in_rankings,
        Artist.id.label("artist_id"),
        Artist.name.label("artist_name"),
        _own_score.points.label("fan_points"),
        select(func.count() + 1).select_from(_higher_scores).scalar_subquery().label("rank"),
    )
    .select_from(User)
    .outerjoin(EventArtist, and_(EventArtist.event_id == _event_id, EventArtist.position == 0))
    .outerjoin(Artist, Artist.id == EventArtist.artist_id)
    .outerjoin(_own_score, and_(_own_score.user_id == User.id, _own_score.artist_id == Artist.id))
    .where(User.id == _user_id)
)


async def get_conflicts(
    db_session: AsyncSession,
    user_id: UUID,
    event_id: UUID,
    position: Position,
    captured_at: datetime,
) -> Row[Any]:
    [conflicts] = await fetch_rows(
        db_session,
        _SELECT_CONFLICTS,
        {
            "user_id": user_id,
            "event_id": event_id,
            "captured_at": captured_at,
            **position._asdict(),
        },
    )
    return conflicts


async def get_standing(db_session: AsyncSession, user_id: UUID, event_id: UUID) -> Row[Any]:
    """Return the member's totals, and their score and rank for the event's headliner."""
    [standing] = await fetch_rows(
        db_session, _SELECT_STANDING, {"user_id": user_id, "event_id": event_id}
    )
    return standing
