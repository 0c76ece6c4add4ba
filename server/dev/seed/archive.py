"""Stores the planned events and the members."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed import catalog
from dev.seed.logins import TEST_LOGINS, TEST_PASSWORD, VETERAN_LOGIN
from dev.seed.planner import Audience, EventPlan
from houselights.accounts.passwords import hash_password
from houselights.accounts.service import create_user
from houselights.events.artist_service import find_or_create_artists
from houselights.events.models import Event, EventStatus, EventType, Venue
from houselights.events.queries import build_upcoming_filter
from houselights.events.schedule import Schedule
from houselights.events.service import EventDraft, create_events
from houselights.events.venue_service import find_or_create_public_venues

LIVE_ARTIST_NAMES = ("Velvet Static", "Juno Park", "Glass Harbour")
LIVE_EVENT_DURATION = timedelta(hours=6)
MEMBERSHIP_AGE = timedelta(days=400)


@dataclass(frozen=True)
class DemoEvent:
    id: UUID
    plan: EventPlan


@dataclass(frozen=True)
class DemoMembers:
    fan_ids: list[UUID]
    veteran_id: UUID


async def create_planned_events(
    db_session: AsyncSession,
    plans: Sequence[EventPlan],
    now: datetime,
    status: EventStatus = EventStatus.PUBLISHED,
    created_by: UUID | None = None,
) -> list[DemoEvent]:
    artist_names = [name for plan in plans for name in plan.artist_names]
    artist_ids = await find_or_create_artists(db_session, artist_names)
    venues = [catalog.VENUES[plan.venue_name] for plan in plans]
    venue_ids = await find_or_create_public_venues(db_session, venues)
    drafts = [
        EventDraft(
            title=plan.title,
            type=plan.type,
            schedule=plan.schedule,
            venue_id=venue_ids[venue],
            artist_ids=[artist_ids[name] for name in plan.artist_names],
        )
        for plan, venue in zip(plans, venues, strict=True)
    ]
    event_ids = await create_events(
        db_session, drafts, status=status, now=now, created_by=created_by
    )
    return [DemoEvent(event_id, plan) for event_id, plan in zip(event_ids, plans, strict=True)]


async def has_live_event(db_session: AsyncSession, now: datetime) -> bool:
    event_id = await db_session.scalar(
        select(Event.id)
        .join(Venue)
        .where(Venue.name == catalog.LIVE_VENUE_NAME, Event.status == EventStatus.PUBLISHED)
        .where(build_upcoming_filter(now), Event.starts_at <= now)
    )
    return event_id is not None


async def create_live_event(db_session: AsyncSession, now: datetime) -> DemoEvent:
    starts_at = now.replace(minute=0, second=0, microsecond=0) - timedelta(hours=1)
    time_zone = catalog.VENUES[catalog.LIVE_VENUE_NAME].time_zone
    plan = EventPlan(
        title=LIVE_ARTIST_NAMES[0],
        type=EventType.CONCERT,
        artist_names=LIVE_ARTIST_NAMES,
        venue_name=catalog.LIVE_VENUE_NAME,
        schedule=Schedule(starts_at, starts_at + LIVE_EVENT_DURATION, time_zone),
        audience=Audience.FANS,
    )
    [event] = await create_planned_events(db_session, [plan], now)
    return event


async def create_members(db_session: AsyncSession, now: datetime) -> DemoMembers:
    created_at = now - MEMBERSHIP_AGE
    fan_ids = []
    for index, name in enumerate(catalog.MEMBER_NAMES):
        fan = await create_user(
            db_session, f"fan{index}@example.com", created_at, display_name=name
        )
        fan_ids.append(fan.id)

    password_hash = await hash_password(TEST_PASSWORD)
    users = {}
    for login in TEST_LOGINS:
        users[login] = await create_user(
            db_session, login.email, created_at, display_name=login.display_name, role=login.role
        )
        users[login].password_hash = password_hash

    veteran = users[VETERAN_LOGIN]
    home = catalog.VENUES[catalog.LIVE_VENUE_NAME]
    veteran.home_city, veteran.home_lat, veteran.home_lng = home.city, home.lat, home.lng
    return DemoMembers(fan_ids, veteran.id)
