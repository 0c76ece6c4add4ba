from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter, insert_rows
from houselights.core.text import normalize_name
from houselights.events.models import Event, Venue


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
