import pytest

from tests.factories.catalogue import list_entries, list_titles
from tests.factories.media_items import patch_item, share_photo, upload_photo


@pytest.fixture
def add_photo(member_client):
    def add(event_id):
        return patch_item(member_client, upload_photo(member_client), eventId=event_id).json()

    return add


def test_matching_photo_gives_a_verified_entry_with_its_thumbnail(member_client, past_concert):
    item = upload_photo(member_client, past_concert)

    [entry] = list_entries(member_client)

    assert entry["isVerified"] is True
    assert [thumbnail["id"] for thumbnail in entry["ownMedia"]["thumbnails"]] == [item["id"]]


def test_entry_counts_every_item_and_shows_four(member_client, past_concert):
    for _ in range(5):
        upload_photo(member_client, past_concert)

    own_media = list_entries(member_client)[0]["ownMedia"]

    assert (own_media["count"], len(own_media["thumbnails"])) == (5, 4)


def test_other_members_photos_are_not_thumbnails(member_client, other_member, past_concert):
    share_photo(other_member.client, past_concert)
    member_client.put(f"/events/{past_concert.id}/attendance")

    assert list_entries(member_client)[0]["ownMedia"] == {"count": 0, "thumbnails": []}


def test_media_filter(member_client, create_private_event, add_photo):
    create_private_event()
    add_photo(create_private_event(artistNames=["MØ"])["id"])

    assert list_titles(member_client, hasMedia=True) == ["MØ"]


def test_artist_without_a_picture_gets_the_members_photo(
    member_client, create_private_event, add_photo
):
    item = add_photo(create_private_event()["id"])

    [artist] = member_client.get("/catalogue/artists").json()["items"]

    assert artist["picture"]["thumbnailUrl"] == item["thumbnailUrl"]


def test_deleting_a_private_event_leaves_its_photo_unmatched(
    member_client, create_private_event, add_photo
):
    event = create_private_event()
    item = add_photo(event["id"])

    member_client.delete(f"/private-events/{event['id']}")

    items = member_client.get("/media").json()["items"]
    assert [(other["id"], other["eventId"]) for other in items] == [(item["id"], None)]


def test_undo_keeps_an_event_with_a_photo(member_client, import_rows, add_photo):
    import_id = import_rows("2019-05-12,Juno Park,,,", "2020-01-01,MØ,,,")
    add_photo(list_entries(member_client)[0]["event"]["id"])

    member_client.delete(f"/history-imports/{import_id}")

    assert list_titles(member_client) == ["MØ"]
