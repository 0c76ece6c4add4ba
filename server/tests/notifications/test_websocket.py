from contextlib import suppress
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from houselights.accounts import sessions
from houselights.application import create_application
from houselights.events.models import EventStatus
from houselights.notifications import service
from houselights.notifications.models import NotificationKind
from houselights.notifications.websocket import MAX_TOPICS_PER_CONNECTION


@pytest.fixture
def websocket(guest_client):
    with guest_client.websocket_connect("/ws") as websocket:
        yield websocket


def subscribe(websocket, event_id):
    websocket.send_json({"type": "subscribe", "eventId": str(event_id)})
    assert websocket.receive_json() == {"type": "subscribed", "eventId": str(event_id)}


def authenticate(websocket, member):
    websocket.send_json({"type": "authenticate", "token": member.token})
    assert websocket.receive_json() == {"type": "authenticated"}


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_burst_of_checkins_arrives_as_one_count(
    websocket, create_member, live_concert, post_checkin, refresh_event_counts
):
    subscribe(websocket, live_concert.id)
    for _ in range(3):
        post_checkin(create_member().client, live_concert)

    refresh_event_counts()

    assert websocket.receive_json() == {
        "type": "event_counts",
        "eventId": str(live_concert.id),
        "checkinCount": 3,
        "mediaCount": 0,
    }


def test_share_on_one_application_reaches_a_websocket_on_another(
    context, member, live_concert, set_public_media_count, refresh_event_counts
):
    with (
        TestClient(create_application(context.settings, context.adapters)) as other_client,
        other_client.websocket_connect("/ws") as websocket,
    ):
        subscribe(websocket, live_concert.id)

        set_public_media_count(member, live_concert, 1)
        refresh_event_counts()

        message_types = [websocket.receive_json()["type"] for _ in range(2)]
    assert message_types == ["event_counts", "event_media_changed"]


def test_pending_event_publishes_nothing(
    websocket, member, create_event, create_checkin, refresh_event_counts, notify
):
    event = create_event(status=EventStatus.PENDING, created_by=member.id)
    authenticate(websocket, member)
    subscribe(websocket, event.id)

    create_checkin(member, event)
    refresh_event_counts()
    notify(member)

    assert websocket.receive_json()["type"] == "notification"


def test_unsubscribed_event_sends_nothing(
    websocket, member, live_concert, create_checkin, refresh_event_counts, notify
):
    subscribe(websocket, live_concert.id)
    websocket.send_json({"type": "unsubscribe", "eventId": str(live_concert.id)})
    authenticate(websocket, member)

    create_checkin(member, live_concert)
    refresh_event_counts()
    notify(member)

    assert websocket.receive_json()["type"] == "notification"


def test_member_receives_only_their_own_notification(websocket, member, other_member, notify):
    authenticate(websocket, member)

    notify(other_member, "Theirs")
    notify(member, "Mine")

    assert websocket.receive_json()["notification"]["title"] == "Mine"


def test_rolled_back_notification_is_not_sent(websocket, member, notify, call_service, clock):
    authenticate(websocket, member)

    async def notify_and_fail(db_session):
        draft = service.NotificationDraft(NotificationKind.SAVED_EVENT, "Rolled back", "")
        await service.notify_users(db_session, [member.id], draft, clock.now())
        raise RuntimeError

    with suppress(RuntimeError):
        call_service(notify_and_fail)
    notify(member, "Committed")

    assert websocket.receive_json()["notification"]["title"] == "Committed"


def test_revoked_session_is_closed_instead_of_notified(websocket, member, notify, call_service):
    authenticate(websocket, member)
    call_service(sessions.revoke_all_sessions, member.id)

    notify(member)

    assert receive_close_code(websocket) == 4401


def test_invalid_token_is_closed(websocket):
    websocket.send_json({"type": "authenticate", "token": "invalid"})

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "frame",
    [{"text": "not JSON"}, {"text": '{"type": "subscribe", "eventId": "1"}'}, {"bytes": b"\x00"}],
)
def test_malformed_command_is_closed(websocket, frame):
    websocket.send({"type": "websocket.receive", **frame})

    assert receive_close_code(websocket) == 1008


def test_subscriptions_are_limited(websocket):
    for _ in range(MAX_TOPICS_PER_CONNECTION):
        subscribe(websocket, uuid4())

    websocket.send_json({"type": "subscribe", "eventId": str(uuid4())})

    assert receive_close_code(websocket) == 1008


def test_listener_recovers_after_losing_its_connection(
    websocket, guest_client, member, notify, execute_sql
):
    authenticate(websocket, member)

    execute_sql(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND query ~ '^(LISTEN |SELECT 1$)'
        """)
    )

    assert receive_close_code(websocket) == 1013
    with guest_client.websocket_connect("/ws") as new_websocket:
        authenticate(new_websocket, member)
        notify(member)
        assert new_websocket.receive_json()["type"] == "notification"
