from datetime import timedelta

import pytest

from houselights.accounts import service as accounts_service
from houselights.events.models import EventStatus
from houselights.leaderboards import jobs


@pytest.fixture
def fetch_ranking(context, run_async, guest_client):
    """Refresh the ranking and return (rank, name, check-ins), read one row per page."""

    def fetch():
        run_async(jobs.refresh_artist_ranking, context)
        items, cursor = [], ""
        while cursor is not None:
            params = {"limit": 1, "cursor": cursor}
            page = guest_client.get("/leaderboards/artists", params=params).json()
            items += page["items"]
            cursor = page["nextCursor"]
        return [(item["rank"], item["artist"]["name"], item["checkinCount"]) for item in items]

    return fetch


def test_equal_counts_share_a_rank(
    member, other_member, create_artist, create_event, create_checkin, fetch_ranking
):
    double_bill = create_event(artists=[create_artist("A"), create_artist("B")])
    create_checkin(member, double_bill)
    create_checkin(other_member, double_bill)
    create_checkin(member, create_event(artists=[create_artist("C")]))

    assert sorted(fetch_ranking()) == [(1, "A", 2), (1, "B", 2), (3, "C", 1)]


def test_checkin_counts_by_attendance_time_not_import_time(
    member, create_artist, create_event, create_checkin, fetch_ranking
):
    for age_days in (90, 91):
        artist = create_artist(f"{age_days} days")
        create_checkin(member, create_event(artists=[artist], starts_in=timedelta(days=-age_days)))

    assert fetch_ranking() == [(1, "90 days", 1)]


def test_refresh_updates_a_changed_count(
    member, other_member, artist, live_concert, create_checkin, fetch_ranking
):
    create_checkin(member, live_concert)
    fetch_ranking()

    create_checkin(other_member, live_concert)

    assert fetch_ranking() == [(1, artist.name, 2)]


def test_artist_leaves_after_90_days(member, live_concert, create_checkin, clock, fetch_ranking):
    create_checkin(member, live_concert)
    fetch_ranking()

    clock.advance(days=91)

    assert fetch_ranking() == []


def test_pending_event_does_not_count(member, create_event, create_checkin, fetch_ranking):
    create_checkin(member, create_event(status=EventStatus.PENDING, created_by=member.id))

    assert fetch_ranking() == []


def test_suspended_member_does_not_count(
    member, live_concert, create_checkin, call_service, clock, fetch_ranking
):
    create_checkin(member, live_concert)
    call_service(accounts_service.suspend_user, member.id, clock.now())

    assert fetch_ranking() == []
