from uuid import uuid4

import pytest
from sqlalchemy import insert, update

from houselights.accounts.models import User, UserBlock
from houselights.events.models import EventStatus


@pytest.fixture
def fans(create_member, live_concert, create_checkin, set_public_media_count):
    """Members by name: Ana has 20 points, Ben and Bea 14, and Cem 10."""
    members = {}
    for name, item_count in {"Ana": 5, "Ben": 2, "Bea": 2, "Cem": 0}.items():
        members[name] = create_member(name)
        create_checkin(members[name], live_concert)
        set_public_media_count(members[name], live_concert, item_count)
    return members


@pytest.fixture
def fetch_fans(artist):
    return lambda client, **params: client.get(
        "/leaderboards/fans", params={"artistId": str(artist.id), **params}
    ).json()


def get_ranks(items):
    return {item["displayName"]: item["rank"] for item in items}


def test_equal_scores_share_a_rank(fans, guest_client, fetch_fans):
    items = fetch_fans(guest_client)["items"]

    assert [(item["rank"], item["points"]) for item in items] == [
        (1, 20),
        (2, 14),
        (2, 14),
        (4, 10),
    ]


def test_ranks_continue_across_a_tie_at_a_page_boundary(fans, guest_client, fetch_fans):
    first_page = fetch_fans(guest_client, limit=2)

    second_page = fetch_fans(guest_client, limit=2, cursor=first_page["nextCursor"])

    ranks = get_ranks(first_page["items"] + second_page["items"])
    assert ranks == {"Ana": 1, "Ben": 2, "Bea": 2, "Cem": 4}


def test_member_outside_the_page_sees_their_rank_and_gap(fans, fetch_fans):
    assert fetch_fans(fans["Cem"].client, limit=1)["viewer"] == {
        "rank": 4,
        "points": 10,
        "isHidden": False,
        "nextRank": {"rank": 2, "pointsBehind": 4},
    }


def test_top_fan_has_no_next_rank(fans, fetch_fans):
    viewer = fetch_fans(fans["Ana"].client)["viewer"]

    assert (viewer["rank"], viewer["nextRank"]) == (1, None)


def test_member_without_points_has_no_rank(fans, member, fetch_fans):
    viewer = fetch_fans(member.client)["viewer"]

    assert (viewer["rank"], viewer["points"]) == (None, 0)


@pytest.mark.parametrize("column_name", ["appears_in_rankings", "suspended_at", "deleted_at"])
def test_unranked_member_is_absent_and_takes_no_rank(
    fans, fetch_fans, execute_sql, clock, column_name
):
    value = False if column_name == "appears_in_rankings" else clock.now()
    execute_sql(update(User).filter_by(id=fans["Ana"].id).values({column_name: value}))

    body = fetch_fans(fans["Cem"].client)

    assert get_ranks(body["items"]) == {"Ben": 1, "Bea": 1, "Cem": 3}
    assert body["viewer"]["rank"] == 3


def test_hidden_member_still_sees_their_own_standing(fans, fetch_fans, execute_sql):
    execute_sql(update(User).filter_by(id=fans["Ben"].id).values(appears_in_rankings=False))

    viewer = fetch_fans(fans["Ben"].client)["viewer"]

    assert (viewer["rank"], viewer["isHidden"]) == (2, True)


def test_blocked_member_is_left_out_without_changing_ranks(fans, fetch_fans, execute_sql, clock):
    execute_sql(
        insert(UserBlock).values(
            blocker_id=fans["Cem"].id, blocked_id=fans["Ana"].id, created_at=clock.now()
        )
    )

    assert get_ranks(fetch_fans(fans["Cem"].client)["items"]) == {"Ben": 2, "Bea": 2, "Cem": 4}


def test_artists_with_one_name_have_separate_fans(
    fans, artist, create_artist, create_event, guest_client, fetch_fans
):
    namesake = create_artist(artist.name)
    create_event(artists=[namesake])

    assert fetch_fans(guest_client, artistId=str(namesake.id))["items"] == []


def test_artist_of_a_pending_event_is_not_found(
    member, artist, create_event, guest_client, fetch_fans
):
    create_event(artists=[artist], status=EventStatus.PENDING, created_by=member.id)

    assert fetch_fans(guest_client)["code"] == "not_found"


def test_unknown_artist_is_not_found(guest_client, fetch_fans):
    assert fetch_fans(guest_client, artistId=str(uuid4()))["code"] == "not_found"


def test_forged_cursor_is_refused(live_concert, guest_client, fetch_fans):
    assert fetch_fans(guest_client, cursor="e30=")["code"] == "invalid_cursor"
