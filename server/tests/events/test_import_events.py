from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select, update
from typer.testing import CliRunner

from houselights.accounts.models import User
from houselights.cli import app
from houselights.events.models import Artist, Event, EventArtist, EventStatus, Venue
from houselights.notifications.models import Notification
from tests.factories.catalogue import list_titles
from tests.factories.events import BERLIN
from tests.factories.media_items import build_unique_photo, post_media

VALID_ROW = {
    "title": "Afterglow Tour",
    "type": "concert",
    "artists": "Velvet Static / AC/DC",
    "venue": "Astra Kulturhaus",
    "city": "Berlin",
    "country": "Germany",
    "lat": "52.5075",
    "lng": "13.4519",
    "starts_at": "2025-07-12 20:00",
    "ends_at": "2025-07-12 23:00",
}
HEADER = ",".join(VALID_ROW)
EXPECTED_START = datetime(2025, 7, 12, 18, tzinfo=UTC)


def build_csv(*rows):
    lines = [",".join(f'"{cell}"' for cell in (VALID_ROW | row).values()) for row in rows]
    return "\n".join([HEADER, *lines])


@pytest.fixture
def import_csv(context, database_url, tmp_path):
    def run(text, *options):
        path = tmp_path / "events.csv"
        path.write_text(text, encoding="utf-8")
        arguments = ["import-events", str(path), *options]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def count_rows(execute_sql):
    return lambda model: execute_sql(select(func.count()).select_from(model)).scalar_one()


def test_row_is_published_with_times_local_to_the_venue(import_csv, execute_sql):
    import_csv(build_csv({}))

    row = execute_sql(select(Event.status, Event.starts_at, Event.time_zone)).one()

    assert row == (EventStatus.PUBLISHED, EXPECTED_START, "Europe/Berlin")


def test_lineup_keeps_its_order_and_names_with_a_slash(import_csv, execute_sql):
    import_csv(build_csv({}))

    names = execute_sql(select(Artist.name).join(EventArtist).order_by(EventArtist.position))

    assert names.scalars().all() == ["Velvet Static", "AC/DC"]


def test_country_name_is_stored_as_its_code(import_csv, execute_sql):
    import_csv(build_csv({}))

    assert execute_sql(select(Venue.country)).scalar_one() == "DE"


def test_second_import_adds_nothing(import_csv, count_rows):
    import_csv(build_csv({}))

    result = import_csv(build_csv({}))

    assert "Skipped row 2: the event is already in the archive" in result.output
    assert [count_rows(model) for model in (Event, Artist, Venue)] == [1, 2, 1]


def test_import_does_not_restore_an_event_that_a_moderator_moved(
    import_csv, execute_sql, count_rows
):
    import_csv(build_csv({}))
    execute_sql(update(Event).values(starts_at=EXPECTED_START.replace(hour=19)))

    import_csv(build_csv({}))

    assert count_rows(Event) == 1


def test_event_from_another_source_is_not_duplicated(import_csv, create_event, count_rows):
    create_event(starts_at=EXPECTED_START)

    import_csv(build_csv({"starts_at": "2025-07-12", "ends_at": ""}))

    assert count_rows(Event) == 1


def test_import_matches_a_stored_unmatched_photo(import_csv, member_client):
    post_media(member_client, build_unique_photo(EXPECTED_START, BERLIN))

    import_csv(build_csv({}))

    assert member_client.get("/me").json()["checkinCount"] == 1


def test_import_notifies_a_follower_who_lives_nearby(
    import_csv, member_client, artist, past_concert, execute_sql
):
    member_client.put(f"/artists/{artist.id}/follow")
    execute_sql(update(User).values(home_city="Berlin", home_lat=BERLIN.lat, home_lng=BERLIN.lng))

    import_csv(build_csv({"starts_at": "2100-07-12 20:00", "ends_at": ""}))

    assert execute_sql(select(Notification.title)).scalar_one().endswith("Afterglow Tour")


def test_matinee_and_evening_show_are_two_events(import_csv, count_rows):
    import_csv(build_csv({}))

    import_csv(build_csv({"starts_at": "2025-07-12 15:00", "ends_at": ""}))

    assert [count_rows(Event), count_rows(Venue)] == [2, 1]


def test_venues_with_one_name_in_two_cities_stay_separate(import_csv, count_rows):
    import_csv(build_csv({}, {"city": "Hamburg", "lat": "53.55", "lng": "9.99"}))

    assert count_rows(Venue) == 2


def test_spellings_of_one_artist_create_one_row(import_csv, count_rows):
    import_csv(build_csv({"artists": "Björk"}, {"artists": "BJORK", "starts_at": "2025-07-11"}))

    assert count_rows(Artist) == 1


def test_ambiguous_name_is_credited_to_neither_namesake(
    import_csv, create_artist, create_event, count_rows
):
    create_event(artists=[create_artist("Nirvana", disambiguation="US grunge band")])
    create_event(artists=[create_artist("Nirvana", disambiguation="UK 1960s band")])

    import_csv(build_csv({"artists": "Nirvana"}))

    assert count_rows(Artist) == 3


@pytest.mark.parametrize(
    ("cells", "expected_reason"),
    [
        ({"artists": ""}, "artists is empty"),
        ({"venue": ""}, "venue is empty"),
        ({"title": "x" * 301}, "title has a name longer than 300"),
        ({"type": "opera"}, 'type "opera"'),
        ({"country": "Atlantis"}, 'country "Atlantis"'),
        ({"lat": "91"}, 'lat "91"'),
        ({"lng": "NaN"}, 'lng "NaN"'),
        ({"lat": "0", "lng": "0"}, "lat and lng are both 0"),
        ({"starts_at": "soon"}, 'starts_at: "soon"'),
        ({"ends_at": "2025-07-11 23:00"}, "The end must be after the start"),
        ({}, "repeats the event of row 2"),
    ],
)
def test_invalid_row_is_skipped_with_its_reason(import_csv, count_rows, cells, expected_reason):
    result = import_csv(build_csv({}, cells))

    assert "Skipped row 3: " in result.output
    assert expected_reason in result.output
    assert count_rows(Event) == 1


@pytest.mark.parametrize(
    "starts_at", ["2025-07-12T20:00:00", "2025-07-12T18:00:00Z", "12 July 2025 8:00 PM"]
)
def test_date_spellings_give_the_same_start(import_csv, execute_sql, starts_at):
    import_csv(build_csv({"starts_at": starts_at}))

    assert execute_sql(select(Event.starts_at)).scalar_one() == EXPECTED_START


def test_spreadsheet_export_with_a_title_and_decimal_commas_is_read(import_csv, execute_sql):
    header = HEADER.upper().replace(",", ";")
    row = ";Concert;Juno Park;Lido;Berlin;de;52,4992;13,445;13.07.2025 20:00;"

    import_csv(f"\ufeffSummer shows\r\n\r\n{header}\r\n{row}\r\n;;;;;;;;;\r\n")

    stored = execute_sql(select(Event.title, Event.starts_at, Venue.lat).join(Venue)).one()
    assert stored == ("Juno Park", EXPECTED_START.replace(day=13), 52.4992)


def test_ambiguous_dates_stop_the_import_and_name_the_option(import_csv, count_rows):
    result = import_csv(build_csv({"starts_at": "03/04/2025", "ends_at": ""}))

    assert result.exit_code == 1
    assert "--date-order" in result.output
    assert count_rows(Event) == 0


def test_date_order_option_resolves_ambiguous_dates(import_csv, execute_sql):
    import_csv(build_csv({"starts_at": "03/04/2025", "ends_at": ""}), "--date-order", "day_first")

    assert execute_sql(select(Event.starts_at)).scalar_one().month == 4


def test_missing_column_is_named(import_csv):
    result = import_csv(HEADER.replace(",lng", ""))

    assert result.exit_code == 1
    assert "lacks lng" in result.output


def test_imported_event_replaces_a_private_event(import_csv, member_client, create_private_event):
    create_private_event(date="2025-07-12", artistNames=["Velvet Static"])

    import_csv(build_csv({}))

    assert list_titles(member_client) == ["Afterglow Tour"]
