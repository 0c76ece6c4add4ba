"""The venues of private events."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.locations import Location
from houselights.core.bulk import build_any_filter
from houselights.core.text import normalize_name
from houselights.events.models import Event, EventStatus, Venue
from houselights.events.venue_service import VenueDraft, create_venues

VenueKey = tuple[str, str, str | None, str]


class VenueInput(NamedTuple):
    name: str
    location: Location

    @property
    def is_empty(self) -> bool:
        return not (
            self.name or self.location.city or self.location.region or self.location.country
        )

    def build_key(self) -> VenueKey:
        city_search_name = normalize_name(self.location.city)
        return (
            normalize_name(self.name),
            city_search_name,
            self.location.region,
            self.location.country,
        )

    def build_draft(self) -> VenueDraft:
        # Without a position the event has no geofence, so it can never yield a check-in.
        return VenueDraft(
            name=self.name,
            city=self.location.city,
            region=self.location.region,
            country=self.location.country,
            lat=None,
            lng=None,
            time_zone=self.location.time_zone,
        )


async def find_or_create_venues(
    db_session: AsyncSession, user_id: UUID, inputs: Collection[VenueInput]
) -> dict[VenueInput, UUID]:
    """Return a public venue, one of the member's own or a new one for each non-empty input."""
    keys = {venue: venue.build_key() for venue in dict.fromkeys(inputs) if not venue.is_empty}
    ids_by_key = await _find_public_venues(db_session, list(keys))
    ids_by_key |= await _find_own_venues(db_session, user_id, {key[0] for key in keys.values()})

    new_drafts: dict[VenueKey, VenueDraft] = {}
    for venue, key in keys.items():
        if key not in ids_by_key:
            new_drafts.setdefault(key, venue.build_draft())
    new_ids = await create_venues(db_session, list(new_drafts.values()))
    ids_by_key.update(zip(new_drafts, new_ids, strict=True))
    return {venue: ids_by_key[key] for venue, key in keys.items()}


async def _find_public_venues(
    db_session: AsyncSession, inputs: Collection[VenueInput]
) -> dict[VenueKey, UUID]:
    venues = await db_session.scalars(
        select(Venue).where(
            Venue.is_public,
            build_any_filter(Venue.search_name, {normalize_name(venue.name) for venue in inputs}),
        )
    )
    venues_by_name = defaultdict(list)
    for venue in venues:
        venues_by_name[venue.search_name].append(venue)

    ids_by_key = {}
    for venue_input in inputs:
        key = venue_input.build_key()
        candidates = [
            venue
            for venue in venues_by_name[key[0]]
            if venue_input.location.is_near(venue.lat, venue.lng)
        ]
        if len(candidates) == 1:
            ids_by_key[key] = candidates[0].id
    return ids_by_key


async def _find_own_venues(
    db_session: AsyncSession, user_id: UUID, search_names: set[str]
) -> dict[VenueKey, UUID]:
    venue_ids = select(Event.venue_id).filter_by(created_by=user_id, status=EventStatus.PRIVATE)
    venues = await db_session.scalars(
        select(Venue).where(
            Venue.id.in_(venue_ids),
            Venue.lat.is_(None),
            build_any_filter(Venue.search_name, search_names),
        )
    )
    return {
        (venue.search_name, venue.city_search_name, venue.region, venue.country): venue.id
        for venue in venues
    }
