from datetime import timedelta

import pytest

from houselights.attendance import service
from houselights.events.models import EventStatus, EventType


@pytest.fixture
def acts(create_artist):
    return [create_artist(name) for name in ("Velvet Static", "Juno Park", "Glass Harbour")]


@pytest.fixture
def festival(create_event, acts):
    return create_event(artists=acts, event_type=EventType.FESTIVAL, starts_in=timedelta(days=-9))


def get_attendance(client, event):
    return client.get(f"/events/{event.id}/attendance").json()


def put_seen_artists(client, event, artists):
    artist_ids = [str(artist.id) for artist in artists]
    return client.put(f"/events/{event.id}/seen-artists", json={"artistIds": artist_ids})


def test_member_reports_attending_a_past_event(member_client, past_concert):
    response = member_client.put(f"/events/{past_concert.id}/attendance")

    assert response.json()["isSelfReported"] is True


def test_reporting_twice_succeeds(member_client, past_concert):
    member_client.put(f"/events/{past_concert.id}/attendance")

    assert member_client.put(f"/events/{past_concert.id}/attendance").status_code == 200


def test_self_reported_attendance_earns_nothing(member_client, past_concert):
    member_client.put(f"/events/{past_concert.id}/attendance")

    user = member_client.get("/me").json()

    assert (user["points"], user["checkinCount"]) == (0, 0)


def test_attendance_is_allowed_once_the_checkin_window_opens(member_client, create_event):
    event = create_event(starts_in=timedelta(hours=2))

    assert member_client.put(f"/events/{event.id}/attendance").status_code == 200


def test_upcoming_event_is_refused(member_client, upcoming_concert):
    response = member_client.put(f"/events/{upcoming_concert.id}/attendance")

    assert (response.status_code, response.json()["code"]) == (422, "event_not_started")


def test_cancelled_event_is_refused(member_client, past_concert, set_event_status):
    set_event_status(past_concert, EventStatus.CANCELLED)

    response = member_client.put(f"/events/{past_concert.id}/attendance")

    assert response.json()["code"] == "attendance_not_allowed"


def test_guest_is_refused(guest_client, past_concert):
    assert guest_client.put(f"/events/{past_concert.id}/attendance").status_code == 401


def test_removing_attendance_keeps_the_note(member_client, past_concert):
    member_client.put(f"/events/{past_concert.id}/attendance")
    member_client.put(f"/events/{past_concert.id}/note", json={"text": "Front row"})

    attendance = member_client.delete(f"/events/{past_concert.id}/attendance").json()

    assert (attendance["isSelfReported"], attendance["note"]) == (False, "Front row")


def test_note_is_private(member_client, other_member, past_concert):
    member_client.put(f"/events/{past_concert.id}/note", json={"text": "Front row"})

    assert get_attendance(other_member.client, past_concert)["note"] is None


def test_blank_text_deletes_the_note(member_client, past_concert):
    member_client.put(f"/events/{past_concert.id}/note", json={"text": "Front row"})

    response = member_client.put(f"/events/{past_concert.id}/note", json={"text": " "})

    assert response.json()["note"] is None


def test_whole_lineup_is_seen_by_default(member_client, festival):
    assert [act["isSeen"] for act in get_attendance(member_client, festival)["acts"]] == [True] * 3


def test_member_chooses_the_acts_they_saw(member_client, festival, acts):
    response = put_seen_artists(member_client, festival, [acts[1]])

    assert [act["isSeen"] for act in response.json()["acts"]] == [False, True, False]


def test_act_outside_the_lineup_is_refused(member_client, festival, create_artist):
    response = put_seen_artists(member_client, festival, [create_artist("Other")])

    assert response.json()["code"] == "unknown_act"


def test_merge_moves_attendance_and_seen_artists(
    member_client, festival, acts, create_event, call_service
):
    target = create_event(artists=acts, starts_in=timedelta(days=-8))
    member_client.put(f"/events/{festival.id}/attendance")
    put_seen_artists(member_client, festival, [acts[2]])

    call_service(service.move_event_rows, festival.id, target.id)

    attendance = get_attendance(member_client, target)
    assert attendance["isSelfReported"] is True
    assert [act["isSeen"] for act in attendance["acts"]] == [False, False, True]
    assert get_attendance(member_client, festival)["isSelfReported"] is False


def test_merge_joins_two_notes(member_client, festival, past_concert, call_service):
    for event, text in ((festival, "Rain"), (past_concert, "Front row")):
        member_client.put(f"/events/{event.id}/attendance")
        member_client.put(f"/events/{event.id}/note", json={"text": text})

    call_service(service.move_event_rows, festival.id, past_concert.id)

    assert get_attendance(member_client, past_concert)["note"] == "Front row\n\nRain"
