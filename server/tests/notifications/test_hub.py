import asyncio
from uuid import uuid4

import pytest

from houselights.notifications.hub import MAX_PENDING_MESSAGES, Envelope, Hub, Subscriber
from houselights.notifications.messages import EventCountsMessage, EventMediaChangedMessage

TOPIC = "event:1"
EVENT_ID = uuid4()


def build_counts_envelope(checkin_count, event_id=EVENT_ID):
    message = EventCountsMessage(event_id=event_id, checkin_count=checkin_count, media_count=0)
    return Envelope.from_message(TOPIC, message)


def dequeue_messages(subscribers):
    async def dequeue_all():
        return [await subscriber.dequeue() for subscriber in subscribers]

    return asyncio.run(dequeue_all())


@pytest.fixture
def hub():
    hub = Hub()
    hub.is_listening.set()
    return hub


def add_subscriber(hub):
    subscriber = Subscriber()
    hub.subscribe(subscriber, TOPIC)
    return subscriber


def test_2000_subscribers_each_receive_the_update(hub):
    subscribers = [add_subscriber(hub) for _ in range(2_000)]

    hub.dispatch(build_counts_envelope(1))

    assert dequeue_messages(subscribers) == [build_counts_envelope(1)] * 2_000


def test_unsent_counts_are_replaced_without_losing_a_media_change(hub):
    subscriber = add_subscriber(hub)
    media_envelope = Envelope.from_message(TOPIC, EventMediaChangedMessage(event_id=EVENT_ID))

    hub.dispatch(media_envelope)
    for checkin_count in range(1_000):
        hub.dispatch(build_counts_envelope(checkin_count))

    assert dequeue_messages([subscriber] * 2) == [media_envelope, build_counts_envelope(999)]


def test_stalled_subscriber_is_closed_and_delays_no_other(hub):
    stalled_subscriber, active_subscriber = add_subscriber(hub), add_subscriber(hub)
    envelopes = [build_counts_envelope(1, uuid4()) for _ in range(MAX_PENDING_MESSAGES + 1)]

    received = []
    for envelope in envelopes:
        hub.dispatch(envelope)
        received += dequeue_messages([active_subscriber])

    assert received == envelopes
    assert dequeue_messages([stalled_subscriber]) == [None]


def test_subscriber_is_closed_while_the_listener_is_down():
    subscriber = add_subscriber(Hub())

    assert dequeue_messages([subscriber]) == [None]
