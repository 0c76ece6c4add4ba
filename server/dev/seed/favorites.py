from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.archive import DemoEvent, DemoMembers
from dev.seed.catalog import ARTIST_NAMES
from dev.seed.planner import get_popularity
from houselights.events.artist_service import find_or_create_artists
from houselights.events.models import EventStatus
from houselights.events.queries import MemberViewer
from houselights.events.service import lock_events, set_event_status
from houselights.favorites.service import follow_artist, save_event

FOLLOWS_PER_FAN = 2
VETERAN_ARTIST_NAMES = (*ARTIST_NAMES[:5], "Kōri Sato", "夜光列車", "Moth & Lantern")
VETERAN_SAVED_EVENT_COUNT = 6


async def create_favorites(
    db_session: AsyncSession, events: Sequence[DemoEvent], members: DemoMembers, now: datetime
) -> None:
    random = Random(2)
    artist_ids = await find_or_create_artists(db_session, ARTIST_NAMES)
    weights = [get_popularity(name) for name in ARTIST_NAMES]
    for fan_id in members.fan_ids:
        for name in random.choices(ARTIST_NAMES, weights, k=FOLLOWS_PER_FAN):
            followed_at = now - timedelta(days=random.uniform(0, 20))
            await follow_artist(db_session, MemberViewer(fan_id), artist_ids[name], followed_at)

    veteran = MemberViewer(members.veteran_id)
    for name in VETERAN_ARTIST_NAMES:
        await follow_artist(db_session, veteran, artist_ids[name], now - timedelta(days=200))
    saved_events = [
        event
        for event in events
        if event.plan.schedule.starts_at > now
        and event.plan.artist_names[0] in VETERAN_ARTIST_NAMES
    ][:VETERAN_SAVED_EVENT_COUNT]
    for event in saved_events:
        await save_event(db_session, veteran, event.id, now)

    [cancelled_event] = (await lock_events(db_session, [saved_events[-1].id])).values()
    await set_event_status(db_session, cancelled_event, EventStatus.CANCELLED)
