import json
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from zipfile import ZipFile

from tests.factories.media_items import build_event_photo, post_media, upload_photo


def download_export(client):
    response = client.get("/me/export")
    response.raise_for_status()
    return ZipFile(BytesIO(response.content))


def list_media_paths(archive):
    return [path for path in archive.namelist() if path.startswith("media/")]


def test_new_member_gets_only_the_documents(member_client):
    assert sorted(download_export(member_client).namelist()) == [
        "account.json",
        "catalogue.csv",
        "catalogue.json",
        "media.json",
    ]


def test_export_holds_the_original_unchanged(member_client, past_concert):
    photo = build_event_photo(past_concert)
    post_media(member_client, photo)

    archive = download_export(member_client)

    assert [archive.read(path) for path in list_media_paths(archive)] == [photo]


def test_catalogue_lists_the_attended_event(member_client, past_concert):
    upload_photo(member_client, past_concert)

    assert past_concert.title in download_export(member_client).read("catalogue.csv").decode()


def test_media_index_names_each_file(member_client):
    item = upload_photo(member_client)

    [entry] = json.loads(download_export(member_client).read("media.json"))

    assert entry["path"] == f"media/Unmatched/{item['id']}.jpg"


def test_event_title_cannot_leave_its_directory(member_client, create_event):
    item = upload_photo(member_client, create_event("../AC/DC: Live?"))

    assert list_media_paths(download_export(member_client)) == [
        f"media/2026-06-15 .._AC_DC_ Live_/{item['id']}.jpg"
    ]


def test_account_lists_follows_and_saved_events(member_client, artist, upcoming_concert):
    member_client.put(f"/artists/{artist.id}/follow")
    member_client.put(f"/events/{upcoming_concert.id}/save")

    account = json.loads(download_export(member_client).read("account.json"))

    assert account["followedArtists"] == [artist.name]
    assert [event["id"] for event in account["savedEvents"]] == [str(upcoming_concert.id)]


def test_export_holds_nothing_of_other_members(member_client, other_member, past_concert):
    upload_photo(other_member.client, past_concert)

    assert list_media_paths(download_export(member_client)) == []


def test_file_deleted_during_the_export_leaves_a_valid_archive(member_client, list_stored_files):
    upload_photo(member_client)
    for path in list_stored_files():
        path.unlink()

    assert list_media_paths(download_export(member_client)) == []


def test_concurrent_exports_all_finish(member_client):
    upload_photo(member_client)

    with ThreadPoolExecutor(10) as executor:
        archives = list(executor.map(download_export, [member_client] * 10))

    assert [len(list_media_paths(archive)) for archive in archives] == [1] * 10
