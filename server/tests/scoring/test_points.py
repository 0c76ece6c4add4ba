from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from houselights.events import service as events_service
from houselights.events.models import EventStatus
from houselights.scoring import service
from houselights.scoring.points import Contribution

item_counts = st.integers(0, 10_000)


@given(st.booleans(), item_counts)
def test_one_more_item_adds_2_points_up_to_the_fifth(has_checkin, item_count):
    contribution = Contribution(has_checkin, item_count)

    gain = replace(contribution, public_media_count=item_count + 1).points - contribution.points

    assert gain == (2 if item_count < 5 else 0)


@given(item_counts)
def test_checkin_adds_10_points_whatever_was_shared(item_count):
    assert Contribution(True, item_count).points - Contribution(False, item_count).points == 10


@given(item_counts)
def test_media_without_a_checkin_earns_no_fan_points(item_count):
    assert Contribution(False, item_count).fan_points == 0


def test_checkin_credits_each_artist_and_the_profile_once(
    member, artist, create_artist, create_event, create_checkin, get_points, get_fan_scores
):
    support_artist = create_artist("Juno Park")

    create_checkin(member, create_event(artists=[artist, support_artist]))

    assert get_points(member) == 10
    assert get_fan_scores(member) == {artist.id: 10, support_artist.id: 10}


def test_checkin_brings_earlier_media_points_into_the_fan_score(
    member, artist, live_concert, create_checkin, set_public_media_count, get_fan_scores
):
    set_public_media_count(member, live_concert, 3)

    create_checkin(member, live_concert)

    assert get_fan_scores(member) == {artist.id: 16}


def test_repeated_media_count_is_idempotent(
    member, live_concert, set_public_media_count, get_points
):
    set_public_media_count(member, live_concert, 6)
    set_public_media_count(member, live_concert, 6)

    assert get_points(member) == 10


@pytest.mark.parametrize(
    ("initial_status", "new_status", "expected_points"),
    [
        (EventStatus.PENDING, EventStatus.PUBLISHED, 20),
        (EventStatus.PUBLISHED, EventStatus.CANCELLED, 10),
    ],
)
def test_only_published_events_count(
    member,
    artist,
    past_concert,
    create_event,
    create_checkin,
    set_event_status,
    call_service,
    get_points,
    get_fan_scores,
    initial_status,
    new_status,
    expected_points,
):
    event = create_event(artists=[artist], status=initial_status, created_by=member.id)
    create_checkin(member, past_concert)
    create_checkin(member, event)
    set_event_status(event, new_status)

    call_service(service.recompute_event, event.id)

    assert get_points(member) == expected_points
    assert get_fan_scores(member) == {artist.id: expected_points}


def test_lineup_change_moves_the_fan_score(
    member, live_concert, create_artist, create_checkin, call_service, get_fan_scores
):
    new_artist = create_artist("Juno Park")
    create_checkin(member, live_concert)

    async def replace_lineup(db_session):
        event = (await events_service.lock_events(db_session, [live_concert.id]))[live_concert.id]
        draft = events_service.build_event_draft(event, [new_artist.id])
        await events_service.update_event(db_session, event, draft)
        await service.recompute_event(db_session, event.id)

    call_service(replace_lineup)

    assert get_fan_scores(member) == {new_artist.id: 10}


def test_merge_counts_one_checkin_and_caps_the_combined_media(
    member,
    artist,
    live_concert,
    create_event,
    create_checkin,
    set_public_media_count,
    redirect_event,
    call_service,
    get_points,
    get_fan_scores,
):
    duplicate = create_event(artists=[artist])
    for event in (live_concert, duplicate):
        create_checkin(member, event)
        set_public_media_count(member, event, 4)
    redirect_event(duplicate, live_concert)

    call_service(service.move_event_rows, duplicate.id, live_concert.id)
    call_service(service.recompute_event, live_concert.id)

    assert get_points(member) == 20
    assert get_fan_scores(member) == {artist.id: 20}
