from datetime import date, time, timedelta

import pytest

from houselights.core.tabular.dates import (
    AmbiguousDateOrderError,
    DateError,
    DateOrder,
    ParsedDate,
    detect_date_order,
    parse_date,
)


@pytest.mark.parametrize(
    "cell",
    [
        "2019-03-24",
        "2019/3/24",
        "2019年3月24日",
        "20190324",
        "24.03.2019",
        "24. 3. 2019",
        "24/3/19",
        "3/24/2019",
        "24 Mar 2019",
        "24-MAR-19",
        "March 24th, 2019",
        "Sunday, 24 March 2019",
        "Sun 24/03/2019",
    ],
)
def test_spellings_give_the_same_date(cell):
    assert parse_date(cell, None) == ParsedDate(date(2019, 3, 24), None)


@pytest.mark.parametrize(
    "cell",
    ["2019-03-04T20:30", "2019-03-04 20:30:00", "04.03.2019 20:30", "4 Mar 2019 8:30 PM CST"],
)
def test_time_is_read(cell):
    assert parse_date(cell, DateOrder.DAY_FIRST) == ParsedDate(date(2019, 3, 4), time(20, 30))


def test_midnight_is_a_time():
    assert parse_date("2019-03-04 00:00", None).time == time(0)


@pytest.mark.parametrize(("suffix", "hours"), [("Z", 0), ("+00:00", 0), ("-0500", -5)])
def test_utc_offset_is_kept(suffix, hours):
    assert parse_date(f"2019-03-04T20:30{suffix}", None).time.utcoffset() == timedelta(hours=hours)


@pytest.mark.parametrize(
    ("cell", "expected_year"), [("9/25/74", 1974), ("25-Sep-74", 1974), ("9/25/31", 2031)]
)
def test_two_digit_year_is_between_1950_and_2049(cell, expected_year):
    assert parse_date(cell, None).date.year == expected_year


@pytest.mark.parametrize(
    "cell",
    [
        "",
        "soon",
        "2019",
        "March 2019",
        "24 March",
        "03/2019",
        "2019-31-01",
        "31/02/2019",
        "1/1/0001",
    ],
)
def test_incomplete_or_invalid_date_is_refused(cell):
    with pytest.raises(DateError, match="not a full date"):
        parse_date(cell, None)


def test_serial_number_is_refused_with_its_cause():
    with pytest.raises(DateError, match="spreadsheet day number"):
        parse_date("43528", None)


def test_date_that_contradicts_the_order_is_refused():
    with pytest.raises(DateError, match="with the month first"):
        parse_date("24/03/2019", DateOrder.MONTH_FIRST)


def test_ambiguous_date_needs_an_order():
    with pytest.raises(AmbiguousDateOrderError):
        parse_date("03/04/2019", None)


@pytest.mark.parametrize(
    ("cells", "expected_order"),
    [
        (["03/04/2019", "24/03/2019"], DateOrder.DAY_FIRST),
        (["03/04/2019 20:00", "3/24/19", ""], DateOrder.MONTH_FIRST),
        (["2019-03-04", "2019-03-04 20:00", "05/05/2019", "4 Mar 2019"], None),
    ],
)
def test_order_is_decided_for_the_whole_file(cells, expected_order):
    assert detect_date_order(cells) is expected_order


@pytest.mark.parametrize("other_cells", [[], ["24/03/2019", "03/24/2019"], ["31/02/2019"]])
def test_order_is_not_guessed(other_cells):
    with pytest.raises(AmbiguousDateOrderError) as error:
        detect_date_order(["03/04/2019", *other_cells])

    assert error.value.example == "03/04/2019"
