from datetime import UTC, datetime, timedelta

import pytest

from houselights.events.models import EventStatus, EventType
from tests.factories.catalogue import list_entries, preview_history

EVENING = datetime(2019, 3, 24, 19, tzinfo=UTC)


@pytest.fixture
def concert(create_event, artist, venue):
    return create_event(artists=[artist], venue=venue, starts_at=EVENING)


@pytest.fixture
def list_outcomes(member_client):
    def preview(*rows):
        content = "\n".join(["date,artists,venue,city,title", *rows])
        events = preview_history(member_client, content).json()["events"]
        return [event["outcome"] for event in events]

    return preview


@pytest.mark.parametrize(
    ("row", "expected_outcome"),
    [
        ("2019-03-24,velvet static,,,", "matched"),
        ("2019-03-24,Velvet Static,Astra Kulturhaus,,", "matched"),
        ("2019-03-24,Juno Park / Velvet Static,Astra,Berlin,", "matched"),
        ("2019-03-24,Velvet Static,Astra,Potsdam,", "matched"),
        ("2019-03-24,Velvet Static,Lido,Lisbon,", "private"),
        ("2019-03-25,Velvet Static,Astra Kulturhaus,Berlin,", "private"),
        ("2019-03-24,Juno Park,Astra Kulturhaus,Berlin,", "private"),
    ],
)
@pytest.mark.usefixtures("concert")
def test_match_needs_the_date_an_act_and_the_area(list_outcomes, row, expected_outcome):
    assert list_outcomes(row) == [expected_outcome]


def test_date_is_compared_in_the_venues_time_zone(list_outcomes, create_event, create_venue):
    venue = create_venue(city="Seattle", lat=47.6, lng=-122.3, time_zone="America/Los_Angeles")
    create_event(venue=venue, starts_at=datetime(2019, 3, 25, 4, tzinfo=UTC))

    assert list_outcomes("2019-03-24,Velvet Static,,,") == ["matched"]


@pytest.mark.usefixtures("concert")
def test_two_possible_events_give_no_match(list_outcomes, create_event, create_venue, artist):
    create_event(artists=[artist], venue=create_venue("Lido"), starts_at=EVENING)

    assert list_outcomes("2019-03-24,Velvet Static,,Berlin,") == ["private"]


@pytest.mark.usefixtures("concert")
def test_second_event_of_the_day_does_not_take_the_match(list_outcomes):
    outcomes = list_outcomes(
        "2019-03-24,Velvet Static,Record Shop,Berlin,",
        "2019-03-24,Velvet Static,Astra Kulturhaus,Berlin,",
    )

    assert outcomes == ["private", "matched"]


def test_other_members_proposal_is_not_matched(list_outcomes, create_event, other_member):
    create_event(starts_at=EVENING, status=EventStatus.PENDING, created_by=other_member.id)

    assert list_outcomes("2019-03-24,Velvet Static,Astra Kulturhaus,Berlin,") == ["private"]


def test_checked_in_event_is_not_added_again(list_outcomes, member, concert, create_checkin):
    create_checkin(member, concert)

    assert list_outcomes("2019-03-24,Velvet Static,,,") == ["existing"]


def test_note_is_added_to_an_event_that_has_none(member, concert, create_checkin, import_rows):
    create_checkin(member, concert)

    import_rows("2019-03-24,Velvet Static,,,Front row")

    assert [entry["noteExcerpt"] for entry in list_entries(member.client)] == ["Front row"]


def test_existing_note_is_not_overwritten(member_client, concert, import_rows):
    member_client.put(f"/events/{concert.id}/note", json={"text": "Mine"})

    import_rows("2019-03-24,Velvet Static,,,Imported")

    assert [entry["noteExcerpt"] for entry in list_entries(member_client)] == ["Mine"]


def test_rows_of_a_festival_give_one_entry_with_the_listed_acts(
    member_client, create_event, create_artist, import_rows
):
    festival = create_event(
        "Harbour Days",
        artists=[create_artist(name) for name in ("MØ", "U2", "Björk")],
        event_type=EventType.FESTIVAL,
        starts_at=EVENING,
        duration=timedelta(days=2),
    )

    import_rows("2019-03-24,MØ / Local Opener,,,", "2019-03-25,Björk,,,")

    acts = member_client.get(f"/events/{festival.id}/attendance").json()["acts"]
    assert [act["name"] for act in acts if act["isSeen"]] == ["MØ", "Björk", "Local Opener"]
    assert len(list_entries(member_client)) == 1


def test_festival_is_matched_by_its_name(list_outcomes, create_event):
    create_event("Harbour Days", event_type=EventType.FESTIVAL, starts_at=EVENING)

    assert list_outcomes("2019-03-24,,,,Harbour Days") == ["matched"]
