from datetime import timedelta

import pytest

from houselights.events.models import EventStatus
from houselights.moderation.jobs import suggest_duplicate_events

# The local date of `live_concert`, which runs from 20:00 to 23:00.
LIVE_DATE = "2026-06-15"


@pytest.fixture
def find_duplicate_ids(member_client, build_event_body):
    def find(**fields):
        body = build_event_body(**{"startDate": LIVE_DATE} | fields)
        events = member_client.post("/proposals/duplicates", json=body).json()["events"]
        return [event["id"] for event in events]

    return find


@pytest.fixture
def run_duplicate_job(run_async, context):
    return lambda: run_async(suggest_duplicate_events, context)


def test_same_artist_name_in_the_same_city_is_a_likely_duplicate(find_duplicate_ids, live_concert):
    venue = {"name": "Astra", "lat": 52.51, "lng": 13.4}

    event_ids = find_duplicate_ids(artists=[{"name": "velvet static"}], venue=venue)

    assert event_ids == [str(live_concert.id)]


def test_similar_title_at_the_same_venue_is_a_likely_duplicate(find_duplicate_ids, live_concert):
    assert find_duplicate_ids(artists=[{"name": "Velvet Statik"}]) == [str(live_concert.id)]


@pytest.mark.parametrize(
    "fields",
    [
        {"startDate": "2026-06-16"},
        {"startTime": "14:00", "endTime": "16:00"},
        {"artists": [{"name": "Juno Park"}]},
        {"venue": {"name": "Paradiso", "lat": 52.36, "lng": 4.88}},
    ],
    ids=["next day", "matinee", "other artist", "other city"],
)
def test_different_event_is_not_a_likely_duplicate(find_duplicate_ids, fields):
    assert find_duplicate_ids(**fields) == []


def test_warning_omits_another_members_pending_event(
    find_duplicate_ids, other_member, propose_event
):
    propose_event(other_member, startDate="2026-07-01")

    assert find_duplicate_ids(startDate="2026-07-01") == []


def test_duplicate_proposal_is_suggested_at_once(member, propose_event, live_concert, list_queue):
    proposal_id = propose_event(member, startDate=LIVE_DATE).json()["id"]

    [pair] = list_queue("duplicates")

    assert {pair["firstEvent"]["id"], pair["secondEvent"]["id"]} == {
        proposal_id,
        str(live_concert.id),
    }


def test_job_suggests_each_pair_once(
    create_event, artist, live_concert, run_duplicate_job, list_queue
):
    create_event(artists=[artist])
    create_event(artists=[artist], starts_in=timedelta(days=1))
    create_event("Juno Park")

    run_duplicate_job()
    run_duplicate_job()

    assert len(list_queue("duplicates")) == 1


def test_private_event_is_never_suggested(
    create_event, artist, member, live_concert, run_duplicate_job, list_queue
):
    create_event(artists=[artist], status=EventStatus.PRIVATE, created_by=member.id)

    run_duplicate_job()

    assert list_queue("duplicates") == []


def test_dismissed_pair_is_not_suggested_again(
    create_event, artist, live_concert, run_duplicate_job, list_queue, moderate
):
    create_event(artists=[artist])
    run_duplicate_job()
    moderate("duplicates", list_queue("duplicates")[0]["id"], "dismiss")

    run_duplicate_job()

    assert list_queue("duplicates") == []


def test_merged_pair_leaves_the_queue(member, propose_event, live_concert, list_queue, moderate):
    proposal_id = propose_event(member, startDate=LIVE_DATE).json()["id"]

    moderate("events", proposal_id, "merge", targetEventId=str(live_concert.id))

    assert list_queue("duplicates") == []
