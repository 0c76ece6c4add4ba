from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete

from houselights.accounts.models import User
from tests.factories.media_items import build_unique_photo, upload_photo


@pytest.fixture
def photo():
    return build_unique_photo()


@pytest.fixture
def media_id(member, live_concert, share_assigned_photo, photo):
    return share_assigned_photo(member, live_concert, photo)


def post_report(member, media_id):
    return member.client.post(f"/media/{media_id}/report", json={"reason": "Spam"})


def test_two_reports_leave_an_item_public(
    media_id, live_concert, report_media, get_public_media_ids
):
    report_media(media_id, report_count=2)

    assert get_public_media_ids(live_concert) == [media_id]


def test_third_report_hides_an_item(media_id, live_concert, report_media, get_public_media_ids):
    report_media(media_id, report_count=3)

    assert get_public_media_ids(live_concert) == []


def test_concurrent_reports_hide_an_item_once(
    member, media_id, create_member, get_notification_titles
):
    reporters = [create_member() for _ in range(6)]

    with ThreadPoolExecutor(len(reporters)) as executor:
        responses = list(executor.map(lambda reporter: post_report(reporter, media_id), reporters))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [404] * 3
    assert get_notification_titles(member) == ["Something you shared is being reviewed"]


def test_hiding_removes_the_items_points(member, media_id, report_media, get_points):
    report_media(media_id, report_count=3)

    assert get_points(member) == 0


def test_member_reports_an_item_once(other_member, media_id):
    post_report(other_member, media_id)

    assert post_report(other_member, media_id).json()["code"] == "already_reported"


def test_member_cannot_report_their_own_item(member, media_id):
    assert post_report(member, media_id).json()["code"] == "own_media_report"


def test_private_item_cannot_be_reported(member, other_member):
    assert post_report(other_member, upload_photo(member.client)["id"]).status_code == 404


def test_reports_survive_deleting_and_uploading_again(
    member, media_id, photo, live_concert, report_media, share_assigned_photo, get_public_media_ids
):
    report_media(media_id, report_count=2)
    member.client.delete(f"/media/{media_id}").raise_for_status()

    report_media(share_assigned_photo(member, live_concert, photo))

    assert get_public_media_ids(live_concert) == []


def test_queue_has_one_row_per_item_with_every_reason(media_id, report_media, list_queue):
    report_media(media_id, report_count=3)

    [row] = list_queue("reports")

    assert (row["media"]["id"], row["isHidden"], row["reasons"]) == (media_id, True, ["Spam"] * 3)


def test_queue_pages_without_gaps(
    member, live_concert, share_assigned_photo, report_media, moderator_client
):
    media_ids = {share_assigned_photo(member, live_concert) for _ in range(3)}
    for media_id in media_ids:
        report_media(media_id)

    first_page = moderator_client.get("/moderation/reports?limit=2").json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = moderator_client.get("/moderation/reports", params=params).json()

    assert {row["media"]["id"] for row in first_page["items"] + second_page["items"]} == media_ids


def test_only_a_moderator_sees_the_hidden_rendition(
    media_id, report_media, list_queue, moderator_client, other_member
):
    report_media(media_id, report_count=3)

    url = list_queue("reports")[0]["media"]["url"]

    assert moderator_client.get(url).status_code == 200
    assert other_member.client.get(url).status_code == 404


def test_queue_omits_the_media_of_an_unshared_item(member, media_id, report_media, list_queue):
    report_media(media_id)
    member.client.patch(f"/media/{media_id}", json={"visibility": "private"})

    [row] = list_queue("reports")

    assert (row["media"], row["event"]) == (None, None)


def test_hidden_item_stays_in_the_queue_after_its_reporters_are_purged(
    member, moderator, media_id, report_media, list_queue, execute_sql
):
    report_media(media_id, report_count=3)

    execute_sql(delete(User).where(User.id.not_in([member.id, moderator.id])))

    assert len(list_queue("reports")) == 1


def test_dismissal_restores_the_item_and_its_points(
    member, media_id, live_concert, report_media, moderate, get_public_media_ids, get_points
):
    moderate("reports", report_media(media_id, report_count=3), "dismiss")

    assert (get_public_media_ids(live_concert), get_points(member)) == ([media_id], 2)


def test_dismissal_keeps_an_unshared_item_private(
    member, media_id, live_concert, report_media, moderate, get_public_media_ids
):
    report_id = report_media(media_id, report_count=3)
    member.client.patch(f"/media/{media_id}", json={"visibility": "private"}).raise_for_status()

    moderate("reports", report_id, "dismiss")

    assert get_public_media_ids(live_concert) == []


def test_dismissed_reports_do_not_count_towards_hiding(
    media_id, live_concert, report_media, moderate, get_public_media_ids
):
    moderate("reports", report_media(media_id, report_count=2), "dismiss")

    report_media(media_id, report_count=2)

    assert get_public_media_ids(live_concert) == [media_id]


def test_upholding_one_report_hides_the_item_and_empties_the_queue(
    media_id, live_concert, report_media, moderate, get_public_media_ids, list_queue
):
    moderate("reports", report_media(media_id), "uphold")

    assert (get_public_media_ids(live_concert), list_queue("reports")) == ([], [])


def test_owner_is_told_about_an_upheld_report(
    member, media_id, report_media, moderate, get_notification_titles
):
    moderate("reports", report_media(media_id), "uphold")

    assert get_notification_titles(member) == ["Something you shared was removed"]


def test_upheld_report_cannot_be_dismissed(media_id, report_media, moderate):
    report_id = report_media(media_id)
    moderate("reports", report_id, "uphold")

    assert moderate("reports", report_id, "dismiss").json()["code"] == "already_reviewed"
