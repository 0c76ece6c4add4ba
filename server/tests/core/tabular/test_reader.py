import pytest

from houselights.core.tabular.escaping import escape_cell
from houselights.core.tabular.reader import TableError, read_table

COLUMN_NAMES = ("artist", "starts_at")


def read_text(text, max_row_count=None):
    return read_table(text.encode(), COLUMN_NAMES, max_row_count)


@pytest.mark.parametrize(
    "text",
    [
        "artist,starts_at\nMØ,2019\n",
        "artist;starts_at\nMØ;2019\n",
        "artist\tstarts_at\nMØ\t2019\n",
        "artist|starts_at\nMØ|2019\n",
        "\ufeffartist,starts_at\r\nMØ,2019",
        "artist,starts_at\rMØ,2019\r",
        "sep=;\nartist;starts_at\nMØ;2019\n",
        "Shows, all of them\n\nExported,today\nartist,starts_at\nMØ,2019\n",
        "artist,starts_at\n,\n   \nMØ,2019\n,\n",
        'artist, starts_at\n MØ\x00 , "2019"\n',
    ],
)
def test_file_variants_give_the_same_rows(text):
    assert [row.cells for row in read_text(text).rows] == [("MØ", "2019")]


@pytest.mark.parametrize("name", ["STARTS_AT", "Starts At ", "startsAt"])
def test_column_lookup_ignores_case_and_spacing(name):
    assert read_text(f"artist,{name}\n").find_column("starts_at") == 1


def test_header_with_unknown_names_is_found_below_a_title():
    table = read_text("Mijn concerten\nwie;wanneer\nMØ, live;2019\n")

    assert table.header.cells == ("wie", "wanneer")


def test_row_numbers_are_those_of_a_spreadsheet():
    table = read_text('Title\nartist,starts_at\n"two\nlines",2019\n\nMØ,2020\n')

    assert [row.number for row in table.rows] == [3, 5]


def test_combining_accents_are_composed():
    assert read_text("artist\nBjo\u0308rk\n").rows[0].cells == ("Björk",)


def test_missing_cell_is_empty():
    assert read_text("artist,starts_at\nMØ\n").rows[0].get_cell(1) == ""


def test_unquoted_separator_is_detected():
    table = read_text("artist,starts_at\nRain, Steam,2019\nMØ,2019,\n")

    assert [table.has_extra_cells(row) for row in table.rows] == [True, False]


@pytest.mark.parametrize("text", ["=1+1", "+44", "-M-", "@x", "'=1+1", "'Til Tuesday", "MØ"])
def test_escaped_cell_is_read_back_unchanged(text):
    assert read_text(f"artist\n{escape_cell(text)}\n").rows[0].cells == (text,)


def test_formula_is_escaped():
    assert escape_cell("=1+1") == "'=1+1"


def test_unclosed_quote_is_reported_with_its_row():
    with pytest.raises(TableError, match="Row 2 has a misplaced quotation mark"):
        read_text('artist,starts_at\n"MØ,2019\nU2,2020\n')


def test_other_encoding_is_reported():
    with pytest.raises(TableError, match="CSV UTF-8"):
        read_table("artist\nMØ\n".encode("cp1252"), COLUMN_NAMES)


@pytest.mark.parametrize("text", ["", "\n \n"])
def test_empty_file_is_reported(text):
    with pytest.raises(TableError, match="empty"):
        read_text(text)


def test_row_limit_is_inclusive():
    assert len(read_text("artist\nA\nB\n", max_row_count=2).rows) == 2


def test_rows_beyond_the_limit_are_refused():
    with pytest.raises(TableError, match="more than 2 rows"):
        read_text("artist\nA\nB\nC\n", max_row_count=2)
