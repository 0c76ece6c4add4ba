from datetime import date
from pathlib import Path

import pytest

from houselights.catalogue.history_import.artist_lists import (
    join_artist_names,
    split_artist_names,
)
from houselights.catalogue.history_import.columns import ColumnRole
from houselights.catalogue.history_import.parser import MissingInput, parse_history
from houselights.core.tabular.dates import DateOrder
from houselights.core.tabular.reader import TableError

HISTORY_DIRECTORY = Path(__file__).parent / "histories"
TODAY = date(2027, 1, 1)


def parse_file(file_name, **options):
    return parse_history((HISTORY_DIRECTORY / file_name).read_bytes(), TODAY, **options)


def parse_text(text, **options):
    return parse_history(text.encode(), TODAY, **options)


def list_events(history):
    return [(event.start.date.isoformat(), event.artist_names) for event in history.events]


def list_skipped_rows(history):
    return [(row.row_number, row.reason) for row in history.skipped_rows]


@pytest.mark.parametrize(
    ("file_name", "expected_events"),
    [
        (
            "concert_archives.csv",
            [
                ("2019-03-04", ["Velvet Static", "Juno Park"]),
                ("2019-07-19", ["AC/DC Tribute", "Salt & Pine", "The Low Tides"]),
            ],
        ),
        (
            "row_per_artist.csv",
            [
                ("2018-10-29", ["Velvet Static", "Juno Park"]),
                ("2021-09-03", ["Rain, Steam & Speed"]),
            ],
        ),
        (
            "two_digit_years.csv",
            [("2022-09-25", ["Velvet Static"]), ("2022-08-06", ["Juno Park"])],
        ),
        (
            "band_columns.csv",
            [
                ("2015-05-29", ["Velvet Static", "Juno Park", "Glass Harbour"]),
                ("2015-03-07", ["Northern Arcade"]),
            ],
        ),
        (
            "semicolon_title_row.csv",
            [("2023-06-24", ["Mara Øye"]), ("2024-02-01", ["Die Übergänge"])],
        ),
    ],
)
def test_sample_file_gives_its_events(file_name, expected_events):
    assert list_events(parse_file(file_name)) == expected_events


def test_event_of_several_days_is_a_festival():
    festival = parse_file("concert_archives.csv").events[1]

    assert festival.is_festival
    assert (festival.title, festival.end.date) == ("Harbour Days 2019", date(2019, 7, 21))


def test_unseen_artist_is_kept_apart():
    assert parse_file("concert_archives.csv").events[0].unseen_artist_names == ["Glass Harbour"]


def test_cancelled_and_upcoming_rows_are_reported():
    assert list_skipped_rows(parse_file("concert_archives.csv")) == [
        (4, "The show was cancelled."),
        (5, "The show is marked as upcoming."),
    ]


def test_row_without_a_date_is_reported_with_its_number():
    assert list_skipped_rows(parse_file("two_digit_years.csv")) == [(4, "The row has no date.")]


def test_ambiguous_dates_need_an_order():
    history = parse_file("ambiguous_dates.csv")

    assert history.missing_input is MissingInput.DATE_ORDER
    assert (history.ambiguous_date, history.events) == ("03/04/2019", [])


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [(DateOrder.DAY_FIRST, "2019-04-03"), (DateOrder.MONTH_FIRST, "2019-03-04")],
)
def test_chosen_date_order_is_applied(date_order, expected_date):
    history = parse_file("ambiguous_dates.csv", date_order=date_order)

    assert list_events(history)[0] == (
        expected_date,
        ["Velvet Static", "Juno Park", "Glass Harbour"],
    )


def test_headliner_precedes_openers_in_any_column_order():
    history = parse_text("Opener,Band,Date\nJuno Park,MØ,2019-03-04\n")

    assert history.events[0].artist_names == ["MØ", "Juno Park"]


def test_location_is_the_venue_beside_a_city_column():
    event = parse_text("Band,Date,Location,City\nMØ,2019-03-04,Lido,Berlin\n").events[0]

    assert (event.venue_name, event.city) == ("Lido", "Berlin")


def test_artists_of_one_day_without_a_venue_are_separate_events():
    history = parse_text("band,date\nMØ,2019-03-04\nU2,2019-03-04\nmø,2019-03-04\n")

    assert list_events(history) == [("2019-03-04", ["MØ"]), ("2019-03-04", ["U2"])]


@pytest.mark.parametrize(
    ("header", "expected_input"),
    [("wie,wanneer", MissingInput.DATE_COLUMN), ("wie,date", MissingInput.ARTIST_COLUMN)],
)
def test_unknown_column_name_needs_a_choice(header, expected_input):
    assert parse_text(f"{header}\nMØ,2019-03-04\n").missing_input is expected_input


def test_file_without_a_header_keeps_its_first_row():
    history = parse_text(
        "MØ,2019-03-04\nU2,2020-01-02\n", column_roles=[ColumnRole.ARTISTS, ColumnRole.DATE]
    )

    assert list_events(history) == [("2019-03-04", ["MØ"]), ("2020-01-02", ["U2"])]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("MØ,2031-01-01,", "has not happened yet"),
        ("MØ,summer 2019,", '"summer 2019" is not a full date'),
        (",2019-03-04,", "no artist"),
        ("MØ,2019-03-04,2019-03-01", "before the start"),
        ("MØ,2019-03-04,2020-03-04", "at most 31 days"),
        ("Rain, Steam, Speed,2019-03-04,", "more cells than"),
        (f"{'x' * 400},2019-03-04,", "A name is longer"),
    ],
)
def test_invalid_row_is_skipped_with_its_reason(row, expected_reason):
    history = parse_text(f"band,date,end date\n{row}\nU2,2020-01-02,\n")

    assert expected_reason in history.skipped_rows[0].reason
    assert list_events(history) == [("2020-01-02", ["U2"])]


def test_file_with_only_a_header_is_refused():
    with pytest.raises(TableError, match="no rows"):
        parse_text("band,date\n")


@pytest.mark.parametrize("roles", [[ColumnRole.DATE], [ColumnRole.DATE, ColumnRole.DATE]])
def test_roles_that_do_not_fit_the_file_are_refused(roles):
    with pytest.raises(TableError):
        parse_text("band,date\nMØ,2019-03-04\n", column_roles=roles)


@pytest.mark.parametrize("name", ["AC/DC", "A / B", "A; B", "/", "GL\\TCH", "A \\/ B", "A\\;B"])
def test_joined_artist_names_split_again_unchanged(name):
    assert split_artist_names(join_artist_names([name, "MØ", name])) == [name, "MØ", name]
