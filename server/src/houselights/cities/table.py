"""The bundled GeoNames table, which `dev/build_city_table.py` writes. Each file loads once."""

import csv
import gzip
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import NamedTuple

from houselights.core.geo import Position

DATA_DIRECTORY = Path(__file__).parent / "data"
CITIES_PATH = DATA_DIRECTORY / "cities.csv.gz"
CITY_NAMES_PATH = DATA_DIRECTORY / "city_names.csv.gz"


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
    city_index: int
    is_primary: bool


@cache
def load_cities() -> list[City]:
    """Return every city, ordered by latitude."""
    return [
        City(int(city_id), name, region or None, country, float(lat), float(lng), int(size), zone)
        for city_id, name, region, country, lat, lng, size, zone in _read_rows(CITIES_PATH)
    ]


@cache
def load_city_names() -> list[CityName]:
    """Return the normalised names in order. `city_index` is an index into `load_cities()`."""
    return [
        CityName(search_name, int(city_index), is_primary == "1")
        for search_name, city_index, is_primary in _read_rows(CITY_NAMES_PATH)
    ]


def _read_rows(path: Path) -> Iterator[list[str]]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from csv.reader(file)
