import json
from datetime import datetime, timedelta

import pytest

from houselights.events.models import EventStatus
from tests.factories.musicbrainz import (
    build_concert,
    build_performer,
    build_place,
    build_row,
    write_archive,
)


@pytest.fixture
def import_event(import_musicbrainz_rows, list_stored_event_cards):
    def run(row):
        import_musicbrainz_rows(row)
        [event] = list_stored_event_cards()
        return event

    return run


def test_imported_concert_is_searchable(import_musicbrainz_rows, guest_client):
    import_musicbrainz_rows(build_concert())

    events = guest_client.get("/search", params={"q": "velvet static munich 2015"}).json()["events"]

    assert [event["title"] for event in events] == ["Velvet Static at Zenith"]


def test_start_time_is_local_to_the_venue(import_event):
    event = import_event(build_concert(time="20:30"))

    assert event.starts_at == datetime.fromisoformat("2015-06-13T20:30+02:00")


def test_title_that_starts_with_a_date_names_the_headliner(import_event):
    event = import_event(build_concert("2015‐06‐13: Zenith, München, Germany"))

    assert event.title == "Velvet Static at Zenith"


def test_missing_time_is_marked_as_estimated(import_event):
    assert import_event(build_concert()).is_start_estimated


def test_concert_past_midnight_lasts_one_night(import_event):
    event = import_event(build_concert(time="23:00", end="2015-06-14"))

    assert event.ends_at - event.starts_at == timedelta(hours=4)


@pytest.mark.parametrize(
    ("place", "expected"),
    [
        pytest.param(build_place(), ("Munich", "DE"), id="local name"),
        pytest.param(
            build_place("Big Sight", 35.63, 139.794, ("Ariake", "District")),
            ("Tokyo", "JP"),
            id="district",
        ),
        pytest.param(
            build_place("Holy Ground", 54.03, 9.37, ("Wacken", "City")),
            ("Wacken", "DE"),
            id="village",
        ),
        pytest.param(
            build_place("Gardens", 42.98, -81.25, ("London", "City")),
            ("London", "CA"),
            id="namesake",
        ),
    ],
)
def test_venue_gets_its_city_and_country(import_event, place, expected):
    venue = import_event(build_row("Concert", build_performer("Juno Park"), place)).venue

    assert (venue.city, venue.country) == expected


@pytest.mark.parametrize(
    ("title", "performers"),
    [
        ("Tour", [build_performer("Aa", "support act"), build_performer("Zz")]),
        ("Zz with Aa", [build_performer("Aa"), build_performer("Zz")]),
        (
            "Tour",
            [build_performer("Aa", set_time="22:00"), build_performer("Zz", set_time="00:30")],
        ),
    ],
    ids=["role", "title", "set time"],
)
def test_headliner_is_first(import_event, title, performers):
    event = import_event(build_row(title, *performers, build_place()))

    assert [artist.name for artist in event.artists] == ["Zz", "Aa"]


def test_performer_with_two_roles_is_billed_once(import_event):
    performers = [build_performer("Aa"), build_performer("Aa", "conductor")]

    assert import_event(build_row("Tour", *performers, build_place())).artist_count == 1


def test_cancelled_performer_is_left_out(import_event):
    performers = [build_performer("Aa", attributes=["cancelled"]), build_performer("Zz")]

    event = import_event(build_row("Tour", *performers, build_place()))

    assert [artist.name for artist in event.artists] == ["Zz"]


def test_cancellation_is_kept(import_event):
    assert import_event(build_concert(cancelled=True)).status is EventStatus.CANCELLED


def test_namesakes_stay_separate_artists(import_musicbrainz_rows, list_stored_event_cards):
    import_musicbrainz_rows(
        build_row("1967", build_performer("Nirvana", disambiguation="UK"), build_place()),
        build_row("1991", build_performer("Nirvana", disambiguation="US"), build_place()),
    )

    assert [event.artists[0].disambiguation for event in list_stored_event_cards()] == ["UK", "US"]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (build_concert(type="Convention/Expo"), "not a concert or festival"),
        (build_concert(begin="2015-06"), "no full start date"),
        (build_concert(begin="????-06-13"), "no full start date"),
        (build_concert(end="2015-06-01"), "dates out of range, reversed or over 31 days apart"),
        (build_concert(begin="0001-01-01"), "dates out of range, reversed or over 31 days apart"),
        (build_row("A", build_performer("B"), build_place(lat=None)), "no venue with coordinates"),
        (build_row("A", build_place()), "concert without a performer"),
        (build_row("A", build_performer("B"), build_place(lat=91)), "not a valid event row"),
        (build_concert("Nul\x00"), "not a valid event row"),
    ],
)
def test_skipped_row_is_counted_by_reason(import_musicbrainz_rows, row, expected_reason):
    output = import_musicbrainz_rows(row)

    assert output.splitlines()[-1].strip() == f"1  {expected_reason}"


def test_malformed_line_does_not_stop_the_import(import_musicbrainz_file, tmp_path):
    path = tmp_path / "event.tar.xz"
    write_archive(path, b"{not json\n" + json.dumps(build_concert()).encode())

    output = import_musicbrainz_file(path).stdout

    assert "Skipped line 1: not a valid event row\nImported: 1." in output


def test_archive_of_another_entity_is_refused(import_musicbrainz_file, tmp_path):
    path = tmp_path / "area.tar.xz"
    write_archive(path, b"{}", member_name="mbdump/area")

    result = import_musicbrainz_file(path)

    assert result.exit_code == 1
    assert "no mbdump/event member" in result.stderr


@pytest.mark.parametrize("kept_fraction", [0, 0.1, 0.7])
def test_truncated_archive_is_refused(import_musicbrainz_file, tmp_path, kept_fraction):
    path = tmp_path / "event.tar.xz"
    rows = [json.dumps(build_row(f"Event {number}")) for number in range(300)]
    write_archive(path, "\n".join(rows).encode())
    path.write_bytes(path.read_bytes()[: int(path.stat().st_size * kept_fraction)])

    result = import_musicbrainz_file(path)

    assert result.exit_code == 1
    assert "not a complete .tar.xz archive" in result.stderr
