"""Work for the moderator: proposals, a pair of duplicate events and reported photos."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import true
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.archive import DemoEvent, DemoMembers, create_planned_events
from dev.seed.catalog import HOME_VENUE_NAMES, VENUES
from dev.seed.media import MediaPlan
from dev.seed.planner import EventPlan
from houselights.events.models import EventStatus, EventType
from houselights.events.queries import MemberViewer
from houselights.events.schedule import build_schedule
from houselights.moderation.duplicates import suggest_duplicates
from houselights.moderation.report_service import create_report

# The first photo has enough reports to be hidden.
REPORT_REASONS_BY_PHOTO = (
    ("Not from this show", "Not from this show", "Spam or advertising"),
    ("Shows someone without their consent",),
)


async def create_proposals(db_session: AsyncSession, members: DemoMembers, now: datetime) -> None:
    proposals = (
        (members.veteran_id, ("Lumen Drift", "Wren Okafor"), "Funkhaus", 24),
        (members.fan_ids[0], ("Ferris Wheel Orchestra",), "Melkweg", 31),
    )
    for user_id, artist_names, venue_name, day_offset in proposals:
        day = now.date() + timedelta(days=day_offset)
        time_zone = VENUES[venue_name].time_zone
        schedule = build_schedule(EventType.CONCERT, time_zone, day, time(20), day, time(23))
        plan = EventPlan(artist_names[0], EventType.CONCERT, artist_names, venue_name, schedule)
        await create_planned_events(db_session, [plan], now, EventStatus.PENDING, user_id)


async def create_duplicate_event(
    db_session: AsyncSession, events: Sequence[DemoEvent], now: datetime
) -> None:
    """Copy the last planned concert at home, with another title and start."""
    plan = max(
        (event.plan for event in events if event.plan.venue_name in HOME_VENUE_NAMES),
        key=lambda plan: plan.schedule.starts_at,
    )
    schedule = replace(plan.schedule, starts_at=plan.schedule.starts_at + timedelta(minutes=30))
    copy = replace(plan, title=f"{plan.artist_names[0]} live in Berlin", schedule=schedule)
    await create_planned_events(db_session, [copy], now)
    await suggest_duplicates(db_session, true(), now)


async def create_reports(
    db_session: AsyncSession, media: Mapping[UUID, MediaPlan], members: DemoMembers, now: datetime
) -> None:
    fan_media_ids = [key for key, plan in media.items() if plan.user_id != members.veteran_id]
    for media_id, reasons in zip(reversed(fan_media_ids), REPORT_REASONS_BY_PHOTO, strict=False):
        reporter_ids = [fan_id for fan_id in members.fan_ids if fan_id != media[media_id].user_id]
        for reporter_id, reason in zip(reporter_ids, reasons, strict=False):
            await create_report(db_session, MemberViewer(reporter_id), media_id, reason, now)
