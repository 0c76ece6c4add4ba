from datetime import UTC, datetime, timedelta

import pytest

from houselights.events.models import EventStatus
from tests.factories.catalogue import list_entries, list_titles


def get_summary(client, **params):
    return client.get("/catalogue/summary", params=params).json()


def list_milestones(client, **params):
    return [
        (entry["event"]["startsAt"][:4], milestone["ordinal"], milestone["artistName"])
        for entry in list_entries(client, **params)
        for milestone in entry["milestones"]
    ]


def test_new_member_has_an_empty_catalogue(member_client):
    assert member_client.get("/catalogue").json() == {"items": [], "nextCursor": None}


def test_guest_is_refused(guest_client):
    assert guest_client.get("/catalogue").status_code == 401


def test_checkin_is_a_verified_entry(member, past_concert, create_checkin):
    create_checkin(member, past_concert)

    [entry] = list_entries(member.client)

    assert (entry["event"]["id"], entry["isVerified"]) == (str(past_concert.id), True)


def test_self_reported_attendance_is_an_unverified_entry(member_client, past_concert):
    member_client.put(f"/events/{past_concert.id}/attendance")

    assert [entry["isVerified"] for entry in list_entries(member_client)] == [False]


def test_later_checkin_verifies_the_entry_without_a_duplicate(member, past_concert, create_checkin):
    member.client.put(f"/events/{past_concert.id}/attendance")

    create_checkin(member, past_concert)

    assert [entry["isVerified"] for entry in list_entries(member.client)] == [True]


def test_rejected_proposal_stays(member, create_event, create_checkin, set_event_status):
    proposal = create_event(status=EventStatus.PENDING, created_by=member.id)
    create_checkin(member, proposal)

    set_event_status(proposal, EventStatus.REJECTED)

    assert [entry["event"]["status"] for entry in list_entries(member.client)] == ["rejected"]


def test_other_members_entries_are_absent(other_member, create_private_event):
    create_private_event()

    assert list_entries(other_member.client) == []


def test_year_is_that_of_the_venue(member, create_event, create_venue, create_checkin):
    venue = create_venue(city="Tokyo", lat=35.68, lng=139.69, time_zone="Asia/Tokyo")
    starts_at = datetime(2023, 12, 31, 15, 30, tzinfo=UTC)
    create_checkin(member, create_event(venue=venue, starts_at=starts_at))

    assert list_entries(member.client, year=2024)[0]["year"] == 2024
    assert get_summary(member.client)["years"][0]["monthCounts"][0] == 1


def test_pages_interleave_checkins_and_self_reports(member, create_event, create_checkin):
    for index in range(5):
        event = create_event(str(index), starts_in=timedelta(days=-1 - index))
        if index % 2:
            create_checkin(member, event)
        else:
            member.client.put(f"/events/{event.id}/attendance")

    cursor = member.client.get("/catalogue", params={"limit": 2}).json()["nextCursor"]

    assert list_titles(member.client, limit=2) == ["0", "1"]
    assert list_titles(member.client, cursor=cursor) == ["2", "3", "4"]


def test_edited_date_changes_the_order(member_client, create_private_event):
    create_private_event(date="2019-01-01", artistNames=["MØ"])
    event = create_private_event(date="2018-01-01", artistNames=["U2"])

    member_client.put(f"/private-events/{event['id']}", json=event | {"date": "2020-01-01"})

    assert list_titles(member_client) == ["U2", "MØ"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("bjork", ["Björk"]),
        ("juno", ["Björk"]),
        ("lido berlin", ["!!!"]),
        ("koln", ["Björk"]),
        ("!!!", ["!!!"]),
        ("with ana", ["!!!"]),
        ("%", []),
    ],
)
def test_search_covers_acts_venue_city_and_note(member_client, import_rows, query, expected_titles):
    import_rows(
        "2019-01-01,Björk / Juno Park,Palladium,Köln,", "2020-01-01,!!!,Lido,Berlin,With Ana"
    )

    assert list_titles(member_client, q=query) == expected_titles


def test_verified_filter(member, past_concert, create_checkin, create_private_event):
    create_private_event()
    create_checkin(member, past_concert)

    assert list_titles(member.client, isVerified=True) == [past_concert.title]


def test_type_filter(member_client, create_private_event):
    create_private_event()
    create_private_event(type="festival", title="Harbour Days")

    assert list_titles(member_client, type="festival") == ["Harbour Days"]


def test_milestones_count_events_and_artists(member_client, import_rows):
    import_rows("1999-01-01,U2,,,", *(f"{year}-01-01,MØ,,," for year in range(2000, 2010)))

    assert list_milestones(member_client) == [
        ("2009", 10, "MØ"),
        ("2008", 10, None),
        ("2004", 5, "MØ"),
        ("1999", 1, None),
    ]


def test_milestones_ignore_filters(member_client, import_rows):
    import_rows(*(f"{year}-01-01,MØ,,," for year in range(2000, 2010)))

    assert list_milestones(member_client, year=2009) == [("2009", 10, None), ("2009", 10, "MØ")]


def test_summary_counts(member, import_rows, past_concert, create_checkin):
    create_checkin(member, past_concert)
    import_rows("2019-03-01,MØ / U2,,Lisbon,", "2019-03-09,MØ,,,", "2019-12-31,MØ,,Köln,")

    summary = get_summary(member.client)

    assert summary.pop("years")[1] == {
        "year": 2019,
        "eventCount": 3,
        "monthCounts": [0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 1],
    }
    assert summary == {
        "eventCount": 4,
        "verifiedCount": 1,
        "artistCount": 3,
        "countryCount": 2,
        "firstYear": 2019,
    }


def test_summary_follows_the_filters(member_client, import_rows):
    import_rows("2019-03-01,MØ / U2,,,", "2020-03-09,Björk,,,")

    summary = get_summary(member_client, q="u2")

    assert (summary["eventCount"], summary["artistCount"], summary["firstYear"]) == (1, 2, 2019)


def test_dates_span_a_festival_but_not_a_late_night(member, create_event, create_private_event):
    starts_at = datetime(2020, 1, 4, 22, tzinfo=UTC)
    member.client.put(f"/events/{create_event(starts_at=starts_at).id}/attendance")
    create_private_event(date="2019-07-19", endDate="2019-07-21", type="festival")

    dates = member.client.get("/catalogue/dates").json()["items"]

    assert [(item["startDate"], item["endDate"]) for item in dates] == [
        ("2020-01-04", "2020-01-04"),
        ("2019-07-19", "2019-07-21"),
    ]
