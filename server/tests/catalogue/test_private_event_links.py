from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from houselights.catalogue.private_event_links import link_published_events
from houselights.events.models import Event, EventStatus, EventType
from tests.factories.catalogue import list_entries, list_titles
from tests.factories.media_items import patch_item, upload_photo

START = datetime(2019, 5, 12, 18, tzinfo=UTC)


@pytest.fixture
def publish_event(create_event, create_artist, call_service):
    """Create an event on the date of the default private event, and link private events to it."""

    def publish(title="Afterglow Tour", artist_names=("Juno Park",), **fields):
        artists = [create_artist(name) for name in artist_names]
        event = create_event(title, artists=artists, **{"starts_at": START} | fields)
        call_service(link_published_events, [event.id])
        return event

    return publish


def test_published_event_replaces_the_private_event(
    member_client, create_private_event, publish_event
):
    create_private_event()

    publish_event()

    assert list_titles(member_client) == ["Afterglow Tour"]


def test_private_event_that_the_archive_has_becomes_an_attendance(
    member_client, create_private_event, publish_event
):
    publish_event()

    create_private_event()

    assert list_titles(member_client) == ["Afterglow Tour"]


def test_corrected_private_event_is_linked(member_client, create_private_event, publish_event):
    publish_event()
    private_event = create_private_event(date="2019-05-21")

    member_client.put(
        f"/private-events/{private_event['id']}", json=private_event | {"date": "2019-05-12"}
    )

    assert list_titles(member_client) == ["Afterglow Tour"]


def test_matching_photo_verifies_the_linked_entry(
    member_client, create_private_event, publish_event
):
    create_private_event()
    event = publish_event()

    upload_photo(member_client, event)

    assert [entry["isVerified"] for entry in list_entries(member_client)] == [True]


def test_festival_is_linked_by_its_title(member_client, create_private_event, publish_event):
    create_private_event(type="festival", title="long meadow")

    publish_event("Long Meadow", ["Glass Harbour"], event_type=EventType.FESTIVAL)

    assert list_titles(member_client) == ["Long Meadow"]


def test_note_moves_to_the_published_event(member_client, create_private_event, publish_event):
    private_event = create_private_event()
    member_client.put(f"/events/{private_event['id']}/note", json={"text": "Front row"})

    event = publish_event()

    assert member_client.get(f"/events/{event.id}/attendance").json()["note"] == "Front row"


def test_photos_move_to_the_published_event(member_client, create_private_event, publish_event):
    item = upload_photo(member_client)
    patch_item(member_client, item, eventId=create_private_event()["id"])

    event = publish_event()

    assert member_client.get(f"/media/{item['id']}").json()["eventId"] == str(event.id)


def test_only_the_recorded_acts_count_as_seen(member_client, create_private_event, publish_event):
    create_private_event()

    event = publish_event(artist_names=["Glass Harbour", "Juno Park"])

    acts = member_client.get(f"/events/{event.id}/attendance").json()["acts"]
    assert [(act["name"], act["isSeen"]) for act in acts] == [
        ("Glass Harbour", False),
        ("Juno Park", True),
    ]


def test_second_private_event_adds_its_act(member_client, create_private_event, publish_event):
    event = publish_event(artist_names=["Glass Harbour", "Juno Park", "Salt & Pine"])
    create_private_event(artistNames=["Juno Park"])

    create_private_event(artistNames=["Glass Harbour"])

    acts = member_client.get(f"/events/{event.id}/attendance").json()["acts"]
    assert [act["name"] for act in acts if act["isSeen"]] == ["Glass Harbour", "Juno Park"]


def test_private_id_resolves_to_the_published_event(
    member_client, create_private_event, publish_event
):
    private_event = create_private_event()

    event = publish_event()

    assert member_client.get(f"/events/{private_event['id']}").json()["id"] == str(event.id)


def test_redirect_keeps_nothing_of_the_member(create_private_event, publish_event, execute_sql):
    create_private_event(title="Our first date", venueName="Astra", location="Berlin")

    publish_event()

    redirect = select(Event.title, Event.created_by, Event.venue_id).filter_by(
        status=EventStatus.MERGED
    )
    assert execute_sql(redirect).one() == ("", None, None)


def test_undoing_an_import_removes_the_linked_entry(member_client, import_rows, publish_event):
    import_id = import_rows("2019-05-12,Juno Park,,Berlin,")
    publish_event()

    member_client.delete(f"/history-imports/{import_id}")

    assert list_titles(member_client) == []


@pytest.mark.parametrize(
    "fields", [{"date": "2019-05-13"}, {"location": "Lisbon"}, {"artistNames": ["Juno"]}]
)
def test_different_event_stays_private(member_client, create_private_event, publish_event, fields):
    create_private_event(title="Private", **fields)

    publish_event()

    assert list_titles(member_client) == ["Private"]


def test_pending_event_is_not_linked(member_client, create_private_event, publish_event):
    create_private_event(title="Private")

    publish_event(status=EventStatus.PENDING)

    assert list_titles(member_client) == ["Private"]


def test_second_venue_on_the_same_day_stays_private(
    member_client, create_private_event, publish_event
):
    event = publish_event()
    member_client.put(f"/events/{event.id}/attendance")

    create_private_event(title="In-store set", venueName="Record shop", location="Berlin")

    assert sorted(list_titles(member_client)) == ["Afterglow Tour", "In-store set"]
