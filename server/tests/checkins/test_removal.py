from datetime import timedelta

from sqlalchemy import select

from houselights.checkins import service
from houselights.checkins.models import CheckIn, CheckInMethod


def delete_checkin(member, event):
    return member.client.delete(f"/events/{event.id}/checkin")


def test_removal_takes_back_the_points(
    member, live_concert, post_checkin, get_points, get_fan_scores
):
    post_checkin(member.client, live_concert)

    assert delete_checkin(member, live_concert).status_code == 204
    assert (get_points(member), get_fan_scores(member)) == (0, {})


def test_removal_without_a_checkin_changes_nothing(member, live_concert, create_checkin):
    assert delete_checkin(member, live_concert).status_code == 204
    assert create_checkin(member, live_concert)


def test_media_does_not_restore_a_removed_checkin(member, live_concert, create_checkin):
    create_checkin(member, live_concert)
    delete_checkin(member, live_concert)

    assert not create_checkin(member, live_concert)


def test_member_can_check_in_by_location_after_a_removal(member, live_concert, post_checkin):
    post_checkin(member.client, live_concert)
    delete_checkin(member, live_concert)

    assert post_checkin(member.client, live_concert).json()["totalPoints"] == 10


def test_undone_match_allows_a_later_match(member, live_concert, create_checkin, call_service):
    create_checkin(member, live_concert)
    call_service(service.remove_media_checkin, member.id, live_concert.id)

    assert create_checkin(member, live_concert)


def test_undone_match_keeps_a_location_checkin(
    member, live_concert, post_checkin, call_service, get_points
):
    post_checkin(member.client, live_concert)

    call_service(service.remove_media_checkin, member.id, live_concert.id)

    assert get_points(member) == 10


def test_revocation_outranks_an_earlier_removal(member, live_concert, post_checkin, call_service):
    post_checkin(member.client, live_concert)
    delete_checkin(member, live_concert)
    post_checkin(member.client, live_concert)

    call_service(service.revoke_checkin, member.id, live_concert.id)

    assert post_checkin(member.client, live_concert).json()["code"] == "checkin_revoked"


def test_revocation_follows_a_merge(member, live_concert, create_event, post_checkin, call_service):
    duplicate = create_event()
    post_checkin(member.client, duplicate)
    call_service(service.revoke_checkin, member.id, duplicate.id)

    call_service(service.move_event_rows, duplicate.id, live_concert.id)

    assert post_checkin(member.client, live_concert).json()["code"] == "checkin_revoked"


def test_merge_keeps_the_location_checkin_of_two(
    member, live_concert, create_event, create_checkin, post_checkin, call_service, execute_sql
):
    duplicate = create_event(starts_in=timedelta(minutes=-30))
    post_checkin(member.client, duplicate)
    create_checkin(member, live_concert)

    call_service(service.move_event_rows, duplicate.id, live_concert.id)

    rows = execute_sql(select(CheckIn.event_id, CheckIn.method)).all()
    assert rows == [(live_concert.id, CheckInMethod.LOCATION)]
