from datetime import timedelta

from houselights.accounts import service as accounts_service
from houselights.events import service as events_service
from houselights.scoring import jobs, service


def test_refresh_stores_both_counts(
    member,
    other_member,
    live_concert,
    create_checkin,
    set_public_media_count,
    refresh_event_counts,
    get_event_counts,
):
    create_checkin(member, live_concert)
    set_public_media_count(member, live_concert, 7)
    set_public_media_count(other_member, live_concert, 2)

    refresh_event_counts()

    assert get_event_counts(live_concert) == (1, 9)


def test_burst_of_checkins_is_recounted_once(
    create_member, live_concert, create_checkin, refresh_event_counts
):
    for _ in range(5):
        create_checkin(create_member(), live_concert)

    assert [refresh_event_counts(), refresh_event_counts()] == [1, 0]


def test_locked_event_is_recounted_by_the_next_run(
    context,
    member,
    live_concert,
    create_checkin,
    call_service,
    refresh_event_counts,
    get_event_counts,
):
    create_checkin(member, live_concert)

    async def run_job_while_locked(db_session):
        await events_service.lock_events(db_session, [live_concert.id])
        await jobs.refresh_event_counts(context)

    call_service(run_job_while_locked)
    assert get_event_counts(live_concert) == (0, 0)
    refresh_event_counts()

    assert get_event_counts(live_concert) == (1, 0)


def test_job_works_through_a_backlog_of_several_batches(
    context, member, create_event, create_checkin, run_async, get_event_counts, monkeypatch
):
    monkeypatch.setattr(service, "RECOUNT_BATCH_SIZE", 2)
    events = [create_event(starts_in=timedelta(days=-index)) for index in range(1, 6)]
    for event in events:
        create_checkin(member, event)

    run_async(jobs.refresh_event_counts, context)

    assert [get_event_counts(event) for event in events] == [(1, 0)] * 5


def test_suspended_member_is_not_counted(
    member,
    live_concert,
    create_checkin,
    call_service,
    clock,
    refresh_event_counts,
    get_event_counts,
):
    create_checkin(member, live_concert)
    refresh_event_counts()
    call_service(accounts_service.suspend_user, member.id, clock.now())

    call_service(service.request_recount_for_user, member.id)
    refresh_event_counts()

    assert get_event_counts(live_concert) == (0, 0)


def test_removed_user_leaves_no_score(
    member,
    live_concert,
    create_checkin,
    call_service,
    refresh_event_counts,
    get_event_counts,
    get_fan_scores,
):
    create_checkin(member, live_concert)
    refresh_event_counts()

    call_service(service.remove_user, member.id)
    refresh_event_counts()

    assert (get_event_counts(live_concert), get_fan_scores(member)) == ((0, 0), {})
