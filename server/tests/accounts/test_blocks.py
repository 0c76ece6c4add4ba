from uuid import uuid4


def list_blocked_names(client, **params):
    return [user["displayName"] for user in client.get("/me/blocks", params=params).json()["items"]]


def test_blocking_twice_lists_the_member_once(member_client, other_member):
    member_client.put(f"/me/blocks/{other_member.id}")
    member_client.put(f"/me/blocks/{other_member.id}")

    assert list_blocked_names(member_client) == [other_member.display_name]


def test_unblocking_removes_the_member_from_the_list(member_client, other_member):
    member_client.put(f"/me/blocks/{other_member.id}")

    member_client.delete(f"/me/blocks/{other_member.id}")

    assert list_blocked_names(member_client) == []


def test_blocked_member_does_not_see_the_block(member_client, other_member):
    member_client.put(f"/me/blocks/{other_member.id}")

    assert list_blocked_names(other_member.client) == []


def test_member_cannot_block_themselves(member):
    assert member.client.put(f"/me/blocks/{member.id}").json()["code"] == "self_block"


def test_blocking_an_unknown_member_is_not_found(member_client):
    assert member_client.put(f"/me/blocks/{uuid4()}").status_code == 404


def test_blocks_are_paged_newest_first(member_client, create_member, clock):
    for name in ("Ada", "Bea", "Cal"):
        member_client.put(f"/me/blocks/{create_member(name).id}")
        clock.advance(minutes=1)

    cursor = member_client.get("/me/blocks", params={"limit": 2}).json()["nextCursor"]

    assert list_blocked_names(member_client, cursor=cursor) == ["Ada"]
