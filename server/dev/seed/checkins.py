from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.archive import DemoEvent, DemoMembers
from dev.seed.catalog import VENUES
from dev.seed.planner import RECENT_DAY_COUNT, Audience, get_popularity
from houselights.accounts.models import Role
from houselights.accounts.sessions import AuthenticatedUser
from houselights.checkins.schemas import CheckInRequest
from houselights.checkins.service import create_location_checkin, create_media_checkin

LIVE_FAN_COUNT = 42
# Long enough to fly between any two demo cities.
MIN_TIME_BETWEEN_EVENTS = timedelta(hours=20)

Attendees = dict[DemoEvent, list[UUID]]


def get_fan_count(event: DemoEvent, now: datetime) -> int:
    if event.plan.schedule.ends_at > now:
        return LIVE_FAN_COUNT
    is_recent = now - event.plan.schedule.starts_at <= timedelta(days=RECENT_DAY_COUNT)
    return 1 + round(get_popularity(event.plan.artist_names[0]) * (30 if is_recent else 3))


def rank_fans(fan_ids: Sequence[UUID], artist_name: str, random: Random) -> list[UUID]:
    """Order the fans by a loyalty that is fixed per artist, so that regulars top the rankings."""
    artist_random = Random(artist_name)
    scores = {
        fan_id: artist_random.random() + random.random() * 0.7 - index / len(fan_ids) / 2
        for index, fan_id in enumerate(fan_ids)
    }
    return sorted(fan_ids, key=scores.__getitem__, reverse=True)


def plan_attendees(events: Sequence[DemoEvent], members: DemoMembers, now: datetime) -> Attendees:
    """`events` must be in date order."""
    random = Random(3)
    available_from: dict[UUID, datetime] = {}
    attendees = {}
    for event in events:
        plan, starts_at = event.plan, event.plan.schedule.starts_at
        if plan.audience is Audience.NOBODY or starts_at > now:
            continue
        user_ids = rank_fans(members.fan_ids, plan.artist_names[0], random)
        user_ids = user_ids[: get_fan_count(event, now)]
        if plan.audience is Audience.FANS_AND_VETERAN:
            user_ids.append(members.veteran_id)
        attendees[event] = [
            user_id for user_id in user_ids if available_from.get(user_id, starts_at) <= starts_at
        ]
        available_from.update(dict.fromkeys(attendees[event], starts_at + MIN_TIME_BETWEEN_EVENTS))
    return attendees


async def create_checkins(db_session: AsyncSession, attendees: Attendees, veteran_id: UUID) -> None:
    """Fans get media check-ins, which take fewer statements than the veteran's location ones."""
    veteran = AuthenticatedUser(veteran_id, Role.MEMBER, session_id=uuid4())
    for event, user_ids in attendees.items():
        venue = VENUES[event.plan.venue_name]
        starts_at = event.plan.schedule.starts_at
        for user_id in user_ids:
            if user_id == veteran_id:
                request = CheckInRequest(lat=venue.lat, lng=venue.lng, captured_at=starts_at)
                await create_location_checkin(db_session, veteran, event.id, request, starts_at)
            else:
                await create_media_checkin(
                    db_session,
                    user_id,
                    event.id,
                    attended_at=starts_at,
                    distance_m=0,
                    now=starts_at,
                )
