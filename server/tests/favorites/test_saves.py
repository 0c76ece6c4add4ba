import pytest
from sqlalchemy import select

from houselights.events.models import EventStatus
from houselights.favorites import service
from houselights.favorites.models import SavedEvent


@pytest.fixture
def get_saved_event_ids(execute_sql):
    return lambda: execute_sql(select(SavedEvent.event_id)).scalars().all()


def test_saving_twice_stores_one_row(member_client, live_concert, get_saved_event_ids):
    member_client.put(f"/events/{live_concert.id}/save")

    response = member_client.put(f"/events/{live_concert.id}/save")

    assert response.status_code == 204
    assert get_saved_event_ids() == [live_concert.id]


def test_unsave_removes_the_row(member_client, live_concert, get_saved_event_ids):
    member_client.put(f"/events/{live_concert.id}/save")

    member_client.delete(f"/events/{live_concert.id}/save")

    assert get_saved_event_ids() == []


def test_saving_a_merged_id_saves_the_survivor(
    member_client, create_event, live_concert, redirect_event, get_saved_event_ids
):
    duplicate = create_event()
    redirect_event(duplicate, live_concert)

    member_client.put(f"/events/{duplicate.id}/save")

    assert get_saved_event_ids() == [live_concert.id]


def test_another_members_pending_event_cannot_be_saved(member_client, other_member, create_event):
    event = create_event(status=EventStatus.PENDING, created_by=other_member.id)

    assert member_client.put(f"/events/{event.id}/save").status_code == 404


def test_moving_saves_removes_duplicates(
    member_client, create_event, live_concert, call_service, get_saved_event_ids
):
    duplicate = create_event()
    member_client.put(f"/events/{duplicate.id}/save")
    member_client.put(f"/events/{live_concert.id}/save")

    call_service(service.move_event_rows, duplicate.id, live_concert.id)

    assert get_saved_event_ids() == [live_concert.id]
