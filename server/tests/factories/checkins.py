import pytest

from houselights.checkins import service
from houselights.core.geo import Position
from houselights.scoring import service as scoring_service


@pytest.fixture
def post_checkin(clock):
    """Send a location check-in, by default captured now at the venue, and return the response."""

    def post(client, event, *, position=None, captured_at=None, **fields):
        position = position or Position(event.venue.lat, event.venue.lng)
        body = {**position._asdict(), "capturedAt": (captured_at or clock.now()).isoformat()}
        return client.post(f"/events/{event.id}/checkin", json=body | fields)

    return post


@pytest.fixture
def create_checkin(call_service, clock):
    """Give the member a media check-in at the event's start, whenever the event is."""

    def create(member, event):
        return call_service(
            service.create_media_checkin,
            member.id,
            event.id,
            attended_at=event.starts_at,
            distance_m=0,
            now=clock.now(),
        )

    return create


@pytest.fixture
def set_public_media_count(call_service):
    """Score the member's public items at the event without storing any media."""
    return lambda member, event, item_count: call_service(
        scoring_service.set_public_media_count, member.id, event.id, item_count
    )


@pytest.fixture
def refresh_event_counts(call_service):
    return lambda: call_service(scoring_service.refresh_event_counts)
