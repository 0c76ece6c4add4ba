import math
from datetime import UTC, date, datetime, timedelta

import pytest

from houselights.events.models import EventStatus
from houselights.media.import_schemas import MAX_LOOKUP_CELL_COUNT
from tests.factories.events import BERLIN

EVENING = datetime(2024, 7, 13, 18, tzinfo=UTC)


def build_cell(position=BERLIN, day=EVENING):
    lat, lng = position
    return {
        "date": day.strftime("%Y-%m-%d"),
        "latIndex": math.floor(lat * 4),
        "lngIndex": math.floor(lng * 4),
    }


def post_lookup(client, cells):
    return client.post("/media/geofence-lookup", json={"cells": cells})


def lookup_event_ids(client, *cells):
    return [item["eventId"] for item in post_lookup(client, cells).json()["items"]]


@pytest.fixture
def evening_concert(create_event):
    return create_event(starts_at=EVENING)


def test_lookup_returns_the_geofence_of_an_event_in_the_cell(member_client, evening_concert):
    [item] = post_lookup(member_client, [build_cell()]).json()["items"]

    assert item["geofence"] == {
        "lat": BERLIN.lat,
        "lng": BERLIN.lng,
        "radiusM": 500,
        "opensAt": "2024-07-13T16:00:00Z",
        "closesAt": "2024-07-13T23:00:00Z",
    }


def test_lookup_omits_an_event_between_two_requested_dates(member_client, evening_concert):
    cells = [build_cell(day=EVENING + timedelta(days=offset)) for offset in (-1, 1)]

    assert lookup_event_ids(member_client, *cells) == []


def test_lookup_omits_an_event_in_a_distant_cell(member_client, evening_concert):
    assert lookup_event_ids(member_client, build_cell((48.1, 11.6))) == []


def test_lookup_finds_a_window_that_reaches_into_the_next_utc_date(member_client, create_event):
    event = create_event(starts_at=EVENING + timedelta(hours=2))

    assert lookup_event_ids(member_client, build_cell(day=date(2024, 7, 14))) == [str(event.id)]


@pytest.mark.parametrize(
    ("venue_position", "asset_position"),
    [
        ((52.501, 13.4), (52.499, 13.4)),
        ((69.6, 18.995), (69.6, 19.005)),
        ((-16.8, 179.999), (-16.8, -179.999)),
        ((-16.8, -179.999), (-16.8, 179.999)),
    ],
)
def test_lookup_finds_a_venue_just_across_the_cell_border(
    member_client, create_event, create_venue, venue_position, asset_position
):
    venue = create_venue(lat=venue_position[0], lng=venue_position[1])
    event = create_event(venue=venue, starts_at=EVENING)

    assert lookup_event_ids(member_client, build_cell(asset_position)) == [str(event.id)]


def test_lookup_returns_an_event_once_for_several_cells(member_client, evening_concert):
    cells = [build_cell(), build_cell((52.499, BERLIN.lng))]

    assert lookup_event_ids(member_client, *cells) == [str(evening_concert.id)]


def test_lookup_includes_only_the_callers_pending_events(member, other_member, create_event):
    own_event, _ = (
        create_event(starts_at=EVENING, status=EventStatus.PENDING, created_by=proposer.id)
        for proposer in (member, other_member)
    )

    assert lookup_event_ids(member.client, build_cell()) == [str(own_event.id)]


def test_lookup_omits_an_excluded_venue(member_client, evening_concert):
    member_client.put(f"/media/excluded-venues/{evening_concert.venue_id}")

    assert lookup_event_ids(member_client, build_cell()) == []


def test_lookup_marks_an_attended_event(member, evening_concert, create_checkin):
    create_checkin(member, evening_concert)

    [item] = post_lookup(member.client, [build_cell()]).json()["items"]

    assert (item["hasCheckin"], item["isAttended"], item["isSaved"]) == (True, True, False)


@pytest.mark.parametrize("cells", [[], [build_cell((90, 180))], [build_cell((-90, -180))]])
def test_lookup_accepts_no_cells_and_the_extreme_cells(member_client, cells):
    assert post_lookup(member_client, cells).json() == {"items": []}


def test_lookup_accepts_the_maximum_number_of_cells(member_client, evening_concert):
    cells = [build_cell(day=EVENING - timedelta(days=age)) for age in range(MAX_LOOKUP_CELL_COUNT)]

    assert lookup_event_ids(member_client, *cells) == [str(evening_concert.id)]


@pytest.mark.parametrize(
    "cells",
    [
        [build_cell()] * (MAX_LOOKUP_CELL_COUNT + 1),
        [build_cell((91, 0))],
        [build_cell(day=date(9999, 12, 31))],
    ],
    ids=["too many", "latitude", "date"],
)
def test_lookup_refuses_invalid_cells(member_client, cells):
    assert post_lookup(member_client, cells).status_code == 422


def test_attended_windows_list_only_attended_events(
    member, evening_concert, live_concert, create_checkin
):
    create_checkin(member, evening_concert)

    [window] = member.client.get("/media/attended-event-windows").json()["items"]

    assert (window["windowStartsAt"], window["windowEndsAt"]) == (
        "2024-07-13T16:00:00Z",
        "2024-07-13T23:00:00Z",
    )
