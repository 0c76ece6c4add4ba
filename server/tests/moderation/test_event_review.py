from datetime import timedelta

import pytest

from houselights.core.geo import Position
from houselights.events.models import EventStatus
from tests.factories.catalogue import list_entries
from tests.factories.events import BERLIN, offset_position
from tests.factories.media_items import build_unique_photo, post_media


def get_status(client, event):
    return client.get(f"/events/{event.id}").json()["status"]


def test_queue_lists_pending_events_with_their_proposer(
    member, pending_concert, live_concert, list_queue
):
    [row] = list_queue("events")

    assert (row["id"], row["proposer"]["id"]) == (str(pending_concert.id), str(member.id))


def test_summary_counts_each_queue(
    member, live_concert, propose_event, share_assigned_photo, report_media, moderator_client
):
    propose_event(member, startDate="2026-06-15")
    propose_event(member)
    report_media(share_assigned_photo(member, live_concert), report_count=2)

    assert moderator_client.get("/moderation/summary").json() == {
        "reportedMediaCount": 1,
        "pendingEventCount": 2,
        "suggestedDuplicateCount": 1,
    }


def test_approval_publishes_the_event(pending_concert, moderate, guest_client):
    moderate("events", pending_concert.id, "approve")

    assert get_status(guest_client, pending_concert) == "published"


def test_approval_replaces_another_members_private_event(
    member_client, other_member, artist, create_private_event, propose_event, moderate
):
    create_private_event(date="2019-05-12", artistNames=[artist.name])
    proposal = propose_event(other_member, startDate="2019-05-12").json()

    moderate("events", proposal["id"], "approve")

    assert [entry["event"]["id"] for entry in list_entries(member_client)] == [proposal["id"]]


def test_proposers_points_start_at_approval(
    member, pending_concert, post_checkin, moderate, get_points
):
    post_checkin(member.client, pending_concert).raise_for_status()
    assert get_points(member) == 0

    moderate("events", pending_concert.id, "approve")

    assert get_points(member) == 10


def test_approval_matches_other_members_unmatched_photos(
    other_member, pending_concert, clock, moderate, get_points
):
    post_media(other_member.client, build_unique_photo(taken_at=clock.now(), position=BERLIN))

    moderate("events", pending_concert.id, "approve")

    assert get_points(other_member) == 10


def test_proposer_is_told_about_an_approval(
    member, pending_concert, moderate, get_notification_titles
):
    moderate("events", pending_concert.id, "approve")

    assert get_notification_titles(member) == ["Your event was approved"]


def test_proposer_is_told_the_reason_for_a_rejection(member, pending_concert, moderate):
    moderate("events", pending_concert.id, "reject", reason="Not a concert")

    [notification] = member.client.get("/me/notifications").json()["items"]

    assert "Not a concert" in notification["body"]


def test_rejected_event_stays_in_the_proposers_catalogue(member, propose_event, moderate):
    event_id = propose_event(member, startDate="2026-05-01").json()["id"]

    moderate("events", event_id, "reject", reason="No source")

    assert event_id in member.client.get("/catalogue").text


def test_rejection_needs_a_reason(pending_concert, moderate):
    assert moderate("events", pending_concert.id, "reject", reason=" ").status_code == 422


@pytest.mark.parametrize(
    ("status", "action"),
    [
        (EventStatus.PUBLISHED, "approve"),
        (EventStatus.REJECTED, "approve"),
        (EventStatus.PUBLISHED, "reject"),
        (EventStatus.PENDING, "cancel"),
        (EventStatus.PENDING, "restore"),
    ],
)
def test_decision_in_the_wrong_status_is_a_conflict(create_event, moderate, status, action):
    event = create_event(status=status)

    assert moderate("events", event.id, action, reason="Reason").status_code == 409


def test_private_event_is_not_found_for_a_moderator(create_private_event, moderate):
    assert moderate("events", create_private_event()["id"], "approve").status_code == 404


def test_cancellation_removes_points(member, live_concert, post_checkin, moderate, get_points):
    post_checkin(member.client, live_concert)

    moderate("events", live_concert.id, "cancel")

    assert (get_status(member.client, live_concert), get_points(member)) == ("cancelled", 0)


def test_restoring_a_cancelled_event_restores_points(
    member, live_concert, post_checkin, moderate, get_points
):
    post_checkin(member.client, live_concert)
    moderate("events", live_concert.id, "cancel")

    moderate("events", live_concert.id, "restore")

    assert get_points(member) == 10


def test_savers_are_told_about_a_cancellation(
    member, upcoming_concert, moderate, get_notification_titles, save_event
):
    save_event(member, upcoming_concert)

    moderate("events", upcoming_concert.id, "cancel")

    assert len(get_notification_titles(member)) == 1


def test_edit_keeps_a_pending_event_pending(pending_concert, moderator_client, build_event_body):
    path = f"/events/{pending_concert.id}"

    moderator_client.put(f"/moderation{path}", json=build_event_body(title="Corrected"))

    event = moderator_client.get(path).json()
    assert (event["title"], event["status"]) == ("Corrected", "pending")


def test_lineup_correction_moves_fan_scores(
    member, live_concert, post_checkin, moderator_client, build_event_body, get_fan_scores, artist
):
    post_checkin(member.client, live_concert)
    body = build_event_body(artists=[{"name": "Juno Park"}], startDate="2026-06-15")

    moderator_client.put(f"/moderation/events/{live_concert.id}", json=body)

    fan_scores = get_fan_scores(member)
    assert list(fan_scores.values()) == [10]
    assert artist.id not in fan_scores


def test_date_correction_matches_unmatched_photos(
    member,
    live_concert,
    clock,
    moderator_client,
    build_event_body,
    get_points,
):
    taken_at = clock.now() - timedelta(days=5)
    post_media(member.client, build_unique_photo(taken_at=taken_at, position=BERLIN))
    body = build_event_body(startDate="2026-06-10")

    moderator_client.put(f"/moderation/events/{live_concert.id}", json=body)

    assert get_points(member) == 10


@pytest.fixture
def correct_venue(moderator_client, live_concert, build_event_body):
    def correct(name, position):
        venue = {"name": name, **position._asdict()}
        body = build_event_body(venue=venue, correctsVenue=True, startDate="2026-06-15")
        moderator_client.put(f"/moderation/events/{live_concert.id}", json=body).raise_for_status()

    return correct


def test_venue_correction_applies_to_its_other_events(past_concert, correct_venue, guest_client):
    position = offset_position(BERLIN, 100)

    correct_venue("Astra", position)

    venue = guest_client.get(f"/events/{past_concert.id}").json()["venue"]
    assert (venue["name"], venue["city"], venue["lat"]) == ("Astra", "Berlin", position.lat)


def test_venue_correction_matches_photos_of_its_other_events(
    member, past_concert, correct_venue, get_points
):
    position = offset_position(BERLIN, 2_000)
    post_media(member.client, build_unique_photo(past_concert.starts_at, position))

    correct_venue("Astra", position)

    assert get_points(member) == 10


def test_venue_moved_to_another_country_gives_the_event_its_time_zone(
    live_concert, correct_venue, guest_client
):
    correct_venue("Astra", Position(51.5, -0.14))

    event = guest_client.get(f"/events/{live_concert.id}").json()
    assert (event["venue"]["country"], event["startsAt"]) == ("GB", "2026-06-15T19:00:00Z")
