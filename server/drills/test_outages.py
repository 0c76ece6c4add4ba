"""Each drill breaks one part during a workload. Only a killed API is restarted."""

import pytest

from drills.polling import wait_until
from drills.subscriptions import receive_message, subscribe_to_event
from drills.verification import assert_writes_are_stored_once, describe_workload
from drills.workload import Workload, post_checkin

API_KILL_COUNT = 5
OUTAGE_COUNT = 3


def test_killed_api_loses_no_write(deployment, report):
    api = deployment.start_api()
    workload = Workload(deployment, api)

    def kill_and_start_api():
        api.kill()
        api.start()

    workload.run(kill_and_start_api, API_KILL_COUNT)

    report(f"{API_KILL_COUNT} kills, {describe_workload(workload)}")
    assert set(workload.failure_statuses) == {None}
    assert_writes_are_stored_once(deployment, api, workload)


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_database_restart_loses_no_write(cluster, deployment, report, shutdown_mode):
    api = deployment.start_api()
    workload = Workload(deployment, api)

    def restart_database():
        cluster.stop(shutdown_mode)
        try:
            workload.wait_for_failures()
        finally:
            cluster.start()

    workload.run(restart_database, OUTAGE_COUNT)

    report(f"{OUTAGE_COUNT} restarts, {describe_workload(workload)}")
    assert set(workload.failure_statuses) == {503}
    assert_writes_are_stored_once(deployment, api, workload)


def test_live_updates_resume_after_a_database_restart(cluster, deployment):
    [event] = deployment.import_live_events(1)
    api = deployment.start_api()
    client = api.create_client(deployment.create_member(api))

    cluster.stop("immediate")
    cluster.start()
    wait_until(lambda: client.get("/ready").is_success)

    with subscribe_to_event(api, event.id) as websocket:
        post_checkin(client, event).raise_for_status()
        assert receive_message(websocket, "event_counts")["checkinCount"] == 1


def test_stopped_object_store_loses_no_write(deployment, object_store, report):
    deployment.use_object_store(object_store)
    api = deployment.start_api()
    workload = Workload(deployment, api)

    def restart_object_store():
        object_store.stop()
        workload.wait_for_failures()
        object_store.start()

    workload.run(restart_object_store, OUTAGE_COUNT)

    report(f"{OUTAGE_COUNT} outages, {describe_workload(workload)}")
    assert set(workload.failure_statuses) == {503}
    assert_writes_are_stored_once(deployment, api, workload)


def test_full_object_store_loses_no_write(deployment, object_store, report):
    deployment.use_object_store(object_store)
    api = deployment.start_api()
    workload = Workload(deployment, api)

    def fill_and_free_object_store():
        object_store.is_full = True
        workload.wait_for_failures()
        object_store.is_full = False

    workload.run(fill_and_free_object_store, OUTAGE_COUNT)

    report(f"full {OUTAGE_COUNT} times, {describe_workload(workload)}")
    assert set(workload.failure_statuses) == {503}
    assert_writes_are_stored_once(deployment, api, workload)
