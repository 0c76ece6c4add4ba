from datetime import UTC, datetime

import pytest


def get_stats(client):
    return client.get("/catalogue/stats").json()


def get_year_review(client, year):
    return client.get(f"/catalogue/years/{year}").json()


def list_anniversaries(client, today):
    return client.get("/catalogue/anniversaries", params={"today": today}).json()["items"]


def list_counts(entries):
    return [(entry["name"], entry["eventCount"]) for entry in entries]


@pytest.fixture
def history(import_rows):
    import_rows(
        "2019-03-04,Juno Park,Lido,Berlin,",
        "2021-05-07,Juno Park / Glass Harbour,Lido,Berlin,",
        "2021-05-14,Glass Harbour,Paradiso,Amsterdam,",
        "2021-11-19,Glass Harbour,Zenith,Munich,",
    )


def test_new_member_has_no_years(member_client):
    assert get_stats(member_client)["years"] == []


def test_totals_count_distinct_values(member_client, history):
    stats = get_stats(member_client)

    totals = [stats[f"{name}Count"] for name in ("event", "artist", "venue", "city", "country")]
    assert totals == [4, 2, 3, 3, 2]


def test_years_without_events_are_listed(member_client, history):
    years = get_stats(member_client)["years"]

    assert [tuple(year.values()) for year in years] == [(2019, 1), (2020, 0), (2021, 3)]


def test_weekdays_start_on_monday(member_client, history):
    assert get_stats(member_client)["weekdayCounts"] == [1, 0, 0, 0, 3, 0, 0]


def test_top_artists_are_ordered_by_event_count(member_client, history):
    top_artists = get_stats(member_client)["topArtists"]

    assert list_counts(top_artists) == [("Glass Harbour", 3), ("Juno Park", 2)]


def test_top_artist_has_counts_per_year(member_client, history):
    juno_park = get_stats(member_client)["topArtists"][1]

    assert juno_park["years"] == [{"year": 2019, "eventCount": 1}, {"year": 2021, "eventCount": 1}]


def test_private_events_at_one_venue_are_counted_together(member_client, history):
    assert list_counts(get_stats(member_client)["topVenues"])[0] == ("Lido", 2)


def test_top_countries_have_names(member_client, history):
    top_countries = get_stats(member_client)["topCountries"]

    assert list_counts(top_countries) == [("Germany", 3), ("Netherlands", 1)]


def test_year_is_the_venues_local_year(member_client, create_venue, create_event):
    tokyo_venue = create_venue("Liquidroom", lat=35.65, lng=139.71, time_zone="Asia/Tokyo")
    event = create_event(
        "Countdown", venue=tokyo_venue, starts_at=datetime(2023, 12, 31, 15, 30, tzinfo=UTC)
    )
    member_client.put(f"/events/{event.id}/attendance")

    assert get_stats(member_client)["years"] == [{"year": 2024, "eventCount": 1}]


def test_stats_exclude_other_members_events(other_member, history):
    assert get_stats(other_member.client)["eventCount"] == 0


def test_year_review_counts_events_per_month(member_client, history):
    month_counts = get_year_review(member_client, 2021)["monthCounts"]

    assert month_counts == [0, 0, 0, 0, 2, 0, 0, 0, 0, 0, 1, 0]


def test_artist_seen_in_an_earlier_year_is_not_new(member_client, history):
    review = get_year_review(member_client, 2021)

    assert (review["artistCount"], review["newArtistCount"]) == (2, 1)


def test_year_review_ranks_artists_by_that_year_only(member_client, history):
    assert list_counts(get_year_review(member_client, 2019)["topArtists"]) == [("Juno Park", 1)]


def test_year_without_events_has_an_empty_review(member_client, history):
    review = get_year_review(member_client, 2020)

    assert (review["eventCount"], review["topVenue"], review["cover"]) == (0, None, None)


@pytest.mark.parametrize(
    ("event_date", "today", "expected"),
    [
        ("2019-03-04", "2026-03-04", [(7, True)]),
        ("2019-03-04", "2026-03-07", [(7, False)]),
        ("2019-03-04", "2026-03-08", []),
        ("2023-12-30", "2026-01-01", [(2, False)]),
        ("2024-02-29", "2026-02-28", [(2, True)]),
        ("2026-03-02", "2026-03-04", []),
    ],
)
def test_anniversary_is_within_three_days_in_an_earlier_year(
    member_client, create_private_event, event_date, today, expected
):
    create_private_event(date=event_date)

    anniversaries = list_anniversaries(member_client, today)

    assert [(item["yearsAgo"], item["isSameDay"]) for item in anniversaries] == expected


def test_closest_anniversary_is_first(member_client, create_private_event):
    create_private_event(date="2024-03-02")
    create_private_event(date="2019-03-04")

    anniversaries = list_anniversaries(member_client, "2026-03-04")

    assert [item["yearsAgo"] for item in anniversaries] == [7, 2]
