"""These routes are synchronous, so the table loads and is searched outside the event loop."""

from typing import Annotated

from fastapi import APIRouter, Query

from houselights.cities import service
from houselights.cities.countries import get_country_name
from houselights.cities.schemas import CitySummary
from houselights.cities.table import City
from houselights.core.geo import Position
from houselights.core.pagination import DEFAULT_PAGE_SIZE, Page
from houselights.core.schemas import InputText, Latitude, Longitude

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["cities"])


def build_city_summary(city: City) -> CitySummary:
    return CitySummary(**city._asdict(), country_name=get_country_name(city.country))


@router.get("/cities")
def search_cities(
    q: Annotated[InputText, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
) -> Page[CitySummary]:
    """The best matches for `city[, region][, country]`, on one page."""
    cities = service.search_cities(q, DEFAULT_PAGE_SIZE)
    return Page(items=[build_city_summary(city) for city in cities], next_cursor=None)


@router.get("/cities/nearest")
def get_nearest_city(lat: Latitude, lng: Longitude) -> CitySummary:
    return build_city_summary(service.find_nearest_city(Position(lat, lng)))
