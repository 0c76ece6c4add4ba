from datetime import UTC, datetime, timedelta

import pytest

from houselights.events.models import EventStatus, EventType


def search_titles(client, query, **params):
    response = client.get("/search/events", params={"q": query, **params})
    assert response.status_code == 200
    return [event["title"] for event in response.json()["items"]]


def page_through_titles(client, query):
    titles, params = [], {"q": query, "limit": 1}
    while True:
        page = client.get("/search/events", params=params).json()
        titles += [event["title"] for event in page["items"]]
        if page["nextCursor"] is None:
            return titles
        params["cursor"] = page["nextCursor"]


@pytest.fixture
def kiss_events(create_artist, create_venue, create_event):
    kiss, springsteen = create_artist("KISS"), create_artist("Bruce Springsteen")
    cobo = create_venue("Cobo Arena", city="Detroit")
    sporthalle = create_venue("Sporthalle", city="Köln")
    for title, artist, venue, year in [
        ("Rock and Roll Over", kiss, cobo, 1977),
        ("Destroyer", kiss, cobo, 1976),
        ("Love Gun", kiss, sporthalle, 1977),
        ("Lawsuit Tour", springsteen, cobo, 1977),
    ]:
        starts_at = datetime(year, 1, 27, 20, tzinfo=UTC)
        create_event(title, artists=[artist], venue=venue, starts_at=starts_at)


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("kiss detroit 1977", {"Rock and Roll Over"}),
        ("1977 Detroit KISS", {"Rock and Roll Over"}),
        ("kiss", {"Rock and Roll Over", "Destroyer", "Love Gun"}),
        ("kiss 1976", {"Destroyer"}),
        ("kiss at cobo arena", {"Rock and Roll Over", "Destroyer"}),
        ("kiss detr", {"Rock and Roll Over", "Destroyer"}),
        ("kiss cologne", {"Love Gun"}),
        ("kiss love gun", {"Love Gun"}),
        ("springsteen detroit", {"Lawsuit Tour"}),
        ("detroit 1977", {"Rock and Roll Over", "Lawsuit Tour"}),
        ("sporthalle", {"Love Gun"}),
        ("roll over", {"Rock and Roll Over"}),
        ("destro", {"Destroyer"}),
        ("bruce sprignsteen", {"Lawsuit Tour"}),
        ("bruce sprignsteen detroit", {"Lawsuit Tour"}),
        ("kiss tokyo 1977", set()),
        ("kiss 1999", set()),
    ],
)
def test_query_combines_artist_place_title_and_year(
    guest_client, kiss_events, query, expected_titles
):
    assert set(search_titles(guest_client, query)) == expected_titles


def test_grouped_results_include_the_artist_of_a_combined_query(guest_client, kiss_events):
    results = guest_client.get("/search", params={"q": "kiss detroit 1977"}).json()

    assert [artist["name"] for artist in results["artists"]] == ["KISS"]


def test_year_in_an_artist_name_is_not_a_filter(guest_client, create_artist, create_event):
    create_event("At Their Very Best", artists=[create_artist("The 1975")])

    assert search_titles(guest_client, "the 1975 berlin") == ["At Their Very Best"]


def test_exact_artist_excludes_events_of_longer_names(guest_client, create_artist, create_event):
    create_event("Original", artists=[create_artist("Queen")])
    create_event("Other", artists=[create_artist("Queens of the Stone Age")])

    assert search_titles(guest_client, "queen") == ["Original"]


@pytest.mark.parametrize("query", ["velvet static", "velvet sattic", "berlin", "astra kulturhaus"])
def test_pages_list_upcoming_then_past_events_once(
    guest_client, artist, venue, create_event, query
):
    for days in (-20, 9, -3, 2):
        title = f"Velvet Static {days}"
        create_event(title, artists=[artist], venue=venue, starts_in=timedelta(days=days))

    titles = page_through_titles(guest_client, query)

    assert titles == [f"Velvet Static {days}" for days in (2, 9, -3, -20)]


def test_type_filter_keeps_one_type(guest_client, artist, create_event):
    create_event("Club night", artists=[artist])
    create_event("Open air", artists=[artist], event_type=EventType.FESTIVAL)

    assert search_titles(guest_client, artist.name, type="festival") == ["Open air"]


@pytest.mark.parametrize(("day", "expected_count"), [("2023-12-31", 0), ("2024-01-01", 1)])
def test_date_filter_uses_the_venue_time_zone(
    guest_client, artist, create_venue, create_event, day, expected_count
):
    venue = create_venue("Budokan", city="Tokyo", time_zone="Asia/Tokyo")
    starts_at = datetime(2023, 12, 31, 15, 30, tzinfo=UTC)
    create_event(artists=[artist], venue=venue, starts_at=starts_at)

    titles = search_titles(guest_client, artist.name, dateFrom=day, dateTo=day)

    assert len(titles) == expected_count


@pytest.mark.parametrize(("day", "expected_count"), [("2024-07-07", 1), ("2024-07-08", 0)])
def test_festival_matches_until_its_last_day(
    guest_client, artist, create_event, day, expected_count
):
    create_event(
        artists=[artist],
        event_type=EventType.FESTIVAL,
        starts_at=datetime.fromisoformat("2024-07-05T12:00+02:00"),
        duration=timedelta(days=2, hours=12),
    )

    assert len(search_titles(guest_client, artist.name, dateFrom=day)) == expected_count


def test_cancelled_event_is_found_with_its_status(guest_client, live_concert, set_event_status):
    set_event_status(live_concert, EventStatus.CANCELLED)

    events = guest_client.get("/search", params={"q": live_concert.title}).json()["events"]

    assert [event["status"] for event in events] == ["cancelled"]


def test_pending_event_of_a_public_artist_is_hidden(
    guest_client, artist, venue, live_concert, create_event
):
    create_event("Proposal", artists=[artist], venue=venue, status=EventStatus.PENDING)

    assert search_titles(guest_client, artist.name) == [live_concert.title]


@pytest.mark.parametrize(
    "params",
    [
        {"type": "opera"},
        {"dateFrom": "yesterday"},
        {"dateFrom": "0001-01-01"},
        {"dateTo": "9999-12-31"},
        {"dateFrom": "2024-02-02", "dateTo": "2024-02-01"},
    ],
    ids=str,
)
def test_invalid_filter_is_rejected(guest_client, params):
    assert guest_client.get("/search", params={"q": "kiss", **params}).status_code == 422
