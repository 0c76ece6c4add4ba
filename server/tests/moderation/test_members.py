from houselights.accounts.models import Role


def test_suspension_ends_the_members_session(member, moderate):
    moderate("members", member.id, "suspend", reason="Spam")

    assert member.client.get("/me").status_code == 401


def test_suspension_removes_public_media_and_counts(
    member,
    live_concert,
    share_assigned_photo,
    moderate,
    get_public_media_ids,
    refresh_event_counts,
    get_event_counts,
):
    share_assigned_photo(member, live_concert)
    refresh_event_counts()

    moderate("members", member.id, "suspend", reason="Spam")
    refresh_event_counts()

    assert (get_public_media_ids(live_concert), get_event_counts(live_concert)) == ([], (0, 0))


def test_reinstatement_restores_public_media(
    member, live_concert, share_assigned_photo, moderate, get_public_media_ids
):
    media_id = share_assigned_photo(member, live_concert)
    moderate("members", member.id, "suspend", reason="Spam")

    moderate("members", member.id, "reinstate")

    assert get_public_media_ids(live_concert) == [media_id]


def test_moderator_cannot_be_suspended(create_member, moderate):
    other_moderator = create_member("Alex", Role.MODERATOR)

    response = moderate("members", other_moderator.id, "suspend", reason="Spam")

    assert response.json()["code"] == "moderator_suspension"


def test_member_list_without_a_query_has_the_suspended_members(
    member, other_member, moderate, list_queue
):
    moderate("members", member.id, "suspend", reason="Spam")

    assert [row["id"] for row in list_queue("members")] == [str(member.id)]


def test_member_search_treats_wildcards_as_text(member, create_member, list_queue):
    create_member("100% Fan")

    assert [row["displayName"] for row in list_queue("members", q="%")] == ["100% Fan"]


def test_event_checkins_are_filtered_by_name(
    member, other_member, live_concert, post_checkin, list_queue
):
    post_checkin(member.client, live_concert)
    post_checkin(other_member.client, live_concert)

    rows = list_queue(f"events/{live_concert.id}/checkins", q="sash")

    assert [row["member"]["displayName"] for row in rows] == ["Sasha"]


def test_revoked_checkin_loses_its_points_and_cannot_be_repeated(
    member, live_concert, post_checkin, moderate, get_points
):
    post_checkin(member.client, live_concert)

    moderate("events", live_concert.id, "checkins", member.id, "revoke", reason="Spoofed")

    assert post_checkin(member.client, live_concert).is_client_error
    assert get_points(member) == 0


def test_missing_checkin_cannot_be_revoked(member, live_concert, moderate):
    response = moderate("events", live_concert.id, "checkins", member.id, "revoke", reason="None")

    assert response.status_code == 404
