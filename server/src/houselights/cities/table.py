"""The bundled GeoNames table, which `dev/build_city_table.py` writes.

Both files are sorted, so a look-up is a binary search that parses only the lines it reads.
"""

import gzip
from bisect import bisect_left
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import NamedTuple

from houselights.core.geo import BoundingBox, Position

DATA_DIRECTORY = Path(__file__).parent / "data"
CITIES_PATH = DATA_DIRECTORY / "cities.tsv.gz"
CITY_NAMES_PATH = DATA_DIRECTORY / "city_names.tsv.gz"


class City(NamedTuple):
    id: int
    name: str
    region: str | None
    country: str
    lat: float
    lng: float
    population: int
    time_zone: str

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class CityName(NamedTuple):
    search_name: str
    city: City
    is_primary: bool


def list_cities_in_box(box: BoundingBox) -> list[City]:
    lines = _load_lines(CITIES_PATH)
    first_index, last_index = (
        bisect_left(lines, lat, key=lambda line: _parse_city(line).lat)
        for lat in (box.min_lat, box.max_lat)
    )
    cities = map(_parse_city, lines[first_index:last_index])
    if box.min_lng <= box.max_lng:
        return [city for city in cities if box.min_lng <= city.lng <= box.max_lng]
    return [city for city in cities if not box.max_lng < city.lng < box.min_lng]


def iterate_names(first_search_name: str) -> Iterator[CityName]:
    """Yield the normalised names in alphabetical order, starting at `first_search_name`."""
    lines = _load_lines(CITY_NAMES_PATH)
    city_lines = _load_lines(CITIES_PATH)
    for index in range(bisect_left(lines, first_search_name), len(lines)):
        search_name, city_index, is_primary = lines[index].split("\t")
        yield CityName(search_name, _parse_city(city_lines[int(city_index)]), is_primary == "1")


@cache
def _parse_city(line: str) -> City:
    city_id, name, region, country, lat, lng, population, zone = line.split("\t")
    return City(
        int(city_id), name, region or None, country, float(lat), float(lng), int(population), zone
    )


@cache
def _load_lines(path: Path) -> list[str]:
    return gzip.decompress(path.read_bytes()).decode().splitlines()
