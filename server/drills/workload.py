"""Members who check in, upload and share at the same time, and retry as the app does."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Event

import httpx

from drills.polling import wait_until
from tests.factories.media_items import build_unique_photo, patch_item, post_media

MEMBER_COUNT = 8
EVENT_COUNT = 15
# A check-in, an upload and a share per member and event.
WRITE_COUNT = 3 * MEMBER_COUNT * EVENT_COUNT


def post_checkin(client, event):
    body = {"lat": event.lat, "lng": event.lng, "capturedAt": datetime.now(UTC).isoformat()}
    return client.post(f"/events/{event.id}/checkin", json=body)


class Workload:
    """No acknowledged write is sent again, so a retry cannot hide a lost one."""

    def __init__(self, deployment, api):
        self._api = api
        self.events = deployment.import_live_events(EVENT_COUNT)
        self._is_aborted = Event()
        self.tokens = [deployment.create_member(api) for _ in range(MEMBER_COUNT)]
        self.acknowledged_statuses = []
        # The status of each failed attempt, or None if it had no response.
        self.failure_statuses = []
        # The owner's token and the uploaded bytes.
        self.uploads_by_media_id = {}

    def run(self, inject_fault=None, fault_count=0):
        """Send every write, and call `inject_fault` at `fault_count` evenly spaced points."""
        with ThreadPoolExecutor(MEMBER_COUNT) as executor:
            futures = [executor.submit(self._attend_events, token) for token in self.tokens]
            try:
                for fault_number in range(1, fault_count + 1):
                    self._wait_for_writes(WRITE_COUNT * fault_number // (fault_count + 1), futures)
                    inject_fault()
                for future in futures:
                    future.result()
            finally:
                self._is_aborted.set()

    def wait_for_failures(self):
        """Keep a fault in place until as many attempts have failed as there are members."""
        expected_count = len(self.failure_statuses) + MEMBER_COUNT
        wait_until(lambda: len(self.failure_statuses) >= expected_count)

    def _wait_for_writes(self, write_count, futures):
        def has_enough_writes():
            for future in futures:
                if future.done():
                    future.result()
            return len(self.acknowledged_statuses) >= write_count

        wait_until(has_enough_writes)

    def _attend_events(self, token):
        with self._api.create_client(token) as client:
            for event in self.events:
                # 409 and 200 answer the retry of a write whose first response was lost.
                self._send_write([201, 409], post_checkin, client, event)
                photo = build_unique_photo(datetime.now(UTC), (event.lat, event.lng))
                item = self._send_write([201, 200], post_media, client, photo).json()
                self.uploads_by_media_id[item["id"]] = (token, photo)
                self._send_write([200], patch_item, client, item, visibility="public")

    def _send_write(self, expected_statuses, send_request, *arguments, **options):
        def attempt_request():
            assert not self._is_aborted.is_set()
            try:
                response = send_request(*arguments, **options)
            except httpx.TransportError:
                self.failure_statuses.append(None)
                return None
            if response.is_server_error:
                self.failure_statuses.append(response.status_code)
                return None
            return response

        response = wait_until(attempt_request)
        assert response.status_code in expected_statuses, response.text
        self.acknowledged_statuses.append(response.status_code)
        return response
