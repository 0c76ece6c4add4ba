from datetime import timedelta

import pytest

from houselights.accounts.service import suspend_user
from houselights.discovery.jobs import refresh_trend_scores
from houselights.events.models import EventStatus
from houselights.favorites.service import replace_spotify_follows
from tests.factories.media_items import patch_item, upload_photo


@pytest.fixture
def get_trend_score(run_async, context, guest_client, artist, live_concert):
    def refresh_and_get():
        run_async(refresh_trend_scores, context)
        return guest_client.get(f"/artists/{artist.id}").json()["trendScore"]

    return refresh_and_get


def test_checkin_counts_three(member_client, live_concert, post_checkin, get_trend_score):
    post_checkin(member_client, live_concert)

    assert get_trend_score() == 3


def test_manual_follow_counts_two(member_client, artist, get_trend_score):
    member_client.put(f"/artists/{artist.id}/follow")

    assert get_trend_score() == 2


def test_save_counts_one(member_client, live_concert, get_trend_score):
    member_client.put(f"/events/{live_concert.id}/save")

    assert get_trend_score() == 1


@pytest.mark.parametrize(("visibility", "expected"), [("public", 1), ("private", 0)])
def test_only_public_media_counts(
    member_client, live_concert, get_trend_score, visibility, expected
):
    item = upload_photo(member_client)
    patch_item(member_client, item, eventId=str(live_concert.id), visibility=visibility)

    assert get_trend_score() == expected


def test_event_activity_counts_for_a_support_act(
    member_client, create_event, create_artist, artist, get_trend_score
):
    event = create_event(artists=[create_artist("Headliner"), artist])
    member_client.put(f"/events/{event.id}/save")

    assert get_trend_score() == pytest.approx(1, abs=0.01)


def test_more_published_events_break_a_tie_below_any_action(past_concert, get_trend_score):
    assert 0 < get_trend_score() < 0.01


@pytest.mark.parametrize(("age_days", "expected"), [(14, 1), (28, 0.5), (91, 0)])
def test_score_halves_every_14_days_until_day_90(
    member_client, artist, clock, get_trend_score, age_days, expected
):
    member_client.put(f"/artists/{artist.id}/follow")
    get_trend_score()

    clock.advance(days=age_days)

    assert get_trend_score() == pytest.approx(expected)


def test_spotify_follow_does_not_count(member, artist, call_service, clock, get_trend_score):
    call_service(replace_spotify_follows, member.id, [artist.id], clock.now())

    assert get_trend_score() == 0


def test_private_event_does_not_count(member, artist, create_event, get_trend_score):
    event = create_event(
        artists=[artist],
        starts_in=timedelta(days=1),
        status=EventStatus.PRIVATE,
        created_by=member.id,
    )
    member.client.put(f"/events/{event.id}/save")

    assert get_trend_score() == 0


def test_suspended_member_does_not_count(member, artist, call_service, clock, get_trend_score):
    member.client.put(f"/artists/{artist.id}/follow")
    call_service(suspend_user, member.id, clock.now())

    assert get_trend_score() == 0
