from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from houselights.events.models import Event, Venue
from tests.factories.catalogue import (
    commit_history,
    list_entries,
    list_titles,
    preview_history,
    read_history_file,
)

UNAMBIGUOUS_FILE_NAMES = [
    "concert_archives.csv",
    "row_per_artist.csv",
    "two_digit_years.csv",
    "band_columns.csv",
    "semicolon_title_row.csv",
]


@pytest.mark.parametrize("file_name", UNAMBIGUOUS_FILE_NAMES)
def test_preview_counts_the_events_of_a_sample_file(member_client, file_name):
    assert preview_history(member_client, read_history_file(file_name)).json()["eventCount"] == 2


@pytest.mark.parametrize("file_name", UNAMBIGUOUS_FILE_NAMES)
def test_importing_twice_adds_nothing(member_client, file_name):
    commit_history(member_client, read_history_file(file_name))

    response = commit_history(member_client, read_history_file(file_name))

    assert response.json() == {"id": None, "addedEventCount": 0}
    assert len(list_entries(member_client)) == 2


def test_concurrent_commits_add_each_event_once(member_client):
    content = read_history_file("band_columns.csv")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: commit_history(member_client, content), range(4)))

    assert sorted(response.json()["addedEventCount"] for response in responses) == [0, 0, 0, 2]


def test_preview_changes_nothing(member_client, execute_sql):
    preview_history(member_client, read_history_file("band_columns.csv"))

    assert execute_sql(select(Event.id)).all() == []


def test_preview_shows_the_column_mapping(member_client):
    preview = preview_history(member_client, read_history_file("semicolon_title_row.csv")).json()

    assert preview["columns"][1] == {"name": "Artist", "role": "artists", "example": "Mara Øye"}


def test_member_corrects_the_column_mapping(member_client):
    content = "wanneer,wie\n2019-03-04,MØ"

    commit_history(member_client, content, columnRoles=["date", "artists"])

    assert list_titles(member_client) == ["MØ"]


def test_preview_asks_for_the_date_order(member_client):
    preview = preview_history(member_client, read_history_file("ambiguous_dates.csv")).json()

    assert (preview["missingInput"], preview["ambiguousDate"]) == ("date_order", "03/04/2019")


def test_commit_without_the_date_order_is_refused(member_client):
    response = commit_history(member_client, read_history_file("ambiguous_dates.csv"))

    assert (response.status_code, response.json()["code"]) == (422, "incomplete_history_import")


def test_commit_uses_the_chosen_date_order(member_client):
    commit_history(member_client, read_history_file("ambiguous_dates.csv"), dateOrder="day_first")

    assert list_entries(member_client)[0]["event"]["startsAt"].startswith("2019-06-05")


def test_province_and_country_choose_the_city(member_client):
    commit_history(member_client, read_history_file("row_per_artist.csv"))

    venue = list_entries(member_client)[0]["event"]["venue"]

    assert (venue["city"], venue["country"]) == ("London", "CA")


def test_accents_are_kept(member_client):
    commit_history(member_client, read_history_file("semicolon_title_row.csv"))

    event = list_entries(member_client)[0]["event"]

    assert (event["title"], event["venue"]["city"]) == ("Die Übergänge", "München")


def test_unknown_time_zone_gives_way_to_that_of_the_city(member_client):
    commit_history(member_client, "date,band,city,time zone\n2019-03-04,MØ,Tokyo,localtime")

    assert list_entries(member_client)[0]["event"]["timeZone"] == "Asia/Tokyo"


def test_midnight_from_a_spreadsheet_is_not_a_start_time(member_client, import_rows):
    import_rows("2019-03-04 00:00:00,MØ,,Tokyo,")

    assert list_entries(member_client)[0]["event"]["isStartEstimated"] is True


def test_import_earns_no_points(member_client, import_rows, past_concert):
    import_rows("2026-06-08,Velvet Static,Astra Kulturhaus,Berlin,")

    assert member_client.get("/me").json()["points"] == 0


def test_imported_names_stay_out_of_search(guest_client, import_rows):
    import_rows("2019-03-04,Juno Park,Juno Hall,Berlin,")

    results = guest_client.get("/search", params={"q": "juno"}).json()

    assert (results["artists"], results["events"], results["venues"]) == ([], [], [])


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        ("band,date\nMØ,2019-03-04".encode("utf-16"), "CSV UTF-8"),
        (b"PK\x03\x04\x14\x00", "workbook"),
        (b'{"shows": []}', "not a Houselights export"),
        (b"band,date\n" + b"U2,2019-03-04\n" * 20_001, "more than 20,000 rows"),
    ],
    ids=["empty", "utf-16", "workbook", "json", "row-limit"],
)
def test_unusable_file_is_refused_with_its_cause(member_client, content, expected_message):
    response = preview_history(member_client, content)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


def test_file_above_5_mb_is_refused(member_client):
    response = preview_history(member_client, b"x" * (5 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "history_file_too_large")


def test_guest_is_refused(guest_client):
    assert preview_history(guest_client, b"band,date").status_code == 401


def test_past_imports_are_listed(member_client, import_rows):
    import_rows("2019-03-04,MØ,,,")

    [item] = member_client.get("/history-imports").json()["items"]

    assert (item["fileName"], item["addedEventCount"]) == ("shows.csv", 1)


def test_percent_encoded_file_name_is_decoded(member_client):
    files = {"file": ("My%20shows.csv", b"date,artist\n2019-03-04,U2")}
    member_client.post("/history-imports/commit", files=files)

    [item] = member_client.get("/history-imports").json()["items"]

    assert item["fileName"] == "My shows.csv"


def test_undo_removes_events_and_their_venues(member_client, import_rows, execute_sql):
    import_id = import_rows("2019-03-04,MØ,Kitchen,Berlin,Loud")

    response = member_client.delete(f"/history-imports/{import_id}")

    assert response.json() == {"removedEventCount": 1}
    assert execute_sql(select(Event.id)).all() == execute_sql(select(Venue.id)).all() == []


def test_undo_removes_attendance_of_a_matched_event(member_client, import_rows, past_concert):
    import_id = import_rows("2026-06-08,Velvet Static,,,Loud")

    member_client.delete(f"/history-imports/{import_id}")

    attendance = member_client.get(f"/events/{past_concert.id}/attendance").json()
    assert (attendance["isSelfReported"], attendance["note"]) == (False, None)


def test_undo_keeps_what_was_there_before(member_client, import_rows, create_private_event):
    create_private_event(date="2019-05-12", artistNames=["Juno Park"])
    import_id = import_rows("2019-05-12,Juno Park,,,", "2020-01-01,MØ,,,")

    member_client.delete(f"/history-imports/{import_id}")

    assert list_titles(member_client) == ["Juno Park"]


def test_undo_keeps_an_event_with_a_later_note(member_client, import_rows):
    import_id = import_rows("2019-05-12,Juno Park,,,", "2020-01-01,MØ,,,")
    event_id = list_entries(member_client)[0]["event"]["id"]
    member_client.put(f"/events/{event_id}/note", json={"text": "Loud"})

    member_client.delete(f"/history-imports/{import_id}")

    assert [entry["noteExcerpt"] for entry in list_entries(member_client)] == ["Loud"]


def test_other_members_import_cannot_be_undone(other_member, import_rows):
    import_id = import_rows("2019-05-12,Juno Park,,,")

    assert other_member.client.delete(f"/history-imports/{import_id}").status_code == 404
