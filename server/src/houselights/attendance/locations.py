"""Resolution of a location that a member typed."""

from dataclasses import dataclass
from functools import lru_cache

from houselights.cities.countries import find_country_code, get_country_name
from houselights.cities.service import CITY_RADIUS_M, resolve_city
from houselights.core.geo import Position, calculate_distance_m
from houselights.core.text import normalize_name

DEFAULT_TIME_ZONE = "UTC"
LOCATION_CACHE_SIZE = 4_096
MAX_CITY_WORD_COUNT = 12


@dataclass(frozen=True, slots=True)
class Location:
    city: str = ""
    region: str | None = None
    country: str = ""
    """An ISO 3166-1 alpha-2 code, or ""."""
    time_zone: str = DEFAULT_TIME_ZONE
    position: Position | None = None
    """The centre of the city, if the city table has it."""

    def is_near(self, lat: float | None, lng: float | None) -> bool:
        """Return whether both positions are known and within one metropolitan area."""
        if self.position is None or lat is None or lng is None:
            return False
        return calculate_distance_m(self.position, Position(lat, lng)) <= CITY_RADIUS_M


@lru_cache(maxsize=LOCATION_CACHE_SIZE)
def resolve_location(city_text: str, region_text: str = "", country_text: str = "") -> Location:
    """Complete a location from the city table, and keep the member's spelling of the city.

    `city_text` can hold the region and country too: `Portland, Maine, United States`.
    """
    city_name, *qualifiers = (part.strip() for part in city_text.split(","))
    qualifiers = [text for text in (*qualifiers, region_text, country_text) if text]
    country = find_country_code(qualifiers[-1]) if qualifiers else None

    city = None
    if 0 < len(city_name.split()) <= MAX_CITY_WORD_COUNT:
        city = resolve_city(", ".join([city_name, *qualifiers]))
    if city is not None:
        is_primary_name = normalize_name(city_name) == normalize_name(city.name)
        name = city.name if is_primary_name and city_name.isascii() else city_name
        return Location(name, city.region, city.country, city.time_zone, city.position)

    # "Smalltown, CA" is as likely Californian as Canadian, so a bare code is kept as the region.
    is_country_certain = bool(country_text) or len(qualifiers) > 1 or len("".join(qualifiers)) > 2
    if country is None or not is_country_certain:
        return Location(city_name, ", ".join(qualifiers) or None)
    return Location(city_name, ", ".join(qualifiers[:-1]) or None, country)


def format_location(city: str, region: str | None, country: str) -> str:
    """Return the text that `resolve_location` reads back."""
    qualifiers = (region if region != city else None, country and get_country_name(country))
    return ", ".join([city, *filter(None, qualifiers)])
