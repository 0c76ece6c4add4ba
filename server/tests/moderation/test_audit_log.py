import pytest
from sqlalchemy import delete

from houselights.accounts.models import User
from houselights.events.models import EventStatus
from houselights.moderation.models import AuditAction


@pytest.fixture
def get_logged_actions(list_queue):
    return lambda: [entry["action"] for entry in list_queue("audit-log")]


def test_every_kind_of_action_is_logged(
    member,
    live_concert,
    pending_concert,
    create_event,
    propose_event,
    share_assigned_photo,
    report_media,
    post_checkin,
    build_event_body,
    moderate,
    moderator_client,
    list_queue,
    get_logged_actions,
):
    post_checkin(member.client, live_concert)
    duplicate_id = propose_event(member, startDate="2026-06-15").json()["id"]

    moderate("duplicates", list_queue("duplicates")[0]["id"], "dismiss")
    moderate("events", duplicate_id, "merge", targetEventId=str(live_concert.id))
    moderate("reports", report_media(share_assigned_photo(member, live_concert)), "uphold")
    moderate("reports", report_media(share_assigned_photo(member, live_concert)), "dismiss")
    moderator_client.put(f"/moderation/events/{pending_concert.id}", json=build_event_body())
    for action in ("approve", "cancel", "restore"):
        moderate("events", pending_concert.id, action)
    moderate("events", create_event(status=EventStatus.PENDING).id, "reject", reason="Reason")
    moderate("events", live_concert.id, "checkins", member.id, "revoke", reason="Reason")
    moderate("members", member.id, "suspend", reason="Reason")
    moderate("members", member.id, "reinstate")

    assert sorted(get_logged_actions()) == sorted(AuditAction)


def test_entry_names_the_moderator_the_member_and_the_reason(member, moderate, list_queue):
    moderate("members", member.id, "suspend", reason="Spam")

    [entry] = list_queue("audit-log")

    assert entry["moderator"]["displayName"] == "Morgan"
    assert (entry["member"]["displayName"], entry["note"]) == ("Robin", "Spam")


def test_newest_entry_is_first(live_concert, moderate, clock, get_logged_actions):
    moderate("events", live_concert.id, "cancel")
    clock.advance(minutes=1)
    moderate("events", live_concert.id, "restore")

    assert get_logged_actions() == ["restore_event", "cancel_event"]


def test_refused_action_is_not_logged(live_concert, moderate, get_logged_actions):
    moderate("events", live_concert.id, "approve")

    assert get_logged_actions() == []


def test_entry_is_anonymised_when_its_member_is_purged(member, moderate, execute_sql, list_queue):
    moderate("members", member.id, "suspend", reason="Spam")

    execute_sql(delete(User).where(User.id == member.id))

    assert [entry["member"] for entry in list_queue("audit-log")] == [None]
