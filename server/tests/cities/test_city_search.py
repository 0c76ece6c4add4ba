import pytest

from houselights.cities import service
from houselights.cities.countries import find_country_code
from houselights.cities.table import iterate_names
from houselights.core.text import normalize_name


def search_cities(client, query):
    response = client.get("/cities", params={"q": query})
    assert response.status_code == 200
    return [(city["name"], city["region"]) for city in response.json()["items"]]


def test_namesakes_are_listed_with_their_regions(guest_client):
    cities = search_cities(guest_client, "Portland")

    assert cities[:2] == [("Portland", "Oregon"), ("Portland", "Maine")]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("munchen", "Munich"),
        ("cologne", "Köln"),
        ("lodz", "Łódź"),
        ("東京", "Tokyo"),
        ("new york", "New York City"),
        ("amsterd", "Amsterdam"),
        ("Augusta", "Augusta"),
    ],
)
def test_best_match_is_first(guest_client, query, expected_name):
    assert search_cities(guest_client, query)[0][0] == expected_name


@pytest.mark.parametrize(
    "query", ["Portland, ME", "portland maine", "Portland, Mai", "Portland, Maine, USA"]
)
def test_region_narrows_the_search(guest_client, query):
    assert search_cities(guest_client, query)[0] == ("Portland", "Maine")


@pytest.mark.parametrize("query", ["Kreuzberg, Berlin", "Paris 11 Popincourt"])
def test_district_is_not_a_city(guest_client, query):
    assert search_cities(guest_client, query) == []


@pytest.mark.parametrize("query", ["%", ",", "zzzzqq"])
def test_query_without_a_match_gives_an_empty_list(guest_client, query):
    assert search_cities(guest_client, query) == []


@pytest.mark.parametrize("query", ["", " ", "a" * 10_000, "Ber\x00lin"], ids=len)
def test_invalid_query_is_rejected(guest_client, query):
    assert guest_client.get("/cities", params={"q": query}).status_code == 422


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("London", ("England", "GB")),
        ("London, ON", ("Ontario", "CA")),
        ("Paris, TX, United States", ("Texas", "US")),
        ("Birmingham, England, UK", ("England", "GB")),
    ],
)
def test_typed_city_is_resolved(query, expected):
    city = service.resolve_city(query)

    assert (city.region, city.country) == expected


@pytest.mark.parametrize("query", ["Amsterd", "Berlin, Japan", ""])
def test_resolving_needs_an_exact_match(query):
    assert service.resolve_city(query) is None


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("de", "DE"),
        ("Germany", "DE"),
        ("USA", "US"),
        ("U.K.", "GB"),
        ("South Korea", "KR"),
        ("Czech Republic", "CZ"),
        ("Atlantis", None),
    ],
)
def test_country_name_or_code_gives_the_iso_code(name, expected_code):
    assert find_country_code(name) == expected_code


def test_bundled_names_match_the_current_normalization():
    outdated_names = [
        name
        for name in iterate_names("")
        if name.is_primary and name.search_name != normalize_name(name.city.name)
    ]

    assert outdated_names == []
