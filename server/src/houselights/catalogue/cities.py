"""The cities of a member's events. Venues name one city in several ways: Köln, Cologne."""

from dataclasses import dataclass, field
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import select_attended_events
from houselights.catalogue.schemas import CatalogueCity
from houselights.cities.countries import get_country_name
from houselights.cities.service import CITY_RADIUS_M, find_cities_by_name
from houselights.cities.table import City
from houselights.core.geo import Position, calculate_distance_m
from houselights.core.text import normalize_name
from houselights.events.models import Event, Venue


@dataclass
class CityGroup:
    city: CatalogueCity
    venue_ids: list[UUID] = field(default_factory=list)


async def list_cities(
    db_session: AsyncSession, user_id: UUID, query: str = ""
) -> list[CatalogueCity]:
    """Return the cities whose name, region or country contains `query`, by count."""
    groups = await group_venues_by_city(db_session, user_id)
    search_text = normalize_name(query)
    cities = (
        group.city for group in groups.values() if search_text in _build_search_text(group.city)
    )
    return sorted(cities, key=lambda city: (-city.event_count, city.name))


async def group_venues_by_city(db_session: AsyncSession, user_id: UUID) -> dict[str, CityGroup]:
    attended = select_attended_events(user_id)
    event_count = func.count().label("event_count")
    venues = await db_session.execute(
        select(Venue.id, Venue.city, Venue.region, Venue.country, Venue.lat, Venue.lng, event_count)
        .join_from(attended, Event, Event.id == attended.c.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(Venue.city != "")
        .group_by(Venue.id)
        .add_columns(Venue.city_search_name)
        # The most visited venue supplies the spelling of the city's name.
        .order_by(event_count.desc(), Venue.id)
    )
    namesakes_by_name: dict[str, list[City]] = {}
    groups: dict[str, CityGroup] = {}
    for venue in venues:
        if venue.city not in namesakes_by_name:
            namesakes_by_name[venue.city] = find_cities_by_name(venue.city)
        city = _build_city(venue, _choose_city(venue, namesakes_by_name[venue.city]))
        group = groups.setdefault(city.id, CityGroup(city))
        group.city.event_count += venue.event_count
        group.venue_ids.append(venue.id)
    return groups


def _build_search_text(city: CatalogueCity) -> str:
    return normalize_name(f"{city.name} {city.region or ''} {city.country_name or ''}")


def _choose_city(venue: Row[Any], namesakes: list[City]) -> City | None:
    for city in namesakes:
        if venue.lat is None:
            is_match = (city.country, city.region) == (venue.country, venue.region)
        else:
            position = Position(venue.lat, venue.lng)
            is_match = calculate_distance_m(city.position, position) <= CITY_RADIUS_M
        if is_match:
            return city
    return None


def _build_city(venue: Row[Any], city: City | None) -> CatalogueCity:
    # The ID goes into URLs, so it must not spell out a location that the member typed.
    location_key = f"{venue.city_search_name},{venue.region},{venue.country}"
    return CatalogueCity(
        id=str(city.id if city else uuid5(NAMESPACE_URL, location_key)),
        name=venue.city,
        region=city.region if city else venue.region,
        country_name=get_country_name(venue.country) if venue.country else None,
        lat=city.lat if city else venue.lat,
        lng=city.lng if city else venue.lng,
        event_count=0,
    )
