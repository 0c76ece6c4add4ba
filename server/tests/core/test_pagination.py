from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from houselights.core.pagination import (
    InvalidCursorError,
    PageRequest,
    build_page,
    decode_cursor,
    encode_cursor,
)


def test_cursor_keeps_its_values_exactly():
    key = (datetime(2026, 6, 15, 19, 0, 0, 123456, tzinfo=UTC), 0.1 + 0.2, 7, "Łódź", uuid4())

    assert decode_cursor(encode_cursor(key), tuple[datetime, float, int, str, UUID]) == key


@pytest.mark.parametrize(
    ("cursor", "key_type"),
    [
        ("not base64 é", tuple[int]),
        (encode_cursor((1, 2)), tuple[int]),
        (encode_cursor((2**31,)), tuple[int]),
        (encode_cursor((float("nan"),)), tuple[float]),
        (encode_cursor(("a\0",)), tuple[str]),
        (encode_cursor(("2026-06-15T19:00:00",)), tuple[datetime]),
        (encode_cursor(("0001-01-01T00:00:00+10:00",)), tuple[datetime]),
    ],
)
def test_edited_cursor_is_refused(cursor, key_type):
    with pytest.raises(InvalidCursorError):
        decode_cursor(cursor, key_type)


@pytest.mark.parametrize(
    ("rows", "expected_cursor"), [([1, 2], None), ([1, 2, 3], encode_cursor((2,)))]
)
def test_page_has_a_cursor_only_when_more_rows_follow(rows, expected_cursor):
    page = build_page(rows, PageRequest(limit=2), build_item=str, get_key=lambda row: (row,))

    assert (page.items, page.next_cursor) == (["1", "2"], expected_cursor)
