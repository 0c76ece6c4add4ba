import pytest

from houselights.events.models import EventStatus
from houselights.events.queries import MemberViewer
from houselights.favorites import service as favorites_service
from tests.factories.media_items import build_unique_photo, post_media


@pytest.fixture
def share_assigned_photo():
    """Share a photo that is assigned by hand, which creates no check-in. Return its ID."""

    def share(member, event, content=None):
        media_id = post_media(member.client, content or build_unique_photo()).json()["id"]
        member.client.patch(f"/media/{media_id}", json={"eventId": str(event.id)})
        member.client.patch(f"/media/{media_id}", json={"visibility": "public"}).raise_for_status()
        return media_id

    return share


@pytest.fixture
def get_public_media_ids(guest_client):
    def get(event):
        return [
            item["id"] for item in guest_client.get(f"/events/{event.id}/media").json()["items"]
        ]

    return get


@pytest.fixture
def get_notification_titles():
    def get(member):
        return [item["title"] for item in member.client.get("/me/notifications").json()["items"]]

    return get


@pytest.fixture
def pending_concert(create_event, member):
    """A live concert that `member` proposed."""
    return create_event(status=EventStatus.PENDING, created_by=member.id)


@pytest.fixture
def save_event(call_service, clock):
    return lambda member, event: call_service(
        favorites_service.save_event, MemberViewer(member.id), event.id, clock.now()
    )
