from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from houselights.events.models import EventStatus, Venue
from tests.factories.events import BERLIN, offset_position
from tests.factories.media_items import build_unique_photo, post_media

NEW_VENUE = {"name": "Shibuya Basement", "lat": 35.6595, "lng": 139.7005}


def test_proposal_is_stored_as_pending(member, propose_event):
    response = propose_event(member)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_title_defaults_to_the_headliner(member, propose_event):
    event = propose_event(member, artists=[{"name": "Juno Park"}, {"name": "Mara"}]).json()

    assert event["title"] == "Juno Park"


def test_lineup_keeps_the_order_of_new_and_existing_artists(member, artist, propose_event):
    artists = [{"name": "Juno Park"}, {"id": str(artist.id)}, {"name": "juno park"}]

    event = propose_event(member, artists=artists).json()

    assert [entry["name"] for entry in event["artists"]] == ["Juno Park", artist.name]


def test_new_venue_takes_its_country_and_time_zone_from_its_position(member, propose_event):
    event = propose_event(member, venue=NEW_VENUE).json()

    assert (event["venue"]["country"], event["timeZone"]) == ("JP", "Asia/Tokyo")
    assert event["startsAt"] == "2026-07-01T11:00:00Z"


def test_new_venue_resolves_to_a_public_one_with_the_same_name_nearby(member, venue, propose_event):
    position = offset_position(venue, 100)

    event = propose_event(member, venue={"name": venue.name.upper(), **position._asdict()}).json()

    assert event["venue"]["id"] == str(venue.id)


def test_end_time_before_the_start_time_is_on_the_next_day(member, propose_event):
    event = propose_event(member, startTime="23:00", endTime="01:00").json()

    assert (event["startsAt"], event["endsAt"]) == ("2026-07-01T21:00:00Z", "2026-07-01T23:00:00Z")


def test_missing_times_are_estimated(member, propose_event):
    event = propose_event(member, startTime=None, endTime=None).json()

    assert (event["isStartEstimated"], event["isEndEstimated"]) == (True, True)


@pytest.mark.parametrize(
    "fields",
    [
        {"artists": []},
        {"artists": [{"name": "  "}]},
        {"artists": [{"name": "x" * 301}]},
        {"venue": NEW_VENUE | {"lat": 91}},
        {"venue": {"name": "No position"}},
        {"endDate": "2026-06-30"},
        {"endDate": "2026-09-01"},
        {"startDate": "9999-12-31"},
        {"startTime": "20:00+02:00"},
        {"title": "\x00"},
    ],
)
def test_invalid_proposal_is_refused(member, propose_event, fields):
    assert propose_event(member, **fields).status_code == 422


def test_proposal_cannot_use_another_members_unpublished_artist(
    member, other_member, propose_event
):
    [artist] = propose_event(other_member, artists=[{"name": "Unannounced"}]).json()["artists"]

    assert propose_event(member, artists=[{"id": artist["id"]}]).status_code == 404


def test_proposal_cannot_use_another_members_unpublished_venue(member, other_member, propose_event):
    venue = propose_event(other_member, venue=NEW_VENUE).json()["venue"]

    assert propose_event(member, venue={"id": venue["id"]}).status_code == 404


def test_pending_names_are_absent_from_search(member, guest_client, propose_event):
    propose_event(member, artists=[{"name": "Shibuya Quartet"}], venue=NEW_VENUE)

    results = guest_client.get("/search", params={"q": "shibuya"}).json()

    assert (results["artists"], results["events"], results["venues"]) == ([], [], [])


def test_proposal_matches_the_proposers_unmatched_photo(member, propose_event, clock):
    taken_at = clock.now() - timedelta(days=5)
    post_media(member.client, build_unique_photo(taken_at=taken_at, position=BERLIN))

    event = propose_event(member, startDate="2026-06-10").json()

    assert member.client.get("/media").json()["items"][0]["eventId"] == event["id"]


def test_my_proposals_lists_only_own_proposals_with_their_status(
    member, other_member, propose_event, moderate, create_private_event
):
    rejected_id = propose_event(member).json()["id"]
    propose_event(member, startDate="2026-08-01")
    propose_event(other_member)
    create_private_event()
    moderate("events", rejected_id, "reject", reason="No such show")

    items = member.client.get("/me/proposals").json()["items"]

    assert [(item["status"], item["rejectionReason"]) for item in items] == [
        ("pending", None),
        ("rejected", "No such show"),
    ]


def test_private_event_becomes_the_proposal(member, propose_event, create_private_event):
    private_event_id = create_private_event()["id"]

    event = propose_event(member, privateEventId=private_event_id).json()

    assert (event["id"], event["status"]) == (private_event_id, "pending")


def test_proposing_a_private_event_deletes_its_unused_venue(
    member, propose_event, create_private_event, execute_sql
):
    private_event_id = create_private_event(venueName="A friend's garden")["id"]

    propose_event(member, privateEventId=private_event_id)

    assert execute_sql(select(func.count()).where(~Venue.is_public)).scalar_one() == 0


def test_another_members_private_event_cannot_be_proposed(
    other_member, propose_event, create_private_event
):
    private_event_id = create_private_event()["id"]

    assert propose_event(other_member, privateEventId=private_event_id).status_code == 404


def test_unknown_private_event_cannot_be_proposed(member, propose_event):
    assert propose_event(member, privateEventId=str(uuid4())).status_code == 404


def test_approved_event_cannot_be_rewritten_as_a_private_event(
    member, propose_event, pending_concert, set_event_status
):
    set_event_status(pending_concert, EventStatus.PUBLISHED)

    assert propose_event(member, privateEventId=str(pending_concert.id)).status_code == 409
