import pytest
from sqlalchemy import select

from houselights.events.models import EventStatus
from houselights.favorites import service as favorites_service
from houselights.favorites.models import SavedEvent


@pytest.fixture
def target(live_concert):
    return live_concert


@pytest.fixture
def source(create_event, create_artist, artist):
    return create_event("Duplicate", artists=[create_artist("Juno Park"), artist])


@pytest.fixture
def merge(moderate):
    return lambda source, target: moderate(
        "events", source.id, "merge", targetEventId=str(target.id)
    )


def test_merged_id_resolves_to_the_survivor_with_both_lineups(source, target, merge, guest_client):
    merge(source, target)

    event = guest_client.get(f"/events/{source.id}").json()

    assert event["id"] == str(target.id)
    assert [artist["name"] for artist in event["artists"]] == ["Velvet Static", "Juno Park"]


def test_checkins_at_both_events_count_once(
    member, source, target, merge, post_checkin, get_points, get_fan_scores
):
    post_checkin(member.client, source).raise_for_status()
    post_checkin(member.client, target).raise_for_status()

    merge(source, target)

    assert get_points(member) == 10
    assert list(get_fan_scores(member).values()) == [10, 10]


def test_media_points_are_capped_after_a_merge(
    member, source, target, merge, share_assigned_photo, get_points
):
    for event in [source, target] * 3:
        share_assigned_photo(member, event)

    merge(source, target)

    assert get_points(member) == 10


def test_public_media_moves_to_the_survivor(
    member, source, target, merge, share_assigned_photo, get_public_media_ids
):
    media_id = share_assigned_photo(member, source)

    merge(source, target)

    assert get_public_media_ids(target) == [media_id]


def test_saves_move_without_duplicates(member, source, target, merge, save_event, execute_sql):
    save_event(member, source)
    save_event(member, target)

    merge(source, target)

    assert execute_sql(select(SavedEvent.event_id)).scalars().all() == [target.id]


def test_queued_checkin_for_the_merged_id_reaches_the_survivor(
    member, source, target, merge, post_checkin
):
    merge(source, target)

    assert post_checkin(member.client, source).json()["eventId"] == str(target.id)


def test_merging_a_proposal_credits_and_tells_its_proposer(
    member, pending_concert, target, merge, post_checkin, get_points, get_notification_titles
):
    post_checkin(member.client, pending_concert)

    merge(pending_concert, target)

    assert get_points(member) == 10
    assert get_notification_titles(member) == ["Your event was already listed"]


def test_failed_merge_changes_nothing(
    member, source, target, merge, share_assigned_photo, get_public_media_ids, monkeypatch
):
    media_id = share_assigned_photo(member, source)

    async def raise_error(*_):
        raise RuntimeError("move_event_rows failed")

    monkeypatch.setattr(favorites_service, "move_event_rows", raise_error)

    with pytest.raises(RuntimeError):
        merge(source, target)

    assert (get_public_media_ids(source), get_public_media_ids(target)) == ([media_id], [])


def test_event_cannot_be_merged_into_itself(target, merge):
    assert merge(target, target).status_code == 422


@pytest.mark.parametrize("status", [EventStatus.PENDING, EventStatus.CANCELLED])
def test_target_must_be_published(source, create_event, merge, status):
    assert merge(source, create_event(status=status)).status_code == 409


def test_opposite_merge_is_a_conflict(source, target, merge):
    merge(source, target)

    assert merge(target, source).status_code == 409
