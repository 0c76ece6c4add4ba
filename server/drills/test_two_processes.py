"""Two API processes on one database and one bucket."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from drills.polling import wait_until
from drills.subscriptions import receive_message, subscribe_to_event
from houselights.scheduler import JOBS
from tests.factories.media_items import build_unique_photo, post_media, share_item

SHARE_COUNT = 10
MIN_JOB_RUN_COUNT = 30


@pytest.fixture
def apis(deployment, object_store):
    """Both start at once, so that they compete for the first run of every job."""
    deployment.use_object_store(object_store)
    deployment.environment["LOG_LEVEL"] = "DEBUG"
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(deployment.start_api) for _ in range(2)]
    return [future.result() for future in futures]


def list_job_runs(apis):
    return [
        (entry["job"], entry["interval_index"])
        for api in apis
        for entry in api.read_log_entries()
        if entry["event"] == "job_finished"
    ]


def test_share_on_one_process_reaches_a_subscriber_on_the_other(deployment, apis, report):
    [event] = deployment.import_live_events(1)
    sharing_api, subscribed_api = apis
    member_client = sharing_api.create_client(deployment.create_member(sharing_api))
    guest_client = subscribed_api.create_client()

    with subscribe_to_event(subscribed_api, event.id) as websocket:
        for _ in range(SHARE_COUNT):
            photo = build_unique_photo(datetime.now(UTC), (event.lat, event.lng))
            item = share_item(member_client, post_media(member_client, photo).json())

            assert receive_message(websocket, "event_media_changed")["eventId"] == str(event.id)
            assert guest_client.get(f"/media/{item['id']}/display").status_code == 200

    report(f"{SHARE_COUNT} shares announced and served by the other process")


def test_each_job_runs_once_per_interval(apis, report):
    wait_until(lambda: {name for name, _ in list_job_runs(apis)} == {job.name for job in JOBS})
    wait_until(lambda: len(list_job_runs(apis)) >= MIN_JOB_RUN_COUNT)

    run_counts = Counter(list_job_runs(apis))

    report(f"{run_counts.total()} runs of {len(JOBS)} jobs")
    assert set(run_counts.values()) == {1}
