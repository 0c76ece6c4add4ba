"""Demo data for the dev server, created through the real services and dated relative to now."""

from dev.seed import archive, checkins, media, moderation
from dev.seed.favorites import create_favorites
from dev.seed.logins import VETERAN_LOGIN
from dev.seed.planner import plan_events
from houselights.accounts.service import find_user_by_email
from houselights.context import AppContext
from houselights.discovery.trend_service import refresh_trend_scores
from houselights.leaderboards.service import refresh_artist_ranking
from houselights.scoring.service import refresh_event_counts


async def seed_database(context: AppContext) -> None:
    """Create the demo data unless the database already has it."""
    now = context.adapters.clock.now()
    async with context.database.transaction() as db_session:
        if await find_user_by_email(db_session, VETERAN_LOGIN.email):
            return
        members = await archive.create_members(db_session, now)
        events = await archive.create_planned_events(db_session, plan_events(now.date()), now)
        events.append(await archive.create_live_event(db_session, now))
        await create_favorites(db_session, events, members, now)
        attendees = checkins.plan_attendees(events, members, now)
        await checkins.create_checkins(db_session, attendees, members.veteran_id)

    media_plans = [
        *media.plan_fan_media(attendees, members.veteran_id, now),
        *media.plan_veteran_media(attendees, members.veteran_id, now),
    ]
    media_by_id = await media.create_media(context, media_plans)

    async with context.database.transaction() as db_session:
        await moderation.create_proposals(db_session, members, now)
        await moderation.create_duplicate_event(db_session, events, now)
        await moderation.create_reports(db_session, media_by_id, members, now)
        while await refresh_event_counts(db_session):
            pass
        await refresh_artist_ranking(db_session, now)
        await refresh_trend_scores(db_session, now)


async def ensure_live_event(context: AppContext) -> None:
    """Add a live concert at the preview's default position if there is none."""
    now = context.adapters.clock.now()
    async with context.database.transaction() as db_session:
        if not await archive.has_live_event(db_session, now):
            await archive.create_live_event(db_session, now)
