import json
from contextlib import contextmanager

from websockets.sync.client import connect

from drills.polling import WAIT_TIMEOUT_S


@contextmanager
def subscribe_to_event(api, event_id):
    with connect(f"{api.url.replace('http', 'ws', 1)}/ws", proxy=None) as websocket:
        websocket.send(json.dumps({"type": "subscribe", "eventId": str(event_id)}))
        receive_message(websocket, "subscribed")
        yield websocket


def receive_message(websocket, message_type):
    """Return the next message of `message_type`, and discard those before it."""
    while True:
        message = json.loads(websocket.recv(WAIT_TIMEOUT_S))
        if message["type"] == message_type:
            return message
