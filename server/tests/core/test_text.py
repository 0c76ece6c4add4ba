import pytest

from houselights.core.text import normalize_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Björk", "bjork"),
        ("Bjo\u0308rk", "bjork"),
        ("MØ", "mo"),
        ("Łódź", "lodz"),
        ("blink\u2010182", "blink 182"),
        ("Guns N’ Roses", "guns n roses"),
        ("R.E.M.", "rem"),
        ("  The   xx ", "the xx"),
        ("!!!", "!!!"),
    ],
)
def test_name_is_normalized_for_search(name, expected_name):
    assert normalize_name(name) == expected_name
