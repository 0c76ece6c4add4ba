import pytest
from sqlalchemy import update

from houselights.core.pagination import encode_cursor
from houselights.discovery import search_name_queries
from houselights.events.models import Artist, EventStatus

SEARCH_PATHS = ["/search", "/search/artists", "/search/events", "/search/venues"]


@pytest.fixture
def publish_artists(create_artist, create_event):
    def publish(*names):
        artists = [create_artist(name) for name in names]
        create_event("Line-up", artists=artists)
        return artists

    return publish


def search_names(client, query, group="artists"):
    response = client.get("/search", params={"q": query})
    assert response.status_code == 200
    return [item["name"] for item in response.json()[group]]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("bjork", "Björk"),
        ("mo", "MØ"),
        ("blink-182", "blink‐182"),
        ("blink182", "blink‐182"),
        ("radoihead", "Radiohead"),
        ("u2", "U2"),
        ("!!!", "!!!"),
        ("acdc", "AC/DC"),
        ("BEATLES", "The Beatles"),
        ("springst", "Bruce Springsteen"),
        ("the 1975", "The 1975"),
        ("1975", "The 1975"),
        ("東京事変", "東京事変"),
    ],
)
def test_query_finds_the_artist_first(guest_client, publish_artists, query, expected_name):
    publish_artists(expected_name, "Moby", "U2 Tribute Band", "Beatles Revival", "Radio Moscow")

    assert search_names(guest_client, query)[0] == expected_name


@pytest.mark.parametrize("query", ["%", "_", "\\", "100%", "' OR 1=1 --", "a & | ! (b", "🎸"])
def test_symbols_are_not_wildcards_or_operators(guest_client, publish_artists, query):
    publish_artists("Radiohead", "!!!", "10cc")

    assert search_names(guest_client, query) == []


def test_namesakes_are_separate_rows(guest_client, create_artist, create_event):
    for disambiguation in ("US grunge band", "60s band from the UK"):
        create_event(artists=[create_artist("Nirvana", disambiguation=disambiguation)])

    artists = guest_client.get("/search", params={"q": "nirvana"}).json()["artists"]

    assert {row["disambiguation"] for row in artists} == {"US grunge band", "60s band from the UK"}


def test_trending_artist_outranks_the_candidate_limit(
    guest_client, publish_artists, execute_sql, monkeypatch
):
    monkeypatch.setattr(search_name_queries, "MAX_CANDIDATE_COUNT", 2)
    *_, zombies = publish_artists("The Animals", "The Band", "The Cure", "The Zombies")
    execute_sql(update(Artist).where(Artist.id == zombies.id).values(trend_score=5))

    assert search_names(guest_client, "the")[0] == "The Zombies"


def test_same_venue_name_in_two_cities_gives_two_rows(guest_client, create_venue, create_event):
    for city in ("Passaic", "Port Chester"):
        create_event(venue=create_venue("Capitol Theatre", city=city))

    venues = guest_client.get("/search", params={"q": "capitol theatre"}).json()["venues"]

    assert {venue["city"] for venue in venues} == {"Passaic", "Port Chester"}


@pytest.mark.parametrize("query", ["lodz", "atlas", "atlas arena lodz", "atals arena"])
def test_venue_is_found_by_name_or_city(guest_client, create_venue, create_event, query):
    create_event(venue=create_venue("Atlas Arena", city="Łódź"))
    create_event(venue=create_venue("Lido"))

    assert search_names(guest_client, query, "venues") == ["Atlas Arena"]


def test_alternate_city_name_finds_its_venues(guest_client, create_venue, create_event):
    create_event(venue=create_venue("Zenith", city="Munich"))

    assert search_names(guest_client, "munchen", "venues") == ["Zenith"]


@pytest.mark.parametrize("status", [EventStatus.PENDING, EventStatus.PRIVATE, EventStatus.REJECTED])
@pytest.mark.parametrize("query", ["secret garden", "secrte garden"])
def test_unpublished_event_leaks_no_name(
    member, create_artist, create_venue, create_event, status, query
):
    artist, venue = create_artist("Secret Garden"), create_venue("Secret Garden")
    create_event(artists=[artist], venue=venue, status=status, created_by=member.id)

    results = member.client.get("/search", params={"q": query}).json()

    assert (results["artists"], results["events"], results["venues"]) == ([], [], [])


def test_grouped_results_report_further_artists(guest_client, publish_artists):
    publish_artists(*(f"Echo {number}" for number in range(5)))

    results = guest_client.get("/search", params={"q": "echo"}).json()

    assert (len(results["artists"]), results["hasMoreArtists"]) == (4, True)


def test_artist_list_continues_after_the_cursor(guest_client, publish_artists):
    publish_artists("Echo", "Echoes", "Echobelly")
    params = {"q": "echo", "limit": 2}
    cursor = guest_client.get("/search/artists", params=params).json()["nextCursor"]

    page = guest_client.get("/search/artists", params={**params, "cursor": cursor}).json()

    assert ([artist["name"] for artist in page["items"]], page["nextCursor"]) == (
        ["Echobelly"],
        None,
    )


def test_venue_list_allows_typos(guest_client, live_concert):
    page = guest_client.get("/search/venues", params={"q": "astra kultruhaus"}).json()

    assert [venue["name"] for venue in page["items"]] == ["Astra Kulturhaus"]


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize("query", ["", "  ", "a" * 10_000, "ki\x00ss"], ids=len)
def test_invalid_query_is_rejected(guest_client, path, query):
    assert guest_client.get(path, params={"q": query}).status_code == 422


@pytest.mark.parametrize("path", SEARCH_PATHS[1:])
@pytest.mark.parametrize("cursor", ["forged", encode_cursor((-1,)), encode_cursor((2**31 - 1,))])
def test_forged_cursor_is_rejected(guest_client, path, cursor):
    assert guest_client.get(path, params={"q": "kiss", "cursor": cursor}).status_code == 422
