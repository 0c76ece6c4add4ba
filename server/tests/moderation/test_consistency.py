from concurrent.futures import ThreadPoolExecutor

import pytest

from houselights.events.models import EventStatus
from tests.factories.events import BERLIN, offset_position
from tests.moderation.random_operations import (
    RandomOperations,
    read_stored_counts,
    read_stored_scores,
    recompute_counts,
    recompute_scores,
)

OPERATION_WEIGHTS = {
    "check_in": 4,
    "remove_checkin": 1,
    "upload": 3,
    "share": 8,
    "unshare": 2,
    "reassign": 3,
    "delete": 1,
    "report": 2,
    "dismiss": 2,
    "uphold": 1,
    "merge": 2,
    "approve": 2,
    "cancel": 1,
    "restore": 2,
}
CONCURRENT_OPERATION_WEIGHTS = {
    "share": 6,
    "unshare": 4,
    "report": 2,
    "dismiss": 1,
    "merge": 2,
    "delete": 1,
    "reassign": 2,
    "check_in": 2,
}


@pytest.fixture
def create_operations(
    create_member, create_artist, create_venue, create_event, moderator, post_checkin
):
    """Five members, and five live events 3 km apart with overlapping line-ups. One is pending."""

    def create(seed):
        members = [create_member() for _ in range(5)]
        artists = [create_artist(f"Artist {index}") for index in range(3)]
        statuses = [EventStatus.PUBLISHED] * 4 + [EventStatus.PENDING]
        events = [
            create_event(
                artists=[artists[index % 3], artists[(index + 1) % 3]],
                venue=create_venue(**offset_position(BERLIN, 3_000 * index)._asdict()),
                status=status,
                created_by=members[0].id,
            )
            for index, status in enumerate(statuses)
        ]
        operations = RandomOperations(seed, members, events, moderator, post_checkin)
        for _ in range(12):
            operations.upload()
            operations.share()
        while not operations.report_ids:
            operations.report()
        return operations

    return create


@pytest.mark.parametrize("seed", range(5))
def test_scores_and_counts_equal_a_recomputation_after_every_operation(
    create_operations, execute_sql, refresh_event_counts, seed
):
    operations = create_operations(seed)

    for step_index in range(80):
        name, run_operation = operations.choose_operation(OPERATION_WEIGHTS)
        response = run_operation()

        step = f"step {step_index}: {name}"
        assert not response.is_server_error, step
        assert read_stored_scores(execute_sql) == recompute_scores(execute_sql), step
        refresh_event_counts()
        assert read_stored_counts(execute_sql) == recompute_counts(execute_sql), step


@pytest.mark.parametrize("seed", range(5))
def test_concurrent_operations_on_the_same_rows_do_not_deadlock(
    create_operations, execute_sql, refresh_event_counts, seed
):
    operations = create_operations(seed)
    functions = [operations.choose_operation(CONCURRENT_OPERATION_WEIGHTS)[1] for _ in range(100)]

    with ThreadPoolExecutor(max_workers=8) as executor:
        responses = list(executor.map(lambda run_operation: run_operation(), functions))

    refresh_event_counts()
    assert [response.url.path for response in responses if response.is_server_error] == []
    assert read_stored_scores(execute_sql) == recompute_scores(execute_sql)
    assert read_stored_counts(execute_sql) == recompute_counts(execute_sql)
