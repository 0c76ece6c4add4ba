import asyncio
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from dev.seed import media_files
from dev.seed.archive import DemoEvent
from dev.seed.catalog import ARTIST_NAMES, VENUES
from dev.seed.checkins import Attendees
from dev.seed.planner import RECENT_DAY_COUNT
from houselights.context import AppContext
from houselights.events.models import EventType
from houselights.media.import_schemas import UploadFields
from houselights.media.schemas import MediaUpdate
from houselights.media.service import update_items
from houselights.media.upload_service import import_media_file

UPLOAD_CONCURRENCY = 4
CAPTURE_INTERVAL = timedelta(minutes=3)
LIVE_ITEM_COUNT = 16
VIDEO_INDEX = 1
UNMATCHED_ITEM_COUNT = 3
# The veteran has several photos of the latest shows, and one or two of every third earlier show.
VETERAN_RECENT_EVENT_COUNT = 8


@dataclass(frozen=True)
class MediaPlan:
    """Without an event, the item has no position and stays Unmatched."""

    user_id: UUID
    event: DemoEvent | None
    image_path: Path
    taken_at: datetime
    is_shared: bool
    is_video: bool = False


def plan_item(
    user_id: UUID, event: DemoEvent, index: int, *, is_shared: bool, is_video: bool = False
) -> MediaPlan:
    """Each headliner has a palette, and each event starts at another of its images."""
    starts_at = event.plan.schedule.starts_at
    palette_index = ARTIST_NAMES.index(event.plan.artist_names[0])
    if index % 3 == 2:
        palette_index += index
    image_path = media_files.get_image_path(palette_index, starts_at.toordinal() + index)
    taken_at = starts_at + CAPTURE_INTERVAL * (index + 1)
    return MediaPlan(user_id, event, image_path, taken_at, is_shared, is_video)


def plan_fan_media(attendees: Attendees, veteran_id: UUID, now: datetime) -> Iterator[MediaPlan]:
    for event, user_ids in attendees.items():
        fan_ids = [user_id for user_id in user_ids if user_id != veteran_id]
        schedule = event.plan.schedule
        is_live = schedule.ends_at > now
        if is_live:
            item_count = LIVE_ITEM_COUNT
        elif now - schedule.starts_at <= timedelta(days=RECENT_DAY_COUNT):
            item_count = 1 + len(fan_ids) // 5
        else:
            item_count = int(event.plan.type is EventType.FESTIVAL)
        for index in range(item_count if fan_ids else 0):
            is_video = is_live and index == VIDEO_INDEX
            yield plan_item(fan_ids[index // 2], event, index, is_shared=True, is_video=is_video)


def plan_veteran_media(attendees: Attendees, user_id: UUID, now: datetime) -> Iterator[MediaPlan]:
    events = [event for event in reversed(attendees) if user_id in attendees[event]]
    for event_index, event in enumerate(events):
        starts_at = event.plan.schedule.starts_at
        is_anniversary = (starts_at.month, starts_at.day) == (now.month, now.day)
        if event_index < VETERAN_RECENT_EVENT_COUNT or is_anniversary:
            item_count = 4
        else:
            item_count = 0 if event_index % 3 else 1 + event_index % 2
        for index in range(item_count):
            is_video = event_index == 0 and index == 3
            is_shared = index == 0 and event_index % 2 == 0
            yield plan_item(user_id, event, index, is_shared=is_shared, is_video=is_video)
    for index in range(UNMATCHED_ITEM_COUNT):
        image_path = media_files.get_image_path(2 + index * 2, index)
        yield MediaPlan(user_id, None, image_path, now - timedelta(days=45 + index), False)


async def upload_item(context: AppContext, plan: MediaPlan, seed: int) -> UUID:
    fields = UploadFields(taken_at=plan.taken_at)
    if plan.event is not None:
        venue = VENUES[plan.event.plan.venue_name]
        fields = UploadFields(taken_at=plan.taken_at, lat=venue.lat, lng=venue.lng)
    with TemporaryDirectory() as directory:
        path = Path(directory, "upload")
        if plan.is_video:
            await asyncio.to_thread(media_files.write_video, plan.image_path, path)
        else:
            await asyncio.to_thread(media_files.write_photo, plan.image_path, seed, path)
        result = await import_media_file(context, plan.user_id, path, fields)
    return result.item.id


async def create_media(context: AppContext, plans: Sequence[MediaPlan]) -> dict[UUID, MediaPlan]:
    """Upload the items, which the server matches by time and position, then share some."""
    semaphore = asyncio.Semaphore(UPLOAD_CONCURRENCY)

    async def upload_when_free(plan: MediaPlan, seed: int) -> UUID:
        async with semaphore:
            return await upload_item(context, plan, seed)

    media_ids = await asyncio.gather(*map(upload_when_free, plans, range(len(plans))))
    plans_by_media_id = dict(zip(media_ids, plans, strict=True))
    changes = MediaUpdate(visibility="public")
    async with context.database.transaction() as db_session:
        for media_id, plan in plans_by_media_id.items():
            if plan.is_shared:
                await update_items(db_session, plan.user_id, [media_id], changes, plan.taken_at)
    return plans_by_media_id
