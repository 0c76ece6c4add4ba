from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter, insert_rows
from houselights.core.geo import Position, calculate_distance_m
from houselights.core.text import normalize_name
from houselights.events.models import Event, Venue

# Sources place one venue at its door or its centre; a namesake is farther away than this.
SAME_VENUE_DISTANCE_M = 250


@dataclass(frozen=True)
class VenueDraft:
    name: str
    city: str
    region: str | None
    country: str
    lat: float | None
    lng: float | None
    time_zone: str
    musicbrainz_id: UUID | None = None


def build_venue_values(draft: VenueDraft) -> dict[str, Any]:
    return {
        **asdict(draft),
        "search_name": normalize_name(draft.name),
        "city_search_name": normalize_name(draft.city),
    }


async def create_venues(db_session: AsyncSession, drafts: Sequence[VenueDraft]) -> list[UUID]:
    """Insert venues, which stay non-public until they have a published event."""
    values = [{**build_venue_values(draft), "id": uuid4()} for draft in drafts]
    await insert_rows(db_session, Venue, values)
    return [row["id"] for row in values]


async def create_venue(db_session: AsyncSession, draft: VenueDraft) -> UUID:
    [venue_id] = await create_venues(db_session, [draft])
    return venue_id


def is_same_position(first: Venue | VenueDraft, second: VenueDraft) -> bool:
    if first.lat is None or first.lng is None or second.lat is None or second.lng is None:
        return False
    distance_m = calculate_distance_m(
        Position(first.lat, first.lng), Position(second.lat, second.lng)
    )
    return distance_m <= SAME_VENUE_DISTANCE_M


async def find_or_create_public_venues(
    db_session: AsyncSession, drafts: Sequence[VenueDraft]
) -> dict[VenueDraft, UUID]:
    """Match each draft to a public venue by normalised name and position, or create its venue."""
    search_names = {draft: normalize_name(draft.name) for draft in drafts}
    venues = await db_session.scalars(
        select(Venue)
        .where(build_any_filter(Venue.search_name, set(search_names.values())))
        .order_by(Venue.id)
    )
    venues_by_search_name = defaultdict(list)
    for venue in venues:
        # As a SQL condition, this lets PostgreSQL choose the far slower partial trigram index.
        if venue.is_public:
            venues_by_search_name[venue.search_name].append(venue)

    venue_ids = {}
    for draft, search_name in search_names.items():
        namesakes = venues_by_search_name[search_name]
        match = next((venue for venue in namesakes if is_same_position(venue, draft)), None)
        if match is None:
            match = Venue(id=uuid4(), **build_venue_values(draft))
            db_session.add(match)
            namesakes.append(match)
        venue_ids[draft] = match.id
    await db_session.flush()
    return venue_ids


async def update_venue(
    db_session: AsyncSession, venue_id: UUID, draft: VenueDraft, *, is_moderator_edit: bool = False
) -> None:
    """Replace every field except the MusicBrainz ID. The venue's events keep their schedules."""
    values = build_venue_values(draft)
    del values["musicbrainz_id"]
    if is_moderator_edit:
        values["is_moderator_edited"] = True
    await db_session.execute(update(Venue).where(Venue.id == venue_id).values(values))


async def delete_unused_venues(db_session: AsyncSession, venue_ids: Iterable[UUID | None]) -> None:
    """Delete those of `venue_ids` that are not public and have no event."""
    has_event = exists().where(Event.venue_id == Venue.id)
    await db_session.execute(
        delete(Venue).where(build_any_filter(Venue.id, venue_ids), ~Venue.is_public, ~has_event)
    )
