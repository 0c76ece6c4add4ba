import pytest
from sqlalchemy import select

from houselights.events.models import Event, Venue
from tests.factories.attendance import post_private_event


def put_private_event(client, event, **changes):
    return client.put(f"/private-events/{event['id']}", json=event | changes)


def test_date_and_artist_are_enough(member_client):
    response = post_private_event(member_client)

    assert response.status_code == 201
    assert response.json() | {"id": None} == {
        "id": None,
        "date": "2019-05-12",
        "endDate": None,
        "artistNames": ["Juno Park"],
        "type": "concert",
        "title": "",
        "venueName": "",
        "location": "",
    }


@pytest.mark.parametrize(
    ("location", "expected_location"),
    [
        ("portland, me", "Portland, Maine, United States"),
        ("Lisbon", "Lisbon, Portugal"),
        ("München", "München, Bavaria, Germany"),
        ("Nowhere Farm, Portugal", "Nowhere Farm, Portugal"),
        ("Nowhere Farm, CA", "Nowhere Farm, CA"),
    ],
)
def test_location_is_completed_where_it_is_known(create_private_event, location, expected_location):
    assert create_private_event(location=location)["location"] == expected_location


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"date": "2199-01-01"}, "event_not_started"),
        ({"date": "0001-01-01"}, "invalid_schedule"),
        ({"endDate": "2019-05-11"}, "invalid_schedule"),
        ({"endDate": "9999-12-31"}, "invalid_schedule"),
        ({"artistNames": []}, "invalid_request"),
        ({"artistNames": [" "]}, "invalid_request"),
    ],
)
def test_invalid_event_is_refused(member_client, fields, expected_code):
    response = post_private_event(member_client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_event_is_hidden_from_others_including_moderators(
    create_private_event, other_member, moderator, method
):
    event = create_private_event()

    responses = [
        viewer.client.request(method, f"/private-events/{event['id']}", json=event)
        for viewer in (other_member, moderator)
    ]

    assert [response.status_code for response in responses] == [404, 404]


def test_published_event_cannot_be_deleted(member_client, past_concert):
    assert member_client.delete(f"/private-events/{past_concert.id}").status_code == 404


def test_public_venue_in_the_same_city_is_reused(create_private_event, past_concert, execute_sql):
    event = create_private_event(venueName="astra kulturhaus", location="Berlin")

    venue_id = execute_sql(select(Event.venue_id).where(Event.id == event["id"])).scalar_one()

    assert venue_id == past_concert.venue_id


def test_private_venue_is_shared_only_between_one_members_events(
    member_client, other_member, execute_sql
):
    for client in (member_client, member_client, other_member.client):
        post_private_event(client, venueName="Kitchen", location="Berlin")

    assert execute_sql(select(Venue.name)).scalars().all() == ["Kitchen", "Kitchen"]


def test_edit_replaces_the_fields(member_client, create_private_event):
    event = create_private_event()
    changes = {
        "date": "2018-07-01",
        "endDate": "2018-07-03",
        "artistNames": ["MØ", "U2"],
        "type": "festival",
        "title": "Harbour Days",
        "venueName": "Pier Fields",
    }

    assert put_private_event(member_client, event, **changes).json() == event | changes


def test_edit_corrects_the_letter_case_of_the_venue(member_client, create_private_event):
    event = create_private_event(venueName="lido")

    assert put_private_event(member_client, event, venueName="Lido").json()["venueName"] == "Lido"


def test_edit_deletes_the_unused_venue(member_client, create_private_event, execute_sql):
    event = create_private_event(venueName="Kitchen")

    put_private_event(member_client, event, venueName="")

    assert execute_sql(select(Venue.id)).all() == []


def test_edit_keeps_an_unseen_act_unseen(member_client, create_private_event):
    event = create_private_event(artistNames=["MØ", "U2"])
    path = f"/events/{event['id']}"
    headliner = member_client.get(f"{path}/attendance").json()["acts"][0]
    member_client.put(f"{path}/seen-artists", json={"artistIds": [headliner["id"]]})

    put_private_event(member_client, event, artistNames=["MØ", "U2", "Juno Park"])

    acts = member_client.get(f"{path}/attendance").json()["acts"]
    assert [act["isSeen"] for act in acts] == [True, False, True]


def test_deleted_event_is_gone(member_client, create_private_event):
    event = create_private_event()

    member_client.delete(f"/private-events/{event['id']}")

    assert member_client.get(f"/private-events/{event['id']}").status_code == 404


def test_attendance_of_a_private_event_cannot_be_removed(member_client, create_private_event):
    event = create_private_event()

    assert member_client.delete(f"/events/{event['id']}/attendance").status_code == 409
