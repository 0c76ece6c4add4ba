import pytest

from houselights.notifications import service
from houselights.notifications.models import NotificationKind


@pytest.fixture
def notify(call_service, clock):
    def send(member, title="Approved", kind=NotificationKind.MODERATION_OUTCOME, **fields):
        draft = service.NotificationDraft(kind, title, **{"body": "Thank you."} | fields)
        call_service(service.notify_users, [member.id], draft, clock.now())

    return send


@pytest.fixture
def fetch_inbox():
    return lambda member: member.client.get("/me/notifications").json()["items"]
