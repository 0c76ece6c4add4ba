"""Look-ups in the bundled city table by name and by position."""

import math
from itertools import takewhile
from operator import attrgetter

from houselights.cities.countries import find_country_code, find_region_name, get_country_name
from houselights.cities.table import City, CityName, iterate_names, list_cities_in_box
from houselights.core.geo import Position, calculate_bounding_box, calculate_distance_m
from houselights.core.text import normalize_name
from houselights.core.time_zones import find_time_zone

# From this population, a city's own name outranks another city's alternate name: "Augusta" is
# not London, while "Cologne" is Köln before the village in Italy.
MIN_PROMINENT_POPULATION = 20_000
URBAN_POPULATION_PER_KM2 = 5_000
# Positions within this distance of a city's centre are in its metropolitan area.
CITY_RADIUS_M = 50_000


def search_cities(query: str, limit: int) -> list[City]:
    """Return the cities whose name starts as typed, best first.

    A region or country narrows the result, with or without a comma: `Portland, ME`.
    """
    return _match_query(query, is_prefix=True)[:limit]


def find_cities_by_name(query: str) -> list[City]:
    """Return the exact matches of `city[, region][, country]`, best first."""
    return _match_query(query, is_prefix=False)


def resolve_city(query: str) -> City | None:
    """Return the most likely city for `city[, region][, country]`."""
    return next(iter(find_cities_by_name(query)), None)


def find_primary_name(search_name: str) -> str | None:
    """Return the table's name for the likeliest city with this normalised name or alias."""
    cities = _rank_cities(search_name, is_prefix=False)
    return cities[0].name if cities else None


def find_nearest_city(position: Position) -> City:
    """Return the city that a position belongs to.

    A point in a metropolis is often nearer to a borough's centre than to the city's, so the
    largest city of the same region whose estimated area covers the point is preferred.
    """
    distances = _measure_nearby_cities(position)
    time_zone = find_time_zone(position)
    # Near a border, the time zone tells which side the position is on.
    local_cities = [city for city in distances if city.time_zone == time_zone] or list(distances)
    nearest = min(local_cities, key=distances.__getitem__)
    covering_cities = [
        city
        for city in local_cities
        if (city.country, city.region) == (nearest.country, nearest.region)
        and distances[city] <= _estimate_radius_m(city)
    ]
    return max(covering_cities, key=attrgetter("population"), default=nearest)


def _match_query(query: str, *, is_prefix: bool) -> list[City]:
    name, *qualifiers = (normalize_name(part) for part in query.split(","))
    qualifiers = [qualifier for qualifier in qualifiers if qualifier]
    words = name.split()
    for word_count in range(len(words), 0, -1):
        trailing_words = [" ".join(words[word_count:])] if word_count < len(words) else []
        # A name is incomplete only if nothing was typed after it.
        is_name_prefix = is_prefix and not trailing_words
        cities = [
            city
            for city in _rank_cities(" ".join(words[:word_count]), is_prefix=is_name_prefix)
            if all(_is_in_area(city, area, is_prefix) for area in trailing_words + qualifiers)
        ]
        if cities:
            return cities
    return []


def _rank_cities(search_name: str, *, is_prefix: bool) -> list[City]:
    def get_sort_key(name: CityName) -> tuple[int, int]:
        population = name.city.population
        is_exact = name.search_name == search_name
        if is_exact and name.is_primary and population >= MIN_PROMINENT_POPULATION:
            return 0, -population
        return (1 if is_exact or name.is_primary else 2), -population

    names = takewhile(
        lambda name: _is_name_match(name.search_name, search_name, is_prefix),
        iterate_names(search_name),
    )
    return list(dict.fromkeys(name.city for name in sorted(names, key=get_sort_key)))


def _is_in_area(city: City, area: str, is_prefix: bool) -> bool:
    """Return whether the normalised `area` is the name or code of the city's region or country."""
    if find_country_code(area) == city.country:
        return True
    region = normalize_name(city.region or "")
    abbreviated_region = find_region_name(city.country, area)
    if abbreviated_region is not None and normalize_name(abbreviated_region) == region:
        return True
    country = normalize_name(get_country_name(city.country))
    return _is_name_match(region, area, is_prefix) or _is_name_match(country, area, is_prefix)


def _is_name_match(name: str, typed_name: str, is_prefix: bool) -> bool:
    return name.startswith(typed_name) if is_prefix else name == typed_name


def _measure_nearby_cities(position: Position) -> dict[City, float]:
    """Return distances in metres, within the smallest doubled radius that holds a city."""
    radius_m = CITY_RADIUS_M
    while True:
        box = calculate_bounding_box(position, radius_m)
        distances = {
            city: distance_m
            for city in list_cities_in_box(box)
            if (distance_m := calculate_distance_m(position, city.position)) <= radius_m
        }
        if distances:
            return distances
        radius_m *= 2


def _estimate_radius_m(city: City) -> float:
    return 1_000 * math.sqrt(city.population / URBAN_POPULATION_PER_KM2 / math.pi)
