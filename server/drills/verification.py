"""What must hold after a workload, whichever faults it met."""

from collections import Counter

from sqlalchemy import select

from drills.polling import wait_until
from drills.workload import EVENT_COUNT, MEMBER_COUNT
from houselights.checkins.models import CheckIn, CheckInMethod
from houselights.media.models import MediaItem, MediaVisibility
from tests.moderation.random_operations import (
    read_stored_counts,
    read_stored_scores,
    recompute_counts,
    recompute_scores,
)


def assert_writes_are_stored_once(deployment, api, workload):
    execute_sql = deployment.execute_sql

    # A lost location check-in would be replaced by its photo's media check-in.
    methods = execute_sql(select(CheckIn.method)).scalars()
    assert Counter(methods) == {CheckInMethod.LOCATION: MEMBER_COUNT * EVENT_COUNT}

    items = execute_sql(select(MediaItem.id, MediaItem.visibility))
    expected_items = dict.fromkeys(workload.uploads_by_media_id, MediaVisibility.PUBLIC)
    assert {str(media_id): visibility for media_id, visibility in items} == expected_items

    with api.create_client() as client:
        for media_id, (token, photo) in workload.uploads_by_media_id.items():
            headers = {"Authorization": f"Bearer {token}"}
            assert client.get(f"/media/{media_id}/original", headers=headers).content == photo
            assert client.get(f"/media/{media_id}/display").status_code == 200

    assert read_stored_scores(execute_sql) == recompute_scores(execute_sql)
    wait_until(lambda: read_stored_counts(execute_sql) == recompute_counts(execute_sql))


def describe_workload(workload):
    return (
        f"{len(workload.acknowledged_statuses)} acknowledged writes, "
        f"failed attempts by status: {dict(Counter(workload.failure_statuses))}"
    )
